"""Reads of transactions."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from netgallon.accounts.models import Fleet, Role, User
from netgallon.cards.models import Card
from netgallon.core.clock import get_day_start
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.fuels import Fuel
from netgallon.core.paging import Page, PageQuery, fetch_page
from netgallon.transactions.models import Transaction, TransactionStatus
from netgallon.transactions.schemas import TransactionFilterQuery

EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(3000, 1, 1, tzinfo=UTC)
# A hold that was released leaves the list, as it does on a bank statement.
LISTED_STATUSES = (TransactionStatus.PENDING, TransactionStatus.POSTED, TransactionStatus.DECLINED)


@dataclass(frozen=True)
class TransactionFilter:
    fleet_id: uuid.UUID
    card_id: uuid.UUID | None = None
    driver_id: uuid.UUID | None = None
    fuel: Fuel | None = None
    starts_at: datetime = EARLIEST_TIME
    # Exclusive.
    ends_at: datetime = LATEST_TIME

    def get_column_values(self) -> dict[str, object]:
        """Return the required value of each filtered column of a transaction or a rollup."""
        names = ("fleet_id", "card_id", "driver_id", "fuel")
        return {name: getattr(self, name) for name in names if getattr(self, name) is not None}


def build_filter(user: User, fleet: Fleet, query: TransactionFilterQuery) -> TransactionFilter:
    """Read the dates in the fleet's time zone, and restrict a driver to their own rows."""
    is_driver = user.role is Role.DRIVER
    if is_driver and query.driver_id not in (None, user.id):
        raise NotFoundError(
            f"driver_id={query.driver_id} is not visible to user_id={user.id}",
            reason="We couldn't find that driver.",
        )
    start, end = query.start_date, query.end_date
    return TransactionFilter(
        fleet_id=fleet.id,
        card_id=query.card_id,
        driver_id=user.id if is_driver else query.driver_id,
        fuel=query.fuel,
        starts_at=get_day_start(start, fleet.time_zone) if start else EARLIEST_TIME,
        ends_at=get_day_start(end + timedelta(days=1), fleet.time_zone) if end else LATEST_TIME,
    )


def build_conditions(selection: TransactionFilter) -> list[ColumnElement[bool]]:
    column_values = selection.get_column_values()
    return [
        *(getattr(Transaction, name) == value for name, value in column_values.items()),
        Transaction.at >= selection.starts_at,
        Transaction.at < selection.ends_at,
        Transaction.status.in_(LISTED_STATUSES),
    ]


def select_transactions(selection: TransactionFilter) -> Select[Transaction]:
    return (
        select(Transaction)
        .where(*build_conditions(selection))
        .options(
            joinedload(Transaction.card).load_only(Card.last4),
            joinedload(Transaction.driver).load_only(User.name),
        )
    )


def list_transactions(selection: TransactionFilter, page: PageQuery) -> Page[Transaction]:
    return fetch_page(select_transactions(selection), [Transaction.at, Transaction.id], page)


def get_transaction(user: User, transaction_id: uuid.UUID) -> Transaction:
    """Return a transaction of the user's fleet. A driver sees only their own."""
    transaction = db.session.get(Transaction, transaction_id)
    if (
        transaction is None
        or transaction.fleet_id != user.fleet_id
        or (user.role is Role.DRIVER and transaction.driver_id != user.id)
    ):
        raise NotFoundError(
            f"transaction_id={transaction_id} is not visible to user_id={user.id}",
            reason="We couldn't find that transaction.",
        )
    return transaction
