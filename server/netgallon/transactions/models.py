import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.accounts.models import User
from netgallon.cards.models import Card, LimitOverride
from netgallon.core.database import (
    Base,
    MoneyColumn,
    PriceColumn,
    UuidKey,
    create_enum_array_type,
    create_enum_check,
)
from netgallon.core.fuels import Fuel
from netgallon.stations.models import Station


class TransactionKind(StrEnum):
    PURCHASE = "purchase"
    REFUND = "refund"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    POSTED = "posted"
    DECLINED = "declined"
    REVERSED = "reversed"
    EXPIRED = "expired"


class DeclineCode(StrEnum):
    CARD_NOT_ACTIVATED = "card_not_activated"
    CARD_DISABLED = "card_disabled"
    DRIVER_INACTIVE = "driver_inactive"
    STATION_NOT_ACCEPTING = "station_not_accepting"
    FUEL_NOT_ALLOWED = "fuel_not_allowed"
    PER_TXN_LIMIT = "per_txn_limit"
    DAILY_LIMIT = "daily_limit"
    MONTHLY_LIMIT = "monthly_limit"
    CREDIT_UNAVAILABLE = "credit_unavailable"


LIMIT_DECLINE_CODES = (
    DeclineCode.PER_TXN_LIMIT,
    DeclineCode.DAILY_LIMIT,
    DeclineCode.MONTHLY_LIMIT,
)


class ReviewFlag(StrEnum):
    NO_AUTHORIZATION = "no_authorization"
    CARD_DISABLED = "card_disabled"
    ABOVE_HOLD = "above_hold"
    FUEL_NOT_ALLOWED = "fuel_not_allowed"
    ABOVE_LISTED_PRICE = "above_listed_price"
    IMPOSSIBLE_TRAVEL = "impossible_travel"


class Transaction(Base):
    """One attempt to buy fuel, from its authorization to its capture, or one refund."""

    __tablename__ = "transactions"
    __table_args__ = (
        create_enum_check("kind", TransactionKind),
        create_enum_check("status", TransactionStatus),
        create_enum_check("fuel", Fuel),
        create_enum_check("decline_code", DeclineCode),
        CheckConstraint("(status = 'posted') = (posted_at IS NOT NULL)", name="posted_at"),
        CheckConstraint("status <> 'posted' OR fuel IS NOT NULL", name="posted_fuel"),
        CheckConstraint("(status = 'declined') = (decline_code IS NOT NULL)", name="declined"),
        CheckConstraint("(kind = 'refund') = (purchase_id IS NOT NULL)", name="purchase_id"),
        Index(None, "issuer_reference", "kind", unique=True),
        # One index per list filter, so that a rare combination does not scan a long history.
        Index(None, "fleet_id", "at", "id"),
        Index(None, "fleet_id", "fuel", "at", "id"),
        Index(None, "card_id", "at", "id"),
        Index(None, "card_id", "fuel", "at", "id"),
        Index(None, "card_id", "driver_id", "at", "id"),
        Index(None, "driver_id", "at", "id"),
        Index(None, "driver_id", "fuel", "at", "id"),
        Index(None, "lineage_id", "at"),
        Index(None, "purchase_id", postgresql_where="purchase_id IS NOT NULL"),
        Index("ix_transactions_holds", "fleet_id", "at", postgresql_where="status = 'pending'"),
        Index(
            "ix_transactions_awaiting_review",
            "fleet_id",
            "at",
            "id",
            postgresql_where="flags <> '{}' AND reviewed_at IS NULL",
        ),
    )

    id: Mapped[UuidKey]
    # The issuer's purchaseId or refundId.
    issuer_reference: Mapped[str]
    kind: Mapped[TransactionKind]
    status: Mapped[TransactionStatus]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    card_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("cards.id"))
    lineage_id: Mapped[uuid.UUID]
    # The card's holder at the time of the purchase.
    driver_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    # Null when the issuer names a station that was never imported.
    station_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("stations.id"))
    station_name: Mapped[str]
    # The purchase that a refund credits.
    purchase_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("transactions.id"))
    # Null until billing puts the transaction on an invoice.
    invoice_id: Mapped[uuid.UUID | None]

    # When the pump asked. This time decides limits, filters and totals.
    at: Mapped[datetime]
    # When the balance changed.
    posted_at: Mapped[datetime | None]

    # The amount that the authorization approved. It is held while the status is pending.
    approved_amount: Mapped[MoneyColumn | None]
    # Whether `approved_amount` was the fleet's remaining credit, which a driver must not see.
    is_capped_by_credit: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The approval that the hold needed. It stays set after a release, for a late capture.
    limit_override_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("limit_overrides.id"))
    decline_code: Mapped[DeclineCode | None]
    # What the station charged or refunded, before the discount.
    pump_amount: Mapped[MoneyColumn | None]
    # The change of the balance: negative for a refund, and zero unless the status is posted.
    total: Mapped[MoneyColumn] = mapped_column(default=Decimal(0))

    fuel: Mapped[Fuel | None]
    gallons: Mapped[Decimal | None] = mapped_column(Numeric(9, 3))
    ppg: Mapped[PriceColumn | None]
    discount: Mapped[PriceColumn | None]
    odometer: Mapped[int | None]

    # The station's listed price before the discount, and the cheaper station within five miles.
    listed_ppg: Mapped[PriceColumn | None]
    cheaper_station_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("stations.id"))
    cheaper_net_ppg: Mapped[PriceColumn | None]
    missed_savings: Mapped[MoneyColumn] = mapped_column(default=Decimal(0))

    flags: Mapped[list[ReviewFlag]] = mapped_column(
        create_enum_array_type(ReviewFlag), default=list
    )
    reviewed_by_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]

    card: Mapped[Card] = relationship()
    driver: Mapped[User | None] = relationship(foreign_keys=[driver_id])
    limit_override: Mapped[LimitOverride | None] = relationship()
    station: Mapped[Station | None] = relationship(foreign_keys=[station_id])
    cheaper_station: Mapped[Station | None] = relationship(foreign_keys=[cheaper_station_id])
    reviewed_by: Mapped[User | None] = relationship(foreign_keys=[reviewed_by_id])

    @property
    def net_ppg(self) -> Decimal | None:
        return None if self.ppg is None or self.discount is None else self.ppg - self.discount

    @property
    def discount_total(self) -> Decimal:
        """The dollars that the discount saved. A refund gives back its share."""
        return Decimal(0) if self.pump_amount is None else self.pump_amount - self.total


class RollupLevel(StrEnum):
    HOUR = "hour"
    DAY = "day"
    MONTH = "month"
    CARD_MONTH = "card_month"


class SpendingRollup(Base):
    """The sums of a fleet's posted transactions of one fuel in one UTC hour, day or month.

    Only CARD_MONTH rows name a card and a driver. UTC buckets stay valid when a fleet changes its
    time zone.
    """

    __tablename__ = "spending_rollups"
    __table_args__ = (
        create_enum_check("level", RollupLevel),
        create_enum_check("fuel", Fuel),
        Index(
            "uq_spending_rollups_bucket",
            "fleet_id",
            "level",
            "starts_at",
            "fuel",
            "card_id",
            "driver_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
        ),
        Index(None, "card_id", "starts_at", postgresql_where="card_id IS NOT NULL"),
        Index(None, "driver_id", "starts_at", postgresql_where="driver_id IS NOT NULL"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    level: Mapped[RollupLevel]
    starts_at: Mapped[datetime]
    fuel: Mapped[Fuel]
    card_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("cards.id"))
    driver_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))

    purchase_count: Mapped[int]
    total: Mapped[MoneyColumn]
    gallons: Mapped[Decimal] = mapped_column(Numeric(15, 3))
    discount_total: Mapped[MoneyColumn]
    missed_savings: Mapped[MoneyColumn]
