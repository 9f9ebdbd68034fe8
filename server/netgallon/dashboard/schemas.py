from datetime import date

from netgallon.billing.schemas import InvoiceSummary
from netgallon.core.schemas import Money, OutputModel
from netgallon.transactions.schemas import SpendingTotals, TransactionItem


class PendingHolds(OutputModel):
    count: int
    amount: Money


class DailySpending(OutputModel):
    date: date
    total: Money


class Dashboard(OutputModel):
    """`spending` and `dailySpending` cover the last 30 days. `reviewCount` stops at 100."""

    balance: Money
    credit_limit: Money
    available_credit: Money
    is_credit_low: bool
    holds: PendingHolds
    next_invoice: InvoiceSummary | None
    spending: SpendingTotals
    daily_spending: list[DailySpending]
    review_count: int
    recent_transactions: list[TransactionItem]
