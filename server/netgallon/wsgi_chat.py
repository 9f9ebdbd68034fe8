"""The production chat entry point. It requires gunicorn's gevent worker."""

from netgallon.app import create_app
from netgallon.chat.server import attach_chat_socket
from netgallon.core.logs import configure_json_logs

configure_json_logs()
app = create_app()
attach_chat_socket(app, "gevent")
