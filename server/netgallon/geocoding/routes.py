from apiflask import APIBlueprint

from netgallon.auth.access import Access, require_access
from netgallon.geocoding import service
from netgallon.geocoding.schemas import GeocodeQuery, GeocodeResultList

blueprint = APIBlueprint("geocoding", __name__)


@blueprint.get("/geocode")
@require_access(Access.MEMBER)
@blueprint.input(GeocodeQuery, location="query")
@blueprint.output(GeocodeResultList)
def search_places(query_data: GeocodeQuery) -> GeocodeResultList:
    """Search addresses, streets, towns, ZIP codes and stations, nearest to lat and lng first."""
    return GeocodeResultList(items=service.search_places(query_data.q, query_data.bias))
