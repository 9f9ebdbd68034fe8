"""Creating a fleet and changing its account settings."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select

from netgallon.accounts.limits import check_limit_order
from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet, Role
from netgallon.core.database import db
from netgallon.core.errors import ConflictError
from netgallon.fleets.schemas import FleetSettingsChange, NewFleet
from netgallon.users.invitations import invite_user


def create_fleet(details: NewFleet) -> Fleet:
    """Create the fleet and mail an invite to its first manager."""
    fleet = Fleet(**details.model_dump(exclude={"manager_name", "manager_email"}))
    db.session.add(fleet)
    db.session.flush()
    invite_user(fleet, details.manager_name, details.manager_email, Role.MANAGER)
    db.session.commit()
    return fleet


def list_fleets() -> Sequence[Fleet]:
    return db.session.scalars(select(Fleet).order_by(Fleet.name)).all()


def update_settings(fleet_id: uuid.UUID, change: FleetSettingsChange) -> Fleet:
    check_limit_order(
        change.default_per_txn,
        change.default_daily,
        change.default_monthly,
        per_txn_field="defaultPerTxn",
        daily_field="defaultDaily",
    )
    fleet = lock_fleet(fleet_id)
    if change.version != fleet.settings_version:
        raise ConflictError(
            f"version={change.version} differs from settings_version={fleet.settings_version}",
            code="stale_version",
            reason="Another manager just changed these settings. Check them, then save again.",
        )
    for field_name, value in change.model_dump(exclude={"version"}).items():
        setattr(fleet, field_name, value)
    fleet.settings_version += 1
    db.session.commit()
    return fleet
