import uuid

import httpx
from sqlalchemy import select

from netgallon.core.database import db
from netgallon.notifications.models import Notification


class FakeProcessor:
    """Controls the fake gateway's processor through its HTTP routes."""

    def __init__(self, url):
        self.url = url

    def set_next_behavior(self, behavior):
        assert self._send("POST", "next-behavior", data={"behavior": behavior}).is_redirect

    def report_status(self, payment_id, status):
        db.session.commit()
        assert self._send("POST", f"charges/{payment_id}/{status}").is_redirect
        db.session.expire_all()

    def list_charges(self):
        return self._send("GET", "charges").json()

    def list_revoked_tokens(self):
        return self._send("GET", "revoked-tokens").json()

    def _send(self, method, path, **options):
        return httpx.request(method, f"{self.url}/{path}", timeout=60, trust_env=False, **options)


def build_payment_request(invoice, method, amount, key=None):
    """Return the path and the keyword arguments of a payment's POST."""
    return f"/invoices/{invoice.id}/payments", {
        "json": {"amount": amount, "paymentMethodId": str(method.id)},
        "headers": {"Idempotency-Key": key or str(uuid.uuid4())},
    }


def post_payment(client, invoice, method, amount, key=None):
    path, options = build_payment_request(invoice, method, amount, key)
    return client.post(path, **options)


def list_notifications(event):
    statement = select(Notification).where(Notification.event == event)
    return db.session.scalars(statement.order_by(Notification.created_at)).all()
