"""Attaches the Socket.IO server to an application."""

from collections.abc import Collection, Iterable
from typing import Literal
from urllib.parse import urlsplit
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

from netgallon.chat.connections import Connection, reconcile_periodically
from netgallon.chat.delivery import build_channel_name
from netgallon.chat.events import ChatNamespace, acknowledge_error
from netgallon.config import Settings

SOCKET_PATH = "/chat"


def attach_chat_socket(
    app: Flask, async_mode: Literal["gevent", "threading"], extra_origins: Collection[str] = ()
) -> None:
    settings: Settings = app.config["SETTINGS"]

    def is_origin_allowed(origin: str | None, environ: WSGIEnvironment) -> bool:
        """React Native sends the API's own address as its origin."""
        own_hosts = (environ.get("HTTP_HOST"), urlsplit(settings.public_url).netloc)
        return origin in extra_origins or (origin or "").partition("://")[2] in own_hosts

    http_app = app.wsgi_app
    # The type stubs lack `transports`, a callable `cors_allowed_origins` and `server`.
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        path=SOCKET_PATH,
        async_mode=async_mode,
        transports=["websocket"],
        client_manager=RedisManager(
            settings.redis_url,
            channel=build_channel_name(settings),
            redis_options={"socket_keepalive": True},
        ),
        cors_allowed_origins=is_origin_allowed,  # type: ignore[arg-type]
        max_http_buffer_size=app.config["MAX_CONTENT_LENGTH"],
        # One socket's events are handled in order, so its messages are stored as they were sent.
        async_handlers=False,
    )
    socket_app = app.wsgi_app

    def dispatch_request(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        """Socket.IO's middleware would also capture routes such as /chat/history."""
        is_socket_request = environ["PATH_INFO"].removesuffix("/") == SOCKET_PATH
        return (socket_app if is_socket_request else http_app)(environ, start_response)

    app.wsgi_app = dispatch_request  # type: ignore[method-assign]
    connections: dict[str, Connection] = {}
    socketio.on_namespace(ChatNamespace(connections))
    socketio.on_error_default(acknowledge_error)
    server = socketio.server  # type: ignore[attr-defined]
    server.start_background_task(reconcile_periodically, app, server, connections)
