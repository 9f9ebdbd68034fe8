import pytest

from tests.chat.factories import create_agent
from tests.chat.support import ChatSocket, count_subscribers, run_chat_server
from tests.support.clients import create_token
from tests.support.network import wait_until


@pytest.fixture
def agent():
    return create_agent()


@pytest.fixture(scope="module")
def chat_url(app):
    settings = app.config["SETTINGS"]
    with run_chat_server(settings) as url:
        # The server subscribes to Redis on its first connection, even a refused one.
        ChatSocket(url)
        wait_until(lambda: count_subscribers(settings))
        yield url


@pytest.fixture
def open_socket(chat_url):
    sockets = []

    def open_socket(user=None, *, token=None, url=chat_url, **options):
        sockets.append(ChatSocket(url, create_token(user) if user else token, **options))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.client.disconnect()
