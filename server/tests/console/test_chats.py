import uuid
from datetime import timedelta
from decimal import Decimal

import time_machine

from netgallon.accounts.models import Role
from netgallon.chat import service
from netgallon.chat.models import ThreadStatus
from netgallon.core.clock import get_utc_now
from tests.chat.factories import create_active_thread, create_agent, create_waiting_thread
from tests.console.support import open_console
from tests.support.clients import run_concurrently
from tests.support.factories import create_card, create_fleet, create_user
from tests.support.settings import CLOSED_PORT


def list_history(client):
    items = client.get("/chat/history").json["items"]
    return [(item["kind"], item["body"]) for item in reversed(items)]


def test_queue_is_ordered_by_the_first_unanswered_message(console):
    recent, earlier = (
        create_user(create_fleet(name=name), Role.MANAGER) for name in ("Recent", "Earlier")
    )
    with time_machine.travel(get_utc_now(), tick=False) as traveller:
        create_waiting_thread(earlier)
        traveller.shift(timedelta(minutes=75))
        create_waiting_thread(recent)
        create_waiting_thread(earlier, "Anyone there?")

        html = console.client.get("/console/queue").json["html"]

    assert html.index("Earlier") < html.index("1 hr 15 min") < html.index("Recent")


def test_thread_page_shows_the_account_summary(console):
    fleet = create_fleet(name="Alder Freight", balance=Decimal("9500.25"))
    create_card(fleet)
    thread = create_waiting_thread(create_user(fleet, Role.MANAGER))

    html = console.load_page(f"/console/threads/{thread.id}")

    assert "<h1>Alder Freight</h1>" in html
    assert "$499.75 available of $10,000.00" in html
    assert "<dt>Active cards</dt><dd>1</dd>" in html


def test_unknown_thread_gets_an_error_page(console):
    response = console.client.get(f"/console/threads/{uuid.uuid4()}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_users_text_is_escaped(console):
    manager = create_user(create_fleet(name="<b>Fleet</b>"), Role.MANAGER, name="<b>Lee</b>")
    thread = create_waiting_thread(manager, "<b>Help</b>")

    html = console.load_page(f"/console/threads/{thread.id}")
    html += console.poll_thread(thread)["messagesHtml"]

    assert "<b>" not in html
    assert all(f"&lt;b&gt;{text}&lt;/b&gt;" in html for text in ("Fleet", "Lee", "Help"))


def test_join_reply_and_close_reach_the_history(console, manager, manager_client):
    thread = create_waiting_thread(manager)

    console.post_action(thread, "join")
    console.post_action(thread, "messages", clientMessageId="1", body="How can I help?")
    console.post_action(thread, "close", sequence=3)

    assert list_history(manager_client) == [
        ("message", "Hello"),
        ("agent_joined", ""),
        ("message", "How can I help?"),
        ("closed", ""),
    ]
    assert str(thread.id) not in console.client.get("/console/queue").json["html"]


def test_resent_reply_is_stored_once(console, agent, manager):
    thread = create_active_thread(manager, agent)

    for _ in range(2):
        console.post_action(thread, "messages", clientMessageId="1", body="Hello")

    assert thread.last_sequence == 3


def test_reply_is_stored_while_redis_is_down(
    console, agent, manager, manager_client, settings, monkeypatch
):
    thread = create_active_thread(manager, agent)
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{CLOSED_PORT}")

    response = console.post_action(thread, "messages", clientMessageId="1", body="Hello")

    assert response.status_code == 204
    assert list_history(manager_client)[-1] == ("message", "Hello")


def test_blank_reply_is_refused(console, agent, manager):
    thread = create_active_thread(manager, agent)

    assert console.post_action(thread, "messages", clientMessageId="1", body=" ").status_code == 422


def test_reply_requires_joining(console, manager):
    thread = create_waiting_thread(manager)

    response = console.post_action(thread, "messages", clientMessageId="1", body="Hello")

    assert response.json == {"code": "not_joined", "reason": "Join this chat first."}


def test_one_of_two_concurrent_joins_succeeds(console, manager):
    thread = create_waiting_thread(manager)
    other_console = open_console(create_agent("Other Agent"))
    path = f"/console/threads/{thread.id}/join"

    responses = run_concurrently(
        lambda: console.submit_form(path), lambda: other_console.submit_form(path)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_takeover_replaces_the_agent(console, agent, manager):
    thread = create_active_thread(manager, create_agent("Other Agent"))

    console.post_action(thread, "join", isTakeover="true")

    assert thread.agent_id == agent.id


def test_close_is_refused_when_a_message_has_not_been_displayed(console, agent, manager):
    thread = create_active_thread(manager, agent)
    create_waiting_thread(manager, "One more thing")

    response = console.post_action(thread, "close", sequence=2)

    assert response.json["code"] == "unread_message"
    assert thread.status is ThreadStatus.ACTIVE


def test_poll_returns_only_newer_messages(console, manager):
    thread = create_waiting_thread(manager, "First")
    create_waiting_thread(manager, "Second")

    html = console.poll_thread(thread, afterSequence=1)["messagesHtml"]

    assert ("First" in html, "Second" in html) == (False, True)


def test_typing_indicator_expires(console, manager):
    thread = create_waiting_thread(manager)
    with time_machine.travel(get_utc_now(), tick=False) as traveller:
        service.record_user_typing(manager)
        assert console.poll_thread(thread)["isUserTyping"]

        traveller.shift(service.TYPING_DURATION)

        assert not console.poll_thread(thread)["isUserTyping"]
