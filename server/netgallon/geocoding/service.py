"""Search as you type, over the imported places."""

import math
from collections.abc import Iterable
from typing import Any

from sqlalchemy import Row, text

from netgallon.core.database import db
from netgallon.geocoding.models import PlaceKind
from netgallon.geocoding.query import (
    Interpretation,
    interpret_query,
    list_corrected_prefixes,
    list_shortened_prefixes,
    list_typed_prefixes,
)
from netgallon.geocoding.schemas import GeocodeResult
from netgallon.geocoding.scopes import GLOBAL_SCOPE, get_key_limits_by_scope
from netgallon.geocoding.text import format_address, normalize_text

MAX_RESULT_COUNT = 8
MAX_CANDIDATE_COUNT = 20
MAX_CORRECTION_COUNT = 40
# With more prefixes than this, they share the key limits of this many.
FULL_LIMIT_PREFIX_COUNT = 2
MILES_PER_DEGREE = 69

# In the units of `search_keys.KIND_PENALTIES`.
UNFINISHED_NAME_PENALTY = 1.5
UNFINISHED_WORD_PENALTY = 0.25
HOUSE_NUMBER_BONUS = 4.5

type Prefix = tuple[str, str | None]
"""The start of a search key, and the house number to look up on each street that it matches."""

# "~" sorts after every character of a key, so the range holds the keys that start with the prefix.
_RANK_MATCHES = text(f"""
    WITH matched AS (
        SELECT key.place_id, prefix.house_number, key.lat, key.lng, min(key.penalty
            + {UNFINISHED_NAME_PENALTY} * (length(prefix.start) < key.name_length)::int
            + {UNFINISHED_WORD_PENALTY} * (
                strpos(substr(key.search_text, length(prefix.start), 2), ' ') = 0)::int
        ) AS penalty
        FROM unnest(CAST(:starts AS text[]), CAST(:house_numbers AS text[]))
            AS prefix(start, house_number)
        CROSS JOIN unnest(CAST(:scopes AS int[]), CAST(:key_limits AS int[]))
            AS area(scope, key_limit)
        CROSS JOIN LATERAL (
            SELECT place_id, search_text, is_street, name_length, penalty, lat, lng FROM search_keys
            WHERE scope = area.scope
                AND search_text >= prefix.start AND search_text < prefix.start || '~'
            ORDER BY search_text LIMIT area.key_limit
        ) key
        WHERE key.is_street OR prefix.house_number IS NULL
        GROUP BY key.place_id, prefix.house_number, key.lat, key.lng
    ), located AS (
        SELECT place_id, address.house_number,
               coalesce(address.lat, matched.lat) AS lat, coalesce(address.lng, matched.lng) AS lng,
               penalty - {HOUSE_NUMBER_BONUS} * (address.lat IS NOT NULL)::int AS penalty
        FROM matched LEFT JOIN LATERAL (
            SELECT house_number, lat, lng FROM addresses
            WHERE street_id = matched.place_id AND house_number = matched.house_number LIMIT 1
        ) address ON true
    ), ranked AS (
        SELECT *, penalty + coalesce(ln(
            2 + {MILES_PER_DEGREE} * (
                point(lng * :lng_scale, lat) <-> point(:lng * :lng_scale, :lat))), 0) AS cost
        FROM located ORDER BY cost, place_id LIMIT {MAX_CANDIDATE_COUNT}
    )
    SELECT kind, name, street_address, city, state, postcode, house_number, ranked.lat, ranked.lng
    FROM ranked JOIN places ON id = place_id ORDER BY cost, place_id""")

_SELECT_MATCHING_STARTS = text(f"""
    SELECT start FROM unnest(string_to_array(:starts, ',')) AS start
    CROSS JOIN LATERAL (
        SELECT FROM search_keys
        WHERE scope = {GLOBAL_SCOPE} AND search_text >= start AND search_text < start || '~'
        ORDER BY search_text LIMIT 1
    ) key
    ORDER BY length(start) DESC, start LIMIT :limit""")


def search_places(query: str, bias: tuple[float, float] | None = None) -> list[GeocodeResult]:
    """Return the best matches for `query`, preferring those near the (lat, lng) of `bias`.

    When the text matches nothing as typed, it is tried with one typo corrected, and then without
    its last words, such as an unknown town.
    """
    interpretations = interpret_query(query)
    for list_starts in (_list_typed_starts, _list_corrected_starts, _list_shortened_starts):
        prefixes = [
            (start, interpretation.house_number)
            for interpretation in interpretations
            for start in list_starts(interpretation)
        ]
        if prefixes and (results := _build_results(_rank_matches(prefixes, bias))):
            return results
    return []


def _list_typed_starts(interpretation: Interpretation) -> list[str]:
    return list_typed_prefixes(interpretation.words)


def _list_corrected_starts(interpretation: Interpretation) -> list[str]:
    starts = list_corrected_prefixes(interpretation.words)
    return _select_matching_starts(starts, MAX_CORRECTION_COUNT)


def _list_shortened_starts(interpretation: Interpretation) -> list[str]:
    return _select_matching_starts(list_shortened_prefixes(interpretation.words), limit=1)


def _select_matching_starts(starts: list[str], limit: int) -> list[str]:
    """Return the longest of `starts` that begin a search key."""
    if not starts:
        return []
    parameters = {"starts": ",".join(starts), "limit": limit}
    return list(db.session.scalars(_SELECT_MATCHING_STARTS, parameters))


def _rank_matches(
    prefixes: list[Prefix], bias: tuple[float, float] | None
) -> Iterable[Row[*tuple[Any, ...]]]:
    key_limits = get_key_limits_by_scope(bias)
    limit_share = min(1, FULL_LIMIT_PREFIX_COUNT / len(prefixes))
    lat, lng = bias or (None, None)
    parameters = {
        "starts": [start for start, _ in prefixes],
        "house_numbers": [house_number for _, house_number in prefixes],
        "scopes": list(key_limits),
        "key_limits": [math.ceil(limit * limit_share) for limit in key_limits.values()],
        "lat": lat,
        "lng": lng,
        "lng_scale": math.cos(math.radians(lat or 0)),
    }
    return db.session.execute(_RANK_MATCHES, parameters).all()


def _build_results(rows: Iterable[Row[*tuple[Any, ...]]]) -> list[GeocodeResult]:
    """Build the first results, leaving out a place that several sources spell differently."""
    results: dict[str, GeocodeResult] = {}
    for kind, name, street_address, city, state, postcode, house_number, lat, lng in rows:
        title = f"{house_number.upper()} {name}" if house_number else name
        identity = normalize_text(f"{title} {street_address} {city} {state}")
        if identity in results:
            continue
        subtitle = format_address(street_address, city, state, postcode if house_number else "")
        results[identity] = GeocodeResult(
            label=f"{title}, {subtitle}" if subtitle else title,
            title=title,
            subtitle=subtitle,
            kind=PlaceKind.ADDRESS if house_number else kind,
            lat=lat,
            lng=lng,
        )
        if len(results) == MAX_RESULT_COUNT:
            break
    return list(results.values())
