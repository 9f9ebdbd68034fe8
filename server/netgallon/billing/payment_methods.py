"""A fleet's bank accounts. Exactly one of them is the default."""

import logging
import uuid
from collections.abc import Sequence

from sqlalchemy import exists, select

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet
from netgallon.billing import processor
from netgallon.billing.models import Payment, PaymentMethod, PaymentStatus
from netgallon.billing.schemas import BankAccountInput
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from netgallon.outbox.service import enqueue_message, register_handler

logger = logging.getLogger(__name__)

REVOKE_BANK_ACCOUNT = "revoke_bank_account"
MAX_METHOD_COUNT = 10


def list_payment_methods(fleet: Fleet) -> Sequence[PaymentMethod]:
    return db.session.scalars(
        select(PaymentMethod)
        .where(PaymentMethod.fleet_id == fleet.id, PaymentMethod.removed_at.is_(None))
        .order_by(PaymentMethod.created_at, PaymentMethod.id)
        .execution_options(populate_existing=True)
    ).all()


def get_payment_method(fleet: Fleet, method_id: uuid.UUID) -> PaymentMethod:
    method = db.session.get(PaymentMethod, method_id, populate_existing=True)
    if method is None or method.fleet_id != fleet.id or method.removed_at is not None:
        raise NotFoundError(
            f"payment_method_id={method_id} is removed or not in fleet_id={fleet.id}",
            code="payment_method_not_found",
            reason="That bank account is no longer on file. Choose another.",
        )
    return method


def add_payment_method(fleet: Fleet, account: BankAccountInput) -> PaymentMethod:
    """Add the account. One that is already on file has the same token, and is updated instead."""
    tokenized = _tokenize_account(fleet, account)
    lock_fleet(fleet.id)
    methods = list_payment_methods(fleet)
    method = next((item for item in methods if item.processor_token == tokenized.token), None)
    if method is None:
        _check_token_is_new(fleet, tokenized.token)
        if len(methods) >= MAX_METHOD_COUNT:
            raise ConflictError(
                f"fleet_id={fleet.id} already has method_count={len(methods)}",
                code="too_many_payment_methods",
                reason=f"You can keep up to {MAX_METHOD_COUNT} bank accounts. Remove one first.",
            )
        method = PaymentMethod(
            fleet_id=fleet.id,
            processor_token=tokenized.token,
            bank_name=tokenized.bank_name,
            last4=tokenized.last4,
            is_default=not methods,
        )
        db.session.add(method)
    method.holder_name = account.holder_name
    method.account_type = account.account_type
    db.session.commit()
    return method


def set_default_payment_method(fleet: Fleet, method_id: uuid.UUID) -> PaymentMethod:
    lock_fleet(fleet.id)
    method = get_payment_method(fleet, method_id)
    for other_method in list_payment_methods(fleet):
        other_method.is_default = False
    db.session.flush()
    method.is_default = True
    db.session.commit()
    return method


def remove_payment_method(fleet: Fleet, method_id: uuid.UUID) -> None:
    lock_fleet(fleet.id)
    method = get_payment_method(fleet, method_id)
    pending_payment_exists = exists().where(
        Payment.payment_method_id == method.id, Payment.status == PaymentStatus.PENDING
    )
    if db.session.scalar(select(pending_payment_exists)):
        raise ConflictError(
            f"payment_method_id={method.id} has a pending payment",
            code="payment_pending",
            reason="A payment from this account is still pending. Remove it once that finishes.",
        )
    method.removed_at = get_utc_now()
    method.is_default = False
    remaining_methods = list_payment_methods(fleet)
    if remaining_methods and not any(item.is_default for item in remaining_methods):
        remaining_methods[0].is_default = True
    enqueue_message(REVOKE_BANK_ACCOUNT, method_id=method.id)
    db.session.commit()


@register_handler(REVOKE_BANK_ACCOUNT)
def revoke_bank_account(method_id: uuid.UUID) -> None:
    method = db.session.get_one(PaymentMethod, method_id)
    processor.revoke_token(method.fleet_id, method.processor_token)


def _check_token_is_new(fleet: Fleet, token: str) -> None:
    """Refuse a removed account's token, which the processor returns until its revocation."""
    token_exists = exists().where(
        PaymentMethod.fleet_id == fleet.id, PaymentMethod.processor_token == token
    )
    if db.session.scalar(select(token_exists)):
        raise ConflictError(
            f"processor returned the token of a removed payment method of fleet_id={fleet.id}",
            code="removal_in_progress",
            reason="We're still removing this account. Add it again in a few minutes.",
        )


def _tokenize_account(fleet: Fleet, account: BankAccountInput) -> processor.TokenizedAccount:
    db.session.commit()  # Returns the connection to the pool during the call.
    try:
        return processor.tokenize_bank_account(fleet, account)
    except processor.BankAccountRejectedError as error:
        raise InvalidInputError(
            f"processor rejected a bank account of fleet_id={fleet.id}",
            code="bank_account_rejected",
            reason=error.reason,
        ) from error
    except processor.ProcessorUnavailableError as error:
        logger.warning("Tokenization failed for fleet_id=%s: %s", fleet.id, error)
        raise UnavailableError(
            "processor is unavailable",
            code="processor_unavailable",
            reason="We couldn't reach the bank network. Nothing was saved. Please try again.",
        ) from error
