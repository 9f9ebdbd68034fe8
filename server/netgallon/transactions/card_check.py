"""Tells a driver, before the drive, what the pump would answer. No figure depends on credit."""

from netgallon.accounts.models import Fleet, User
from netgallon.cards.queries import find_usable_card
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.stations.hours import is_station_open
from netgallon.stations.models import FuelPrice, Station
from netgallon.transactions.allowance import load_allowance
from netgallon.transactions.decision import DECLINE_REASONS, decide_purchase
from netgallon.transactions.models import LIMIT_DECLINE_CODES, DeclineCode
from netgallon.transactions.schemas import CardCheck


def check_card(user: User, fleet: Fleet, station: Station, fuel: Fuel) -> CardCheck:
    card = find_usable_card(user.id)
    if card is None:
        return CardCheck(is_allowed=False, code="no_card", reason="You don't have a card yet.")

    now = get_utc_now()
    outcome = decide_purchase(fleet, card, station, fuel, now)
    if isinstance(outcome, DeclineCode):
        return CardCheck(
            is_allowed=False,
            code=outcome,
            reason=DECLINE_REASONS[outcome],
            is_overridable=outcome in LIMIT_DECLINE_CODES,
        )
    # Hours are not part of the allowance: a pump that asks is open, whatever its listing says.
    if is_station_open(station.hours, station.time_zone, now) is False:
        return CardCheck(
            is_allowed=False, code="station_closed", reason="This station is closed right now."
        )

    max_amount = load_allowance(fleet, card, now, omits_capped_holds=True).card_amount
    # A pump counts the approved amount at its posted price.
    price = db.session.get(FuelPrice, (station.id, fuel))
    return CardCheck(
        is_allowed=True,
        max_gallons=int(max_amount // price.posted) if price else None,
        max_amount=max_amount,
        may_stop_earlier=outcome.amount < max_amount,
    )
