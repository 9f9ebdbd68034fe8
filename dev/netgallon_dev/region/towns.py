"""Towns of the fictional region and the geometry of their street grids."""

import math
from dataclasses import dataclass

STATE = "IA"
ORIGIN_LAT = 41.95
ORIGIN_LNG = -93.2
MILES_PER_DEGREE = 69.0
BLOCK_MILES = 0.125

type Point = tuple[float, float]
"""Miles east and miles north of the origin."""


@dataclass(frozen=True)
class Town:
    name: str
    postcode: str
    center: Point
    rotation_degrees: float
    radius_blocks: int
    highway_blocks: int
    """Distance from the center at which the two main streets become highways."""

    def get_point(self, column: float, row: float) -> Point:
        """Map a grid index to a point. Roads bend more with distance from the center."""
        east, north = column * BLOCK_MILES, row * BLOCK_MILES
        amplitude = min(0.07 * math.hypot(east, north), 0.4)
        east, north = (
            east + amplitude * math.sin(0.9 * north + 0.3 * east),
            north + amplitude * math.sin(0.8 * east - 0.2 * north + 1),
        )
        angle = math.radians(self.rotation_degrees)
        return (
            self.center[0] + east * math.cos(angle) - north * math.sin(angle),
            self.center[1] + east * math.sin(angle) + north * math.cos(angle),
        )


ALDER_FALLS = Town("Alder Falls", "50901", (0, 0), 8, radius_blocks=11, highway_blocks=64)
BRIARWOOD = Town("Briarwood", "50902", (40.5, 5), -14, radius_blocks=8, highway_blocks=36)
CORVIN = Town("Corvin", "50903", (-5, 43), 17, radius_blocks=7, highway_blocks=36)
DUNMORE = Town("Dunmore", "50904", (-42, -11), -6, radius_blocks=6, highway_blocks=36)
SAINT_ELWIN = Town("Saint Elwin", "50905", (38, 48), 4, radius_blocks=7, highway_blocks=36)
TOWNS = (ALDER_FALLS, BRIARWOOD, CORVIN, DUNMORE, SAINT_ELWIN)


def convert_to_lat_lng(point: Point) -> tuple[float, float]:
    miles_per_degree_lng = MILES_PER_DEGREE * math.cos(math.radians(ORIGIN_LAT))
    return (
        round(ORIGIN_LAT + point[1] / MILES_PER_DEGREE, 6),
        round(ORIGIN_LNG + point[0] / miles_per_degree_lng, 6),
    )
