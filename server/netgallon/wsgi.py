"""The production HTTP entry point, also used by the flask command."""

from netgallon.app import create_app

app = create_app()
