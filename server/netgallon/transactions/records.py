"""Finds and creates the rows that an issuer event refers to."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet
from netgallon.cards.models import Card
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, NotFoundError
from netgallon.stations.models import Station
from netgallon.transactions.issuer_schemas import PumpEvent
from netgallon.transactions.models import Transaction, TransactionKind

UNKNOWN_STATION_NAME = "Unlisted station"

# These statements run on every authorization, so they are built once.
_CARD_FLEET_ID = select(Card.fleet_id).where(Card.issuer_token == bindparam("card_token"))
_CARD = (
    select(Card)
    .where(Card.issuer_token == bindparam("card_token"))
    .options(joinedload(Card.driver))
    .execution_options(populate_existing=True)
)
_TRANSACTION = (
    select(Transaction)
    .where(
        Transaction.issuer_reference == bindparam("issuer_reference"),
        Transaction.kind == bindparam("kind"),
    )
    .execution_options(populate_existing=True)
)


def lock_card_fleet(card_token: str) -> tuple[Fleet, Card]:
    """Lock the card's fleet, which serializes its purchases and card changes, and load the card."""
    fleet_id = db.session.scalar(_CARD_FLEET_ID, {"card_token": card_token})
    if fleet_id is None:
        raise NotFoundError(
            "card_token matches no card", code="unknown_card", reason="This card isn't recognized."
        )
    fleet = lock_fleet(fleet_id)
    return fleet, db.session.scalars(_CARD, {"card_token": card_token}).one()


def find_transaction(
    card: Card, issuer_reference: str, kind: TransactionKind = TransactionKind.PURCHASE
) -> Transaction | None:
    parameters = {"issuer_reference": issuer_reference, "kind": kind}
    transaction = db.session.scalar(_TRANSACTION, parameters)
    if transaction is not None and transaction.card_id != card.id:
        raise ConflictError(
            f"issuer_reference={issuer_reference!r} belongs to card_id={transaction.card_id},"
            f" not card_id={card.id}",
            code="card_mismatch",
            reason="This id was already used with another card.",
        )
    return transaction


def build_purchase(
    event: PumpEvent, card: Card, station: Station | None, at: datetime
) -> Transaction:
    """Return a purchase with no status, which is not yet in the session."""
    return Transaction(
        id=uuid.uuid4(),
        issuer_reference=event.purchase_id,
        kind=TransactionKind.PURCHASE,
        fleet_id=card.fleet_id,
        card_id=card.id,
        lineage_id=card.lineage_id,
        driver_id=card.driver_id,
        station_id=station.id if station else None,
        station_name=station.name if station else event.station_name or UNKNOWN_STATION_NAME,
        at=at,
    )
