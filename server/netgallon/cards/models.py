import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    CHAR,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    column,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.accounts.models import Fleet, User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import (
    Base,
    CreationTime,
    MoneyColumn,
    UuidKey,
    create_enum_array_type,
    create_enum_check,
)
from netgallon.core.fuels import Fuel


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
        Index("uq_cards_current_driver", "driver_id", unique=True, postgresql_where="is_current"),
        Index(None, "fleet_id", "is_current", "created_at", "id"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    driver_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    # Shared by a card and its replacements, so that spending carries over.
    lineage_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4, index=True)
    replaces_card_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("cards.id"))
    # The issuer assigns the token and the digits when it accepts the order.
    issuer_token: Mapped[str | None] = mapped_column(unique=True)
    last4: Mapped[str | None] = mapped_column(CHAR(4))
    status: Mapped[CardStatus]
    activated_at: Mapped[datetime | None]
    disabled_at: Mapped[datetime | None]
    per_txn_limit: Mapped[MoneyColumn]
    daily_limit: Mapped[MoneyColumn]
    monthly_limit: Mapped[MoneyColumn]
    allowed_fuels: Mapped[list[Fuel]] = mapped_column(create_enum_array_type(Fuel))
    # Incremented by each change of the limits, to detect a stale edit.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]
    is_current: Mapped[bool] = mapped_column(
        Computed(
            column("status").in_([status.value for status in CURRENT_STATUSES]), persisted=True
        )
    )

    driver: Mapped[User | None] = relationship()
    predecessor: Mapped["Card | None"] = relationship(remote_side="Card.id")
    order: Mapped["CardOrder | None"] = relationship(back_populates="card")

    @property
    def can_purchase(self) -> bool:
        """Whether the card's state lets it get an authorization."""
        is_awaiting_replacement = self.status is CardStatus.REPLACED and self.disabled_at is None
        return self.status is CardStatus.ACTIVE or is_awaiting_replacement

    @property
    def working_predecessor(self) -> "Card | None":
        """The damaged card that stays in use until this one is activated."""
        return self.predecessor if self.predecessor and self.predecessor.can_purchase else None

    def get_effective_fuels(self, fleet: Fleet) -> list[Fuel]:
        return [fuel for fuel in self.allowed_fuels if fuel in fleet.allowed_fuels]


class CardOrderKind(StrEnum):
    NEW = "new"
    REPLACEMENT = "replacement"


class ReplacementReason(StrEnum):
    LOST = "lost"
    STOLEN = "stolen"
    DAMAGED = "damaged"


class CardOrderStatus(StrEnum):
    REQUESTED = "requested"
    SHIPPED = "shipped"
    DELIVERED = "delivered"


class CardOrder(Base):
    __tablename__ = "card_orders"
    __table_args__ = (
        create_enum_check("kind", CardOrderKind),
        create_enum_check("reason", ReplacementReason),
        create_enum_check("status", CardOrderStatus),
        CheckConstraint("(kind = 'replacement') = (reason IS NOT NULL)", name="reason_for_kind"),
        UniqueConstraint("fleet_id", "idempotency_key"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    card_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("cards.id"), unique=True)
    kind: Mapped[CardOrderKind]
    reason: Mapped[ReplacementReason | None]
    ship_name: Mapped[str]
    ship_address: Mapped[str]
    status: Mapped[CardOrderStatus] = mapped_column(default=CardOrderStatus.REQUESTED)
    carrier: Mapped[str | None]
    tracking_number: Mapped[str | None]
    shipped_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    idempotency_key: Mapped[str]
    request_fingerprint: Mapped[str]
    created_at: Mapped[CreationTime]

    card: Mapped[Card] = relationship(back_populates="order")


class CardEventKind(StrEnum):
    ORDERED = "ordered"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    ACTIVATED = "activated"
    DISABLED = "disabled"
    ENABLED = "enabled"
    REPLACED = "replaced"
    REINSTATED = "reinstated"
    CANCELLED = "cancelled"
    LIMITS_CHANGED = "limits_changed"
    DRIVER_CHANGED = "driver_changed"
    OVERRIDE_REQUESTED = "override_requested"
    OVERRIDE_APPROVED = "override_approved"
    OVERRIDE_REFUSED = "override_refused"
    OVERRIDE_USED = "override_used"
    OVERRIDE_RELEASED = "override_released"


class CardEvent(Base):
    """One entry of a card's history. Rows are only inserted."""

    __tablename__ = "card_events"
    __table_args__ = (create_enum_check("kind", CardEventKind), Index(None, "card_id", "id"))

    # Sequential, so that the events of one transaction keep their order.
    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    card_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("cards.id"))
    # Null when the issuer or a purchase caused the event.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[CardEventKind]
    # Lines for a manager to read, such as "Daily limit: $300.00 to $500.00".
    details: Mapped[list[str]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]

    card: Mapped[Card] = relationship()
    actor: Mapped[User | None] = relationship()


class LimitOverrideStatus(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    REFUSED = "refused"
    USED = "used"
    EXPIRED = "expired"


class LimitOverride(Base):
    """A driver's request to exceed the card's limits by `amount` on one purchase."""

    __tablename__ = "limit_overrides"
    __table_args__ = (
        create_enum_check("recorded_status", LimitOverrideStatus),
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "fleet_id", "created_at", "id"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    card_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("cards.id"), index=True)
    driver_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    amount: Mapped[MoneyColumn]
    note: Mapped[str]
    recorded_status: Mapped[LimitOverrideStatus]
    decided_by_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
    # The end of the time to answer the request, and after an approval the time to use it.
    expires_at: Mapped[datetime]
    # The purchase that used the approval.
    transaction_id: Mapped[uuid.UUID | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]

    card: Mapped[Card] = relationship()
    driver: Mapped[User] = relationship(foreign_keys="LimitOverride.driver_id")
    decided_by: Mapped[User | None] = relationship(foreign_keys="LimitOverride.decided_by_id")

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_OVERRIDE_STATUSES

    @property
    def status(self) -> LimitOverrideStatus:
        """The status now. Expiry is derived from the time, so no job has to record it."""
        if self.recorded_status in OPEN_OVERRIDE_STATUSES and self.expires_at <= get_utc_now():
            return LimitOverrideStatus.EXPIRED
        return self.recorded_status


OPEN_OVERRIDE_STATUSES = (LimitOverrideStatus.REQUESTED, LimitOverrideStatus.APPROVED)
