"""Reads what an import stored and printed."""

import re

from sqlalchemy import select, text

from netgallon.core.database import db
from netgallon.stations.models import FuelPrice, Station

IMPORTED_TABLES = (
    *("stations", "station_sources", "fuel_prices"),
    *("places", "addresses", "search_keys"),
)


def parse_summary(result):
    assert result.exit_code == 0, result.output
    lines = re.findall(r"^  (.+?) +([\d,]+)$", result.stdout, re.MULTILINE)
    return {label: int(count.replace(",", "")) for label, count in lines}


def list_stations():
    db.session.expire_all()
    return db.session.scalars(select(Station).order_by(Station.external_id)).all()


def get_only_station():
    [station] = list_stations()
    return station


def get_prices():
    """Return (posted, discount) by (station's external id, fuel)."""
    rows = db.session.execute(
        select(Station.external_id, FuelPrice.fuel, FuelPrice.posted, FuelPrice.discount).join(
            FuelPrice
        )
    )
    return {(row[0], row[1].value): (str(row[2]), str(row[3])) for row in rows}


def hash_imported_tables():
    return {
        table: db.session.scalar(
            text(f"SELECT sum(hashtextextended(stored::text, 0)) FROM {table} stored")
        )
        for table in IMPORTED_TABLES
    }
