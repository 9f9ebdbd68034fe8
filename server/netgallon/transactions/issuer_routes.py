"""The issuer's purchase webhooks."""

from collections.abc import Callable

from apiflask import APIBlueprint, EmptySchema

from netgallon.auth.access import Access, require_access
from netgallon.core.database import db
from netgallon.core.webhooks import record_webhook_event
from netgallon.transactions import authorization, posting
from netgallon.transactions.issuer_schemas import (
    AuthorizationDecision,
    AuthorizationRequest,
    CaptureEvent,
    IssuerEvent,
    RefundEvent,
    ReversalEvent,
)

blueprint = APIBlueprint("issuer_purchases", __name__, url_prefix="/issuer")


@blueprint.post("/authorizations")
@require_access(Access.ISSUER)
@blueprint.input(AuthorizationRequest)
@blueprint.output(AuthorizationDecision)
def authorize_purchase(json_data: AuthorizationRequest) -> AuthorizationDecision:
    return authorization.authorize_purchase(json_data)


@blueprint.post("/captures")
@require_access(Access.ISSUER)
@blueprint.input(CaptureEvent)
@blueprint.output(EmptySchema, status_code=204)
def capture_purchase(json_data: CaptureEvent) -> str:
    _apply_event_once(posting.capture_purchase, json_data)
    return ""


@blueprint.post("/reversals")
@require_access(Access.ISSUER)
@blueprint.input(ReversalEvent)
@blueprint.output(EmptySchema, status_code=204)
def reverse_authorization(json_data: ReversalEvent) -> str:
    _apply_event_once(authorization.reverse_authorization, json_data)
    return ""


@blueprint.post("/refunds")
@require_access(Access.ISSUER)
@blueprint.input(RefundEvent)
@blueprint.output(EmptySchema, status_code=204)
def refund_purchase(json_data: RefundEvent) -> str:
    _apply_event_once(posting.refund_purchase, json_data)
    return ""


def _apply_event_once[Event: IssuerEvent](apply: Callable[[Event], None], event: Event) -> None:
    if record_webhook_event("issuer", event.event_id):
        apply(event)
    db.session.commit()
