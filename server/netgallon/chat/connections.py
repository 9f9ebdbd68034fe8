"""The sockets of one process, and their periodic comparison with the database."""

import logging
import uuid
from dataclasses import dataclass

from flask import Flask
from socketio import Server
from sqlalchemy import func

from netgallon.accounts.models import User
from netgallon.auth.models import UserSession
from netgallon.chat.delivery import select_manager_sessions
from netgallon.chat.models import ChatThread
from netgallon.core.database import db

RECONCILE_INTERVAL_SECONDS = 2

logger = logging.getLogger(__name__)


@dataclass
class Connection:
    token: str
    session_id: uuid.UUID
    announced_sequence: int = 0


def reconcile_periodically(app: Flask, server: Server, connections: dict[str, Connection]) -> None:
    while True:
        server.sleep(RECONCILE_INTERVAL_SECONDS)
        try:
            if connections:
                with app.app_context():
                    _reconcile_connections(server, connections.copy())
        except Exception:
            logger.exception("Reconciling connection_count=%d failed", len(connections))


def _reconcile_connections(server: Server, connections: dict[str, Connection]) -> None:
    """Close each socket that has lost access, and announce a thread's new last sequence.

    Neither uses Redis, so both continue during an outage: a client that is behind the announced
    sequence reads the history.
    """
    session_ids = {connection.session_id for connection in connections.values()}
    rows = db.session.execute(
        select_manager_sessions()
        .add_columns(func.coalesce(ChatThread.last_sequence, 0))
        .outerjoin(ChatThread, ChatThread.fleet_id == User.fleet_id)
        .where(UserSession.id.in_(session_ids))
    )
    last_sequences = {row[0]: row[1] for row in rows}
    for sid, connection in connections.items():
        last_sequence = last_sequences.get(connection.session_id)
        if last_sequence is None:
            server.disconnect(sid, ignore_queue=True)
        elif last_sequence > connection.announced_sequence:
            connection.announced_sequence = last_sequence
            server.emit("sync", {"lastSequence": last_sequence}, to=sid, ignore_queue=True)
