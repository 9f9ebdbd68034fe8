"""The rule that a card's limits and a fleet's default limits share."""

from decimal import Decimal

from netgallon.core.errors import InvalidFieldError


def check_limit_order(
    per_txn: Decimal, daily: Decimal, monthly: Decimal, *, per_txn_field: str, daily_field: str
) -> None:
    if per_txn > daily:
        raise InvalidFieldError(
            f"per_txn={per_txn} exceeds daily={daily}",
            code="limit_order",
            field=per_txn_field,
            reason="The per-purchase limit can't be more than the daily limit.",
        )
    if daily > monthly:
        raise InvalidFieldError(
            f"daily={daily} exceeds monthly={monthly}",
            code="limit_order",
            field=daily_field,
            reason="The daily limit can't be more than the monthly limit.",
        )
