"""A new fleet for each browser test that changes data."""

import secrets

from flask import Blueprint, request

from netgallon.accounts.models import Fleet, Role
from netgallon.core.database import db
from netgallon_dev.factories import add_fleet, add_user

CREDIT_LIMIT = 10_000

blueprint = Blueprint("fleets", __name__)


@blueprint.post("/fleets")
def create_fleet() -> dict[str, object]:
    """Create an empty fleet whose manager and driver sign in with the body's `password`."""
    password = request.get_json()["password"]
    fleet = add_fleet("Juniper Transport", CREDIT_LIMIT, _generate_email("billing"))
    manager = _add_member(fleet, "Robin Avery", Role.MANAGER, password)
    driver = _add_member(fleet, "Lee Navarro", Role.DRIVER, password)
    db.session.commit()
    return {"id": fleet.id, "name": fleet.name, "manager": manager, "driver": driver}


def _add_member(fleet: Fleet, name: str, role: Role, password: str) -> dict[str, object]:
    user = add_user(fleet, name, _generate_email(role), role, password)
    return {"id": user.id, "name": user.name, "email": user.email, "password": password}


def _generate_email(prefix: str) -> str:
    return f"{prefix}-{secrets.token_hex(4)}@example.com"
