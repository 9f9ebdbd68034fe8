import re
import uuid
from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field, SecretStr
from stdnum.us import rtn

from netgallon.billing.models import BankAccountType, InvoiceKind, InvoiceStatus, PaymentStatus
from netgallon.core.fuels import Fuel
from netgallon.core.money import CENT
from netgallon.core.paging import PageModel, PageQuery
from netgallon.core.schemas import (
    Gallons,
    InputModel,
    Money,
    MoneyInput,
    Name,
    OutputModel,
    Timestamp,
    UnitPrice,
)
from netgallon.transactions.models import TransactionKind


def _remove_separators(number: SecretStr) -> str:
    return re.sub(r"[\s-]", "", number.get_secret_value())


def _normalize_routing_number(number: SecretStr) -> SecretStr:
    digits = _remove_separators(number)
    if not re.fullmatch(r"[0-9]{9}", digits):
        raise ValueError("A routing number has 9 digits.")
    if not rtn.is_valid(digits):
        raise ValueError("That isn't a valid routing number. Check each digit.")
    return SecretStr(digits)


def _normalize_account_number(number: SecretStr) -> SecretStr:
    digits = _remove_separators(number)
    if not re.fullmatch(r"[0-9]{4,17}", digits):
        raise ValueError("An account number has 4 to 17 digits.")
    return SecretStr(digits)


class BankAccountInput(InputModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    holder_name: Name
    account_type: BankAccountType
    routing_number: Annotated[SecretStr, AfterValidator(_normalize_routing_number)]
    account_number: Annotated[SecretStr, AfterValidator(_normalize_account_number)]


class PaymentMethodItem(OutputModel):
    id: uuid.UUID
    bank_name: str
    holder_name: str
    account_type: BankAccountType
    last4: str
    is_default: bool


class PaymentMethodPage(PageModel[PaymentMethodItem]):
    pass


def _check_payment_amount(amount: MoneyInput) -> MoneyInput:
    if amount < CENT:
        raise ValueError("Enter at least $0.01.")
    # Equal amounts such as 200 and 200.00 must have the same idempotency fingerprint.
    return amount.quantize(CENT)


class PaymentInput(InputModel):
    amount: Annotated[MoneyInput, AfterValidator(_check_payment_amount)]
    payment_method_id: uuid.UUID


class PaymentItem(OutputModel):
    id: uuid.UUID
    invoice_id: uuid.UUID
    amount: Money
    status: PaymentStatus
    reason: str | None
    processor_ref: str | None
    idempotency_key: str = Field(
        description="Lets a client that lost the response find the payment that it sent."
    )
    payment_method: PaymentMethodItem
    at: Timestamp


class InvoiceQuery(PageQuery):
    state: Literal["unpaid", "paid"] | None = None


class InvoiceSummary(OutputModel):
    id: uuid.UUID
    number: str
    kind: InvoiceKind
    period_start: date
    period_end: date
    issued_on: date
    due_date: date
    days_until_due: int = Field(description="In the fleet's time zone; negative after dueDate.")
    line_count: int
    amount: Money
    paid: Money
    pending: Money
    amount_owed: Money
    amount_payable: Money = Field(description="amountOwed minus the pending payments.")
    status: InvoiceStatus


class InvoiceDetail(InvoiceSummary):
    payments: list[PaymentItem]


class InvoicePage(PageModel[InvoiceSummary]):
    pass


class BillingSummary(OutputModel):
    amount_owed: Money
    amount_overdue: Money
    unbilled_amount: Money = Field(description="Negative when refunds exceed purchases.")


class InvoiceLine(OutputModel):
    id: uuid.UUID = Field(description="The transaction's id.")
    kind: TransactionKind
    at: Timestamp
    station_name: str
    driver_name: str | None
    card_last4: str | None
    fuel: Fuel | None
    gallons: Gallons | None
    net_ppg: UnitPrice | None
    total: Money


class InvoiceLinePage(PageModel[InvoiceLine]):
    pass


class Charge(InputModel):
    """The processor's record of one payment."""

    model_config = ConfigDict(extra="ignore")

    payment_id: uuid.UUID
    reference: str = Field(min_length=1, max_length=200)
    status: PaymentStatus
    reason: str | None = Field(default=None, max_length=500)


class ProcessorEvent(InputModel):
    model_config = ConfigDict(extra="ignore")

    event_id: str = Field(min_length=1, max_length=200)
    charge: Charge
