"""The Idempotency-Key header of requests that move money or order a card.

A service stores `key` and `fingerprint` on the row that the request creates, under a unique
constraint on the fleet and the key, so the record commits together with its effect.
"""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any

from flask import request
from pydantic import BaseModel

from netgallon.core.errors import InvalidInputError, RefusalError

HEADER_NAME = "Idempotency-Key"
MAX_KEY_LENGTH = 128


@dataclass(frozen=True)
class Idempotency:
    key: str
    fingerprint: str

    def check_replay(self, stored_fingerprint: str) -> None:
        """Refuse a key that was first used for a different request."""
        if stored_fingerprint != self.fingerprint:
            raise InvalidInputError(
                f"idempotency_key={self.key!r} was used with another path or body",
                code="idempotency_key_reused",
                reason="This request was already sent with different details. Start again.",
            )


def require_idempotency_key[Result](view: Callable[..., Result]) -> Callable[..., Result]:
    """Pass `idempotency` to the view. Apply it below the `input` decorator of the JSON body."""

    @wraps(view)
    def call_view(*, json_data: BaseModel, **arguments: Any) -> Result:
        content = f"{request.path} {json_data.model_dump_json()}"
        idempotency = Idempotency(_read_key(), hashlib.sha256(content.encode()).hexdigest())
        return view(json_data=json_data, idempotency=idempotency, **arguments)

    vars(call_view)["requires_idempotency_key"] = True
    return call_view


def _read_key() -> str:
    key = request.headers.get(HEADER_NAME, "")
    if not (0 < len(key) <= MAX_KEY_LENGTH and key.isprintable()):
        raise RefusalError(
            f"{HEADER_NAME} must have 1 to {MAX_KEY_LENGTH} printable characters",
            code="idempotency_key_required",
            reason=f"This request needs an {HEADER_NAME} header.",
        )
    return key
