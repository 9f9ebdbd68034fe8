from datetime import timedelta

import pytest
import time_machine

from netgallon.accounts.models import Role, User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.outbox.service import dispatch_due_messages
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_card, create_fleet, create_user
from tests.support.mail import get_link_token, get_mail_part
from tests.users.requests import add_user, update_user


@pytest.fixture
def fetch_invite_token(sent_mail):
    def fetch_token():
        dispatch_due_messages()
        return get_link_token(sent_mail[-1])

    return fetch_token


@pytest.fixture
def fleetless_user():
    return create_user(None, name="Own Name", email="solo@example.com")


def accept_invite(token):
    return create_client().post("/auth/invite/accept", json={"token": token})


def test_added_user_is_invited(manager_client):
    assert add_user(manager_client).json["status"] == "invited"


def test_invite_signs_the_user_in_to_the_fleet(fleet, manager_client, fetch_invite_token):
    add_user(manager_client)

    assert accept_invite(fetch_invite_token()).json["user"]["fleet"]["id"] == str(fleet.id)


def test_user_added_as_inactive_gets_no_invite(manager_client, sent_mail):
    add_user(manager_client, active=False)

    dispatch_due_messages()

    assert sent_mail == []


def test_activation_invites_a_user_who_has_not_joined(manager_client, fetch_invite_token):
    user = db.session.get_one(User, add_user(manager_client, active=False).json["id"])

    update_user(manager_client, user, active=True)

    assert accept_invite(fetch_invite_token()).status_code == 200


def test_existing_account_cannot_be_added_as_inactive(manager_client, fleetless_user):
    response = add_user(manager_client, email=fleetless_user.email, active=False)

    assert "Turn on Active" in response.json["fields"]["active"]


def test_accepted_user_becomes_active(manager_client, fetch_invite_token):
    user_id = add_user(manager_client).json["id"]

    accept_invite(fetch_invite_token())

    assert manager_client.get(f"/users/{user_id}").json["status"] == "active"


@pytest.mark.parametrize(("days", "expected_status"), [(6, 200), (8, 410)])
def test_invite_lasts_seven_days(manager_client, fetch_invite_token, days, expected_status):
    add_user(manager_client)
    token = fetch_invite_token()

    with time_machine.travel(get_utc_now() + timedelta(days=days)):
        assert accept_invite(token).status_code == expected_status


def test_resent_invite_replaces_the_first(manager_client, fetch_invite_token):
    user_id = add_user(manager_client).json["id"]
    first_token = fetch_invite_token()

    manager_client.post(f"/users/{user_id}/invite")
    tokens = [first_token, fetch_invite_token()]

    assert [accept_invite(token).status_code for token in tokens] == [410, 200]


def test_resend_to_a_joined_user_is_refused(driver, manager_client):
    assert manager_client.post(f"/users/{driver.id}/invite").json["code"] == "no_pending_invite"


def test_fleet_name_stays_text_in_the_mail(fleet, manager_client, sent_mail):
    fleet.name = "<b>Lee</b> Freight"

    add_user(manager_client)
    dispatch_due_messages()

    assert "&lt;b&gt;Lee&lt;/b&gt; Freight" in get_mail_part(sent_mail[0], "html")


def test_email_of_another_fleets_user_is_refused(manager_client):
    create_user(create_fleet(), email="taken@example.com")

    response = add_user(manager_client, email=" Taken@Example.com")

    assert response.json["fields"] == {"email": "Someone already uses this email."}


def test_two_fleets_adding_one_email_concurrently_create_one_user(manager_client):
    other_client = create_client(create_user(create_fleet(), Role.MANAGER))

    responses = run_concurrently(lambda: add_user(manager_client), lambda: add_user(other_client))

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_account_with_no_fleet_is_unchanged_until_it_accepts(manager_client, fleetless_user):
    add_user(manager_client, email=fleetless_user.email)

    assert (fleetless_user.fleet_id, fleetless_user.name) == (None, "Own Name")


def test_account_with_no_fleet_is_attached_when_it_accepts(
    fleet, manager_client, fleetless_user, fetch_invite_token
):
    add_user(manager_client, email=fleetless_user.email, role="manager")

    profile = accept_invite(fetch_invite_token()).json["user"]

    assert (profile["fleet"]["id"], profile["role"]) == (str(fleet.id), "manager")


def test_second_fleets_invite_cannot_move_a_joined_account(
    manager_client, fleetless_user, fetch_invite_token
):
    add_user(create_client(create_user(create_fleet(), Role.MANAGER)), email=fleetless_user.email)
    other_token = fetch_invite_token()
    add_user(manager_client, email=fleetless_user.email)
    accept_invite(fetch_invite_token())

    assert accept_invite(other_token).status_code == 410


def test_invite_that_overlapped_a_join_cannot_move_the_account(
    manager_client, fleetless_user, fetch_invite_token
):
    add_user(manager_client, email=fleetless_user.email)
    token = fetch_invite_token()
    fleetless_user.fleet = create_fleet()

    assert accept_invite(token).status_code == 410


def test_deactivating_an_invited_account_withdraws_only_the_invite(
    manager_client, fleetless_user, fetch_invite_token
):
    add_user(manager_client, email=fleetless_user.email)
    token = fetch_invite_token()

    update_user(manager_client, fleetless_user, active=False)

    assert (accept_invite(token).status_code, fleetless_user.active) == (410, True)


def test_card_cannot_be_assigned_before_an_existing_account_accepts(
    fleet, manager_client, fleetless_user
):
    response = add_user(
        manager_client, email=fleetless_user.email, cardId=str(create_card(fleet).id)
    )

    assert list(response.json["fields"]) == ["cardId"]
