"""Houses and fuel stations of the fictional region, as tagged points."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import cycle
from random import Random

from netgallon_dev.region.roads import GridLine, list_grid_lines, list_highways
from netgallon_dev.region.towns import ALDER_FALLS, STATE, TOWNS, Point, Town

SETBACK_BLOCKS = 0.1
SETBACK_MILES = 0.012
LOW_BRIDGE_STATION_NAME = "Old Mill Fuel"
OUTDATED_PRICE_STATION_NAME = "Hilltop Gas & Grocery"
UNPRICED_STATION_NAME = "Sawyer's Garage"

BRANDS = (
    "Bluestem Fuel",
    "Redwing Express",
    "Tallgrass Market",
    "Copperline",
    "Meadowlark Mart",
    "Northgate Gas",
    "Fieldstone Fuel",
    "Juniper Stop",
    "Amberway",
    "Kestrel Petroleum",
    "Windrow Co-op",
)
TRUCK_STOP_BRANDS = ("Longhaul Travel Center", "Ironhorse Truck Plaza", "Big Bison Travel Stop")
OPENING_HOURS = (
    "24/7",
    "05:00-23:00",
    "24/7",
    "Mo-Sa 05:00-22:00; Su 07:00-21:00",
    "Mo-Sa 05:00-02:00",
    "06:00-22:00",
)
STATION_TAG_PROBABILITIES = {
    ("toilets", "yes"): 0.85,
    ("shop", "convenience"): 0.8,
    ("compressed_air", "yes"): 0.6,
    ("atm", "yes"): 0.5,
    ("fast_food", "yes"): 0.35,
    ("car_wash", "yes"): 0.3,
    ("fuel:adblue", "yes"): 0.25,
    ("service:vehicle:car_repair", "yes"): 0.12,
}
TRUCK_STOP_TAGS = {
    "opening_hours": "24/7",
    "shop": "convenience",
    **dict.fromkeys(("hgv", "fuel:adblue", "parking:hgv", "shower", "toilets", "fast_food"), "yes"),
}

# Each entry is a road name, a position along it in blocks, and a name or None for a brand.
MAIN_TOWN_STATIONS = (
    ("Main Street", 3.4, None),
    ("Main Street", -9.5, None),
    ("Main Street", 27.5, TRUCK_STOP_BRANDS[0]),
    ("Main Street", -41.5, None),
    ("Main Street", 55.5, None),
    ("Central Avenue", -12.5, None),
    ("Central Avenue", 38.5, TRUCK_STOP_BRANDS[1]),
    ("Central Avenue", -46.5, None),
    ("Church Street", -6.5, None),
    ("Mill Road", 8.5, LOW_BRIDGE_STATION_NAME),
    ("Ridge Road", -24.5, OUTDATED_PRICE_STATION_NAME),
    ("Sawyer Road", -22.5, UNPRICED_STATION_NAME),
    ("Airport Road", 22.5, None),
    ("Lakeview Road", 26.5, None),
)
OTHER_TOWN_STATIONS = (
    ("Main Street", 2.5, None),
    ("Main Street", -7.5, None),
    ("Main Street", -27.5, TRUCK_STOP_BRANDS[2]),
    ("Main Street", 24.5, None),
    ("Central Avenue", 11.5, None),
    ("Central Avenue", -22.5, None),
    ("Chestnut Street", 6.5, None),
    ("Ridge Road", -12.5, None),
)
HIGHWAY_STATION_POINT_INDEXES = (35, 80, 120, 160)


@dataclass(frozen=True)
class Site:
    point: Point
    tags: dict[str, str]


def _build_address_tags(town: Town, street: str, house_number: int) -> dict[str, str]:
    return {
        "addr:housenumber": str(house_number),
        "addr:street": street,
        "addr:city": town.name,
        "addr:state": STATE,
        "addr:postcode": town.postcode,
    }


def _build_grid_site(town: Town, line: GridLine, position: float, is_odd: bool = False) -> Site:
    return Site(
        line.get_point(town, position, -SETBACK_BLOCKS if is_odd else SETBACK_BLOCKS),
        _build_address_tags(town, line.name, line.get_house_number(position) + is_odd),
    )


def generate_houses() -> Iterator[Site]:
    for town in TOWNS:
        for line in list_grid_lines(town):
            if abs(line.index) > town.radius_blocks:
                continue
            first_block = max(line.start, -town.radius_blocks)
            for block in range(first_block, min(line.end, town.radius_blocks)):
                yield _build_grid_site(town, line, block + 0.2)
                yield _build_grid_site(town, line, block + 0.7, is_odd=True)


def _build_station(site: Site, name: str, random: Random) -> Site:
    tags = {"amenity": "fuel", "name": name, "opening_hours": random.choice(OPENING_HOURS)}
    for (key, value), probability in STATION_TAG_PROBABILITIES.items():
        if random.random() < probability:
            tags[key] = value
    if name in TRUCK_STOP_BRANDS:
        tags |= TRUCK_STOP_TAGS | {"weighbridge": random.choice(("yes", "yes", "no"))}
    return Site(site.point, site.tags | tags)


def _find_nearest_town(point: Point) -> Town:
    return min(TOWNS, key=lambda town: math.dist(town.center, point))


def generate_stations() -> Iterator[Site]:
    random = Random("stations")
    brands, truck_stop_brands = cycle(BRANDS), cycle(TRUCK_STOP_BRANDS)
    for town in TOWNS:
        lines = {line.name: line for line in list_grid_lines(town)}
        stations = MAIN_TOWN_STATIONS if town == ALDER_FALLS else OTHER_TOWN_STATIONS
        for road_name, position, name in stations:
            site = _build_grid_site(town, lines[road_name], position)
            yield _build_station(site, name or next(brands), random)
    for highway in list_highways():
        names = (brands, truck_stop_brands) * 2
        for index, name_cycle in zip(HIGHWAY_STATION_POINT_INDEXES, names, strict=True):
            east, north = highway.points[index]
            point = (east + SETBACK_MILES, north + SETBACK_MILES)
            address = _build_address_tags(_find_nearest_town(point), highway.name, index * 110)
            yield _build_station(Site(point, address), next(name_cycle), random)
