"""The lock that serializes changes to a fleet's money, cards and users."""

import uuid

from netgallon.accounts.models import Fleet
from netgallon.core.database import db


def lock_fleet(fleet_id: uuid.UUID) -> Fleet:
    """Reload the fleet and lock it until the transaction ends.

    Take this lock before any lock on the fleet's users, cards or invoices, to avoid deadlocks.
    """
    return db.session.get_one(
        Fleet, fleet_id, with_for_update={"key_share": True}, populate_existing=True
    )
