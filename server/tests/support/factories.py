"""Committed rows with sensible defaults."""

import secrets
from decimal import Decimal

from netgallon.accounts.models import Fleet, Role, User
from netgallon.cards.models import Card, CardStatus
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.stations.models import FuelPrice, Station


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_fleet(**overrides):
    defaults = {
        "name": "Test Freight",
        "credit_limit": Decimal(10_000),
        "billing_email": "billing@example.com",
        "time_zone": "America/Chicago",
    }
    return save_row(Fleet(**defaults | overrides))


def create_user(fleet, role=Role.DRIVER, **overrides):
    defaults = {
        "name": f"Test {role.title()}",
        "email": f"{role}-{secrets.token_hex(4)}@example.com",
        "email_verified_at": get_utc_now(),
    }
    return save_row(User(fleet=fleet, role=role, **defaults | overrides))


def create_card(fleet, driver=None, **overrides):
    defaults = {
        "issuer_token": f"card_{secrets.token_hex(8)}",
        "last4": "4821",
        "status": CardStatus.ACTIVE,
        "per_txn_limit": Decimal(200),
        "daily_limit": Decimal(300),
        "monthly_limit": Decimal(3000),
        "allowed_fuels": list(Fuel),
    }
    return save_row(Card(fleet_id=fleet.id, driver=driver, **defaults | overrides))


def create_station(**overrides):
    defaults = {
        "external_id": f"station-{secrets.token_hex(4)}",
        "name": "Test Fuel",
        "lat": 41.0,
        "lng": -90.0,
        "address": "1 Main Street",
        "state": "IL",
        "time_zone": "America/Chicago",
        "accepts": True,
    }
    return save_row(Station(**defaults | overrides))


def create_price(station, posted="3.459", discount="0.060", fuel=Fuel.DIESEL, observed_at=None):
    return save_row(
        FuelPrice(
            station_id=station.id,
            fuel=fuel,
            posted=Decimal(posted),
            discount=Decimal(discount),
            observed_at=observed_at or get_utc_now(),
        )
    )
