"""Builds transaction responses. Review flags and figures of credit are for managers only."""

from netgallon.accounts.models import Role, User
from netgallon.transactions.decision import DECLINE_REASONS
from netgallon.transactions.models import Transaction
from netgallon.transactions.review import FLAG_REASONS
from netgallon.transactions.schemas import (
    TransactionDetail,
    TransactionFlag,
    TransactionItem,
    TransactionReview,
)


def build_transaction_item(transaction: Transaction, viewer: User) -> TransactionItem:
    return _build_response(TransactionItem, transaction, viewer)


def build_transaction_detail(transaction: Transaction, viewer: User) -> TransactionDetail:
    detail = _build_response(TransactionDetail, transaction, viewer)
    if viewer.role is Role.MANAGER and transaction.flags:
        detail.review = TransactionReview(
            flags=describe_flags(transaction),
            reviewed_by=transaction.reviewed_by,
            reviewed_at=transaction.reviewed_at,
        )
    return detail


def describe_flags(transaction: Transaction) -> list[TransactionFlag]:
    return [TransactionFlag(code=flag, reason=FLAG_REASONS[flag]) for flag in transaction.flags]


def _build_response[Item: TransactionItem](
    schema: type[Item], transaction: Transaction, viewer: User
) -> Item:
    item = schema.model_validate(transaction)
    if transaction.decline_code:
        item.decline_reason = DECLINE_REASONS[transaction.decline_code]
    if viewer.role is Role.MANAGER and transaction.flags:
        item.needs_review = transaction.reviewed_at is None
    if viewer.role is Role.DRIVER and transaction.is_capped_by_credit:
        item.approved_amount = None
    return item
