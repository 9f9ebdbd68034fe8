import uuid

import pytest

from netgallon.core.paging import encode_cursor
from tests.support.factories import create_user


def test_pages_hold_each_row_once_when_sort_values_tie(fleet, manager, manager_client):
    expected_ids = [str(user.id) for user in [manager, *(create_user(fleet) for _ in range(4))]]
    listed_ids, cursor = [], ""

    while cursor is not None:
        page = manager_client.get("/users", query_string={"limit": 2, "cursor": cursor}).json
        listed_ids += [user["id"] for user in page["items"]]
        cursor = page["nextCursor"]

    assert sorted(listed_ids) == sorted(expected_ids)


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "é",
        encode_cursor(7),
        encode_cursor(["too few values"]),
        encode_cursor(["name", "not a uuid"]),
        encode_cursor(["\x00", uuid.UUID(int=1)]),
    ],
)
def test_malformed_cursor_is_refused(manager_client, cursor):
    response = manager_client.get("/users", query_string={"cursor": cursor})

    assert (response.status_code, list(response.json["fields"])) == (422, ["cursor"])
