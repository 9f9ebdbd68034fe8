import json

import httpx
import pytest

from tests.support.clients import create_token
from tests.support.processes import run_api


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def client(app, log_path):
    settings = app.config["SETTINGS"].model_copy(update={"trusted_proxy_count": 1})
    with (
        log_path.open("w") as log_file,
        run_api(settings, log_file) as (url, _),
        httpx.Client(base_url=url, timeout=30) as client,
    ):
        yield client


def read_request_record(log_path, response):
    lines = [line for line in log_path.read_text().splitlines() if line.startswith("{")]
    return next(
        record
        for record in map(json.loads, lines)
        if record.get("request_id") == response.headers["X-Request-Id"] and "status" in record
    )


def test_request_is_logged_as_json_under_its_id(client, log_path, driver):
    response = client.get("/me", headers={"Authorization": f"Bearer {create_token(driver)}"})

    record = read_request_record(log_path, response)
    assert (record["path"], record["status"], record["user_id"]) == ("/me", 200, str(driver.id))


def test_proxys_request_id_is_kept(client):
    response = client.get("/health", headers={"X-Request-Id": "edge-42"})

    assert response.headers["X-Request-Id"] == "edge-42"


def test_client_address_is_the_one_that_the_proxy_appended(client, log_path):
    response = client.get("/health", headers={"X-Forwarded-For": "192.0.2.1, 198.51.100.7"})

    assert read_request_record(log_path, response)["client_address"] == "198.51.100.7"


def test_logs_hold_no_credentials(client, log_path, driver):
    token = create_token(driver)

    client.get("/me", headers={"Authorization": f"Bearer {token}"})
    client.get("/open", params={"path": "invite?token=private-link"})
    client.post("/auth/login", json={"email": driver.email, "password": "private-phrase"})

    assert [text for text in (token, "private-") if text in log_path.read_text()] == []


def test_forwarded_address_is_ignored_without_a_trusted_proxy(anonymous_client, caplog):
    caplog.set_level("INFO", "netgallon.requests")

    anonymous_client.get("/health", headers={"X-Forwarded-For": "192.0.2.1"})

    assert caplog.records[-1].client_address == "127.0.0.1"
