import uuid

from flask import Flask, request

from netgallon.core.database import db
from netgallon.notifications.models import NotificationEvent
from netgallon.notifications.service import NotificationContent, notify_managers

CONTENT = NotificationContent(
    event=NotificationEvent.CARD_STATUS,
    title="Card disabled",
    body="The card of <b>Lee</b> is disabled.",
    path="cards",
)


def send_to_managers(fleet):
    notify_managers(fleet.id, CONTENT)
    db.session.commit()


def register_phone(client, name="phone"):
    token = f"ExponentPushToken[{name}]"
    assert client.put("/me/push-token", json={"token": token}).status_code == 204
    return token


class PushService:
    """A stand-in for Expo's push API whose answers a test sets."""

    def __init__(self):
        self.status_code = 200
        self.ticket_errors = {}
        self.receipt_errors = {}
        self.batches = []
        self.authorization_headers = []
        self._tokens_by_ticket_id = {}
        self.app = Flask(__name__)
        self.app.post("/--/api/v2/push/send")(self._send)
        self.app.post("/--/api/v2/push/getReceipts")(self._get_receipts)

    @property
    def recipients(self):
        return [message["to"] for batch in self.batches for message in batch]

    def _send(self):
        self.batches.append(request.json)
        self.authorization_headers.append(request.headers.get("Authorization"))
        if self.status_code != 200:
            return {"errors": [{"code": "TEST_ERROR"}]}, self.status_code
        return {"data": [self._create_ticket(message["to"]) for message in request.json]}

    def _get_receipts(self):
        self.authorization_headers.append(request.headers.get("Authorization"))
        return {
            "data": {
                ticket_id: _build_result(
                    self.receipt_errors.get(self._tokens_by_ticket_id[ticket_id])
                )
                for ticket_id in request.json["ids"]
            }
        }

    def _create_ticket(self, token):
        ticket_id = str(uuid.uuid4())
        self._tokens_by_ticket_id[ticket_id] = token
        return {"id": ticket_id, **_build_result(self.ticket_errors.get(token))}


def _build_result(error_code):
    return {"status": "error", "details": {"error": error_code}} if error_code else {"status": "ok"}
