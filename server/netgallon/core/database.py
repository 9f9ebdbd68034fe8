"""The SQLAlchemy base class, session and column types that every feature shares."""

import logging
import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import CheckConstraint, DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, mapped_column

from netgallon.core.clock import get_utc_now

logger = logging.getLogger(__name__)

UuidKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_utc_now)]
MoneyColumn = Annotated[Decimal, mapped_column(Numeric(14, 2))]
PriceColumn = Annotated[Decimal, mapped_column(Numeric(7, 3))]


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def create_enum_type(enum_class: type[StrEnum] = StrEnum) -> Enum:
    """Store an enum's values as text, so that a migration can add a value in a transaction."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=_get_enum_values)


def create_enum_array_type(enum_class: type[StrEnum]) -> ARRAY[Any]:
    return ARRAY(create_enum_type(enum_class))


def create_enum_check(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    """Restrict `column_name` to the values of `enum_class`."""
    values = ", ".join(f"'{value}'" for value in _get_enum_values(enum_class))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def close_session(_error: BaseException | None) -> None:
    """End the session's last transaction without replacing a finished response by a 500.

    PostgreSQL rolls back the transaction of a lost connection itself.
    """
    try:
        db.session.close()
    except OperationalError:
        logger.warning("The database connection was lost before the session was closed")
