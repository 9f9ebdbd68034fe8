"""`python -m netgallon_dev.api` serves HTTP and Socket.IO from one threaded process."""

import logging

from flask import Flask
from flask_cors import CORS
from pydantic_settings import BaseSettings
from werkzeug.serving import make_server

from netgallon.app import create_app
from netgallon.auth.access import Access, require_access
from netgallon.chat.server import attach_chat_socket
from netgallon_dev.routes import create_dev_blueprint


class DevApiSettings(BaseSettings):
    api_host: str
    api_port: int
    preview_port: int


def create_dev_app(preview_origins: list[str]) -> Flask:
    """The production application, plus the /dev routes and CORS for the browser preview."""
    app = create_app()
    app.register_blueprint(create_dev_blueprint())
    for endpoint, view in app.view_functions.items():
        if endpoint.startswith("dev."):
            require_access(Access.PUBLIC)(view)
    CORS(app, origins=preview_origins, expose_headers=["Content-Disposition", "Retry-After"])
    attach_chat_socket(app, "threading", preview_origins)
    return app


def serve_api(settings: DevApiSettings) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    origins = [f"http://{host}:{settings.preview_port}" for host in ("localhost", "127.0.0.1")]
    app = create_dev_app(origins)
    make_server(settings.api_host, settings.api_port, app, threaded=True).serve_forever()


if __name__ == "__main__":
    serve_api(DevApiSettings())
