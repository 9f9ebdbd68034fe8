"""Merges imported station records into the stations table, one station per physical site."""

from collections.abc import Collection, Iterable

from sqlalchemy import text

from netgallon.core.bulk import execute_sql
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.geocoding.station_index import index_stations
from netgallon.imports.report import ImportReport, Summary
from netgallon.imports.station_sites import UNNAMED_STATION, StationRecord, stage_sites
from netgallon.stations.models import Amenity


def _join_column_names(prefix: str = "") -> str:
    names = (
        *("external_id", "name", "lat", "lng", "time_zone"),
        *("address", "approximate_address", "state", "hours", "accepts"),
    )
    return ", ".join(prefix + name for name in names)


# `overrides` is false for OpenStreetMap data about a station that the card network's list names.
# Such data only fills that station's null fields.
_UPDATE_STATIONS = f"""
    WITH ranked_sites AS (
        SELECT *, :is_listed OR NOT EXISTS (
            SELECT FROM station_sources WHERE station_id = site.station_id AND is_listed
        ) AS overrides FROM staged_sites site
    ), desired AS (
        SELECT id,
            CASE WHEN overrides THEN site.external_id ELSE old.external_id END AS external_id,
            coalesce(CASE WHEN overrides OR old.name = '{UNNAMED_STATION}' THEN site.name END,
                     old.name) AS name,
            CASE WHEN overrides AND is_moved THEN site.lat ELSE old.lat END AS lat,
            CASE WHEN overrides AND is_moved THEN site.lng ELSE old.lng END AS lng,
            CASE WHEN overrides AND is_moved THEN site.time_zone ELSE old.time_zone END
                AS time_zone,
            coalesce(CASE WHEN overrides THEN site.address END, old.address, site.address)
                AS address,
            CASE WHEN overrides THEN site.approximate_address ELSE old.approximate_address END
                AS approximate_address,
            coalesce(CASE WHEN overrides THEN site.state END, old.state, site.state) AS state,
            coalesce(CASE WHEN overrides THEN site.hours END, old.hours, site.hours) AS hours,
            CASE WHEN overrides THEN site.accepts ELSE old.accepts END AS accepts,
            CASE WHEN overrides THEN ARRAY(
                SELECT unnest(old.amenities) EXCEPT SELECT unnest(CAST(:stated_amenities AS text[]))
                UNION SELECT unnest(site.amenities) ORDER BY 1
            ) ELSE old.amenities END AS amenities
        FROM ranked_sites site JOIN stations old ON old.id = site.station_id
    )
    UPDATE stations old SET ({_join_column_names()}, amenities, updated_at) =
        ({_join_column_names("new.")}, new.amenities, :now)
    FROM desired new WHERE new.id = old.id AND (
        ({_join_column_names("old.")}) IS DISTINCT FROM ({_join_column_names("new.")})
        OR NOT (old.amenities @> new.amenities AND old.amenities <@ new.amenities))"""

# Inserting in spatial order puts the stations of one Finder request on few pages.
_INSERT_STATIONS = f"""
    INSERT INTO stations (id, external_id, name, lat, lng, time_zone, address,
                          approximate_address, state, hours, accepts, amenities, updated_at)
    SELECT station_id, external_id, coalesce(name, '{UNNAMED_STATION}'), lat, lng, time_zone,
           address, approximate_address, state, hours, accepts, amenities, :now
    FROM staged_sites WHERE NOT EXISTS (SELECT FROM stations WHERE id = station_id)
    ORDER BY location::geometry"""

_UPSERT_SOURCES = """
    INSERT INTO station_sources AS stored (external_id, station_id, is_listed, lat, lng)
    SELECT external_id, station_id, :is_listed, lat, lng
    FROM staged_stations JOIN station_matches USING (priority)
    ON CONFLICT (external_id) DO UPDATE
    SET (is_listed, lat, lng) = (excluded.is_listed, excluded.lat, excluded.lng)
    WHERE excluded.is_listed >= stored.is_listed AND (stored.is_listed, stored.lat, stored.lng)
        <> (excluded.is_listed, excluded.lat, excluded.lng)"""

_IS_ACCEPTING_AND_ABSENT = "accepts AND NOT EXISTS (SELECT FROM staged_sites WHERE station_id = id)"


def merge_stations(
    records: Iterable[StationRecord],
    report: ImportReport,
    *,
    is_listed: bool,
    stated_amenities: Collection[Amenity],
    is_complete: bool = False,
) -> Summary:
    """Add or update the stations of `records`. The caller commits.

    `is_listed` marks the card network's list. A station loses each of `stated_amenities` that its
    record lacks. With `is_complete`, a station that has no record stops accepting the card.
    """
    summary = stage_sites(records, report)
    now = get_utc_now()
    summary["Stations changed"] = execute_sql(
        _UPDATE_STATIONS,
        is_listed=is_listed,
        stated_amenities=[amenity.value for amenity in stated_amenities],
        now=now,
    )
    summary["Stations added"] = execute_sql(_INSERT_STATIONS, now=now)
    execute_sql(_UPSERT_SOURCES, is_listed=is_listed)
    execute_sql("ANALYZE stations, station_sources")
    if is_complete:
        summary["Stations no longer accepting"] = execute_sql(
            "UPDATE stations SET accepts = false, updated_at = :now "
            f"WHERE {_IS_ACCEPTING_AND_ABSENT}",
            now=now,
        )
    elif is_listed:
        summary["Accepting stations not in the file"] = db.session.scalar(
            text(f"SELECT count(*) FROM stations WHERE {_IS_ACCEPTING_AND_ABSENT}")
        )
    index_stations()
    execute_sql("ANALYZE places, search_keys")
    return summary
