"""A loopback TCP proxy whose connections a test can cut."""

import socket
from contextlib import suppress
from threading import Thread
from urllib.parse import urlsplit

import psycopg


class TcpProxy:
    def __init__(self, target):
        """`target` is a (host, port) pair or the path of a Unix socket."""
        self._target = target
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._connections = []
        self._is_cut = False
        self.port = self._listener.getsockname()[1]
        self.refused_count = 0

    def __enter__(self):
        Thread(target=self._accept_connections, daemon=True).start()
        return self

    def __exit__(self, *_):
        self.cut()
        _shut_down(self._listener)

    def cut(self):
        """Close the open connections, and each new one until `restore`."""
        self._is_cut = True
        while self._connections:
            _shut_down(self._connections.pop())

    def restore(self):
        self._is_cut = False

    def redirect_url(self, url):
        """Return `url` with its host and port replaced by the proxy's."""
        parts = urlsplit(url)
        credentials, separator, _ = parts.netloc.rpartition("@")
        return parts._replace(netloc=f"{credentials}{separator}127.0.0.1:{self.port}").geturl()

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                self._connect_client(self._listener.accept()[0])

    def _connect_client(self, client):
        if self._is_cut:
            self.refused_count += 1
            _shut_down(client)
            return
        client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        target = _connect_to(self._target)
        self._connections += [client, target]
        for source, destination in [(client, target), (target, client)]:
            Thread(target=_copy_bytes, args=(source, destination), daemon=True).start()


def create_redis_proxy(settings):
    address = urlsplit(settings.redis_url)
    return TcpProxy((address.hostname, address.port or 6379))


def create_database_proxy(settings):
    with psycopg.connect(settings.database_url) as connection:
        host, port = connection.info.host, connection.info.port
    return TcpProxy(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port))


def _connect_to(target):
    if isinstance(target, tuple):
        return socket.create_connection(target)
    connection = socket.socket(socket.AF_UNIX)
    connection.connect(target)
    return connection


def _copy_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    _shut_down(destination)


def _shut_down(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
