"""The page of stations that location reports have flagged."""

import uuid
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from netgallon.auth.access import Access, require_access
from netgallon.console.schemas import StationPosition, read_input
from netgallon.core.errors import ConflictError, InvalidFieldError, InvalidInputError
from netgallon.routing.geometry import Coordinate, measure_direct_miles
from netgallon.stations import reports
from netgallon.stations.reports import FlaggedStation

MAX_CORRECTION_MILES = 25

blueprint = APIBlueprint("stations", __name__, enable_openapi=False)


@blueprint.get("/stations")
@require_access(Access.CONSOLE)
def list_stations() -> str:
    return _render_stations()


@blueprint.post("/stations/<uuid:station_id>/correct")
@require_access(Access.CONSOLE)
def correct_location(station_id: uuid.UUID) -> ResponseReturnValue:
    flagged = _get_flagged_station(station_id)
    try:
        position = read_input(StationPosition)
        _check_correction(flagged, Coordinate(position.lat, position.lng))
    except InvalidInputError as error:
        return _render_stations(invalid_station_id=station_id, errors=error.fields), error.status
    reports.correct_station_location(station_id, position.lat, position.lng)
    flash(f"{flagged.station.name} is now at {position.lat}, {position.lng}.")
    return redirect(url_for(".list_stations"), HTTPStatus.SEE_OTHER)


@blueprint.post("/stations/<uuid:station_id>/dismiss")
@require_access(Access.CONSOLE)
def dismiss_reports(station_id: uuid.UUID) -> ResponseReturnValue:
    flagged = _get_flagged_station(station_id)
    reports.dismiss_location_reports(station_id)
    flash(f"The reports about {flagged.station.name} were dismissed.")
    return redirect(url_for(".list_stations"), HTTPStatus.SEE_OTHER)


def _render_stations(**context: object) -> str:
    flagged_stations = reports.list_flagged_stations()
    return render_template("console/stations.html", flagged_stations=flagged_stations, **context)


def _get_flagged_station(station_id: uuid.UUID) -> FlaggedStation:
    for flagged in reports.list_flagged_stations():
        if flagged.station.id == station_id:
            return flagged
    raise ConflictError(
        f"station_id={station_id} is not flagged", reason="That station was already reviewed."
    )


def _check_correction(flagged: FlaggedStation, position: Coordinate) -> None:
    """Refuse a position far from the station and every reporter, such as one without its sign."""
    known_positions = [Coordinate(flagged.station.lat, flagged.station.lng)] + [
        Coordinate(report.lat, report.lng)
        for report, _ in flagged.reports
        if report.lat is not None and report.lng is not None
    ]
    miles = min(measure_direct_miles(position, known) for known in known_positions)
    if miles > MAX_CORRECTION_MILES:
        raise InvalidFieldError(
            f"position={position} is {miles:.0f} mi from every known position",
            field="lng",
            reason=f"That is {miles:,.0f} mi from the station and its reports. "
            "Check the order and the minus sign.",
        )
