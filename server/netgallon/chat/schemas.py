import uuid
from typing import Annotated

from pydantic import Field

from netgallon.chat.models import MessageKind, SenderRole, ThreadStatus
from netgallon.core.paging import PageModel, PageQuery
from netgallon.core.schemas import InputModel, OutputModel, Timestamp

MAX_BODY_LENGTH = 2000

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class NewChatMessage(InputModel):
    client_message_id: str = Field(min_length=1, max_length=64)
    body: str = Field(min_length=1, max_length=MAX_BODY_LENGTH)


class ChatHistoryQuery(PageQuery):
    after_sequence: SequenceNumber = 0


class ChatPosition(InputModel):
    """The last message that the client has displayed."""

    sequence: SequenceNumber


class ChatMessageItem(OutputModel):
    id: uuid.UUID
    thread_id: uuid.UUID
    sequence: int
    kind: MessageKind
    sender_role: SenderRole
    sender_id: uuid.UUID
    sender_name: str
    client_message_id: str | None
    body: str
    at: Timestamp


class ChatThreadState(OutputModel):
    status: ThreadStatus
    agent_name: str | None
    last_sequence: int


class ChatHistoryPage(PageModel[ChatMessageItem]):
    """Newest first. No item is newer than `thread.lastSequence`."""

    thread: ChatThreadState


class ChatUpdate(OutputModel):
    """The payload of a socket event that delivers a message, and of its acknowledgement."""

    message: ChatMessageItem
    thread: ChatThreadState


class ChatUnreadCount(OutputModel):
    """Agents' messages that the user has not read. The count stops at 100."""

    count: int
