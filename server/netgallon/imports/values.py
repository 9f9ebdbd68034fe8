"""Parsers for cell values, as people and spreadsheets write them."""

import re
from decimal import ROUND_HALF_UP, Decimal

from netgallon.geocoding.us_states import find_state_code
from netgallon.imports.errors import RowError

LAT_HEADERS = ("lat", "latitude", "intptlat", "y")
LNG_HEADERS = ("lng", "lon", "long", "longitude", "intptlong", "x")
STATE_HEADERS = ("statecode", "usps", "state", "st", "region")
POSTCODE_HEADERS = ("zip", "zipcode", "postcode", "postalcode")
STATION_ID_HEADERS = (
    *("stationid", "siteid", "locationid", "storeid", "osmid", "id"),
    *("stationnumber", "sitenumber", "storenumber", "stationno", "siteno", "storeno"),
    *("site", "store"),
)

PRICE_PRECISION = Decimal("0.001")
EMPTY_MARKERS = frozenset({"", "-", "--", "–", "—", "n/a", "na", "#n/a", "none", "null"})
TRUE_MARKERS = frozenset({"yes", "y", "true", "t", "1", "1.0", "x", "✓", "✔"})
FALSE_MARKERS = frozenset({"no", "n", "false", "f", "0", "0.0"})

# No coordinate or price per gallon reaches 1,000, so a comma is always a decimal separator.
_NUMBER = re.compile(r"[+-]?(\d{1,9}([.,]\d*)?|[.,]\d+)([eE][+-]?\d{1,2})?")
_ACCOUNTING_NEGATIVE = re.compile(r"^\((.+)\)$|^(.+)-$")
_PRICE_UNIT = re.compile(r"us\$|\$|usd|(/|per) ?gal(lon)?", re.IGNORECASE)
_POSTCODE = re.compile(r"(\d{3,5})(\.0|[- ]\d{4})?|(\d{5})\d{4}")


def is_empty(text: str) -> bool:
    return text.lower() in EMPTY_MARKERS


def require_text(column: str, text: str) -> str:
    if not text:
        raise RowError(f"{column} is empty")
    return text


def _parse_number(column: str, text: str) -> Decimal:
    number_text = _ACCOUNTING_NEGATIVE.sub(r"-\1\2", text.replace("−", "-").strip())
    if not _NUMBER.fullmatch(number_text):
        raise RowError(f"{column}={text!r} is not a number")
    return Decimal(number_text.replace(",", "."))


def parse_coordinates(values: dict[str, str]) -> tuple[float, float]:
    """Return the latitude and longitude in the row's `lat` and `lng` columns."""
    lat = float(_parse_number("lat", values["lat"].removesuffix("°")))
    lng = float(_parse_number("lng", values["lng"].removesuffix("°")))
    if not -15 <= lat <= 72 or not (-180 <= lng <= -64 or 134 <= lng <= 180):
        raise RowError(
            f"lat={lat}, lng={lng} is outside the United States; "
            "check for swapped columns or a missing minus sign"
        )
    return lat, lng


def parse_dollars(column: str, text: str) -> Decimal | None:
    """Return dollars per gallon with three decimals, or None for an empty cell."""
    number_text = _PRICE_UNIT.sub("", text).strip()
    if is_empty(number_text):
        return None
    dollars = _parse_number(column, number_text)
    if not 0 <= dollars < 20:
        raise RowError(f"{column}={text!r} must be in dollars per gallon, from 0 to under 20")
    return dollars.quantize(PRICE_PRECISION, ROUND_HALF_UP)


def parse_flag(column: str, text: str) -> bool | None:
    """Return the value of a yes/no cell, or None for an empty one."""
    if is_empty(text):
        return None
    if text.lower() not in TRUE_MARKERS | FALSE_MARKERS:
        raise RowError(f"{column}={text!r} must be yes or no")
    return text.lower() in TRUE_MARKERS


def parse_state(text: str) -> str:
    """Return a state's postal code, or "" for an empty cell."""
    if is_empty(text):
        return ""
    code = find_state_code(text)
    if code is None:
        raise RowError(f"state={text!r} is not a US state")
    return code


def find_postcode(text: str) -> str | None:
    """Return the five-digit ZIP code, restoring the leading zeros that spreadsheets drop."""
    match = _POSTCODE.fullmatch(text)
    return (match[1] or match[3]).zfill(5) if match else None


def parse_postcode(text: str) -> str:
    """Return a five-digit ZIP code, or "" for an empty cell."""
    if is_empty(text):
        return ""
    postcode = find_postcode(text)
    if postcode is None:
        raise RowError(f"zip={text!r} is not a ZIP code")
    return postcode
