import pytest
from flask import request_finished
from sqlalchemy import func, select

from netgallon.core.database import db

TERMINATION_TIMEOUT_MILLISECONDS = 30_000


def terminate_session_connection(_app, **_arguments):
    process_id = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        connection.execute(
            select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MILLISECONDS))
        )


@pytest.fixture
def interrupted_response(app, manager_client):
    """The response to a request whose connection ends just before its session is closed."""
    with request_finished.connected_to(terminate_session_connection, app):
        return manager_client.get("/me")


def test_connection_lost_after_the_view_keeps_the_response(interrupted_response):
    assert interrupted_response.status_code == 200


@pytest.mark.usefixtures("interrupted_response")
def test_request_after_a_lost_connection_succeeds(manager_client):
    assert manager_client.get("/me").status_code == 200
