import uuid

from pydantic import Field

from netgallon.core.paging import PageModel
from netgallon.core.schemas import InputModel, OutputModel, Timestamp
from netgallon.notifications.models import NotificationEvent


class InboxItem(OutputModel):
    id: uuid.UUID
    event: NotificationEvent
    title: str
    body: str
    path: str
    read_at: Timestamp | None
    created_at: Timestamp


class InboxPage(PageModel[InboxItem]):
    pass


class UnreadCount(OutputModel):
    unread_count: int


class PreferenceChange(InputModel):
    event: NotificationEvent
    push: bool | None = None
    email: bool | None = None


class EventPreference(OutputModel):
    event: NotificationEvent
    push: bool
    email: bool


class EventPreferenceList(OutputModel):
    items: list[EventPreference]


class PushTokenInput(InputModel):
    token: str = Field(pattern=r"^ExponentPushToken\[[!-~]{1,200}\]$")
