"""Delivery through Expo's push service, with its tickets and receipts."""

import logging
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import timedelta
from http import HTTPStatus
from itertools import batched

from exponent_server_sdk import PushClient, PushMessage, PushReceipt, PushServerError, PushTicket
from limits import RateLimitItemPerSecond
from sqlalchemy import delete, select

from netgallon.config import get_settings
from netgallon.core.database import db
from netgallon.core.rate_limits import limiter
from netgallon.notifications.models import Notification, PushToken
from netgallon.outbox.service import (
    MAX_ATTEMPT_COUNT,
    PermanentDeliveryError,
    calculate_retry_delay,
    enqueue_message,
    register_handler,
)

logger = logging.getLogger(__name__)

SEND_PUSHES = "send_pushes"
CHECK_PUSH_RECEIPTS = "check_push_receipts"
MAX_MESSAGES_PER_REQUEST = 100
MESSAGE_RATE_LIMIT = RateLimitItemPerSecond(600)
RECEIPT_DELAY = timedelta(minutes=15)
TIMEOUT_SECONDS = 10
ANDROID_CHANNEL_ID = "alerts"  # The app creates this channel.


@dataclass(frozen=True)
class PushDelivery:
    """One notification for one signed-in phone."""

    notification_id: uuid.UUID
    session_id: uuid.UUID
    attempt_count: int = 1


def enqueue_pushes(deliveries: list[PushDelivery]) -> None:
    for batch in batched(deliveries, MAX_MESSAGES_PER_REQUEST):
        enqueue_message(SEND_PUSHES, deliveries=batch)


@register_handler(SEND_PUSHES)
def send_pushes(deliveries: list[PushDelivery]) -> None:
    messages = {item: message for item in deliveries if (message := _build_message(item))}
    if not messages:
        return
    if not limiter.limiter.hit(MESSAGE_RATE_LIMIT, SEND_PUSHES, cost=len(messages)):
        enqueue_message(SEND_PUSHES, delay=timedelta(seconds=1), deliveries=deliveries)
        return
    with _open_client() as client:
        tickets = client.publish_multiple(list(messages.values()))
    accepted: dict[str, PushDelivery] = {}
    for delivery, ticket in zip(messages, tickets, strict=True):
        if ticket.is_success():
            accepted[ticket.id] = delivery
        else:
            _handle_message_error(delivery, ticket)
    if accepted:
        enqueue_message(CHECK_PUSH_RECEIPTS, delay=RECEIPT_DELAY, deliveries_by_ticket_id=accepted)


@register_handler(CHECK_PUSH_RECEIPTS)
def check_push_receipts(deliveries_by_ticket_id: dict[str, PushDelivery]) -> None:
    tickets = [
        PushTicket(push_message=None, status="ok", message="", details=None, id=ticket_id)
        for ticket_id in deliveries_by_ticket_id
    ]
    with _open_client() as client:
        receipts = client.check_receipts_multiple(tickets)
    for receipt in receipts:
        if not receipt.is_success():
            _handle_message_error(deliveries_by_ticket_id[receipt.id], receipt)


def _build_message(delivery: PushDelivery) -> PushMessage | None:
    """Return None when the phone has signed out or its user may no longer see the notification."""
    token = db.session.scalar(select(PushToken.token).filter_by(session_id=delivery.session_id))
    notification = db.session.get_one(Notification, delivery.notification_id)
    if token is None or not notification.is_deliverable:
        return None
    return PushMessage(
        to=token,
        title=notification.title,
        body=notification.body,
        data={"notificationId": str(notification.id), "path": notification.path},
        sound="default",
        priority="high",
        channel_id=ANDROID_CHANNEL_ID,
    )


def _handle_message_error(delivery: PushDelivery, result: PushTicket | PushReceipt) -> None:
    error_code = (result.details or {}).get("error")
    if error_code == "DeviceNotRegistered":
        db.session.execute(delete(PushToken).filter_by(session_id=delivery.session_id))
    elif error_code == "MessageRateExceeded" and delivery.attempt_count < MAX_ATTEMPT_COUNT:
        retry = replace(delivery, attempt_count=delivery.attempt_count + 1)
        delay = calculate_retry_delay(delivery.attempt_count)
        enqueue_message(SEND_PUSHES, delay=delay, deliveries=[retry])
    else:
        logger.error(
            "Push of notification_id=%s failed with error=%s", delivery.notification_id, error_code
        )


@contextmanager
def _open_client() -> Iterator[PushClient]:
    """Yield a client. Only a network error, a 429 or a 5xx leaves the message to be retried."""
    settings = get_settings()
    client = PushClient(host=settings.push_host.rstrip("/"), timeout=TIMEOUT_SECONDS)
    if settings.push_access_token:
        access_token = settings.push_access_token.get_secret_value()
        client.session.headers["Authorization"] = f"Bearer {access_token}"
    try:
        yield client
    except (PushServerError, OSError) as error:
        response = getattr(error, "response", None)
        if response is None or _is_retryable_status(response.status_code):
            raise
        raise PermanentDeliveryError(f"push service answered {response.status_code=}") from error
    finally:
        client.session.close()


def _is_retryable_status(status_code: int) -> bool:
    return status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= 500
