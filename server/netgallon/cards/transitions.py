"""The state machine of a card. No other module writes `status` or `disabled_at`."""

from enum import StrEnum

from netgallon.accounts.models import User
from netgallon.cards.history import record_event
from netgallon.cards.models import Card, CardEventKind, CardOrderStatus, CardStatus
from netgallon.core.clock import get_utc_now
from netgallon.core.errors import ConflictError


class CardAction(StrEnum):
    ACTIVATE = "activate"
    CANCEL = "cancel"
    DISABLE = "disable"
    ENABLE = "enable"
    REPLACE = "replace"
    REINSTATE = "reinstate"


class CardState(StrEnum):
    """A status, refined by the order's delivery and by `disabled_at`."""

    AWAITING_DELIVERY = "awaiting_delivery"
    AWAITING_ACTIVATION = "awaiting_activation"
    ACTIVE = "active"
    DISABLED = "disabled"
    REPLACED_ENABLED = "replaced_enabled"
    REPLACED_DISABLED = "replaced_disabled"
    CANCELLED = "cancelled"


TRANSITIONS = {
    (CardState.AWAITING_DELIVERY, CardAction.CANCEL): CardState.CANCELLED,
    (CardState.AWAITING_ACTIVATION, CardAction.CANCEL): CardState.CANCELLED,
    (CardState.AWAITING_ACTIVATION, CardAction.ACTIVATE): CardState.ACTIVE,
    (CardState.ACTIVE, CardAction.DISABLE): CardState.DISABLED,
    (CardState.ACTIVE, CardAction.REPLACE): CardState.REPLACED_ENABLED,
    (CardState.DISABLED, CardAction.ENABLE): CardState.ACTIVE,
    (CardState.DISABLED, CardAction.REPLACE): CardState.REPLACED_DISABLED,
    (CardState.REPLACED_ENABLED, CardAction.DISABLE): CardState.REPLACED_DISABLED,
    (CardState.REPLACED_ENABLED, CardAction.REINSTATE): CardState.ACTIVE,
}

# The status that stores each target state, and whether `disabled_at` is set in it.
STORED_STATES = {
    CardState.ACTIVE: (CardStatus.ACTIVE, False),
    CardState.DISABLED: (CardStatus.DISABLED, True),
    CardState.REPLACED_ENABLED: (CardStatus.REPLACED, False),
    CardState.REPLACED_DISABLED: (CardStatus.REPLACED, True),
    CardState.CANCELLED: (CardStatus.CANCELLED, False),
}

ACTION_EVENTS = {
    CardAction.ACTIVATE: CardEventKind.ACTIVATED,
    CardAction.CANCEL: CardEventKind.CANCELLED,
    CardAction.DISABLE: CardEventKind.DISABLED,
    CardAction.ENABLE: CardEventKind.ENABLED,
    CardAction.REPLACE: CardEventKind.REPLACED,
    CardAction.REINSTATE: CardEventKind.REINSTATED,
}

STATE_PHRASES = {
    CardState.AWAITING_DELIVERY: "hasn't been delivered yet",
    CardState.AWAITING_ACTIVATION: "hasn't been activated yet",
    CardState.ACTIVE: "is already in use",
    CardState.DISABLED: "has been disabled by a manager",
    CardState.REPLACED_ENABLED: "has been replaced",
    CardState.REPLACED_DISABLED: "has been replaced",
    CardState.CANCELLED: "has been cancelled",
}


def get_state(card: Card) -> CardState:
    match card.status:
        case CardStatus.ORDERED:
            is_delivered = card.order is not None and card.order.status is CardOrderStatus.DELIVERED
            return CardState.AWAITING_ACTIVATION if is_delivered else CardState.AWAITING_DELIVERY
        case CardStatus.REPLACED:
            return CardState.REPLACED_DISABLED if card.disabled_at else CardState.REPLACED_ENABLED
        case _:
            return CardState(card.status)


def apply_action(card: Card, action: CardAction, actor: User | None, *details: str) -> None:
    """Move the card along the transition table and record the change in its history."""
    state = get_state(card)
    next_state = TRANSITIONS.get((state, action))
    if next_state is None:
        raise ConflictError(
            f"action={action} is not allowed in state={state} for card_id={card.id}",
            code="invalid_card_state",
            reason=f"This card {STATE_PHRASES[state]}, so it can't be {ACTION_EVENTS[action]}.",
        )
    card.status, is_disabled = STORED_STATES[next_state]
    card.disabled_at = (card.disabled_at or get_utc_now()) if is_disabled else None
    if action is CardAction.ACTIVATE:
        card.activated_at = get_utc_now()
    record_event(card, ACTION_EVENTS[action], actor, *details)
