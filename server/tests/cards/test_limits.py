from decimal import Decimal

import pytest
from sqlalchemy.exc import IntegrityError

from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from tests.cards.factories import get_history, load_card, post_replacement, put_limits
from tests.support.clients import create_client, run_concurrently


def test_update_stores_limits_and_records_each_change(manager_client, card):
    response = put_limits(manager_client, card, perTxnLimit="200", monthlyLimit="3000")

    assert (response.json["dailyLimit"], response.json["version"]) == ("500.00", 2)
    expected_details = [
        "Daily: $300.00 → $500.00",
        "Fuels: Regular, Midgrade, Premium, Diesel → Diesel",
    ]
    assert get_history(manager_client, card) == [
        ("limits_changed", "Test Manager", expected_details)
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("perTxnLimit", "600"),
        ("perTxnLimit", "-1"),
        ("perTxnLimit", "1.005"),
        ("perTxnLimit", "NaN"),
        ("dailyLimit", "4000.01"),
        ("monthlyLimit", "10000.01"),
        ("allowedFuels", []),
        ("allowedFuels", ["kerosene"]),
    ],
)
def test_invalid_limit_is_refused_on_its_field(manager_client, card, field, value):
    response = put_limits(manager_client, card, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert card.version == 1


@pytest.mark.parametrize("amount", ["0.00", "10000.00"])
def test_limits_accept_both_ends_of_the_range(manager_client, card, amount):
    limits = dict.fromkeys(["perTxnLimit", "dailyLimit", "monthlyLimit"], amount)

    assert put_limits(manager_client, card, **limits).json.items() >= limits.items()


def test_fuel_outside_the_fleets_list_is_refused(fleet, manager_client, card):
    fleet.allowed_fuels = [Fuel.DIESEL]

    response = put_limits(manager_client, card, allowedFuels=["premium", "diesel"])

    assert response.json["fields"] == {"allowedFuels": "Your account settings don't allow premium."}


def test_stale_edit_is_refused(manager_client, card):
    put_limits(manager_client, card, dailyLimit="400")

    response = put_limits(manager_client, card, dailyLimit="900")

    assert (response.status_code, response.json["code"]) == (409, "stale_version")
    assert card.daily_limit == 400


def test_only_one_of_two_concurrent_edits_succeeds(manager, card):
    first_client, second_client = create_client(manager), create_client(manager)

    responses = run_concurrently(
        lambda: put_limits(first_client, card, dailyLimit="400"),
        lambda: put_limits(second_client, card, dailyLimit="900"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_retry_of_a_saved_edit_succeeds_without_a_second_change(manager_client, card):
    put_limits(manager_client, card)

    response = put_limits(manager_client, card)

    assert (response.status_code, response.json["version"]) == (200, 2)


def test_replaced_card_refuses_new_limits(manager_client, card):
    post_replacement(manager_client, card, "lost")

    assert put_limits(manager_client, card).status_code == 409


def test_damaged_card_follows_the_limits_of_its_replacement(manager_client, card):
    replacement = load_card(post_replacement(manager_client, card, "damaged"))

    put_limits(manager_client, replacement, perTxnLimit="50")

    assert card.per_txn_limit == 50


def test_database_enforces_the_limit_order(card):
    card.per_txn_limit = Decimal(301)

    with pytest.raises(IntegrityError, match="limit_order"):
        db.session.commit()
    db.session.rollback()
