import httpx
import pytest

from netgallon_dev.gateway.context import GatewaySettings
from netgallon_dev.gateway.server import run_gateway
from tests.billing.factories import create_invoice, create_payment_method
from tests.billing.support import FakeProcessor
from tests.support.factories import create_card


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver)


@pytest.fixture
def invoice(card):
    """An open invoice of $500."""
    return create_invoice(card, "500.00")


@pytest.fixture
def method(fleet):
    return create_payment_method(fleet)


@pytest.fixture
def processor(app, settings, monkeypatch):
    """The fake gateway's processor, which the application calls over HTTP."""
    gateway_settings = GatewaySettings(
        processor_api_key=settings.processor_api_key.get_secret_value(),
        processor_webhook_secret=settings.processor_webhook_secret.get_secret_value(),
    )
    with run_gateway(gateway_settings, api_transport=httpx.WSGITransport(app)) as gateway:
        monkeypatch.setattr(settings, "processor_url", f"{gateway.url}/processor")
        yield FakeProcessor(settings.processor_url)
