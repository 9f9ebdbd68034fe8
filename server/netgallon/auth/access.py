"""Decides who may call a route. A route that declares nothing is for managers only."""

from collections.abc import Callable
from enum import StrEnum

from flask import current_app, g, request

from netgallon.accounts.models import Fleet, Role, User
from netgallon.auth.models import UserSession
from netgallon.auth.sessions import authenticate_token
from netgallon.config import get_settings
from netgallon.core.errors import ForbiddenError
from netgallon.core.webhooks import verify_webhook


class Access(StrEnum):
    PUBLIC = "public"
    SIGNED_IN = "signed_in"  # Any user, including one with no fleet.
    MEMBER = "member"  # A driver or a manager of a fleet.
    MANAGER = "manager"
    ISSUER = "issuer"
    PROCESSOR = "processor"
    CONSOLE = "console"  # The console checks its own agent session.


def require_access[View: Callable[..., object]](access: Access) -> Callable[[View], View]:
    def set_access(view: View) -> View:
        vars(view)["access"] = access
        return view

    return set_access


def get_view_access(view: Callable[..., object]) -> Access:
    return getattr(view, "access", Access.MANAGER)


def authorize_request() -> None:
    """Run before every request, and before its input is read."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if request.endpoint.rpartition(".")[2] == "static":
        return
    access = get_view_access(current_app.view_functions[request.endpoint])
    match access:
        case Access.PUBLIC | Access.CONSOLE:
            pass
        case Access.ISSUER:
            verify_webhook(get_settings().issuer_webhook_secret)
        case Access.PROCESSOR:
            verify_webhook(get_settings().processor_webhook_secret)
        case _:
            token = request.authorization.token if request.authorization else None
            g.user_session = authenticate_token(token or "")
            g.user_id = g.user_session.user_id
            check_user_access(g.user_session.user, access)


def check_user_access(user: User, access: Access) -> None:
    if access is not Access.SIGNED_IN:
        _get_user_fleet(user)
    if access is Access.MANAGER and user.role is not Role.MANAGER:
        raise ForbiddenError(
            f"user_id={user.id} has role={user.role}",
            code="manager_only",
            reason="Only fleet managers can do this.",
        )


def get_current_session() -> UserSession:
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def get_current_fleet() -> Fleet:
    return _get_user_fleet(get_current_user())


def _get_user_fleet(user: User) -> Fleet:
    if user.fleet is None:
        raise ForbiddenError(
            f"user_id={user.id} has no fleet",
            code="no_fleet",
            reason="Ask your fleet manager for an invite.",
        )
    return user.fleet
