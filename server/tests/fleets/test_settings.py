from decimal import Decimal

import pytest
from sqlalchemy.exc import IntegrityError

from netgallon.core.database import db

SETTINGS = {
    "name": "Renamed Freight",
    "billingEmail": "accounts@example.com",
    "timeZone": "America/Denver",
    "defaultPerTxn": "100.00",
    "defaultDaily": "200.00",
    "defaultMonthly": "2000.00",
    "allowedFuels": ["regular", "diesel"],
    "version": 1,
}


def save_settings(client, **overrides):
    return client.put("/fleet", json=SETTINGS | overrides)


def test_saved_settings_are_returned(manager_client):
    save_settings(manager_client)

    assert manager_client.get("/fleet").json.items() >= (SETTINGS | {"version": 2}).items()


def test_stale_edit_is_refused(manager_client):
    save_settings(manager_client)

    assert save_settings(manager_client, name="Stale").json["code"] == "stale_version"


def test_manager_cannot_set_the_credit_limit(fleet, manager_client):
    save_settings(manager_client, creditLimit="99999.00")

    assert fleet.credit_limit == Decimal(10_000)


@pytest.mark.parametrize("typed", ["$1,200.50", " 1200.5 ", "$ 1200.50"])
def test_amount_is_read_as_people_type_it(manager_client, typed):
    assert save_settings(manager_client, defaultMonthly=typed).json["defaultMonthly"] == "1200.50"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("defaultPerTxn", "200.01"),
        ("defaultDaily", "2000.01"),
        ("defaultMonthly", "10000.01"),
        ("defaultPerTxn", "-1"),
        ("defaultPerTxn", "1.005"),
        ("defaultPerTxn", "1,50"),
        ("defaultPerTxn", "NaN"),
        ("allowedFuels", []),
        ("allowedFuels", ["kerosene"]),
        ("timeZone", "Chicago"),
        ("billingEmail", "accounts"),
    ],
)
def test_invalid_value_gets_a_message_on_its_field(manager_client, field, value):
    response = save_settings(manager_client, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_database_enforces_the_limit_order(fleet):
    fleet.default_per_txn = fleet.default_daily + 1

    with pytest.raises(IntegrityError, match="default_limit_order"):
        db.session.commit()
