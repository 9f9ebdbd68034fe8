from datetime import timedelta

from sqlalchemy import delete

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.jobs import run_periodically
from netgallon.outbox import service
from netgallon.outbox.models import OutboxMessage, OutboxStatus

RETENTION_PERIOD = timedelta(days=30)


@run_periodically(timedelta(seconds=2))
def dispatch_outbox() -> None:
    service.dispatch_due_messages()


@run_periodically(timedelta(hours=6))
def delete_delivered_messages() -> None:
    db.session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.status == OutboxStatus.DONE,
            OutboxMessage.created_at < get_utc_now() - RETENTION_PERIOD,
        )
    )
    db.session.commit()
