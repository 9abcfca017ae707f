"""A loopback proxy in front of the test database. To a client, stopping it is a server crash."""

import asyncio
from contextlib import suppress

import psycopg

from bench.harness import find_free_port


class TcpProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self.target_host, self.target_port = connection.info.host, connection.info.port
        self.port = find_free_port()
        self.writers = []

    async def start(self):
        self.server = await asyncio.start_server(self.relay, "127.0.0.1", self.port)

    async def stop(self):
        self.server.close()
        for writer in self.writers:
            writer.transport.abort()

    async def connect_to_target(self):
        if self.target_host.startswith("/"):
            socket_path = f"{self.target_host}/.s.PGSQL.{self.target_port}"
            return await asyncio.open_unix_connection(socket_path)
        return await asyncio.open_connection(self.target_host, self.target_port)

    async def relay(self, client_reader, client_writer):
        self.writers.append(client_writer)
        target_reader, target_writer = await self.connect_to_target()
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
