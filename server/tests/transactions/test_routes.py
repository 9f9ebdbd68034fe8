from datetime import datetime, timedelta

import pytest

from netgallon.core.clock import get_utc_now
from netgallon.core.fuels import Fuel
from netgallon.transactions.models import TransactionStatus
from tests.support.factories import create_card, create_fleet, create_user
from tests.support.statements import record_statements
from tests.transactions.factories import create_decline, create_hold, create_purchase, create_refund
from tests.transactions.issuer import get_purchase


def get_page(client, **query):
    return client.get("/transactions", query_string=query).json


def get_totals(page):
    return [item["total"] for item in page["items"]]


def get_past_time(minutes):
    return get_utc_now() - timedelta(minutes=minutes)


def test_list_shows_posted_pending_and_declined_rows_newest_first(manager_client, card):
    create_purchase(card, at=get_past_time(3))
    create_hold(card, at=get_past_time(2))
    create_decline(card, at=get_past_time(1))
    create_hold(card, status=TransactionStatus.EXPIRED)

    items = get_page(manager_client)["items"]

    assert [item["status"] for item in items] == ["declined", "pending", "posted"]
    assert items[0]["declineReason"] == "This card has reached its daily limit."


def test_totals_cover_every_page_and_count_only_posted_rows(manager_client, card, pump):
    pump.buy_fuel()
    create_refund(create_purchase(card, "100.00"), "10.00")
    create_hold(card)
    create_decline(card)

    assert get_page(manager_client, limit=1)["totals"] == {
        "purchaseCount": 2,
        "total": "140.99",
        "gallons": "40.000",
        "discountTotal": "0.90",
    }


def test_pages_of_simultaneous_purchases_neither_repeat_nor_skip(manager_client, card):
    expected_ids = {str(create_purchase(card).id) for _ in range(4)}

    first_page = get_page(manager_client, limit=2)
    second_page = get_page(manager_client, limit=2, cursor=first_page["nextCursor"])

    assert {item["id"] for item in first_page["items"] + second_page["items"]} == expected_ids
    assert (second_page["nextCursor"], second_page["totals"]) == (None, None)


@pytest.mark.parametrize(("day", "expected"), [("2026-09-07", "100.00"), ("2026-09-08", "0.00")])
def test_date_filter_follows_the_fleet_time_zone(manager_client, card, day, expected):
    create_purchase(card, "100.00", at=datetime.fromisoformat("2026-09-08T02:23Z"))

    page = get_page(manager_client, startDate=day, endDate=day)

    assert page["totals"]["total"] == expected
    assert len(page["items"]) == page["totals"]["purchaseCount"]


def test_card_driver_and_fuel_filters_combine(manager_client, fleet, driver, card):
    other_driver = create_user(fleet)
    create_purchase(card, "1.00")
    create_purchase(card, "2.00", fuel=Fuel.REGULAR)
    create_purchase(card, "4.00", driver_id=other_driver.id)
    create_purchase(create_card(fleet), "8.00")

    for query, expected in [
        ({"cardId": card.id}, ["1.00", "2.00", "4.00"]),
        ({"driverId": driver.id}, ["1.00", "2.00"]),
        ({"fuel": "diesel"}, ["1.00", "4.00", "8.00"]),
        ({"cardId": card.id, "driverId": driver.id, "fuel": "diesel"}, ["1.00"]),
    ]:
        page = get_page(manager_client, **query)
        assert sorted(get_totals(page)) == expected
        assert float(page["totals"]["total"]) == sum(map(float, expected))


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"startDate": "2026-09-08", "endDate": "2026-09-07"}, "endDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"startDate": "09/08/2026"}, "startDate"),
        ({"cardId": "4821"}, "cardId"),
        ({"cursor": "not-a-cursor"}, "cursor"),
    ],
)
def test_invalid_filter_names_its_field(manager_client, query, field):
    assert list(get_page(manager_client, **query)["fields"]) == [field]


def test_filter_by_a_card_of_another_fleet_reveals_nothing(manager_client):
    other_card = create_card(create_fleet())
    create_purchase(other_card)

    page = get_page(manager_client, cardId=other_card.id)

    assert (page["items"], page["totals"]["total"]) == ([], "0.00")


def test_driver_lists_and_sums_only_their_own_rows(driver_client, fleet, card):
    other_card = create_card(fleet, create_user(fleet))
    create_purchase(card, "1.00")
    create_purchase(other_card, "2.00")

    page = get_page(driver_client)

    assert (get_totals(page), page["totals"]["total"]) == (["1.00"], "1.00")
    assert get_page(driver_client, cardId=other_card.id)["totals"]["total"] == "0.00"
    assert get_page(driver_client, driverId=other_card.driver_id)["code"] == "not_found"


def test_query_count_does_not_depend_on_the_rows(manager_client, fleet, card):
    create_purchase(card)
    with record_statements() as one_row_statements:
        get_page(manager_client)
    for _ in range(3):
        create_purchase(create_card(fleet, create_user(fleet)))

    with record_statements() as statements:
        get_page(manager_client)

    assert len(statements) == len(one_row_statements)


def test_detail_shows_the_station_prices_and_odometer(driver_client, pump):
    pump.buy_fuel(odometer=120_400)

    detail = driver_client.get(f"/transactions/{get_purchase().id}").json

    assert detail["station"]["address"] == "1 Main Street"
    assert (detail["ppg"], detail["discount"], detail["netPpg"]) == ("3.459", "0.060", "3.399")
    assert (detail["gallons"], detail["total"], detail["odometer"]) == ("15.000", "50.99", 120_400)


def test_only_a_manager_sees_review_flags(manager_client, driver_client, pump):
    pump.capture()
    path = f"/transactions/{get_purchase().id}"

    manager_detail, driver_detail = manager_client.get(path).json, driver_client.get(path).json

    assert manager_detail["needsReview"]
    assert [flag["code"] for flag in manager_detail["review"]["flags"]] == ["no_authorization"]
    assert (driver_detail["needsReview"], driver_detail["review"]) == (False, None)


def test_reviewed_purchase_names_its_reviewer(manager_client, manager, card):
    purchase = create_purchase(
        card, flags=["above_hold"], reviewed_by_id=manager.id, reviewed_at=get_utc_now()
    )

    detail = manager_client.get(f"/transactions/{purchase.id}").json

    assert (detail["needsReview"], detail["review"]["reviewedBy"]["name"]) == (False, manager.name)


def test_driver_cannot_open_the_transaction_of_another_driver(driver_client, fleet):
    purchase = create_purchase(create_card(fleet, create_user(fleet)))

    assert driver_client.get(f"/transactions/{purchase.id}").status_code == 404


def test_manager_cannot_open_the_transaction_of_another_fleet(manager_client):
    purchase = create_purchase(create_card(create_fleet()))

    assert manager_client.get(f"/transactions/{purchase.id}").status_code == 404
