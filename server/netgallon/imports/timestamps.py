"""Parses the observation times of price sheets."""

import re
from contextlib import suppress
from datetime import UTC, datetime, time
from enum import StrEnum
from functools import lru_cache
from typing import cast

from openpyxl.utils.datetime import from_excel

from netgallon.imports.errors import ImportFileError, RowError

NAMED_MONTH_FORMATS = ("%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d %b %y")

_TIME = re.compile(
    r"[ ,T]+(?P<hour>\d{1,2}):(?P<minute>\d\d)(:(?P<second>\d\d))? ?(?P<period>[AP]M)?"
    r" ?(?P<utc>UTC|GMT|Z)?$"
)
# A date cell that lost its format shows a count of days, here from 2009 to 2064.
_SPREADSHEET_SERIAL_DATE = re.compile(r"[45]\d{4}(\.\d+)?")
_YEAR_FIRST_DATE = re.compile(r"(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})")
_YEAR_LAST_DATE = re.compile(r"(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d\d)")


class DateOrder(StrEnum):
    MONTH_FIRST = "mdy"
    DAY_FIRST = "dmy"


def _parse_date_fields(text: str, date_order: DateOrder | None) -> tuple[int, int, int]:
    """Return the year, month and day."""
    if match := _YEAR_FIRST_DATE.fullmatch(text):
        return int(match[1]), int(match[2]), int(match[3])
    if match := _YEAR_LAST_DATE.fullmatch(text):
        first, second, year = int(match[1]), int(match[2]), 2000 + int(match[3]) % 100
        if date_order is None and first != second and max(first, second) <= 12:
            raise ImportFileError(
                f"the date {text!r} can be read month first or day first; "
                "pass --date-order mdy or --date-order dmy"
            )
        is_day_first = date_order is DateOrder.DAY_FIRST if date_order else first > 12
        return (year, second, first) if is_day_first else (year, first, second)
    for date_format in NAMED_MONTH_FORMATS:
        with suppress(ValueError):
            date = datetime.strptime(re.sub(r"[ ,.-]+", " ", text), date_format)  # noqa: DTZ007
            return date.year, date.month, date.day
    raise ValueError("unknown date format")


def _parse_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"] == "PM" else 0)
    zone = UTC if match["utc"] else None
    return time(hour, int(match["minute"]), int(match["second"] or 0), tzinfo=zone)


@lru_cache(maxsize=1024)
def parse_timestamp(text: str, date_order: DateOrder | None) -> datetime:
    """Parse a date with an optional time. The result is naive unless `text` has a UTC offset."""
    if _SPREADSHEET_SERIAL_DATE.fullmatch(text):
        return cast(datetime, from_excel(float(text)))
    uppercase_text = text.upper()
    with suppress(ValueError):
        return datetime.fromisoformat(uppercase_text)
    time_match = _TIME.search(uppercase_text)
    date_text = uppercase_text[: time_match.start()] if time_match else uppercase_text
    try:
        date = datetime(*_parse_date_fields(date_text, date_order))  # noqa: DTZ001
        return datetime.combine(date, _parse_time(time_match)) if time_match else date
    except ValueError as error:
        raise RowError(f"observed_at={text!r} is not a date such as 2027-01-31 06:00") from error
