import pytest
from flask import current_app
from pydantic import SecretStr

from netgallon.core.clock import get_utc_now
from netgallon.core.errors import UnauthenticatedError
from netgallon.core.webhooks import record_webhook_event, sign_webhook, verify_webhook

SECRET = "a webhook test secret"
BODY = b'{"amount": "1.00"}'


def is_accepted(body, headers):
    with current_app.test_request_context(method="POST", data=body, headers=headers):
        try:
            verify_webhook(SecretStr(SECRET))
        except UnauthenticatedError:
            return False
    return True


def test_signed_body_is_accepted():
    assert is_accepted(BODY, sign_webhook(SECRET, BODY))


def test_changed_body_is_refused():
    assert not is_accepted(b'{"amount": "9.00"}', sign_webhook(SECRET, BODY))


def test_other_secret_is_refused():
    assert not is_accepted(BODY, sign_webhook("another secret", BODY))


@pytest.mark.parametrize("offset_seconds", [-600, 600])
def test_timestamp_outside_five_minutes_is_refused(offset_seconds):
    timestamp = int(get_utc_now().timestamp()) + offset_seconds

    assert not is_accepted(BODY, sign_webhook(SECRET, BODY, timestamp))


def test_event_is_new_only_once():
    assert [record_webhook_event("issuer", "event-1") for _ in range(2)] == [True, False]
