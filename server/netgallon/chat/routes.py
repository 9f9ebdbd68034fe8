from apiflask import APIBlueprint

from netgallon.auth.access import get_current_fleet, get_current_user
from netgallon.chat import history
from netgallon.chat.schemas import ChatHistoryPage, ChatHistoryQuery, ChatPosition, ChatUnreadCount

blueprint = APIBlueprint("chat", __name__)


@blueprint.get("/chat/history")
@blueprint.input(ChatHistoryQuery, location="query")
@blueprint.output(ChatHistoryPage)
def list_messages(query_data: ChatHistoryQuery) -> ChatHistoryPage:
    """List the fleet's messages. `afterSequence` selects the ones that a client has missed."""
    return history.build_history_page(history.find_fleet_thread(get_current_fleet().id), query_data)


@blueprint.get("/chat/unread-count")
@blueprint.output(ChatUnreadCount)
def get_unread_count() -> ChatUnreadCount:
    return ChatUnreadCount(count=history.count_unread_messages(get_current_user()))


@blueprint.post("/chat/read")
@blueprint.input(ChatPosition)
@blueprint.output(ChatUnreadCount)
def mark_messages_read(json_data: ChatPosition) -> ChatUnreadCount:
    history.mark_messages_read(get_current_user(), json_data.sequence)
    return ChatUnreadCount(count=history.count_unread_messages(get_current_user()))
