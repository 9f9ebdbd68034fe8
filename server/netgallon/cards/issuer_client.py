"""The HTTP client of the issuer's order API, which docs/issuer-cards.md describes."""

import uuid
from http import HTTPStatus

import httpx

from netgallon.cards.models import CardOrder
from netgallon.cards.schemas import IssuedCard
from netgallon.config import get_settings
from netgallon.core.idempotency import HEADER_NAME

TIMEOUT_SECONDS = 10


class OrderRejectedError(Exception):
    """The issuer will never fulfil the order. The message is its reason, written for a person."""


def submit_order(order: CardOrder) -> IssuedCard:
    predecessor = order.card.predecessor
    body = {
        "orderId": str(order.id),
        "shipName": order.ship_name,
        "shipAddress": order.ship_address,
        "replacesCardToken": predecessor.issuer_token if predecessor else None,
    }
    response = _post_request("/card-orders", f"order-{order.id}", body)
    if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        raise OrderRejectedError(response.json()["reason"])
    return IssuedCard.model_validate_json(response.raise_for_status().content)


def cancel_order(order_id: uuid.UUID) -> None:
    response = _post_request(f"/card-orders/{order_id}/cancel", f"cancel-{order_id}", {})
    if response.status_code != HTTPStatus.NOT_FOUND:
        response.raise_for_status()


def _post_request(path: str, idempotency_key: str, body: dict[str, str | None]) -> httpx.Response:
    settings = get_settings()
    headers = {
        "Authorization": f"Bearer {settings.issuer_api_key.get_secret_value()}",
        HEADER_NAME: idempotency_key,
    }
    url = settings.issuer_url.rstrip("/") + path
    return httpx.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)
