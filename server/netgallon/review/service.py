"""The queue of flagged purchases that no manager has reviewed."""

import uuid

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from netgallon.accounts.models import User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.paging import PageQuery, fetch_page
from netgallon.review.schemas import FlaggedPurchase, FlaggedPurchasePage
from netgallon.transactions.models import Transaction
from netgallon.transactions.presentation import build_transaction_item, describe_flags
from netgallon.transactions.queries import get_transaction
from netgallon.transactions.review import AWAITING_REVIEW


def list_flagged_purchases(manager: User, query: PageQuery) -> FlaggedPurchasePage:
    statement = (
        select(Transaction)
        .where(Transaction.fleet_id == manager.fleet_id, AWAITING_REVIEW)
        .options(joinedload(Transaction.card), joinedload(Transaction.driver))
    )
    page = fetch_page(statement, [Transaction.at, Transaction.id], query)
    items = [
        FlaggedPurchase(
            transaction=build_transaction_item(purchase, manager),
            flags=describe_flags(purchase),
            is_card_enabled=purchase.card.can_purchase,
        )
        for purchase in page.items
    ]
    return FlaggedPurchasePage(items=items, next_cursor=page.next_cursor)


def mark_reviewed(manager: User, transaction_id: uuid.UUID) -> None:
    """Record the first review. A repeated request changes nothing."""
    purchase = get_transaction(manager, transaction_id)
    db.session.execute(
        update(Transaction)
        .where(Transaction.id == purchase.id, AWAITING_REVIEW)
        .values(reviewed_by_id=manager.id, reviewed_at=get_utc_now())
    )
    db.session.commit()
