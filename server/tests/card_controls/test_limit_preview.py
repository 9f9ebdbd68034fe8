from datetime import UTC, datetime

import pytest
import time_machine

from netgallon.core.fuels import Fuel
from tests.cards.factories import LIMITS, load_card, post_replacement
from tests.transactions.factories import create_decline, create_hold, create_purchase, create_refund


@pytest.fixture(autouse=True)
def current_time():
    with time_machine.travel(datetime(2026, 9, 20, 18, tzinfo=UTC)):
        yield


def get_preview(client, card, **limits):
    query = LIMITS | {"allowedFuels": "diesel,regular"} | limits
    return client.get(f"/cards/{card.id}/limit-preview", query_string=query).json


def test_counts_purchases_above_the_per_purchase_limit(manager_client, card):
    for day, total in [(1, "100.00"), (2, "100.01"), (3, "150.00")]:
        create_purchase(card, total, at=datetime(2026, 9, day, 18, tzinfo=UTC))

    assert get_preview(manager_client, card, perTxnLimit="100") == {
        "dayCount": 30,
        "purchaseCount": 3,
        "cutShortCount": 2,
        "cutShortAmount": "50.01",
        "disallowedFuelCount": 0,
    }


def test_daily_limit_follows_the_fleets_time_zone(manager_client, card):
    for day, hour in [(7, 15), (8, 2), (8, 6)]:
        create_purchase(card, "200.00", at=datetime(2026, 9, day, hour, tzinfo=UTC))

    preview = get_preview(manager_client, card, dailyLimit="300")

    assert (preview["cutShortCount"], preview["cutShortAmount"]) == (1, "100.00")


def test_purchases_before_the_window_use_up_their_month(manager_client, card):
    for month, day in [(8, 2), (8, 3), (8, 25), (9, 1)]:
        create_purchase(card, "200.00", at=datetime(2026, month, day, 18, tzinfo=UTC))

    preview = get_preview(manager_client, card, monthlyLimit="500")

    assert (preview["purchaseCount"], preview["cutShortAmount"]) == (2, "100.00")


def test_counts_purchases_of_a_removed_fuel(manager_client, card):
    create_purchase(card, fuel=Fuel.PREMIUM)

    assert get_preview(manager_client, card)["disallowedFuelCount"] == 1


def test_ignores_holds_declines_and_refunds(manager_client, card):
    create_refund(create_purchase(card))
    create_hold(card)
    create_decline(card)

    assert get_preview(manager_client, card)["purchaseCount"] == 1


def test_includes_purchases_of_the_replaced_card(manager_client, card):
    create_purchase(card)
    new_card = load_card(post_replacement(manager_client, card, "lost"))

    assert get_preview(manager_client, new_card)["purchaseCount"] == 1
