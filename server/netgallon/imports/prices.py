"""Imports price sheets. Of two observations of a price, the newer one stays."""

from datetime import datetime, timedelta
from itertools import chain
from pathlib import Path

from netgallon.core.bulk import copy_rows, execute_sql
from netgallon.core.clock import get_utc_now
from netgallon.imports.price_sheets import LAYOUT, PriceRecord, PriceSheetReader
from netgallon.imports.report import ImportReport, Summary
from netgallon.imports.tables import open_table
from netgallon.imports.timestamps import DateOrder
from netgallon.imports.transaction import run_import_transaction

# A mistyped future date would outrank every later sheet.
MAX_CLOCK_SKEW = timedelta(hours=1)

_CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_prices (
        row_number int, external_id text, fuel text, posted numeric, discount numeric,
        observed_at timestamptz, local_observed_at timestamp
    ) ON COMMIT DROP"""

_MATCH_STATIONS = """
    CREATE TEMPORARY TABLE matched_prices ON COMMIT DROP AS
    SELECT row_number, staged.external_id, stations.id AS station_id, fuel, posted, discount,
           coalesce(observed_at, local_observed_at AT TIME ZONE stations.time_zone) AS observed_at
    FROM staged_prices staged
    LEFT JOIN station_sources source USING (external_id)
    LEFT JOIN stations same_id USING (external_id)
    LEFT JOIN stations ON stations.id = coalesce(source.station_id, same_id.id)"""

_FIND_REJECTED_ROWS = """
    CREATE TEMPORARY TABLE rejected_prices ON COMMIT DROP AS
    SELECT row_number, min(cause) AS cause FROM (
        SELECT row_number, CASE
            WHEN station_id IS NULL THEN format('id=%L is not an imported station', external_id)
            WHEN observed_at > :latest_time
            THEN format('observed_at=%s is in the future', observed_at)
            WHEN min(posted) OVER same_time <> max(posted) OVER same_time
                OR min(discount) OVER same_time <> max(discount) OVER same_time
            THEN format('rows %s and %s give different %s prices for one station and time',
                        min(row_number) OVER same_time, max(row_number) OVER same_time, fuel)
        END AS cause
        FROM matched_prices WINDOW same_time AS (PARTITION BY station_id, fuel, observed_at)
    ) checked WHERE cause IS NOT NULL GROUP BY row_number"""

_SELECT_LATEST_PRICES = """
    CREATE TEMPORARY TABLE latest_prices ON COMMIT DROP AS
    SELECT DISTINCT ON (station_id, fuel) station_id, fuel, posted, discount, observed_at
    FROM matched_prices matched
    WHERE NOT EXISTS (SELECT FROM rejected_prices WHERE row_number = matched.row_number)
    ORDER BY station_id, fuel, observed_at DESC, posted NULLS LAST"""

_DISCARD_OLDER_PRICES = """
    DELETE FROM latest_prices latest USING fuel_prices stored
    WHERE (stored.station_id, stored.fuel) = (latest.station_id, latest.fuel)
        AND stored.observed_at > latest.observed_at"""

_DELETE_UNSOLD_FUELS = """
    DELETE FROM fuel_prices stored USING latest_prices latest
    WHERE (stored.station_id, stored.fuel) = (latest.station_id, latest.fuel)
        AND latest.posted IS NULL"""

# A sheet with no discount column keeps the stored discount.
_UPSERT_PRICES = """
    INSERT INTO fuel_prices (station_id, fuel, posted, discount, observed_at)
    SELECT station_id, fuel, latest.posted, coalesce(
        latest.discount, CASE WHEN stored.discount < latest.posted THEN stored.discount END, 0
    ), latest.observed_at
    FROM latest_prices latest LEFT JOIN fuel_prices stored USING (station_id, fuel)
    WHERE latest.posted IS NOT NULL AND (stored.posted, stored.discount, stored.observed_at)
        IS DISTINCT FROM
        (latest.posted, coalesce(latest.discount, stored.discount), latest.observed_at)
    ON CONFLICT (station_id, fuel) DO UPDATE SET (posted, discount, observed_at) =
        (excluded.posted, excluded.discount, excluded.observed_at)"""


def import_prices(
    path: Path,
    report: ImportReport,
    *,
    observed_at: datetime | None = None,
    date_order: DateOrder | None = None,
) -> Summary:
    """Import the sheet at `path`. `observed_at` is the time of the rows that have no date."""
    table = open_table(path, LAYOUT)
    reader = PriceSheetReader(observed_at, date_order)
    reader.check_columns(table)
    records = chain.from_iterable(report.parse_rows(table, reader.parse_row))
    with run_import_transaction():
        execute_sql(_CREATE_STAGING_TABLE)
        copy_rows("staged_prices", PriceRecord._fields, records)
        execute_sql("ANALYZE staged_prices")
        execute_sql(_MATCH_STATIONS)
        execute_sql(_FIND_REJECTED_ROWS, latest_time=get_utc_now() + MAX_CLOCK_SKEW)
        report.reject_selected_rows("SELECT row_number, cause FROM rejected_prices ORDER BY 1")
        report.require_valid_rows()
        execute_sql("ANALYZE matched_prices, rejected_prices")
        execute_sql(_SELECT_LATEST_PRICES)
        execute_sql("ANALYZE latest_prices")
        summary = {
            "Prices older than the stored ones": execute_sql(_DISCARD_OLDER_PRICES),
            "Prices removed (blank or 0)": execute_sql(_DELETE_UNSOLD_FUELS),
            "Prices added or changed": execute_sql(_UPSERT_PRICES),
        }
        execute_sql("ANALYZE fuel_prices")
    return report.summarize_rows() | summary
