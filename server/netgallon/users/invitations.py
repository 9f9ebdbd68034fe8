"""Inviting a new or an existing account to a fleet."""

from sqlalchemy import func, select

from netgallon.accounts.models import Fleet, FleetInvitation, Role, User
from netgallon.auth.links import create_invite_link
from netgallon.auth.service import find_user_by_email
from netgallon.core.database import db
from netgallon.core.errors import ConflictError


def invite_user(fleet: Fleet, name: str, email: str, role: Role) -> User:
    """Mail an invite, in the caller's transaction.

    A new account belongs to the fleet at once. An existing account with no fleet is unchanged
    until its owner accepts.
    """
    user = lock_email(email)
    if user is None:
        user = User(fleet=fleet, name=name, email=email, role=role)
        db.session.add(user)
    elif user.fleet_id is None and db.session.get(FleetInvitation, (fleet.id, user.id)) is None:
        db.session.add(FleetInvitation(fleet_id=fleet.id, user=user, name=name, role=role))
    else:
        raise create_email_taken_error(email)
    db.session.flush()
    create_invite_link(user, fleet)
    return user


def lock_email(email: str) -> User | None:
    """Reserve `email` until the transaction ends, and return the account that already has it."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    return find_user_by_email(email)


def create_email_taken_error(email: str) -> ConflictError:
    reason = "Someone already uses this email."
    return ConflictError(
        f"email={email!r} belongs to an existing user",
        code="email_taken",
        reason=reason,
        fields={"email": reason},
    )
