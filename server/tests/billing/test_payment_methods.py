import logging
from functools import partial

import pytest

from netgallon.billing.models import PaymentMethod
from netgallon.billing.payment_methods import MAX_METHOD_COUNT
from netgallon.core.clock import get_utc_now
from netgallon.core.database import Base, db
from netgallon.outbox.service import FIRST_RETRY_DELAY, dispatch_due_messages
from tests.billing.factories import create_payment_method
from tests.billing.support import post_payment
from tests.support.clients import run_concurrently
from tests.support.factories import create_fleet
from tests.support.settings import CLOSED_URL

pytestmark = pytest.mark.usefixtures("processor")

ROUTING_NUMBER = "123456780"
ACCOUNT_NUMBER = "000918273645"


def add_account(client, **overrides):
    body = {
        "holderName": "Test Freight LLC",
        "accountType": "checking",
        "routingNumber": ROUTING_NUMBER,
        "accountNumber": ACCOUNT_NUMBER,
    }
    return client.post("/payment-methods", json=body | overrides)


def list_defaults(client):
    items = client.get("/payment-methods").json["items"]
    return [(item["last4"], item["isDefault"]) for item in items]


def test_first_account_is_the_default(manager_client):
    add_account(manager_client)
    add_account(manager_client, accountNumber="55551111")

    assert list_defaults(manager_client) == [("3645", True), ("1111", False)]


def test_numbers_with_separators_name_the_same_account(manager_client):
    first = add_account(manager_client)

    second = add_account(
        manager_client, routingNumber=" 1234 5678 0", accountNumber="0009-1827-3645\n"
    )

    assert second.json == first.json
    assert len(list_defaults(manager_client)) == 1


def test_concurrent_additions_leave_one_default(manager_client):
    run_concurrently(
        *[partial(add_account, manager_client, accountNumber=f"5555111{digit}") for digit in "123"]
    )

    assert sorted(is_default for _, is_default in list_defaults(manager_client)) == [0, 0, 1]


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("routingNumber", "123456789", "That isn't a valid routing number. Check each digit."),
        ("routingNumber", "12345678", "A routing number has 9 digits."),
        ("accountNumber", "123", "An account number has 4 to 17 digits."),
        ("accountNumber", "1234\x00", "An account number has 4 to 17 digits."),
    ],
)
def test_invalid_number_is_refused(manager_client, field, value, message):
    response = add_account(manager_client, **{field: value})

    assert (response.status_code, response.json["fields"]) == (422, {field: message})


def test_rejected_account_shows_the_processors_reason(manager_client):
    response = add_account(manager_client, accountNumber="12340000")

    assert response.status_code == 422
    assert response.json["reason"].startswith("The bank couldn't find that account.")


def test_processor_outage_saves_nothing(manager_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "processor_url", CLOSED_URL)

    assert add_account(manager_client).status_code == 503
    assert list_defaults(manager_client) == []


def test_bank_numbers_are_not_stored_logged_or_returned(
    manager_client, settings, monkeypatch, caplog
):
    caplog.set_level(logging.DEBUG)
    responses = [add_account(manager_client), add_account(manager_client, holderName="")]
    monkeypatch.setattr(settings, "processor_url", CLOSED_URL)
    responses.append(add_account(manager_client))

    rows = [db.session.execute(table.select()).all() for table in Base.metadata.sorted_tables]
    recorded_text = f"{rows} {caplog.text} {[response.text for response in responses]}"
    assert [response.status_code for response in responses] == [201, 422, 503]
    assert ROUTING_NUMBER not in recorded_text
    assert ACCOUNT_NUMBER not in recorded_text


def test_account_count_is_limited(manager_client, fleet):
    for _ in range(MAX_METHOD_COUNT):
        create_payment_method(fleet, is_default=False)

    assert add_account(manager_client).json["code"] == "too_many_payment_methods"


def test_setting_a_default_replaces_the_previous_one(manager_client, fleet, method):
    second_method = create_payment_method(fleet, last4="2222", is_default=False)

    manager_client.put(f"/payment-methods/{second_method.id}/default")

    assert list_defaults(manager_client) == [("6789", False), ("2222", True)]


def test_removing_the_default_promotes_another_account(manager_client, fleet, method):
    create_payment_method(fleet, last4="2222", is_default=False)

    manager_client.delete(f"/payment-methods/{method.id}")

    assert list_defaults(manager_client) == [("2222", True)]


def test_removed_account_stays_on_its_payments(manager_client, invoice, method):
    post_payment(manager_client, invoice, method, "1.00")

    manager_client.delete(f"/payment-methods/{method.id}")

    [payment] = manager_client.get(f"/invoices/{invoice.id}").json["payments"]
    assert payment["paymentMethod"]["last4"] == "6789"


def test_removed_account_cannot_be_charged(manager_client, invoice, method):
    manager_client.delete(f"/payment-methods/{method.id}")

    assert post_payment(manager_client, invoice, method, "1.00").status_code == 404


def test_removal_revokes_the_token_at_the_processor(manager_client, method, processor):
    manager_client.delete(f"/payment-methods/{method.id}")

    dispatch_due_messages()

    assert processor.list_revoked_tokens() == [method.processor_token]


def test_revocation_is_retried_after_a_processor_outage(
    manager_client, method, processor, settings, monkeypatch, time_machine
):
    monkeypatch.setattr(settings, "processor_url", CLOSED_URL)
    assert manager_client.delete(f"/payment-methods/{method.id}").status_code == 204
    dispatch_due_messages()
    monkeypatch.setattr(settings, "processor_url", processor.url)
    time_machine.move_to(get_utc_now() + FIRST_RETRY_DELAY)

    dispatch_due_messages()

    assert processor.list_revoked_tokens() == [method.processor_token]


def test_account_cannot_be_added_again_before_its_revocation(manager_client):
    manager_client.delete(f"/payment-methods/{add_account(manager_client).json['id']}")

    response = add_account(manager_client)

    assert (response.status_code, response.json["code"]) == (409, "removal_in_progress")


def test_account_that_is_added_again_after_its_revocation_can_pay(manager_client, invoice):
    manager_client.delete(f"/payment-methods/{add_account(manager_client).json['id']}")
    dispatch_due_messages()

    method = db.session.get(PaymentMethod, add_account(manager_client).json["id"])

    assert post_payment(manager_client, invoice, method, "1.00").json["status"] == "settled"


def test_account_with_a_pending_payment_cannot_be_removed(
    manager_client, invoice, method, processor
):
    processor.set_next_behavior("settle_late")
    post_payment(manager_client, invoice, method, "1.00")

    assert manager_client.delete(f"/payment-methods/{method.id}").status_code == 409


def test_other_fleets_account_is_not_found(manager_client):
    path = f"/payment-methods/{create_payment_method(create_fleet()).id}"

    assert manager_client.delete(path).status_code == 404
    assert manager_client.put(f"{path}/default").status_code == 404
