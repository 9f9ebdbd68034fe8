"""Past conversations for the seed and the browser tests."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from netgallon.accounts.models import Fleet, User
from netgallon.chat.models import Agent, ChatMessage, ChatThread, MessageKind, SenderRole
from netgallon.core.database import db

MESSAGE_INTERVAL = timedelta(minutes=1)


def add_conversation(
    fleet: Fleet, start: datetime, entries: Sequence[tuple[User | Agent, str | MessageKind]]
) -> ChatThread:
    """Add a closed thread. Each entry is a sender with a message's text or a status change."""
    thread = ChatThread(fleet=fleet, last_sequence=len(entries))
    db.session.add(thread)
    db.session.flush()
    db.session.add_all(
        ChatMessage(
            thread_id=thread.id,
            sequence=sequence,
            kind=content if isinstance(content, MessageKind) else MessageKind.MESSAGE,
            sender_role=SenderRole.AGENT if isinstance(sender, Agent) else SenderRole.USER,
            sender_id=sender.id,
            sender_name=sender.name,
            body="" if isinstance(content, MessageKind) else content,
            at=start + sequence * MESSAGE_INTERVAL,
        )
        for sequence, (sender, content) in enumerate(entries, start=1)
    )
    return thread
