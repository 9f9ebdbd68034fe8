"""Bearer tokens and the session rows that they name."""

import uuid
from datetime import timedelta

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import joinedload

from netgallon.accounts.models import User
from netgallon.auth.models import UserSession
from netgallon.config import get_settings
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import UnauthenticatedError

SESSION_LIFETIME = timedelta(days=30)
PASSWORD_RESET_PERIOD = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

_SELECT_SESSION = (
    select(UserSession)
    .options(joinedload(UserSession.user, innerjoin=True).joinedload(User.fleet))
    .where(UserSession.id == bindparam("session_id"))
)


def create_session(user: User, *, allows_password_reset: bool = False) -> UserSession:
    now = get_utc_now()
    session = UserSession(
        user=user,
        expires_at=now + SESSION_LIFETIME,
        password_reset_until=now + PASSWORD_RESET_PERIOD if allows_password_reset else None,
    )
    db.session.add(session)
    db.session.flush()
    return session


def encode_token(session: UserSession) -> str:
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, _load_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(token: str) -> UserSession:
    """Return the token's session with its user and fleet, or raise UnauthenticatedError."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(), [TOKEN_ALGORITHM], {"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise _create_session_error(f"bearer token is invalid: {error}") from error
    session = db.session.scalar(_SELECT_SESSION, {"session_id": uuid.UUID(claims["sid"])})
    if session is None or not session.user.active:
        raise _create_session_error(f"session_id={claims['sid']} is revoked")
    return session


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match `conditions`, in the caller's transaction."""
    db.session.execute(delete(UserSession).where(*conditions))


def _load_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def _create_session_error(message: str) -> UnauthenticatedError:
    return UnauthenticatedError(message, reason="Your session has ended. Please sign in again.")
