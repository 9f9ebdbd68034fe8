"""Chat histories and flagged stations for browser tests."""

import secrets
from datetime import timedelta

from flask import Blueprint, request

from netgallon.accounts.models import Fleet, Role, User
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.stations.models import Station
from netgallon.stations.reports import create_location_report
from netgallon.stations.schemas import LocationReportInput
from netgallon_dev.conversations import add_conversation
from netgallon_dev.factories import add_user

REPORTS = {
    "Lee Navarro": LocationReportInput(
        lat=41.0062, lng=-90.0041, note="The pumps are across the highway, past the overpass."
    ),
    "Jo Whitfield": LocationReportInput(lat=41.0059, lng=-90.0044),
    "Kit Delgado": LocationReportInput(note="The pin is in a corn field."),
}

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


@blueprint.post("/flagged-stations")
def create_flagged_station() -> dict[str, object]:
    """Create a station with the body's `name` and three reports. The Finder does not list it."""
    station = Station(
        external_id=f"flagged-{secrets.token_hex(4)}",
        name=request.get_json()["name"],
        lat=41.0,
        lng=-90.0,
        address="2200 County Road 14",
        state="IL",
        time_zone="America/Chicago",
        accepts=False,
    )
    db.session.add(station)
    for name, details in REPORTS.items():
        reporter = add_user(None, name, f"{secrets.token_hex(4)}@example.com", Role.DRIVER)
        create_location_report(station.id, reporter, details)
    return {"id": station.id}
