"""The issuer's card webhook. The app's card routes are in card_controls."""

from apiflask import APIBlueprint, EmptySchema

from netgallon.auth.access import Access, require_access
from netgallon.cards import fulfillment
from netgallon.cards.schemas import IssuerCardEvent

blueprint = APIBlueprint("issuer_cards", __name__)


@blueprint.post("/issuer/card-events")
@require_access(Access.ISSUER)
@blueprint.input(IssuerCardEvent)
@blueprint.output(EmptySchema, status_code=204)
def receive_card_event(json_data: IssuerCardEvent) -> str:
    fulfillment.process_card_event(json_data)
    return ""
