from datetime import date, datetime
from decimal import Decimal
from functools import partial

import time_machine
from sqlalchemy import select

from netgallon.accounts.locking import lock_fleet
from netgallon.billing.generation import issue_invoice_now
from netgallon.billing.models import Invoice
from netgallon.billing.tasks import generate_monthly_invoices
from netgallon.core.database import db
from netgallon.outbox.service import dispatch_due_messages
from tests.billing.support import list_notifications
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_card, create_fleet
from tests.transactions.factories import create_decline, create_hold, create_purchase, create_refund


def parse_time(text):
    return datetime.fromisoformat(text + "Z")


def list_invoices():
    db.session.expire_all()
    return db.session.scalars(select(Invoice).order_by(Invoice.serial_number)).all()


def generate_at(time_text):
    with time_machine.travel(parse_time(time_text), tick=False):
        generate_monthly_invoices()
    return list_invoices()


def run_in_app_context(app, job):
    with app.app_context():
        job()


def test_month_ends_at_the_fleets_midnight(card):
    march_purchase = create_purchase(card, "50.99", at=parse_time("2026-04-01T04:59"))
    april_purchase = create_purchase(card, "20.00", at=parse_time("2026-04-01T05:00"))

    assert generate_at("2026-04-01T04:59") == []
    [invoice] = generate_at("2026-04-01T05:00")

    assert (invoice.period_start, invoice.period_end) == (date(2026, 3, 1), date(2026, 3, 31))
    assert (invoice.amount, invoice.due_date) == (Decimal("50.99"), date(2026, 4, 16))
    assert (march_purchase.invoice_id, april_purchase.invoice_id) == (invoice.id, None)


def test_second_run_issues_nothing(card, manager):
    create_purchase(card, at=parse_time("2026-03-10T12:00"))

    generate_at("2026-04-01T12:00")

    assert len(generate_at("2026-04-01T12:15")) == 1
    [notification] = list_notifications("invoice_due")
    assert notification.title == "Your March invoice is ready"


def test_concurrent_runs_issue_one_invoice(app, card, caplog):
    create_purchase(card, at=parse_time("2026-03-10T12:00"))

    with time_machine.travel(parse_time("2026-04-01T12:00")):
        run_concurrently(*[partial(run_in_app_context, app, generate_monthly_invoices)] * 4)

    assert [invoice.amount for invoice in list_invoices()] == [100]
    assert "failed" not in caplog.text


def test_run_after_downtime_issues_each_missed_month(card):
    for month, total in [("01", "10.00"), ("02", "20.00"), ("04", "40.00"), ("05", "50.00")]:
        create_purchase(card, total, at=parse_time(f"2026-{month}-15T12:00"))

    invoices = generate_at("2026-05-20T12:00")

    assert [(item.period_start.month, item.amount) for item in invoices] == [
        (1, 10),
        (2, 20),
        (4, 40),
    ]
    assert {invoice.due_date for invoice in invoices} == {date(2026, 6, 4)}


def test_late_capture_goes_on_the_next_invoice(card):
    create_purchase(card, "10.00", at=parse_time("2026-03-10T12:00"))
    generate_at("2026-04-01T12:00")
    late_capture = create_purchase(card, "25.00", at=parse_time("2026-03-31T23:00"))

    assert len(generate_at("2026-04-02T12:00")) == 1
    march_invoice, april_invoice = generate_at("2026-05-01T12:00")

    assert (march_invoice.amount, april_invoice.amount) == (10, 25)
    assert late_capture.invoice_id == april_invoice.id


def test_holds_and_declines_are_not_billed(card):
    at = parse_time("2026-03-10T12:00")
    create_purchase(card, "10.00", at=at)
    create_hold(card, at=at)
    create_decline(card, at=at)

    [invoice] = generate_at("2026-04-01T12:00")

    assert (invoice.line_count, invoice.amount) == (1, 10)


def test_net_credit_carries_forward(card):
    purchase = create_purchase(card, "100.00", at=parse_time("2026-01-10T12:00"))
    create_refund(purchase, "60.00", at=parse_time("2026-02-10T12:00"))
    assert [invoice.amount for invoice in generate_at("2026-03-01T12:00")] == [100]
    create_purchase(card, "75.00", at=parse_time("2026-03-10T12:00"))

    _, march_invoice = generate_at("2026-04-01T12:00")

    assert (march_invoice.line_count, march_invoice.amount) == (2, 15)


def test_fully_refunded_month_is_paid_and_not_announced(card, manager):
    at = parse_time("2026-03-10T12:00")
    create_refund(create_purchase(card, "40.00", at=at), "40.00", at=at)

    [invoice] = generate_at("2026-04-01T12:00")

    assert (invoice.status, list_notifications("invoice_due")) == ("paid", [])


def test_each_fleet_is_billed_in_its_own_zone_and_terms(card):
    tokyo_fleet = create_fleet(time_zone="Asia/Tokyo", payment_terms_days=30)
    for purchase_card in (card, create_card(tokyo_fleet)):
        create_purchase(purchase_card, at=parse_time("2026-03-10T12:00"))

    [invoice] = generate_at("2026-03-31T15:00")

    assert (invoice.fleet_id, invoice.due_date) == (tokyo_fleet.id, date(2026, 5, 1))


def test_one_fleets_failure_does_not_stop_the_others(card, fleet):
    fleet.time_zone = "Invalid/Zone"
    other_fleet = create_fleet()
    for purchase_card in (card, create_card(other_fleet)):
        create_purchase(purchase_card, at=parse_time("2026-03-10T12:00"))

    assert [invoice.fleet_id for invoice in generate_at("2026-04-01T12:00")] == [other_fleet.id]


def test_generation_does_not_wait_for_the_fleet_lock(app, card, fleet):
    create_purchase(card, at=parse_time("2026-03-10T12:00"))
    lock_fleet(fleet.id)

    with app.app_context():
        db.session.connection().exec_driver_sql("SET LOCAL lock_timeout = '10s'")
        assert len(generate_at("2026-04-01T12:00")) == 1


def test_refund_does_not_wait_for_the_invoice_that_is_billing_its_purchase(
    app, card, fleet, monkeypatch
):
    purchase = create_purchase(card)
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", db.session.flush)
        issue_invoice_now(fleet)

    with app.app_context():
        db.session.connection().exec_driver_sql("SET LOCAL lock_timeout = '10s'")
        assert create_refund(purchase).invoice_id is None


def test_billing_contact_is_mailed(card, sent_mail):
    create_purchase(card, at=parse_time("2026-03-10T12:00"))
    generate_at("2026-04-01T12:00")

    dispatch_due_messages()

    assert [(mail["To"], mail["Subject"]) for mail in sent_mail] == [
        ("billing@example.com", "Your March invoice is ready")
    ]


def test_invoice_now_bills_the_unbilled_purchases_once(manager_client, card):
    create_purchase(card, "120.50")

    first = manager_client.post("/invoices")
    second = manager_client.post("/invoices")

    assert (first.status_code, first.json["amount"], first.json["kind"]) == (
        201,
        "120.50",
        "on_demand",
    )
    assert (second.status_code, second.json["code"]) == (409, "nothing_to_invoice")


def test_invoice_now_refuses_a_net_credit(manager_client, card):
    purchase = create_purchase(card)
    manager_client.post("/invoices")
    refund = create_refund(purchase)

    assert manager_client.post("/invoices").status_code == 409
    assert refund.invoice_id is None


def test_concurrent_invoice_now_requests_issue_one_invoice(manager_client, card):
    create_purchase(card)

    responses = run_concurrently(*[partial(manager_client.post, "/invoices")] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_monthly_invoice_covers_the_rest_of_the_day_of_invoice_now(manager, card):
    create_purchase(card, "10.00", at=parse_time("2026-03-31T14:00"))
    with time_machine.travel(parse_time("2026-03-31T15:00")):
        create_client(manager).post("/invoices")
    create_purchase(card, "30.00", at=parse_time("2026-03-31T16:00"))

    invoices = generate_at("2026-04-01T12:00")

    assert [(item.period_start.day, item.period_end.day, item.amount) for item in invoices] == [
        (1, 31, 10),
        (31, 31, 30),
    ]


def test_generation_continues_after_a_zone_change_returns_to_a_billed_month(card, fleet):
    create_purchase(card, "10.00", at=parse_time("2026-03-10T12:00"))
    generate_at("2026-04-01T05:00")
    fleet.time_zone = "America/Los_Angeles"
    with time_machine.travel(parse_time("2026-04-01T05:30"), tick=False):
        create_purchase(card, "20.00")
        issue_invoice_now(fleet)
        create_purchase(card, "30.00")

    assert [invoice.amount for invoice in generate_at("2026-05-01T12:00")] == [10, 20, 30]
