"""Rounding and formatting of US dollar amounts."""

from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def format_money(amount: Decimal) -> str:
    """Format `amount` for a person, as in $1,200.50 or -$3.00."""
    sign = "-" if amount < 0 else ""
    return f"{sign}${abs(amount):,.2f}"
