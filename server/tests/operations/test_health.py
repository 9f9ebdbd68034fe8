from datetime import timedelta

import time_machine
from sqlalchemy import text

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.outbox.service import enqueue_message
from tests.support.settings import CLOSED_PORT


def replace_revision(revision):
    previous_revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    db.session.execute(text("UPDATE alembic_version SET version_num = :r"), {"r": revision})
    db.session.commit()
    return previous_revision


def get_readiness_at_revision(client, revision):
    head_revision = replace_revision(revision)
    try:
        return client.get("/ready")
    finally:
        replace_revision(head_revision)


def test_health_answers(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_ready_when_everything_is_up(anonymous_client):
    assert anonymous_client.get("/ready").json == {
        "isRedisReachable": True,
        "outboxDelaySeconds": 0,
    }


def test_not_ready_before_migrations_run(anonymous_client):
    assert get_readiness_at_revision(anonymous_client, "0001").status_code == 503


def test_ready_after_a_newer_release_migrated(anonymous_client):
    assert get_readiness_at_revision(anonymous_client, "9999").status_code == 200


def test_redis_outage_is_reported_without_failing(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{CLOSED_PORT}")

    assert anonymous_client.get("/ready").json["isRedisReachable"] is False


def test_undispatched_message_shows_as_delay(anonymous_client):
    with time_machine.travel(get_utc_now(), tick=False) as clock:
        enqueue_message("test")
        clock.shift(timedelta(seconds=90))

        assert anonymous_client.get("/ready").json["outboxDelaySeconds"] == 90
