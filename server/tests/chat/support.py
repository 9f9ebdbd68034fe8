"""The production chat process and real Socket.IO clients."""

import secrets
from contextlib import contextmanager

import socketio
from redis import Redis

from netgallon.chat.delivery import build_channel_name
from tests.support.network import find_free_port, wait_until
from tests.support.processes import is_healthy, run_module

TIMEOUT_SECONDS = 60


@contextmanager
def run_chat_server(settings):
    """Run the gevent gunicorn, and yield its URL."""
    address = f"127.0.0.1:{find_free_port()}"
    with run_module(["gunicorn", "-c", "python:netgallon.gunicorn_chat", "-b", address], settings):
        wait_until(lambda: is_healthy(f"http://{address}"), timeout_seconds=180)
        yield f"http://{address}"


def count_subscribers(settings):
    with Redis.from_url(settings.redis_url) as redis:
        return redis.pubsub_numsub(build_channel_name(settings))[0][1]


class ChatSocket:
    """Records the events that it receives, and the server's refusal of the connection."""

    def __init__(self, url, token=None, headers=None, origin=None):
        self.events = []
        self.refusal = None
        self.client = socketio.Client(
            reconnection=False,
            request_timeout=TIMEOUT_SECONDS,
            websocket_extra_options={"origin": origin or url},
        )
        self.client.on("*", lambda event, payload: self.events.append((event, payload)))
        self.client.on("connect_error", lambda refusal: setattr(self, "refusal", refusal))
        try:
            self.client.connect(
                url,
                auth=token and {"token": token},
                headers=headers or {},
                transports=["websocket"],
                socketio_path="/chat",
                wait_timeout=TIMEOUT_SECONDS,
            )
        except socketio.exceptions.ConnectionError as error:
            self.refusal = self.refusal or error

    @property
    def is_connected(self):
        return "/" in self.client.namespaces

    def send_payload(self, payload):
        return self.client.call("message", payload, timeout=TIMEOUT_SECONDS)

    def send_message(self, body, client_message_id=None):
        client_message_id = client_message_id or secrets.token_hex(8)
        return self.send_payload({"clientMessageId": client_message_id, "body": body})

    def list_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def list_bodies(self):
        return [payload["message"]["body"] for payload in self.list_payloads("message")]

    def wait_for_event(self, event):
        return wait_until(lambda: self.list_payloads(event))[0]
