"""The current time and calendar boundaries in a named time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the UTC instant at which `day` begins in `time_zone`."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)
