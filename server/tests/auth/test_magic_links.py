from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from netgallon.auth.models import SignInLink
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.outbox.models import OutboxMessage
from netgallon.outbox.service import dispatch_due_messages
from tests.support.clients import create_client, run_concurrently
from tests.support.mail import get_link_token, get_link_url


def request_link(email):
    return create_client().post("/auth/magic", json={"email": email})


def verify_link(token):
    return create_client().post("/auth/magic/verify", json={"token": token})


@pytest.fixture
def link_mail(driver, sent_mail):
    request_link(driver.email)
    dispatch_due_messages()
    return sent_mail[0]


@pytest.fixture
def token(link_mail):
    return get_link_token(link_mail)


def test_link_is_mailed_to_the_user(driver, link_mail):
    assert link_mail["To"] == driver.email


def test_link_signs_the_user_in(driver, token):
    assert verify_link(token).json["user"]["id"] == str(driver.id)


def test_get_by_a_mail_scanner_leaves_the_token_unused(anonymous_client, link_mail, token):
    for _ in range(2):
        assert anonymous_client.get(get_link_url(link_mail)).status_code == 200

    assert verify_link(token).status_code == 200


def test_link_page_opens_the_app(anonymous_client, link_mail, token):
    page = anonymous_client.get(get_link_url(link_mail))

    assert f'href="netgallon://sign-in-link?token={token}"' in page.text


def test_link_page_refuses_a_path_outside_the_app(anonymous_client):
    response = anonymous_client.get("/open", query_string={"path": "https://example.com"})

    assert response.status_code == 422


def test_second_post_is_refused(token):
    verify_link(token)

    assert verify_link(token).json["code"] == "link_expired"


def test_concurrent_posts_sign_in_once(token):
    clients = [create_client() for _ in range(4)]

    responses = run_concurrently(
        *[
            lambda c=client: c.post("/auth/magic/verify", json={"token": token})
            for client in clients
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 410)])
def test_link_lasts_ten_minutes(token, minutes, expected_status):
    with time_machine.travel(get_utc_now() + timedelta(minutes=minutes)):
        assert verify_link(token).status_code == expected_status


def test_token_is_not_stored(token):
    stored_values = [
        *db.session.scalars(select(SignInLink.token_hash)),
        *db.session.scalars(select(OutboxMessage.payload)),
    ]

    assert token not in str(stored_values)


def test_unknown_email_gets_the_same_response_as_a_known_one(driver):
    known, unknown = request_link(driver.email), request_link("nobody@example.com")

    assert (unknown.status_code, unknown.data) == (known.status_code, known.data)


def test_deactivated_user_gets_no_mail(driver, sent_mail):
    driver.active = False

    request_link(driver.email)
    dispatch_due_messages()

    assert sent_mail == []


def test_requests_are_limited_per_email():
    statuses = [request_link("nobody@example.com").status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]
