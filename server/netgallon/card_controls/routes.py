import uuid

from apiflask import APIBlueprint

from netgallon.auth.access import Access, get_current_fleet, get_current_user, require_access
from netgallon.card_controls import overrides, views
from netgallon.card_controls.limit_preview import preview_limits
from netgallon.card_controls.schemas import (
    CardDetail,
    CardHistoryPage,
    CardOrderOptions,
    CardPage,
    CardSummary,
    DriverCard,
    LimitOverrideDetail,
    LimitOverridePage,
    LimitOverrideQuery,
    LimitOverrideRequest,
    LimitPreview,
    LimitPreviewQuery,
)
from netgallon.cards import history, orders, queries, service
from netgallon.cards.schemas import (
    CardLimitsUpdate,
    CardQuery,
    NewCardRequest,
    ReplacementRequest,
)
from netgallon.core.idempotency import Idempotency, require_idempotency_key
from netgallon.core.paging import PageQuery

blueprint = APIBlueprint("cards", __name__)


@blueprint.get("/cards")
@blueprint.input(CardQuery, location="query")
@blueprint.output(CardPage)
def list_cards(query_data: CardQuery) -> CardPage:
    fleet = get_current_fleet()
    return views.build_card_page(fleet, queries.list_cards(fleet, query_data))


@blueprint.post("/cards")
@blueprint.input(NewCardRequest)
@blueprint.output(CardDetail, status_code=201)
@require_idempotency_key
def order_card(json_data: NewCardRequest, idempotency: Idempotency) -> CardDetail:
    fleet = get_current_fleet()
    card = orders.order_card(fleet, get_current_user(), json_data, idempotency)
    return views.build_card_detail(fleet, card)


@blueprint.get("/cards/order-options")
@blueprint.output(CardOrderOptions)
def get_order_options() -> CardOrderOptions:
    return views.build_order_options(get_current_fleet())


@blueprint.get("/cards/<uuid:card_id>")
@blueprint.output(CardDetail)
def get_card(card_id: uuid.UUID) -> CardDetail:
    fleet = get_current_fleet()
    return views.build_card_detail(fleet, queries.get_card(fleet, card_id))


@blueprint.get("/cards/<uuid:card_id>/history")
@blueprint.input(PageQuery, location="query")
@blueprint.output(CardHistoryPage)
def list_card_history(card_id: uuid.UUID, query_data: PageQuery) -> CardHistoryPage:
    card = queries.get_card(get_current_fleet(), card_id)
    return CardHistoryPage.model_validate(history.list_events(card, query_data))


@blueprint.post("/cards/<uuid:card_id>/disable")
@blueprint.output(CardDetail)
def disable_card(card_id: uuid.UUID) -> CardDetail:
    fleet = get_current_fleet()
    return views.build_card_detail(fleet, service.disable_card(fleet, get_current_user(), card_id))


@blueprint.post("/cards/<uuid:card_id>/enable")
@blueprint.output(CardDetail)
def enable_card(card_id: uuid.UUID) -> CardDetail:
    fleet = get_current_fleet()
    return views.build_card_detail(fleet, service.enable_card(fleet, get_current_user(), card_id))


@blueprint.post("/cards/<uuid:card_id>/activate")
@require_access(Access.MEMBER)
@blueprint.output(CardSummary)
def activate_card(card_id: uuid.UUID) -> CardSummary:
    fleet = get_current_fleet()
    card = service.activate_card(fleet, get_current_user(), card_id)
    return views.build_member_summary(fleet, card)


@blueprint.post("/cards/<uuid:card_id>/cancel")
@blueprint.output(CardDetail)
def cancel_order(card_id: uuid.UUID) -> CardDetail:
    fleet = get_current_fleet()
    return views.build_card_detail(fleet, orders.cancel_order(fleet, get_current_user(), card_id))


@blueprint.post("/cards/<uuid:card_id>/replace")
@blueprint.input(ReplacementRequest)
@blueprint.output(CardDetail, status_code=201)
@require_idempotency_key
def replace_card(
    card_id: uuid.UUID, json_data: ReplacementRequest, idempotency: Idempotency
) -> CardDetail:
    fleet = get_current_fleet()
    card = orders.replace_card(fleet, get_current_user(), card_id, json_data, idempotency)
    return views.build_card_detail(fleet, card)


@blueprint.put("/cards/<uuid:card_id>/limits")
@blueprint.input(CardLimitsUpdate)
@blueprint.output(CardDetail)
def update_limits(card_id: uuid.UUID, json_data: CardLimitsUpdate) -> CardDetail:
    fleet = get_current_fleet()
    card = service.update_limits(fleet, get_current_user(), card_id, json_data)
    return views.build_card_detail(fleet, card)


@blueprint.get("/cards/<uuid:card_id>/limit-preview")
@blueprint.input(LimitPreviewQuery, location="query")
@blueprint.output(LimitPreview)
def get_limit_preview(card_id: uuid.UUID, query_data: LimitPreviewQuery) -> LimitPreview:
    fleet = get_current_fleet()
    return preview_limits(fleet, queries.get_card(fleet, card_id), query_data)


@blueprint.get("/me/card")
@require_access(Access.MEMBER)
@blueprint.output(DriverCard)
def get_own_card() -> DriverCard:
    return views.build_driver_card(get_current_fleet(), get_current_user())


@blueprint.post("/me/card/limit-overrides")
@require_access(Access.MEMBER)
@blueprint.input(LimitOverrideRequest)
@blueprint.output(LimitOverrideDetail, status_code=201)
def request_override(json_data: LimitOverrideRequest) -> LimitOverrideDetail:
    override = overrides.request_override(get_current_fleet(), get_current_user(), json_data)
    return LimitOverrideDetail.model_validate(override)


@blueprint.get("/limit-overrides")
@blueprint.input(LimitOverrideQuery, location="query")
@blueprint.output(LimitOverridePage)
def list_overrides(query_data: LimitOverrideQuery) -> LimitOverridePage:
    fleet = get_current_fleet()
    return views.build_override_page(fleet, overrides.list_overrides(fleet, query_data))


@blueprint.post("/limit-overrides/<uuid:override_id>/approve")
@blueprint.output(LimitOverrideDetail)
def approve_override(override_id: uuid.UUID) -> LimitOverrideDetail:
    override = overrides.approve_override(get_current_fleet(), get_current_user(), override_id)
    return LimitOverrideDetail.model_validate(override)


@blueprint.post("/limit-overrides/<uuid:override_id>/refuse")
@blueprint.output(LimitOverrideDetail)
def refuse_override(override_id: uuid.UUID) -> LimitOverrideDetail:
    override = overrides.refuse_override(get_current_fleet(), get_current_user(), override_id)
    return LimitOverrideDetail.model_validate(override)
