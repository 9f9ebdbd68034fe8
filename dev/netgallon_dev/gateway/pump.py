"""A fuel pump that sends the issuer's purchase webhooks."""

from flask import Blueprint, render_template

blueprint = Blueprint("pump", __name__, url_prefix="/pump")


@blueprint.get("/")
def show_page() -> str:
    return render_template("pump.html")
