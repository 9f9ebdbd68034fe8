"""The console's cookie, sign-in check, CSRF check and response headers."""

from typing import cast

from flask import Flask, Response, g, request, session
from flask.sansio.blueprints import BlueprintSetupState
from flask.sessions import SecureCookieSessionInterface
from flask_wtf.csrf import validate_csrf
from wtforms import ValidationError

from netgallon.chat.models import Agent
from netgallon.config import get_settings
from netgallon.console.agents import find_session_agent
from netgallon.core.errors import RefusalError, UnauthenticatedError

URL_PREFIX = "/console"
SESSION_ID_KEY = "agent_session_id"
PUBLIC_ENDPOINTS = {"console.static", "console.auth.show_sign_in", "console.auth.sign_in"}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


class ConsoleSessionInterface(SecureCookieSessionInterface):
    def get_cookie_secure(self, app: Flask) -> bool:
        return get_settings().public_url.startswith("https://")


def configure_cookie(state: BlueprintSetupState) -> None:
    app = cast(Flask, state.app)
    app.session_interface = ConsoleSessionInterface()
    app.config.update(
        SESSION_COOKIE_NAME="netgallon_console",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        # The token lasts as long as the session, so that a page can stay open for a whole shift.
        WTF_CSRF_TIME_LIMIT=None,
    )


def authorize_console_request() -> None:
    if request.endpoint not in PUBLIC_ENDPOINTS:
        g.agent = _authenticate_agent()
    if request.method == "POST":
        _check_csrf_token()


def get_current_agent() -> Agent:
    agent: Agent = g.agent
    return agent


def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "same-origin"
    return response


def _authenticate_agent() -> Agent:
    session_id = session.get(SESSION_ID_KEY)
    agent = find_session_agent(session_id) if session_id else None
    if agent is None:
        raise UnauthenticatedError(
            f"agent session_id={session_id} is missing, expired or revoked",
            reason="Your session has ended. Please sign in again.",
        )
    return agent


def _check_csrf_token() -> None:
    try:
        validate_csrf(request.form.get("csrf_token"))
    except ValidationError as error:
        raise RefusalError(
            f"csrf_token is invalid: {error}",
            code="csrf_failed",
            reason="This page is out of date. Reload it and try again.",
        ) from error
