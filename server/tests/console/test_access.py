import re
import uuid

import pytest
import time_machine

from netgallon.auth.passwords import hash_password
from netgallon.console.agents import SESSION_LIFETIME
from netgallon.console.security import PUBLIC_ENDPOINTS
from netgallon.core.clock import get_utc_now
from tests.chat.factories import AGENT_PASSWORD
from tests.console.support import ACCEPT_JSON, ConsoleBrowser

COOKIE_NAME = "netgallon_console"


def list_private_routes(app):
    return [
        (method, re.sub(r"<.+?>", str(uuid.uuid4()), rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/console") and rule.endpoint not in PUBLIC_ENDPOINTS
        for method in rule.methods & {"GET", "POST"}
    ]


def test_managers_token_opens_no_console_route(app, manager_client):
    statuses = {
        manager_client.open(path, method=method, headers=ACCEPT_JSON).status_code
        for method, path in list_private_routes(app)
    }

    assert statuses == {401}


def test_every_post_requires_the_csrf_token(app, console):
    paths = [path for method, path in list_private_routes(app) if method == "POST"]

    codes = {
        console.client.post(path, headers=ACCEPT_JSON).json["code"]
        for path in [*paths, "/console/sign-in"]
    }

    assert codes == {"csrf_failed"}


def test_csrf_token_of_another_browser_is_refused(console):
    other_browser = ConsoleBrowser()
    other_browser.load_page("/console/sign-in")

    response = console.submit_form("/console/sign-out", csrf_token=other_browser.csrf_token)

    assert response.status_code == 400
    assert console.is_signed_in()


def test_page_redirects_to_sign_in(anonymous_client):
    assert anonymous_client.get("/console/stations").location == "/console/sign-in"


def test_sign_in_ignores_case_and_spaces_in_the_email(agent):
    browser = ConsoleBrowser()

    browser.sign_in(f" {agent.email.upper()} ")

    assert browser.is_signed_in()


@pytest.mark.parametrize("password", ["wrong password", "a" * 100])
def test_wrong_password_is_refused_and_the_email_is_kept(agent, password):
    response = ConsoleBrowser().sign_in(agent.email, password)

    assert response.status_code == 401
    assert f'value="{agent.email}"' in response.text


def test_managers_password_does_not_open_the_console(manager):
    manager.password_hash = hash_password(AGENT_PASSWORD)

    assert ConsoleBrowser().sign_in(manager.email).status_code == 401


def test_failed_attempts_are_limited_per_account(agent, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_rate_limit", "2 per hour")
    for email in (agent.email, agent.email.upper()):
        ConsoleBrowser().sign_in(email, "wrong password")

    response = ConsoleBrowser().sign_in(agent.email)

    assert response.status_code == 429
    assert "Too many attempts" in response.text


def test_cookie_is_restricted(console):
    cookie = console.client.get_cookie(COOKIE_NAME, path="/console")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_sign_out_revokes_a_copy_of_the_cookie(console):
    copy = ConsoleBrowser()
    cookie = console.client.get_cookie(COOKIE_NAME, path="/console")
    copy.client.set_cookie(COOKIE_NAME, cookie.value, path="/console")
    assert copy.is_signed_in()

    console.submit_form("/console/sign-out")

    assert not copy.is_signed_in()


def test_session_expires(console):
    with time_machine.travel(get_utc_now() + SESSION_LIFETIME):
        assert not console.is_signed_in()


def test_pages_allow_only_their_own_host(console):
    policy = console.client.get("/console/").headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}
    assert sources == {"'self'", "'none'"}


def test_stylesheet_is_served_without_a_session(anonymous_client):
    assert anonymous_client.get("/console/static/base.css").mimetype == "text/css"
