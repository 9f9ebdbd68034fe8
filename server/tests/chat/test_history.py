from datetime import timedelta

import pytest
import time_machine

from netgallon.accounts.models import Role
from netgallon.chat import service
from netgallon.core.clock import get_utc_now
from netgallon.core.errors import ConflictError
from tests.chat.factories import (
    build_message,
    create_active_thread,
    create_waiting_thread,
    send_reply,
)
from tests.support.clients import create_client
from tests.support.factories import create_fleet, create_user


def send_messages(manager, count):
    for number in range(count):
        service.send_user_message(manager, build_message(f"Message {number}"))


def list_sequences(page):
    return [item["sequence"] for item in page["items"]]


def get_unread_count(client):
    return client.get("/chat/unread-count").json["count"]


def test_new_fleet_has_an_empty_closed_thread(manager_client):
    assert manager_client.get("/chat/history").json == {
        "items": [],
        "nextCursor": None,
        "thread": {"status": "closed", "agentName": None, "lastSequence": 0},
    }


def test_pages_are_newest_first_and_unaffected_by_new_messages(manager, manager_client):
    send_messages(manager, 5)
    first_page = manager_client.get("/chat/history?limit=3").json
    send_messages(manager, 1)

    second_page = manager_client.get(f"/chat/history?cursor={first_page['nextCursor']}").json

    assert (list_sequences(first_page), list_sequences(second_page)) == ([5, 4, 3], [2, 1])


def test_after_sequence_selects_the_missed_messages(manager, manager_client):
    send_messages(manager, 5)

    assert list_sequences(manager_client.get("/chat/history?afterSequence=3").json) == [5, 4]


def test_history_is_shared_by_the_fleets_managers(fleet, manager):
    create_waiting_thread(manager)

    page = create_client(create_user(fleet, Role.MANAGER)).get("/chat/history").json

    assert [item["senderId"] for item in page["items"]] == [str(manager.id)]


def test_other_fleet_sees_no_messages(manager):
    create_waiting_thread(manager)
    other_client = create_client(create_user(create_fleet(), Role.MANAGER))

    assert other_client.get("/chat/history").json["items"] == []


def test_driver_cannot_read_the_history(driver_client):
    assert driver_client.get("/chat/history").status_code == 403


def test_message_reopens_a_closed_thread(manager, manager_client, agent):
    thread = create_active_thread(manager, agent)
    service.close_thread(agent, thread.id, thread.last_sequence)

    send_messages(manager, 1)

    assert manager_client.get("/chat/history").json["thread"]["status"] == "waiting"


def test_message_rate_is_limited_for_a_minute(manager):
    with time_machine.travel(get_utc_now(), tick=False) as traveller:
        send_messages(manager, service.MAX_MESSAGES_PER_MINUTE)
        with pytest.raises(ConflictError, match="messages in a minute"):
            send_messages(manager, 1)

        traveller.shift(timedelta(minutes=1))

        assert create_waiting_thread(manager).last_sequence == service.MAX_MESSAGES_PER_MINUTE + 1


def test_only_agents_messages_are_unread(manager, manager_client, agent):
    thread = create_active_thread(manager, agent)
    send_reply(agent, thread, "First")
    send_reply(agent, thread, "Second")

    assert get_unread_count(manager_client) == 2


def test_read_marker_belongs_to_one_manager(fleet, manager, manager_client, agent):
    colleague_client = create_client(create_user(fleet, Role.MANAGER))
    send_reply(agent, create_active_thread(manager, agent), "Reply")

    assert manager_client.post("/chat/read", json={"sequence": 3}).json == {"count": 0}
    assert get_unread_count(colleague_client) == 1


def test_read_marker_never_moves_back(manager, manager_client, agent):
    send_reply(agent, create_active_thread(manager, agent), "Reply")
    manager_client.post("/chat/read", json={"sequence": 3})

    assert manager_client.post("/chat/read", json={"sequence": 1}).json == {"count": 0}


def test_read_marker_does_not_cover_future_messages(manager, manager_client, agent):
    thread = create_active_thread(manager, agent)
    manager_client.post("/chat/read", json={"sequence": 1000})

    send_reply(agent, thread, "Reply")

    assert get_unread_count(manager_client) == 1


def test_new_manager_has_no_unread_messages(fleet, manager, agent):
    send_reply(agent, create_active_thread(manager, agent), "Reply")

    assert get_unread_count(create_client(create_user(fleet, Role.MANAGER))) == 0
