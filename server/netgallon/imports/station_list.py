"""Imports the card network's station list."""

import re
from pathlib import Path

from netgallon.geocoding.text import format_address
from netgallon.geocoding.us_states import find_state_code
from netgallon.imports.errors import ImportFileError, RowError
from netgallon.imports.report import ImportReport, Summary
from netgallon.imports.station_merge import merge_stations
from netgallon.imports.station_sites import StationRecord
from netgallon.imports.tables import TableLayout, normalize_label, open_table
from netgallon.imports.transaction import run_import_transaction
from netgallon.imports.values import (
    LAT_HEADERS,
    LNG_HEADERS,
    POSTCODE_HEADERS,
    STATE_HEADERS,
    STATION_ID_HEADERS,
    is_empty,
    parse_coordinates,
    parse_flag,
    parse_postcode,
    parse_state,
    require_text,
)
from netgallon.stations.external_ids import normalize_station_id
from netgallon.stations.models import Amenity

AMENITY_LABELS = {
    Amenity.TRUCK_LANES: ("trucklanes", "trucklane", "diesellanes"),
    Amenity.DEF: ("def", "bulkdef", "dieselexhaustfluid"),
    Amenity.TRUCK_PARKING: ("truckparking", "truckparkingspaces"),
    Amenity.SHOWERS: ("showers", "shower"),
    Amenity.SCALES: ("scales", "scale", "truckscale"),
    Amenity.RESTROOMS: ("restrooms", "restroom", "toilets"),
    Amenity.FOOD: ("food", "restaurant"),
    Amenity.STORE: ("conveniencestore", "cstore", "store"),
    Amenity.CAR_WASH: ("carwash",),
    Amenity.AIR: ("air", "airpump"),
    Amenity.ATM: ("atm",),
    Amenity.REPAIR: ("repair", "repairs", "truckrepair"),
}
_AMENITIES_BY_LABEL = {
    label: amenity for amenity, labels in AMENITY_LABELS.items() for label in labels
}

LAYOUT = TableLayout(
    {
        "id": STATION_ID_HEADERS,
        "name": ("name", "stationname", "sitename", "storename", "locationname", "station"),
        "brand": ("brand", "chain"),
        "lat": LAT_HEADERS,
        "lng": LNG_HEADERS,
        "address": ("address", "streetaddress", "address1", "street"),
        "city": ("city", "town"),
        "state": STATE_HEADERS,
        "zip": POSTCODE_HEADERS,
        "hours": ("hours", "openinghours"),
        "accepts": ("accepts", "accepting", "acceptscard", "accepted"),
        "amenities": ("amenities", "services"),
        **{amenity.value: labels for amenity, labels in AMENITY_LABELS.items()},
    },
    [["id"], ["lat"], ["lng"]],
)


def _parse_amenities(values: dict[str, str]) -> list[Amenity]:
    amenities = {amenity for amenity in Amenity if _has_amenity(amenity, values.get(amenity, ""))}
    for label in re.split("[,;|]", values.get("amenities", "")):
        if not is_empty(label.strip()):
            amenity = _AMENITIES_BY_LABEL.get(normalize_label(label))
            if amenity is None:
                raise RowError(f"amenity={label.strip()!r} is not one of {', '.join(Amenity)}")
            amenities.add(amenity)
    return sorted(amenities)


def _has_amenity(amenity: Amenity, text: str) -> bool:
    """Read a yes/no cell, or a count such as the number of showers."""
    return int(text) > 0 if text.isdecimal() else bool(parse_flag(amenity, text))


def _parse_accepts(values: dict[str, str]) -> bool:
    accepts = parse_flag("accepts", values.get("accepts", "yes"))
    if accepts is None:
        raise RowError("accepts is empty; it must be yes or no")
    return accepts


def _get_text(values: dict[str, str], column: str) -> str:
    text = values.get(column, "")
    return "" if is_empty(text) else text


def _parse_station(row_number: int, values: dict[str, str]) -> StationRecord:
    lat, lng = parse_coordinates(values)
    state = parse_state(values.get("state", ""))
    postcode = parse_postcode(values.get("zip", ""))
    address, city = _get_text(values, "address"), _get_text(values, "city")
    if city:
        address = format_address(address, city, state, postcode)
    return StationRecord(
        row_number=row_number,
        external_id=normalize_station_id(require_text("id", values["id"])),
        name=_get_text(values, "name") or _get_text(values, "brand") or None,
        lat=lat,
        lng=lng,
        address=address if address and not find_state_code(address) else None,
        state=state or None,
        hours=_get_text(values, "hours") or None,
        accepts=_parse_accepts(values),
        amenities=_parse_amenities(values),
    )


def import_station_list(path: Path, report: ImportReport, *, is_complete: bool = False) -> Summary:
    """Import `path`. With `is_complete`, a station that it lacks stops accepting the card."""
    table = open_table(path, LAYOUT)
    columns = table.index_by_column
    stated_amenities = [
        amenity for amenity in Amenity if amenity in columns or "amenities" in columns
    ]
    with run_import_transaction():
        summary = merge_stations(
            report.parse_rows(table, _parse_station),
            report,
            is_listed=True,
            stated_amenities=stated_amenities,
            is_complete=is_complete,
        )
        report.require_valid_rows()
        if is_complete and report.rejected_count:
            raise ImportFileError(
                f"--complete would stop the stations of {report.rejected_count} rejected rows "
                "from accepting the card; correct those rows first"
            )
    return report.summarize_rows() | summary
