"""Sends the issuer's signed purchase webhooks, and reads the rows that they leave."""

import secrets

from sqlalchemy import func, select

from netgallon.config import get_settings
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.transactions.models import Transaction
from tests.support.clients import create_client


class Pump:
    """Events of one card at one station. Keyword arguments replace fields of the body."""

    def __init__(self, card, station):
        self._client = create_client()
        self._secret = get_settings().issuer_webhook_secret
        self._fields = {"cardToken": card.issuer_token, "stationId": station.external_id}

    def send_event(self, path, purchase_id, **fields):
        body = {"eventId": secrets.token_hex(8), "purchaseId": purchase_id, **self._fields}
        return self._client.post_webhook(f"/issuer/{path}", self._secret, body | fields)

    def authorize(self, purchase_id="p1", **fields):
        return self.send_event("authorizations", purchase_id, **{"amount": "1.00"} | fields).json

    def capture(self, purchase_id="p1", **fields):
        defaults = {
            "fuel": "diesel",
            "gallons": "15.000",
            "ppg": "3.459",
            "occurredAt": get_utc_now().isoformat(),
        }
        return self.send_event("captures", purchase_id, **defaults | fields)

    def reverse(self, purchase_id="p1", **fields):
        return self.send_event("reversals", purchase_id, **fields)

    def refund(self, amount, purchase_id="p1", **fields):
        defaults = {"refundId": secrets.token_hex(8), "amount": amount}
        return self.send_event("refunds", purchase_id, **defaults | fields)

    def buy_fuel(self, purchase_id="p1", **fields):
        assert self.authorize(purchase_id)["isApproved"]
        assert self.capture(purchase_id, **fields).status_code == 204


def get_purchase(purchase_id="p1"):
    return db.session.scalars(select(Transaction).filter_by(issuer_reference=purchase_id)).one()


def count_transactions():
    return db.session.scalar(select(func.count(Transaction.id)))
