import pytest

from tests.chat.factories import create_active_thread, send_reply
from tests.chat.support import count_subscribers, run_chat_server
from tests.support.clients import create_client, create_token
from tests.support.network import wait_until
from tests.support.tcp_proxy import create_redis_proxy


@pytest.fixture(scope="module")
def redis_proxy(app):
    with create_redis_proxy(app.config["SETTINGS"]) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def chat_url(app, redis_proxy):
    settings = app.config["SETTINGS"]
    redis_url = redis_proxy.redirect_url(settings.redis_url)
    with run_chat_server(settings.model_copy(update={"redis_url": redis_url})) as url:
        yield url


@pytest.fixture(autouse=True)
def cut_redis(chat_url, redis_proxy):
    redis_proxy.cut()


def test_message_is_stored_and_acknowledged(open_socket, manager, manager_client):
    acknowledgement = open_socket(manager).send_message("Hello")

    assert manager_client.get("/chat/history").json["items"] == [acknowledgement["message"]]


def test_missed_reply_is_announced(open_socket, manager, agent):
    thread = create_active_thread(manager, agent)
    socket = open_socket(manager)

    send_reply(agent, thread, "Missed")

    wait_until(lambda: {"lastSequence": 3} in socket.list_payloads("sync"))
    assert socket.list_bodies() == []


def test_signed_out_socket_closes(open_socket, manager):
    token = create_token(manager)
    socket = open_socket(token=token)
    assert socket.is_connected

    create_client(token=token).post("/auth/logout")

    wait_until(lambda: not socket.is_connected)


def test_delivery_resumes_after_the_outage(open_socket, redis_proxy, settings, manager):
    socket = open_socket(manager)
    socket.send_message("During")

    redis_proxy.restore()
    wait_until(lambda: count_subscribers(settings), timeout_seconds=120)
    socket.send_message("After")

    assert socket.wait_for_event("message")["message"]["body"] == "After"
