"""Reads price sheets that have one row per fuel or one column per fuel."""

import re
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from netgallon.core.fuels import Fuel
from netgallon.imports.errors import ImportFileError, RowError
from netgallon.imports.tables import Table, TableLayout, normalize_label
from netgallon.imports.timestamps import DateOrder, parse_timestamp
from netgallon.imports.values import (
    STATION_ID_HEADERS,
    parse_dollars,
    require_text,
)
from netgallon.stations.external_ids import normalize_station_id

MIN_POSTED_PRICE = Decimal("0.500")

FUEL_LABELS = {
    Fuel.REGULAR: ("regular", "unleaded", "regularunleaded", "unleadedregular", "unl", "reg"),
    Fuel.MIDGRADE: ("midgrade", "mid", "plus", "unleadedplus", "midgradeunleaded"),
    Fuel.PREMIUM: ("premium", "prem", "super", "premiumunleaded", "unleadedpremium"),
    Fuel.DIESEL: ("diesel", "dsl", "ulsd", "diesel2", "2diesel", "truckdiesel"),
}
_FUELS_BY_LABEL = {label: fuel for fuel, labels in FUEL_LABELS.items() for label in labels}
_OTHER_UNIT = re.compile(r"cent|¢|cpg|%|liter|litre|/ ?l\b", re.IGNORECASE)
_POSTED_SUFFIXES = ("", "price", "posted", "retail", "postedprice", "retailprice")

LAYOUT = TableLayout(
    {
        "id": (*STATION_ID_HEADERS, "station"),
        "fuel": ("fuel", "fueltype", "product", "grade"),
        "price": ("posted", "postedprice", "retail", "retailprice", "pumpprice", "price", "ppg"),
        "discount": ("discount", "discountpergallon", "discountgal", "savings"),
        "net": ("net", "netprice", "yourprice", "discountedprice"),
        "observed_at": (
            *("observedat", "observed", "effectivedate", "effective", "pricedate"),
            *("date", "timestamp", "updatedat", "updated", "asof"),
        ),
        "time": ("time", "effectivetime"),
        **{
            fuel.value: [label + suffix for suffix in _POSTED_SUFFIXES for label in labels]
            for fuel, labels in FUEL_LABELS.items()
        },
        **{
            f"{fuel}_discount": [f"{label}discount" for label in labels]
            for fuel, labels in FUEL_LABELS.items()
        },
        **{
            f"{fuel}_net": [label + suffix for label in labels for suffix in ("net", "netprice")]
            for fuel, labels in FUEL_LABELS.items()
        },
    },
    [["id"], ["price", *Fuel]],
)


class PriceRecord(NamedTuple):
    row_number: int
    external_id: str
    fuel: str
    # None when the fuel is not sold.
    posted: Decimal | None
    # None when the sheet has no discount column.
    discount: Decimal | None
    # One of these is set: a time with a UTC offset, or a time in the station's zone.
    observed_at: datetime | None
    local_observed_at: datetime | None


def _parse_posted_price(column: str, text: str) -> Decimal | None:
    posted = parse_dollars(column, text)
    if posted and posted < MIN_POSTED_PRICE:
        raise RowError(f"{column}={text!r} is below {MIN_POSTED_PRICE} dollars per gallon")
    return posted or None


def _parse_discount(values: dict[str, str], fuel: Fuel, posted: Decimal | None) -> Decimal | None:
    """Read the fuel's discount column, or derive the discount from its net price column."""
    candidates = (f"{fuel}_discount", f"{fuel}_net", "discount", "net")
    column = next((candidate for candidate in candidates if candidate in values), None)
    if posted is None or column is None:
        return None
    dollars = parse_dollars(column, values[column]) or Decimal(0)
    discount = posted - dollars if dollars and column.endswith("net") else dollars
    if not 0 <= discount <= posted / 2:
        raise RowError(
            f"{column}={values[column]!r} gives a discount of {discount} dollars per gallon; "
            f"it must be from 0 to half of the price {posted}"
        )
    return discount


def _list_price_columns(values: dict[str, str]) -> dict[Fuel, str]:
    if "fuel" not in values:
        return {fuel: fuel.value for fuel in Fuel if fuel in values}
    fuel = _FUELS_BY_LABEL.get(normalize_label(values["fuel"]))
    if fuel is None:
        raise RowError(f"fuel={values['fuel']!r} is not one of {', '.join(Fuel)}")
    return {fuel: "price"}


@dataclass(frozen=True)
class PriceSheetReader:
    default_observed_at: datetime | None
    date_order: DateOrder | None

    def check_columns(self, table: Table) -> None:
        columns = table.index_by_column
        if ("fuel" in columns) != ("price" in columns):
            raise ImportFileError(
                "a price sheet needs either both a fuel and a price column, "
                f"or a column per fuel ({', '.join(Fuel)})"
            )
        if "net" in columns and sum(fuel in columns for fuel in Fuel) > 1:
            raise ImportFileError(
                f"column {table.header_cells[columns['net']]!r} does not name its fuel; "
                "use a header such as 'Diesel Net'"
            )
        for index in columns.values():
            header = table.header_cells[index]
            if _OTHER_UNIT.search(header):
                raise ImportFileError(f"column {header!r} is not in dollars per gallon; convert it")
        if "observed_at" not in columns and self.default_observed_at is None:
            raise ImportFileError(
                "the sheet has no date column; pass the time of its prices with --observed-at"
            )

    def parse_row(self, row_number: int, values: dict[str, str]) -> list[PriceRecord]:
        external_id = normalize_station_id(require_text("id", values["id"]))
        observed_at = self._parse_observed_at(values)
        times = (observed_at, None) if observed_at.tzinfo else (None, observed_at)
        records = []
        for fuel, column in _list_price_columns(values).items():
            posted = _parse_posted_price(column, values[column])
            discount = _parse_discount(values, fuel, posted)
            records.append(
                PriceRecord(row_number, external_id, fuel.value, posted, discount, *times)
            )
        return records

    def _parse_observed_at(self, values: dict[str, str]) -> datetime:
        text = values.get("observed_at", "")
        if not text and self.default_observed_at:
            return self.default_observed_at
        require_text("observed_at", text)
        if values.get("time"):
            # A date cell of a workbook reads as midnight.
            text = f"{text.removesuffix(' 00:00:00')} {values['time']}"
        return parse_timestamp(text, self.date_order)
