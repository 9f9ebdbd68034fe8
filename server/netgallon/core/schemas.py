"""Base models and field types of the JSON API.

A validator raises ValueError with a sentence for the user, which becomes the field's message.
"""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from netgallon.core.fuels import Fuel


class InputModel(BaseModel):
    """A request body or query string."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("Remove the hidden control character from this text.")
        return value


class OutputModel(BaseModel):
    """A response body, which can be built from an object with attributes of the same names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **options: Any) -> dict[str, Any]:
        """Describe the serialized form.

        The `json_schema_mode_override` setting fails when a model nests another model twice.
        """
        options["mode"] = "serialization"
        return super().model_json_schema(*args, **options)


def normalize_email(address: str) -> str:
    try:
        return validate_email(address.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address.") from error


def split_commas(value: object) -> object:
    """Read a query parameter such as `a,b` as a list."""
    return [item for item in value.split(",") if item] if isinstance(value, str) else value


def _strip_money_formatting(value: object) -> object:
    """Read `$1,200.50` as `1200.50`. A comma in any other position stays invalid."""
    if isinstance(value, str) and re.fullmatch(
        r"\s*\$?\s*(\d{1,3}(,\d{3})+|\d*)(\.\d*)?\s*", value
    ):
        return re.sub(r"[\s$,]", "", value)
    return value


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _sort_fuels(fuels: list[Fuel]) -> list[Fuel]:
    return [fuel for fuel in Fuel if fuel in fuels]


# Response fields.
Money = Annotated[Decimal, PlainSerializer(lambda value: f"{value:.2f}", return_type=str)]
UnitPrice = Annotated[Decimal, PlainSerializer(lambda value: f"{value:.3f}", return_type=str)]
Gallons = UnitPrice
Timestamp = Annotated[datetime, AfterValidator(lambda instant: instant.astimezone(UTC))]

# Request fields.
_ReadsFormattedMoney = BeforeValidator(_strip_money_formatting)
DecimalString = WithJsonSchema({"type": "string", "pattern": r"^\d{1,8}(\.\d{1,2})?$"})
MoneyInput = Annotated[
    Decimal, Field(ge=0, le=99_999_999, decimal_places=2), _ReadsFormattedMoney, DecimalString
]
SpendingLimit = Annotated[
    Decimal, Field(ge=0, le=10_000, decimal_places=2), _ReadsFormattedMoney, DecimalString
]
Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Name = Annotated[str, Field(min_length=1, max_length=100), AfterValidator(_collapse_whitespace)]
FuelList = Annotated[list[Fuel], Field(min_length=1, max_length=8), AfterValidator(_sort_fuels)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CommaSeparated = BeforeValidator(split_commas)
