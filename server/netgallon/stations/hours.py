"""Evaluates OpenStreetMap opening_hours text in a station's time zone."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

# The type stub omits ParserError.
from opening_hours import OpeningHours, ParserError, State  # type: ignore[attr-defined]

# Without this bound, next_change scans to the year 9999 on an always-open schedule.
MAX_INTERVAL_DAYS = 8


@dataclass(frozen=True)
class OpenStatus:
    is_open: bool
    # None when the state does not change within MAX_INTERVAL_DAYS.
    changes_at: datetime | None


def is_station_open(hours: str | None, time_zone: str, at: datetime) -> bool | None:
    """Return None when `hours` is missing, unparsable, or qualified by a comment at `at`."""
    schedule = _parse_hours(hours)
    if schedule is None:
        return None
    state, comment = schedule.state(at.astimezone(ZoneInfo(time_zone)))
    return None if comment or state == State.UNKNOWN else state == State.OPEN


def get_open_status(hours: str | None, time_zone: str, at: datetime) -> OpenStatus | None:
    schedule = _parse_hours(hours)
    is_open = is_station_open(hours, time_zone, at)
    if schedule is None or is_open is None:
        return None
    return OpenStatus(is_open, schedule.next_change(at.astimezone(ZoneInfo(time_zone))))


@lru_cache(maxsize=4096)
def _parse_hours(hours: str | None) -> OpeningHours | None:
    if not hours:
        return None
    try:
        return OpeningHours(hours, country="US", max_interval_days=MAX_INTERVAL_DAYS)
    except ParserError:
        return None
