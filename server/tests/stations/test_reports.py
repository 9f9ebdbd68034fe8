import uuid
from functools import partial

import pytest

from netgallon.core.database import db
from netgallon.stations.models import LocationReport
from netgallon.stations.reports import (
    correct_station_location,
    dismiss_location_reports,
    list_flagged_stations,
)
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_station, create_user


@pytest.fixture
def station():
    return create_station()


@pytest.fixture
def flagged_station(station, fleet):
    for index in range(3):
        send_report(create_client(create_user(fleet)), station.id, note=f"Note {index}")
    return station


def send_report(client, station_id, **body):
    return client.post(f"/stations/{station_id}/location-reports", json=body)


def test_report_stores_position_and_note(driver_client, driver, station):
    response = send_report(driver_client, station.id, lat=41.01, lng=-90.02, note=" Across I-74 ")

    assert response.status_code == 201
    report = db.session.get(LocationReport, response.json["id"])
    assert (report.user_id, report.lat, report.lng) == (driver.id, 41.01, -90.02)
    assert report.note == "Across I-74"


def test_three_distinct_users_flag_a_station(flagged_station, driver_client):
    assert driver_client.get(f"/stations/{flagged_station.id}").json["isFlagged"] is True


def test_three_reports_from_two_users_do_not_flag(station, driver_client, manager_client):
    for client in (driver_client, driver_client, manager_client):
        send_report(client, station.id)

    assert station.flagged_at is None


def test_concurrent_reports_flag_a_station(station, fleet):
    clients = [create_client(create_user(fleet)) for _ in range(3)]

    run_concurrently(*(partial(send_report, client, station.id) for client in clients))

    assert station.flagged_at is not None


@pytest.mark.parametrize("body", [{"lat": 41.0}, {"lat": 91, "lng": 0}, {"note": "x" * 501}])
def test_invalid_report_is_refused(driver_client, station, body):
    assert send_report(driver_client, station.id, **body).status_code == 422


def test_report_on_unknown_station_is_not_found(driver_client):
    assert send_report(driver_client, uuid.uuid4()).status_code == 404


def test_reports_are_rate_limited_per_user(driver_client, manager_client, station):
    statuses = [send_report(driver_client, station.id).status_code for _ in range(21)]

    assert statuses[-2:] == [201, 429]
    assert send_report(manager_client, station.id).status_code == 201


def test_flagged_list_has_only_flagged_stations_with_their_reports(flagged_station, driver_client):
    send_report(driver_client, create_station().id)

    [flagged] = list_flagged_stations()

    assert flagged.station.id == flagged_station.id
    assert [report.note for report, _ in flagged.reports] == ["Note 0", "Note 1", "Note 2"]


def test_correction_moves_the_station_in_the_finder(flagged_station, driver_client):
    correct_station_location(flagged_station.id, 42.0, -91.0)

    page = driver_client.get("/stations?lat=42&lng=-91&radiusMiles=1").json
    assert [item["id"] for item in page["items"]] == [str(flagged_station.id)]


def test_correction_clears_the_flag(flagged_station):
    correct_station_location(flagged_station.id, 42.0, -91.0)

    assert list_flagged_stations() == []


def test_correction_into_another_time_zone_changes_the_zone(station):
    correct_station_location(station.id, 41.0, -83.0)

    assert station.time_zone == "America/New_York"


def test_correction_moves_the_station_in_address_search(flagged_station, driver_client):
    correct_station_location(flagged_station.id, 42.0, -91.0)

    [place] = driver_client.get("/geocode?q=test fuel").json["items"]
    assert (place["lat"], place["lng"]) == (42.0, -91.0)


def test_dismissed_reports_do_not_count_again(flagged_station, driver_client):
    dismiss_location_reports(flagged_station.id)
    send_report(driver_client, flagged_station.id)

    assert flagged_station.flagged_at is None
