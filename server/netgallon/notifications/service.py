"""Writes notifications in the transaction that causes them."""

import uuid
from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass

from sqlalchemy import bindparam, select

from netgallon.accounts.models import Role, User
from netgallon.core.database import db
from netgallon.notifications.models import Notification, NotificationEvent
from netgallon.outbox.service import enqueue_message

FAN_OUT_NOTIFICATIONS = "fan_out_notifications"

# A declined authorization runs this statement under the fleet lock, so it is built once.
_SELECT_ACTIVE_MANAGERS = select(User).where(
    User.fleet_id == bindparam("fleet_id"), User.role == Role.MANAGER, User.active
)


@dataclass(frozen=True)
class NotificationContent:
    # None for a push that has no inbox entry, mail or preference.
    event: NotificationEvent | None
    title: str
    body: str
    path: str


def list_active_managers(fleet_id: uuid.UUID) -> Sequence[User]:
    return db.session.scalars(_SELECT_ACTIVE_MANAGERS, {"fleet_id": fleet_id}).all()


def notify_managers(fleet_id: uuid.UUID, content: NotificationContent) -> None:
    manager_ids = [manager.id for manager in list_active_managers(fleet_id)]
    _add_notifications(manager_ids, content, is_for_managers=True)


def notify_manager(manager: User, content: NotificationContent) -> None:
    _add_notifications([manager.id], content, is_for_managers=True)


def notify_user(user_id: uuid.UUID, content: NotificationContent) -> None:
    """Notify one user. `content` must hold nothing that a driver may not see."""
    _add_notifications([user_id], content, is_for_managers=False)


def notify_driver(driver: User | None, content: NotificationContent) -> None:
    """Notify a card's holder, unless notify_managers already reaches them as a manager."""
    if driver is not None and driver.role is Role.DRIVER:
        notify_user(driver.id, content)


def _add_notifications(
    user_ids: Iterable[uuid.UUID], content: NotificationContent, *, is_for_managers: bool
) -> None:
    notifications = [
        Notification(
            id=uuid.uuid4(), user_id=user_id, is_for_managers=is_for_managers, **asdict(content)
        )
        for user_id in user_ids
    ]
    db.session.add_all(notifications)
    enqueue_message(FAN_OUT_NOTIFICATIONS, notification_ids=[item.id for item in notifications])
