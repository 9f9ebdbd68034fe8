"""The socket's event handlers. Every event authenticates again, as an HTTP request does."""

import logging

from flask import request
from flask_socketio import Namespace, disconnect, join_room
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError

from netgallon.auth.access import Access, check_user_access
from netgallon.auth.models import UserSession
from netgallon.auth.sessions import authenticate_token
from netgallon.chat import service
from netgallon.chat.connections import Connection
from netgallon.chat.delivery import build_room_name
from netgallon.chat.schemas import NewChatMessage
from netgallon.core.error_handlers import describe_field_error
from netgallon.core.errors import (
    ForbiddenError,
    InvalidInputError,
    RefusalError,
    UnauthenticatedError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

type Payload = dict[str, object]


class ChatNamespace(Namespace):
    def __init__(self, connections: dict[str, Connection]) -> None:
        super().__init__("/")
        self._connections = connections

    def on_connect(self, auth: object = None) -> None:
        token = _read_token(auth)
        try:
            session = _authenticate_manager(token)
        except Exception as error:
            refusal = _describe_error(error)
            raise ConnectionRefusedError(refusal["reason"], refusal) from error
        join_room(build_room_name(session.id))
        self._connections[_get_sid()] = Connection(token, session.id)

    def on_disconnect(self, _reason: str) -> None:
        self._connections.pop(_get_sid(), None)

    def on_message(self, payload: object = None) -> Payload:
        """Store the message. The return value is the acknowledgement."""
        user = self._authenticate_event().user
        chat_update = service.send_user_message(user, NewChatMessage.model_validate(payload))
        return chat_update.model_dump(mode="json", by_alias=True)

    def on_typing(self, _payload: object = None) -> None:
        service.record_user_typing(self._authenticate_event().user)

    def _authenticate_event(self) -> UserSession:
        connection = self._connections.get(_get_sid())
        try:
            return _authenticate_manager(connection.token if connection else "")
        except (UnauthenticatedError, ForbiddenError):
            disconnect()
            raise


def acknowledge_error(error: BaseException) -> Payload:
    return {"error": _describe_error(error)}


def _describe_error(error: BaseException) -> Payload:
    if isinstance(error, RefusalError):
        logger.info("Refused a chat event with code=%s: %s", error.code, error)
        return {"code": error.code, "reason": error.reason}
    if isinstance(error, ValidationError):
        reason = describe_field_error(error.errors()[0])
        return {"code": InvalidInputError.default_code, "reason": reason}
    logger.error("A chat event failed", exc_info=error)
    reason = "Chat is unavailable right now. Please try again shortly."
    return {"code": UnavailableError.default_code, "reason": reason}


def _authenticate_manager(token: str) -> UserSession:
    session = authenticate_token(token)
    check_user_access(session.user, Access.MANAGER)
    return session


def _read_token(auth: object) -> str:
    """Read the Authorization header, or `auth.token` from a client that cannot set headers."""
    if request.authorization and request.authorization.token:
        return request.authorization.token
    return str(auth.get("token", "")) if isinstance(auth, dict) else ""


def _get_sid() -> str:
    return request.sid  # type: ignore[attr-defined, no-any-return]
