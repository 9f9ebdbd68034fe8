import uuid
from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import Field, WithJsonSchema, model_validator

from netgallon.core.fuels import Fuel
from netgallon.core.paging import PageModel, PageQuery
from netgallon.core.schemas import (
    CommaSeparated,
    InputModel,
    Latitude,
    Longitude,
    Money,
    OutputModel,
    Timestamp,
    UnitPrice,
)
from netgallon.routing.geometry import Coordinate
from netgallon.routing.schemas import CoordinateText, VehicleQuery
from netgallon.stations.models import Amenity

_AMENITY_PATTERN = f"({'|'.join(Amenity)})"

AmenityList = Annotated[
    list[Amenity],
    Field(max_length=len(Amenity)),
    CommaSeparated,
    WithJsonSchema({"type": "string", "pattern": f"^{_AMENITY_PATTERN}(,{_AMENITY_PATTERN})*$"}),
]


class StationFilterQuery(VehicleQuery):
    fuel: Fuel = Fuel.DIESEL
    amenities: AmenityList = Field(
        default_factory=list, description="Separated by commas. A station must have all of them."
    )


class StationSearchQuery(StationFilterQuery, PageQuery):
    lat: Latitude
    lng: Longitude
    radius_miles: float = Field(default=10, ge=1, le=50)
    origin: CoordinateText | None = Field(
        default=None, alias="from", description="Adds each item's tripDistance from here."
    )
    sort: Literal["netPrice", "totalCost"] = Field(
        default="netPrice", description="totalCost needs gallons and mpg, and has one page."
    )
    gallons: Decimal | None = Field(default=None, ge=1, le=1000, decimal_places=3)
    mpg: Decimal | None = Field(default=None, ge=1, le=150, decimal_places=3)

    @model_validator(mode="after")
    def check_total_cost_parameters(self) -> Self:
        if self.sort == "totalCost" and not (self.gallons and self.mpg):
            raise ValueError("Give the gallons and the miles per gallon to sort by total cost.")
        if self.sort == "totalCost" and self.cursor:
            raise ValueError("The total cost list has no further pages.")
        return self

    @property
    def center(self) -> Coordinate:
        return Coordinate(self.lat, self.lng)


class Price(OutputModel):
    posted: UnitPrice
    discount: UnitPrice
    net: UnitPrice
    observed_at: Timestamp
    is_outdated: bool


class StationPrice(Price):
    fuel: Fuel


class TripDistance(OutputModel):
    """The distance by road, or the direct distance where no road route is known."""

    miles: float
    duration_seconds: int | None
    is_direct: bool


class Detour(OutputModel):
    miles: float
    minutes: int
    is_direct: bool


class StationSummary(OutputModel):
    id: uuid.UUID
    name: str
    address: str | None
    lat: float
    lng: float
    amenities: list[Amenity]


class StationItem(StationSummary):
    distance_miles: float
    is_open: bool | None
    price: Price | None
    trip_distance: TripDistance | None = None
    total_cost: Money | None = None
    detour: Detour | None = None
    saving_against_nearest: Money | None = None


class StationList(PageModel[StationItem]):
    total_count: int = Field(description="The number of matching stations on all pages.")


class StationOpenStatus(OutputModel):
    is_open: bool
    changes_at: Timestamp | None


class StationDetail(StationSummary):
    accepts: bool
    time_zone: str
    hours: str | None
    open_status: StationOpenStatus | None
    is_flagged: bool
    prices: list[StationPrice]


class LocationReportInput(InputModel):
    """`lat` and `lng` are the reporter's position."""

    lat: Latitude | None = None
    lng: Longitude | None = None
    note: str = Field(default="", max_length=500)

    @model_validator(mode="after")
    def require_complete_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("Send both the latitude and the longitude, or neither.")
        return self


class LocationReportReceipt(OutputModel):
    id: uuid.UUID
    at: Timestamp
