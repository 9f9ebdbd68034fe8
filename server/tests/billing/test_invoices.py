from datetime import date, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine
from sqlalchemy import event

from netgallon.billing.invoices import find_next_invoice_due
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from tests.billing.factories import create_invoice
from tests.billing.support import post_payment
from tests.support.clients import create_client
from tests.support.factories import create_card, create_fleet, create_user
from tests.transactions.factories import create_purchase, create_refund


def fetch_all_items(client, path, **query):
    items = []
    while True:
        page = client.get(path, query_string=query).json
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query["cursor"] = page["nextCursor"]


def record_statements(client, path):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    assert client.get(path).status_code == 200
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return statements


@pytest.mark.parametrize(
    ("now", "paid", "expected_status"),
    [
        ("2026-04-01T04:59Z", 0, "open"),
        ("2026-04-01T04:59Z", 200, "partial"),
        ("2026-04-01T05:00Z", 0, "overdue"),
        ("2026-04-01T05:00Z", 200, "overdue"),
        ("2026-04-01T05:00Z", 500, "paid"),
    ],
)
def test_status_follows_the_fleets_date(manager, card, now, paid, expected_status):
    invoice = create_invoice(card, due_date=date(2026, 3, 31), paid=paid)

    with time_machine.travel(datetime.fromisoformat(now), tick=False):
        detail = create_client(manager).get(f"/invoices/{invoice.id}").json

    assert (detail["status"], detail["dueDate"]) == (expected_status, "2026-03-31")


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [({}, [4, 3, 2, 1]), ({"state": "unpaid"}, [2, 4]), ({"state": "paid"}, [3, 1])],
)
def test_list_filters_and_pages(manager_client, card, query, expected_amounts):
    for amount, paid in [(1, 1), (2, 0), (3, 3), (4, 1)]:
        create_invoice(card, amount, paid=paid)
    create_invoice(create_card(create_fleet()))

    items = fetch_all_items(manager_client, "/invoices", limit=1, **query)

    assert [Decimal(item["amount"]) for item in items] == expected_amounts


def test_paged_lines_add_up_to_the_amount(manager_client, card):
    at = get_utc_now() - timedelta(minutes=1)
    purchases = [create_purchase(card, "33.33", at=at) for _ in range(4)]
    create_refund(purchases[0], "0.07")
    invoice = create_invoice(card, "50.99")

    lines = fetch_all_items(manager_client, f"/invoices/{invoice.id}/lines", limit=2)

    assert sum(Decimal(line["total"]) for line in lines) == invoice.amount == Decimal("184.24")
    assert len({line["id"] for line in lines}) == invoice.line_count == 6


def test_summary_splits_the_balance(manager_client, card, method, processor):
    create_invoice(card, "40.00", due_date=date(2020, 1, 1))
    post_payment(manager_client, create_invoice(card, "500.00"), method, "200.00")
    create_refund(create_purchase(card, "80.00"), "5.00")
    create_invoice(create_card(create_fleet()))

    assert manager_client.get("/invoices/summary").json == {
        "amountOwed": "340.00",
        "amountOverdue": "40.00",
        "unbilledAmount": "75.00",
    }


def test_summary_of_a_new_fleet_is_zero(manager_client):
    assert set(manager_client.get("/invoices/summary").json.values()) == {"0.00"}


def test_next_invoice_due_is_the_earliest_unpaid(fleet, card):
    create_invoice(card, due_date=date(2026, 1, 1), paid=500)
    create_invoice(card, due_date=date(2026, 3, 1))
    expected = create_invoice(card, due_date=date(2026, 2, 1))

    assert find_next_invoice_due(fleet) is expected


@pytest.mark.parametrize("path", ["/invoices", "/invoices/summary"])
def test_list_and_summary_do_not_read_history(manager_client, card, invoice, path):
    statements_with_one_invoice = record_statements(manager_client, path)
    for _ in range(5):
        create_invoice(card)

    statements = record_statements(manager_client, path)

    assert statements == statements_with_one_invoice
    assert not any("transactions" in statement for statement in statements)


def test_lines_take_a_fixed_number_of_queries(manager_client, fleet, card, invoice):
    for _ in range(5):
        create_purchase(create_card(fleet, create_user(fleet)))
    short_path, long_path = (
        f"/invoices/{item.id}/lines" for item in (invoice, create_invoice(card))
    )

    assert len(record_statements(manager_client, long_path)) == len(
        record_statements(manager_client, short_path)
    )


@pytest.mark.parametrize("suffix", ["", "/lines", "/pdf"])
def test_other_fleets_invoice_is_not_found(manager_client, suffix):
    other_invoice = create_invoice(create_card(create_fleet()))

    assert manager_client.get(f"/invoices/{other_invoice.id}{suffix}").status_code == 404


def test_driver_cannot_list_invoices(driver_client):
    assert driver_client.get("/invoices").status_code == 403
