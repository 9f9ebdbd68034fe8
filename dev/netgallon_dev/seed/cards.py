"""The sample fleets' cards: one for each driver, and at least one in every state."""

from datetime import timedelta
from decimal import Decimal

import time_machine
from sqlalchemy import delete, select

from netgallon.accounts.models import Fleet, Role, User
from netgallon.cards import orders, service
from netgallon.cards.models import Card, ReplacementReason
from netgallon.cards.schemas import CardLimitsUpdate, ReplacementRequest
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.notifications.models import Notification, NotificationEvent
from netgallon_dev.card_factories import (
    advance_order,
    create_idempotency,
    deliver_and_activate_card,
    order_card,
)
from netgallon_dev.seed.accounts import HISTORY_DAYS
from netgallon_dev.seed.context import SeedContext

NOTIFICATION_HISTORY = timedelta(days=7)
TRUCK_LIMITS = {"allowedFuels": [Fuel.DIESEL]}
VAN_LIMITS = {"perTxnLimit": 150, "dailyLimit": 250, "monthlyLimit": 3000}


def seed_cards(context: SeedContext) -> None:
    fleet, manager = context.main_fleet, context.manager
    second_manager = db.session.scalars(
        select(User).where(User.fleet_id == context.second_fleet.id, User.role == Role.MANAGER)
    ).one()
    with _travel_back(context, HISTORY_DAYS - 1):
        # The card list is newest first, so the first drivers' cards are ordered last.
        cards = [
            order_card(fleet, manager, driver, **(VAN_LIMITS if index % 4 == 3 else TRUCK_LIMITS))
            for index, driver in reversed(list(enumerate(context.drivers)))
        ][::-1]
        spare_card = order_card(fleet, manager, None)
        second_fleet_cards = [
            order_card(context.second_fleet, second_manager, driver, **VAN_LIMITS)
            for driver in context.second_fleet_drivers
        ]
    _activate_cards(context, fleet, manager, [*cards, spare_card], HISTORY_DAYS - 1)
    _activate_cards(
        context, context.second_fleet, second_manager, second_fleet_cards, HISTORY_DAYS - 1
    )
    _add_later_changes(context, cards)
    db.session.execute(
        delete(Notification).where(
            Notification.event == NotificationEvent.CARD_STATUS,
            Notification.created_at < context.now - NOTIFICATION_HISTORY,
        )
    )


def _add_later_changes(context: SeedContext, cards: list[Card]) -> None:
    fleet, manager = context.main_fleet, context.manager
    with _travel_back(context, 140):
        replacement = _replace_card(context, cards[4], ReplacementReason.STOLEN)
    _activate_cards(context, fleet, manager, [replacement], 140)
    with _travel_back(context, 60):
        orders.cancel_order(fleet, manager, order_card(fleet, manager, None).id)
    with _travel_back(context, 45):
        update = CardLimitsUpdate(
            per_txn_limit=Decimal(600),
            daily_limit=Decimal(900),
            monthly_limit=Decimal(9000),
            allowed_fuels=[Fuel.DIESEL],
            version=cards[0].version,
        )
        service.update_limits(fleet, manager, cards[0].id, update)
    with _travel_back(context, 12):
        service.disable_card(fleet, manager, cards[7].id)
    with _travel_back(context, 6):
        delivered_card = _replace_card(context, cards[8], ReplacementReason.LOST)
    with _travel_back(context, 5):
        advance_order(delivered_card, "shipped")
    with _travel_back(context, 3):
        shipped_card = _replace_card(context, cards[5], ReplacementReason.DAMAGED)
    with _travel_back(context, 2):
        advance_order(shipped_card, "shipped")
    with _travel_back(context, 1):
        advance_order(delivered_card, "delivered")


def _activate_cards(
    context: SeedContext, fleet: Fleet, manager: User, cards: list[Card], order_age_days: int
) -> None:
    with _travel_back(context, order_age_days - 3):
        for card in cards:
            deliver_and_activate_card(fleet, manager, card)


def _replace_card(context: SeedContext, card: Card, reason: ReplacementReason) -> Card:
    request = ReplacementRequest(reason=reason)
    return orders.replace_card(
        context.main_fleet, context.manager, card.id, request, create_idempotency()
    )


def _travel_back(context: SeedContext, day_count: int) -> time_machine.travel:
    return time_machine.travel(context.now - timedelta(days=day_count))
