"""Keyset paging with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from netgallon.core.database import db
from netgallon.core.errors import InvalidFieldError
from netgallon.core.schemas import InputModel, OutputModel

BIGINT_LIMIT = 2**63


class PageQuery(InputModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=200)


class PageModel[Item](OutputModel):
    """A page in a response. Give each use a named subclass, such as CardPage."""

    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class Page[Item]:
    items: Sequence[Item]
    next_cursor: str | None


def fetch_page[Item](
    statement: Select[Item],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    query: PageQuery,
    *,
    descending: bool = True,
) -> Page[Item]:
    """Return one page of `statement`. `sort_columns` must be non-null and unique together."""
    if query.cursor:
        sort_key = tuple_(*sort_columns)
        boundary = decode_cursor(query.cursor, [column.type.python_type for column in sort_columns])
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    items = rows[: query.limit]
    if len(rows) == len(items):
        return Page(items, None)
    return Page(items, encode_cursor([getattr(items[-1], column.key) for column in sort_columns]))


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        pairs = zip(value_types, from_json(urlsafe_b64decode(cursor)), strict=True)
        values: tuple[Any, ...] = tuple(
            TypeAdapter(value_type).validate_python(raw) for value_type, raw in pairs
        )
        for value in values:
            _check_storable(value)
    except (ValueError, TypeError) as error:
        raise InvalidFieldError(
            f"cursor={cursor!r} is malformed",
            field="cursor",
            reason="This list is out of date. Refresh it and try again.",
        ) from error
    return values


def _check_storable(value: object) -> None:
    has_nul = isinstance(value, str) and "\x00" in value
    overflows = isinstance(value, int) and abs(value) >= BIGINT_LIMIT
    if has_nul or overflows:
        raise ValueError(f"value={value!r} is outside its PostgreSQL type")
