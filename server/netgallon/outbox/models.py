from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from netgallon.core.database import Base, CreationTime, UuidKey, create_enum_check


class OutboxStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class OutboxMessage(Base):
    """Work for an outside system, committed together with its cause."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        create_enum_check("status", OutboxStatus),
        Index("ix_outbox_messages_due", "next_attempt_at", postgresql_where="status = 'pending'"),
    )

    id: Mapped[UuidKey]
    kind: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[OutboxStatus] = mapped_column(default=OutboxStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    last_error: Mapped[str | None]
    created_at: Mapped[CreationTime]
