from datetime import UTC, datetime, timedelta

import pytest

from netgallon.core.clock import get_utc_now
from netgallon.transactions import review
from tests.billing.factories import create_invoice
from tests.support.factories import create_card, create_fleet, create_user
from tests.support.statements import record_statements
from tests.transactions.factories import create_decline, create_hold, create_purchase, create_refund

# Daylight saving time ended in Chicago on November 1.
NOW = datetime(2026, 11, 10, 18, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver)


def get_dashboard(client):
    return client.get("/dashboard").json


def get_days_with_spending(dashboard):
    days = dashboard["dailySpending"]
    return {day["date"]: day["total"] for day in days if day["total"] != "0.00"}


def test_new_fleet_has_all_of_its_credit_and_no_activity(manager_client):
    create_purchase(create_card(create_fleet()))

    dashboard = get_dashboard(manager_client)

    assert (dashboard["balance"], dashboard["availableCredit"]) == ("0.00", "10000.00")
    assert (dashboard["nextInvoice"], dashboard["recentTransactions"]) == (None, [])
    assert len(dashboard["dailySpending"]) == 30


def test_holds_are_shown_beside_the_balance(manager_client, card):
    create_purchase(card, "9100.00")
    create_hold(card, "120.00")

    dashboard = get_dashboard(manager_client)

    assert (dashboard["availableCredit"], dashboard["isCreditLow"]) == ("900.00", True)
    assert dashboard["holds"] == {"count": 1, "amount": "120.00"}


def test_next_invoice_is_included(manager_client, card):
    create_invoice(card, "500.00")

    assert get_dashboard(manager_client)["nextInvoice"]["amountOwed"] == "500.00"


def test_recent_transactions_are_the_last_five(manager_client, card):
    for age in range(1, 7):
        create_purchase(card, f"{age}.00", at=NOW - timedelta(hours=age))
    create_decline(card)

    totals = [item["total"] for item in get_dashboard(manager_client)["recentTransactions"]]

    assert totals == ["0.00", "1.00", "2.00", "3.00", "4.00"]


def test_spending_covers_thirty_local_days_net_of_refunds(manager_client, card):
    create_purchase(card, "1.00", at=datetime.fromisoformat("2026-10-12T04:59Z"))
    create_purchase(card, "2.00", at=datetime.fromisoformat("2026-10-12T05:00Z"))
    create_purchase(card, "4.00", at=datetime.fromisoformat("2026-11-02T05:30Z"))
    create_refund(create_purchase(card, "10.00"), "2.00")

    dashboard = get_dashboard(manager_client)

    expected = {"2026-10-12": "2.00", "2026-11-01": "4.00", "2026-11-10": "8.00"}
    assert get_days_with_spending(dashboard) == expected
    assert dashboard["spending"]["total"] == "14.00"


def test_chart_follows_a_change_of_time_zone(manager_client, fleet, card):
    create_purchase(card, "1.00", at=datetime.fromisoformat("2026-11-05T03:29Z"))
    create_purchase(card, "2.00", at=datetime.fromisoformat("2026-11-05T03:30Z"))
    fleet.time_zone = "America/St_Johns"

    days = get_days_with_spending(get_dashboard(manager_client))

    assert days == {"2026-11-04": "1.00", "2026-11-05": "2.00"}


def test_review_count_skips_reviewed_and_unflagged_purchases(manager_client, card):
    create_purchase(card)
    create_purchase(card, flags=["above_hold"])
    create_purchase(card, flags=["above_hold"], reviewed_at=get_utc_now())

    assert get_dashboard(manager_client)["reviewCount"] == 1


def test_review_count_stops_at_its_maximum(monkeypatch, manager_client, card):
    monkeypatch.setattr(review, "MAX_REVIEW_COUNT", 2)
    for _ in range(3):
        create_purchase(card, flags=["above_hold"])

    assert get_dashboard(manager_client)["reviewCount"] == 2


def test_query_count_does_not_depend_on_the_history(manager_client, fleet):
    with record_statements() as empty_fleet_statements:
        get_dashboard(manager_client)
    for age in range(3):
        create_purchase(create_card(fleet, create_user(fleet)), at=NOW - timedelta(days=age))

    with record_statements() as statements:
        get_dashboard(manager_client)

    assert len(statements) <= len(empty_fleet_statements)


def test_driver_is_refused(driver_client):
    assert driver_client.get("/dashboard").status_code == 403
