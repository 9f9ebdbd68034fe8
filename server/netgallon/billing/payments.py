"""Pays invoices exactly once.

A payment is committed as pending before the processor is called, and its id identifies the charge
at the processor. After a timeout or a crash, a retry, a webhook or reconciliation therefore finds
the same charge. Every change of a payment or of an invoice's sums happens under the fleet lock.
"""

import logging
import uuid
from datetime import timedelta

from sqlalchemy import select

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet, User
from netgallon.billing import processor
from netgallon.billing.invoices import get_invoice
from netgallon.billing.models import Invoice, Payment, PaymentStatus
from netgallon.billing.notices import announce_payment_result
from netgallon.billing.payment_methods import get_payment_method
from netgallon.billing.schemas import Charge, PaymentInput, ProcessorEvent
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, InvalidFieldError, NotFoundError
from netgallon.core.idempotency import Idempotency
from netgallon.core.money import format_money
from netgallon.core.webhooks import record_webhook_event
from netgallon.fleets.ledger import post_balance_entry
from netgallon.fleets.models import BalanceEntryKind

logger = logging.getLogger(__name__)

# Longer than processor.TIMEOUT.
IN_FLIGHT_DURATION = timedelta(seconds=15)
MIN_CHECK_DELAY = timedelta(seconds=30)
MAX_CHECK_DELAY = timedelta(hours=1)
RECONCILIATION_BATCH_SIZE = 100

# Results can arrive twice and in any order. One that this table does not allow is stale.
TRANSITIONS = {
    PaymentStatus.PENDING: {PaymentStatus.SETTLED, PaymentStatus.FAILED, PaymentStatus.RETURNED},
    PaymentStatus.SETTLED: {PaymentStatus.RETURNED},
    PaymentStatus.FAILED: set(),
    PaymentStatus.RETURNED: set(),
}


def pay_invoice(
    fleet: Fleet, payer: User, invoice_id: uuid.UUID, order: PaymentInput, idempotency: Idempotency
) -> Payment:
    lock_fleet(fleet.id)
    invoice = get_invoice(fleet, invoice_id)
    payment = _find_replayed_payment(fleet, idempotency) or _add_payment(
        invoice, payer, order, idempotency
    )
    if payment.status is not PaymentStatus.PENDING:
        return payment
    payment.in_flight_until = get_utc_now() + IN_FLIGHT_DURATION
    db.session.commit()

    charge = _submit_charge(payment)
    _lock_payment(payment)
    payment.in_flight_until = None
    if charge is not None:
        apply_charge(payment, charge)
    db.session.commit()
    return payment


def handle_processor_event(event: ProcessorEvent) -> None:
    payment = db.session.get(Payment, event.charge.payment_id)
    if payment is None:
        raise NotFoundError(
            f"event_id={event.event_id!r} names unknown payment_id={event.charge.payment_id}",
            reason="No payment has that id.",
        )
    if record_webhook_event("processor", event.event_id):
        _apply_late_charge(payment, event.charge)
    db.session.commit()


def reconcile_pending_payments() -> None:
    """Ask the processor about each pending payment that is due a check."""
    for _ in range(RECONCILIATION_BATCH_SIZE):
        payment = _claim_pending_payment()
        if payment is None:
            return
        if charge := _submit_charge(payment):
            _apply_late_charge(payment, charge)
            db.session.commit()


def apply_charge(payment: Payment, charge: Charge) -> bool:
    """Move `payment` to the status of `charge`, and return whether it changed.

    The caller holds the fleet lock and commits.
    """
    payment.processor_ref = charge.reference
    if charge.status not in TRANSITIONS[payment.status]:
        if {payment.status, charge.status} == {PaymentStatus.FAILED, PaymentStatus.SETTLED}:
            logger.error("payment_id=%s was reported both failed and settled", payment.id)
        return False

    invoice = payment.invoice
    if payment.status is PaymentStatus.PENDING:
        invoice.pending -= payment.amount
    else:
        invoice.paid -= payment.amount
        post_balance_entry(
            invoice.fleet, BalanceEntryKind.PAYMENT_RETURN, payment.amount, payment.id
        )
    if charge.status is PaymentStatus.SETTLED:
        invoice.paid += payment.amount
        post_balance_entry(invoice.fleet, BalanceEntryKind.PAYMENT, -payment.amount, payment.id)
    else:
        payment.reason = charge.reason or "Your bank gave no reason."
    payment.status = charge.status
    return True


def _find_replayed_payment(fleet: Fleet, idempotency: Idempotency) -> Payment | None:
    payment = db.session.scalar(
        select(Payment).where(
            Payment.fleet_id == fleet.id, Payment.idempotency_key == idempotency.key
        )
    )
    if payment is None:
        return None
    idempotency.check_replay(payment.request_fingerprint)
    is_in_flight = payment.in_flight_until is not None and payment.in_flight_until > get_utc_now()
    if payment.status is PaymentStatus.PENDING and is_in_flight:
        raise ConflictError(
            f"payment_id={payment.id} is in flight until {payment.in_flight_until}",
            code="payment_in_progress",
            reason="This payment is still being processed. You won't be charged twice.",
        )
    return payment


def _add_payment(
    invoice: Invoice, payer: User, order: PaymentInput, idempotency: Idempotency
) -> Payment:
    method = get_payment_method(invoice.fleet, order.payment_method_id)
    if order.amount > invoice.amount_payable:
        raise InvalidFieldError(
            f"amount={order.amount} exceeds amount_payable={invoice.amount_payable} "
            f"for invoice_id={invoice.id}",
            code="amount_exceeds_owed",
            field="amount",
            reason=_describe_payable_amount(invoice),
        )
    invoice.pending += order.amount
    payment = Payment(
        fleet_id=invoice.fleet_id,
        invoice=invoice,
        payment_method=method,
        created_by_id=payer.id,
        amount=order.amount,
        status=PaymentStatus.PENDING,
        idempotency_key=idempotency.key,
        request_fingerprint=idempotency.fingerprint,
        next_check_at=get_utc_now() + MIN_CHECK_DELAY,
    )
    db.session.add(payment)
    return payment


def _describe_payable_amount(invoice: Invoice) -> str:
    if invoice.amount_owed == 0:
        return "This invoice is already paid."
    if invoice.amount_payable == 0:
        return "A pending payment already covers this invoice."
    return f"You can pay up to {format_money(invoice.amount_payable)} on this invoice."


def _submit_charge(payment: Payment) -> Charge | None:
    """Return None if the outcome is unknown, in which case the payment stays pending."""
    try:
        return processor.submit_charge(payment)
    except processor.ProcessorUnavailableError as error:
        logger.warning("Outcome of payment_id=%s is unknown: %s", payment.id, error)
        return None


def _apply_late_charge(payment: Payment, charge: Charge) -> None:
    _lock_payment(payment)
    if apply_charge(payment, charge):
        announce_payment_result(payment)


def _lock_payment(payment: Payment) -> None:
    """Take the fleet lock, and reload what another process may have changed before it."""
    lock_fleet(payment.fleet_id)
    db.session.refresh(payment)
    db.session.refresh(payment.invoice)


def _claim_pending_payment() -> Payment | None:
    now = get_utc_now()
    payment = db.session.scalar(
        select(Payment)
        .where(Payment.status == PaymentStatus.PENDING, Payment.next_check_at <= now)
        .order_by(Payment.next_check_at)
        .limit(1)
        .with_for_update(of=Payment, skip_locked=True)
    )
    if payment is not None:
        # Waiting as long as the payment's age doubles the interval on each check.
        payment.next_check_at = now + min(max(now - payment.at, MIN_CHECK_DELAY), MAX_CHECK_DELAY)
    db.session.commit()
    return payment
