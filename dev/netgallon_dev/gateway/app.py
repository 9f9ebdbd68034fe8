"""The gateway's Flask application: one blueprint per outside system."""

import secrets

import httpx
from flask import Flask, redirect, url_for
from werkzeug import Response

from netgallon_dev.gateway import issuer, mail, processor, pump, push
from netgallon_dev.gateway.context import GatewaySettings

# Navigation title to blueprint. Each blueprint has a `show_page` view.
BLUEPRINTS = {
    "Mail": mail.blueprint,
    "Push": push.blueprint,
    "Card orders": issuer.blueprint,
    "Pump": pump.blueprint,
    "Payments": processor.blueprint,
}


def create_gateway_app(settings: GatewaySettings, api_client: httpx.Client) -> Flask:
    app = Flask(__name__)
    app.secret_key = secrets.token_hex()
    app.config["SESSION_COOKIE_NAME"] = "gateway_session"
    app.extensions.update(gateway_settings=settings, api_client=api_client, gateway_states={})
    app.jinja_env.globals["navigation"] = BLUEPRINTS
    for blueprint in BLUEPRINTS.values():
        app.register_blueprint(blueprint)

    @app.get("/")
    def show_first_page() -> Response:
        return redirect(url_for("mail.show_page"))

    return app
