from datetime import timedelta

import pytest

from netgallon.accounts.models import Role
from netgallon.core.clock import get_utc_now
from netgallon.outbox.service import dispatch_due_messages
from tests.chat.factories import create_active_thread, send_reply
from tests.notifications.support import register_phone
from tests.support.clients import create_client
from tests.support.factories import create_fleet, create_user


@pytest.fixture
def thread(manager, manager_client, agent):
    register_phone(manager_client)
    return create_active_thread(manager, agent)


@pytest.fixture
def deliver_pushes(push_service, time_machine):
    """Return a function that runs the outbox a minute later and returns every push so far."""
    time_machine.move_to(get_utc_now(), tick=False)

    def deliver_pushes():
        time_machine.shift(timedelta(minutes=1))
        dispatch_due_messages()
        return [message for batch in push_service.batches for message in batch]

    return deliver_pushes


def mark_thread_read(client, thread):
    client.post("/chat/read", json={"sequence": thread.last_sequence})


def test_unread_reply_sends_a_push_that_opens_the_chat(agent, thread, deliver_pushes):
    send_reply(agent, thread, "How can I help?")

    [push] = deliver_pushes()

    assert (push["title"], push["data"]["path"]) == ("Casey Brooks from support replied", "chat")


def test_run_of_unread_replies_sends_one_push(agent, thread, deliver_pushes):
    send_reply(agent, thread, "One")
    send_reply(agent, thread, "Two")
    deliver_pushes()
    send_reply(agent, thread, "Three")

    assert len(deliver_pushes()) == 1


def test_reply_that_is_read_at_once_sends_no_push(agent, thread, manager_client, deliver_pushes):
    send_reply(agent, thread, "One")
    dispatch_due_messages()

    mark_thread_read(manager_client, thread)

    assert deliver_pushes() == []


def test_reply_after_a_read_sends_another_push(agent, thread, manager_client, deliver_pushes):
    send_reply(agent, thread, "One")
    deliver_pushes()
    mark_thread_read(manager_client, thread)

    send_reply(agent, thread, "Two")

    assert len(deliver_pushes()) == 2


def test_drivers_and_other_fleets_get_no_push(agent, thread, driver_client, deliver_pushes):
    register_phone(driver_client, "driver")
    register_phone(create_client(create_user(create_fleet(), Role.MANAGER)), "other")

    send_reply(agent, thread, "One")

    assert [push["to"] for push in deliver_pushes()] == ["ExponentPushToken[phone]"]


def test_reply_sends_no_mail_and_adds_no_alert(
    agent, thread, manager_client, deliver_pushes, sent_mail
):
    send_reply(agent, thread, "One")

    deliver_pushes()

    assert sent_mail == []
    assert manager_client.get("/notifications").json["items"] == []
    assert manager_client.get("/notifications/unread-count").json["unreadCount"] == 0
