import secrets

import pytest

from netgallon_dev.database import DevDatabase, PrerequisiteError, SeedStatus
from tests.support.databases import build_database_url, create_temporary_database
from tests.support.network import find_free_port


def test_drops_database_that_it_created():
    database = DevDatabase(build_database_url(f"netgallon_test_{secrets.token_hex(6)}"))
    database.create()
    status_after_create = database.get_seed_status()

    database.drop()

    assert status_after_create is SeedStatus.INCOMPLETE
    assert database.get_seed_status() is None


def test_refuses_to_drop_any_other_database():
    with (
        create_temporary_database() as database_url,
        pytest.raises(PrerequisiteError, match="was not created by npm run dev"),
    ):
        DevDatabase(database_url).drop()


def test_unreachable_server_is_reported_in_one_line_without_password():
    database = DevDatabase(f"postgresql://pat:hidden@127.0.0.1:{find_free_port()}/netgallon_dev")

    with pytest.raises(PrerequisiteError, match="Start it or set DATABASE_URL") as error:
        database.get_seed_status()

    assert "\n" not in str(error.value)
    assert "hidden" not in str(error.value)
