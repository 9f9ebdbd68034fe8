"""Keeps the searchable copy of the stations equal to the stations table."""

import uuid

from netgallon.core.bulk import execute_sql
from netgallon.geocoding.loading import build_nearest_town_query
from netgallon.geocoding.models import Place
from netgallon.geocoding.search_keys import create_missing_search_keys

# The key covers every copied field, so a changed station is deleted and inserted again.
_CURRENT_STATIONS = """
    SELECT 'station|' || id || md5(row(name, address, state, lat, lng)::text) AS natural_key, *
    FROM stations WHERE accepts"""

_IS_STALE = f"""
    NOT EXISTS (SELECT FROM ({_CURRENT_STATIONS}) station WHERE natural_key = places.natural_key)"""

_INSERT_MISSING_PLACES = f"""
    INSERT INTO places
        (natural_key, kind, name, street_address, city, state, postcode, prominence, lat, lng)
    SELECT natural_key, 'station', name, coalesce(substring(address FROM :street_pattern), ''),
           coalesce(
               substring(address FROM :city_pattern),
               (SELECT name FROM ({build_nearest_town_query("station.location")}) nearest),
               ''),
           coalesce(state, ''), '', 0, lat, lng
    FROM ({_CURRENT_STATIONS}) station
    WHERE NOT EXISTS (SELECT FROM places WHERE natural_key = station.natural_key)"""

# Both read an address such as "12 Main Street, Stowe, VT 05672".
_ADDRESS_PATTERNS = {
    "street_pattern": r"^(\d+\S* [^,]+)",
    "city_pattern": r"(?:^|, )([^,0-9]+), [A-Z]{2}(?:,? [0-9-]+)?$",
}


def _delete_station_places(condition: str, **parameters: object) -> None:
    statement = f"""
        WITH deleted AS (DELETE FROM places WHERE kind = 'station' AND {condition} RETURNING id)
        DELETE FROM search_keys WHERE place_id IN (SELECT id FROM deleted)"""
    execute_sql(statement, **parameters)


def index_stations(*, retries_missing_cities: bool = False) -> None:
    """Make the accepting stations, and no others, searchable. The caller commits.

    Pass `retries_missing_cities` after loading towns, which can give more stations a city.
    """
    # Joining the two conditions with OR would rescan the stations for every place.
    _delete_station_places(_IS_STALE)
    if retries_missing_cities:
        _delete_station_places("city = ''")
    execute_sql(_INSERT_MISSING_PLACES, **_ADDRESS_PATTERNS)
    create_missing_search_keys()


def index_station(station_id: uuid.UUID) -> None:
    """Update the searchable copy of one station, without a scan of the others."""
    first_key, last_key = f"station|{station_id}", f"station|{station_id}~"
    _delete_station_places("natural_key BETWEEN :first AND :last", first=first_key, last=last_key)
    execute_sql(f"{_INSERT_MISSING_PLACES} AND id = :id", id=station_id, **_ADDRESS_PATTERNS)
    create_missing_search_keys(Place.natural_key >= first_key, Place.natural_key <= last_key)
