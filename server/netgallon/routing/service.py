"""Turn-by-turn routes."""

from pydantic import BaseModel
from valhalla import ValhallaError

from netgallon.core.errors import InvalidInputError
from netgallon.routing.engine import (
    MissingTilesError,
    build_location,
    call_valhalla,
    check_road_coverage,
    is_on_restricted_road,
)
from netgallon.routing.geometry import Coordinate
from netgallon.routing.maneuvers import get_maneuver
from netgallon.routing.schemas import Route, RouteStep
from netgallon.routing.vehicle import Vehicle

# Valhalla's codes for: distance over the limit, no road near a location, and no path.
NO_ROUTE_ERROR_CODES = {154, 171, 442}
# Valhalla's default, bidirectional search ignores the limits of the destination's road segment.
# A departure time selects its slower forward search, which applies them. Any time serves, because
# the tiles have no traffic and no time zones.
FORWARD_SEARCH_OPTIONS = {"date_time": {"type": 1, "value": "2027-01-06T12:00"}}


class _Maneuver(BaseModel):
    type: int
    instruction: str
    verbal_pre_transition_instruction: str | None = None
    verbal_transition_alert_instruction: str | None = None
    length: float
    time: float
    begin_shape_index: int
    end_shape_index: int


class _Leg(BaseModel):
    shape: str
    maneuvers: list[_Maneuver]


class _Trip(BaseModel):
    legs: tuple[_Leg]


class _RouteResponse(BaseModel):
    trip: _Trip


def compute_route(
    origin: Coordinate, destination: Coordinate, vehicle: Vehicle, heading: int | None = None
) -> Route:
    """Return the fastest route, or raise a refusal that says why there is none."""
    route = find_route(origin, destination, vehicle, heading)
    if route is None and heading is not None:
        # No road near the origin need run in that direction, as in a parking lot.
        route = find_route(origin, destination, vehicle)
    if route is None:
        raise _diagnose_missing_route(origin, destination, vehicle)
    return route


def find_route(
    origin: Coordinate, destination: Coordinate, vehicle: Vehicle, heading: int | None = None
) -> Route | None:
    origin_location = build_location(origin)
    if heading is not None:
        origin_location["heading"] = heading
    request: dict[str, object] = {
        "locations": [origin_location, build_location(destination)],
        "language": "en-US",
    }
    if vehicle is not None and is_on_restricted_road(destination, vehicle):
        request |= FORWARD_SEARCH_OPTIONS
    try:
        response_json = call_valhalla("route", vehicle, request)
    except MissingTilesError:
        return None
    except ValhallaError as error:
        if error.code in NO_ROUTE_ERROR_CODES:
            return None
        raise
    (leg,) = _RouteResponse.model_validate_json(response_json).trip.legs
    return Route(
        polyline=leg.shape,
        steps=[_build_step(maneuver) for maneuver in leg.maneuvers],
        distance_miles=round(sum(maneuver.length for maneuver in leg.maneuvers), 2),
        duration_seconds=round(sum(maneuver.time for maneuver in leg.maneuvers)),
    )


def _build_step(maneuver: _Maneuver) -> RouteStep:
    spoken_instruction = maneuver.verbal_pre_transition_instruction or maneuver.instruction
    return RouteStep(
        maneuver=get_maneuver(maneuver.type),
        instruction=maneuver.instruction.removesuffix("."),
        spoken_instruction=spoken_instruction,
        spoken_alert=maneuver.verbal_transition_alert_instruction or spoken_instruction,
        distance_miles=maneuver.length,
        duration_seconds=maneuver.time,
        begin_shape_index=maneuver.begin_shape_index,
        end_shape_index=maneuver.end_shape_index,
    )


def _diagnose_missing_route(
    origin: Coordinate, destination: Coordinate, vehicle: Vehicle
) -> InvalidInputError:
    message = f"no route from origin={origin} to destination={destination} for vehicle={vehicle}"
    has_origin, has_destination = check_road_coverage([origin, destination], None)
    if not (has_origin and has_destination):
        subject = "This destination" if has_origin else "Your starting point"
        reason = f"{subject} is outside the area where we have road data."
        return InvalidInputError(message, code="outside_road_data", reason=reason)
    if vehicle is not None and find_route(origin, destination, None):
        reason = "Every road there has a height, weight or truck limit that rules out this truck."
        return InvalidInputError(message, code="no_truck_route", reason=reason)
    reason = "No road connects your starting point with this destination."
    return InvalidInputError(message, code="no_route", reason=reason)
