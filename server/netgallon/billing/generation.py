"""Issues invoices.

One UPDATE assigns the unbilled transactions and returns their sum, so the lines always add up to
the amount and none is loaded into memory. It does not take the fleet lock, which would delay pump
authorizations: a capture that commits during the UPDATE stays unbilled for the next invoice.
"""

import uuid
from calendar import monthrange
from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, func, literal, select, update

from netgallon.accounts.models import Fleet
from netgallon.billing.models import Invoice, InvoiceKind
from netgallon.billing.notices import announce_invoice
from netgallon.core.clock import get_day_start, get_local_date, get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError
from netgallon.transactions.models import Transaction, TransactionStatus

ONE_DAY = timedelta(days=1)
# Inlined in the SQL, so that a prepared statement can use the partial index of unbilled rows.
POSTED_STATUS = literal(TransactionStatus.POSTED.value, literal_execute=True)


def issue_monthly_invoices(fleet: Fleet) -> list[Invoice]:
    """Issue an invoice for each month that has ended and is not billed yet, and commit."""
    _lock_invoicing(fleet.id)
    invoices = []
    today = _get_today(fleet)
    period_start = _find_period_start(fleet)
    while period_start is not None and (period_end := _get_month_end(period_start)) < today:
        if invoice := _issue_invoice(fleet, InvoiceKind.MONTHLY, period_start, period_end):
            invoices.append(invoice)
        period_start = period_end + ONE_DAY
    db.session.commit()
    return invoices


def issue_invoice_now(fleet: Fleet) -> Invoice:
    _lock_invoicing(fleet.id)
    today = _get_today(fleet)
    period_start = min(_find_period_start(fleet) or today, today)
    invoice = _issue_invoice(fleet, InvoiceKind.ON_DEMAND, period_start, today)
    if invoice is None:
        raise ConflictError(
            f"fleet_id={fleet.id} has no unbilled transactions, or their sum is negative",
            code="nothing_to_invoice",
            reason="There are no unbilled purchases to invoice right now.",
        )
    db.session.commit()
    return invoice


def _issue_invoice(
    fleet: Fleet, kind: InvoiceKind, period_start: date, period_end: date
) -> Invoice | None:
    """Bill every unbilled transaction up to `period_end`, including late captures.

    Return None if there is none, or if they are a net credit, which stays unbilled and so
    carries forward.
    """
    today = _get_today(fleet)
    invoice = Invoice(
        fleet_id=fleet.id,
        kind=kind,
        period_start=period_start,
        period_end=period_end,
        issued_on=today,
        due_date=today + timedelta(days=fleet.payment_terms_days),
    )
    with db.session.begin_nested() as savepoint:
        db.session.add(invoice)
        db.session.flush()
        cutoff = get_day_start(period_end + ONE_DAY, fleet.time_zone)
        lines = (
            update(Transaction)
            .where(_is_unbilled(fleet), Transaction.at < cutoff)
            .values(invoice_id=invoice.id)
            .returning(Transaction.total)
            .cte()
        )
        line_count, amount = db.session.execute(select(func.count(), func.sum(lines.c.total))).one()
        if line_count == 0 or amount < 0:
            savepoint.rollback()
            return None
    invoice.line_count = line_count
    invoice.amount = amount
    announce_invoice(invoice)
    return invoice


def _find_period_start(fleet: Fleet) -> date | None:
    """Return the first day of the next invoice's period, or None if nothing is unbilled."""
    earliest_at = db.session.scalar(select(func.min(Transaction.at)).where(_is_unbilled(fleet)))
    if earliest_at is None:
        return None
    month_start = get_local_date(earliest_at, fleet.time_zone).replace(day=1)
    latest_invoice = db.session.scalar(
        select(Invoice)
        .where(Invoice.fleet_id == fleet.id)
        .order_by(Invoice.serial_number.desc())
        .limit(1)
    )
    if latest_invoice is None:
        return month_start
    # An on-demand invoice covers only part of its last day. After a change of time zone, that day
    # can lie in a month that already has its monthly invoice.
    billed_month_end = db.session.scalar(
        select(func.max(Invoice.period_end)).filter_by(fleet_id=fleet.id, kind=InvoiceKind.MONTHLY)
    )
    next_month_start = billed_month_end + ONE_DAY if billed_month_end else month_start
    return max(month_start, latest_invoice.period_end, next_month_start)


def _is_unbilled(fleet: Fleet) -> ColumnElement[bool]:
    return and_(
        Transaction.fleet_id == fleet.id,
        Transaction.status == POSTED_STATUS,
        Transaction.invoice_id.is_(None),
    )


def _lock_invoicing(fleet_id: uuid.UUID) -> None:
    """Let one database transaction at a time issue invoices for the fleet."""
    lock_key = func.hashtextextended(f"invoicing:{fleet_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def _get_today(fleet: Fleet) -> date:
    return get_local_date(get_utc_now(), fleet.time_zone)


def _get_month_end(day: date) -> date:
    return day.replace(day=monthrange(day.year, day.month)[1])
