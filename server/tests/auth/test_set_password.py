import pytest

from netgallon.auth.passwords import hash_password, verify_password
from netgallon.auth.sessions import create_session, encode_token
from tests.support.clients import create_client

OLD_PASSWORD = "the old test phrase"
NEW_PASSWORD = "the new test phrase"


@pytest.fixture
def user_with_password(driver):
    driver.password_hash = hash_password(OLD_PASSWORD)
    return driver


def test_first_password_needs_no_current_password(driver, driver_client):
    driver_client.put("/me/password", json={"password": NEW_PASSWORD})

    assert verify_password(NEW_PASSWORD, driver.password_hash)


def test_change_with_the_current_password_is_saved(user_with_password, driver_client):
    driver_client.put(
        "/me/password", json={"password": NEW_PASSWORD, "currentPassword": OLD_PASSWORD}
    )

    assert verify_password(NEW_PASSWORD, user_with_password.password_hash)


def test_change_without_the_current_password_is_refused(user_with_password, driver_client):
    response = driver_client.put("/me/password", json={"password": NEW_PASSWORD})

    assert response.json["fields"] == {"currentPassword": "That isn't your current password."}


def test_session_from_a_link_replaces_a_forgotten_password(user_with_password):
    session = create_session(user_with_password, allows_password_reset=True)

    create_client(token=encode_token(session)).put("/me/password", json={"password": NEW_PASSWORD})

    assert verify_password(NEW_PASSWORD, user_with_password.password_hash)


def test_change_signs_out_only_the_other_phones(driver, driver_client):
    other_phone = create_client(driver)

    driver_client.put("/me/password", json={"password": NEW_PASSWORD})

    assert [client.get("/me").status_code for client in (driver_client, other_phone)] == [200, 401]


def test_surrounding_spaces_are_part_of_the_password(driver, driver_client):
    driver_client.put("/me/password", json={"password": f" {NEW_PASSWORD} "})

    assert not verify_password(NEW_PASSWORD, driver.password_hash)


@pytest.mark.parametrize("password", ["x" * 73, "é" * 37])
def test_password_over_72_bytes_is_refused(driver_client, password):
    response = driver_client.put("/me/password", json={"password": password})

    assert "too long" in response.json["fields"]["password"]


def test_short_password_is_refused(driver_client):
    response = driver_client.put("/me/password", json={"password": "short"})

    assert response.json["fields"] == {"password": "Use at least 10 characters."}
