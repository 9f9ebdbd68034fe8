"""Resolves the station ids that other systems use."""

import re

from sqlalchemy import bindparam, func, select

from netgallon.core.database import db
from netgallon.stations.models import Station, StationSource

_SELECT_STATION = select(Station).where(
    Station.id
    == func.coalesce(
        select(Station.id)
        .where(Station.external_id == bindparam("external_id"))
        .correlate(None)
        .scalar_subquery(),
        select(StationSource.station_id)
        .where(StationSource.external_id == bindparam("normalized_id"))
        .scalar_subquery(),
    )
)


def normalize_station_id(text: str) -> str:
    """Ignore letter case, and the ways in which spreadsheets rewrite a number: "#0042", "42.0"."""
    match = re.fullmatch(r"#? ?0*(\d+)(\.0+)?", text)
    return match[1] if match else text.lower()


def find_station_by_external_id(external_id: str) -> Station | None:
    """Return the station that has `external_id` as its main id or as the id of any source."""
    parameters = {"external_id": external_id, "normalized_id": normalize_station_id(external_id)}
    return db.session.scalar(_SELECT_STATION, parameters)
