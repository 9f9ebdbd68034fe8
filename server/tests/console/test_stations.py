import pytest

from netgallon.stations.reports import create_location_report
from netgallon.stations.schemas import LocationReportInput
from tests.support.factories import create_station, create_user


@pytest.fixture
def station(fleet):
    station = create_station(name="Prairie Fuel", lat=41.0, lng=-90.0)
    for details in [{"lat": 41.01, "lng": -90.0}, {"note": "<b>Across the road</b>"}, {}]:
        create_location_report(station.id, create_user(fleet), LocationReportInput(**details))
    return station


def test_page_lists_only_flagged_stations(console, station):
    create_station(name="Unreported Fuel")

    html = console.load_page("/console/stations")

    assert ("Prairie Fuel" in html, "Unreported Fuel" in html) == (True, False)
    assert "sent 0.7 mi from the pin" in html


def test_report_note_is_escaped(console, station):
    assert "&lt;b&gt;Across the road&lt;/b&gt;" in console.load_page("/console/stations")


def test_correction_moves_the_station_and_clears_the_flag(console, station):
    console.submit_form(f"/console/stations/{station.id}/correct", lat=" 41.01 ", lng="-90.002")

    assert (station.lat, station.lng, station.flagged_at) == (41.01, -90.002, None)
    assert "No flagged stations" in console.load_page("/console/stations")


@pytest.mark.parametrize(
    ("lat", "lng", "expected_reason"),
    [
        ("north", "-90", "Enter a number."),
        ("nan", "-90", "Enter a number."),
        ("91", "-90", "Enter 90"),
        ("41.01", "90.002", "Check the order and the minus sign."),
    ],
)
def test_invalid_correction_keeps_the_input_and_the_station(
    console, station, lat, lng, expected_reason
):
    response = console.submit_form(f"/console/stations/{station.id}/correct", lat=lat, lng=lng)

    assert expected_reason in response.text
    assert f'value="{lat}"' in response.text
    assert (response.status_code, station.lat, station.lng) == (422, 41.0, -90.0)


def test_dismissal_clears_the_flag_and_keeps_the_position(console, station):
    console.submit_form(f"/console/stations/{station.id}/dismiss", lat="41.01", lng="-90.002")

    assert (station.lat, station.lng, station.flagged_at) == (41.0, -90.0, None)


def test_station_is_reviewed_once(console, station):
    console.submit_form(f"/console/stations/{station.id}/dismiss")

    response = console.submit_form(f"/console/stations/{station.id}/correct", lat="41", lng="-90.1")

    assert (response.status_code, station.lng) == (409, -90.0)
