import pytest

from netgallon.routing.matrix import measure_road_distances
from netgallon.routing.tile_builder import TileBuildError
from netgallon.routing.tiles import (
    build_routing_tiles,
    get_tile_directory,
    list_extract_paths,
)
from tests.routing.fixtures import import_extract
from tests.routing.road_network import ExtractWriter, build_trip_query, locate_point

pytestmark = pytest.mark.usefixtures("empty_data_directory")


def write_highway(path, first_mile, last_mile, highway="primary"):
    """Write a highway whose ids depend on the mile only, as in overlapping real extracts."""
    extract = ExtractWriter(first_id=first_mile + 1)
    for mile in range(first_mile, last_mile):
        extract.add_road("Long Highway", [(mile, 0), (mile + 1, 0)], highway=highway)
    return extract.write(path)


def has_route(first_mile, last_mile):
    origin, target = locate_point(first_mile + 0.1), locate_point(last_mile - 0.1)
    return measure_road_distances(origin, [target], None) != [None]


@pytest.fixture
def west_path(empty_data_directory, tmp_path):
    path = write_highway(tmp_path / "west.osm.pbf", 0, 5)
    import_extract(path)
    return path


def test_route_before_the_first_import_is_outside_road_data(driver_client):
    query = build_trip_query(locate_point(0), locate_point(1))

    assert driver_client.get("/route", query_string=query).json["code"] == "outside_road_data"


def test_xml_extract_is_accepted(tmp_path):
    import_extract(write_highway(tmp_path / "west.osm", 0, 5))

    assert has_route(0, 5)


def test_second_extract_joins_the_first(west_path, tmp_path):
    assert not has_route(0, 10)
    west_path.unlink()

    build = import_extract(write_highway(tmp_path / "east.osm.pbf", 3, 10))

    assert build.extract_names == ["west.osm.pbf", "east.osm.pbf"]
    assert has_route(0, 10)


def test_extract_with_the_same_name_replaces_its_earlier_version(west_path):
    build = import_extract(write_highway(west_path, 0, 2))

    assert build.extract_names == ["west.osm.pbf"]
    assert has_route(0, 2)
    assert not has_route(0, 5)


def test_importing_twice_keeps_the_same_tiles(west_path):
    tile_directory = get_tile_directory()

    assert not import_extract(west_path).is_changed
    assert get_tile_directory() == tile_directory


@pytest.mark.parametrize("file_name", ["west.osm.pbf", "east.osm.pbf"])
def test_corrupt_extract_leaves_previous_tiles_in_service(west_path, file_name):
    corrupt_path = west_path.with_name(file_name)
    corrupt_path.write_bytes(west_path.read_bytes()[:-20])

    with pytest.raises(TileBuildError, match=f"{file_name} is corrupt"):
        import_extract(corrupt_path)

    assert has_route(0, 5)


def test_extract_without_drivable_roads_is_refused(tmp_path):
    with pytest.raises(TileBuildError, match="no drivable roads"):
        import_extract(write_highway(tmp_path / "trail.osm.pbf", 0, 5, highway="footway"))


def test_failure_inside_the_block_discards_the_new_tiles(west_path, empty_data_directory):
    with pytest.raises(ConnectionError), build_routing_tiles(write_highway(west_path, 0, 2)):
        raise ConnectionError

    assert has_route(0, 5)
    assert len(list(empty_data_directory.glob("routing/builds/*"))) == 1


def test_only_the_current_and_previous_builds_are_kept(west_path, empty_data_directory):
    for last_mile in (6, 7):
        import_extract(write_highway(west_path, 0, last_mile))

    assert len(list(empty_data_directory.glob("routing/builds/*"))) == 2


@pytest.mark.usefixtures("west_path")
def test_remove_extract_command_drops_its_roads(app, tmp_path):
    import_extract(write_highway(tmp_path / "east.osm.pbf", 3, 10))
    runner = app.test_cli_runner()

    runner.invoke(args=["routing", "remove-extract", "west.osm.pbf"])

    assert runner.invoke(args=["routing", "list-extracts"]).output == "east.osm.pbf\n"
    assert not has_route(0, 10)
    assert has_route(3, 10)


@pytest.mark.usefixtures("west_path")
@pytest.mark.parametrize(
    ("extract_name", "expected_message"),
    [("north.osm.pbf", "not an imported extract"), ("west.osm.pbf", "the only extract")],
)
def test_remove_extract_command_explains_a_refusal(app, extract_name, expected_message):
    result = app.test_cli_runner().invoke(args=["routing", "remove-extract", extract_name])

    assert result.exit_code == 1
    assert expected_message in result.output
    assert [path.name for path in list_extract_paths()] == ["west.osm.pbf"]
