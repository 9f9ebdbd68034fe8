"""Streams the tagged objects of an OpenStreetMap extract, each reduced to one point."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium
from osmium.osm import Area, Node, NodeRef, Way

from netgallon.imports.errors import ImportFileError


class OsmFeature(NamedTuple):
    osm_id: str
    tags: dict[str, str]
    lat: float
    lng: float


def _get_center(nodes: list[NodeRef]) -> tuple[float, float]:
    lats, lngs = [node.lat for node in nodes], [node.lon for node in nodes]
    return round((min(lats) + max(lats)) / 2, 7), round((min(lngs) + max(lngs)) / 2, 7)


def _locate_object(osm_object: object) -> tuple[str, float, float] | None:
    """Return the id, latitude and longitude, or None when the extract lacks the object's nodes."""
    if isinstance(osm_object, Node) and osm_object.location.valid():
        return f"node/{osm_object.id}", osm_object.lat, osm_object.lon
    if isinstance(osm_object, Way):
        nodes = [node for node in osm_object.nodes if node.location.valid()]
        if nodes:
            is_outline = osm_object.is_closed() and "highway" not in osm_object.tags
            point = _get_center(nodes if is_outline else [nodes[len(nodes) // 2]])
            return f"way/{osm_object.id}", *point
    if isinstance(osm_object, Area) and not osm_object.from_way():
        nodes = [node for ring in osm_object.outer_rings() for node in ring]
        if nodes:
            return f"relation/{osm_object.orig_id()}", *_get_center(nodes)
    return None


def read_features(osm_path: Path, tag_filter: osmium.BaseFilter) -> Iterator[OsmFeature]:
    """Yield the nodes, ways and multipolygons that pass `tag_filter`."""
    with TemporaryDirectory() as directory:
        processor = (
            osmium.FileProcessor(osm_path)
            .with_locations(f"sparse_file_array,{directory}/node_locations")
            .with_areas(tag_filter)
            .with_filter(tag_filter)
        )
        try:
            for osm_object in processor:
                if located := _locate_object(osm_object):
                    osm_id, lat, lng = located
                    yield OsmFeature(osm_id, dict(osm_object.tags), lat, lng)
        except RuntimeError as error:
            raise ImportFileError(f"{osm_path.name} cannot be read: {error}") from error
