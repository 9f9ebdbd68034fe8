"""Fleets and users for the seed and the browser tests."""

from datetime import timedelta
from decimal import Decimal

from netgallon.accounts.models import Fleet, Role, User
from netgallon.auth.passwords import hash_password
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db

TIME_ZONE = "America/Chicago"


def add_fleet(name: str, credit_limit: int, billing_email: str, age_days: int = 0) -> Fleet:
    fleet = Fleet(
        name=name,
        credit_limit=Decimal(credit_limit),
        billing_email=billing_email,
        time_zone=TIME_ZONE,
        created_at=get_utc_now() - timedelta(days=age_days),
    )
    db.session.add(fleet)
    db.session.flush()
    return fleet


def add_user(
    fleet: Fleet | None, name: str, email: str, role: Role, password: str | None = None
) -> User:
    created_at = fleet.created_at if fleet else get_utc_now()
    user = User(
        fleet=fleet,
        name=name,
        email=email,
        role=role,
        password_hash=hash_password(password) if password else None,
        email_verified_at=created_at,
        created_at=created_at,
    )
    db.session.add(user)
    db.session.flush()
    return user
