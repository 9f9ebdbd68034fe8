from datetime import date
from enum import StrEnum
from typing import Self

from pydantic import model_validator

from netgallon.core.schemas import InputModel, Money, OutputModel
from netgallon.transactions.schemas import FilterDate, SpendingTotals, TransactionPerson

MAX_RANGE_DAYS = 3 * 366


class SavingsQuery(InputModel):
    """Both dates are inclusive, in the fleet's time zone."""

    start_date: FilterDate
    end_date: FilterDate

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days < MAX_RANGE_DAYS:
            raise ValueError("Choose a date range of one day to three years.")
        return self


class SavingsInterval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class SavingsTotals(SpendingTotals):
    missed_savings: Money


class SavingsPeriod(OutputModel):
    start_date: date
    totals: SavingsTotals


class DriverSavings(OutputModel):
    """`driver` is null for purchases on unassigned cards."""

    driver: TransactionPerson | None
    totals: SavingsTotals


class SavingsReport(OutputModel):
    """`drivers` holds those who missed the most savings, most first, out of `driverCount`."""

    totals: SavingsTotals
    interval: SavingsInterval
    periods: list[SavingsPeriod]
    drivers: list[DriverSavings]
    driver_count: int
