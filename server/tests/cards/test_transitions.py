from itertools import product

import pytest

from netgallon.cards.models import CardOrderStatus, CardStatus
from netgallon.cards.transitions import CardAction, CardState, apply_action, get_state
from netgallon.core.clock import get_utc_now
from netgallon.core.errors import ConflictError

EXPECTED_TRANSITIONS = {
    "awaiting_delivery": {"cancel": "cancelled"},
    "awaiting_activation": {"cancel": "cancelled", "activate": "active"},
    "active": {"disable": "disabled", "replace": "replaced_enabled"},
    "disabled": {"enable": "active", "replace": "replaced_disabled"},
    "replaced_enabled": {"disable": "replaced_disabled", "reinstate": "active"},
    "replaced_disabled": {},
    "cancelled": {},
}


def set_state(card, state):
    if state == "awaiting_activation":
        card.order.status = CardOrderStatus.DELIVERED
    if not state.startswith("awaiting"):
        card.status = CardStatus(state.split("_")[0])
    if state.endswith("disabled"):
        card.disabled_at = get_utc_now()


@pytest.mark.parametrize(("state", "action"), list(product(CardState, CardAction)))
def test_action_follows_the_transition_table(ordered_card, manager, state, action):
    set_state(ordered_card, state)
    expected_state = EXPECTED_TRANSITIONS[state].get(action)

    if expected_state:
        apply_action(ordered_card, action, manager)
    else:
        with pytest.raises(ConflictError):
            apply_action(ordered_card, action, manager)

    assert get_state(ordered_card) == (expected_state or state)
    assert ordered_card.can_purchase == (get_state(ordered_card) in {"active", "replaced_enabled"})
