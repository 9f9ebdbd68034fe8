"""Flagged stations for browser tests."""

import secrets

from flask import Blueprint, request

from netgallon.accounts.models import Role
from netgallon.core.database import db
from netgallon.stations.models import Station
from netgallon.stations.reports import create_location_report
from netgallon.stations.schemas import LocationReportInput
from netgallon_dev.factories import add_user

REPORTS = {
    "Lee Navarro": LocationReportInput(
        lat=41.0062, lng=-90.0041, note="The pumps are across the highway, past the overpass."
    ),
    "Jo Whitfield": LocationReportInput(lat=41.0059, lng=-90.0044),
    "Kit Delgado": LocationReportInput(note="The pin is in a corn field."),
}

blueprint = Blueprint("stations", __name__)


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
