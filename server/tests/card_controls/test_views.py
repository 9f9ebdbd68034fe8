from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import event

from netgallon.cards.models import CardStatus
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from tests.cards.factories import post_replacement
from tests.support.clients import create_client
from tests.support.factories import create_card, create_fleet, create_user
from tests.transactions.factories import create_hold, create_purchase


@pytest.fixture
def listed_cards(fleet):
    create_card(fleet, create_user(fleet, name="Dana Whitfield"), last4="1111")
    create_card(fleet, create_user(fleet, name="Luis Ortega"), last4="2222", status="disabled")
    create_card(fleet, last4="3333")
    create_card(fleet, last4="4444", status=CardStatus.CANCELLED)
    create_card(create_fleet(), last4="5555")


def list_digits(client, **query):
    return [item["last4"] for item in client.get("/cards", query_string=query).json["items"]]


@pytest.mark.usefixtures("listed_cards")
@pytest.mark.parametrize(
    ("query", "expected_digits"),
    [
        ({}, ["3333", "2222", "1111", "4444"]),
        ({"q": " whitfield DANA "}, ["1111"]),
        ({"q": "•••• 2222"}, ["2222"]),
        ({"q": "*3333"}, ["3333"]),
        ({"q": "%"}, []),
        ({"status": "disabled,cancelled"}, ["2222", "4444"]),
        ({"unassigned": "true"}, ["3333"]),
    ],
)
def test_list_applies_search_and_filters(manager_client, query, expected_digits):
    assert list_digits(manager_client, **query) == expected_digits


@pytest.mark.usefixtures("listed_cards")
def test_paging_continues_from_current_to_closed_cards(manager_client):
    cursor = manager_client.get("/cards?limit=2").json["nextCursor"]

    assert list_digits(manager_client, cursor=cursor) == ["1111", "4444"]


def test_list_query_count_does_not_grow_with_the_cards(fleet, manager_client, card):
    def count_queries():
        db.session.commit()
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", record_statement)
        manager_client.get("/cards")
        event.remove(db.engine, "before_cursor_execute", record_statement)
        return len(statements)

    single_card_count = count_queries()
    for _ in range(5):
        post_replacement(manager_client, create_card(fleet, create_user(fleet)), "damaged")

    assert count_queries() == single_card_count


@time_machine.travel(datetime(2026, 9, 8, 15, tzinfo=UTC))
def test_usage_counts_holds_and_follows_the_fleets_day(manager, card):
    create_purchase(card, "100.00", at=datetime(2026, 9, 8, 2, 23, tzinfo=UTC))
    create_purchase(card, "50.00")
    create_hold(card, "30.00")

    assert create_client(manager).get(f"/cards/{card.id}").json["usage"] == {
        "spentToday": "80.00",
        "spentThisMonth": "180.00",
        "leftToday": "220.00",
        "leftThisMonth": "2820.00",
    }


def test_amount_left_today_is_capped_by_the_month(driver, card):
    with time_machine.travel(datetime(2026, 9, 8, 15, tzinfo=UTC)):
        create_purchase(card, "2950.00", at=datetime(2026, 9, 2, 15, tzinfo=UTC))

        usage = create_client(driver).get("/me/card").json["card"]["usage"]

    assert (usage["spentToday"], usage["leftToday"]) == ("0.00", "50.00")


def test_effective_fuels_are_limited_by_the_fleet(fleet, manager_client, card):
    fleet.allowed_fuels = [Fuel.DIESEL]

    assert manager_client.get(f"/cards/{card.id}").json["effectiveFuels"] == ["diesel"]


def test_driver_without_a_card_gets_none(fleet, driver_client):
    create_card(fleet, create_user(fleet))

    assert driver_client.get("/me/card").json["card"] is None


def test_drivers_card_does_not_depend_on_the_fleets_balance(fleet, driver_client, card):
    body_with_credit = driver_client.get("/me/card").json

    create_purchase(create_card(fleet), "9990.00")

    assert driver_client.get("/me/card").json == body_with_credit
    assert body_with_credit["card"]["usage"]["leftToday"] == "300.00"


def test_driver_sees_the_damaged_card_that_still_works(manager_client, driver_client, card):
    post_replacement(manager_client, card, "damaged")

    body = driver_client.get("/me/card").json

    assert (body["card"]["status"], body["previousCard"]["last4"]) == ("ordered", "4821")
