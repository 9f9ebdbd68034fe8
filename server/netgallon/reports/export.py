"""Streams transactions as a CSV file that Excel opens correctly."""

import csv
from collections.abc import Iterable, Iterator
from io import StringIO
from typing import Any

from sqlalchemy import Engine, Select, SQLColumnExpression, String, Text, case, cast, func, select

from netgallon.accounts.models import User
from netgallon.billing.models import INVOICE_NUMBER_PREFIX, Invoice
from netgallon.cards.models import Card
from netgallon.core.database import db
from netgallon.stations.models import Station
from netgallon.transactions.models import Transaction, TransactionStatus
from netgallon.transactions.queries import TransactionFilter, build_conditions

BATCH_SIZE = 2000
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def stream_transactions_csv(selection: TransactionFilter, time_zone: str) -> Iterator[str]:
    """Return an iterator that needs no application context and holds one batch at a time."""
    columns = _build_columns(time_zone)
    # PostgreSQL formats every value, so that Python builds no Decimal, datetime or UUID per row.
    statement = (
        select(*(cast(column, Text).label(name) for name, column in columns.items()))
        .select_from(Transaction)
        .join(Card, Card.id == Transaction.card_id)
        .outerjoin(User, User.id == Transaction.driver_id)
        .outerjoin(Station, Station.id == Transaction.station_id)
        .outerjoin(Invoice, Invoice.id == Transaction.invoice_id)
        .where(*build_conditions(selection))
        .order_by(Transaction.at.desc(), Transaction.id.desc())
    )
    return _stream_rows(db.engine, statement, list(columns))


def _build_columns(time_zone: str) -> dict[str, SQLColumnExpression[Any]]:
    local_time = func.timezone(time_zone, Transaction.at)
    is_pending = Transaction.status == TransactionStatus.PENDING
    return {
        "Date": func.to_char(local_time, "YYYY-MM-DD"),
        "Time": func.to_char(local_time, "HH24:MI:SS"),
        "Type": Transaction.kind,
        "Status": Transaction.status,
        "Driver": _escape_formula(User.name),
        # The prefix keeps Excel from dropping leading zeros.
        "Card": "****" + cast(Card.last4, String),
        "Station": _escape_formula(Transaction.station_name),
        "Address": _escape_formula(Station.address),
        "State": _escape_formula(Station.state),
        "Fuel": Transaction.fuel,
        "Gallons": Transaction.gallons,
        "Price per gallon": Transaction.ppg,
        "Discount per gallon": Transaction.discount,
        "Total": Transaction.total,
        "Amount on hold": case((is_pending, Transaction.approved_amount)),
        "Missed savings": Transaction.missed_savings,
        "Odometer": Transaction.odometer,
        "Decline reason": func.replace(Transaction.decline_code, "_", " "),
        "Invoice": INVOICE_NUMBER_PREFIX + cast(Invoice.serial_number, String),
        "Transaction ID": Transaction.id,
    }


def _escape_formula(text: SQLColumnExpression[Any]) -> SQLColumnExpression[Any]:
    starts_like_formula = func.left(func.ltrim(text), 1).in_(FORMULA_PREFIXES)
    return case((starts_like_formula, "'" + text), else_=text)


def _stream_rows(
    engine: Engine, statement: Select[*tuple[Any, ...]], header: list[str]
) -> Iterator[str]:
    yield BYTE_ORDER_MARK + _format_rows([header])
    with engine.connect() as connection:
        result = connection.execute(statement, execution_options={"yield_per": BATCH_SIZE})
        for rows in result.partitions():
            yield _format_rows(rows)


def _format_rows(rows: Iterable[Iterable[object]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()
