from io import BytesIO

import pytest
from pypdf import PdfReader

from netgallon.billing import pdf
from tests.billing.factories import create_invoice
from tests.billing.support import post_payment
from tests.transactions.factories import create_purchase, create_refund


def download_pages(client, invoice):
    response = client.get(f"/invoices/{invoice.id}/pdf")
    assert response.mimetype == "application/pdf"
    return [page.extract_text() for page in PdfReader(BytesIO(response.data)).pages]


def test_pdf_shows_lines_payments_and_amount_owed(manager_client, card, method, processor):
    create_refund(create_purchase(card, "40.00"), "15.25")
    invoice = create_invoice(card, "1200.50")
    post_payment(manager_client, invoice, method, "200.00")

    [text] = download_pages(manager_client, invoice)

    for expected in [invoice.number, "$1,200.50", "-$15.25", "$1,225.25", "$200.00", "$1,025.25"]:
        assert expected in text


@pytest.mark.parametrize(
    "name",
    [
        "=SUM(A1)",
        "<b>Lee</b>",
        "**Lee** (\\) {nb}",
        "Nguyễn Łukasz",
        "Олена Ковальчук",
    ],
)
def test_names_stay_text(manager_client, driver, invoice, name):
    driver.name = name

    assert name in download_pages(manager_client, invoice)[0]


@pytest.mark.parametrize(("name", "expected"), [("Wei 王伟", "Wei ??"), ("Lee 🚚", "Lee ?")])
def test_missing_glyph_is_marked_and_explained(manager_client, driver, invoice, name, expected):
    driver.name = name

    [text] = download_pages(manager_client, invoice)

    assert expected in text
    assert pdf.MISSING_GLYPH_NOTE in text


def test_printable_invoice_has_no_missing_glyph_note(manager_client, invoice):
    assert pdf.MISSING_GLYPH_NOTE not in download_pages(manager_client, invoice)[0]


@pytest.mark.parametrize("name", ["محمد علي", "हरप्रीत सिंह", "Lee 🚚", "W" * 100])
def test_any_name_leaves_the_amount_readable(manager_client, fleet, driver, invoice, name):
    fleet.name = driver.name = name

    assert "125.000 $4.000 $500.00" in download_pages(manager_client, invoice)[0]


def test_long_invoice_repeats_its_headings(manager_client, card):
    for _ in range(40):
        create_purchase(card, "11.11")

    pages = download_pages(manager_client, create_invoice(card))

    assert [page.count("Net price") for page in pages] == [1, 1]
    assert "".join(pages).count("$11.11") == 40


def test_invoice_over_the_line_limit_shows_totals_by_card(manager_client, card, monkeypatch):
    monkeypatch.setattr(pdf, "MAX_ITEMIZED_LINE_COUNT", 1)
    create_purchase(card, "11.11")

    [text] = download_pages(manager_client, create_invoice(card))

    assert "4821 Test Driver 2 $511.11" in text
