"""Chat histories for browser tests."""

from datetime import timedelta

from flask import Blueprint, request

from netgallon.accounts.models import Fleet, User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon_dev.conversations import add_conversation

blueprint = Blueprint("chat", __name__)


@blueprint.post("/chat/history")
def create_history() -> dict[str, object]:
    """Give the body's `userId` `messageCount` messages from two days ago, numbered from 1."""
    body = request.get_json()
    user = db.session.get_one(User, body["userId"])
    thread = add_conversation(
        db.session.get_one(Fleet, user.fleet_id),
        get_utc_now() - timedelta(days=2),
        [(user, f"Message {number}") for number in range(1, body["messageCount"] + 1)],
    )
    db.session.commit()
    return {"id": thread.id}
