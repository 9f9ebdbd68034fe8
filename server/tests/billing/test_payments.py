from datetime import timedelta
from functools import partial

import pytest

from netgallon.billing import processor as processor_client
from netgallon.billing.payments import IN_FLIGHT_DURATION
from netgallon.core.clock import get_utc_now
from tests.billing.factories import create_invoice, create_payment_method
from tests.billing.support import build_payment_request, post_payment
from tests.support.clients import run_concurrently
from tests.support.factories import create_card, create_fleet

pytestmark = pytest.mark.usefixtures("processor")


def test_partial_payment_leaves_the_rest_owed(manager_client, fleet, invoice, method):
    response = post_payment(manager_client, invoice, method, "200.00")

    assert (response.status_code, response.json["status"]) == (201, "settled")
    detail = manager_client.get(f"/invoices/{invoice.id}").json
    assert (detail["status"], detail["paid"], detail["amountOwed"]) == (
        "partial",
        "200.00",
        "300.00",
    )
    assert detail["payments"] == [response.json]
    assert fleet.balance == 300


def test_paying_the_rest_marks_the_invoice_paid(manager_client, fleet, invoice, method):
    post_payment(manager_client, invoice, method, "200.00")
    post_payment(manager_client, invoice, method, "300.00")

    assert (invoice.status, fleet.balance) == ("paid", 0)


def test_declined_payment_leaves_invoice_unchanged(manager_client, fleet, invoice, method):
    payment = post_payment(manager_client, invoice, method, "13.13").json

    assert (payment["status"], payment["reason"]) == (
        "failed",
        "The account has insufficient funds.",
    )
    assert (invoice.status, invoice.paid, invoice.pending, fleet.balance) == ("open", 0, 0, 500)


@pytest.mark.parametrize(
    ("amount", "message"),
    [
        ("0", "Enter at least $0.01."),
        ("-5", "Enter 0 or more."),
        ("1.005", "Use at most 2 decimal places."),
        ("NaN", "Enter a number."),
        ("500.01", "You can pay up to $500.00 on this invoice."),
    ],
)
def test_invalid_amount_is_refused(manager_client, invoice, method, processor, amount, message):
    response = post_payment(manager_client, invoice, method, amount)

    assert (response.status_code, response.json["fields"]) == (422, {"amount": message})
    assert processor.list_charges() == []


def test_paid_invoice_refuses_another_payment(manager_client, invoice, method):
    post_payment(manager_client, invoice, method, "500.00")

    response = post_payment(manager_client, invoice, method, "0.01")

    assert response.json["reason"] == "This invoice is already paid."


@pytest.mark.parametrize("repeated_amount", ["200.00", "200"])
def test_repeated_key_pays_once_and_returns_the_same_response(
    manager_client, invoice, method, processor, repeated_amount
):
    first = post_payment(manager_client, invoice, method, "200.00", "key")
    second = post_payment(manager_client, invoice, method, repeated_amount, "key")

    assert (second.status_code, second.json) == (first.status_code, first.json)
    assert (invoice.amount_owed, len(processor.list_charges())) == (300, 1)


def test_missing_key_is_refused(manager_client, invoice, method):
    path, options = build_payment_request(invoice, method, "200.00")

    assert manager_client.post(path, json=options["json"]).status_code == 400


def test_key_with_another_body_is_refused(manager_client, invoice, method):
    post_payment(manager_client, invoice, method, "200.00", "key")

    response = post_payment(manager_client, invoice, method, "250.00", "key")

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")
    assert invoice.paid == 200


def test_key_of_a_running_request_is_refused(
    manager_client, invoice, method, monkeypatch, time_machine
):
    time_machine.move_to(get_utc_now(), tick=False)
    path, options = build_payment_request(invoice, method, "200.00")
    retries = []

    def retry_during_charge(_payment):
        retries.append(manager_client.post(path, **options))
        raise processor_client.ProcessorUnavailableError

    monkeypatch.setattr(processor_client, "submit_charge", retry_during_charge)
    first = manager_client.post(path, **options)

    assert [(retry.status_code, retry.json["code"]) for retry in retries] == [
        (409, "payment_in_progress")
    ]
    assert first.json["status"] == "pending"


def test_concurrent_requests_with_one_key_pay_once(manager_client, invoice, method, processor):
    path, options = build_payment_request(invoice, method, "200.00")

    responses = run_concurrently(*[partial(manager_client.post, path, **options)] * 6)

    assert {response.status_code for response in responses} <= {201, 409}
    assert (invoice.paid, len(invoice.payments), len(processor.list_charges())) == (200, 1, 1)


def test_concurrent_payments_cannot_exceed_the_amount_owed(manager_client, fleet, invoice, method):
    requests = [build_payment_request(invoice, method, "400.00") for _ in range(2)]

    responses = run_concurrently(
        *[partial(manager_client.post, path, **options) for path, options in requests]
    )

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert (invoice.paid, invoice.pending, fleet.balance) == (400, 0, 100)


def test_concurrent_payments_that_fit_all_settle(manager_client, fleet, invoice, method):
    requests = [build_payment_request(invoice, method, "100.00") for _ in range(5)]

    run_concurrently(*[partial(manager_client.post, path, **options) for path, options in requests])

    assert (invoice.paid, invoice.pending, fleet.balance) == (500, 0, 0)


def test_other_fleets_invoice_is_not_found(manager_client, method):
    other_invoice = create_invoice(create_card(create_fleet()))

    assert post_payment(manager_client, other_invoice, method, "1.00").status_code == 404


def test_other_fleets_bank_account_is_not_charged(manager_client, invoice, processor):
    other_method = create_payment_method(create_fleet())

    assert post_payment(manager_client, invoice, other_method, "1.00").status_code == 404
    assert processor.list_charges() == []


def test_driver_cannot_pay(driver_client, invoice, method):
    assert post_payment(driver_client, invoice, method, "1.00").status_code == 403


def test_processor_timeout_ends_before_the_in_flight_period():
    total_seconds = sum(processor_client.TIMEOUT.as_dict().values())

    assert timedelta(seconds=total_seconds) < IN_FLIGHT_DURATION <= timedelta(seconds=15)
