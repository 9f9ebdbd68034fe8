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
from netgallon.transactions.issuer_schemas import IssuerEvent, PumpEvent
from netgallon.transactions.models import Transaction, TransactionKind

UNKNOWN_STATION_NAME = "Unlisted station"

# These statements run on every authorization, so they are built once.
_HAS_TOKEN = Card.issuer_token == bindparam("card_token")
_SELECT_FLEET_ID = select(Card.fleet_id).where(_HAS_TOKEN)
_SELECT_CARD_AND_PURCHASE = (
    select(Card, Transaction)
    .outerjoin(
        Transaction,
        (Transaction.issuer_reference == bindparam("purchase_id"))
        & (Transaction.kind == TransactionKind.PURCHASE),
    )
    .where(_HAS_TOKEN)
    .options(joinedload(Card.driver))
    .execution_options(populate_existing=True)
)


def lock_purchase(event: IssuerEvent) -> tuple[Fleet, Card, Transaction | None]:
    """Lock the card's fleet, then load the card and the purchase, which is None if it is new."""
    parameters = {"card_token": event.card_token, "purchase_id": event.purchase_id}
    fleet_id = db.session.scalar(_SELECT_FLEET_ID, parameters)
    if fleet_id is None:
        raise NotFoundError(
            "card_token matches no card", code="unknown_card", reason="This card isn't recognized."
        )
    fleet = lock_fleet(fleet_id)
    card, purchase = db.session.execute(_SELECT_CARD_AND_PURCHASE, parameters).one()
    _check_same_card(purchase, card)
    return fleet, card, purchase


def find_refund(card: Card, refund_id: str) -> Transaction | None:
    refund = db.session.scalar(
        select(Transaction).filter_by(issuer_reference=refund_id, kind=TransactionKind.REFUND)
    )
    _check_same_card(refund, card)
    return refund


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


def _check_same_card(transaction: Transaction | None, card: Card) -> None:
    if transaction is not None and transaction.card_id != card.id:
        raise ConflictError(
            f"issuer_reference={transaction.issuer_reference!r} belongs to"
            f" card_id={transaction.card_id}, not card_id={card.id}",
            code="card_mismatch",
            reason="This id was already used with another card.",
        )
