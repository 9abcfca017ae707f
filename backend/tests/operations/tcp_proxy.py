"""A loopback proxy in front of the test database. To a client, stopping it is a server crash."""

import asyncio
from contextlib import suppress

from bench.harness import find_free_port


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.target = (target_host, target_port)
        self.port = find_free_port()
        self.writers = []

    async def start(self):
        self.server = await asyncio.start_server(self.relay, "127.0.0.1", self.port)

    async def stop(self):
        self.server.close()
        for writer in self.writers:
            writer.transport.abort()

    async def relay(self, client_reader, client_writer):
        self.writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self.target)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
