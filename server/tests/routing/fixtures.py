"""Fixtures that put real routing tiles in service for one test."""

import pytest

from netgallon.routing.tiles import build_routing_tiles
from tests.routing.road_network import write_road_network


def import_extract(osm_path):
    with build_routing_tiles(osm_path) as build:
        return build


def build_data_directory(app, osm_path, data_directory):
    with app.app_context(), pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(app.config["SETTINGS"], "data_dir", data_directory)
        import_extract(osm_path)
    return data_directory


@pytest.fixture(scope="session")
def road_network_data_directory(app, tmp_path_factory):
    directory = tmp_path_factory.mktemp("road_network")
    return build_data_directory(app, write_road_network(directory / "roads.osm.pbf"), directory)


@pytest.fixture(scope="session")
def vermont_data_directory(app, geodata_dir, tmp_path_factory):
    osm_path = geodata_dir / "vermont-north-2018.osm.pbf"
    return build_data_directory(app, osm_path, tmp_path_factory.mktemp("vermont"))


@pytest.fixture
def road_network(road_network_data_directory, settings, monkeypatch):
    """The network of tests/routing/road_network.py."""
    monkeypatch.setattr(settings, "data_dir", road_network_data_directory)


@pytest.fixture
def vermont_roads(vermont_data_directory, settings, monkeypatch):
    monkeypatch.setattr(settings, "data_dir", vermont_data_directory)


@pytest.fixture
def empty_data_directory(settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "data_dir", tmp_path / "data")
    return settings.data_dir
