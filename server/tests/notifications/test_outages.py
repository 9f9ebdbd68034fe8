"""Real API and worker processes whose connections to Redis and SMTP are cut."""

import httpx
import pytest

from tests.notifications.support import register_phone
from tests.support.clients import create_token
from tests.support.factories import create_card
from tests.support.network import wait_until
from tests.support.processes import run_api, run_worker
from tests.support.tcp_proxy import TcpProxy, create_redis_proxy

TIMEOUT_SECONDS = 120


@pytest.fixture
def redis_proxy(settings):
    with create_redis_proxy(settings) as proxy:
        yield proxy


@pytest.fixture
def smtp_proxy(settings, sent_mail):
    with TcpProxy((settings.smtp_host, settings.smtp_port)) as proxy:
        yield proxy


@pytest.fixture
def proxied_settings(settings, redis_proxy, smtp_proxy, push_service):
    return settings.model_copy(
        update={
            "redis_url": redis_proxy.redirect_url(settings.redis_url),
            "smtp_port": smtp_proxy.port,
        }
    )


@pytest.fixture
def api_url(proxied_settings):
    with run_api(proxied_settings) as (url, _):
        yield url


def test_card_change_during_an_outage_is_notified_once_afterwards(
    fleet,
    manager,
    manager_client,
    api_url,
    proxied_settings,
    redis_proxy,
    smtp_proxy,
    push_service,
    sent_mail,
):
    push_token = register_phone(manager_client)
    headers = {"Authorization": f"Bearer {create_token(manager)}"}
    card = create_card(fleet)
    with run_worker(proxied_settings):
        httpx.post(f"{api_url}/auth/magic", json={"email": manager.email}, timeout=30)
        wait_until(lambda: sent_mail, TIMEOUT_SECONDS)  # The worker is now connected.
        redis_proxy.cut()
        smtp_proxy.cut()

        response = httpx.post(f"{api_url}/cards/{card.id}/disable", headers=headers, timeout=30)
        wait_until(lambda: redis_proxy.refused_count, TIMEOUT_SECONDS)
        redis_proxy.restore()
        wait_until(lambda: smtp_proxy.refused_count, TIMEOUT_SECONDS)
        smtp_proxy.restore()
        wait_until(lambda: len(sent_mail) > 1 and push_service.recipients, TIMEOUT_SECONDS)

    assert response.json()["status"] == "disabled"
    assert ["disabled" in message["Subject"] for message in sent_mail[1:]] == [True]
    assert push_service.recipients == [push_token]


def test_sign_in_attempts_stay_limited_while_redis_is_cut(api_url, redis_proxy):
    redis_proxy.cut()
    body = {"email": "nobody@example.com", "password": "not the password"}

    responses = [httpx.post(f"{api_url}/auth/login", json=body, timeout=30) for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]
