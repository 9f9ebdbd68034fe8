import uuid

from apiflask import APIBlueprint, EmptySchema

from netgallon.auth.access import get_current_user
from netgallon.core.paging import PageQuery
from netgallon.review import service
from netgallon.review.schemas import FlaggedPurchasePage

blueprint = APIBlueprint("review", __name__)


@blueprint.get("/flagged-purchases")
@blueprint.input(PageQuery, location="query")
@blueprint.output(FlaggedPurchasePage)
def list_flagged_purchases(query_data: PageQuery) -> FlaggedPurchasePage:
    return service.list_flagged_purchases(get_current_user(), query_data)


@blueprint.post("/transactions/<uuid:transaction_id>/review")
@blueprint.output(EmptySchema, status_code=204)
def mark_reviewed(transaction_id: uuid.UUID) -> str:
    service.mark_reviewed(get_current_user(), transaction_id)
    return ""
