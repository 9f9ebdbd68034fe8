"""What a gateway blueprint can use during a request: settings, state and the API client."""

import json
from collections.abc import Mapping
from typing import cast

import httpx
from flask import current_app
from pydantic_settings import BaseSettings

from netgallon.core.webhooks import sign_webhook


class GatewaySettings(BaseSettings):
    """Read from the same environment variables as the API's settings. Port 0 is any free port."""

    api_url: str = "http://localhost"
    gateway_port: int = 0
    smtp_port: int = 0
    issuer_api_key: str = "fake-issuer-api-key"
    issuer_webhook_secret: str = "fake-issuer-webhook-secret-0123456789"
    processor_api_key: str = "fake-processor-api-key"
    processor_webhook_secret: str = "fake-processor-webhook-secret-0123456789"


def get_gateway_settings() -> GatewaySettings:
    return cast(GatewaySettings, current_app.extensions["gateway_settings"])


def get_api_client() -> httpx.Client:
    return cast(httpx.Client, current_app.extensions["api_client"])


def get_state[State](state_class: type[State]) -> State:
    """Return this gateway's instance of `state_class`, creating it on first use."""
    states = current_app.extensions["gateway_states"]
    return cast(State, states.setdefault(state_class, state_class()))


def post_webhook(path: str, payload: Mapping[str, object], secret: str) -> httpx.Response:
    """POST `payload` as JSON to the API's `path`, signed with `secret`."""
    body = json.dumps(payload, default=str).encode()
    headers = {"Content-Type": "application/json", **sign_webhook(secret, body)}
    return get_api_client().post(path, content=body, headers=headers)
