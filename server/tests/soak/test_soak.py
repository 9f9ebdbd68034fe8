"""Purchases, payments and card changes on two API processes, under repeated faults."""

import os
import signal
import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import timedelta
from decimal import Decimal
from functools import partial

import httpx
import pytest
import time_machine

from netgallon.billing.payments import reconcile_pending_payments
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.transactions.spending import sum_holds
from netgallon_dev.gateway.context import GatewaySettings
from netgallon_dev.gateway.server import run_gateway
from tests.billing.factories import create_payment_method
from tests.soak.workload import Workload
from tests.support.clients import create_token
from tests.support.factories import create_card, create_station
from tests.support.network import wait_until
from tests.support.processes import run_api, run_worker
from tests.support.tcp_proxy import create_database_proxy, create_redis_proxy

ROUND_COUNT = 3
CAPTURES_BETWEEN_FAULTS = 10
PUMP_COUNT = 4
PROGRESS_TIMEOUT_SECONDS = 180


@pytest.fixture
def processor_url(settings, monkeypatch):
    api_key = settings.processor_api_key.get_secret_value()
    with run_gateway(GatewaySettings(processor_api_key=api_key)) as gateway:
        monkeypatch.setattr(settings, "processor_url", f"{gateway.url}/processor")
        monkeypatch.setattr(settings, "smtp_port", gateway.smtp_port)
        yield settings.processor_url


@pytest.fixture
def cluster(settings, processor_url):
    """The API URLs, the processes whose workers can be killed, and the two proxies."""
    with ExitStack() as stack:
        database_proxy = stack.enter_context(create_database_proxy(settings))
        redis_proxy = stack.enter_context(create_redis_proxy(settings))
        proxied_settings = settings.model_copy(
            update={
                "database_url": database_proxy.redirect_url(settings.database_url),
                "redis_url": redis_proxy.redirect_url(settings.redis_url),
            }
        )
        celery_worker = stack.enter_context(run_worker(proxied_settings))
        apis = [stack.enter_context(run_api(proxied_settings)) for _ in range(2)]
        processes = [celery_worker, *(process for _, process in apis)]
        yield [url for url, _ in apis], processes, database_proxy, redis_proxy


def kill_workers(process):
    listing = subprocess.run(["pgrep", "-P", str(process.pid)], capture_output=True, check=False)
    for process_id in listing.stdout.split():
        os.kill(int(process_id), signal.SIGKILL)


def wait_for_captures(workload):
    expected_count = len(workload.captured_totals) + CAPTURES_BETWEEN_FAULTS
    wait_until(lambda: len(workload.captured_totals) >= expected_count, PROGRESS_TIMEOUT_SECONDS)


def inject_faults(workload, processes, database_proxy, redis_proxy):
    for _ in range(ROUND_COUNT):
        for process in processes:
            wait_for_captures(workload)
            kill_workers(process)

        wait_for_captures(workload)
        database_proxy.cut()
        refused_count = database_proxy.refused_count
        wait_until(lambda count=refused_count: database_proxy.refused_count > count)
        database_proxy.restore()

        redis_proxy.cut()
        wait_for_captures(workload)
        redis_proxy.restore()


def build_actions(workload, fleet):
    limits = dict.fromkeys(["daily_limit", "monthly_limit"], Decimal(10_000))
    cards = [create_card(fleet, **limits) for _ in range(20)]
    card_tokens = [card.issuer_token for card in cards]
    return [
        *[partial(workload.buy_fuel, card_tokens, create_station().external_id)] * PUMP_COUNT,
        partial(workload.pay_invoice, str(create_payment_method(fleet).id)),
        partial(workload.toggle_card, [card.id for card in cards]),
    ]


def sum_settled_charges(processor_url):
    charges = httpx.get(f"{processor_url}/charges", timeout=30).json()
    return sum(Decimal(charge["amount"]) for charge in charges if charge["status"] == "settled")


def test_money_reconciles_after_killed_workers_and_cut_connections(
    app, settings, fleet, manager, processor_url, cluster
):
    api_urls, *fault_targets = cluster
    fleet.credit_limit = Decimal(1_000_000)
    workload = Workload(api_urls, settings, create_token(manager))
    actions = build_actions(workload, fleet)

    with ThreadPoolExecutor(len(actions)) as executor:
        clients = [
            executor.submit(workload.repeat_action, action, seed)
            for seed, action in enumerate(actions)
        ]
        try:
            inject_faults(workload, *fault_targets)
        finally:
            workload.stop_event.set()
            for client in clients:
                client.result()
    with time_machine.travel(get_utc_now() + timedelta(hours=2)):
        reconcile_pending_payments()
    db.session.refresh(fleet)

    audit = app.test_cli_runner().invoke(args=["audit"])
    paid_amount = sum_settled_charges(processor_url)
    assert audit.exit_code == 0, audit.output
    assert workload.unanswered_count > 0
    assert paid_amount > 0
    assert fleet.balance == sum(workload.captured_totals) - paid_amount
    assert sum_holds(fleet.id, get_utc_now()).count == 0
