from typing import Annotated, Self

from pydantic import Field, PlainValidator, WithJsonSchema, model_validator

from netgallon.core.schemas import InputModel, OutputModel
from netgallon.routing.geometry import Coordinate
from netgallon.routing.maneuvers import Maneuver
from netgallon.routing.vehicle import Truck, Vehicle


def _parse_coordinate(text: object) -> Coordinate:
    try:
        lat, lng = map(float, str(text).split(","))
    except ValueError:
        raise ValueError("Give a latitude and a longitude, separated by a comma.") from None
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise ValueError("Give a latitude from -90 to 90 and a longitude from -180 to 180.")
    return Coordinate(lat, lng)


CoordinateText = Annotated[
    Coordinate,
    PlainValidator(_parse_coordinate),
    WithJsonSchema({"type": "string", "examples": ["44.4654,-72.6874"]}),
]


class VehicleQuery(InputModel):
    """A truck's height and gross weight, or neither for a car or van."""

    height_feet: float | None = Field(None, ge=6, le=20)
    weight_pounds: int | None = Field(None, ge=2000, le=200_000)

    @model_validator(mode="after")
    def require_both_dimensions(self) -> Self:
        if (self.height_feet is None) != (self.weight_pounds is None):
            raise ValueError("Give both the truck's height and its weight.")
        return self

    @property
    def vehicle(self) -> Vehicle:
        if self.height_feet is None or self.weight_pounds is None:
            return None
        return Truck(self.height_feet, self.weight_pounds)


class TripQuery(VehicleQuery):
    origin: CoordinateText = Field(alias="from")
    destination: CoordinateText = Field(alias="to")


class RouteQuery(TripQuery):
    heading: int | None = Field(
        None, ge=0, le=360, description="Direction of travel at `from`, clockwise from north"
    )


class RouteStep(OutputModel):
    """A maneuver, and the road that follows it up to the next maneuver."""

    maneuver: Maneuver
    instruction: str
    spoken_instruction: str = Field(description="Spoken just before the maneuver")
    spoken_alert: str = Field(description="Spoken well ahead of the maneuver")
    distance_miles: float
    duration_seconds: float
    begin_shape_index: int
    end_shape_index: int


class Route(OutputModel):
    polyline: str = Field(description="Encoded polyline of precision 6")
    steps: list[RouteStep]
    distance_miles: float
    duration_seconds: int
