"""Requests that take a card through its life, as the app and the issuer send them."""

import uuid

from sqlalchemy import select

from netgallon.cards.models import Card
from netgallon.config import get_settings
from netgallon.core.database import db
from netgallon.notifications.models import Notification
from netgallon_dev.gateway.issuer import build_card_event
from tests.support.clients import create_client

LIMITS = {
    "perTxnLimit": "250.00",
    "dailyLimit": "500.00",
    "monthlyLimit": "4000.00",
    "allowedFuels": ["diesel"],
}
SHIPPING = {"shipName": "Lee Navarro", "shipAddress": "1 Depot Street\nAlder Falls, IA 50901"}


def post_order(client, key=None, **fields):
    headers = {"Idempotency-Key": key or str(uuid.uuid4())}
    return client.post("/cards", json=LIMITS | SHIPPING | fields, headers=headers)


def post_replacement(client, card, reason, key=None):
    headers = {"Idempotency-Key": key or str(uuid.uuid4())}
    body = SHIPPING | {"reason": reason}
    return client.post(f"/cards/{card.id}/replace", json=body, headers=headers)


def put_limits(client, card, version=1, **fields):
    return client.put(f"/cards/{card.id}/limits", json=LIMITS | {"version": version} | fields)


def load_card(response):
    return db.session.get_one(Card, uuid.UUID(response.json["id"]))


def post_card_event(card, status, **fields):
    event = build_card_event(card.order.id, status) | fields
    secret = get_settings().issuer_webhook_secret
    return create_client().post_webhook("/issuer/card-events", secret, event)


def get_history(client, card):
    """Return (kind, actor name, details) for each entry, newest first."""
    items = client.get(f"/cards/{card.id}/history").json["items"]
    return [
        (item["kind"], item["actor"] and item["actor"]["name"], item["details"]) for item in items
    ]


def list_notifications(user):
    statement = select(Notification).where(Notification.user_id == user.id)
    return db.session.scalars(statement.order_by(Notification.created_at)).all()
