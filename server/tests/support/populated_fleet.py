"""A fleet with one of each record, for tests that call every route."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from netgallon.accounts.models import Fleet, Role, User
from netgallon.billing.models import Payment, PaymentStatus
from netgallon.billing.payments import apply_charge
from netgallon.billing.processor import Charge
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.notifications.models import Notification
from tests.billing.factories import create_invoice, create_payment_method
from tests.support.clients import create_client
from tests.support.factories import (
    create_card,
    create_fleet,
    create_price,
    create_station,
    create_user,
    save_row,
)
from tests.transactions.factories import create_decline, create_hold, create_purchase, create_refund


@dataclass(frozen=True)
class PopulatedFleet:
    fleet: Fleet
    manager: User
    driver: User
    # Keyed by the name of the path parameter that takes the id.
    record_ids: dict[str, str]
    # Keyed by the name of the body field that refers to the record.
    body_references: dict[str, str]


def populate_fleet():
    fleet = create_fleet()
    manager, driver = create_user(fleet, Role.MANAGER), create_user(fleet)
    station = create_station()
    create_price(station)
    card = create_card(fleet, driver)
    purchase = create_purchase(card, station=station)
    create_refund(purchase)
    create_hold(card)
    create_decline(card)
    invoice = create_invoice(card)
    method = create_payment_method(fleet)
    _create_settled_payment(invoice, method, manager)
    override = create_client(driver).post("/me/card/limit-overrides", json={"amount": "50.00"})
    assert override.status_code < 300, override.json
    records = {
        "card_id": card,
        "invoice_id": invoice,
        "method_id": method,
        "notification_id": db.session.scalar(select(Notification).filter_by(user_id=manager.id)),
        "station_id": station,
        "transaction_id": purchase,
        "user_id": driver,
    }
    record_ids = {name: str(record.id) for name, record in records.items()}
    record_ids["override_id"] = override.json["id"]
    body_references = {
        "cardToken": card.issuer_token,
        "paymentMethodId": str(method.id),
        "stationId": station.external_id,
    }
    return PopulatedFleet(fleet, manager, driver, record_ids, body_references)


def _create_settled_payment(invoice, method, manager):
    payment = Payment(
        fleet_id=invoice.fleet_id,
        invoice=invoice,
        payment_method=method,
        created_by_id=manager.id,
        amount=Decimal(100),
        status=PaymentStatus.PENDING,
        idempotency_key="populated",
        request_fingerprint="populated",
        next_check_at=get_utc_now(),
    )
    invoice.pending += payment.amount
    save_row(payment)
    charge = Charge(payment_id=payment.id, reference="charge_1", status=PaymentStatus.SETTLED)
    apply_charge(payment, charge)
    db.session.commit()
