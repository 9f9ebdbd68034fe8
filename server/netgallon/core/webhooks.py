"""Signatures and deduplication of the webhooks that the issuer and the processor send."""

import hmac

from flask import request
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from netgallon.core.clock import get_utc_now
from netgallon.core.database import Base, CreationTime, db
from netgallon.core.errors import UnauthenticatedError

TIMESTAMP_HEADER = "Webhook-Timestamp"
SIGNATURE_HEADER = "Webhook-Signature"
MAX_CLOCK_SKEW_SECONDS = 300


class WebhookEvent(Base):
    __tablename__ = "webhook_events"

    source: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[CreationTime]


def sign_webhook(secret: str, body: bytes, timestamp: int | None = None) -> dict[str, str]:
    """Return the headers that authenticate `body` at `timestamp`, which defaults to now."""
    if timestamp is None:
        timestamp = int(get_utc_now().timestamp())
    signature = hmac.new(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()
    return {TIMESTAMP_HEADER: str(timestamp), SIGNATURE_HEADER: signature}


def verify_webhook(secret: SecretStr) -> None:
    """Refuse the current request unless it was signed with `secret` in the last five minutes."""
    timestamp = request.headers.get(TIMESTAMP_HEADER, default=0, type=int)
    expected = sign_webhook(secret.get_secret_value(), request.get_data(), timestamp)
    received = request.headers.get(SIGNATURE_HEADER, "")
    is_signed = hmac.compare_digest(expected[SIGNATURE_HEADER].encode(), received.encode())
    if not is_signed or abs(int(get_utc_now().timestamp()) - timestamp) > MAX_CLOCK_SKEW_SECONDS:
        raise UnauthenticatedError(
            f"webhook is refused: is_signed={is_signed}, timestamp={timestamp}",
            code="invalid_signature",
            reason="The webhook signature is invalid or too old.",
        )


def record_webhook_event(source: str, event_id: str) -> bool:
    """Record the event in the caller's transaction. Return False if it was already processed."""
    statement = insert(WebhookEvent).values(source=source, event_id=event_id)
    inserted_id = db.session.scalar(
        statement.on_conflict_do_nothing().returning(WebhookEvent.event_id)
    )
    return inserted_id is not None
