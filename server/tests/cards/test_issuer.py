import uuid

import httpx
import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from netgallon.cards import fulfillment, issuer_client
from netgallon.cards.orders import SUBMIT_CARD_ORDER
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.outbox.models import OutboxMessage
from netgallon.outbox.service import MAX_ATTEMPT_COUNT, dispatch_due_messages
from netgallon_dev.gateway.context import GatewaySettings
from netgallon_dev.gateway.server import run_gateway
from tests.cards.factories import (
    get_history,
    list_notifications,
    load_card,
    post_card_event,
    post_order,
)


@pytest.fixture
def issuer_url(app, settings, monkeypatch):
    gateway_settings = GatewaySettings(
        issuer_api_key=settings.issuer_api_key.get_secret_value(),
        issuer_webhook_secret=settings.issuer_webhook_secret.get_secret_value(),
    )
    with run_gateway(gateway_settings, httpx.WSGITransport(app)) as gateway:
        monkeypatch.setattr(settings, "issuer_url", f"{gateway.url}/issuer")
        yield settings.issuer_url


def get_submission():
    return db.session.scalars(select(OutboxMessage).filter_by(kind=SUBMIT_CARD_ORDER)).one()


def read_issuer_page(issuer_url):
    return httpx.get(f"{issuer_url}/", timeout=60).text


def test_order_reaches_the_issuer_through_the_outbox(issuer_url, ordered_card):
    assert ordered_card.last4 is None

    dispatch_due_messages()

    assert ordered_card.issuer_token is not None
    assert f"•••• {ordered_card.last4}" in read_issuer_page(issuer_url)


def test_issuer_delivers_the_card_by_signed_webhooks(issuer_url, ordered_card):
    dispatch_due_messages()

    for status in ["shipped", "delivered"]:
        httpx.post(f"{issuer_url}/orders/{ordered_card.order.id}/{status}", timeout=60)

    db.session.expire_all()
    assert (ordered_card.order.status, ordered_card.order.carrier) == ("delivered", "USPS")


def test_failed_submission_is_retried(issuer_url, settings, ordered_card):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(settings, "issuer_api_key", SecretStr("revoked"))
        dispatch_due_messages()
    assert (get_submission().status, ordered_card.status) == ("pending", "ordered")

    db.session.execute(update(OutboxMessage).values(next_attempt_at=get_utc_now()))
    dispatch_due_messages()

    assert get_submission().status == "done"
    assert ordered_card.last4 is not None


@pytest.mark.parametrize(
    ("attempt_count", "expected_title"),
    [(0, "Card ordered"), (MAX_ATTEMPT_COUNT - 1, "Card order failed")],
)
def test_managers_are_told_only_when_the_last_submission_fails(
    issuer_url, settings, monkeypatch, manager, ordered_card, attempt_count, expected_title
):
    monkeypatch.setattr(settings, "issuer_api_key", SecretStr("revoked"))
    get_submission().attempt_count = attempt_count

    dispatch_due_messages()

    assert list_notifications(manager)[-1].title == expected_title


def test_rejected_order_is_cancelled_with_the_issuers_reason(issuer_url, manager, manager_client):
    card = load_card(post_order(manager_client, shipAddress="Undeliverable Lane"))

    dispatch_due_messages()

    assert card.status == "cancelled"
    assert "The carrier can't deliver to that address." in list_notifications(manager)[-1].body


def test_cancellation_reaches_the_issuer(issuer_url, manager_client, ordered_card):
    dispatch_due_messages()

    manager_client.post(f"/cards/{ordered_card.id}/cancel")
    dispatch_due_messages()

    assert "cancelled" in read_issuer_page(issuer_url)


def test_order_cancelled_before_submission_is_never_sent(issuer_url, manager_client, ordered_card):
    manager_client.post(f"/cards/{ordered_card.id}/cancel")

    dispatch_due_messages()

    assert "No card orders yet" in read_issuer_page(issuer_url)


def test_cancellation_that_overtakes_the_order_is_sent_again(
    issuer_url, manager_client, ordered_card
):
    manager_client.post(f"/cards/{ordered_card.id}/cancel")
    dispatch_due_messages()

    issued_card = issuer_client.submit_order(ordered_card.order)
    fulfillment.record_acceptance(ordered_card.order.id, issued_card)
    dispatch_due_messages()

    assert "cancelled" in read_issuer_page(issuer_url)


@pytest.mark.parametrize("event_ids", [["a", "a"], ["a", "b"]])
def test_repeated_event_is_recorded_once(manager_client, driver, ordered_card, event_ids):
    responses = [post_card_event(ordered_card, "shipped", id=event_id) for event_id in event_ids]

    assert [response.status_code for response in responses] == [204, 204]
    assert [entry[0] for entry in get_history(manager_client, ordered_card)] == [
        "shipped",
        "ordered",
    ]
    assert [notice.title for notice in list_notifications(driver)].count("Card shipped") == 1


def test_late_shipment_event_does_not_undo_delivery(driver, ordered_card):
    post_card_event(ordered_card, "delivered", trackingNumber=None)

    post_card_event(ordered_card, "shipped", trackingNumber="9400")

    assert (ordered_card.order.status, ordered_card.order.tracking_number) == ("delivered", "9400")
    assert list_notifications(driver)[-1].title == "Card delivered"


def test_event_before_the_issuers_answer_supplies_the_digits(ordered_card):
    post_card_event(ordered_card, "shipped", last4="0042")

    assert ordered_card.last4 == "0042"


def test_delivery_does_not_revive_a_cancelled_card(manager_client, driver, ordered_card):
    manager_client.post(f"/cards/{ordered_card.id}/cancel")

    post_card_event(ordered_card, "delivered")

    assert manager_client.post(f"/cards/{ordered_card.id}/activate").status_code == 409
    assert list_notifications(driver)[-1].title == "Card order cancelled"


def test_event_for_an_unknown_order_is_refused(ordered_card):
    assert post_card_event(ordered_card, "shipped", orderId=str(uuid.uuid4())).status_code == 404


def test_full_card_number_is_refused(ordered_card):
    assert post_card_event(ordered_card, "shipped", last4="4" * 16).status_code == 422
