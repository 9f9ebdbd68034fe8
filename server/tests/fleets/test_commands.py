import uuid
from decimal import Decimal

import pytest

from netgallon.fleets.service import list_fleets
from netgallon.outbox.service import dispatch_due_messages
from tests.support.mail import get_link_token

OPTIONS = {
    "--name": "New Freight",
    "--billing-email": "billing@example.com",
    "--time-zone": "America/New_York",
    "--credit-limit": "$25,000",
    "--manager-name": "First Manager",
    "--manager-email": "first@example.com",
}


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["fleets", *arguments])


def build_create_arguments(overrides=None):
    return ["create", *(f"{name}={value}" for name, value in (OPTIONS | (overrides or {})).items())]


def test_create_stores_the_fleet(run_command):
    run_command(*build_create_arguments())

    assert [(fleet.name, fleet.credit_limit) for fleet in list_fleets()] == [
        ("New Freight", 25_000)
    ]


def test_create_invites_the_first_manager(run_command, anonymous_client, sent_mail):
    run_command(*build_create_arguments())
    dispatch_due_messages()

    response = anonymous_client.post(
        "/auth/invite/accept", json={"token": get_link_token(sent_mail[0])}
    )

    assert response.json["user"]["role"] == "manager"


def test_create_names_an_invalid_option(run_command):
    result = run_command(*build_create_arguments({"--time-zone": "Eastern"}))

    assert "time_zone='Eastern': Choose a time zone" in result.output


def test_create_refuses_a_taken_email(run_command, manager):
    result = run_command(*build_create_arguments({"--manager-email": manager.email}))

    assert (result.exit_code, "belongs to an existing user" in result.output) == (1, True)


def test_list_prints_the_fleet_id(run_command, fleet):
    assert str(fleet.id) in run_command("list").output


def test_set_credit_limit(run_command, fleet):
    run_command("set-credit-limit", str(fleet.id), "1500.50")

    assert fleet.credit_limit == Decimal("1500.50")


def test_set_credit_limit_names_an_unknown_fleet(run_command):
    assert "No fleet has" in run_command("set-credit-limit", str(uuid.uuid4()), "1").output
