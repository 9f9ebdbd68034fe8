from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr
from sqlalchemy import select

from netgallon.auth.models import UserSession
from netgallon.auth.tasks import delete_expired_credentials
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from tests.support.clients import create_client


def test_sign_out_revokes_the_token(driver_client):
    driver_client.post("/auth/logout")

    assert driver_client.get("/me").status_code == 401


def test_sign_out_leaves_other_phones_signed_in(driver, driver_client):
    create_client(driver).post("/auth/logout")

    assert driver_client.get("/me").status_code == 200


def test_session_expires_after_thirty_days(driver_client):
    with time_machine.travel(get_utc_now() + timedelta(days=31)):
        assert driver_client.get("/me").status_code == 401


def test_token_signed_with_another_key_is_refused(driver_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "secret_key", SecretStr("another key " * 4))

    assert driver_client.get("/me").status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer not.a.token", "Basic YTpi", "Bearer é"])
def test_malformed_authorization_header_is_refused(anonymous_client, header):
    assert anonymous_client.get("/me", headers={"Authorization": header}).status_code == 401


def test_profile_holds_none_of_the_fleets_money(driver_client):
    fleet_fields = set(driver_client.get("/me").json["fleet"])

    assert fleet_fields == {"id", "name", "timeZone", "allowedFuels"}


def test_cleanup_deletes_only_expired_sessions(driver, manager):
    with time_machine.travel(get_utc_now() - timedelta(days=31)):
        create_client(driver)
    create_client(manager)

    delete_expired_credentials()

    assert db.session.scalars(select(UserSession.user_id)).all() == [manager.id]
