"""Invoices and bank accounts for browser tests."""

import uuid
from datetime import timedelta
from decimal import Decimal
from http import HTTPStatus

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet
from netgallon.billing.generation import issue_invoice_now
from netgallon.cards.models import Card, CardStatus
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.fleets.ledger import post_balance_entry
from netgallon.fleets.models import BalanceEntryKind
from netgallon.transactions.models import Transaction, TransactionKind, TransactionStatus
from netgallon.transactions.rollups import add_to_rollups
from netgallon_dev.seed.billing import add_bank_account

PRICE_PER_GALLON = Decimal(4)

blueprint = Blueprint("billing", __name__)


@blueprint.post("/invoices")
def create_invoice() -> dict[str, object]:
    """Post a purchase of the body's `amount` and invoice it, due in `dueInDays` days."""
    body = request.get_json()
    fleet = lock_fleet(uuid.UUID(body["fleetId"]))
    _post_purchase(fleet, Decimal(body.get("amount", "500.00")))
    invoice = issue_invoice_now(fleet)
    invoice.due_date = invoice.issued_on + timedelta(
        days=body.get("dueInDays", fleet.payment_terms_days)
    )
    db.session.commit()
    return {"id": invoice.id, "number": invoice.number}


@blueprint.post("/unbilled-purchases")
def create_unbilled_purchase() -> ResponseReturnValue:
    body = request.get_json()
    _post_purchase(lock_fleet(uuid.UUID(body["fleetId"])), Decimal(body["amount"]))
    db.session.commit()
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/payment-methods")
def create_payment_method() -> dict[str, object]:
    method = add_bank_account(lock_fleet(uuid.UUID(request.get_json()["fleetId"])))
    db.session.commit()
    return {"id": method.id}


def _post_purchase(fleet: Fleet, amount: Decimal) -> None:
    card = Card(
        fleet_id=fleet.id,
        last4="4821",
        status=CardStatus.ACTIVE,
        per_txn_limit=fleet.default_per_txn,
        daily_limit=fleet.default_daily,
        monthly_limit=fleet.default_monthly,
        allowed_fuels=fleet.allowed_fuels,
    )
    db.session.add(card)
    db.session.flush()
    now = get_utc_now()
    purchase = Transaction(
        issuer_reference=uuid.uuid4().hex,
        kind=TransactionKind.PURCHASE,
        status=TransactionStatus.POSTED,
        fleet_id=fleet.id,
        card_id=card.id,
        lineage_id=card.lineage_id,
        station_name="Prairie Fuel Stop",
        at=now,
        posted_at=now,
        pump_amount=amount,
        total=amount,
        fuel=Fuel.DIESEL,
        gallons=amount / PRICE_PER_GALLON,
        ppg=PRICE_PER_GALLON,
        discount=Decimal(0),
    )
    db.session.add(purchase)
    db.session.flush()
    post_balance_entry(fleet, BalanceEntryKind.PURCHASE, amount, purchase.id)
    add_to_rollups(purchase)
