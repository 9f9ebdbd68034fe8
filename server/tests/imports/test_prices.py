from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from netgallon.core.database import db
from netgallon.stations.models import FuelPrice
from tests.imports.support import get_prices, hash_imported_tables, parse_summary
from tests.support.factories import create_station

HEADER = "id,fuel,price,discount,date\n"
DIESEL_ROW = "1,diesel,3.459,0.060,2026-03-20\n"
DIESEL_PRICE = {("1", "diesel"): ("3.459", "0.060")}


@pytest.fixture(autouse=True)
def stations():
    return [create_station(external_id=str(n), name=f"Station {n}") for n in (1, 2, 3)]


def get_observed_at():
    return db.session.scalar(select(FuelPrice.observed_at))


def test_sheet_with_one_row_per_fuel_stores_exact_net_price(import_text):
    import_text("prices", HEADER + DIESEL_ROW)

    assert str(db.session.scalar(select(FuelPrice.net))) == "3.399"


def test_sheet_with_one_column_per_fuel_stores_each_price(import_text):
    import_text(
        "prices",
        "Store #,Unleaded,Premium,Diesel ($/gal),Diesel Discount\n1,$3.099,,$3.659,$0.25\n",
        *("--observed-at", "2026-03-20"),
    )

    assert get_prices() == {
        ("1", "regular"): ("3.099", "0.000"),
        ("1", "diesel"): ("3.659", "0.250"),
    }


def test_net_price_column_gives_the_discount(import_text):
    import_text(
        "prices", "Site,Product,Retail Price,Your Price,Date\n1,DSL,3.459,3.399,2026-03-20\n"
    )

    assert get_prices() == DIESEL_PRICE


@pytest.mark.parametrize("header", ["Discount (cents)", "Discount (%)", "Regular ($/L)"])
def test_column_in_another_unit_is_refused(import_text, header):
    result = import_text("prices", f"id,diesel,{header},date\n1,3.459,1,2026-03-20\n")

    assert f"column '{header}' is not in dollars per gallon" in result.stderr


def test_one_net_price_column_for_several_fuels_is_refused(import_text):
    result = import_text("prices", "id,regular,diesel,Net,date\n1,3.099,3.459,2.999,2026-03-20\n")

    assert "column 'Net' does not name its fuel" in result.stderr


def test_summary_names_the_columns_that_were_not_read(import_text):
    result = import_text("prices", "id,diesel,Propane,date\n1,3.459,2.999,2026-03-20\n")

    assert "Columns not read: Propane" in result.stdout


def test_zero_and_blank_prices_sort_last_with_no_price(import_text, driver_client):
    import_text("prices", "id,diesel,date\n1,0,2026-03-20\n2,,2026-03-20\n3,3.459,2026-03-20\n")

    items = driver_client.get("/stations?lat=41&lng=-90&fuel=diesel").json["items"]
    assert [item["price"] and item["price"]["posted"] for item in items] == ["3.459", None, None]


@pytest.mark.parametrize(
    ("price", "expected_numbers"), [("2.999", "213"), ("3.999", "132"), ("0", "132")]
)
def test_changed_or_removed_price_reorders_the_finder(
    import_text, driver_client, price, expected_numbers
):
    rows = "".join(f"{number},diesel,3.{number}59,0,2026-03-20\n" for number in (1, 2, 3))
    import_text("prices", HEADER + rows)

    import_text("prices", HEADER + f"2,diesel,{price},0,2026-03-21\n")

    items = driver_client.get("/stations?lat=41&lng=-90&fuel=diesel").json["items"]
    assert [item["name"] for item in items] == [f"Station {number}" for number in expected_numbers]


def test_zero_price_removes_the_stored_price(import_text):
    import_text("prices", HEADER + DIESEL_ROW)

    import_text("prices", HEADER + "1,diesel,0,,2026-03-21\n")

    assert get_prices() == {}


@pytest.mark.parametrize("older_price", ["2.999", "0"])
def test_older_sheet_keeps_the_newer_price(import_text, older_price):
    import_text("prices", HEADER + DIESEL_ROW)

    result = import_text("prices", HEADER + f"1,diesel,{older_price},0,2026-03-19\n")

    assert get_prices() == DIESEL_PRICE
    assert parse_summary(result)["Prices older than the stored ones"] == 1


def test_newest_row_of_a_sheet_wins(import_text):
    import_text("prices", HEADER + DIESEL_ROW + "1,diesel,2.999,0,2026-03-19\n")

    assert get_prices() == DIESEL_PRICE


def test_second_import_changes_nothing(import_text):
    import_text("prices", HEADER + DIESEL_ROW)
    hashes = hash_imported_tables()

    result = import_text("prices", HEADER + DIESEL_ROW)

    assert hash_imported_tables() == hashes
    assert parse_summary(result)["Prices added or changed"] == 0


def test_sheet_without_discount_column_keeps_the_discount(import_text):
    import_text("prices", HEADER + DIESEL_ROW)

    import_text("prices", "id,diesel,date\n1,3.559,2026-03-21\n")

    assert get_prices() == {("1", "diesel"): ("3.559", "0.060")}


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("9,diesel,3.459,0,2026-03-20", "id='9' is not an imported station"),
        ("2,kerosene,3.459,0,2026-03-20", "fuel='kerosene' is not one of"),
        ("2,diesel,call,0,2026-03-20", "price='call' is not a number"),
        ("2,diesel,NaN,0,2026-03-20", "price='NaN' is not a number"),
        ("2,diesel,345.9,0,2026-03-20", "price='345.9' must be in dollars"),
        ("2,diesel,-3.459,0,2026-03-20", "price='-3.459' must be in dollars"),
        ("2,diesel,0.01,0,2026-03-20", "price='0.01' is below"),
        ("2,diesel,3.459,3,2026-03-20", "discount='3' gives a discount of 3.000 dollars"),
        ("2,diesel,3.459,0,soon", "observed_at='soon' is not a date"),
        ("2,diesel,3.459,0,2099-01-01", "observed_at=2099-01-01 06:00:00+00 is in the future"),
        ("2,diesel,3,459,0,2026-03-20", "6 cells for 5 columns"),
    ],
)
def test_invalid_row_is_reported_and_the_others_are_imported(import_text, row, cause):
    result = import_text("prices", HEADER + DIESEL_ROW + row)

    assert f"Row 3 rejected: {cause}" in result.stderr
    assert get_prices() == DIESEL_PRICE


def test_contradicting_rows_are_both_rejected(import_text):
    rows = "2,diesel,3.459,0,2026-03-20\n2,diesel,3.559,0,2026-03-20\n"

    result = import_text("prices", HEADER + DIESEL_ROW + rows)

    assert result.stderr.count("rows 3 and 4 give different diesel prices") == 2
    assert get_prices() == DIESEL_PRICE


@pytest.mark.parametrize(
    ("text", "expected_hour"),
    [
        ("2026-03-20T14:00:00Z", 14),
        ("2026-03-20 14:00", 19),
        ("3/20/2026 2:00 PM", 19),
        ("20.03.2026 14:00", 19),
        ("20-Mar-26", 5),
        ("46101.5", 17),
        ('"March 20, 2026"', 5),
    ],
)
def test_time_without_offset_is_in_the_station_time_zone(import_text, text, expected_hour):
    import_text("prices", HEADER + f"1,diesel,3.459,0,{text}\n")

    assert get_observed_at() == datetime(2026, 3, 20, expected_hour, tzinfo=UTC)


def test_ambiguous_date_stops_the_import(import_text):
    result = import_text("prices", HEADER + DIESEL_ROW + "2,diesel,3.459,0,01/02/2026\n")

    assert "row 3: the date '01/02/2026' can be read month first or day first" in result.stderr
    assert get_prices() == {}


@pytest.mark.parametrize(("date_order", "expected_month"), [("mdy", 1), ("dmy", 2)])
def test_date_order_resolves_an_ambiguous_date(import_text, date_order, expected_month):
    import_text("prices", HEADER + "1,diesel,3.459,0,01/02/2026\n", "--date-order", date_order)

    assert get_observed_at().month == expected_month


def test_sheet_without_dates_requires_observed_at(import_text):
    result = import_text("prices", "id,diesel\n1,3.459\n")

    assert result.exit_code == 1
    assert "--observed-at" in result.stderr


def test_price_column_without_fuel_column_is_refused(import_text):
    result = import_text("prices", "id,price,date\n1,3.459,2026-03-20\n")

    assert "both a fuel and a price column" in result.stderr
