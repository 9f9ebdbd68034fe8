"""Timeouts, webhooks, returns and reconciliation."""

import uuid
from datetime import timedelta
from functools import partial

import httpx
import pytest
import time_machine

from netgallon.billing import processor as processor_client
from netgallon.billing.tasks import reconcile_pending_payments
from netgallon.core.clock import get_utc_now
from tests.billing.support import list_notifications, post_payment
from tests.support.clients import run_concurrently
from tests.support.network import wait_until
from tests.support.settings import CLOSED_URL


@pytest.fixture
def timed_out_payment(manager_client, invoice, method, processor, monkeypatch):
    processor.set_next_behavior("time_out")
    # Only this request has the short timeout, which a later one could exceed on a slow machine.
    with monkeypatch.context() as patch:
        patch.setattr(processor_client, "TIMEOUT", httpx.Timeout(30, read=1))
        payment = post_payment(manager_client, invoice, method, "500.00", "key").json
    wait_until(processor.list_charges)
    return payment


@pytest.fixture
def pending_payment(manager_client, invoice, method, processor):
    processor.set_next_behavior("settle_late")
    return post_payment(manager_client, invoice, method, "500.00").json


@pytest.fixture
def send_event(anonymous_client, settings):
    def post_event(payment_id, status, event_id=None):
        charge = {"paymentId": payment_id, "reference": "ch_1", "status": status}
        event = {"eventId": event_id or uuid.uuid4().hex, "charge": charge}
        secret = settings.processor_webhook_secret
        return anonymous_client.post_webhook("/processor/events", secret, event)

    return post_event


def reconcile_after(delay):
    with time_machine.travel(get_utc_now() + delay):
        reconcile_pending_payments()


def test_timeout_leaves_the_payment_pending(timed_out_payment, fleet, invoice):
    assert timed_out_payment["status"] == "pending"
    assert (invoice.paid, invoice.pending, fleet.balance) == (0, 500, 500)


def test_pending_payment_reserves_its_amount(timed_out_payment, manager_client, invoice, method):
    response = post_payment(manager_client, invoice, method, "500.00")

    assert response.status_code == 422
    assert response.json["reason"] == "A pending payment already covers this invoice."


def test_late_success_pays_once(timed_out_payment, processor, fleet, invoice):
    processor.report_status(timed_out_payment["id"], "settled")
    processor.report_status(timed_out_payment["id"], "settled")
    reconcile_after(timedelta(hours=1))

    assert (invoice.paid, invoice.pending, fleet.balance) == (500, 0, 0)
    assert [item.title for item in list_notifications("payment_status")] == ["Payment received"]


def test_retry_after_timeout_finds_the_same_charge(
    timed_out_payment, manager_client, invoice, method, processor
):
    payment = post_payment(manager_client, invoice, method, "500.00", "key").json

    assert (payment["id"], payment["status"]) == (timed_out_payment["id"], "settled")
    assert (invoice.paid, len(processor.list_charges())) == (500, 1)


def test_reconciliation_settles_a_payment_with_no_webhook(timed_out_payment, processor, invoice):
    reconcile_after(timedelta(minutes=1))

    assert (invoice.status, len(processor.list_charges())) == ("paid", 1)


def test_reconciliation_submits_a_payment_that_never_reached_the_processor(
    manager_client, invoice, method, processor, settings, monkeypatch
):
    monkeypatch.setattr(settings, "processor_url", CLOSED_URL)
    assert post_payment(manager_client, invoice, method, "500.00").json["status"] == "pending"
    reconcile_after(timedelta(minutes=1))
    monkeypatch.setattr(settings, "processor_url", processor.url)

    reconcile_after(timedelta(minutes=3))

    assert (invoice.status, len(processor.list_charges())) == ("paid", 1)


def test_reconciliation_keeps_a_pending_charge_pending(pending_payment, invoice):
    reconcile_after(timedelta(days=2))

    assert (invoice.paid, invoice.pending) == (0, 500)
    assert list_notifications("payment_status") == []


def test_late_decline_releases_the_amount(pending_payment, processor, fleet, invoice):
    processor.report_status(pending_payment["id"], "failed")

    assert (invoice.amount_payable, fleet.balance) == (500, 500)
    [notification] = list_notifications("payment_status")
    assert "was declined. The account has insufficient funds." in notification.body


def test_return_reopens_the_invoice_once(manager_client, fleet, invoice, method, processor):
    payment_id = post_payment(manager_client, invoice, method, "500.00").json["id"]

    with time_machine.travel(get_utc_now() + timedelta(days=7)):
        processor.report_status(payment_id, "returned")
        processor.report_status(payment_id, "returned")

    assert (invoice.status, invoice.amount_owed, fleet.balance) == ("open", 500, 500)
    [notification] = list_notifications("payment_status")
    assert (notification.title, notification.path) == ("Payment returned", f"invoices/{invoice.id}")


@pytest.mark.parametrize(
    ("statuses", "expected_status", "expected_paid"),
    [
        (["returned", "settled"], "returned", 0),
        (["settled", "pending"], "settled", 500),
        (["settled", "failed"], "settled", 500),
        (["settled", "returned", "settled"], "returned", 0),
        (["failed", "returned"], "failed", 0),
    ],
)
def test_stale_events_are_ignored(
    pending_payment, send_event, fleet, invoice, statuses, expected_status, expected_paid
):
    for status in statuses:
        assert send_event(pending_payment["id"], status).status_code == 204

    assert invoice.payments[0].status == expected_status
    assert (invoice.paid, invoice.pending, fleet.balance) == (expected_paid, 0, 500 - expected_paid)


def test_repeated_event_id_is_ignored(pending_payment, send_event, invoice):
    send_event(pending_payment["id"], "settled", "event")
    send_event(pending_payment["id"], "returned", "event")

    assert invoice.paid == 500


def test_concurrent_events_settle_once(pending_payment, send_event, fleet, invoice):
    responses = run_concurrently(*[partial(send_event, pending_payment["id"], "settled")] * 4)

    assert {response.status_code for response in responses} == {204}
    assert (invoice.paid, fleet.balance) == (500, 0)


def test_event_for_unknown_payment_is_not_found(send_event):
    assert send_event(str(uuid.uuid4()), "settled").status_code == 404


def test_event_signed_with_another_secret_is_refused(
    pending_payment, anonymous_client, settings, invoice
):
    charge = {"paymentId": pending_payment["id"], "reference": "ch_1", "status": "settled"}

    response = anonymous_client.post_webhook(
        "/processor/events", settings.issuer_webhook_secret, {"eventId": "1", "charge": charge}
    )

    assert (response.status_code, invoice.paid) == (401, 0)
