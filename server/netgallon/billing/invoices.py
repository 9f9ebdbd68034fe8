"""Reads invoices and their lines. No query here grows with a fleet's history."""

import uuid
from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.interfaces import ORMOption

from netgallon.accounts.models import Fleet, User
from netgallon.billing.models import Invoice
from netgallon.billing.schemas import BillingSummary, InvoiceLine, InvoiceQuery
from netgallon.cards.models import Card
from netgallon.core.clock import get_local_date, get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.paging import Page, PageQuery, fetch_page
from netgallon.transactions.models import Transaction

IS_UNPAID = Invoice.paid < Invoice.amount
LINE_ORDER = (Transaction.at, Transaction.id)


def get_invoice(fleet: Fleet, invoice_id: uuid.UUID, *options: ORMOption) -> Invoice:
    invoice = db.session.get(Invoice, invoice_id, options=options, populate_existing=True)
    if invoice is None or invoice.fleet_id != fleet.id:
        raise NotFoundError(
            f"invoice_id={invoice_id} is not in fleet_id={fleet.id}",
            reason="We couldn't find that invoice.",
        )
    return invoice


def get_invoice_with_payments(fleet: Fleet, invoice_id: uuid.UUID) -> Invoice:
    """Load both in one statement, so that the invoice's sums agree with its payments."""
    return get_invoice(fleet, invoice_id, joinedload(Invoice.payments))


def list_invoices(fleet: Fleet, query: InvoiceQuery) -> Page[Invoice]:
    """List unpaid invoices oldest first, and any other selection newest first."""
    statement = select(Invoice).where(Invoice.fleet_id == fleet.id)
    if query.state is not None:
        statement = statement.where(IS_UNPAID if query.state == "unpaid" else ~IS_UNPAID)
    return fetch_page(statement, [Invoice.serial_number], query, descending=query.state != "unpaid")


def find_next_invoice_due(fleet: Fleet) -> Invoice | None:
    return db.session.scalar(
        select(Invoice)
        .where(Invoice.fleet_id == fleet.id, IS_UNPAID)
        .order_by(Invoice.due_date, Invoice.serial_number)
        .limit(1)
    )


def summarize_billing(fleet: Fleet) -> BillingSummary:
    """Split the balance in one statement, so that all three figures come from one snapshot.

    The balance is the unbilled transactions plus what invoices still owe, so the unbilled amount
    needs no scan of transactions.
    """
    is_overdue = Invoice.due_date < get_local_date(get_utc_now(), fleet.time_zone)
    owed_sum = func.sum(Invoice.amount - Invoice.paid)
    balance, amount_owed, amount_overdue = db.session.execute(
        select(
            select(Fleet.balance).where(Fleet.id == fleet.id).scalar_subquery(),
            _replace_null(owed_sum),
            _replace_null(owed_sum.filter(is_overdue)),
        ).where(Invoice.fleet_id == fleet.id, IS_UNPAID)
    ).one()
    return BillingSummary(
        amount_owed=amount_owed,
        amount_overdue=amount_overdue,
        unbilled_amount=balance - amount_owed,
    )


def list_lines(invoice: Invoice, query: PageQuery) -> Page[InvoiceLine]:
    page = fetch_page(_select_lines(invoice), LINE_ORDER, query, descending=False)
    return Page([_build_line(transaction) for transaction in page.items], page.next_cursor)


def list_all_lines(invoice: Invoice) -> list[InvoiceLine]:
    transactions = db.session.scalars(_select_lines(invoice).order_by(*LINE_ORDER))
    return [_build_line(transaction) for transaction in transactions]


def sum_lines_by_card(invoice: Invoice) -> Sequence[tuple[str | None, str | None, int, Decimal]]:
    """Return each card's last four digits, current driver, line count and total."""
    statement = (
        select(Card.last4, User.name, func.count(), func.sum(Transaction.total))
        .join_from(Transaction, Transaction.card)
        .outerjoin(Card.driver)
        .where(Transaction.invoice_id == invoice.id)
        .group_by(Card.id, User.id)
        .order_by(User.name, Card.last4)
    )
    return db.session.execute(statement).all()


def _replace_null(amount: ColumnElement[Decimal]) -> ColumnElement[Decimal]:
    return func.coalesce(amount, 0)


def _select_lines(invoice: Invoice) -> Select[Transaction]:
    return (
        select(Transaction)
        .where(Transaction.invoice_id == invoice.id)
        .options(joinedload(Transaction.card), joinedload(Transaction.driver))
    )


def _build_line(transaction: Transaction) -> InvoiceLine:
    return InvoiceLine(
        id=transaction.id,
        kind=transaction.kind,
        at=transaction.at,
        station_name=transaction.station_name,
        driver_name=transaction.driver.name if transaction.driver else None,
        card_last4=transaction.card.last4,
        fuel=transaction.fuel,
        gallons=transaction.gallons,
        net_ppg=transaction.net_ppg,
        total=transaction.total,
    )
