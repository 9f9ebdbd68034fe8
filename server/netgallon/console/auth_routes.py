from http import HTTPStatus

from apiflask import APIBlueprint
from flask import redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded

from netgallon.auth.access import Access, require_access
from netgallon.auth.schemas import PasswordSignIn
from netgallon.config import get_settings
from netgallon.console import agents
from netgallon.console.schemas import read_input
from netgallon.console.security import SESSION_ID_KEY
from netgallon.core.errors import RefusalError
from netgallon.core.rate_limits import limit_by_address, limiter
from netgallon.core.schemas import normalize_email

blueprint = APIBlueprint("auth", __name__, enable_openapi=False)


def _get_email_key() -> str:
    try:
        return normalize_email(request.values.get("email", ""))
    except ValueError:
        return "invalid"


@blueprint.get("/sign-in")
@require_access(Access.CONSOLE)
def show_sign_in() -> str:
    return render_template("console/sign_in.html")


@blueprint.post("/sign-in")
@require_access(Access.CONSOLE)
@limit_by_address
@limiter.limit(
    lambda: get_settings().sign_in_rate_limit,
    key_func=_get_email_key,
    deduct_when=lambda response: response.status_code == HTTPStatus.UNAUTHORIZED,
)
def sign_in() -> ResponseReturnValue:
    try:
        credentials = read_input(PasswordSignIn)
        agent_session = agents.create_agent_session(credentials.email, credentials.password)
    except RefusalError as error:
        return render_template("console/sign_in.html", reason=error.reason), error.status
    session.clear()
    session[SESSION_ID_KEY] = agent_session.id
    return redirect(url_for("console.chats.show_queue"), HTTPStatus.SEE_OTHER)


@blueprint.post("/sign-out")
@require_access(Access.CONSOLE)
def sign_out() -> ResponseReturnValue:
    agents.revoke_agent_session(session[SESSION_ID_KEY])
    session.clear()
    return redirect(url_for(".show_sign_in"), HTTPStatus.SEE_OTHER)


@blueprint.errorhandler(RateLimitExceeded)
def handle_rate_limit(_error: RateLimitExceeded) -> ResponseReturnValue:
    reason = "Too many attempts. Wait a few minutes, then try again."
    return render_template("console/sign_in.html", reason=reason), HTTPStatus.TOO_MANY_REQUESTS
