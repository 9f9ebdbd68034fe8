"""Imports address, city and ZIP code files."""

import re
from collections.abc import Callable
from pathlib import Path

from netgallon.geocoding.loading import PlaceCounts, PlaceRecord, load_places
from netgallon.geocoding.models import PlaceKind
from netgallon.geocoding.station_index import index_stations
from netgallon.imports.report import ImportReport, Summary
from netgallon.imports.tables import TableLayout, open_table
from netgallon.imports.transaction import run_import_transaction
from netgallon.imports.values import (
    LAT_HEADERS,
    LNG_HEADERS,
    POSTCODE_HEADERS,
    STATE_HEADERS,
    parse_coordinates,
    parse_postcode,
    parse_state,
    require_text,
)

_COMMON_HEADERS = {"lat": LAT_HEADERS, "lng": LNG_HEADERS, "state": STATE_HEADERS}
_CITY_HEADERS = ("city", "town", "place", "placename")

ADDRESS_LAYOUT = TableLayout(
    {
        "number": ("number", "housenumber", "streetnumber"),
        "street": ("street", "streetname"),
        "city": _CITY_HEADERS,
        "zip": POSTCODE_HEADERS,
        **_COMMON_HEADERS,
    },
    [["number"], ["street"], ["lat"], ["lng"]],
)
CITY_LAYOUT = TableLayout(
    {"name": ("name", *_CITY_HEADERS), "lsad": ("lsad",), **_COMMON_HEADERS},
    [["name"], ["state"], ["lat"], ["lng"]],
)
ZIP_CODE_LAYOUT = TableLayout(
    {"zip": POSTCODE_HEADERS, "city": _CITY_HEADERS, **_COMMON_HEADERS},
    [["zip"], ["state"], ["lat"], ["lng"]],
)

# The Census Bureau appends the legal type to a name, except where the LSAD code is 00.
_CENSUS_TYPE = re.compile(
    r" (?P<type>cdp|city and borough|city|town|village|borough|comunidad|zona urbana|municipality"
    r"|corporation|urban county|(unified|consolidated|metro|metropolitan) government)$",
    re.IGNORECASE,
)
_PARENTHESIZED = re.compile(r" \(.*?\)")
PROMINENCE_BY_CENSUS_TYPE = {"cdp": 1, "comunidad": 1, "village": 1, "town": 2, "borough": 2}
CITY_PROMINENCE = 3


def _parse_address(_row_number: int, values: dict[str, str]) -> PlaceRecord:
    return PlaceRecord(
        PlaceKind.STREET,
        require_text("street", values["street"]),
        *parse_coordinates(values),
        house_number=require_text("number", values["number"]).removesuffix(".0"),
        city=values.get("city", ""),
        state=parse_state(values.get("state", "")),
        postcode=parse_postcode(values.get("zip", "")),
    )


def _parse_city(_row_number: int, values: dict[str, str]) -> PlaceRecord:
    name, prominence = require_text("name", values["name"]), CITY_PROMINENCE
    if "lsad" in values:
        has_type = values["lsad"].strip("0.") != "" or name.lower().endswith("(balance)")
        name = _PARENTHESIZED.sub("", name)
        if has_type and (match := _CENSUS_TYPE.search(name)):
            name = name[: match.start()]
            prominence = PROMINENCE_BY_CENSUS_TYPE.get(match["type"].lower(), CITY_PROMINENCE)
    state = require_text("state", parse_state(values["state"]))
    return PlaceRecord(
        PlaceKind.TOWN, name, *parse_coordinates(values), state=state, prominence=prominence
    )


def _parse_zip_code(_row_number: int, values: dict[str, str]) -> PlaceRecord:
    state = require_text("state", parse_state(values["state"]))
    postcode = require_text("zip", parse_postcode(values["zip"]))
    city = values.get("city", "")
    return PlaceRecord(
        PlaceKind.POSTCODE, postcode, *parse_coordinates(values), city=city, state=state
    )


def _load_place_file(
    path: Path,
    layout: TableLayout,
    parse_row: Callable[[int, dict[str, str]], PlaceRecord],
    report: ImportReport,
) -> PlaceCounts:
    counts = load_places(report.parse_rows(open_table(path, layout), parse_row))
    report.require_valid_rows()
    return counts


def import_addresses(path: Path, report: ImportReport) -> Summary:
    with run_import_transaction():
        counts = _load_place_file(path, ADDRESS_LAYOUT, _parse_address, report)
    return report.summarize_rows() | {
        "Streets added or changed": counts.changed_place_count,
        "Addresses added or changed": counts.changed_address_count,
    }


def import_cities(path: Path, report: ImportReport) -> Summary:
    with run_import_transaction():
        counts = _load_place_file(path, CITY_LAYOUT, _parse_city, report)
        if counts.changed_place_count:
            index_stations(retries_missing_cities=True)
    return report.summarize_rows() | {"Cities added or changed": counts.changed_place_count}


def import_zip_codes(path: Path, report: ImportReport) -> Summary:
    with run_import_transaction():
        counts = _load_place_file(path, ZIP_CODE_LAYOUT, _parse_zip_code, report)
    return report.summarize_rows() | {"ZIP codes added or changed": counts.changed_place_count}
