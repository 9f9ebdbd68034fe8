import pytest

from netgallon.geocoding.service import search_places
from tests.imports.support import get_only_station, hash_imported_tables, parse_summary

ADDRESSES = (
    "LON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE\n-90,41,12,HOWARD ST,,ELMTON,IL,61201\n"
)
GAZETTEER_HEADER = "USPS|NAME|LSAD|INTPTLAT|INTPTLONG\n"
CITIES = GAZETTEER_HEADER + "IL|Elmton city|25|41.01|-90.01\n"
ZIP_CODES = "zipcode,place,state,state_code,latitude,longitude\n1001,Oakby,Maine,ME,44,-69\n"


def find_labels(query):
    return [result.label for result in search_places(query)]


def test_uppercase_address_is_shown_in_title_case(import_text):
    import_text("addresses", ADDRESSES)

    assert find_labels("12 howard") == ["12 Howard St, Elmton, IL 61201"]


def test_decomposed_accent_stays_within_its_word(import_text):
    import_text("addresses", ADDRESSES.replace("HOWARD", "CAN\u0303ON"))

    assert find_labels("12 canon") == ["12 Cañon St, Elmton, IL 61201"]


def test_address_without_city_takes_the_nearest_town(import_text):
    import_text("cities", CITIES)

    import_text("addresses", "number,street,lat,lng\n12,Howard Street,41,-90\n")

    assert find_labels("12 howard st elmton") == ["12 Howard Street, Elmton, IL"]


def test_corrected_address_position_replaces_the_stored_one(import_text):
    import_text("addresses", ADDRESSES)

    import_text("addresses", ADDRESSES.replace("-90,41", "-90,41.5"))

    assert [search_places(query)[0].lat for query in ("12 howard", "howard")] == [41.5, 41.5]


@pytest.mark.parametrize(
    ("census_name", "lsad", "expected_name"),
    [
        ("Elmton city", "25", "Elmton"),
        ("Elmton CDP", "57", "Elmton"),
        ("Elmton City city", "25", "Elmton City"),
        ("Elmton City", "00", "Elmton City"),
        ("Elmton city (balance)", "00", "Elmton"),
    ],
)
def test_census_type_is_removed_from_the_name(import_text, census_name, lsad, expected_name):
    import_text("cities", GAZETTEER_HEADER + f"IL|{census_name}|{lsad}|41|-90\n")

    assert find_labels("elmton") == [f"{expected_name}, IL"]


def test_cities_give_a_town_to_stations_imported_earlier(import_text):
    import_text("stations", "id,name,state,lat,lng\n1,Acme,IL,41,-90\n")

    import_text("cities", CITIES)

    assert find_labels("acme") == ["Acme, Elmton, IL"]


@pytest.mark.parametrize(
    ("address", "expected_address"), [("", "Near Elmton, IL"), ("12 Oak Rd", "12 Oak Rd")]
)
def test_station_without_address_is_shown_near_its_town(
    import_text, driver_client, address, expected_address
):
    import_text("cities", CITIES)
    import_text("stations", f"id,address,lat,lng\n1,{address},41,-90\n")

    [item] = driver_client.get("/stations?lat=41&lng=-90").json["items"]
    detail = driver_client.get(f"/stations/{item['id']}").json

    assert (item["address"], detail["address"]) == (expected_address, expected_address)


def test_moved_station_is_shown_near_its_new_town(import_text):
    import_text("cities", CITIES + "IL|Oakby city|25|42|-90\n")
    import_text("stations", "id,lat,lng\n1,41,-90\n")

    import_text("stations", "id,lat,lng\n1,42,-90\n")

    assert get_only_station().display_address == "Near Oakby, IL"


def test_zip_code_regains_its_leading_zero(import_text):
    import_text("zip-codes", ZIP_CODES)

    assert find_labels("01001") == ["01001, Oakby, ME"]


def test_zip_code_without_state_is_rejected(import_text):
    result = import_text("zip-codes", ZIP_CODES + "09001,APO,,,50,8\n")

    assert "Row 3 rejected: state is empty" in result.stderr
    assert parse_summary(result)["ZIP codes added or changed"] == 1


@pytest.mark.parametrize(
    ("command", "content"), [("addresses", ADDRESSES), ("cities", CITIES), ("zip-codes", ZIP_CODES)]
)
def test_second_import_changes_nothing(import_text, command, content):
    import_text(command, content)
    hashes = hash_imported_tables()

    import_text(command, content)

    assert hash_imported_tables() == hashes
