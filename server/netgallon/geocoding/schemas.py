from typing import Annotated, Self

from pydantic import Field, model_validator

from netgallon.core.schemas import InputModel, Latitude, Longitude, OutputModel
from netgallon.geocoding.models import PlaceKind


class GeocodeQuery(InputModel):
    q: Annotated[str, Field(min_length=1, max_length=200)]
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("Give both lat and lng, or neither.")
        return self

    @property
    def bias(self) -> tuple[float, float] | None:
        return None if self.lat is None or self.lng is None else (self.lat, self.lng)


class GeocodeResult(OutputModel):
    label: str = Field(description="The title and the subtitle on one line.")
    title: str
    subtitle: str
    kind: PlaceKind
    lat: float
    lng: float


class GeocodeResultList(OutputModel):
    items: list[GeocodeResult]
    next_cursor: None = None
