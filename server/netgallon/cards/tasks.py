"""Outbox handlers that deliver card orders to the issuer."""

import uuid

from netgallon.cards import fulfillment, issuer_client
from netgallon.cards.models import CardOrder, CardStatus
from netgallon.cards.orders import CANCEL_CARD_ORDER, SUBMIT_CARD_ORDER
from netgallon.core.database import db
from netgallon.outbox.service import register_handler


@register_handler(SUBMIT_CARD_ORDER, on_failure=fulfillment.report_failed_submission)
def submit_card_order(order_id: uuid.UUID) -> None:
    order = db.session.get_one(CardOrder, order_id)
    if order.card.status is CardStatus.CANCELLED:
        return
    try:
        issued_card = issuer_client.submit_order(order)
    except issuer_client.OrderRejectedError as error:
        fulfillment.record_rejection(order_id, str(error))
    else:
        fulfillment.record_acceptance(order_id, issued_card)


@register_handler(CANCEL_CARD_ORDER)
def cancel_card_order(order_id: uuid.UUID) -> None:
    issuer_client.cancel_order(order_id)
