"""Reading a thread: its state, its messages and each manager's unread count."""

import uuid

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert

from netgallon.accounts.models import User
from netgallon.chat.models import (
    ChatMessage,
    ChatReadMarker,
    ChatThread,
    MessageKind,
    SenderRole,
    ThreadStatus,
)
from netgallon.chat.schemas import ChatHistoryPage, ChatHistoryQuery, ChatThreadState
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.paging import fetch_page

MAX_UNREAD_COUNT = 100


def find_fleet_thread(fleet_id: uuid.UUID | None) -> ChatThread | None:
    return db.session.scalar(select(ChatThread).where(ChatThread.fleet_id == fleet_id))


def get_thread(thread_id: uuid.UUID, *, for_update: bool = False) -> ChatThread:
    thread = db.session.get(
        ChatThread, thread_id, with_for_update=for_update or None, populate_existing=True
    )
    if thread is None:
        raise NotFoundError(
            f"thread_id={thread_id} does not exist", reason="We couldn't find that chat."
        )
    return thread


def build_thread_state(thread: ChatThread) -> ChatThreadState:
    return ChatThreadState(
        status=thread.status,
        agent_name=thread.agent.name if thread.agent else None,
        last_sequence=thread.last_sequence,
    )


def build_history_page(thread: ChatThread | None, query: ChatHistoryQuery) -> ChatHistoryPage:
    """`thread` is None for a fleet that has never sent a message."""
    if thread is None:
        state = ChatThreadState(status=ThreadStatus.CLOSED, agent_name=None, last_sequence=0)
        return ChatHistoryPage(items=[], next_cursor=None, thread=state)
    statement = select(ChatMessage).where(
        ChatMessage.thread_id == thread.id,
        ChatMessage.sequence > query.after_sequence,
        ChatMessage.sequence <= thread.last_sequence,
    )
    page = fetch_page(statement, [ChatMessage.sequence], query)
    return ChatHistoryPage(
        items=page.items, next_cursor=page.next_cursor, thread=build_thread_state(thread)
    )


def count_unread_messages(user: User) -> int:
    thread = find_fleet_thread(user.fleet_id)
    if thread is None:
        return 0
    unread_messages = select_unread_messages(thread, user).limit(MAX_UNREAD_COUNT).subquery()
    return db.session.execute(select(func.count()).select_from(unread_messages)).scalar_one()


def select_unread_messages(thread: ChatThread, user: User) -> Select[uuid.UUID]:
    """Select the agents' messages after the user's read marker, since the user was created."""
    marker = db.session.get(ChatReadMarker, (thread.id, user.id))
    return (
        select(ChatMessage.id)
        .where(
            ChatMessage.thread_id == thread.id,
            ChatMessage.sequence > (marker.sequence if marker else 0),
            ChatMessage.sender_role == SenderRole.AGENT,
            ChatMessage.kind == MessageKind.MESSAGE,
            ChatMessage.at >= user.created_at,
        )
        .order_by(ChatMessage.sequence)
    )


def mark_messages_read(user: User, sequence: int) -> None:
    """Advance the user's read marker to `sequence`, never backward or past the last message."""
    thread = find_fleet_thread(user.fleet_id)
    if thread is None:
        return
    statement = insert(ChatReadMarker).values(
        thread_id=thread.id, user_id=user.id, sequence=min(sequence, thread.last_sequence)
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[ChatReadMarker.thread_id, ChatReadMarker.user_id],
            set_={"sequence": func.greatest(ChatReadMarker.sequence, statement.excluded.sequence)},
        )
    )
    db.session.commit()
