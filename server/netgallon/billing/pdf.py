"""The content and layout of an invoice's PDF."""

from decimal import Decimal
from pathlib import Path
from tempfile import TemporaryDirectory

from netgallon.billing.invoices import list_all_lines, sum_lines_by_card
from netgallon.billing.models import Invoice, Payment, PaymentStatus
from netgallon.billing.notices import format_date
from netgallon.billing.pdf_document import (
    ACCENT_COLOR,
    MISSING_GLYPH_MARK,
    SECONDARY_COLOR,
    Column,
    Document,
)
from netgallon.billing.schemas import InvoiceLine
from netgallon.core.clock import get_local_date
from netgallon.core.money import format_money
from netgallon.transactions.models import TransactionKind

# A longer invoice shows one total per card, which keeps the download within the app's timeout.
MAX_ITEMIZED_LINE_COUNT = 2000

MISSING_GLYPH_NOTE = (
    f'A "{MISSING_GLYPH_MARK}" in a name stands for a character that this PDF can\'t print. '
    "The app shows the full name."
)

LINE_COLUMNS = (
    Column("Date", 58),
    Column("Station", 126),
    Column("Driver", 104),
    Column("Card", 32),
    Column("Fuel", 44),
    Column("Gallons", 48, "R"),
    Column("Net price", 46, "R"),
    Column("Amount", 58, "R"),
)
CARD_COLUMNS = (
    Column("Card", 60),
    Column("Current driver", 276),
    Column("Transactions", 80, "R"),
    Column("Amount", 100, "R"),
)
PAYMENT_COLUMNS = (
    Column("Date", 58),
    Column("Bank account", 200),
    Column("Reference", 128),
    Column("Status", 60),
    Column("Amount", 70, "R"),
)


def render_invoice_pdf(invoice: Invoice) -> bytes:
    with TemporaryDirectory() as font_directory:
        document = Document(f"Netgallon invoice {invoice.number}", Path(font_directory))
        _write_heading(document, invoice)
        _write_figures(document, invoice)
        _write_payments(document, invoice)
        _write_lines(document, invoice)
        if document.has_missing_glyph:
            document.ln(26)
            document.set_style(8, color=SECONDARY_COLOR)
            document.write_paragraph(MISSING_GLYPH_NOTE, 12)
        return bytes(document.output())


def _write_heading(document: Document, invoice: Invoice) -> None:
    half_width = document.epw / 2
    document.set_style(22, is_bold=True, color=ACCENT_COLOR)
    document.write_cell("Netgallon", half_width, 28)
    document.set_style(16, is_bold=True)
    document.write_cell(f"Invoice {invoice.number}", half_width, 28, "R")
    document.ln(28)
    document.set_style(10, color=SECONDARY_COLOR)
    document.write_cell("Fleet fuel card", half_width, 14)
    period = f"{format_date(invoice.period_start)} to {format_date(invoice.period_end)}"
    document.write_cell(period, half_width, 14, "R")
    document.ln(40)
    document.set_style(9, color=SECONDARY_COLOR)
    document.write_paragraph("Billed to", 14)
    document.set_style(12, is_bold=True)
    document.write_paragraph(invoice.fleet.name, 17)
    document.set_style(10)
    document.write_paragraph(invoice.fleet.billing_email, 14)
    document.ln(20)


def _write_figures(document: Document, invoice: Invoice) -> None:
    figures = {
        "Issued": format_date(invoice.issued_on),
        "Due": format_date(invoice.due_date),
        "Status": invoice.status.title(),
        "Invoice total": format_money(invoice.amount),
        "Paid": format_money(invoice.paid),
        "Amount owed": format_money(invoice.amount_owed),
    }
    width = document.epw / len(figures)
    document.rect(document.l_margin, document.y, document.epw, 54, style="F", round_corners=True)
    document.ln(11)
    document.set_style(8, color=SECONDARY_COLOR)
    for label in figures:
        document.write_cell(label, width, 14, "C")
    document.ln(14)
    document.set_style(10.5, is_bold=True)
    for value in figures.values():
        document.write_cell(value, width, 18, "C")
    document.ln(29)


def _write_payments(document: Document, invoice: Invoice) -> None:
    rows = [
        _format_payment(payment, invoice.fleet.time_zone)
        for payment in reversed(invoice.payments)
        if payment.status is not PaymentStatus.FAILED
    ]
    if rows:
        document.write_table("Payments", PAYMENT_COLUMNS, rows)


def _write_lines(document: Document, invoice: Invoice) -> None:
    if invoice.line_count <= MAX_ITEMIZED_LINE_COUNT:
        rows = [_format_line(line, invoice.fleet.time_zone) for line in list_all_lines(invoice)]
        document.write_table("Purchases and refunds", LINE_COLUMNS, rows)
    else:
        rows = [
            [last4 or "", driver_name or "Unassigned", f"{line_count:,}", format_money(total)]
            for last4, driver_name, line_count, total in sum_lines_by_card(invoice)
        ]
        title = f"Totals by card (the app lists all {invoice.line_count:,} transactions)"
        document.write_table(title, CARD_COLUMNS, rows)
    document.set_style(10, is_bold=True)
    document.write_cell(f"Total   {format_money(invoice.amount)}", document.epw, 26, "R")


def _format_payment(payment: Payment, time_zone: str) -> list[str]:
    return [
        format_date(get_local_date(payment.at, time_zone)),
        f"{payment.payment_method.bank_name} ending in {payment.payment_method.last4}",
        payment.processor_ref or "",
        payment.status.title(),
        format_money(payment.amount),
    ]


def _format_line(line: InvoiceLine, time_zone: str) -> list[str]:
    prefix = "Refund: " if line.kind is TransactionKind.REFUND else ""
    return [
        format_date(get_local_date(line.at, time_zone)),
        prefix + line.station_name,
        line.driver_name or "Unassigned",
        line.card_last4 or "",
        (line.fuel or "").title(),
        _format_optional("{:,.3f}", line.gallons),
        _format_optional("${:.3f}", line.net_ppg),
        format_money(line.total),
    ]


def _format_optional(template: str, value: Decimal | None) -> str:
    return "" if value is None else template.format(value)
