import osmium
import pytest
from osmium.osm.mutable import Node, Relation, Way

from netgallon.geocoding.service import search_places
from netgallon.routing.tiles import get_tile_directory
from tests.imports.support import hash_imported_tables, list_stations

pytestmark = pytest.mark.usefixtures("empty_data_directory")

FUEL = {"amenity": "fuel"}
NODES = [
    (41.0, -90.0, {}),
    (41.0, -89.99, {}),
    *((lat, lng, {}) for lat, lng in [(41.001, -90.0), (41.001, -89.9998), (41.0012, -90.0)]),
    *((lat, lng, {}) for lat, lng in [(41.005, -90.0), (41.005, -89.9998), (41.0052, -90.0)]),
    (41.0, -90.001, {"place": "town", "name": "Elmton"}),
    (41.0, -89.995, {"addr:housenumber": "12;14", "addr:street": "Oak Road", "addr:state": "IL"}),
    (41.0011, -90.0, FUEL | {"name": "Acme", "shop": "convenience", "atm": "no"}),
    (41.003, -90.0, FUEL | {"name": "Depot Pump", "access": "private"}),
]
WAYS = [
    ([1, 2], {"highway": "residential", "name": "Oak Road"}),
    ([3, 4, 5, 3], FUEL | {"hgv": "designated", "opening_hours": "24/7"}),
    ([6, 7, 8, 6], {}),
]


@pytest.fixture
def osm_path(tmp_path):
    path = tmp_path / "elmton.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        for node_id, (lat, lng, tags) in enumerate(NODES, start=1):
            writer.add_node(Node(id=node_id, location=(lng, lat), tags=tags))
        for way_id, (nodes, tags) in enumerate(WAYS, start=1):
            writer.add_way(Way(id=way_id, nodes=nodes, tags=tags))
        tags = FUEL | {"type": "multipolygon", "brand": "Birch"}
        writer.add_relation(Relation(id=1, members=[("w", 3, "outer")], tags=tags))
    return path


@pytest.fixture
def import_osm(import_file, osm_path):
    return lambda accepts="all": import_file("osm", osm_path, "--accepts", accepts)


def test_accepts_option_is_required(import_file, osm_path):
    result = import_file("osm", osm_path)

    assert result.exit_code == 2
    assert "--accepts" in result.stderr


@pytest.mark.parametrize(("option", "accepts"), [("all", True), ("none", False)])
def test_public_stations_are_imported_with_the_chosen_acceptance(import_osm, option, accepts):
    import_osm(option)

    assert [(s.name, s.accepts) for s in list_stations()] == [("Acme", accepts), ("Birch", accepts)]


def test_node_and_outline_of_one_site_combine_their_tags(import_osm):
    import_osm()

    station = list_stations()[0]
    assert (station.amenities, station.hours) == (["store", "truck_lanes"], "24/7")


def test_station_gets_the_state_and_time_zone_of_its_position(import_osm):
    import_osm()

    station = list_stations()[0]
    assert (station.state, station.time_zone) == ("IL", "America/Chicago")


def test_places_become_searchable(import_osm):
    import_osm()

    labels = [search_places(query)[0].label for query in ("elmton", "oak rd", "14 oak", "acme")]
    assert labels == [
        "Elmton, IL",
        "Oak Road, Elmton, IL",
        "14 Oak Road, Elmton, IL",
        "Acme, Elmton, IL",
    ]


def test_roads_become_routable(import_osm, driver_client):
    import_osm()

    response = driver_client.get("/route?from=41,-89.999&to=41,-89.991")

    assert response.json["distanceMiles"] == pytest.approx(0.42, abs=0.02)


def test_second_import_changes_nothing(import_osm):
    import_osm()
    state = hash_imported_tables(), get_tile_directory()

    import_osm()

    assert (hash_imported_tables(), get_tile_directory()) == state


def test_station_list_overrides_a_later_extract(import_osm, import_text):
    import_osm("none")
    import_text("stations", "id,name,lat,lng\n77,Acme Travel Center,41.0012,-90\n")

    import_osm("none")

    assert [(s.external_id, s.name, s.accepts) for s in list_stations()] == [
        ("77", "Acme Travel Center", True),
        ("relation/1", "Birch", False),
    ]


def test_corrupt_extract_keeps_the_previous_data(import_osm, osm_path):
    import_osm()
    state = hash_imported_tables(), get_tile_directory()
    osm_path.write_bytes(osm_path.read_bytes()[:-40])

    result = import_osm("none")

    assert result.exit_code == 1
    assert "elmton.osm.pbf" in result.stderr
    assert (hash_imported_tables(), get_tile_directory()) == state
