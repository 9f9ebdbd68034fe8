"""Each user's channels per event, and the push token of each signed-in phone."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from netgallon.accounts.models import Role, User
from netgallon.auth.models import UserSession
from netgallon.core.database import db
from netgallon.core.errors import ForbiddenError
from netgallon.notifications.models import NotificationEvent, NotificationPreference, PushToken
from netgallon.notifications.schemas import EventPreference, PreferenceChange

DRIVER_EVENTS = (
    NotificationEvent.TXN_DECLINED,
    NotificationEvent.CARD_STATUS,
    NotificationEvent.LIMIT_OVERRIDE,
)
DEFAULT_CHANNELS = {"push": True, "email": True}


def list_preferences(user: User) -> list[EventPreference]:
    preferences = _load_preferences(user.id)
    return [preferences[event] for event in _get_role_events(user.role)]


def get_preference(user_id: uuid.UUID, event: NotificationEvent) -> EventPreference:
    return _load_preferences(user_id)[event]


def update_preference(user: User, change: PreferenceChange) -> None:
    if change.event not in _get_role_events(user.role):
        raise ForbiddenError(
            f"event={change.event} is not available to role={user.role}",
            code="manager_only",
            reason="Only fleet managers get this notification.",
        )
    values = change.model_dump(exclude_none=True)
    db.session.execute(
        insert(NotificationPreference)
        .values(user_id=user.id, **DEFAULT_CHANNELS | values)
        .on_conflict_do_update(index_elements=["user_id", "event"], set_=values)
    )
    db.session.commit()


def register_push_token(session: UserSession, token: str) -> None:
    """Attach `token` to `session`, taking it from whoever was signed in on that phone before."""
    db.session.execute(select(UserSession.id).filter_by(id=session.id).with_for_update())
    db.session.execute(delete(PushToken).where(PushToken.session_id == session.id))
    db.session.execute(
        insert(PushToken)
        .values(token=token, session_id=session.id)
        .on_conflict_do_update(index_elements=["token"], set_={"session_id": session.id})
    )
    db.session.commit()


def _get_role_events(role: Role) -> tuple[NotificationEvent, ...]:
    return tuple(NotificationEvent) if role is Role.MANAGER else DRIVER_EVENTS


def _load_preferences(user_id: uuid.UUID) -> dict[NotificationEvent, EventPreference]:
    defaults = {
        event: EventPreference(event=event, **DEFAULT_CHANNELS) for event in NotificationEvent
    }
    rows = db.session.scalars(select(NotificationPreference).filter_by(user_id=user_id))
    return defaults | {row.event: EventPreference.model_validate(row) for row in rows}
