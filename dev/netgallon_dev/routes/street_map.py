"""The loaded region's streets, for the map stand-in."""

from flask import Blueprint, Response, send_file

from netgallon_dev.region.street_map import get_street_map_path

blueprint = Blueprint("street_map", __name__)


@blueprint.get("/map/streets.geojson")
def send_street_map() -> Response:
    return send_file(get_street_map_path(), mimetype="application/geo+json")
