import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CHAR, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.core.database import (
    Base,
    CreationTime,
    MoneyColumn,
    UuidKey,
    create_enum_array_type,
    create_enum_check,
)
from netgallon.core.fuels import Fuel
from netgallon.users.models import User


class CardStatus(StrEnum):
    ORDERED = "ordered"
    ACTIVE = "active"
    DISABLED = "disabled"
    REPLACED = "replaced"
    CANCELLED = "cancelled"


# A driver has at most one card in these states.
CURRENT_STATUSES = (CardStatus.ORDERED, CardStatus.ACTIVE, CardStatus.DISABLED)


class Card(Base):
    __tablename__ = "cards"
    __table_args__ = (
        create_enum_check("status", CardStatus),
        CheckConstraint(
            "0 <= per_txn_limit AND per_txn_limit <= daily_limit"
            " AND daily_limit <= monthly_limit AND monthly_limit <= 10000",
            name="limit_order",
        ),
        Index(
            "uq_cards_current_driver",
            "driver_id",
            unique=True,
            postgresql_where="status NOT IN ('replaced', 'cancelled')",
        ),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"), index=True)
    driver_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    # Shared by a card and its replacements, so that spending carries over.
    lineage_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    # The issuer assigns the token and the digits when it accepts the order.
    issuer_token: Mapped[str | None] = mapped_column(unique=True)
    last4: Mapped[str | None] = mapped_column(CHAR(4))
    status: Mapped[CardStatus]
    disabled_at: Mapped[datetime | None]
    per_txn_limit: Mapped[MoneyColumn]
    daily_limit: Mapped[MoneyColumn]
    monthly_limit: Mapped[MoneyColumn]
    allowed_fuels: Mapped[list[Fuel]] = mapped_column(create_enum_array_type(Fuel))
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]

    driver: Mapped[User | None] = relationship()
