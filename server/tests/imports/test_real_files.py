from random import Random

import pytest

from benchmarks.addresses import measure_accuracy, sample_addresses
from netgallon.geocoding.service import search_places
from tests.imports.support import hash_imported_tables, list_stations, parse_summary
from tests.routing.vermont import ST_JOHNSBURY, STOWE

pytestmark = [pytest.mark.geodata, pytest.mark.usefixtures("empty_data_directory")]


@pytest.fixture
def import_real_file(import_file, geodata_dir):
    return lambda command, name, *options: parse_summary(
        import_file(command, geodata_dir / name, *options)
    )


def test_vermont_extract_has_stations_and_towns(import_real_file):
    summary = import_real_file("osm", "vermont-north-2018.osm.pbf", "--accepts", "all")

    assert summary["Stations added"] + summary["Duplicates merged"] == 97
    assert {station.time_zone for station in list_stations()} == {"America/New_York"}
    town = search_places("st johnsbury", STOWE)[0]
    assert town.label == "Saint Johnsbury, VT"
    assert (town.lat, town.lng) == pytest.approx(tuple(ST_JOHNSBURY), abs=0.02)


def test_sandy_extract_imports_twice_without_change(import_real_file):
    arguments = ("osm", "sandy-oregon-2026.osm.pbf", "--accepts", "all")
    import_real_file(*arguments)
    hashes = hash_imported_tables()

    import_real_file(*arguments)

    assert hash_imported_tables() == hashes
    assert {station.state for station in list_stations()} == {"OR"}


def test_national_station_list_imports_twice_as_one_station_per_site(import_real_file):
    arguments = ("stations", "us_fuel_stations_osm_2026-08.csv.gz")
    summary = import_real_file(*arguments)
    hashes = hash_imported_tables()

    import_real_file(*arguments)

    assert hash_imported_tables() == hashes
    assert summary["Stations added"] + summary["Duplicates merged"] == 107_527
    # 6,054 rows have a neighbor within 30 m, and most such pairs are one site.
    assert 2_500 < summary["Duplicates merged"] < 6_054


def test_census_places_lose_their_type_suffix(import_real_file):
    summary = import_real_file("cities", "2026_Gaz_place_national.txt.gz")

    assert (summary["Rows read"], summary["Rows rejected"]) == (32_363, 0)
    assert search_places("stowe", STOWE)[0].label == "Stowe, VT"


def test_military_zip_codes_are_skipped(import_real_file):
    summary = import_real_file("zip-codes", "geonames_zipcodes_us.csv.gz")

    assert summary["Rows rejected"] == 511
    assert search_places("05672")[0].label == "05672, Stowe, VT"


def test_vermont_addresses_meet_the_accuracy_targets(import_real_file, geodata_dir, driver_client):
    import_real_file("addresses", "vermont_e911_addresses.csv.gz")
    random = Random(1)
    samples = sample_addresses(geodata_dir / "vermont_e911_addresses.csv.gz", 500, random)

    accuracy = measure_accuracy(lambda path: driver_client.get(path).json["items"], samples, random)

    assert accuracy.first_result_share >= 0.95
    assert accuracy.typo_top_five_share >= 0.90
