"""A real API process dies after the processor took the money and before the result is committed."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest
import time_machine

from netgallon.billing.tasks import reconcile_pending_payments
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from tests.billing.support import build_payment_request, post_payment
from tests.support.clients import create_token
from tests.support.network import wait_until
from tests.support.processes import run_api

KEY = "key-of-the-interrupted-request"


@pytest.fixture
def interrupted_payment(manager, invoice, method, processor, settings):
    path, options = build_payment_request(invoice, method, "500.00", KEY)
    options["headers"]["Authorization"] = f"Bearer {create_token(manager)}"
    processor.set_next_behavior("time_out")

    # Leaving run_api sends SIGKILL while the processor withholds its answer.
    with ThreadPoolExecutor() as executor, run_api(settings) as (url, _):
        request = executor.submit(httpx.post, url + path, timeout=60, trust_env=False, **options)
        [charge] = wait_until(processor.list_charges)

    assert isinstance(request.exception(), httpx.TransportError)
    db.session.expire_all()
    assert (charge["status"], invoice.paid, invoice.pending) == ("settled", 0, 500)


@pytest.mark.usefixtures("interrupted_payment")
def test_reconciliation_pays_the_invoice_once(fleet, invoice, processor):
    with time_machine.travel(get_utc_now() + timedelta(minutes=1)):
        reconcile_pending_payments()
        reconcile_pending_payments()

    assert (invoice.status, invoice.paid, invoice.pending, fleet.balance) == ("paid", 500, 0, 0)
    assert len(processor.list_charges()) == 1


@pytest.mark.usefixtures("interrupted_payment")
def test_retry_pays_the_invoice_once(manager_client, fleet, invoice, method, processor):
    with time_machine.travel(get_utc_now() + timedelta(seconds=15)):
        payment = post_payment(manager_client, invoice, method, "500.00", KEY).json

    assert (payment["status"], invoice.paid, fleet.balance) == ("settled", 500, 0)
    assert len(processor.list_charges()) == 1
