"""The vehicle that a route is computed for."""

from dataclasses import dataclass

METERS_PER_FOOT = 0.3048
POUNDS_PER_SHORT_TON = 2000


@dataclass(frozen=True)
class Truck:
    height_feet: float
    weight_pounds: int


type Vehicle = Truck | None
"""None is a car or van."""


def build_costing(vehicle: Vehicle) -> dict[str, object]:
    """Return the costing fields of a Valhalla request."""
    if vehicle is None:
        return {"costing": "auto"}
    dimensions = {
        # Tiles store clearances in whole centimeters. Unrounded, a 13 ft 6 in truck would be
        # refused under a 13 ft 6 in clearance.
        "height": round(vehicle.height_feet * METERS_PER_FOOT, 2),
        # Valhalla documents metric tons, but stores limits tagged in "st" or "lbs" as short tons.
        # Metric tons would let a truck cross a US bridge at 110% of its limit.
        "weight": vehicle.weight_pounds / POUNDS_PER_SHORT_TON,
    }
    return {"costing": "truck", "costing_options": {"truck": dimensions}}
