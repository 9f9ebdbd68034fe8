from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from netgallon.stations.hours import OpenStatus, get_open_status, is_station_open

CHICAGO = ZoneInfo("America/Chicago")
TUESDAY_0100 = datetime(2026, 9, 8, 1, 0, tzinfo=CHICAGO)


def test_hours_use_the_station_time_zone():
    chicago_2130 = datetime(2026, 9, 8, 21, 30, tzinfo=CHICAGO)

    assert is_station_open("06:00-22:00", "America/New_York", chicago_2130) is False
    assert is_station_open("06:00-22:00", "America/Chicago", chicago_2130) is True


@pytest.mark.parametrize(
    ("at", "expected"),
    [(TUESDAY_0100, True), (datetime(2026, 9, 6, 12, 0, tzinfo=CHICAGO), False)],
)
def test_hours_past_midnight_belong_to_the_previous_day(at, expected):
    assert is_station_open("Mo-Sa 05:00-02:00", "America/Chicago", at) is expected


def test_public_holiday_rule_uses_the_us_calendar():
    thanksgiving = datetime(2026, 11, 26, 12, 0, tzinfo=CHICAGO)

    assert is_station_open("06:00-22:00; PH off", "America/Chicago", thanksgiving) is False


@pytest.mark.parametrize("hours", [None, "", "6am till late", '"call ahead"', "24/7 unknown"])
def test_unknown_hours_have_no_status(hours):
    assert get_open_status(hours, "America/Chicago", TUESDAY_0100) is None


def test_status_has_the_next_change():
    status = get_open_status("Mo-Sa 05:00-02:00", "America/Chicago", TUESDAY_0100)

    assert status == OpenStatus(True, datetime(2026, 9, 8, 2, 0, tzinfo=CHICAGO))


def test_always_open_station_has_no_next_change():
    status = get_open_status("Mo-Su 00:00-24:00", "America/Chicago", TUESDAY_0100)

    assert status == OpenStatus(True, None)
