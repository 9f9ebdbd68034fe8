"""Publishes events through Redis to the sockets of any chat process.

A room holds the sockets of one session, and the recipients are read from the database for each
event. A session therefore receives nothing once it has lost access, even while its socket is open.
"""

import uuid
from functools import cache

from socketio import RedisManager
from sqlalchemy import Select, select

from netgallon.accounts.models import Role, User
from netgallon.auth.models import UserSession
from netgallon.config import Settings, get_settings
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db

PUBLISH_TIMEOUT_SECONDS = 0.25


def build_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:chat"


def build_room_name(session_id: uuid.UUID) -> str:
    return f"session:{session_id}"


def select_manager_sessions() -> Select[uuid.UUID]:
    """Select the ids of the sessions that may use chat now, joined to their users."""
    return (
        select(UserSession.id)
        .join(UserSession.user)
        .where(UserSession.expires_at > get_utc_now(), User.active, User.role == Role.MANAGER)
    )


def publish_event(fleet_id: uuid.UUID, event: str, payload: dict[str, object]) -> None:
    """Send `event` to the fleet's managers. A Redis failure is logged, not raised."""
    session_ids = db.session.scalars(select_manager_sessions().where(User.fleet_id == fleet_id))
    rooms = [build_room_name(session_id) for session_id in session_ids]
    # Socket.IO reads an empty list of rooms as a broadcast to every socket.
    if rooms:
        settings = get_settings()
        publisher = _get_publisher(settings.redis_url, build_channel_name(settings))
        publisher.emit(event, payload, to=rooms)


@cache
def _get_publisher(redis_url: str, channel: str) -> RedisManager:
    return RedisManager(
        redis_url,
        channel=channel,
        write_only=True,
        redis_options={
            "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
            "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
        },
    )
