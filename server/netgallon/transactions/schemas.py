import uuid
from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, ValidationInfo, field_validator

from netgallon.core.fuels import Fuel
from netgallon.core.paging import PageModel, PageQuery
from netgallon.core.schemas import Gallons, InputModel, Money, OutputModel, Timestamp, UnitPrice
from netgallon.transactions.models import (
    DeclineCode,
    ReviewFlag,
    TransactionKind,
    TransactionStatus,
)


def _check_year(day: date) -> date:
    if not 2000 <= day.year <= 2999:
        raise ValueError("Choose a date between the years 2000 and 2999.")
    return day


FilterDate = Annotated[date, AfterValidator(_check_year)]


class TransactionFilterQuery(InputModel):
    """Both dates are inclusive, in the fleet's time zone."""

    start_date: FilterDate | None = None
    end_date: FilterDate | None = None
    card_id: uuid.UUID | None = None
    driver_id: uuid.UUID | None = None
    fuel: Fuel | None = None

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError("The end date can't be before the start date.")
        return end_date


class TransactionQuery(TransactionFilterQuery, PageQuery):
    pass


class CardCheckQuery(InputModel):
    fuel: Fuel


class TransactionCard(OutputModel):
    id: uuid.UUID
    last4: str | None


class TransactionPerson(OutputModel):
    id: uuid.UUID
    name: str


class TransactionStation(OutputModel):
    id: uuid.UUID
    name: str
    address: str | None


class TransactionItem(OutputModel):
    """`total` is zero unless the status is posted, and negative for a refund.

    For a driver, `approvedAmount` is null when it was the fleet's remaining credit.
    """

    id: uuid.UUID
    kind: TransactionKind
    status: TransactionStatus
    at: Timestamp
    station_name: str
    card: TransactionCard
    driver: TransactionPerson | None
    fuel: Fuel | None
    gallons: Gallons | None
    total: Money
    approved_amount: Money | None
    decline_code: DeclineCode | None
    decline_reason: str | None = None
    needs_review: bool = False


class TransactionFlag(OutputModel):
    code: ReviewFlag
    reason: str


class TransactionReview(OutputModel):
    flags: list[TransactionFlag]
    reviewed_by: TransactionPerson | None
    reviewed_at: Timestamp | None


class TransactionDetail(TransactionItem):
    """`review` is null for a driver, and for a transaction with no flag."""

    station: TransactionStation | None
    posted_at: Timestamp | None
    ppg: UnitPrice | None
    discount: UnitPrice | None
    net_ppg: UnitPrice | None
    listed_ppg: UnitPrice | None
    pump_amount: Money | None
    discount_total: Money
    odometer: int | None
    cheaper_station: TransactionStation | None
    cheaper_net_ppg: UnitPrice | None
    missed_savings: Money
    purchase_id: uuid.UUID | None
    review: TransactionReview | None = None


class SpendingTotals(OutputModel):
    """Posted purchases minus refunds. Holds and declines are not counted."""

    purchase_count: int
    total: Money
    gallons: Gallons
    discount_total: Money


class TransactionPage(PageModel[TransactionItem]):
    """`totals` covers the whole selection, and is null after the first page."""

    totals: SpendingTotals | None


class CardCheck(OutputModel):
    """The maximums are the card's own. With `mayStopEarlier`, the pump would approve less."""

    is_allowed: bool
    code: DeclineCode | Literal["no_card", "station_closed"] | None = None
    reason: str | None = None
    is_overridable: bool = False
    max_gallons: int | None = None
    max_amount: Money | None = None
    may_stop_earlier: bool = False
