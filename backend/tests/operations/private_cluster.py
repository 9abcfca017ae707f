"""A PostgreSQL cluster of the tests' own, which they can stop and start."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from bench.harness import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if hasattr(os, "geteuid") and os.geteuid() == 0 else None
# Root's own temporary directory can be closed to that user.
PARENT_DIRECTORY = "/tmp" if CLUSTER_USER else None


def get_binary_directory(database_url):
    """Return where the server at `database_url` has its programs, which can be another machine."""
    with psycopg.connect(database_url) as connection:
        query = "SELECT setting FROM pg_config WHERE name = 'BINDIR'"
        return Path(connection.execute(query).fetchone()[0])


class PrivateCluster:
    def __init__(self, binary_directory, data_directory):
        self.binary_directory = binary_directory
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://dimgo@127.0.0.1:{self.port}/postgres"
        self.is_running = False

    def initialize(self):
        options = ["--username=dimgo", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"]
        self.run_program("initdb", *options)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -c unix_socket_directories= -c fsync=off"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")
        self.is_running = True

    def stop(self, mode="fast"):
        """The mode `immediate` is a crash: the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", f"--mode={mode}")
        self.is_running = False

    def run_program(self, name, *arguments):
        subprocess.run(
            [self.binary_directory / name, f"--pgdata={self.data_directory}", *arguments],
            check=True,
            cwd=self.data_directory,
            user=CLUSTER_USER,
            stdout=subprocess.DEVNULL,
        )


@contextmanager
def create_private_cluster(binary_directory):
    """Yield a new, running cluster, and delete it afterwards."""
    with TemporaryDirectory(prefix="dimgo-cluster-", dir=PARENT_DIRECTORY) as data_directory:
        if CLUSTER_USER:
            shutil.chown(data_directory, CLUSTER_USER)
        cluster = PrivateCluster(binary_directory, data_directory)
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            if cluster.is_running:
                cluster.stop()
