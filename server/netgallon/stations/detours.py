"""The extra driving that a stop at a station adds to a trip."""

from collections.abc import Sequence
from dataclasses import dataclass

from netgallon.routing.geometry import Coordinate
from netgallon.routing.matrix import measure_return_distances, measure_road_distances
from netgallon.routing.vehicle import Vehicle
from netgallon.stations.schemas import Detour, StationItem


@dataclass(frozen=True)
class Stop:
    miles_from_origin: float
    detour: Detour


def measure_stops(
    items: Sequence[StationItem], origin: Coordinate, destination: Coordinate, vehicle: Vehicle
) -> list[Stop | None]:
    """Compare the drive through each station with the drive without it, in two matrix calls.

    With `destination` equal to `origin`, the detour is the round trip. The result is None for a
    station that `vehicle` cannot both reach and leave.
    """
    coordinates = [Coordinate(item.lat, item.lng) for item in items]
    baseline, *outbound_legs = measure_road_distances(origin, [destination, *coordinates], vehicle)
    return_legs = measure_return_distances(coordinates, destination, vehicle)
    stops: list[Stop | None] = []
    for outbound, inbound in zip(outbound_legs, return_legs, strict=True):
        if baseline is None or outbound is None or inbound is None:
            stops.append(None)
            continue
        # The baseline is the fastest drive, not the shortest, so a difference can be negative.
        miles = max(0, outbound.miles + inbound.miles - baseline.miles)
        seconds = max(0, outbound.seconds + inbound.seconds - baseline.seconds)
        detour = Detour(miles=round(miles, 1), minutes=round(seconds / 60), is_direct=False)
        stops.append(Stop(outbound.miles, detour))
    return stops
