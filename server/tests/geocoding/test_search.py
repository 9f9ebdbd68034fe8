from urllib.parse import urlencode

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from netgallon.core.database import db
from netgallon.geocoding.loading import PlaceRecord, load_places
from netgallon.geocoding.models import PlaceKind
from netgallon.geocoding.scopes import GLOBAL_KEY_LIMIT
from netgallon.geocoding.service import search_places
from netgallon.geocoding.station_index import index_station, index_stations
from tests.support.factories import create_station

ELMTON = (44.0, -72.0)
OAKBY = (44.5, -72.5)
HOWARD_STREET_LABEL = "12 N Howard St, Elmton, VT 05001"


def build_address(number, street, city="ELMTON", position=ELMTON, postcode="05001"):
    return PlaceRecord(PlaceKind.STREET, street, *position, number, city, "VT", postcode)


def save_places(*records):
    load_places(records)
    db.session.commit()


def find_labels(query, bias=ELMTON):
    return [result.label for result in search_places(query, bias)]


@pytest.fixture(autouse=True)
def places():
    save_places(
        build_address("12", "N HOWARD ST"),
        build_address("5", "MAIN ST"),
        build_address("5", "S MAIN ST"),
        build_address("9 1/2", "MAIN ST"),
        build_address("7A", "MAIN ST"),
        build_address("5", "MAIN ST", "OAKBY CITY", OAKBY, "05002"),
        build_address("80", "VT ROUTE 100"),
        build_address("3", "MEADOWRUN RD"),
        PlaceRecord(PlaceKind.TOWN, "Saint Albert", *OAKBY, state="VT", prominence=2),
        PlaceRecord(PlaceKind.POSTCODE, "05001", *ELMTON, city="Elmton", state="VT"),
    )


def test_response_describes_the_address(driver_client):
    response = driver_client.get("/geocode?q=12 howard&lat=44&lng=-72")

    assert response.json["items"] == [
        {
            "label": HOWARD_STREET_LABEL,
            "title": "12 N Howard St",
            "subtitle": "Elmton, VT 05001",
            "kind": "address",
            "lat": 44.0,
            "lng": -72.0,
        }
    ]


@pytest.mark.parametrize(
    "query",
    [
        "12 North Howard Street",
        "12 n. HOWARD st., Elmton, VT 05001-1234",
        "  12  howard   elmton ",
        "12 N Howard St Apt 4B, Elmton, Vermont 05001, USA",
        "12 n howard st 05001",
        "12 N Howard St, Unknown Village",
    ],
)
def test_address_is_found_however_it_is_written(query):
    assert find_labels(query) == [HOWARD_STREET_LABEL]


def test_every_prefix_from_the_street_name_on_finds_the_address():
    text = "12 north howard street, elmton, vermont 05001"

    missed_prefixes = [
        text[:length]
        for length in range(len("12 n"), len(text) + 1)
        if HOWARD_STREET_LABEL not in find_labels(text[:length])
    ]

    assert missed_prefixes == []


@pytest.mark.parametrize(
    "query",
    ["12 n howrd st", "12 n howaard st", "12 n hoeard", "12 n hwoard", "12 nrth howard street"],
)
def test_one_typo_is_corrected(query):
    assert find_labels(query)[0] == HOWARD_STREET_LABEL


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("st albert", "Saint Albert, VT"),
        ("Saint Álbert, Vermont", "Saint Albert, VT"),
        ("albert", "Saint Albert, VT"),
        ("050", "05001, Elmton, VT"),
        ("howard st", "N Howard St, Elmton, VT"),
        ("999 howard st", "N Howard St, Elmton, VT"),
        ("9 1/2 main", "9 1/2 Main St, Elmton, VT 05001"),
        ("7-a main", "7A Main St, Elmton, VT 05001"),
        ("80 rt 100", "80 VT Route 100, Elmton, VT 05001"),
        ("80 VT-100", "80 VT Route 100, Elmton, VT 05001"),
        ("3 meadow run road", "3 Meadowrun Rd, Elmton, VT 05001"),
        ("5 main st elmton", "5 Main St, Elmton, VT 05001"),
        ("5 main st, oakby, vt", "5 Main St, Oakby City, VT 05002"),
    ],
)
def test_best_match_is_first(query, expected_label):
    assert find_labels(query)[0] == expected_label


@pytest.mark.parametrize(("bias", "expected_city"), [(ELMTON, "Elmton"), (OAKBY, "Oakby")])
def test_nearer_match_is_first(bias, expected_city):
    assert expected_city in find_labels("5 main", bias)[0]


def test_nearest_of_more_matches_than_the_key_limit_is_first():
    save_places(
        *(
            build_address("5", "MAIN ST", f"AVON {index}", (35.0, -100.0))
            for index in range(2 * GLOBAL_KEY_LIMIT)
        )
    )

    assert find_labels("5 main st", OAKBY)[0] == "5 Main St, Oakby City, VT 05002"


def test_address_from_two_sources_is_listed_once():
    save_places(build_address("12", "North Howard Street", "Elmton", postcode=""))

    assert len(find_labels("12 north howard")) == 1


@pytest.mark.parametrize("query", ["7 eleven", "7-Eleven elmton", "40 depot road"])
def test_accepting_station_is_found_by_name_or_address(query):
    create_station(name="7-Eleven", address="40 Depot Rd, Elmton, VT 05001", state="VT")
    index_stations()

    assert find_labels(query) == ["7-Eleven, 40 Depot Rd, Elmton, VT"]


def test_moved_station_is_found_at_its_new_position():
    station = create_station(name="Zenith")
    index_stations()
    station.lat = 42.0
    db.session.commit()

    index_station(station.id)

    assert [result.lat for result in search_places("zenith")] == [42.0]


def test_station_that_stops_accepting_is_not_found():
    station = create_station(name="Zenith")
    index_stations()
    station.accepts = False
    db.session.commit()

    index_stations()

    assert find_labels("zenith") == []


@pytest.mark.parametrize("query", ["zzzz qqqq", "%", "_", "'; --", "東京"])
def test_unknown_text_finds_nothing(query):
    assert find_labels(query) == []


@pytest.mark.parametrize(
    "parameters",
    [{"q": " "}, {"q": "a" * 201}, {"q": "a\0"}, {"q": "a", "lat": 44}, {"q": "a", "lat": "nan"}],
)
def test_invalid_query_is_refused(driver_client, parameters):
    assert driver_client.get(f"/geocode?{urlencode(parameters)}").status_code == 422


@settings(
    max_examples=60,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    query=strategies.text(max_size=200) | strategies.text("125 main,st#-/", max_size=30),
    lat=strategies.floats(-90, 90),
    lng=strategies.floats(-180, 180),
)
def test_no_query_causes_a_server_error(driver_client, query, lat, lng):
    response = driver_client.get("/geocode?" + urlencode({"q": query, "lat": lat, "lng": lng}))

    assert response.status_code in (200, 422)
