import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import (
    CHAR,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    Index,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.accounts.models import Fleet
from netgallon.core.clock import get_local_date, get_utc_now
from netgallon.core.database import Base, CreationTime, MoneyColumn, UuidKey, create_enum_check
from netgallon.transactions.models import Transaction

INVOICE_NUMBER_PREFIX = "INV-"


class InvoiceKind(StrEnum):
    MONTHLY = "monthly"
    ON_DEMAND = "on_demand"


class InvoiceStatus(StrEnum):
    OPEN = "open"
    PARTIAL = "partial"
    PAID = "paid"
    OVERDUE = "overdue"


class Reminder(StrEnum):
    DUE_SOON = "due_soon"
    OVERDUE = "overdue"


class BankAccountType(StrEnum):
    CHECKING = "checking"
    SAVINGS = "savings"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SETTLED = "settled"
    FAILED = "failed"
    RETURNED = "returned"


class Invoice(Base):
    """A bill whose lines are the transactions that refer to it."""

    __tablename__ = "invoices"
    __table_args__ = (
        create_enum_check("kind", InvoiceKind),
        create_enum_check("last_reminder", Reminder),
        CheckConstraint("paid >= 0 AND pending >= 0 AND paid + pending <= amount", name="amounts"),
        Index(None, "fleet_id", "serial_number"),
        Index("ix_invoices_unpaid", "fleet_id", "serial_number", postgresql_where="paid < amount"),
        Index(
            "uq_invoices_month",
            "fleet_id",
            "period_end",
            unique=True,
            postgresql_where="kind = 'monthly'",
        ),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    serial_number: Mapped[int] = mapped_column(BigInteger, Identity(start=10_001))
    kind: Mapped[InvoiceKind]
    # Dates are in the fleet's time zone, and the period includes both ends.
    period_start: Mapped[date]
    period_end: Mapped[date]
    issued_on: Mapped[date]
    due_date: Mapped[date]
    line_count: Mapped[int] = mapped_column(default=0)
    amount: Mapped[MoneyColumn] = mapped_column(default=Decimal(0))
    # The sums of the settled and of the pending payments.
    paid: Mapped[MoneyColumn] = mapped_column(default=Decimal(0))
    pending: Mapped[MoneyColumn] = mapped_column(default=Decimal(0))
    last_reminder: Mapped[Reminder | None]

    fleet: Mapped[Fleet] = relationship()
    payments: Mapped[list["Payment"]] = relationship(
        back_populates="invoice", order_by="desc(Payment.at)"
    )

    @property
    def number(self) -> str:
        return f"{INVOICE_NUMBER_PREFIX}{self.serial_number}"

    @property
    def app_path(self) -> str:
        return f"invoices/{self.id}"

    @property
    def amount_owed(self) -> Decimal:
        return self.amount - self.paid

    @property
    def amount_payable(self) -> Decimal:
        """The amount owed that no pending payment reserves."""
        return self.amount_owed - self.pending

    @property
    def days_until_due(self) -> int:
        return (self.due_date - get_local_date(get_utc_now(), self.fleet.time_zone)).days

    @property
    def status(self) -> InvoiceStatus:
        """Derived on read, so that it changes at the fleet's midnight even if no job runs."""
        if self.amount_owed == 0:
            return InvoiceStatus.PAID
        if self.days_until_due < 0:
            return InvoiceStatus.OVERDUE
        return InvoiceStatus.PARTIAL if self.paid > 0 else InvoiceStatus.OPEN


# Billing owns Transaction.invoice_id, so its constraint and indexes are declared here.
_transactions = Base.metadata.tables[Transaction.__tablename__]
_transactions.append_constraint(ForeignKeyConstraint(["invoice_id"], [Invoice.id]))
Index(
    "ix_transactions_invoice_lines",
    Transaction.invoice_id,
    Transaction.at,
    Transaction.id,
    postgresql_where="invoice_id IS NOT NULL",
)
Index(
    "ix_transactions_unbilled",
    Transaction.fleet_id,
    Transaction.at,
    postgresql_where="status = 'posted' AND invoice_id IS NULL",
)


class PaymentMethod(Base):
    """A bank account. Only the processor holds its routing and account numbers."""

    __tablename__ = "payment_methods"
    __table_args__ = (
        create_enum_check("account_type", BankAccountType),
        Index(None, "fleet_id"),
        Index("uq_payment_methods_default", "fleet_id", unique=True, postgresql_where="is_default"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    processor_token: Mapped[str]
    bank_name: Mapped[str]
    holder_name: Mapped[str]
    account_type: Mapped[BankAccountType]
    last4: Mapped[str] = mapped_column(CHAR(4))
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    # A removed method keeps its row, because past payments name it.
    removed_at: Mapped[datetime | None]


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (
        create_enum_check("status", PaymentStatus),
        CheckConstraint("amount > 0", name="amount"),
        UniqueConstraint("fleet_id", "idempotency_key"),
        Index("ix_payments_pending", "next_check_at", postgresql_where="status = 'pending'"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"))
    invoice_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    payment_method_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("payment_methods.id"))
    created_by_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    amount: Mapped[MoneyColumn]
    status: Mapped[PaymentStatus]
    # The processor's sentence for a failed or returned payment.
    reason: Mapped[str | None]
    processor_ref: Mapped[str | None]
    idempotency_key: Mapped[str]
    request_fingerprint: Mapped[str]
    # Set while a request waits for the processor. It expires if that request's process dies.
    in_flight_until: Mapped[datetime | None]
    # When reconciliation next asks the processor about a pending payment.
    next_check_at: Mapped[datetime]
    at: Mapped[CreationTime]

    invoice: Mapped[Invoice] = relationship(back_populates="payments")
    payment_method: Mapped[PaymentMethod] = relationship(lazy="joined", innerjoin=True)
