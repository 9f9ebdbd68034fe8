"""Calls every route as each kind of caller. A route that no list below names is for managers."""

import re
import uuid

import pytest

from netgallon.accounts.models import Role
from tests.cards.factories import LIMITS, SHIPPING
from tests.support.clients import create_client, get_openapi_document
from tests.support.factories import create_fleet, create_user
from tests.support.populated_fleet import populate_fleet
from tests.users.requests import NEW_USER

PUBLIC_ROUTES = {
    "GET /health",
    "GET /open",
    "GET /ready",
    "POST /auth/invite/accept",
    "POST /auth/login",
    "POST /auth/magic",
    "POST /auth/magic/verify",
}
WEBHOOK_ROUTES = {
    "POST /issuer/authorizations",
    "POST /issuer/captures",
    "POST /issuer/card-events",
    "POST /issuer/refunds",
    "POST /issuer/reversals",
    "POST /processor/events",
}
ACCOUNT_ROUTES = {"GET /me", "POST /auth/logout", "PUT /me/password"}
DRIVER_ROUTES = {
    "DELETE /transactions/{transaction_id}/receipt",
    "GET /geocode",
    "GET /me/card",
    "GET /notification-preferences",
    "GET /notifications",
    "GET /notifications/unread-count",
    "GET /route",
    "GET /stations",
    "GET /stations/along-route",
    "GET /stations/{station_id}",
    "GET /stations/{station_id}/card-check",
    "GET /transactions",
    "GET /transactions/{transaction_id}",
    "GET /transactions/{transaction_id}/receipt",
    "PATCH /notification-preferences",
    "POST /cards/{card_id}/activate",
    "POST /me/card/limit-overrides",
    "POST /notifications/read",
    "POST /notifications/{notification_id}/read",
    "POST /stations/{station_id}/location-reports",
    "PUT /me/push-token",
    "PUT /transactions/{transaction_id}/receipt",
}
# Valid input, so that a request with another fleet's id reaches the lookup of that id.
VALID_INPUT = {
    "GET /cards/{card_id}/limit-preview": {"query_string": LIMITS},
    "POST /cards/{card_id}/replace": {"json": SHIPPING | {"reason": "lost"}},
    "POST /invoices/{invoice_id}/payments": {
        "json": {"amount": "1.00", "paymentMethodId": str(uuid.uuid4())}
    },
    "PUT /cards/{card_id}/limits": {"json": LIMITS | {"version": 1}},
    "PUT /transactions/{transaction_id}/receipt": {
        "data": '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n\r\n--x--',
        "content_type": "multipart/form-data; boundary=x",
    },
    "PUT /users/{user_id}": {"json": NEW_USER},
}

API_ROUTES = {
    f"{method.upper()} {path}"
    for path, operations in get_openapi_document()["paths"].items()
    for method in operations
}
PROTECTED_ROUTES = API_ROUTES - PUBLIC_ROUTES
USER_ROUTES = PROTECTED_ROUTES - WEBHOOK_ROUTES
FLEET_ROUTES = USER_ROUTES - ACCOUNT_ROUTES
MANAGER_ROUTES = FLEET_ROUTES - DRIVER_ROUTES
FLEET_RECORD_ROUTES = {route for route in FLEET_ROUTES if re.search(r"\{(?!station_id)", route)}


@pytest.fixture
def populated():
    return populate_fleet()


@pytest.fixture
def other_manager():
    return create_user(create_fleet(), Role.MANAGER)


def call_route(route, user, populated):
    method, path = route.split()
    return create_client(user).open(
        path.format(**populated.record_ids),
        method=method,
        headers={"Idempotency-Key": str(uuid.uuid4())},
        **VALID_INPUT.get(route, {}),
    )


def collect_statuses(routes, user, populated):
    return {route: call_route(route, user, populated).status_code for route in sorted(routes)}


def test_anonymous_client_gets_401_on_every_route_not_listed_as_public(populated):
    statuses = collect_statuses(PROTECTED_ROUTES, None, populated)

    assert statuses == dict.fromkeys(PROTECTED_ROUTES, 401)


def test_only_the_console_and_the_link_page_are_outside_the_openapi_document(app):
    registered_routes = {
        f"{method} {re.sub(r'<(?:\w+:)?(\w+)>', r'{\1}', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.rule.startswith(("/console", "/static"))
    }

    assert registered_routes - API_ROUTES == {"GET /open"}


def test_bearer_token_does_not_authenticate_a_webhook(populated):
    statuses = collect_statuses(WEBHOOK_ROUTES, populated.manager, populated)

    assert statuses == dict.fromkeys(WEBHOOK_ROUTES, 401)


def test_driver_gets_403_on_exactly_the_manager_routes(populated):
    statuses = collect_statuses(USER_ROUTES, populated.driver, populated)

    assert {route for route, status in statuses.items() if status == 403} == MANAGER_ROUTES


def test_user_with_no_fleet_gets_403_on_all_but_the_account_routes(populated):
    statuses = collect_statuses(USER_ROUTES, create_user(None, Role.MANAGER), populated)

    assert {route for route, status in statuses.items() if status == 403} == FLEET_ROUTES


def test_other_fleets_manager_gets_404_for_every_record(populated, other_manager):
    statuses = collect_statuses(FLEET_RECORD_ROUTES, other_manager, populated)

    assert statuses == dict.fromkeys(FLEET_RECORD_ROUTES, 404)


def test_other_fleets_manager_sees_none_of_the_records_in_any_list(populated, other_manager):
    fleet_record_ids = set(populated.record_ids.values()) - {populated.record_ids["station_id"]}

    responses = {
        route: call_route(route, other_manager, populated).text
        for route in sorted(USER_ROUTES - FLEET_RECORD_ROUTES)
    }

    assert [
        route
        for route, text in responses.items()
        if any(record_id in text for record_id in fleet_record_ids)
    ] == []


def test_no_response_to_a_driver_names_the_fleets_money(populated):
    readable_routes = [route for route in DRIVER_ROUTES | ACCOUNT_ROUTES if route.startswith("GET")]

    responses = {route: call_route(route, populated.driver, populated) for route in readable_routes}

    assert [
        route
        for route, response in responses.items()
        if re.search(r'"\w*(balance|credit|invoice)\w*":', response.text, re.IGNORECASE)
    ] == []
