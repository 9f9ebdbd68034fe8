import pytest

from netgallon.core.database import db
from netgallon.stations.external_ids import find_station_by_external_id
from tests.imports.support import (
    get_only_station,
    get_prices,
    hash_imported_tables,
    list_stations,
    parse_summary,
)

HEADER = "id,name,lat,lng\n"
ACME_ROW = "A1,Acme Fuel,41.0,-90.0\n"
DISTANT_ROW = "B1,Birch Gas,42.0,-91.0\n"


def test_row_becomes_an_accepting_station_with_its_time_zone(import_text):
    import_text(
        "stations",
        "Site ID,Name,Address,City,State,ZIP,Latitude,Longitude,Hours\n"
        "A1,Acme Fuel,12 Main St,Stowe,Vermont,5672,44.4654,-72.6874,24/7\n",
    )

    station = get_only_station()
    assert (station.name, station.address) == ("Acme Fuel", "12 Main St, Stowe, VT 05672")
    assert (station.state, station.time_zone) == ("VT", "America/New_York")
    assert (station.accepts, station.hours) == (True, "24/7")


@pytest.mark.parametrize(
    ("headers", "cells"),
    [
        ("Amenities", '"Truck lanes, SHOWERS"'),
        ("Truck Lanes,Showers,ATM,DEF", "Y,6,no,"),
    ],
)
def test_amenities_come_from_a_list_or_from_columns(import_text, headers, cells):
    import_text("stations", f"id,lat,lng,{headers}\nA1,41,-90,{cells}\n")

    assert sorted(get_only_station().amenities) == ["showers", "truck_lanes"]


@pytest.mark.parametrize("lng_text", ["(90.5)", "90.5-", "−90.5°", '"-90,5"'])
def test_negative_coordinate_is_read_in_spreadsheet_formats(import_text, lng_text):
    import_text("stations", f"id,lat,lng\nA1,41,{lng_text}\n")

    assert get_only_station().lng == -90.5


def test_amenity_without_a_column_is_kept(import_text):
    import_text("stations", "id,lat,lng,amenities\nA1,41,-90,atm;showers\n")

    import_text("stations", "id,lat,lng,showers\nA1,41,-90,no\n")

    assert get_only_station().amenities == ["atm"]


def test_no_in_the_accepts_column_stops_acceptance(import_text):
    import_text("stations", HEADER + ACME_ROW)

    import_text("stations", "id,lat,lng,accepts\nA1,41,-90,No\n")

    assert get_only_station().accepts is False


def test_second_import_changes_nothing(import_text):
    content = HEADER + ACME_ROW + "A2,,41.0001,-90.0\n" + DISTANT_ROW
    import_text("stations", content)
    hashes = hash_imported_tables()

    import_text("stations", content)

    assert hash_imported_tables() == hashes


@pytest.mark.parametrize("second_name", ["ACME #12", ""])
def test_site_mapped_twice_is_one_station(import_text, second_name):
    import_text("stations", HEADER + ACME_ROW + f"A2,{second_name},41.0002,-90.0\n")

    assert get_only_station().name == "Acme Fuel"


def test_chain_of_close_rows_is_one_station(import_text):
    rows = "".join(f"A{index},Acme,{41 + index * 0.0002},-90\n" for index in range(4))

    import_text("stations", HEADER + rows)

    assert len(list_stations()) == 1


@pytest.mark.parametrize("row", ["B1,Birch Gas,41.0002,-90.0", "A2,Acme Fuel,41.0004,-90.0"])
def test_other_brand_or_over_30_meters_is_another_station(import_text, row):
    import_text("stations", HEADER + ACME_ROW + row)

    assert len(list_stations()) == 2


def test_each_id_of_a_merged_site_names_the_station(import_text):
    import_text("stations", HEADER + ACME_ROW + "A2,Acme,41.0002,-90.0\n")

    import_text("prices", "id,diesel,date\nA2,3.459,2026-03-20\n")

    assert list(get_prices()) == [("a1", "diesel")]
    assert find_station_by_external_id("A2") == get_only_station()


def test_corrected_position_survives_the_next_import(import_text):
    import_text("stations", HEADER + ACME_ROW)
    get_only_station().lat = 41.01
    db.session.commit()

    import_text("stations", HEADER + ACME_ROW)

    assert get_only_station().lat == 41.01


def test_station_moves_when_its_row_moves(import_text):
    import_text("stations", HEADER + ACME_ROW)

    import_text("stations", HEADER + "A1,Acme Fuel,41.5,-75.0\n")

    station = get_only_station()
    assert (station.lat, station.time_zone) == (41.5, "America/New_York")


@pytest.mark.parametrize(("options", "still_accepts"), [([], True), (["--complete"], False)])
def test_only_a_complete_list_stops_acceptance_at_absent_stations(
    import_text, options, still_accepts
):
    import_text("stations", HEADER + ACME_ROW + DISTANT_ROW)

    import_text("stations", HEADER + ACME_ROW, *options)

    assert [station.accepts for station in list_stations()] == [True, still_accepts]


def test_complete_list_with_a_rejected_row_changes_nothing(import_text):
    import_text("stations", HEADER + ACME_ROW + DISTANT_ROW)
    hashes = hash_imported_tables()

    result = import_text("stations", HEADER + "A1,Renamed,41,-90\nB1,Birch,,\n", "--complete")

    assert result.exit_code == 1
    assert hash_imported_tables() == hashes


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (",Birch,42,-91", "id is empty"),
        ("a1,Birch,42,-91", "id='a1' is already in row 2"),
        ("B1,Birch,north,-91", "lat='north' is not a number"),
        ("B1,Birch,-91,42", "lat=-91.0, lng=42.0 is outside the United States"),
        ("B1,Birch,42,91", "lat=42.0, lng=91.0 is outside the United States"),
        ("B1,Bir\0ch,42,-91", "name has a NUL"),
    ],
)
def test_invalid_row_is_reported_with_its_number_and_cause(import_text, row, cause):
    result = import_text("stations", HEADER + ACME_ROW + row)

    assert f"Row 3 rejected: {cause}" in result.stderr
    assert parse_summary(result)["Stations added"] == 1


def test_read_error_late_in_the_file_keeps_the_previous_data(import_text, import_file, tmp_path):
    import_text("stations", HEADER + ACME_ROW)
    hashes = hash_imported_tables()
    rows = "".join(f"C{index},Cedar,{30 + index / 100},-95\n" for index in range(1000))
    path = tmp_path / "broken.csv"
    path.write_bytes((HEADER + rows).encode() + b"\xff")

    result = import_file("stations", path)

    assert "Nothing was imported." in result.stderr
    assert hash_imported_tables() == hashes
