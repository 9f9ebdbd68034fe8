"""Streets, county roads and highways of the fictional region.

Roads that have a point in common are connected there.
"""

import math
from collections.abc import Iterator
from dataclasses import dataclass, field
from random import Random

from netgallon_dev.region.towns import (
    ALDER_FALLS,
    BRIARWOOD,
    CORVIN,
    DUNMORE,
    SAINT_ELWIN,
    TOWNS,
    Point,
    Town,
)

NORTH_STREETS = "Maple Oak Cedar Walnut Church Prairie Linden Orchard Summit Hawthorn Juniper"
SOUTH_STREETS = "Market Depot Water Elm Chestnut Foundry Willow Garden Sycamore Aspen Laurel"
EAST_AVENUES = "1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th"
WEST_AVENUES = "Adams Bluff College Harvest Franklin Grant Highland Lincoln Meadow Park Union"
COUNTY_ROADS_BY_ROW = {16: "Mill", 32: "Ridge", 52: "Quarry", -16: "Creamery", -32: "Airport"}
COUNTY_ROADS_BY_COLUMN = {16: "Fairground", 32: "Lakeview", 52: "Granary", -16: "Sawyer"}
COUNTY_ROADS_BY_COLUMN |= {-32: "Timber", -52: "Heron"}
ONE_WAY_DIRECTIONS = {"Maple Street": "yes", "Market Street": "-1"}
ARTERIAL_INDEX = 5

LOW_BRIDGE_ROW = 16
LOW_BRIDGE_COLUMNS = (7, 8)
LOW_BRIDGE_CLEARANCE = "10'6\""

HIGHWAY_POINT_COUNT = 200
EAST, WEST, NORTH, SOUTH = (1, 0), (-1, 0), (0, 1), (0, -1)


@dataclass(frozen=True)
class Road:
    name: str
    road_class: str
    points: list[Point]
    extra_tags: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class GridLine:
    """A road along one row (east-west) or one column (north-south) of a town's grid."""

    name: str
    road_class: str
    is_row: bool
    index: int
    start: int
    end: int

    def get_point(self, town: Town, position: float, offset: float = 0) -> Point:
        """Return the point at `position` along the line, `offset` blocks beside it."""
        if self.is_row:
            return town.get_point(position, self.index + offset)
        return town.get_point(self.index + offset, position)

    def get_house_number(self, position: float) -> int:
        """Return an even number that grows by 100 with each block from the line's start."""
        return 100 + 2 * round((position - self.start) * 50)


def list_grid_lines(town: Town) -> list[GridLine]:
    extent = town.highway_blocks
    return [
        GridLine("Main Street", "primary", True, 0, -extent, extent),
        GridLine("Central Avenue", "primary", False, 0, -extent, extent),
        *_generate_streets(town),
        *_generate_county_roads(town),
    ]


def _generate_streets(town: Town) -> Iterator[GridLine]:
    random = Random(town.name)
    for names, suffix, is_row, sign in (
        (NORTH_STREETS, "Street", True, 1),
        (SOUTH_STREETS, "Street", True, -1),
        (EAST_AVENUES, "Avenue", False, 1),
        (WEST_AVENUES, "Avenue", False, -1),
    ):
        for distance, name in enumerate(names.split()[: town.radius_blocks], start=1):
            half_length = round(math.sqrt((town.radius_blocks + 1) ** 2 - distance**2))
            start, end = -half_length + random.randint(0, 2), half_length - random.randint(0, 2)
            road_class = "residential"
            if distance == ARTERIAL_INDEX:
                start, end, road_class = -16, 16, "secondary"
            if distance == 1:
                start, end = 1 - town.radius_blocks, town.radius_blocks - 1
            yield GridLine(f"{name} {suffix}", road_class, is_row, sign * distance, start, end)


def _generate_county_roads(town: Town) -> Iterator[GridLine]:
    random = Random(town.postcode)
    for names, is_row in ((COUNTY_ROADS_BY_ROW, True), (COUNTY_ROADS_BY_COLUMN, False)):
        for index, name in names.items():
            if abs(index) < town.highway_blocks:
                extents = [extent for extent in (32, 36, 52, 60) if extent <= town.highway_blocks]
                start, end = -random.choice(extents), random.choice(extents)
                yield GridLine(f"{name} Road", "tertiary", is_row, index, start, end)


def _generate_grid_roads(town: Town) -> Iterator[Road]:
    for line in list_grid_lines(town):
        sections: list[tuple[int, int, dict[str, str]]] = [(line.start, line.end, {})]
        if line.name in ONE_WAY_DIRECTIONS:
            sections = [(line.start, line.end, {"oneway": ONE_WAY_DIRECTIONS[line.name]})]
        if town == ALDER_FALLS and line.is_row and line.index == LOW_BRIDGE_ROW:
            entry, exit_ = LOW_BRIDGE_COLUMNS
            bridge_tags = {"bridge": "covered", "maxheight": LOW_BRIDGE_CLEARANCE}
            sections = [(line.start, entry, {}), (entry, exit_, bridge_tags), (exit_, line.end, {})]
        for start, end, tags in sections:
            points = [line.get_point(town, position) for position in range(start, end + 1)]
            yield Road(line.name, line.road_class, points, tags)


def _build_highway(
    name: str, ref: str, start: tuple[Town, tuple[int, int]], end: tuple[Town, tuple[int, int]]
) -> Road:
    """Connect the ends of two towns' main streets with a curved road."""
    first, last = (
        town.get_point(column * town.highway_blocks, row * town.highway_blocks)
        for town, (column, row) in (start, end)
    )
    east, north = last[0] - first[0], last[1] - first[1]
    phase = Random(name).uniform(0, math.tau)
    points = [first]
    for step in range(1, HIGHWAY_POINT_COUNT):
        fraction = step / HIGHWAY_POINT_COUNT
        bend = math.sin(math.pi * fraction) ** 2 * (
            0.08 * math.sin(7 * fraction + phase) + 0.02 * math.sin(23 * fraction)
        )
        points.append(
            (first[0] + east * fraction - north * bend, first[1] + north * fraction + east * bend)
        )
    return Road(name, "trunk", [*points, last], {"ref": ref, "maxspeed": "65 mph"})


def list_highways() -> list[Road]:
    return [
        _build_highway("Prairie Highway", "IA 418", (ALDER_FALLS, EAST), (BRIARWOOD, WEST)),
        _build_highway("Northland Highway", "IA 427", (ALDER_FALLS, NORTH), (CORVIN, SOUTH)),
        _build_highway("Pioneer Highway", "IA 418", (DUNMORE, EAST), (ALDER_FALLS, WEST)),
        _build_highway("Valley Highway", "IA 463", (BRIARWOOD, NORTH), (SAINT_ELWIN, SOUTH)),
        _build_highway("Lakes Highway", "IA 436", (CORVIN, EAST), (SAINT_ELWIN, WEST)),
    ]


def list_roads() -> list[Road]:
    return [*(road for town in TOWNS for road in _generate_grid_roads(town)), *list_highways()]
