import pytest

from netgallon.accounts.models import Role
from netgallon.auth.passwords import hash_password
from tests.support.clients import create_client
from tests.support.factories import create_user

EMAIL = "pat@example.com"
PASSWORD = "a long test phrase"


@pytest.fixture
def user(fleet):
    return create_user(fleet, Role.MANAGER, email=EMAIL, password_hash=hash_password(PASSWORD))


def sign_in(email=EMAIL, password=PASSWORD, address="127.0.0.1"):
    return create_client().post(
        "/auth/login",
        json={"email": email, "password": password},
        environ_overrides={"REMOTE_ADDR": address},
    )


def test_sign_in_returns_the_user_with_role(user):
    assert sign_in().json["user"]["role"] == "manager"


def test_returned_token_authenticates_requests(user):
    client = create_client(token=sign_in().json["token"])

    assert client.get("/me").json["id"] == str(user.id)


def test_email_ignores_case_and_surrounding_spaces(user):
    assert sign_in(email=" Pat@Example.com ").json["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_email_get_the_same_refusal(user):
    wrong_password = sign_in(password="not the password")
    unknown_email = sign_in(email="nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_account_without_a_password_is_refused(fleet):
    create_user(fleet, email=EMAIL)

    assert sign_in().status_code == 401


def test_password_over_72_bytes_does_not_match_its_prefix(fleet):
    create_user(fleet, email=EMAIL, password_hash=hash_password("x" * 72))

    assert sign_in(password="x" * 73).status_code == 401


def test_deactivated_user_is_told_why(user):
    user.active = False

    assert sign_in().json["code"] == "deactivated"


def test_user_with_no_fleet_signs_in():
    create_user(None, email=EMAIL, password_hash=hash_password(PASSWORD))

    assert sign_in().json["user"]["fleet"] is None


def test_invalid_email_gets_a_field_message():
    assert sign_in(email="pat@").json["fields"] == {"email": "Enter a valid email address."}


def test_failed_attempts_are_limited_per_account_across_addresses(user):
    for index in range(10):
        sign_in(email=EMAIL.upper(), password="not the password", address=f"127.0.1.{index}")

    assert sign_in().json["code"] == "rate_limited"


def test_successful_attempts_do_not_count_against_the_account(user):
    assert {sign_in().status_code for _ in range(12)} == {200}


def test_attempts_are_limited_per_address_across_accounts(settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_address_rate_limit", "3 per hour")

    statuses = [sign_in(email=f"user{index}@example.com").status_code for index in range(4)]

    assert statuses == [401, 401, 401, 429]
