"""Scopes partition the search keys, so that a query reads a bounded number of them.

A common prefix such as "main" or "shell" has more matches than a request can rank. A query
therefore reads the first few in each grid cell around the user and in the whole country.
"""

import math

from netgallon.geocoding.models import PlaceKind

GLOBAL_SCOPE = 0
TOWN_SCOPE = 1
SMALL_CELLS_PER_DEGREE = 8
LARGE_CELLS_PER_DEGREE = 1

GLOBAL_KEY_LIMIT = 100
TOWN_KEY_LIMIT = 80
SMALL_CELL_KEY_LIMIT = 25
LARGE_CELL_KEY_LIMIT = 50


def _get_cell_scope(lat: float, lng: float, cells_per_degree: int) -> int:
    row = math.floor((lat + 100) * cells_per_degree)
    column = math.floor((lng + 200) * cells_per_degree)
    return cells_per_degree * 100_000_000 + row * 10_000 + column


def list_place_scopes(kind: PlaceKind, lat: float, lng: float) -> list[int]:
    return [
        GLOBAL_SCOPE,
        _get_cell_scope(lat, lng, SMALL_CELLS_PER_DEGREE),
        _get_cell_scope(lat, lng, LARGE_CELLS_PER_DEGREE),
        *([TOWN_SCOPE] if kind is PlaceKind.TOWN else []),
    ]


def get_key_limits_by_scope(bias: tuple[float, float] | None) -> dict[int, int]:
    """Return the scopes to search from the position `bias`, and the keys to read in each."""
    limits = {GLOBAL_SCOPE: GLOBAL_KEY_LIMIT, TOWN_SCOPE: TOWN_KEY_LIMIT}
    if bias is None:
        return limits
    for cells_per_degree, cell_offsets, limit in (
        (SMALL_CELLS_PER_DEGREE, (-1, 0, 1), SMALL_CELL_KEY_LIMIT),
        (LARGE_CELLS_PER_DEGREE, (-0.5, 0.5), LARGE_CELL_KEY_LIMIT),
    ):
        for lat_offset in cell_offsets:
            for lng_offset in cell_offsets:
                lat = bias[0] + lat_offset / cells_per_degree
                lng = bias[1] + lng_offset / cells_per_degree
                limits[_get_cell_scope(lat, lng, cells_per_degree)] = limit
    return limits
