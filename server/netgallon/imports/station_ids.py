"""Resolves the station ids that other systems use."""

from sqlalchemy import bindparam, func, select

from netgallon.core.database import db
from netgallon.imports.models import StationSource
from netgallon.imports.values import normalize_station_id
from netgallon.stations.models import Station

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


def find_station_by_external_id(external_id: str) -> Station | None:
    """Return the station that has `external_id` as its main id or as the id of any source."""
    parameters = {"external_id": external_id, "normalized_id": normalize_station_id(external_id)}
    return db.session.scalar(_SELECT_STATION, parameters)
