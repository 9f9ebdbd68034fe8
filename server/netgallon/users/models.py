import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from netgallon.core.database import Base, CreationTime, UuidKey, create_enum_check
from netgallon.fleets.models import Fleet


class Role(StrEnum):
    DRIVER = "driver"
    MANAGER = "manager"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        create_enum_check("role", Role),
        CheckConstraint("email = lower(email)", name="email_lower_case"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("fleets.id"), index=True)
    name: Mapped[str] = mapped_column()
    sort_name: Mapped[str] = column_property(func.lower(name, type_=Text))
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]
    # Null until the user first follows a link that was mailed to `email`.
    email_verified_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    fleet: Mapped[Fleet | None] = relationship()


class FleetInvitation(Base):
    """An offer to an existing account that has no fleet. The account changes on acceptance."""

    __tablename__ = "fleet_invitations"
    __table_args__ = (create_enum_check("role", Role),)

    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    name: Mapped[str]
    role: Mapped[Role]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined")
