import uuid
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from netgallon.core.fuels import Fuel
from netgallon.core.schemas import (
    Email,
    FuelList,
    InputModel,
    Money,
    MoneyInput,
    Name,
    OutputModel,
    SpendingLimit,
)

_get_time_zone_names = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("Choose a time zone, such as America/Chicago.")
    return name


TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]


class NewFleet(InputModel):
    name: Name
    billing_email: Email
    time_zone: TimeZoneName
    credit_limit: MoneyInput
    payment_terms_days: int = Field(ge=0, le=120)
    manager_name: Name
    manager_email: Email


class CreditLimitChange(InputModel):
    credit_limit: MoneyInput


class FleetSettingsChange(InputModel):
    name: Name
    billing_email: Email
    time_zone: TimeZoneName
    default_per_txn: SpendingLimit
    default_daily: SpendingLimit
    default_monthly: SpendingLimit
    allowed_fuels: FuelList
    version: int


class FleetSettings(OutputModel):
    id: uuid.UUID
    name: str
    billing_email: str
    time_zone: str
    currency: str
    credit_limit: Money
    balance: Money
    available_credit: Money
    payment_terms_days: int
    default_per_txn: Money
    default_daily: Money
    default_monthly: Money
    allowed_fuels: list[Fuel]
    version: int = Field(validation_alias="settings_version")
