"""Signing in and out, and setting a password."""

import uuid

from sqlalchemy import delete, select

from netgallon.accounts.models import FleetInvitation, User
from netgallon.auth import links, sessions
from netgallon.auth.models import LinkKind, UserSession
from netgallon.auth.passwords import hash_password, verify_password
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ForbiddenError, InvalidFieldError, UnauthenticatedError


def sign_in_with_password(email: str, password: str) -> UserSession:
    user = find_user_by_email(email)
    is_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise UnauthenticatedError(
            "email and password do not match an account",
            code="invalid_credentials",
            reason="That email and password don't match. Try again or use a sign-in link.",
        )
    _check_active(user)
    session = sessions.create_session(user)
    db.session.commit()
    return session


def request_magic_link(email: str) -> None:
    user = find_user_by_email(email)
    if user is not None and user.active:
        links.create_magic_link(user)
        db.session.commit()


def sign_in_with_link(kind: LinkKind, token: str) -> UserSession:
    user, inviting_fleet_id = links.consume_link(kind, token)
    _check_active(user)
    if inviting_fleet_id is not None and user.fleet_id != inviting_fleet_id:
        _join_fleet(user, inviting_fleet_id)
    user.email_verified_at = user.email_verified_at or get_utc_now()
    session = sessions.create_session(user, allows_password_reset=True)
    db.session.commit()
    return session


def sign_out(session: UserSession) -> None:
    sessions.revoke_sessions(UserSession.id == session.id)
    db.session.commit()


def needs_current_password(session: UserSession) -> bool:
    reset_until = session.password_reset_until
    may_reset = reset_until is not None and get_utc_now() < reset_until
    return session.user.password_hash is not None and not may_reset


def set_password(session: UserSession, password: str, current_password: str | None) -> None:
    """Set the password and sign the user's other phones out."""
    user = session.user
    if needs_current_password(session) and not verify_password(
        current_password or "", user.password_hash
    ):
        raise InvalidFieldError(
            f"current_password is wrong for user_id={user.id}",
            field="currentPassword",
            reason="That isn't your current password.",
        )
    user.password_hash = hash_password(password)
    session.password_reset_until = None
    sessions.revoke_sessions(UserSession.user_id == user.id, UserSession.id != session.id)
    db.session.commit()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def _join_fleet(user: User, fleet_id: uuid.UUID) -> None:
    db.session.refresh(user, with_for_update=True)
    invitation = db.session.get(FleetInvitation, (fleet_id, user.id))
    if invitation is None or user.fleet_id is not None:
        raise links.create_expired_link_error(LinkKind.INVITE)
    user.fleet_id, user.name, user.role = fleet_id, invitation.name, invitation.role
    db.session.execute(delete(FleetInvitation).where(FleetInvitation.user_id == user.id))
    db.session.expire(user, ["fleet"])


def _check_active(user: User) -> None:
    if not user.active:
        raise ForbiddenError(
            f"user_id={user.id} is deactivated",
            code="deactivated",
            reason="This account is deactivated. Ask your fleet manager to turn it back on.",
        )
