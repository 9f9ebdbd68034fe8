"""The one rule that decides how much a card may spend at a station."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from netgallon.accounts.models import Fleet
from netgallon.cards.models import Card, CardStatus, LimitOverride
from netgallon.cards.override_usage import find_usable_override
from netgallon.core.fuels import Fuel
from netgallon.stations.models import Station
from netgallon.transactions.models import DeclineCode
from netgallon.transactions.spending import calculate_remaining_limits, sum_card_spending, sum_holds

# A discount leaves a few cents of a limit unspent. A decline then tells the driver more than a
# pump that stops at once.
MIN_ALLOWANCE = Decimal(1)

# Drivers read these, so none states a balance or a credit limit.
DECLINE_REASONS = {
    DeclineCode.CARD_NOT_ACTIVATED: "This card isn't activated yet.",
    DeclineCode.CARD_DISABLED: "This card is turned off.",
    DeclineCode.DRIVER_INACTIVE: "This card's driver is deactivated.",
    DeclineCode.STATION_NOT_ACCEPTING: "This station doesn't accept the card.",
    DeclineCode.FUEL_NOT_ALLOWED: "This fuel isn't allowed on the card.",
    DeclineCode.PER_TXN_LIMIT: "This card's per-purchase limit is too low to buy fuel.",
    DeclineCode.DAILY_LIMIT: "This card has reached its daily limit.",
    DeclineCode.MONTHLY_LIMIT: "This card has reached its monthly limit.",
    DeclineCode.CREDIT_UNAVAILABLE: "The fleet's account can't cover new purchases right now.",
}


@dataclass(frozen=True)
class CardAllowance:
    """What the card's tightest limit leaves, and the approval that extends it."""

    limit_code: DeclineCode
    limit_amount: Decimal
    override: LimitOverride | None

    @property
    def amount(self) -> Decimal:
        return self.limit_amount + (self.override.amount if self.override else 0)


@dataclass(frozen=True)
class Allowance:
    """At least MIN_ALLOWANCE, within both the card's allowance and the fleet's credit."""

    amount: Decimal
    card: CardAllowance


def calculate_allowance(
    fleet: Fleet, card: Card, station: Station | None, fuel: Fuel | None, now: datetime
) -> Allowance | DeclineCode:
    """`fuel` is None while the pump does not know it, and `station` when it was never imported."""
    if decline_code := _find_block(fleet, card, station, fuel):
        return decline_code

    credit = fleet.available_credit - sum_holds(fleet.id, now).amount
    if credit < MIN_ALLOWANCE:
        return DeclineCode.CREDIT_UNAVAILABLE

    card_allowance = calculate_card_allowance(fleet, card, now)
    if card_allowance.amount < MIN_ALLOWANCE:
        return card_allowance.limit_code
    return Allowance(min(card_allowance.amount, credit), card_allowance)


def calculate_card_allowance(
    fleet: Fleet, card: Card, now: datetime, *, omits_capped_holds: bool = False
) -> CardAllowance:
    spending = sum_card_spending(
        [card.lineage_id], fleet.time_zone, now, omits_capped_holds=omits_capped_holds
    )
    remaining = calculate_remaining_limits(card, spending[card.lineage_id])
    # On a tie the limit that lasts longest comes first, because it is the one to wait for.
    limits = [
        (DeclineCode.MONTHLY_LIMIT, remaining.month),
        (DeclineCode.DAILY_LIMIT, remaining.today),
        (DeclineCode.PER_TXN_LIMIT, card.per_txn_limit),
    ]
    limit_code, limit_amount = min(limits, key=lambda limit: limit[1])
    return CardAllowance(limit_code, limit_amount, find_usable_override(card, now))


def _find_block(
    fleet: Fleet, card: Card, station: Station | None, fuel: Fuel | None
) -> DeclineCode | None:
    if card.status is CardStatus.ORDERED:
        return DeclineCode.CARD_NOT_ACTIVATED
    if not card.can_purchase:
        return DeclineCode.CARD_DISABLED
    if card.driver is not None and not card.driver.active:
        return DeclineCode.DRIVER_INACTIVE
    if station is None or not station.accepts:
        return DeclineCode.STATION_NOT_ACCEPTING
    allowed_fuels = card.get_effective_fuels(fleet)
    if not allowed_fuels or (fuel is not None and fuel not in allowed_fuels):
        return DeclineCode.FUEL_NOT_ALLOWED
    return None
