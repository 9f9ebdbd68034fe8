from apiflask import APIBlueprint, EmptySchema
from flask import Response, render_template, request
from flask_limiter.util import get_remote_address

from netgallon.auth import service
from netgallon.auth.access import Access, get_current_session, get_current_user, require_access
from netgallon.auth.models import LinkKind, UserSession
from netgallon.auth.schemas import (
    AppLinkQuery,
    LinkToken,
    MagicLinkRequest,
    PasswordChange,
    PasswordSignIn,
    Profile,
    SignInResult,
)
from netgallon.auth.sessions import encode_token
from netgallon.config import get_settings
from netgallon.core.rate_limits import limit_by_address, limiter
from netgallon.core.schemas import normalize_email

blueprint = APIBlueprint("auth", __name__)


def _get_email_key() -> str:
    """Key attempts by account, so that changing the client address does not reset the count."""
    body = request.get_json(force=True, silent=True)
    try:
        return normalize_email(str(body["email"]) if body else "")
    except (ValueError, KeyError, TypeError):
        return get_remote_address()


def _is_refusal(response: Response) -> bool:
    return response.status_code >= 400


def _get_account_rate_limit() -> str:
    return get_settings().sign_in_rate_limit


@blueprint.post("/auth/login")
@require_access(Access.PUBLIC)
@limit_by_address
@limiter.limit(_get_account_rate_limit, key_func=_get_email_key, deduct_when=_is_refusal)
@blueprint.input(PasswordSignIn)
@blueprint.output(SignInResult)
def sign_in_with_password(json_data: PasswordSignIn) -> SignInResult:
    return _build_result(service.sign_in_with_password(json_data.email, json_data.password))


@blueprint.post("/auth/magic")
@require_access(Access.PUBLIC)
@limit_by_address
@limiter.limit(_get_account_rate_limit, key_func=_get_email_key)
@blueprint.input(MagicLinkRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_magic_link(json_data: MagicLinkRequest) -> str:
    """Mail a sign-in link. The response is the same for an unknown email."""
    service.request_magic_link(json_data.email)
    return ""


@blueprint.post("/auth/magic/verify")
@require_access(Access.PUBLIC)
@limit_by_address
@blueprint.input(LinkToken)
@blueprint.output(SignInResult)
def verify_magic_link(json_data: LinkToken) -> SignInResult:
    return _build_result(service.sign_in_with_link(LinkKind.MAGIC, json_data.token))


@blueprint.post("/auth/invite/accept")
@require_access(Access.PUBLIC)
@limit_by_address
@blueprint.input(LinkToken)
@blueprint.output(SignInResult)
def accept_invite(json_data: LinkToken) -> SignInResult:
    return _build_result(service.sign_in_with_link(LinkKind.INVITE, json_data.token))


@blueprint.post("/auth/logout")
@require_access(Access.SIGNED_IN)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    service.sign_out(get_current_session())
    return ""


@blueprint.get("/me")
@require_access(Access.SIGNED_IN)
@blueprint.output(Profile)
def get_profile() -> Profile:
    return _build_profile(get_current_session())


@blueprint.put("/me/password")
@require_access(Access.SIGNED_IN)
@limiter.limit(
    _get_account_rate_limit, key_func=lambda: str(get_current_user().id), deduct_when=_is_refusal
)
@blueprint.input(PasswordChange)
@blueprint.output(Profile)
def set_password(json_data: PasswordChange) -> Profile:
    session = get_current_session()
    service.set_password(session, json_data.password, json_data.current_password)
    return _build_profile(session)


@blueprint.get("/open")
@require_access(Access.PUBLIC)
@blueprint.input(AppLinkQuery, location="query")
@blueprint.doc(hide=True)
def show_app_link(query_data: AppLinkQuery) -> str:
    """Show the page behind a mailed link. It consumes nothing, so a mail scanner is harmless."""
    app_url = get_settings().app_link_prefix + query_data.path
    return render_template("open_app.html", app_url=app_url)


def _build_result(session: UserSession) -> SignInResult:
    return SignInResult(token=encode_token(session), user=_build_profile(session))


def _build_profile(session: UserSession) -> Profile:
    user = session.user
    return Profile(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        fleet=user.fleet,
        has_password=user.password_hash is not None,
        needs_current_password=service.needs_current_password(session),
    )
