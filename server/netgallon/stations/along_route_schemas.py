from pydantic import Field

from netgallon.core.schemas import OutputModel
from netgallon.routing.schemas import TripQuery
from netgallon.stations.schemas import StationFilterQuery, StationItem


class AlongRouteQuery(StationFilterQuery, TripQuery):
    pass


class StationAhead(StationItem):
    miles_ahead: float = Field(description="The road distance from the route's origin.")


class StationsAlongRoute(OutputModel):
    items: list[StationAhead]
    polyline: str = Field(description="The whole route, as an encoded polyline of precision 6.")
    route_distance_miles: float
    searched_miles: float = Field(description="The length of route, from its origin, searched.")
