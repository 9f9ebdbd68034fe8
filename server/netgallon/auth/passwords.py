"""Password rules and bcrypt hashing."""

from functools import cache

from passlib.context import CryptContext

from netgallon.config import get_settings

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_BYTES = 72  # bcrypt's limit.


def validate_new_password(password: str) -> str:
    """Return `password`, or raise ValueError with a sentence for the user."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if not _is_hashable(password):
        raise ValueError(
            f"That password is too long. Use at most {MAX_PASSWORD_BYTES} characters, "
            "or fewer with accents or emoji."
        )
    return password


def hash_password(password: str) -> str:
    return str(_get_context(get_settings().bcrypt_rounds).hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare in about the same time whether or not there is a `password_hash`."""
    context = _get_context(get_settings().bcrypt_rounds)
    return _is_hashable(password) and bool(context.verify(password, password_hash))


def _is_hashable(password: str) -> bool:
    return len(password.encode()) <= MAX_PASSWORD_BYTES and "\x00" not in password


@cache
def _get_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt"], bcrypt__rounds=rounds)
