import pytest


def test_unknown_path_gets_the_error_body(anonymous_client):
    assert anonymous_client.get("/nowhere").json["code"] == "not_found"


def test_malformed_json_gets_400(anonymous_client):
    assert anonymous_client.post("/auth/login", data="{").json["code"] == "bad_request"


@pytest.mark.parametrize("body", ["[1]", "7", '"text"'])
def test_body_that_is_not_an_object_gets_422(anonymous_client, body):
    assert anonymous_client.post("/auth/login", data=body).status_code == 422


def test_oversized_body_gets_413(anonymous_client):
    assert anonymous_client.post("/auth/login", json={"email": "x" * 70_000}).status_code == 413


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"])
def test_text_that_postgresql_cannot_store_gets_a_field_message(anonymous_client, text):
    response = anonymous_client.post("/auth/magic/verify", json={"token": text})

    assert list(response.json["fields"]) == ["token"]


def test_misspelled_field_is_reported(anonymous_client):
    response = anonymous_client.post("/auth/magic", json={"email": "a@example.com", "emial": ""})

    assert response.json["fields"] == {"emial": "This field isn't recognized."}
