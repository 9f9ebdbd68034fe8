"""Clients that behave like the issuer and the app: they repeat a request until it is answered."""

import json
import random
import time
import uuid
from decimal import Decimal
from threading import Event

import httpx

from netgallon.core.clock import get_utc_now
from netgallon.core.money import round_to_cents
from netgallon.core.webhooks import sign_webhook
from tests.support.network import wait_until

PRICE_PER_GALLON = Decimal("3.459")
ANSWER_TIMEOUT_SECONDS = 180
MAX_ITERATION_COUNT = 1000
PAUSE_SECONDS = 0.05


class Workload:
    def __init__(self, api_urls, settings, manager_token):
        self.stop_event = Event()
        self.captured_totals = []
        self.unanswered_count = 0
        self._api_urls = api_urls
        self._issuer_secret = settings.issuer_webhook_secret.get_secret_value()
        self._client = httpx.Client(
            timeout=30, headers={"Authorization": f"Bearer {manager_token}"}
        )

    def repeat_action(self, action, seed):
        generator = random.Random(seed)
        for _ in range(MAX_ITERATION_COUNT):
            if self.stop_event.wait(PAUSE_SECONDS):
                return
            action(generator)

    def buy_fuel(self, card_tokens, station_id, generator):
        purchase = {
            "purchaseId": str(uuid.uuid4()),
            "cardToken": generator.choice(card_tokens),
            "stationId": station_id,
        }
        decision = self._post_event("/issuer/authorizations", purchase | {"amount": "80.00"})
        if not decision.json()["isApproved"]:
            return
        if generator.random() < 0.2:
            self._post_event("/issuer/reversals", purchase)
            return
        max_gallons = Decimal(decision.json()["approvedAmount"]) / PRICE_PER_GALLON
        gallons = Decimal(generator.randint(1, int(max_gallons * 1000))) / 1000
        capture = {
            "fuel": "diesel",
            "gallons": f"{gallons:f}",
            "ppg": str(PRICE_PER_GALLON),
            "occurredAt": get_utc_now().isoformat(),
        }
        self._post_event("/issuer/captures", purchase | capture)
        self.captured_totals.append(round_to_cents(gallons * PRICE_PER_GALLON))

    def pay_invoice(self, method_id, generator):
        invoice = self._send("POST", "/invoices")
        if not invoice.is_success:
            return
        for amount in [generator.choice(["13.13", "0.50"]), "5.00"]:
            self._send(
                "POST",
                f"/invoices/{invoice.json()['id']}/payments",
                json={"amount": amount, "paymentMethodId": method_id},
                headers={"Idempotency-Key": str(uuid.uuid4())},
            )

    def toggle_card(self, card_ids, generator):
        card_id = generator.choice(card_ids)
        for action in ["disable", "enable"]:
            self._send("POST", f"/cards/{card_id}/{action}")

    def _post_event(self, path, event):
        body = json.dumps(event | {"eventId": str(uuid.uuid4())}).encode()
        headers = sign_webhook(self._issuer_secret, body)
        return self._send("POST", path, content=body, headers=headers).raise_for_status()

    def _send(self, method, path, **options):
        def try_request():
            try:
                response = self._client.request(
                    method, random.choice(self._api_urls) + path, **options
                )
                assert response.status_code != 500, f"{method} {path} answered 500"
                if response.status_code != 503 and "payment_in_progress" not in response.text:
                    return response
            except httpx.TransportError:
                pass
            self.unanswered_count += 1
            time.sleep(PAUSE_SECONDS)
            return None

        return wait_until(try_request, ANSWER_TIMEOUT_SECONDS)
