"""Changes to a thread. Each one holds the thread's row lock, and commits before it publishes."""

import uuid
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from netgallon.accounts.models import User
from netgallon.chat.delivery import publish_event
from netgallon.chat.history import build_thread_state, get_thread
from netgallon.chat.models import (
    Agent,
    ChatMessage,
    ChatThread,
    MessageKind,
    SenderRole,
    ThreadStatus,
)
from netgallon.chat.reply_pushes import enqueue_reply_push
from netgallon.chat.schemas import ChatUpdate, NewChatMessage
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError

MAX_MESSAGES_PER_MINUTE = 60
TYPING_DURATION = timedelta(seconds=5)


def send_user_message(user: User, details: NewChatMessage) -> ChatUpdate:
    thread = _lock_fleet_thread(user)
    message = _find_sent_message(thread, user, details)
    if message is None:
        _check_message_rate(thread)
        message = _append_message(thread, user, MessageKind.MESSAGE, details)
        thread.waiting_since = thread.waiting_since or message.at
        thread.user_typed_at = None
        if thread.status is ThreadStatus.CLOSED:
            thread.status = ThreadStatus.WAITING
    return _commit_and_publish(thread, message)


def send_agent_message(agent: Agent, thread_id: uuid.UUID, details: NewChatMessage) -> None:
    thread = get_thread(thread_id, for_update=True)
    message = _find_sent_message(thread, agent, details)
    if message is None:
        _check_assignment(thread, agent)
        message = _append_message(thread, agent, MessageKind.MESSAGE, details)
        thread.waiting_since = None
        enqueue_reply_push(message)
    _commit_and_publish(thread, message)


def join_thread(agent: Agent, thread_id: uuid.UUID, *, is_takeover: bool = False) -> None:
    """Assign the thread to `agent`. Replacing another agent requires `is_takeover`."""
    thread = get_thread(thread_id, for_update=True)
    if thread.agent_id == agent.id:
        return
    if thread.agent is not None and not is_takeover:
        raise ConflictError(
            f"thread_id={thread.id} is assigned to agent_id={thread.agent_id}",
            code="already_joined",
            reason=f"{thread.agent.name} has already joined this chat.",
        )
    message = _append_message(thread, agent, MessageKind.AGENT_JOINED)
    thread.status, thread.agent = ThreadStatus.ACTIVE, agent
    _commit_and_publish(thread, message)


def close_thread(agent: Agent, thread_id: uuid.UUID, displayed_sequence: int) -> None:
    """Close the thread, unless it has a message after the last one that `agent` was shown."""
    thread = get_thread(thread_id, for_update=True)
    _check_assignment(thread, agent)
    if thread.waiting_since is not None and displayed_sequence < thread.last_sequence:
        raise ConflictError(
            f"displayed_sequence={displayed_sequence} is behind {thread.last_sequence=}",
            code="unread_message",
            reason="A new message just arrived. Read it before you close the chat.",
        )
    message = _append_message(thread, agent, MessageKind.CLOSED)
    thread.status, thread.agent, thread.waiting_since = ThreadStatus.CLOSED, None, None
    _commit_and_publish(thread, message)


def release_threads(agent: Agent) -> None:
    """Return every thread that is assigned to `agent` to the queue."""
    statement = select(ChatThread).where(ChatThread.agent_id == agent.id).limit(1).with_for_update()
    while thread := db.session.scalar(statement):
        message = _append_message(thread, agent, MessageKind.AGENT_LEFT)
        thread.status, thread.agent = ThreadStatus.WAITING, None
        thread.waiting_since = thread.waiting_since or message.at
        _commit_and_publish(thread, message)


def record_user_typing(user: User) -> None:
    statement = update(ChatThread).where(ChatThread.fleet_id == user.fleet_id)
    db.session.execute(statement.values(user_typed_at=get_utc_now()))
    db.session.commit()


def is_user_typing(thread: ChatThread) -> bool:
    typed_at = thread.user_typed_at
    return typed_at is not None and get_utc_now() - typed_at < TYPING_DURATION


def publish_agent_typing(agent: Agent, thread_id: uuid.UUID) -> None:
    thread = get_thread(thread_id)
    _check_assignment(thread, agent)
    publish_event(thread.fleet_id, "typing", {"senderName": agent.name})


def _lock_fleet_thread(user: User) -> ChatThread:
    statement = select(ChatThread).where(ChatThread.fleet_id == user.fleet_id).with_for_update()
    if thread := db.session.scalar(statement):
        return thread
    db.session.execute(insert(ChatThread).values(fleet_id=user.fleet_id).on_conflict_do_nothing())
    return db.session.scalars(statement).one()


def _find_sent_message(
    thread: ChatThread, sender: User | Agent, details: NewChatMessage
) -> ChatMessage | None:
    message = db.session.scalar(
        select(ChatMessage).where(
            ChatMessage.thread_id == thread.id,
            ChatMessage.sender_id == sender.id,
            ChatMessage.client_message_id == details.client_message_id,
        )
    )
    if message is not None and message.body != details.body:
        raise ConflictError(
            f"client_message_id={details.client_message_id!r} was sent with another body",
            code="message_id_reused",
            reason="That message was already sent with different text.",
        )
    return message


def _check_message_rate(thread: ChatThread) -> None:
    window_start = db.session.scalar(
        select(ChatMessage.at).where(
            ChatMessage.thread_id == thread.id,
            ChatMessage.sequence == thread.last_sequence - MAX_MESSAGES_PER_MINUTE + 1,
        )
    )
    if window_start is not None and get_utc_now() - window_start < timedelta(minutes=1):
        raise ConflictError(
            f"thread_id={thread.id} reached {MAX_MESSAGES_PER_MINUTE} messages in a minute",
            code="rate_limited",
            reason="That's a lot of messages at once. Wait a minute, then try again.",
        )


def _check_assignment(thread: ChatThread, agent: Agent) -> None:
    if thread.agent_id != agent.id:
        raise ConflictError(
            f"thread_id={thread.id} is not assigned to agent_id={agent.id}",
            code="not_joined",
            reason="Join this chat first.",
        )


def _append_message(
    thread: ChatThread,
    sender: User | Agent,
    kind: MessageKind,
    details: NewChatMessage | None = None,
) -> ChatMessage:
    thread.last_sequence += 1
    message = ChatMessage(
        id=uuid.uuid4(),
        thread_id=thread.id,
        sequence=thread.last_sequence,
        kind=kind,
        sender_role=SenderRole.AGENT if isinstance(sender, Agent) else SenderRole.USER,
        sender_id=sender.id,
        sender_name=sender.name,
        client_message_id=details.client_message_id if details else None,
        body=details.body if details else "",
        at=get_utc_now(),
    )
    db.session.add(message)
    return message


def _commit_and_publish(thread: ChatThread, message: ChatMessage) -> ChatUpdate:
    db.session.commit()
    chat_update = ChatUpdate(message=message, thread=build_thread_state(thread))
    publish_event(thread.fleet_id, message.kind, chat_update.model_dump(mode="json", by_alias=True))
    return chat_update
