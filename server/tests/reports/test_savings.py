from datetime import datetime
from decimal import Decimal

import pytest

from tests.support.factories import create_card, create_fleet, create_user
from tests.transactions.factories import create_hold, create_purchase, create_refund


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver)


def buy_fuel(card, time="2026-09-10T18:00Z", missed="0"):
    """Bill $100 for 25 gallons, after a discount of $2."""
    return create_purchase(
        card,
        at=datetime.fromisoformat(time),
        pump_amount=Decimal(102),
        missed_savings=Decimal(missed),
    )


def get_report(client, start="2026-09-01", end="2026-09-30"):
    return client.get("/savings", query_string={"startDate": start, "endDate": end}).json


def list_missed_savings(report):
    return [
        (item["driver"] and item["driver"]["name"], item["totals"]["missedSavings"])
        for item in report["drivers"]
    ]


def test_totals_sum_the_posted_purchases(card, manager_client):
    buy_fuel(card, missed="1.50")
    create_hold(card, at=buy_fuel(card, missed="2.25").at)

    assert get_report(manager_client)["totals"] == {
        "purchaseCount": 2,
        "total": "200.00",
        "gallons": "50.000",
        "discountTotal": "4.00",
        "missedSavings": "3.75",
    }


def test_refund_lowers_the_spending(card, manager_client):
    purchase = buy_fuel(card)
    create_refund(purchase, "10.00", at=purchase.at)

    assert get_report(manager_client)["totals"]["total"] == "90.00"


def test_purchase_falls_on_its_day_in_the_fleets_time_zone(card, manager_client):
    buy_fuel(card, "2026-09-08T02:23Z")

    periods = get_report(manager_client)["periods"]

    assert [item["startDate"] for item in periods if item["totals"]["purchaseCount"]] == [
        "2026-09-07"
    ]


@pytest.mark.parametrize(
    ("end", "expected_interval", "expected_second_start"),
    [
        ("2026-02-10", "day", "2026-01-16"),
        ("2026-05-01", "week", "2026-01-19"),
        ("2026-12-31", "month", "2026-02-01"),
    ],
)
def test_interval_follows_the_length_of_the_range(
    manager_client, end, expected_interval, expected_second_start
):
    report = get_report(manager_client, "2026-01-15", end)

    assert (report["interval"], report["periods"][1]["startDate"]) == (
        expected_interval,
        expected_second_start,
    )


def test_drivers_are_ranked_by_missed_savings(fleet, card, manager_client):
    buy_fuel(card, missed="1.00")
    buy_fuel(create_card(fleet, create_user(fleet, name="Second Driver")), missed="5.00")
    buy_fuel(create_card(fleet), missed="3.00")

    assert list_missed_savings(get_report(manager_client)) == [
        ("Second Driver", "5.00"),
        (None, "3.00"),
        ("Test Driver", "1.00"),
    ]


def test_driver_sum_covers_whole_months_and_both_edges(card, manager_client):
    for day, missed in [("07-14", 1), ("07-15", 2), ("08-10", 4), ("09-10", 8), ("09-11", 16)]:
        buy_fuel(card, f"2026-{day}T18:00Z", missed)

    report = get_report(manager_client, "2026-07-15", "2026-09-10")

    assert list_missed_savings(report) == [("Test Driver", "14.00")]


def test_other_fleets_are_left_out(manager_client):
    buy_fuel(create_card(create_fleet()))

    report = get_report(manager_client, "2026-01-01", "2026-12-31")

    assert (report["totals"]["total"], report["drivers"]) == ("0.00", [])


@pytest.mark.parametrize("end", ["2026-08-31", "2030-01-01"])
def test_reversed_or_too_long_range_is_refused(manager_client, end):
    assert "one day to three years" in get_report(manager_client, end=end)["reason"]
