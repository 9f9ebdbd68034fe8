"""The production HTTP entry point."""

from netgallon.app import create_app
from netgallon.core.logs import configure_json_logs

configure_json_logs()
app = create_app()
