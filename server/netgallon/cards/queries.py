"""Reads of cards."""

import uuid
from collections.abc import Collection

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import contains_eager, joinedload

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet, User
from netgallon.cards.models import Card, CardStatus
from netgallon.cards.schemas import CardQuery
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.paging import Page, fetch_page

# Characters that people copy along with a card's digits, as in "•••• 4821".
MASK_CHARACTERS = "•·*#."


def get_card(fleet: Fleet, card_id: uuid.UUID) -> Card:
    card = db.session.get(Card, card_id, populate_existing=True)
    if card is None or card.fleet_id != fleet.id:
        raise create_missing_card_error(card_id)
    return card


def lock_card(fleet: Fleet, card_id: uuid.UUID) -> Card:
    """Load a card to change it. The fleet's lock serializes card changes and authorizations."""
    return get_card(lock_fleet(fleet.id), card_id)


def create_missing_card_error(card_id: uuid.UUID) -> NotFoundError:
    return NotFoundError(f"card_id={card_id} is not visible", reason="We couldn't find that card.")


def find_current_cards(user_ids: Collection[uuid.UUID]) -> dict[uuid.UUID, Card]:
    cards = db.session.scalars(select(Card).where(Card.driver_id.in_(user_ids), Card.is_current))
    return {card.driver_id: card for card in cards if card.driver_id}


def find_current_card(user_id: uuid.UUID) -> Card | None:
    return find_current_cards([user_id]).get(user_id)


def find_usable_card(user_id: uuid.UUID) -> Card | None:
    """Return the card that the user would present at a pump now."""
    card = find_current_card(user_id)
    return card and (card.working_predecessor or card)


def find_replacement(card: Card) -> Card | None:
    return db.session.scalar(
        select(Card).where(
            Card.lineage_id == card.lineage_id,
            Card.replaces_card_id == card.id,
            Card.status != CardStatus.CANCELLED,
        )
    )


def list_cards(fleet: Fleet, query: CardQuery) -> Page[Card]:
    """List current cards before closed ones, and the newest first within each."""
    statement = (
        select(Card)
        .outerjoin(Card.driver)
        .where(Card.fleet_id == fleet.id, *_build_search_conditions(query.q))
        .options(contains_eager(Card.driver), joinedload(Card.order))
    )
    if query.status:
        statement = statement.where(Card.status.in_(query.status))
    if query.unassigned:
        statement = statement.where(Card.driver_id.is_(None), Card.is_current)
    return fetch_page(statement, [Card.is_current, Card.created_at, Card.id], query)


def _build_search_conditions(search_text: str) -> list[ColumnElement[bool]]:
    """Require each word to occur in the driver's name or the card's digits."""
    words = [word.strip(MASK_CHARACTERS) for word in search_text.split()]
    return [
        User.name.icontains(word, autoescape=True) | Card.last4.contains(word, autoescape=True)
        for word in words
        if word
    ]


def list_users_without_card(fleet: Fleet) -> list[User]:
    has_card = select(Card.id).where(Card.driver_id == User.id, Card.is_current).exists()
    statement = select(User).where(User.fleet_id == fleet.id, User.active, ~has_card)
    return list(db.session.scalars(statement.order_by(User.name, User.id)))
