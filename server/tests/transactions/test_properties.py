"""Seeded random tests of the ledger and the rollups."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from random import Random

import pytest
from sqlalchemy import func, select

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.fleets.models import BalanceEntry
from netgallon.transactions.authorization import expire_holds
from netgallon.transactions.models import Transaction
from netgallon.transactions.queries import TransactionFilter
from netgallon.transactions.rollups import rebuild_rollups
from netgallon.transactions.spending import sum_holds
from netgallon.transactions.totals import sum_spending
from tests.support.factories import create_card, create_user
from tests.transactions.factories import create_purchase
from tests.transactions.issuer import Pump

EVENT_COUNT = 80


def sum_column(column):
    return db.session.scalar(select(func.coalesce(func.sum(column), 0)))


@pytest.mark.parametrize("seed", range(4))
def test_balance_equals_the_sum_of_its_entries_after_every_event(clock, fleet, station, seed):
    random = Random(seed)
    fleet.credit_limit = Decimal(1500)
    pumps = [Pump(create_card(fleet), station) for _ in range(3)]

    for _ in range(EVENT_COUNT):
        # Few ids, so that events repeat and arrive in every order.
        index = random.randrange(15)
        pump, purchase_id = pumps[index % len(pumps)], f"p{index}"
        amount = str(Decimal(random.randrange(1, 6000)) / 100)
        held_before = sum_holds(fleet.id, get_utc_now()).amount
        match random.choice(["authorize"] * 3 + ["capture", "refund"] * 2 + ["reverse", "wait"]):
            case "authorize":
                pump.authorize(purchase_id, amount=random.choice(["1.00", amount]))
            case "capture":
                pump.capture(purchase_id, gallons=amount, eventId=f"e{random.randrange(40)}")
            case "refund":
                pump.refund(amount, purchase_id, refundId=f"r{index}-{random.randrange(3)}")
            case "reverse":
                pump.reverse(purchase_id)
            case "wait":
                clock.shift(timedelta(hours=random.randrange(30)))
                expire_holds()

        held_amount = sum_holds(fleet.id, get_utc_now()).amount
        assert fleet.balance == sum_column(BalanceEntry.amount) == sum_column(Transaction.total)
        assert fleet.balance == sum_spending(TransactionFilter(fleet.id)).total >= 0
        assert held_amount <= held_before or held_amount <= fleet.available_credit
    assert fleet.balance > 0


@pytest.mark.parametrize("is_rebuilt", [False, True])
def test_totals_of_any_selection_equal_the_sum_of_its_rows(fleet, is_rebuilt):
    random = Random(7)
    cards = [create_card(fleet, create_user(fleet)), create_card(fleet)]

    def choose_time():
        """Favour instants on and beside the boundaries of buckets."""
        month_start = datetime(2026, random.randint(1, 5), 1, tzinfo=UTC)
        offset = timedelta(days=random.choice([-1, 0, 0, 1, 14]), hours=random.choice([-1, 0, 5]))
        return month_start + offset + timedelta(minutes=random.choice([-1, 0, 0, 30]))

    purchases = [
        create_purchase(
            random.choice(cards),
            str(random.randint(1, 500)),
            at=choose_time(),
            fuel=random.choice([Fuel.DIESEL, Fuel.REGULAR]),
        )
        for _ in range(80)
    ]
    if is_rebuilt:
        rebuild_rollups(fleet.id)

    for _ in range(200):
        start, end = sorted([choose_time(), choose_time()])
        columns = {
            "card_id": random.choice([None, None, cards[0].id, cards[1].id]),
            "driver_id": random.choice([None, None, cards[0].driver_id]),
            "fuel": random.choice([None, Fuel.DIESEL]),
        }
        expected = [
            purchase
            for purchase in purchases
            if start <= purchase.at < end
            and all(value in (None, getattr(purchase, name)) for name, value in columns.items())
        ]

        sums = sum_spending(TransactionFilter(fleet.id, starts_at=start, ends_at=end, **columns))

        assert sums.purchase_count == len(expected)
        assert sums.total == sum(purchase.total for purchase in expected)
        assert sums.gallons == sum(purchase.gallons for purchase in expected)
