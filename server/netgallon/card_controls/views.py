"""Builds responses from cards and their spending, with a fixed number of queries."""

import uuid
from collections.abc import Sequence

from netgallon.accounts.models import Fleet, User
from netgallon.card_controls import overrides
from netgallon.card_controls.schemas import (
    CardDetail,
    CardOrderOptions,
    CardPage,
    CardSummary,
    CardUsage,
    DriverCard,
    LimitOverrideDetail,
    LimitOverrideItem,
    LimitOverridePage,
)
from netgallon.cards import queries
from netgallon.cards.models import Card, LimitOverride
from netgallon.cards.transitions import get_state
from netgallon.core.clock import get_utc_now
from netgallon.core.paging import Page
from netgallon.transactions.spending import calculate_remaining_limits, sum_card_spending


def build_card_page(fleet: Fleet, page: Page[Card]) -> CardPage:
    usage_by_card = _calculate_usage(fleet, page.items)
    items = [_build_summary(fleet, card, usage_by_card[card.id]) for card in page.items]
    return CardPage(items=items, next_cursor=page.next_cursor)


def build_member_summary(fleet: Fleet, card: Card) -> CardSummary:
    """Build a summary that a driver may see."""
    usage_by_card = _calculate_usage(fleet, [card], omits_capped_holds=True)
    return _build_summary(fleet, card, usage_by_card[card.id])


def build_card_detail(fleet: Fleet, card: Card) -> CardDetail:
    usage_by_card = _calculate_usage(fleet, [card])
    return CardDetail(
        **dict(_build_summary(fleet, card, usage_by_card[card.id])),
        fleet_fuels=fleet.allowed_fuels,
        replaces=card.predecessor,
        is_replaced_card_enabled=card.working_predecessor is not None,
        replaced_by=queries.find_replacement(card),
    )


def build_driver_card(fleet: Fleet, user: User) -> DriverCard:
    card = queries.find_current_card(user.id)
    if card is None:
        return DriverCard(
            card=None, previous_card=None, limit_override=None, can_request_override=False
        )
    usable_card = card.working_predecessor or card
    recent_override = overrides.find_recent_override(card)
    return DriverCard(
        card=build_member_summary(fleet, card),
        previous_card=card.working_predecessor,
        limit_override=recent_override,
        can_request_override=overrides.can_request_override(usable_card, recent_override),
    )


def build_order_options(fleet: Fleet) -> CardOrderOptions:
    return CardOrderOptions(
        drivers=queries.list_users_without_card(fleet),
        per_txn_limit=fleet.default_per_txn,
        daily_limit=fleet.default_daily,
        monthly_limit=fleet.default_monthly,
        fleet_fuels=fleet.allowed_fuels,
    )


def build_override_page(fleet: Fleet, page: Page[LimitOverride]) -> LimitOverridePage:
    usage_by_card = _calculate_usage(fleet, [override.card for override in page.items])
    items = [
        LimitOverrideItem(
            **dict(LimitOverrideDetail.model_validate(override)),
            daily_limit=override.card.daily_limit,
            monthly_limit=override.card.monthly_limit,
            usage=usage_by_card[override.card_id],
        )
        for override in page.items
    ]
    return LimitOverridePage(items=items, next_cursor=page.next_cursor)


def _build_summary(fleet: Fleet, card: Card, usage: CardUsage) -> CardSummary:
    return CardSummary(
        id=card.id,
        last4=card.last4,
        status=card.status,
        state=get_state(card),
        disabled_at=card.disabled_at,
        driver=card.driver,
        per_txn_limit=card.per_txn_limit,
        daily_limit=card.daily_limit,
        monthly_limit=card.monthly_limit,
        allowed_fuels=card.allowed_fuels,
        effective_fuels=card.get_effective_fuels(fleet),
        version=card.version,
        created_at=card.created_at,
        order=card.order,
        usage=usage,
    )


def _calculate_usage(
    fleet: Fleet, cards: Sequence[Card], *, omits_capped_holds: bool = False
) -> dict[uuid.UUID, CardUsage]:
    lineage_ids = [card.lineage_id for card in cards]
    spending_by_lineage = sum_card_spending(
        lineage_ids, fleet.time_zone, get_utc_now(), omits_capped_holds=omits_capped_holds
    )
    usage_by_card = {}
    for card in cards:
        spending = spending_by_lineage[card.lineage_id]
        remaining = calculate_remaining_limits(card, spending)
        usage_by_card[card.id] = CardUsage(
            spent_today=spending.today,
            spent_this_month=spending.month,
            left_today=min(remaining.today, remaining.month),
            left_this_month=remaining.month,
        )
    return usage_by_card
