"""The HTTP client of the payment processor. docs/processor-contract.md defines the calls."""

import uuid
from functools import cache
from http import HTTPStatus

import httpx
from pydantic import ConfigDict, Field, ValidationError

from netgallon.accounts.models import Fleet
from netgallon.billing.models import Payment
from netgallon.billing.schemas import BankAccountInput, Charge
from netgallon.config import get_settings
from netgallon.core.schemas import InputModel

# The phases add up to 10 s, so the API answers before the app's 15 s timeout.
TIMEOUT = httpx.Timeout(pool=1, connect=2, write=1, read=6)


class ProcessorUnavailableError(Exception):
    """The processor gave no usable answer, so it may or may not have acted on the request."""


class BankAccountRejectedError(Exception):
    def __init__(self, reason: str) -> None:
        super().__init__("processor rejected the bank account")
        self.reason = reason


class _ResponseModel(InputModel):
    model_config = ConfigDict(extra="ignore")


class TokenizedAccount(_ResponseModel):
    token: str = Field(min_length=1)
    bank_name: str
    last4: str = Field(min_length=4, max_length=4)


class _Rejection(_ResponseModel):
    reason: str


def tokenize_bank_account(fleet: Fleet, account: BankAccountInput) -> TokenizedAccount:
    body = {
        "customerId": str(fleet.id),
        "holderName": account.holder_name,
        "accountType": account.account_type,
        "routingNumber": account.routing_number.get_secret_value(),
        "accountNumber": account.account_number.get_secret_value(),
    }
    response = _send_request("POST", "bank-accounts", body)
    if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        rejection = _parse_response(response, _Rejection, HTTPStatus.UNPROCESSABLE_ENTITY)
        raise BankAccountRejectedError(rejection.reason)
    return _parse_response(response, TokenizedAccount, HTTPStatus.OK)


def revoke_token(fleet_id: uuid.UUID, token: str) -> None:
    body = {"customerId": str(fleet_id), "token": token}
    _check_status(_send_request("POST", "revocations", body), HTTPStatus.NO_CONTENT)


def submit_charge(payment: Payment) -> Charge:
    """Create the charge of `payment`, or get its current state if the processor already has it."""
    body = {
        "customerId": str(payment.fleet_id),
        "token": payment.payment_method.processor_token,
        "amount": f"{payment.amount:.2f}",
        "currency": "USD",
    }
    response = _send_request("PUT", f"charges/{payment.id}", body)
    return _parse_response(response, Charge, HTTPStatus.OK)


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client()


def _send_request(method: str, path: str, body: dict[str, str]) -> httpx.Response:
    settings = get_settings()
    try:
        return _get_http_client().request(
            method,
            f"{settings.processor_url.rstrip('/')}/{path}",
            json=body,
            headers={"Authorization": f"Bearer {settings.processor_api_key.get_secret_value()}"},
            timeout=TIMEOUT,
        )
    except httpx.HTTPError as error:
        raise ProcessorUnavailableError(f"{method} {path} failed: {error!r}") from error


def _check_status(response: httpx.Response, expected_status: HTTPStatus) -> None:
    if response.status_code != expected_status:
        raise ProcessorUnavailableError(
            f"{response.url.path} returned status={response.status_code}"
        )


def _parse_response[Model: InputModel](
    response: httpx.Response, model: type[Model], expected_status: HTTPStatus
) -> Model:
    _check_status(response, expected_status)
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the body, which could echo a bank number.
        raise ProcessorUnavailableError(f"{response.url.path} returned an invalid body") from None
