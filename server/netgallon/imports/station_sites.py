"""Groups imported station records into physical sites, and matches those to stored stations."""

from collections.abc import Iterable
from typing import NamedTuple

from tzfpy import get_tz

from netgallon.core.bulk import copy_rows, execute_sql
from netgallon.geocoding.loading import build_nearest_town_query, build_postcode_state_query
from netgallon.imports.report import ImportReport, Summary
from netgallon.stations.models import Amenity

SAME_SITE_METERS = 30
UNNAMED_STATION = "Fuel station"


class StationRecord(NamedTuple):
    """One imported station. None means that the source does not say."""

    row_number: int
    external_id: str
    name: str | None
    lat: float
    lng: float
    address: str | None
    state: str | None
    hours: str | None
    accepts: bool
    amenities: list[Amenity]


def _build_same_site_condition(first: str, second: str) -> str:
    """Return SQL that is true when two rows are close, and their names do not start differently."""
    first_words = (
        f"""substring(translate(lower(nullif({alias}.name, '{UNNAMED_STATION}')), '''’-.', '')
                      FROM '[a-z0-9]+')"""
        for alias in (first, second)
    )
    return f"""ST_DWithin({first}.location, {second}.location, {SAME_SITE_METERS}, false)
               AND coalesce({" = ".join(first_words)}, true)"""


# Of the rows of one site, the one with the lowest priority value supplies each field it has.
_CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_stations (
        row_number int, external_id text, name text, lat float8, lng float8, address text,
        state text, hours text, accepts bool, amenities text[], time_zone text,
        location geography GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
        priority bigint
            GENERATED ALWAYS AS (((name IS NULL)::int::bigint << 32) + row_number) STORED
    ) ON COMMIT DROP"""

_FIND_REPEATED_IDS = """
    CREATE TEMPORARY TABLE repeated_ids ON COMMIT DROP AS
    SELECT * FROM (
        SELECT row_number, external_id, min(row_number) OVER (PARTITION BY external_id) AS first_row
        FROM staged_stations
    ) numbered WHERE row_number > first_row"""
_SELECT_REJECTIONS = """
    SELECT row_number, format('id=%L is already in row %s', external_id, first_row)
    FROM repeated_ids ORDER BY row_number"""

# A row belongs to the station that has its id, else to a stored station on the same site, else to
# the best row of this file on the same site. A station moves only when its source moves it, which
# preserves a position that an agent corrected.
_MATCH_ROWS = (
    "DELETE FROM staged_stations WHERE row_number IN (SELECT row_number FROM repeated_ids)",
    "CREATE INDEX ON staged_stations USING gist (location)",
    "ANALYZE staged_stations",
    f"""CREATE TEMPORARY TABLE station_matches ON COMMIT DROP AS
        SELECT priority, gen_random_uuid() AS new_station_id,
            coalesce(source.station_id, same_id.id, (
                SELECT id FROM stations WHERE {_build_same_site_condition("staged", "stations")}
                ORDER BY stations.location <-> staged.location, stations.external_id LIMIT 1
            )) AS station_id,
            coalesce((source.lat, source.lng) <> (staged.lat, staged.lng), same_id.id IS NOT NULL)
                AS is_moved,
            (SELECT min(priority) FROM staged_stations other
             WHERE {_build_same_site_condition("staged", "other")}) AS leader_priority
        FROM staged_stations staged
        LEFT JOIN station_sources source USING (external_id)
        LEFT JOIN stations same_id USING (external_id)""",
    "ANALYZE station_matches",
    """UPDATE station_matches SET station_id = new_station_id
       WHERE station_id IS NULL AND leader_priority = priority""",
)
_ADOPT_LEADER_STATIONS = """
    UPDATE station_matches follower SET station_id = leader.station_id FROM station_matches leader
    WHERE follower.station_id IS NULL AND leader.priority = follower.leader_priority
        AND leader.station_id IS NOT NULL"""

_FIRST_VALUES = ", ".join(
    f"(array_agg({column} ORDER BY priority) FILTER (WHERE {column} IS NOT NULL))[1] AS {column}"
    for column in (
        *("external_id", "name", "lat", "lng", "location", "is_moved"),
        *("address", "state", "hours", "time_zone"),
    )
)
_MERGE_SITES = f"""
    CREATE TEMPORARY TABLE staged_sites ON COMMIT DROP AS
    SELECT station_id, {_FIRST_VALUES}, bool_or(accepts) AS accepts,
        array_remove(array_agg(DISTINCT amenity), NULL) AS amenities,
        CAST(NULL AS text) AS approximate_address
    FROM staged_stations JOIN station_matches USING (priority)
    LEFT JOIN unnest(amenities) AS amenity ON true
    GROUP BY station_id"""
_INFER_STATES = f"""
    UPDATE staged_sites site SET state = coalesce(
        (SELECT state FROM stations WHERE id = site.station_id),
        ({build_postcode_state_query("site.location")}),
        (SELECT nullif(state, '') FROM ({build_nearest_town_query("site.location")}) nearest))
    WHERE state IS NULL"""
_INFER_APPROXIMATE_ADDRESSES = f"""
    UPDATE staged_sites site SET approximate_address = (
        SELECT 'Near ' || concat_ws(', ', name, nullif(state, ''))
        FROM ({build_nearest_town_query("site.location")}) nearest)
    WHERE address IS NULL"""


def _build_staged_row(record: StationRecord) -> tuple[object, ...]:
    amenity_names = [amenity.value for amenity in record.amenities]
    return (*record[:-1], amenity_names, get_tz(record.lng, record.lat))


def stage_sites(records: Iterable[StationRecord], report: ImportReport) -> Summary:
    """Fill the temporary tables staged_stations, station_matches and staged_sites."""
    execute_sql(_CREATE_STAGING_TABLE)
    columns = (*StationRecord._fields, "time_zone")
    record_count = copy_rows("staged_stations", columns, map(_build_staged_row, records))
    record_count -= execute_sql(_FIND_REPEATED_IDS)
    report.reject_selected_rows(_SELECT_REJECTIONS)
    for statement in _MATCH_ROWS:
        execute_sql(statement)
    while execute_sql(_ADOPT_LEADER_STATIONS):
        pass
    site_count = execute_sql(_MERGE_SITES)
    execute_sql("ANALYZE staged_sites")
    execute_sql(_INFER_STATES)
    execute_sql(_INFER_APPROXIMATE_ADDRESSES)
    return {"Stations in the file": site_count, "Duplicates merged": record_count - site_count}
