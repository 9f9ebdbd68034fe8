"""Sends a manager one push for each run of agents' replies that they have not read."""

import uuid
from datetime import timedelta

from netgallon.chat.history import get_thread, select_unread_messages
from netgallon.chat.models import ChatMessage
from netgallon.core.database import db
from netgallon.notifications.service import (
    NotificationContent,
    list_active_managers,
    notify_manager,
)
from netgallon.outbox.service import enqueue_message, register_handler

PUSH_UNREAD_REPLY = "push_unread_reply"
# An open chat screen marks a reply as read within this time, and so gets no push.
PUSH_DELAY = timedelta(seconds=10)


def enqueue_reply_push(reply: ChatMessage) -> None:
    enqueue_message(PUSH_UNREAD_REPLY, delay=PUSH_DELAY, reply_id=reply.id)


@register_handler(PUSH_UNREAD_REPLY)
def push_unread_reply(reply_id: uuid.UUID) -> None:
    """Notify each manager whose first unread message is the reply."""
    reply = db.session.get_one(ChatMessage, reply_id)
    thread = get_thread(reply.thread_id)
    content = NotificationContent(
        event=None,
        title=f"{reply.sender_name} from support replied",
        body="Open the chat to read the reply.",
        path="chat",
    )
    for manager in list_active_managers(thread.fleet_id):
        if db.session.scalar(select_unread_messages(thread, manager).limit(1)) == reply.id:
            notify_manager(manager, content)
