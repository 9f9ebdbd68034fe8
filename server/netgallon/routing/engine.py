"""A pool of Valhalla actors over the tiles in service."""

import json
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from functools import lru_cache
from pathlib import Path
from queue import LifoQueue
from tempfile import TemporaryDirectory
from typing import Literal

from pydantic import BaseModel, TypeAdapter
from valhalla import Actor

from netgallon.routing.geometry import Coordinate
from netgallon.routing.tiles import get_tile_directory
from netgallon.routing.valhalla_config import write_valhalla_config
from netgallon.routing.vehicle import Vehicle, build_costing

ACTOR_COUNT = 4
# Without a cutoff, a location outside the data snaps to a road many miles away.
SEARCH_CUTOFF_METERS = 1000


class MissingTilesError(Exception):
    """No OpenStreetMap extract has been imported."""


class _EdgeAttributes(BaseModel):
    access_restriction: bool


class _LocatedEdge(BaseModel):
    # Only a verbose response has it.
    edge: _EdgeAttributes | None = None


class _LocateResult(BaseModel):
    edges: list[_LocatedEdge] | None


_LOCATE_RESPONSE = TypeAdapter(list[_LocateResult])


class ActorPool:
    """One thread at a time acquires an actor; concurrent calls on one crash the process."""

    def __init__(self, tile_directory: Path) -> None:
        self._tile_directory = tile_directory
        # None is a slot whose actor is not created yet. LIFO order reuses warm tile caches.
        self._slots: LifoQueue[Actor | None] = LifoQueue()
        for _ in range(ACTOR_COUNT):
            self._slots.put(None)

    @contextmanager
    def acquire_actor(self) -> Iterator[Actor]:
        actor = self._slots.get()
        try:
            actor = actor or self._create_actor()
            yield actor
        finally:
            self._slots.put(actor)

    def _create_actor(self) -> Actor:
        with TemporaryDirectory() as directory:
            config_path = Path(directory, "valhalla.json")
            write_valhalla_config(self._tile_directory, config_path)
            return Actor(config_path)


def build_location(coordinate: Coordinate) -> dict[str, float]:
    return {"lat": coordinate.lat, "lon": coordinate.lng, "search_cutoff": SEARCH_CUTOFF_METERS}


def call_valhalla(
    action: Literal["route", "locate", "matrix"], vehicle: Vehicle, request: Mapping[str, object]
) -> str:
    """Return Valhalla's JSON response, with distances in miles."""
    tile_directory = get_tile_directory()
    if tile_directory is None:
        raise MissingTilesError("data_dir holds no routing tiles")
    request_json = json.dumps({**request, **build_costing(vehicle), "units": "miles"})
    with _get_actor_pool(tile_directory).acquire_actor() as actor:
        response_json: str = getattr(actor, action)(request_json)
    return response_json


def check_road_coverage(coordinates: list[Coordinate], vehicle: Vehicle) -> list[bool]:
    """Return, for each coordinate, whether a road open to `vehicle` is within the cutoff."""
    return [bool(edges) for edges in _locate_edges(coordinates, vehicle, is_verbose=False)]


def is_on_restricted_road(coordinate: Coordinate, vehicle: Vehicle) -> bool:
    """Return whether the road that `coordinate` snaps to has a limit, such as a clearance."""
    (edges,) = _locate_edges([coordinate], vehicle, is_verbose=True)
    return any(located.edge and located.edge.access_restriction for located in edges)


def _locate_edges(
    coordinates: list[Coordinate], vehicle: Vehicle, *, is_verbose: bool
) -> list[list[_LocatedEdge]]:
    request = {"locations": list(map(build_location, coordinates)), "verbose": is_verbose}
    try:
        response_json = call_valhalla("locate", vehicle, request)
    except MissingTilesError:
        return [[] for _ in coordinates]
    return [result.edges or [] for result in _LOCATE_RESPONSE.validate_json(response_json)]


@lru_cache(maxsize=1)
def _get_actor_pool(tile_directory: Path) -> ActorPool:
    """An import changes `tile_directory`, which evicts the pool of the previous tiles."""
    return ActorPool(tile_directory)
