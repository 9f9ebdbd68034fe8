from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import update

from benchmarks.chat import measure_chat_load
from netgallon.accounts.models import Role
from netgallon.auth.models import UserSession
from netgallon.chat import service
from netgallon.chat.history import get_thread
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from tests.chat.factories import create_active_thread, create_waiting_thread, send_reply
from tests.chat.support import count_subscribers, run_chat_server
from tests.support.clients import create_client, create_token
from tests.support.factories import create_fleet, create_user
from tests.support.network import wait_until


def list_stored_bodies(client):
    return [item["body"] for item in reversed(client.get("/chat/history").json["items"])]


def test_acknowledged_message_is_in_the_history(open_socket, manager, manager_client):
    acknowledgement = open_socket(manager).send_message(" My card was declined ")

    assert manager_client.get("/chat/history").json["items"] == [acknowledgement["message"]]
    assert acknowledgement["message"]["body"] == "My card was declined"
    assert acknowledgement["thread"] == {"status": "waiting", "agentName": None, "lastSequence": 1}


def test_resend_on_another_socket_stores_one_message(open_socket, manager, manager_client):
    first = open_socket(manager).send_message("Hello", "id-1")

    second = open_socket(manager).send_message("Hello", "id-1")

    assert second == first
    assert list_stored_bodies(manager_client) == ["Hello"]


def test_concurrent_resends_store_one_message(open_socket, manager, manager_client):
    sockets = [open_socket(manager) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda socket: socket.send_message("Hello", "id-1"), sockets))

    assert [result["message"]["sequence"] for result in results] == [1, 1, 1, 1]
    assert list_stored_bodies(manager_client) == ["Hello"]


def test_reused_message_id_with_other_text_is_refused(open_socket, manager):
    socket = open_socket(manager)
    socket.send_message("Hello", "id-1")

    assert socket.send_message("Goodbye", "id-1")["error"]["code"] == "message_id_reused"


def test_messages_sent_without_waiting_keep_their_order(open_socket, manager, manager_client):
    socket = open_socket(manager)
    bodies = [f"Message {number}" for number in range(20)]

    for body in bodies:
        socket.client.emit("message", {"clientMessageId": body, "body": body})
    socket.send_message("Last")

    assert list_stored_bodies(manager_client) == [*bodies, "Last"]


@pytest.mark.parametrize(
    "payload",
    [
        None,
        "text",
        {"body": "No id"},
        {"clientMessageId": "1", "body": "  "},
        {"clientMessageId": "1", "body": "a" * 2001},
        {"clientMessageId": "1", "body": "a\x00b"},
        {"clientMessageId": "1", "body": "\ud83d"},
        {"clientMessageId": "1", "body": "Hello", "threadId": "another"},
    ],
    ids=["null", "string", "no id", "blank", "long", "nul", "surrogate", "thread id"],
)
def test_invalid_message_is_refused_and_socket_stays_usable(open_socket, manager, payload):
    socket = open_socket(manager)

    assert socket.send_payload(payload)["error"]["code"] == "invalid_input"
    assert socket.send_message("Hello")["message"]["sequence"] == 1


def test_agent_join_is_delivered(open_socket, manager, agent):
    socket = open_socket(manager)

    create_active_thread(manager, agent)

    assert socket.wait_for_event("agent_joined")["thread"]["agentName"] == agent.name


def test_agent_typing_is_delivered(open_socket, manager, agent):
    thread = create_active_thread(manager, agent)
    socket = open_socket(manager)

    service.publish_agent_typing(agent, thread.id)

    assert socket.wait_for_event("typing") == {"senderName": agent.name}


def test_user_typing_is_recorded(open_socket, manager):
    thread = create_waiting_thread(manager)

    open_socket(manager).client.call("typing")

    assert get_thread(thread.id).user_typed_at is not None


def test_message_reaches_a_socket_on_another_process(open_socket, settings, fleet, manager):
    with run_chat_server(settings) as second_url:
        colleague_socket = open_socket(create_user(fleet, Role.MANAGER), url=second_url)
        wait_until(lambda: count_subscribers(settings) == 2)

        acknowledgement = open_socket(manager).send_message("Hello")

        assert colleague_socket.wait_for_event("message") == acknowledgement


def test_other_fleet_receives_only_its_own_messages(open_socket, manager):
    other_socket = open_socket(create_user(create_fleet(), Role.MANAGER))

    open_socket(manager).send_message("Private")
    other_socket.send_message("Own")

    wait_until(lambda: "Own" in other_socket.list_bodies())
    assert other_socket.list_bodies() == ["Own"]


def test_reply_to_a_fleet_without_sessions_reaches_nobody(open_socket, manager, agent):
    other_socket = open_socket(create_user(create_fleet(), Role.MANAGER))

    send_reply(agent, create_active_thread(manager, agent), "Private")
    other_socket.send_message("Own")

    wait_until(lambda: "Own" in other_socket.list_bodies())
    assert other_socket.list_bodies() == ["Own"]


def test_driver_is_refused(open_socket, driver):
    assert open_socket(driver).refusal["data"]["code"] == "manager_only"


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_missing_or_invalid_token_is_refused(open_socket, token):
    assert open_socket(token=token).refusal["data"]["code"] == "unauthenticated"


def test_authorization_header_is_accepted(open_socket, manager):
    assert open_socket(headers={"Authorization": f"Bearer {create_token(manager)}"}).is_connected


def test_public_url_is_an_allowed_origin(open_socket, settings, manager):
    assert open_socket(manager, origin=settings.public_url).is_connected


def test_other_origin_is_refused(open_socket, manager):
    assert not open_socket(manager, origin="https://other.example.com").is_connected


def test_signed_out_socket_closes_and_receives_nothing(open_socket, manager, agent):
    thread = create_active_thread(manager, agent)
    token = create_token(manager)
    socket, other_phone_socket = open_socket(token=token), open_socket(manager)

    create_client(token=token).post("/auth/logout")
    send_reply(agent, thread, "After sign-out")

    wait_until(lambda: not socket.is_connected and other_phone_socket.list_bodies())
    assert socket.list_bodies() == []
    assert other_phone_socket.is_connected


@pytest.mark.parametrize(("attribute", "value"), [("active", False), ("role", Role.DRIVER)])
def test_deactivated_or_demoted_socket_closes(open_socket, manager, agent, attribute, value):
    thread = create_active_thread(manager, agent)
    socket = open_socket(manager)

    setattr(manager, attribute, value)
    send_reply(agent, thread, "After the change")

    wait_until(lambda: not socket.is_connected)
    assert socket.list_bodies() == []


def test_expired_socket_closes(open_socket, manager):
    socket = open_socket(manager)

    db.session.execute(update(UserSession).values(expires_at=get_utc_now() - timedelta(seconds=1)))
    db.session.commit()

    assert wait_until(lambda: not socket.is_connected)


def test_demoted_user_cannot_send(open_socket, fleet, manager):
    socket = open_socket(manager)
    manager.role = Role.DRIVER
    db.session.commit()

    socket.client.emit("message", {"clientMessageId": "1", "body": "Hello"})

    wait_until(lambda: not socket.is_connected)
    assert list_stored_bodies(create_client(create_user(fleet, Role.MANAGER))) == []


def test_socket_server_does_not_capture_the_history_route(chat_url, manager):
    headers = {"Authorization": f"Bearer {create_token(manager)}"}

    assert httpx.get(f"{chat_url}/chat/history", headers=headers, timeout=60).json()["items"] == []


def test_load_measurement_counts_each_fleets_deliveries(chat_url):
    managers = [create_user(create_fleet(), Role.MANAGER) for _ in range(4)]
    tokens = [create_token(manager) for manager in managers for _ in range(3)]

    result = measure_chat_load(chat_url, chat_url, tokens)

    assert (result.open_socket_count, result.expected_delivery_count) == (12, 36)
    assert (result.lost_delivery_count, result.duplicate_delivery_count) == (0, 0)
    assert result.http_failure_count == 0
