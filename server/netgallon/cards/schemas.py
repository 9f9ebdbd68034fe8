import uuid
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, ConfigDict, Field, WithJsonSchema

from netgallon.cards.models import (
    CardStatus,
    ReplacementReason,
)
from netgallon.core.paging import PageQuery
from netgallon.core.schemas import (
    CommaSeparated,
    FuelList,
    InputModel,
    Name,
    SpendingLimit,
)


def _normalize_address(address: str) -> str:
    """Collapse the spaces within each line, and drop blank lines."""
    return "\n".join(" ".join(line.split()) for line in address.splitlines() if line.strip())


ShippingAddress = Annotated[
    str, Field(min_length=1, max_length=300), AfterValidator(_normalize_address)
]
CommaText = WithJsonSchema({"type": "string", "description": "Comma-separated values."})
IssuerText = Annotated[str, Field(min_length=1, max_length=128)]


class CardQuery(PageQuery):
    q: str = Field(default="", max_length=100)
    status: Annotated[list[CardStatus], CommaSeparated, CommaText] = Field(default_factory=list)
    unassigned: bool = False


class CardLimits(InputModel):
    per_txn_limit: SpendingLimit
    daily_limit: SpendingLimit
    monthly_limit: SpendingLimit
    allowed_fuels: FuelList


class CardLimitsUpdate(CardLimits):
    version: int


class NewCardRequest(CardLimits):
    driver_id: uuid.UUID | None = None
    ship_name: Name
    ship_address: ShippingAddress


class ReplacementRequest(InputModel):
    """The shipping fields default to those of the order of the replaced card."""

    reason: ReplacementReason
    ship_name: Name | None = None
    ship_address: ShippingAddress | None = None


class IssuedCard(InputModel):
    """The issuer's identifiers of a card. Fields that the issuer adds later are ignored."""

    model_config = ConfigDict(extra="ignore")

    card_token: IssuerText
    last4: str = Field(pattern=r"^[0-9]{4}$")


class IssuerCardEvent(IssuedCard):
    id: IssuerText
    type: Literal["card.shipped", "card.delivered"]
    order_id: uuid.UUID
    occurred_at: AwareDatetime
    carrier: IssuerText | None = None
    tracking_number: IssuerText | None = None
