"""A user's in-app notifications."""

import uuid

from sqlalchemy import ColumnElement, and_, func, select, update

from netgallon.accounts.models import Role, User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.paging import Page, PageQuery, fetch_page
from netgallon.notifications.models import Notification

# Counting stops here, so a large backlog stays cheap.
MAX_UNREAD_COUNT = 100


def list_notifications(user: User, query: PageQuery) -> Page[Notification]:
    statement = select(Notification).where(_build_inbox_filter(user))
    return fetch_page(statement, [Notification.created_at, Notification.id], query)


def count_unread(user: User) -> int:
    unread = (
        select(Notification.id)
        .where(_build_inbox_filter(user), Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return db.session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()


def mark_read(user: User, notification_id: uuid.UUID) -> None:
    notification = db.session.scalar(
        select(Notification).where(
            _build_visibility_filter(user), Notification.id == notification_id
        )
    )
    if notification is None:
        raise NotFoundError(
            f"notification_id={notification_id} is not visible to user_id={user.id}",
            reason="We couldn't find that notification.",
        )
    notification.read_at = notification.read_at or get_utc_now()
    db.session.commit()


def mark_all_read(user: User) -> None:
    db.session.execute(
        update(Notification)
        .where(_build_inbox_filter(user), Notification.read_at.is_(None))
        .values(read_at=get_utc_now())
    )
    db.session.commit()


def _build_inbox_filter(user: User) -> ColumnElement[bool]:
    return and_(_build_visibility_filter(user), Notification.event.is_not(None))


def _build_visibility_filter(user: User) -> ColumnElement[bool]:
    is_own = Notification.user_id == user.id
    return is_own if user.role is Role.MANAGER else and_(is_own, ~Notification.is_for_managers)
