"""Sends each notification on the channels that its user chose."""

import uuid

from sqlalchemy import select

from netgallon.auth.models import UserSession
from netgallon.core.database import db
from netgallon.notifications.models import Notification, PushToken
from netgallon.notifications.preferences import get_preference
from netgallon.notifications.push import PushDelivery, enqueue_pushes
from netgallon.notifications.service import FAN_OUT_NOTIFICATIONS
from netgallon.outbox.mail import MailContent, send_mail
from netgallon.outbox.service import enqueue_message, register_handler

SEND_NOTIFICATION_MAIL = "send_notification_mail"


@register_handler(FAN_OUT_NOTIFICATIONS)
def fan_out_notifications(notification_ids: list[uuid.UUID]) -> None:
    """Give each channel its own outbox message, so that one's failure does not repeat another."""
    deliveries: list[PushDelivery] = []
    statement = select(Notification).where(Notification.id.in_(notification_ids))
    for notification in db.session.scalars(statement).all():
        event = notification.event
        preference = get_preference(notification.user_id, event) if event else None
        if preference and preference.email:
            enqueue_message(SEND_NOTIFICATION_MAIL, notification_id=notification.id)
        if preference is None or preference.push:
            session_ids = db.session.scalars(
                select(PushToken.session_id)
                .join(UserSession)
                .where(UserSession.user_id == notification.user_id)
            )
            deliveries += [PushDelivery(notification.id, session_id) for session_id in session_ids]
    enqueue_pushes(deliveries)


@register_handler(SEND_NOTIFICATION_MAIL)
def send_notification_mail(notification_id: uuid.UUID) -> None:
    notification = db.session.get_one(Notification, notification_id)
    if not notification.is_deliverable:
        return
    content = MailContent(
        subject=notification.title,
        body=notification.body,
        action_label="Open in Netgallon",
        app_path=notification.path,
        footnote="You can choose which emails you get under Account, then Notifications.",
    )
    send_mail(notification.user.email, content)
