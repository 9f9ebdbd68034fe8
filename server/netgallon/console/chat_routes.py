"""The chat page, and the HTML fragments and actions that its script requests."""

import uuid
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import render_template
from flask.typing import ResponseReturnValue

from netgallon.auth.access import Access, require_access
from netgallon.chat import service
from netgallon.chat.history import build_history_page, get_thread
from netgallon.chat.schemas import MAX_BODY_LENGTH, ChatHistoryQuery, ChatPosition, NewChatMessage
from netgallon.console.queries import build_queue, summarize_account
from netgallon.console.schemas import JoinRequest, read_input
from netgallon.console.security import get_current_agent

NO_CONTENT = ("", HTTPStatus.NO_CONTENT)

blueprint = APIBlueprint("chats", __name__, enable_openapi=False)


@blueprint.get("/")
@require_access(Access.CONSOLE)
def show_queue() -> str:
    return render_template("console/chats.html", queue=build_queue(get_current_agent()))


@blueprint.get("/queue")
@require_access(Access.CONSOLE)
def get_queue_fragment() -> ResponseReturnValue:
    queue = build_queue(get_current_agent())
    html = render_template("console/_queue.html", queue=queue)
    return {"html": html, "waitingCount": len(queue.waiting)}


@blueprint.get("/threads/<uuid:thread_id>")
@require_access(Access.CONSOLE)
def show_thread(thread_id: uuid.UUID) -> str:
    thread = get_thread(thread_id)
    return render_template(
        "console/thread.html",
        queue=build_queue(get_current_agent()),
        thread=thread,
        summary=summarize_account(thread.fleet),
        max_body_length=MAX_BODY_LENGTH,
    )


@blueprint.get("/threads/<uuid:thread_id>/messages")
@require_access(Access.CONSOLE)
def get_thread_fragments(thread_id: uuid.UUID) -> ResponseReturnValue:
    thread = get_thread(thread_id)
    page = build_history_page(thread, read_input(ChatHistoryQuery))
    is_assigned = thread.agent_id == get_current_agent().id
    return {
        "messagesHtml": render_template(
            "console/_messages.html", messages=reversed(page.items), fleet=thread.fleet
        ),
        "controlsHtml": render_template(
            "console/_controls.html", thread=thread, is_assigned=is_assigned
        ),
        "nextCursor": page.next_cursor,
        "lastSequence": page.thread.last_sequence,
        "isAssigned": is_assigned,
        "isUserTyping": service.is_user_typing(thread),
    }


@blueprint.post("/threads/<uuid:thread_id>/messages")
@require_access(Access.CONSOLE)
def send_reply(thread_id: uuid.UUID) -> ResponseReturnValue:
    service.send_agent_message(get_current_agent(), thread_id, read_input(NewChatMessage))
    return NO_CONTENT


@blueprint.post("/threads/<uuid:thread_id>/join")
@require_access(Access.CONSOLE)
def join_thread(thread_id: uuid.UUID) -> ResponseReturnValue:
    is_takeover = read_input(JoinRequest).is_takeover
    service.join_thread(get_current_agent(), thread_id, is_takeover=is_takeover)
    return NO_CONTENT


@blueprint.post("/threads/<uuid:thread_id>/typing")
@require_access(Access.CONSOLE)
def publish_typing(thread_id: uuid.UUID) -> ResponseReturnValue:
    service.publish_agent_typing(get_current_agent(), thread_id)
    return NO_CONTENT


@blueprint.post("/threads/<uuid:thread_id>/close")
@require_access(Access.CONSOLE)
def close_thread(thread_id: uuid.UUID) -> ResponseReturnValue:
    service.close_thread(get_current_agent(), thread_id, read_input(ChatPosition).sequence)
    return NO_CONTENT
