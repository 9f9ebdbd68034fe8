"""A transactional outbox with at-least-once delivery and exponential backoff."""

import logging
from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import Any

from pydantic import validate_call
from pydantic_core import to_jsonable_python
from sqlalchemy import func, select

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.outbox.models import OutboxMessage, OutboxStatus

logger = logging.getLogger(__name__)

# A message whose worker died becomes due again after this time.
LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 300  # About three days at MAX_RETRY_DELAY.
BATCH_SIZE = 200

_handlers: dict[str, Callable[..., None]] = {}
_failure_handlers: dict[str, Callable[..., None]] = {}


class PermanentDeliveryError(Exception):
    """A failure that no retry can fix."""


def register_handler[Handler: Callable[..., None]](
    kind: str, *, on_failure: Callable[..., None] | None = None
) -> Callable[[Handler], Handler]:
    """Deliver messages of `kind` with a function whose keyword arguments are the payload.

    The dispatcher commits the handler's changes when it returns and rolls them back when it
    raises. Stored messages name `kind`, so it must not change between releases. `on_failure`
    receives the same arguments, in the transaction that marks the message as failed.
    """

    def add_handler(handler: Handler) -> Handler:
        _handlers[kind] = validate_call(handler)
        if on_failure:
            _failure_handlers[kind] = validate_call(on_failure)
        return handler

    return add_handler


def enqueue_message(kind: str, *, delay: timedelta = timedelta(), **payload: Any) -> None:
    """Add a message to the caller's transaction."""
    db.session.add(
        OutboxMessage(
            kind=kind, payload=to_jsonable_python(payload), next_attempt_at=get_utc_now() + delay
        )
    )


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return min(FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, 10)), MAX_RETRY_DELAY)


def measure_dispatch_delay() -> timedelta:
    """Return how long the oldest due message has waited."""
    now = get_utc_now()
    oldest_time = db.session.scalar(
        select(func.min(OutboxMessage.next_attempt_at)).filter_by(status=OutboxStatus.PENDING)
    )
    return now - min(oldest_time or now, now)


def list_failed_messages() -> Sequence[OutboxMessage]:
    statement = select(OutboxMessage).filter_by(status=OutboxStatus.FAILED)
    return db.session.scalars(statement.order_by(OutboxMessage.created_at)).all()


def retry_failed_messages() -> int:
    """Make every failed message due again, and return their count."""
    messages = list_failed_messages()
    for message in messages:
        message.status = OutboxStatus.PENDING
        message.attempt_count = 0
        message.next_attempt_at = get_utc_now()
    db.session.commit()
    return len(messages)


def dispatch_due_messages() -> None:
    for _ in range(BATCH_SIZE):
        message = _claim_message()
        if message is None:
            return
        _deliver_message(message)


def _claim_message() -> OutboxMessage | None:
    now = get_utc_now()
    message = db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.status == OutboxStatus.PENDING, OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if message is not None:
        message.attempt_count += 1
        message.next_attempt_at = now + LEASE_DURATION
    db.session.commit()
    return message


def _deliver_message(message: OutboxMessage) -> None:
    try:
        _handlers[message.kind](**message.payload)
        message.status = OutboxStatus.DONE
        db.session.commit()
    except Exception as error:
        db.session.rollback()
        _record_failure(message, error)
    db.session.expire_all()


def _record_failure(message: OutboxMessage, error: Exception) -> None:
    message.last_error = repr(error)
    if isinstance(error, PermanentDeliveryError) or message.attempt_count >= MAX_ATTEMPT_COUNT:
        message.status = OutboxStatus.FAILED
        if on_failure := _failure_handlers.get(message.kind):
            on_failure(**message.payload)
    else:
        message.next_attempt_at = get_utc_now() + calculate_retry_delay(message.attempt_count)
    db.session.commit()
    logger.warning(
        "Delivery failed for message_id=%s kind=%s attempt_count=%d status=%s: %r",
        message.id,
        message.kind,
        message.attempt_count,
        message.status,
        error,
    )
