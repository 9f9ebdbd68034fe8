"""Converts an extract's roads and towns to the GeoJSON that the map stand-in draws."""

import json
from collections.abc import Iterator
from pathlib import Path

import osmium
from osmium.filter import KeyFilter
from osmium.osm import Node, Way

from netgallon.config import get_settings

ROAD_CLASSES_BY_HIGHWAY_TAG = {
    **dict.fromkeys(("motorway", "motorway_link", "trunk", "trunk_link"), "highway"),
    **dict.fromkeys(("primary", "primary_link", "secondary", "secondary_link"), "major"),
    **dict.fromkeys(("tertiary", "tertiary_link"), "minor"),
    **dict.fromkeys(("residential", "unclassified", "living_street"), "local"),
}
PLACE_CLASSES = ("city", "town", "village")
COORDINATE_DECIMALS = 5


def get_street_map_path() -> Path:
    return get_settings().data_dir.resolve() / "streets.geojson"


def _get_position(location: osmium.osm.Location) -> list[float]:
    return [round(location.lon, COORDINATE_DECIMALS), round(location.lat, COORDINATE_DECIMALS)]


def _build_feature(geometry_type: str, coordinates: object, **properties: object) -> object:
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def _generate_features(osm_path: Path) -> Iterator[object]:
    processor = osmium.FileProcessor(osm_path).with_locations()
    for item in processor.with_filter(KeyFilter("highway", "place")):
        name, place_class = item.tags.get("name"), item.tags.get("place")
        road_class = ROAD_CLASSES_BY_HIGHWAY_TAG.get(item.tags.get("highway") or "")
        if isinstance(item, Node) and name and place_class in PLACE_CLASSES:
            position = _get_position(item.location)
            yield _build_feature("Point", position, name=name, placeClass=place_class)
        elif isinstance(item, Way) and road_class:
            line = [_get_position(node.location) for node in item.nodes if node.location.valid()]
            if len(line) > 1:
                yield _build_feature("LineString", line, name=name, roadClass=road_class)


def write_street_map(osm_path: Path) -> None:
    collection = {"type": "FeatureCollection", "features": list(_generate_features(osm_path))}
    get_street_map_path().write_text(json.dumps(collection, separators=(",", ":")))
