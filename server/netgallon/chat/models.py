import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.accounts.models import Fleet
from netgallon.core.database import Base, CreationTime, UuidKey, create_enum_check


class Agent(Base):
    """A support agent, who signs in to the console and belongs to no fleet."""

    __tablename__ = "agents"

    id: Mapped[UuidKey]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]


class ThreadStatus(StrEnum):
    WAITING = "waiting"
    ACTIVE = "active"
    CLOSED = "closed"


class ChatThread(Base):
    """A fleet's only thread, shared by its managers. A manager's message reopens it."""

    __tablename__ = "chat_threads"
    __table_args__ = (
        create_enum_check("status", ThreadStatus),
        CheckConstraint("(status = 'active') = (agent_id IS NOT NULL)", name="agent_when_active"),
    )

    id: Mapped[UuidKey]
    fleet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("fleets.id"), unique=True)
    status: Mapped[ThreadStatus] = mapped_column(default=ThreadStatus.CLOSED, index=True)
    agent_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("agents.id"))
    last_sequence: Mapped[int] = mapped_column(default=0)
    # The time of the oldest message that no agent has answered.
    waiting_since: Mapped[datetime | None]
    user_typed_at: Mapped[datetime | None]

    fleet: Mapped[Fleet] = relationship()
    agent: Mapped[Agent | None] = relationship()


class MessageKind(StrEnum):
    """Each kind is also the name of the socket event that delivers it."""

    MESSAGE = "message"
    AGENT_JOINED = "agent_joined"
    AGENT_LEFT = "agent_left"
    CLOSED = "closed"


class SenderRole(StrEnum):
    USER = "user"
    AGENT = "agent"


class ChatMessage(Base):
    """A message or a status change. `sequence` counts from 1 within a thread, without gaps."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        create_enum_check("kind", MessageKind),
        create_enum_check("sender_role", SenderRole),
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("thread_id", "sender_id", "client_message_id"),
    )

    id: Mapped[UuidKey]
    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("chat_threads.id"))
    sequence: Mapped[int]
    kind: Mapped[MessageKind]
    sender_role: Mapped[SenderRole]
    # A user's or an agent's id, according to `sender_role`.
    sender_id: Mapped[uuid.UUID]
    sender_name: Mapped[str]
    client_message_id: Mapped[str | None]
    body: Mapped[str]
    at: Mapped[CreationTime]


class ChatReadMarker(Base):
    __tablename__ = "chat_read_markers"

    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("chat_threads.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence: Mapped[int]
