import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from netgallon.core.database import (
    Base,
    CreationTime,
    MoneyColumn,
    UuidKey,
    create_enum_check,
)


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
