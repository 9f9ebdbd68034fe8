import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from netgallon.core.database import (
    Base,
    CreationTime,
    MoneyColumn,
    UuidKey,
    create_enum_array_type,
    create_enum_check,
)
from netgallon.core.fuels import Fuel


class Fleet(Base):
    __tablename__ = "fleets"
    __table_args__ = (
        CheckConstraint("credit_limit >= 0", name="credit_limit"),
        CheckConstraint(
            "0 <= default_per_txn AND default_per_txn <= default_daily"
            " AND default_daily <= default_monthly AND default_monthly <= 10000",
            name="default_limit_order",
        ),
    )

    id: Mapped[UuidKey]
    name: Mapped[str]
    credit_limit: Mapped[MoneyColumn]
    balance: Mapped[MoneyColumn] = mapped_column(default=Decimal(0))
    currency: Mapped[str] = mapped_column(default="USD")
    billing_email: Mapped[str]
    time_zone: Mapped[str]
    payment_terms_days: Mapped[int] = mapped_column(default=15)
    default_per_txn: Mapped[MoneyColumn] = mapped_column(default=Decimal(500))
    default_daily: Mapped[MoneyColumn] = mapped_column(default=Decimal(800))
    default_monthly: Mapped[MoneyColumn] = mapped_column(default=Decimal(8000))
    allowed_fuels: Mapped[list[Fuel]] = mapped_column(
        create_enum_array_type(Fuel), default=lambda: list(Fuel)
    )
    is_low_credit_notified: Mapped[bool] = mapped_column(default=False)
    settings_version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]

    @property
    def available_credit(self) -> Decimal:
        return self.credit_limit - self.balance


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
