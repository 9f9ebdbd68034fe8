"""Sample payment methods, invoices and payments."""

from datetime import datetime, timedelta

import time_machine
from sqlalchemy import delete, func, select

from netgallon.accounts.models import Fleet, Role, User
from netgallon.billing.generation import issue_monthly_invoices
from netgallon.billing.models import BankAccountType, Invoice, Payment, PaymentMethod, PaymentStatus
from netgallon.billing.payments import apply_charge
from netgallon.billing.schemas import Charge
from netgallon.core.clock import get_day_start, get_local_date, get_utc_now
from netgallon.core.database import db
from netgallon.notifications.models import Notification
from netgallon.transactions.models import Transaction
from netgallon_dev.seed.context import SeedContext


def seed_billing(context: SeedContext) -> None:
    """Invoice each past month on its following day, and pay every invoice but the latest."""
    for fleet in (context.main_fleet, context.second_fleet):
        # The balance is a year of unpaid purchases until the payments below lower it.
        fleet.is_low_credit_notified = True
        method = add_bank_account(fleet)
        invoices = []
        for issue_time in _list_issue_times(fleet, context.now):
            with time_machine.travel(issue_time):
                invoices += issue_monthly_invoices(fleet)
        for invoice in invoices[:-1]:
            payment_day = invoice.issued_on + timedelta(days=context.random.randint(3, 12))
            payment_time = get_day_start(payment_day, fleet.time_zone) + timedelta(hours=10)
            with time_machine.travel(payment_time):
                _pay_in_full(invoice, method)
        paid_paths = [invoice.app_path for invoice in invoices[:-1]]
        db.session.execute(delete(Notification).where(Notification.path.in_(paid_paths)))
        if invoices:
            _postpone_due_date(invoices[-1], context.now)
    db.session.add(
        PaymentMethod(
            fleet_id=context.main_fleet.id,
            processor_token="ba_sample_savings",
            bank_name="Alder Falls Credit Union",
            holder_name=context.main_fleet.name,
            account_type=BankAccountType.SAVINGS,
            last4="2290",
        )
    )


def add_bank_account(fleet: Fleet) -> PaymentMethod:
    method = PaymentMethod(
        fleet_id=fleet.id,
        processor_token="ba_sample_checking",
        bank_name="Prairie State Bank",
        holder_name=fleet.name,
        account_type=BankAccountType.CHECKING,
        last4="6789",
        is_default=True,
    )
    db.session.add(method)
    return method


def _list_issue_times(fleet: Fleet, now: datetime) -> list[datetime]:
    """Return the start of each month after the fleet's first transaction, up to `now`."""
    first_at = db.session.scalar(
        select(func.min(Transaction.at)).where(Transaction.fleet_id == fleet.id)
    )
    issue_times: list[datetime] = []
    month = get_local_date(first_at or now, fleet.time_zone).replace(day=1)
    while True:
        month = (month + timedelta(days=31)).replace(day=1)
        issue_time = get_day_start(month, fleet.time_zone)
        if issue_time > now:
            return issue_times
        issue_times.append(issue_time)


def _pay_in_full(invoice: Invoice, method: PaymentMethod) -> None:
    manager_id = db.session.scalar(
        select(User.id).where(User.fleet_id == invoice.fleet_id, User.role == Role.MANAGER)
    )
    payment = Payment(
        fleet_id=invoice.fleet_id,
        invoice=invoice,
        payment_method=method,
        created_by_id=manager_id,
        amount=invoice.amount,
        status=PaymentStatus.PENDING,
        idempotency_key=f"sample-{invoice.number}",
        request_fingerprint="",
        next_check_at=get_utc_now(),
    )
    invoice.pending = invoice.amount
    db.session.add(payment)
    db.session.flush()
    reference = f"ch_{payment.id.hex[:12]}"
    apply_charge(
        payment, Charge(payment_id=payment.id, reference=reference, status=PaymentStatus.SETTLED)
    )


def _postpone_due_date(invoice: Invoice, now: datetime) -> None:
    """Keep the latest invoice from being overdue when the seed runs late in a month."""
    today = get_local_date(now, invoice.fleet.time_zone)
    if invoice.due_date < today + timedelta(days=5):
        invoice.due_date = today + timedelta(days=5)
        db.session.execute(delete(Notification).where(Notification.path == invoice.app_path))
