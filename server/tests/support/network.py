"""Loopback servers for tests."""

import socket
import time
from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_until(get_result, timeout_seconds=60):
    """Return the first true result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
    return result


@contextmanager
def serve_wsgi_app(wsgi_app):
    """Serve `wsgi_app` over HTTP in a thread, and yield its URL."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.02}, daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
        server.server_close()
