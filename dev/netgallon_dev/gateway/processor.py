"""Fake of the payment processor."""

from flask import Blueprint, render_template

blueprint = Blueprint("processor", __name__, url_prefix="/processor")


@blueprint.get("/")
def show_page() -> str:
    return render_template("processor.html")
