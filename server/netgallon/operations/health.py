"""Checks of the services that the API depends on."""

from functools import cache
from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from redis import Redis, RedisError

import netgallon
from netgallon.config import get_settings
from netgallon.core.database import db
from netgallon.core.errors import UnavailableError

REDIS_TIMEOUT_SECONDS = 0.5


def check_schema_is_current() -> None:
    """Raise when this release has migrations that the database lacks.

    A revision that this release does not know belongs to a newer one during a rolling upgrade.
    """
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    head_revision, *older_revisions = _list_revisions()
    if revision is None or revision in older_revisions:
        raise UnavailableError(
            f"database revision={revision} is behind head_revision={head_revision}",
            code="migrations_pending",
            reason="The database needs `netgallon db upgrade`.",
        )


def is_redis_reachable() -> bool:
    redis = Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    try:
        with redis:
            return bool(redis.ping())
    except RedisError:
        return False


@cache
def _list_revisions() -> list[str]:
    scripts = ScriptDirectory(str(Path(netgallon.__file__).parent / "migrations"))
    return [script.revision for script in scripts.walk_revisions()]
