import uuid

from apiflask import APIBlueprint
from flask import Response

from netgallon.auth.access import Access, get_current_user, require_access
from netgallon.core.rate_limits import limiter
from netgallon.stations import along_route, reports, service, total_cost
from netgallon.stations.along_route_schemas import AlongRouteQuery, StationsAlongRoute
from netgallon.stations.schemas import (
    LocationReportInput,
    LocationReportReceipt,
    StationDetail,
    StationList,
    StationSearchQuery,
)

REPORT_RATE_LIMIT = "20 per hour"

blueprint = APIBlueprint("stations", __name__)


@blueprint.get("/stations")
@require_access(Access.MEMBER)
@blueprint.input(StationSearchQuery, location="query")
@blueprint.output(StationList)
def list_stations(query_data: StationSearchQuery) -> Response:
    """List the accepting stations within a radius, by net price or by total cost."""
    if query_data.sort == "totalCost" and query_data.gallons and query_data.mpg:
        stations = total_cost.list_stations_by_total_cost(
            query_data, query_data.gallons, query_data.mpg
        )
    else:
        stations = service.list_stations(query_data)
    # Serializes in one pass; returning the model would build dictionaries and then encode them.
    return Response(stations.model_dump_json(by_alias=True), mimetype="application/json")


@blueprint.get("/stations/along-route")
@require_access(Access.MEMBER)
@blueprint.input(AlongRouteQuery, location="query")
@blueprint.output(StationsAlongRoute)
def list_stations_along_route(query_data: AlongRouteQuery) -> StationsAlongRoute:
    """List the accepting stations ahead on a route. Answers 422 as /route does."""
    return along_route.list_stations_along_route(query_data)


@blueprint.get("/stations/<uuid:station_id>")
@require_access(Access.MEMBER)
@blueprint.output(StationDetail)
def get_station(station_id: uuid.UUID) -> StationDetail:
    return service.get_station_detail(station_id)


@blueprint.post("/stations/<uuid:station_id>/location-reports")
@require_access(Access.MEMBER)
@limiter.limit(REPORT_RATE_LIMIT, key_func=lambda: str(get_current_user().id))
@blueprint.input(LocationReportInput)
@blueprint.output(LocationReportReceipt, status_code=201)
def create_location_report(
    station_id: uuid.UUID, json_data: LocationReportInput
) -> LocationReportReceipt:
    report = reports.create_location_report(station_id, get_current_user(), json_data)
    return LocationReportReceipt.model_validate(report)
