"""The bodies of the issuer's purchase webhooks. docs/issuer-purchases.md is the contract."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AwareDatetime, ConfigDict, Field, WithJsonSchema

from netgallon.core.fuels import Fuel
from netgallon.core.schemas import InputModel, Money, MoneyInput, OutputModel

EARLIEST_EVENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)

IssuerId = Annotated[str, Field(min_length=1, max_length=200)]
PositiveAmount = Annotated[MoneyInput, Field(gt=0)]
ThreePlaceDecimal = WithJsonSchema({"type": "string", "pattern": r"^\d{1,4}(\.\d{1,3})?$"})


class IssuerEvent(InputModel):
    model_config = ConfigDict(extra="ignore")

    event_id: IssuerId
    purchase_id: IssuerId
    card_token: IssuerId


class PumpEvent(IssuerEvent):
    station_id: IssuerId
    station_name: str | None = Field(default=None, max_length=200)


class AuthorizationRequest(PumpEvent):
    amount: PositiveAmount
    fuel: Fuel | None = None


class CaptureEvent(PumpEvent):
    fuel: Fuel
    gallons: Annotated[Decimal, Field(gt=0, le=9999, decimal_places=3), ThreePlaceDecimal]
    ppg: Annotated[Decimal, Field(gt=0, le=999, decimal_places=3), ThreePlaceDecimal]
    odometer: int | None = Field(default=None, ge=0, le=999_999_999)
    occurred_at: Annotated[AwareDatetime, Field(ge=EARLIEST_EVENT_TIME)]


class ReversalEvent(PumpEvent):
    pass


class RefundEvent(IssuerEvent):
    refund_id: IssuerId
    amount: PositiveAmount


class AuthorizationDecision(OutputModel):
    is_approved: bool
    approved_amount: Money
    decline_code: str | None = None
    reason: str | None = None
