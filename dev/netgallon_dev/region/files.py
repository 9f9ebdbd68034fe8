"""Writes the fictional region in the formats that the importers read."""

import csv
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way

from netgallon_dev.region.roads import list_roads
from netgallon_dev.region.sites import Site, generate_houses, generate_stations
from netgallon_dev.region.towns import STATE, TOWNS, Point, convert_to_lat_lng


def write_osm_extract(osm_path: Path) -> None:
    """Write the region as an OpenStreetMap PBF file. The content is the same on every call."""
    roads = list_roads()
    road_points = dict.fromkeys(point for road in roads for point in road.points)
    node_ids: dict[Point, int] = {point: index for index, point in enumerate(road_points, start=1)}
    sites = [
        *(Site(point, {}) for point in road_points),
        *(
            Site(town.center, {"place": "town", "name": town.name, "addr:state": STATE})
            for town in TOWNS
        ),
        *generate_stations(),
        *generate_houses(),
    ]
    with osmium.SimpleWriter(osm_path, overwrite=True) as writer:
        for node_id, site in enumerate(sites, start=1):
            lat, lng = convert_to_lat_lng(site.point)
            writer.add_node(Node(id=node_id, version=1, location=(lng, lat), tags=site.tags))
        for way_id, road in enumerate(roads, start=1):
            tags = {"highway": road.road_class, "name": road.name, **road.extra_tags}
            nodes = [node_ids[point] for point in road.points]
            writer.add_way(Way(id=way_id, version=1, nodes=nodes, tags=tags))


def write_zip_code_file(csv_path: Path) -> None:
    with csv_path.open("w", newline="", encoding="utf-8") as file:
        writer = csv.writer(file)
        writer.writerow(("zip", "city", "state", "lat", "lng"))
        for town in TOWNS:
            writer.writerow((town.postcode, town.name, STATE, *convert_to_lat_lng(town.center)))
