"""The one rule that decides whether a card may buy at a station, and how much."""

from datetime import datetime
from decimal import Decimal

from netgallon.accounts.models import Fleet
from netgallon.cards.models import Card, CardStatus
from netgallon.core.fuels import Fuel
from netgallon.stations.models import Station
from netgallon.transactions.allowance import Allowance, load_allowance
from netgallon.transactions.models import DeclineCode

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


def decide_purchase(
    fleet: Fleet, card: Card, station: Station | None, fuel: Fuel | None, now: datetime
) -> Allowance | DeclineCode:
    """`fuel` is None while the pump does not know it, and `station` when it was never imported."""
    if decline_code := _find_block(fleet, card, station, fuel):
        return decline_code

    allowance = load_allowance(fleet, card, now)
    if allowance.credit < MIN_ALLOWANCE:
        return DeclineCode.CREDIT_UNAVAILABLE
    if allowance.card_amount < MIN_ALLOWANCE:
        return allowance.limit_code
    return allowance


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
