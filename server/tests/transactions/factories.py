"""Transactions that bypass the authorization rule and keep the ledger and rollups consistent."""

import secrets
import uuid
from decimal import Decimal

from netgallon.accounts.locking import lock_fleet
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.fleets.ledger import post_balance_entry
from netgallon.fleets.models import BalanceEntryKind
from netgallon.transactions.models import (
    DeclineCode,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from netgallon.transactions.rollups import add_to_rollups
from tests.support.factories import save_row


def _build_transaction(card, station, at, **columns):
    defaults = {
        "id": uuid.uuid4(),
        "issuer_reference": f"purchase_{secrets.token_hex(8)}",
        "kind": TransactionKind.PURCHASE,
        "fleet_id": card.fleet_id,
        "card_id": card.id,
        "lineage_id": card.lineage_id,
        "driver_id": card.driver_id,
        "station_id": station.id if station else None,
        "station_name": station.name if station else "Test Fuel",
        "at": at or get_utc_now(),
    }
    return Transaction(**defaults | columns)


def _post_transaction(transaction):
    transaction.status = TransactionStatus.POSTED
    transaction.posted_at = transaction.posted_at or transaction.at
    fleet = lock_fleet(transaction.fleet_id)
    db.session.add(transaction)
    post_balance_entry(fleet, BalanceEntryKind(transaction.kind), transaction.total, transaction.id)
    add_to_rollups(transaction)
    db.session.commit()
    return transaction


def create_purchase(card, total="100.00", *, station=None, at=None, **overrides):
    """Post `total` dollars of diesel at 4.000 a gallon with no discount."""
    defaults = {
        "total": Decimal(total),
        "pump_amount": Decimal(total),
        "fuel": Fuel.DIESEL,
        "gallons": Decimal(total) / 4,
        "ppg": Decimal(4),
        "discount": Decimal(0),
    }
    return _post_transaction(_build_transaction(card, station, at, **defaults | overrides))


def create_refund(purchase, amount="10.00", *, at=None, **overrides):
    defaults = {
        "kind": TransactionKind.REFUND,
        "purchase_id": purchase.id,
        "total": -Decimal(amount),
        "pump_amount": -Decimal(amount),
        "fuel": purchase.fuel,
    }
    return _post_transaction(
        _build_transaction(purchase.card, purchase.station, at, **defaults | overrides)
    )


def create_hold(card, amount="100.00", *, station=None, at=None, **overrides):
    defaults = {"status": TransactionStatus.PENDING, "approved_amount": Decimal(amount)}
    return save_row(_build_transaction(card, station, at, **defaults | overrides))


def create_decline(card, code=DeclineCode.DAILY_LIMIT, *, station=None, at=None, **overrides):
    defaults = {"status": TransactionStatus.DECLINED, "decline_code": code}
    return save_row(_build_transaction(card, station, at, **defaults | overrides))
