"""Fake of the card issuer's order API."""

from flask import Blueprint, render_template

blueprint = Blueprint("issuer", __name__, url_prefix="/issuer")


@blueprint.get("/")
def show_page() -> str:
    return render_template("issuer.html")
