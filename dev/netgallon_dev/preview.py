"""`python -m netgallon_dev.preview DIRECTORY PORT` serves a web export for the browser tests."""

import logging
import sys
from pathlib import Path

from flask import Flask, Response, send_from_directory
from werkzeug.serving import make_server


def create_preview_app(export_directory: Path) -> Flask:
    app = Flask(__name__, static_folder=export_directory, static_url_path="")

    @app.errorhandler(404)
    def send_index_page(error: Exception) -> Response:
        """Deep link paths are resolved by the app's navigator."""
        return send_from_directory(export_directory, "index.html")

    return app


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    preview_app = create_preview_app(Path(sys.argv[1]))
    make_server("127.0.0.1", int(sys.argv[2]), preview_app, threaded=True).serve_forever()
