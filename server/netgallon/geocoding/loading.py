"""Merges imported streets, addresses, towns and ZIP codes into the geocoding tables."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import text

from netgallon.core.bulk import copy_rows, execute_sql
from netgallon.core.database import db
from netgallon.geocoding.models import PlaceKind
from netgallon.geocoding.search_keys import create_missing_search_keys
from netgallon.geocoding.text import capitalize_name, normalize_house_number, normalize_text

MAX_TOWN_DISTANCE_METERS = 40_000
MAX_POSTCODE_DISTANCE_METERS = 25_000


class PlaceRecord(NamedTuple):
    """One imported place. An address is a street with a house number."""

    kind: PlaceKind
    name: str
    lat: float
    lng: float
    house_number: str = ""
    city: str = ""
    state: str = ""
    postcode: str = ""
    prominence: int = 0


@dataclass(frozen=True)
class PlaceCounts:
    changed_place_count: int
    changed_address_count: int


def build_nearest_town_query(location: str) -> str:
    """Return SQL that selects the town nearest to the SQL expression `location`."""
    return f"""
        SELECT * FROM (
            SELECT name, state, natural_key, location <-> {location} AS meters FROM places
            WHERE kind = 'town' AND prominence > 0 ORDER BY meters LIMIT 1
        ) town WHERE meters < {MAX_TOWN_DISTANCE_METERS}"""


def build_postcode_state_query(location: str) -> str:
    """Return SQL that selects the state of the ZIP code nearest to the expression `location`."""
    return f"""
        SELECT state FROM (
            SELECT state, location <-> {location} AS meters FROM places
            WHERE kind = 'postcode' ORDER BY meters LIMIT 1
        ) postcode WHERE meters < {MAX_POSTCODE_DISTANCE_METERS}"""


# Two towns of one state can share a name, so a town's key includes its rounded position.
_CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_places (
        kind text, name text, name_key text, city text, city_key text, state text, postcode text,
        house_number text COLLATE "C", prominence smallint, lat float8, lng float8,
        location geography GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
        natural_key text COLLATE "C" GENERATED ALWAYS AS (
            kind || '|' || name_key || '|' || CASE
                WHEN kind = 'postcode' THEN ''
                WHEN kind = 'town' OR city_key = ''
                    THEN state || '|' || round(lat * 10)::text || '|' || round(lng * 10)::text
                ELSE city_key || '|' || state || '|' || postcode
            END
        ) STORED
    ) ON COMMIT DROP"""
_STAGED_COLUMNS = (
    *("kind", "name", "name_key", "city", "city_key", "state", "postcode"),
    *("house_number", "prominence", "lat", "lng"),
)

_INFER_TOWN_STATES = (
    """CREATE TEMPORARY TABLE state_samples ON COMMIT DROP AS
       SELECT DISTINCT state, ST_SnapToGrid(location::geometry, 0.01)::geography AS location
       FROM staged_places WHERE state <> ''
           AND EXISTS (SELECT FROM staged_places WHERE kind = 'town' AND state = '')""",
    "CREATE INDEX ON state_samples USING gist (location)",
    f"""UPDATE staged_places staged SET state = coalesce(
            ({build_postcode_state_query("staged.location")}),
            (SELECT state FROM state_samples ORDER BY location <-> staged.location, state LIMIT 1),
            '')
        WHERE kind = 'town' AND state = ''""",
)

_INFER_STREET_LOCALITIES = f"""
    UPDATE staged_places staged SET (city, city_key, state) = (
        SELECT coalesce(nullif(staged.city, ''), town.name, ''),
               coalesce(nullif(staged.city_key, ''), split_part(town.natural_key, '|', 2), ''),
               coalesce(nullif(staged.state, ''), town.state, '')
        FROM (SELECT) one_row
        LEFT JOIN ({build_nearest_town_query("staged.location")}) town ON true
    )
    WHERE kind = 'street' AND (city = '' OR state = '')"""

# A street's position is its imported point that is nearest to the center of them all.
_UPSERT_PLACES = """
    WITH merged AS (
        SELECT natural_key, kind, min(name COLLATE "C") AS name, min(city COLLATE "C") AS city,
               min(state) AS state, min(postcode) AS postcode, max(prominence) AS prominence,
               ST_ClosestPoint(ST_Collect(ST_Point(lng, lat)), ST_Point(
                   (min(lng) + max(lng)) / 2, (min(lat) + max(lat)) / 2)) AS point
        FROM (SELECT * FROM staged_places WHERE (kind = 'street') = :is_street
              ORDER BY natural_key, lat, lng) sorted
        GROUP BY natural_key, kind
    ), changed AS (
        INSERT INTO places AS stored
            (natural_key, kind, name, street_address, city, state, postcode, prominence, lat, lng)
        SELECT natural_key, kind, name, '', city, state, postcode, prominence,
               ST_Y(point), ST_X(point)
        FROM merged WHERE NOT EXISTS (
            SELECT FROM places WHERE natural_key = merged.natural_key
                AND (name, city, state, prominence, lat, lng) = (merged.name, merged.city,
                    merged.state, merged.prominence, ST_Y(point), ST_X(point)))
        ON CONFLICT (natural_key) DO UPDATE SET (name, city, state, prominence, lat, lng) = (
            excluded.name, excluded.city, excluded.state, excluded.prominence,
            excluded.lat, excluded.lng)
        RETURNING id
    ), stale_keys AS (
        DELETE FROM search_keys WHERE place_id IN (SELECT id FROM changed)
    )
    SELECT count(*) FROM changed"""

_UPSERT_ADDRESSES = """
    INSERT INTO addresses AS stored (street_id, house_number, lat, lng)
    SELECT DISTINCT ON (places.id, house_number) places.id, house_number, staged.lat, staged.lng
    FROM staged_places staged JOIN places USING (natural_key)
    WHERE house_number <> ''
    ORDER BY places.id, house_number, staged.lat, staged.lng
    ON CONFLICT (street_id, house_number) DO UPDATE SET lat = excluded.lat, lng = excluded.lng
    WHERE (stored.lat, stored.lng) <> (excluded.lat, excluded.lng)"""


@lru_cache(maxsize=10_000)
def _format_name_and_key(name: str) -> tuple[str, str]:
    return capitalize_name(name), normalize_text(name)


def _build_staged_row(record: PlaceRecord) -> tuple[object, ...]:
    return (
        record.kind.value,
        *_format_name_and_key(record.name),
        *_format_name_and_key(record.city),
        record.state,
        record.postcode,
        normalize_house_number(record.house_number),
        record.prominence,
        record.lat,
        record.lng,
    )


def _upsert_places(*, is_street: bool) -> int:
    changed_count: int = db.session.scalar(text(_UPSERT_PLACES), {"is_street": is_street})
    execute_sql("ANALYZE places")
    return changed_count


def load_places(records: Iterable[PlaceRecord]) -> PlaceCounts:
    """Add or update `records`, taking a missing city or state from the nearest town.

    Call it at most once per transaction. The caller commits.
    """
    execute_sql(_CREATE_STAGING_TABLE)
    copy_rows("staged_places", _STAGED_COLUMNS, map(_build_staged_row, records))
    execute_sql("ANALYZE staged_places")
    for statement in _INFER_TOWN_STATES:
        execute_sql(statement)
    changed_place_count = _upsert_places(is_street=False)
    execute_sql(_INFER_STREET_LOCALITIES)
    changed_place_count += _upsert_places(is_street=True)
    changed_address_count = execute_sql(_UPSERT_ADDRESSES)
    create_missing_search_keys()
    execute_sql("ANALYZE addresses, search_keys")
    return PlaceCounts(changed_place_count, changed_address_count)
