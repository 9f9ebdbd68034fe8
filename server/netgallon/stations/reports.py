"""Reports of a wrong station location, and their review by an agent."""

import uuid
from dataclasses import dataclass

from sqlalchemy import distinct, func, select, update
from tzfpy import get_tz

from netgallon.accounts.models import User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.geocoding.station_index import index_station
from netgallon.stations.models import LocationReport, Station
from netgallon.stations.schemas import LocationReportInput
from netgallon.stations.service import get_station

FLAG_REPORTER_COUNT = 3

_IS_UNRESOLVED = LocationReport.resolved_at.is_(None)


@dataclass(frozen=True)
class FlaggedStation:
    station: Station
    reports: list[tuple[LocationReport, User]]


def create_location_report(
    station_id: uuid.UUID, reporter: User, details: LocationReportInput
) -> LocationReport:
    """Store a report, and flag the station once FLAG_REPORTER_COUNT users have reported it."""
    # The lock makes each of several concurrent reports count the ones before it.
    station = get_station(station_id, for_update=True)
    report = LocationReport(
        station_id=station.id,
        user_id=reporter.id,
        lat=details.lat,
        lng=details.lng,
        note=details.note,
    )
    db.session.add(report)
    if station.flagged_at is None and _count_reporters(station) >= FLAG_REPORTER_COUNT:
        station.flagged_at = get_utc_now()
    db.session.commit()
    return report


def list_flagged_stations() -> list[FlaggedStation]:
    """Return the flagged stations, oldest flag first, with their unresolved reports."""
    rows = db.session.execute(
        select(Station, LocationReport, User)
        .join(LocationReport, LocationReport.station_id == Station.id)
        .join(User, User.id == LocationReport.user_id)
        .where(Station.flagged_at.is_not(None), _IS_UNRESOLVED)
        .order_by(Station.flagged_at, LocationReport.at)
    )
    flagged_by_id: dict[uuid.UUID, FlaggedStation] = {}
    for station, report, reporter in rows:
        flagged = flagged_by_id.setdefault(station.id, FlaggedStation(station, []))
        flagged.reports.append((report, reporter))
    return list(flagged_by_id.values())


def correct_station_location(station_id: uuid.UUID, lat: float, lng: float) -> None:
    station = get_station(station_id, for_update=True)
    station.lat = lat
    station.lng = lng
    station.time_zone = get_tz(lng, lat)
    station.updated_at = get_utc_now()
    _resolve_reports(station)
    db.session.flush()
    index_station(station_id)
    db.session.commit()


def dismiss_location_reports(station_id: uuid.UUID) -> None:
    _resolve_reports(get_station(station_id, for_update=True))
    db.session.commit()


def _count_reporters(station: Station) -> int:
    return db.session.execute(
        select(func.count(distinct(LocationReport.user_id))).where(
            LocationReport.station_id == station.id, _IS_UNRESOLVED
        )
    ).scalar_one()


def _resolve_reports(station: Station) -> None:
    station.flagged_at = None
    db.session.execute(
        update(LocationReport)
        .where(LocationReport.station_id == station.id, _IS_UNRESOLVED)
        .values(resolved_at=get_utc_now())
    )
