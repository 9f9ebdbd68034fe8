import secrets

from netgallon.accounts.models import Fleet
from netgallon.billing.generation import issue_invoice_now
from netgallon.billing.models import BankAccountType, PaymentMethod
from netgallon.core.database import db
from tests.support.factories import save_row
from tests.transactions.factories import create_purchase


def create_invoice(card, amount="500.00", **overrides):
    """Post a purchase of `amount`, and invoice it with the fleet's other unbilled transactions."""
    create_purchase(card, amount)
    invoice = issue_invoice_now(db.session.get_one(Fleet, card.fleet_id))
    for name, value in overrides.items():
        setattr(invoice, name, value)
    return save_row(invoice)


def create_payment_method(fleet, **overrides):
    defaults = {
        "processor_token": f"ba_{secrets.token_hex(8)}",
        "bank_name": "Test Bank",
        "holder_name": fleet.name,
        "account_type": BankAccountType.CHECKING,
        "last4": "6789",
        "is_default": True,
    }
    return save_row(PaymentMethod(fleet_id=fleet.id, **defaults | overrides))
