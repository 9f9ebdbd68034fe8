from datetime import timedelta

import pytest
import time_machine
from limits import RateLimitItemPerHour
from pydantic import SecretStr
from sqlalchemy import select

from netgallon.auth.sessions import create_session
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.notifications.models import PushToken
from netgallon.outbox.service import dispatch_due_messages
from tests.notifications.support import register_phone, send_to_managers
from tests.support.clients import create_client
from tests.support.settings import CLOSED_URL


@pytest.fixture
def token(manager_client):
    return register_phone(manager_client)


def notify_and_dispatch(fleet):
    send_to_managers(fleet)
    dispatch_due_messages()


def dispatch_after(minutes):
    with time_machine.travel(get_utc_now() + timedelta(minutes=minutes)):
        dispatch_due_messages()


def list_tokens():
    return db.session.scalars(select(PushToken.token)).all()


def add_phones(user, phone_count):
    for index in range(phone_count):
        token = f"ExponentPushToken[{index}]"
        db.session.add(PushToken(token=token, session_id=create_session(user).id))


def test_push_carries_the_text_and_the_screens_path(fleet, token, push_service):
    notify_and_dispatch(fleet)

    [[message]] = push_service.batches
    assert (message["title"], message["data"]["path"]) == ("Card disabled", "cards")


def test_request_holds_at_most_100_messages(fleet, manager, push_service):
    add_phones(manager, 101)

    notify_and_dispatch(fleet)

    assert sorted(len(batch) for batch in push_service.batches) == [1, 100]


def test_messages_beyond_the_rate_limit_wait(fleet, manager, push_service, monkeypatch):
    monkeypatch.setattr(
        "netgallon.notifications.push.MESSAGE_RATE_LIMIT", RateLimitItemPerHour(100)
    )
    add_phones(manager, 200)

    notify_and_dispatch(fleet)

    assert len(push_service.recipients) == 100


def test_unregistered_device_in_a_ticket_loses_its_token(fleet, manager, token, push_service):
    other_token = register_phone(create_client(manager), "tablet")
    push_service.ticket_errors[token] = "DeviceNotRegistered"

    notify_and_dispatch(fleet)

    assert list_tokens() == [other_token]


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(14, 1), (16, 0)])
def test_receipt_after_15_minutes_removes_an_unregistered_token(
    fleet, token, push_service, minutes, expected_token_count
):
    push_service.receipt_errors[token] = "DeviceNotRegistered"
    notify_and_dispatch(fleet)

    dispatch_after(minutes)

    assert len(list_tokens()) == expected_token_count


def test_only_the_rate_limited_message_is_resent(fleet, manager, token, push_service):
    register_phone(create_client(manager), "tablet")
    push_service.ticket_errors[token] = "MessageRateExceeded"
    notify_and_dispatch(fleet)

    dispatch_after(minutes=1)

    assert [message["to"] for message in push_service.batches[1]] == [token]


def test_other_message_errors_are_not_retried(fleet, token, push_service):
    push_service.ticket_errors[token] = "MessageTooBig"
    notify_and_dispatch(fleet)

    dispatch_after(minutes=30)

    assert push_service.recipients == [token]


@pytest.mark.parametrize(
    ("status_code", "expected_request_count"), [(429, 2), (500, 2), (503, 2), (400, 1), (401, 1)]
)
def test_only_429_and_5xx_are_retried(
    fleet, token, push_service, status_code, expected_request_count
):
    push_service.status_code = status_code
    notify_and_dispatch(fleet)

    dispatch_after(minutes=1)

    assert len(push_service.batches) == expected_request_count


def test_network_error_is_retried(fleet, token, push_service, settings, monkeypatch):
    with monkeypatch.context() as outage:
        outage.setattr(settings, "push_host", CLOSED_URL)
        notify_and_dispatch(fleet)

    dispatch_after(minutes=1)

    assert push_service.recipients == [token]


def test_access_token_is_sent_with_pushes_and_receipt_requests(
    fleet, token, push_service, settings, monkeypatch
):
    monkeypatch.setattr(settings, "push_access_token", SecretStr("expo-test"))
    notify_and_dispatch(fleet)

    dispatch_after(minutes=16)

    assert push_service.authorization_headers == ["Bearer expo-test"] * 2


def test_signed_out_phone_gets_no_push(fleet, manager_client, token, push_service):
    manager_client.post("/auth/logout")

    notify_and_dispatch(fleet)

    assert push_service.recipients == []


def test_driver_on_a_managers_former_phone_gets_no_manager_push(
    fleet, driver_client, token, push_service
):
    register_phone(driver_client)

    notify_and_dispatch(fleet)

    assert push_service.recipients == []


def test_new_token_replaces_the_phones_old_one(manager_client, token):
    new_token = register_phone(manager_client, "rotated")

    assert list_tokens() == [new_token]
