import csv
from datetime import datetime
from io import StringIO

import pytest

from netgallon.core.fuels import Fuel
from tests.billing.factories import create_invoice
from tests.support.factories import create_card, create_fleet, create_station
from tests.transactions.factories import create_decline, create_hold, create_purchase, create_refund


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver, last4="0042")


def export_rows(client, **query):
    response = client.get("/transactions/export", query_string=query)
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"), newline="")))


def test_row_has_the_purchase_in_the_fleets_time_zone(card, manager_client):
    at = datetime.fromisoformat("2026-09-08T02:23Z")
    create_purchase(card, "50.00", station=create_station(state="IL"), at=at)

    expected = {
        "Date": "2026-09-07",
        "Time": "21:23:00",
        "Driver": "Test Driver",
        "Card": "****0042",
        "State": "IL",
        "Gallons": "12.500",
        "Total": "50.00",
    }
    assert export_rows(manager_client)[0].items() >= expected.items()


def test_file_starts_with_a_byte_order_mark_and_ends_lines_with_crlf(manager_client):
    content = manager_client.get("/transactions/export").data

    assert (content[:7], content[-2:]) == (b"\xef\xbb\xbfDate", b"\r\n")


@pytest.mark.parametrize("name", ["=SUM(A1)", "+1", "-1", "@cmd", "\t=1", " =1"])
def test_text_that_starts_like_a_formula_stays_text(driver, card, manager_client, name):
    driver.name = name
    create_purchase(card, station=create_station(name=name, address=name))

    [row] = export_rows(manager_client)

    assert {row["Driver"], row["Station"], row["Address"]} == {f"'{name}"}


@pytest.mark.parametrize("name", ["<b>Lee</b>", 'Lee "Red", Jr.', "José 李"])
def test_other_text_is_unchanged(driver, card, manager_client, name):
    driver.name = name
    create_purchase(card)

    assert export_rows(manager_client)[0]["Driver"] == name


def test_refund_stays_a_negative_number(card, manager_client):
    create_refund(create_purchase(card), "10.00")

    assert export_rows(manager_client)[0]["Total"] == "-10.00"


def test_holds_and_declines_add_nothing_to_the_total(card, manager_client):
    create_hold(card, "80.00")
    create_decline(card)

    rows = export_rows(manager_client)

    assert [(row["Total"], row["Amount on hold"]) for row in rows] == [
        ("0.00", ""),
        ("0.00", "80.00"),
    ]


def test_row_names_its_invoice(card, manager_client):
    invoice = create_invoice(card)

    assert export_rows(manager_client)[0]["Invoice"] == invoice.number


def test_filters_select_the_same_rows_as_the_list(card, manager_client):
    create_purchase(card, fuel=Fuel.REGULAR)
    create_purchase(card, fuel=Fuel.DIESEL)
    create_purchase(create_card(create_fleet()), fuel=Fuel.DIESEL)
    listed = manager_client.get("/transactions?fuel=diesel").json["items"]

    rows = export_rows(manager_client, fuel="diesel")

    assert [row["Transaction ID"] for row in rows] == [item["id"] for item in listed]


def test_rows_beyond_one_batch_are_all_written(card, manager_client, monkeypatch):
    monkeypatch.setattr("netgallon.reports.export.BATCH_SIZE", 2)
    for _ in range(5):
        create_purchase(card)

    assert len(export_rows(manager_client)) == 5
