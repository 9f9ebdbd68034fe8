import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.accounts.models import Fleet, User
from netgallon.core.database import Base, CreationTime, UuidKey, create_enum_check


class UserSession(Base):
    """A signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    # A session that began with a mailed link may replace a forgotten password until this time.
    password_reset_until: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class LinkKind(StrEnum):
    MAGIC = "magic"
    INVITE = "invite"


class SignInLink(Base):
    """A single-use link. Its token is created when the mail is sent, and only the hash is kept."""

    __tablename__ = "sign_in_links"
    __table_args__ = (create_enum_check("kind", LinkKind),)

    id: Mapped[UuidKey]
    kind: Mapped[LinkKind]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The inviting fleet; null for a magic link.
    fleet_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("fleets.id"))
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
    fleet: Mapped[Fleet | None] = relationship()
