import httpx
import pytest
from exponent_server_sdk import DeviceNotRegisteredError, PushClient, PushMessage

from netgallon.core.webhooks import SIGNATURE_HEADER, TIMESTAMP_HEADER, sign_webhook
from netgallon.outbox.mail import MailContent, send_mail
from netgallon_dev.gateway.app import create_gateway_app
from netgallon_dev.gateway.context import GatewaySettings, post_webhook
from netgallon_dev.gateway.server import run_gateway

TOKEN = "ExponentPushToken[first]"
OTHER_TOKEN = "ExponentPushToken[second]"


@pytest.fixture
def gateway(settings, monkeypatch):
    with run_gateway(GatewaySettings(gateway_port=0, smtp_port=0)) as running_gateway:
        monkeypatch.setattr(settings, "smtp_port", running_gateway.smtp_port)
        yield running_gateway


@pytest.fixture
def push_client(gateway):
    return PushClient(host=gateway.url, timeout=30)


def send_sample_mail(recipient, subject):
    send_mail(recipient, MailContent(subject, "Body", "Open", "cards", "Footnote"))


def add_push_error(gateway, stage):
    body = {"token": TOKEN, "error": "DeviceNotRegistered"}
    httpx.post(f"{gateway.url}/push/errors/{stage}", json=body).raise_for_status()


def test_lists_mail_of_one_recipient_with_its_links(gateway):
    send_sample_mail("pat@example.com", "For Pat")
    send_sample_mail("lee@example.com", "For Lee")

    [mail] = httpx.get(f"{gateway.url}/mail/messages?to=pat@example.com").json()

    assert mail["subject"] == "For Pat"
    assert mail["links"] == ["https://api.example.com/open?path=cards"]


def test_mail_page_escapes_markup(gateway):
    send_sample_mail("pat@example.com", "<b>Lee</b>")

    assert "&lt;b&gt;Lee&lt;/b&gt;" in httpx.get(f"{gateway.url}/mail/").text


def test_push_page_shows_accepted_message(gateway, push_client):
    push_client.publish(PushMessage(to=TOKEN, title="Card disabled")).validate_response()

    assert "Card disabled" in httpx.get(f"{gateway.url}/push/").text


def test_ticket_error_affects_only_its_token(gateway, push_client):
    add_push_error(gateway, "ticket")

    tickets = push_client.publish_multiple([PushMessage(to=TOKEN), PushMessage(to=OTHER_TOKEN)])

    assert [ticket.is_success() for ticket in tickets] == [False, True]


def test_receipt_error_follows_successful_ticket(gateway, push_client):
    add_push_error(gateway, "receipt")

    [receipt] = push_client.check_receipts_multiple([push_client.publish(PushMessage(to=TOKEN))])

    with pytest.raises(DeviceNotRegisteredError):
        receipt.validate_response()


def test_post_webhook_signs_body():
    transport = httpx.MockTransport(lambda request: httpx.Response(204))
    api_client = httpx.Client(base_url="http://localhost", transport=transport)

    with create_gateway_app(GatewaySettings(), api_client).app_context():
        request = post_webhook("/issuer/events", {"id": "1"}, "secret").request

    expected = sign_webhook("secret", request.content, int(request.headers[TIMESTAMP_HEADER]))
    assert request.headers[SIGNATURE_HEADER] == expected[SIGNATURE_HEADER]
