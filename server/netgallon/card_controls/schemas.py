import uuid
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from netgallon.cards.models import (
    CardEventKind,
    CardOrderKind,
    CardOrderStatus,
    CardStatus,
    LimitOverrideStatus,
    ReplacementReason,
)
from netgallon.cards.schemas import CardLimits, CommaText
from netgallon.cards.transitions import CardState
from netgallon.core.fuels import Fuel
from netgallon.core.paging import PageModel, PageQuery
from netgallon.core.schemas import (
    CommaSeparated,
    FuelList,
    InputModel,
    Money,
    OutputModel,
    SpendingLimit,
    Timestamp,
)


def _check_positive(amount: SpendingLimit) -> SpendingLimit:
    if amount <= 0:
        raise ValueError("Enter an amount above $0.")
    return amount


class LimitPreviewQuery(CardLimits):
    allowed_fuels: Annotated[FuelList, CommaSeparated, CommaText]


class LimitOverrideRequest(InputModel):
    amount: Annotated[SpendingLimit, AfterValidator(_check_positive)]
    note: str = Field(default="", max_length=200)


class LimitOverrideQuery(PageQuery):
    status: Literal["requested", "closed"] | None = None


class CardUser(OutputModel):
    id: uuid.UUID
    name: str
    active: bool


class CardReference(OutputModel):
    id: uuid.UUID
    last4: str | None


class CardOrderDetail(OutputModel):
    id: uuid.UUID
    kind: CardOrderKind
    reason: ReplacementReason | None
    status: CardOrderStatus
    ship_name: str
    ship_address: str
    carrier: str | None
    tracking_number: str | None
    created_at: Timestamp
    shipped_at: Timestamp | None
    delivered_at: Timestamp | None


class CardUsage(OutputModel):
    """Spending includes holds, and the spending of the cards that this card replaces."""

    spent_today: Money
    spent_this_month: Money
    left_today: Money
    left_this_month: Money


class CardSummary(OutputModel):
    id: uuid.UUID
    last4: str | None
    status: CardStatus
    state: CardState
    disabled_at: Timestamp | None
    driver: CardUser | None
    per_txn_limit: Money
    daily_limit: Money
    monthly_limit: Money
    allowed_fuels: list[Fuel]
    effective_fuels: list[Fuel]
    version: int
    created_at: Timestamp
    order: CardOrderDetail | None
    usage: CardUsage


class CardPage(PageModel[CardSummary]):
    pass


class CardDetail(CardSummary):
    fleet_fuels: list[Fuel]
    replaces: CardReference | None
    is_replaced_card_enabled: bool
    replaced_by: CardReference | None


class CardHistoryEntry(OutputModel):
    id: int
    kind: CardEventKind
    actor: CardUser | None
    details: list[str]
    created_at: Timestamp


class CardHistoryPage(PageModel[CardHistoryEntry]):
    pass


class CardOrderOptions(OutputModel):
    drivers: list[CardUser]
    per_txn_limit: Money
    daily_limit: Money
    monthly_limit: Money
    fleet_fuels: list[Fuel]


class LimitPreview(OutputModel):
    day_count: int
    purchase_count: int
    cut_short_count: int
    cut_short_amount: Money
    disallowed_fuel_count: int


class LimitOverrideDetail(OutputModel):
    id: uuid.UUID
    status: LimitOverrideStatus
    amount: Money
    note: str
    card: CardReference
    driver: CardUser
    decided_by: CardUser | None
    decided_at: Timestamp | None
    expires_at: Timestamp
    created_at: Timestamp


class LimitOverrideItem(LimitOverrideDetail):
    daily_limit: Money
    monthly_limit: Money
    usage: CardUsage


class LimitOverridePage(PageModel[LimitOverrideItem]):
    pass


class DriverCard(OutputModel):
    """What a driver may see. It holds no figure that depends on the fleet's balance."""

    card: CardSummary | None
    # A damaged card that works until `card` is activated.
    previous_card: CardReference | None
    limit_override: LimitOverrideDetail | None
    can_request_override: bool
