"""Tells a fleet's managers and its billing contact about invoices and payments."""

import uuid
from datetime import date

from netgallon.accounts.models import Fleet
from netgallon.billing.models import Invoice, InvoiceKind, Payment, PaymentStatus, Reminder
from netgallon.core.database import db
from netgallon.core.money import format_money
from netgallon.notifications.models import NotificationEvent
from netgallon.notifications.service import (
    NotificationContent,
    list_active_managers,
    notify_managers,
)
from netgallon.outbox.mail import MailContent, send_mail
from netgallon.outbox.service import enqueue_message, register_handler

MAIL_BILLING_CONTACT = "mail_billing_contact"


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def announce_invoice(invoice: Invoice) -> None:
    """Announce a monthly invoice with an amount due. A manager requested any other."""
    if invoice.kind is InvoiceKind.MONTHLY and invoice.amount > 0:
        title = f"Your {invoice.period_end:%B} invoice is ready"
        body = (
            f"{format_money(invoice.amount)} on invoice {invoice.number} is due "
            f"{format_date(invoice.due_date)}."
        )
        _notify_fleet(invoice, NotificationEvent.INVOICE_DUE, title, body)


def send_reminder(invoice: Invoice, reminder: Reminder) -> None:
    state, verb = ("overdue", "was") if reminder is Reminder.OVERDUE else ("due soon", "is")
    title = f"Invoice {invoice.number} is {state}"
    body = f"{format_money(invoice.amount_payable)} {verb} due {format_date(invoice.due_date)}."
    _notify_fleet(invoice, NotificationEvent.INVOICE_DUE, title, body)


def announce_payment_result(payment: Payment) -> None:
    invoice = payment.invoice
    title, outcome = {
        PaymentStatus.SETTLED: ("Payment received", "went through"),
        PaymentStatus.FAILED: ("Payment declined", "was declined"),
        PaymentStatus.RETURNED: ("Payment returned", "was returned by your bank"),
    }[payment.status]
    sentences = [
        f"Your {format_money(payment.amount)} payment on invoice {invoice.number} {outcome}.",
        payment.reason,
        f"{format_money(invoice.amount_owed)} is still owed." if invoice.amount_owed else None,
    ]
    body = " ".join(sentence for sentence in sentences if sentence)
    _notify_fleet(invoice, NotificationEvent.PAYMENT_STATUS, title, body)


def _notify_fleet(invoice: Invoice, event: NotificationEvent, title: str, body: str) -> None:
    content = NotificationContent(event=event, title=title, body=body, path=invoice.app_path)
    notify_managers(invoice.fleet_id, content)
    enqueue_message(MAIL_BILLING_CONTACT, fleet_id=invoice.fleet_id, content=content)


@register_handler(MAIL_BILLING_CONTACT)
def mail_billing_contact(fleet_id: uuid.UUID, content: NotificationContent) -> None:
    """Mail the billing contact, unless it is a manager, whose own preferences apply."""
    fleet = db.session.get_one(Fleet, fleet_id)
    if any(manager.email == fleet.billing_email for manager in list_active_managers(fleet.id)):
        return
    mail = MailContent(
        subject=content.title,
        body=content.body,
        action_label="View invoice",
        app_path=content.path,
        footnote=f"You receive this because you are the billing contact of {fleet.name}.",
    )
    send_mail(fleet.billing_email, mail)
