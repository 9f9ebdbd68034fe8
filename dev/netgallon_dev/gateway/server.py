"""Runs the gateway's HTTP and SMTP servers on loopback."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Thread

import httpx
from aiosmtpd.smtp import SMTP
from flask import Flask
from werkzeug.serving import make_server

from netgallon_dev.gateway.app import create_gateway_app
from netgallon_dev.gateway.context import GatewaySettings, get_state
from netgallon_dev.gateway.mail import Mailbox

HOST = "127.0.0.1"
API_TIMEOUT_SECONDS = 30
SHUTDOWN_POLL_SECONDS = 0.02


@dataclass(frozen=True)
class RunningGateway:
    url: str
    smtp_port: int


@contextmanager
def run_gateway(
    settings: GatewaySettings, api_transport: httpx.BaseTransport | None = None
) -> Iterator[RunningGateway]:
    """Serve the gateway in background threads.

    A test passes `api_transport=httpx.WSGITransport(app)` to receive webhooks in process.
    """
    with httpx.Client(
        base_url=settings.api_url,
        transport=api_transport,
        timeout=API_TIMEOUT_SECONDS,
        trust_env=False,
    ) as api_client:
        app = create_gateway_app(settings, api_client)
        with app.app_context():
            mailbox = get_state(Mailbox)
        with (
            _serve_smtp(mailbox, settings.smtp_port) as smtp_port,
            _serve_http(app, settings.gateway_port) as http_port,
        ):
            yield RunningGateway(url=f"http://{HOST}:{http_port}", smtp_port=smtp_port)


@contextmanager
def _serve_http(app: Flask, port: int) -> Iterator[int]:
    server = make_server(HOST, port, app, threaded=True)
    thread = Thread(target=server.serve_forever, args=(SHUTDOWN_POLL_SECONDS,), daemon=True)
    thread.start()
    try:
        yield server.port
    finally:
        server.shutdown()
        thread.join()


@contextmanager
def _serve_smtp(mailbox: Mailbox, port: int) -> Iterator[int]:
    # aiosmtpd's Controller cannot listen on port 0.
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(lambda: SMTP(mailbox, hostname=HOST, enable_SMTPUTF8=True), HOST, port)
    )
    thread = Thread(target=loop.run_forever, daemon=True)
    thread.start()
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        server.close()
        loop.close()
