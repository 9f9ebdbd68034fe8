"""The agent console: pages rendered by Flask, outside the JSON API."""

from apiflask import APIBlueprint
from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import generate_csrf

from netgallon.console import auth_routes, chat_routes, security, station_routes
from netgallon.console.formatting import TEMPLATE_FILTERS
from netgallon.core.errors import RefusalError, UnauthenticatedError

blueprint = APIBlueprint(
    "console",
    __name__,
    url_prefix=security.URL_PREFIX,
    template_folder="templates",
    static_folder="static",
    enable_openapi=False,
)
blueprint.record_once(security.configure_cookie)
blueprint.before_request(security.authorize_console_request)
blueprint.after_request(security.add_security_headers)
blueprint.add_app_template_global(generate_csrf)
for template_filter in TEMPLATE_FILTERS:
    blueprint.add_app_template_filter(template_filter)
for pages in (auth_routes, chat_routes, station_routes):
    blueprint.register_blueprint(pages.blueprint)


@blueprint.errorhandler(RefusalError)
def handle_refusal(error: RefusalError) -> ResponseReturnValue:
    """Answer the console's script with JSON, and a page load with a page."""
    if request.accept_mimetypes.best == "application/json":
        return {"code": error.code, "reason": error.reason}, error.status
    if isinstance(error, UnauthenticatedError):
        return redirect(url_for("console.auth.show_sign_in"))
    return render_template("console/error.html", reason=error.reason), error.status
