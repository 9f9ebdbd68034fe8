"""Records who changed what on a card."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from netgallon.accounts.models import User
from netgallon.cards.models import Card, CardEvent, CardEventKind
from netgallon.core.database import db
from netgallon.core.paging import Page, PageQuery, fetch_page


def record_event(card: Card, kind: CardEventKind, actor: User | None, *details: str) -> None:
    db.session.add(CardEvent(card=card, kind=kind, actor=actor, details=list(details)))


def list_events(card: Card, query: PageQuery) -> Page[CardEvent]:
    statement = (
        select(CardEvent).where(CardEvent.card_id == card.id).options(joinedload(CardEvent.actor))
    )
    return fetch_page(statement, [CardEvent.id], query)
