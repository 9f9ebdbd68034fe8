import uuid

from apiflask import APIBlueprint, EmptySchema

from netgallon.auth.access import Access, get_current_session, get_current_user, require_access
from netgallon.core.paging import PageQuery
from netgallon.notifications import inbox, preferences
from netgallon.notifications.schemas import (
    EventPreferenceList,
    InboxPage,
    PreferenceChange,
    PushTokenInput,
    UnreadCount,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_access(Access.MEMBER)
@blueprint.input(PageQuery, location="query")
@blueprint.output(InboxPage)
def list_notifications(query_data: PageQuery) -> InboxPage:
    return InboxPage.model_validate(inbox.list_notifications(get_current_user(), query_data))


@blueprint.get("/notifications/unread-count")
@require_access(Access.MEMBER)
@blueprint.output(UnreadCount)
def count_unread() -> UnreadCount:
    """Count unread notifications, up to 100."""
    return UnreadCount(unread_count=inbox.count_unread(get_current_user()))


@blueprint.post("/notifications/<uuid:notification_id>/read")
@require_access(Access.MEMBER)
@blueprint.output(EmptySchema, status_code=204)
def mark_read(notification_id: uuid.UUID) -> str:
    inbox.mark_read(get_current_user(), notification_id)
    return ""


@blueprint.post("/notifications/read")
@require_access(Access.MEMBER)
@blueprint.output(EmptySchema, status_code=204)
def mark_all_read() -> str:
    inbox.mark_all_read(get_current_user())
    return ""


@blueprint.get("/notification-preferences")
@require_access(Access.MEMBER)
@blueprint.output(EventPreferenceList)
def list_preferences() -> EventPreferenceList:
    return EventPreferenceList(items=preferences.list_preferences(get_current_user()))


@blueprint.patch("/notification-preferences")
@require_access(Access.MEMBER)
@blueprint.input(PreferenceChange)
@blueprint.output(EventPreferenceList)
def update_preference(json_data: PreferenceChange) -> EventPreferenceList:
    """Set one event's channels. An omitted channel is unchanged."""
    user = get_current_user()
    preferences.update_preference(user, json_data)
    return EventPreferenceList(items=preferences.list_preferences(user))


@blueprint.put("/me/push-token")
@require_access(Access.MEMBER)
@blueprint.input(PushTokenInput)
@blueprint.output(EmptySchema, status_code=204)
def register_push_token(json_data: PushTokenInput) -> str:
    preferences.register_push_token(get_current_session(), json_data.token)
    return ""
