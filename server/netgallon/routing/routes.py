from apiflask import APIBlueprint

from netgallon.auth.access import Access, require_access
from netgallon.routing.schemas import Route, RouteQuery
from netgallon.routing.service import compute_route

blueprint = APIBlueprint("routing", __name__)


@blueprint.get("/route")
@require_access(Access.MEMBER)
@blueprint.input(RouteQuery, location="query")
@blueprint.output(Route)
def get_route(query_data: RouteQuery) -> Route:
    """Get turn-by-turn directions.

    Answers 422 with the code `outside_road_data`, `no_truck_route` or `no_route`.
    """
    return compute_route(
        query_data.origin, query_data.destination, query_data.vehicle, query_data.heading
    )
