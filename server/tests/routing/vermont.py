"""Locations in and near the northern Vermont extract."""

from netgallon.routing.geometry import Coordinate

STOWE = Coordinate(44.4654, -72.6874)
ST_JOHNSBURY = Coordinate(44.4192, -72.0151)
BURLINGTON = Coordinate(44.4759, -73.2121)
