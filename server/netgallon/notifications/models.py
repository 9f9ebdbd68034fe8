import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.accounts.models import Role, User
from netgallon.core.database import Base, CreationTime, UuidKey, create_enum_check


class NotificationEvent(StrEnum):
    TXN_DECLINED = "txn_declined"
    CARD_STATUS = "card_status"
    LIMIT_OVERRIDE = "limit_override"
    LOW_CREDIT = "low_credit"
    INVOICE_DUE = "invoice_due"
    PAYMENT_STATUS = "payment_status"


class Notification(Base):
    """One user's inbox entry, and the source of that user's push and mail."""

    __tablename__ = "notifications"
    __table_args__ = (
        create_enum_check("event", NotificationEvent),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where="read_at IS NULL"),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    # Null for a push that has no inbox entry, mail or preference.
    event: Mapped[NotificationEvent | None]
    title: Mapped[str]
    body: Mapped[str]
    # The deep link path of the screen that a tap opens.
    path: Mapped[str]
    # Hidden from a user who is no longer a manager.
    is_for_managers: Mapped[bool]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()

    @property
    def is_deliverable(self) -> bool:
        """False when the user was deactivated or demoted after the notification was written."""
        return self.user.active and (self.user.role is Role.MANAGER or not self.is_for_managers)


class NotificationPreference(Base):
    """A user's choice for one event. Without a row, both channels are on."""

    __tablename__ = "notification_preferences"
    __table_args__ = (create_enum_check("event", NotificationEvent),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    event: Mapped[NotificationEvent] = mapped_column(primary_key=True)
    push: Mapped[bool]
    email: Mapped[bool]


class PushToken(Base):
    """A phone's Expo push token. It belongs to a session, so signing out removes it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
