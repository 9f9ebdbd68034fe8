"""A small road network, written as an OpenStreetMap file and built into real tiles.

Long Highway runs east from mile 0 to mile 350. Each feature under test is a side road or a
loop north of it, at the mile given below.
"""

from math import cos, pi, radians

import osmium
from osmium.osm.mutable import Node, Relation, Way

from netgallon.routing.geometry import EARTH_RADIUS_MILES, Coordinate

BASE = Coordinate(40.0, -100.0)
MILES_PER_DEGREE = EARTH_RADIUS_MILES * pi / 180

ONE_WAY_MILE = 2
NO_LEFT_TURN_MILE = 5
LOW_BRIDGE_MILE = 8
SHORT_TON_LIMIT_MILE = 11
POUND_LIMIT_MILE = 14
EXACT_CLEARANCE_MILE = 17
LOW_DEAD_END_MILE = 22

TRUCK = {"heightFeet": 13.5, "weightPounds": 80_000}


def locate_point(east_miles, north_miles=0.0):
    """Return the coordinate `east_miles` along the highway and `north_miles` north of it."""
    return Coordinate(
        BASE.lat + north_miles / MILES_PER_DEGREE,
        BASE.lng + east_miles / (MILES_PER_DEGREE * cos(radians(BASE.lat))),
    )


ISLAND_ROAD = locate_point(1, 6)
OUTSIDE_ROAD_DATA = locate_point(30, -10)


class ExtractWriter:
    """Collects roads whose points are (east_miles, north_miles); equal points share a node."""

    def __init__(self, first_id=1):
        self.first_id = first_id
        self.node_ids = {}
        self.ways = []
        self.relations = []

    def get_node_id(self, point):
        return self.node_ids.setdefault(point, self.first_id + len(self.node_ids))

    def add_road(self, name, points, **tags):
        way_id = self.first_id + len(self.ways)
        node_ids = [self.get_node_id(point) for point in points]
        tags = {"highway": "secondary", "name": name, **tags}
        self.ways.append(Way(id=way_id, nodes=node_ids, tags=tags))
        return way_id

    def add_restriction(self, restriction, from_way_id, via_point, to_way_id):
        members = [
            ("w", from_way_id, "from"),
            ("n", self.get_node_id(via_point), "via"),
            ("w", to_way_id, "to"),
        ]
        tags = {"type": "restriction", "restriction": restriction}
        relation_id = self.first_id + len(self.relations)
        self.relations.append(Relation(id=relation_id, members=members, tags=tags))

    def write(self, path):
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for point, node_id in self.node_ids.items():
                lat, lng = locate_point(*point)
                writer.add_node(Node(id=node_id, location=(lng, lat)))
            for way in self.ways:
                writer.add_way(way)
            for relation in self.relations:
                writer.add_relation(relation)
        return path


def add_bridge_road(extract, mile, **restrictions):
    extract.add_road("Bridge Road", [(mile, 0), (mile, 0.9)])
    extract.add_road("Bridge Road", [(mile, 0.9), (mile, 1.1)], **restrictions)
    extract.add_road("Bridge Road", [(mile, 1.1), (mile, 2)])


def write_road_network(path):
    extract = ExtractWriter()
    highway_way_ids = [
        extract.add_road("Long Highway", [(mile, 0), (mile + 1, 0)], highway="primary")
        for mile in range(350)
    ]

    mile = ONE_WAY_MILE
    extract.add_road("West Street", [(mile, 0), (mile, 1)])
    extract.add_road("Eastbound Street", [(mile, 1), (mile + 1, 1)], oneway="yes")
    extract.add_road("East Street", [(mile + 1, 1), (mile + 1, 0)])

    mile = NO_LEFT_TURN_MILE
    side_way_id = extract.add_road("No Left Lane", [(mile, 0), (mile, 1)])
    extract.add_road("Loop Lane", [(mile, 1), (mile + 1, 1), (mile + 1, 0)])
    extract.add_restriction("no_left_turn", highway_way_ids[mile - 1], (mile, 0), side_way_id)

    for mile, restrictions in {
        LOW_BRIDGE_MILE: {"maxheight": "11'6\""},
        SHORT_TON_LIMIT_MILE: {"maxweight": "10 st"},
        POUND_LIMIT_MILE: {"maxweight": "20000 lbs"},
        EXACT_CLEARANCE_MILE: {"maxheight": "13'6\""},
    }.items():
        add_bridge_road(extract, mile, **restrictions)
        extract.add_road("Bypass Road", [(mile + 1, 0), (mile + 1, 2), (mile, 2)])

    add_bridge_road(extract, LOW_DEAD_END_MILE, maxheight="11'6\"")
    extract.add_road("Island Road", [(0, 6), (2, 6)])
    return extract.write(path)


def build_trip_query(origin, destination, **parameters):
    """Return the `from` and `to` query parameters, with any others."""
    return {
        "from": f"{origin.lat},{origin.lng}",
        "to": f"{destination.lat},{destination.lng}",
        **parameters,
    }
