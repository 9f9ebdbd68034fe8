import uuid
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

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


class BalanceEntryKind(StrEnum):
    PURCHASE = "purchase"
    REFUND = "refund"
    PAYMENT = "payment"
    PAYMENT_RETURN = "payment_return"


class BalanceEntry(Base):
    """One change of a fleet's balance. A positive amount increases what the fleet owes."""

    __tablename__ = "balance_entries"
    __table_args__ = (
        create_enum_check("kind", BalanceEntryKind),
        UniqueConstraint("kind", "reference_id"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"), index=True)
    kind: Mapped[BalanceEntryKind]
    amount: Mapped[MoneyColumn]
    # The id of the transaction or payment that caused the entry.
    reference_id: Mapped[uuid.UUID]
    created_at: Mapped[CreationTime]
