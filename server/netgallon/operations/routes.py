from apiflask import APIBlueprint, EmptySchema

from netgallon.auth.access import Access, require_access
from netgallon.operations.health import check_schema_is_current, is_redis_reachable
from netgallon.operations.schemas import Readiness
from netgallon.outbox.service import measure_dispatch_delay

blueprint = APIBlueprint("operations", __name__)


@blueprint.get("/health")
@require_access(Access.PUBLIC)
@blueprint.output(EmptySchema, status_code=204)
def check_health() -> str:
    """Answer while the process runs."""
    return ""


@blueprint.get("/ready")
@require_access(Access.PUBLIC)
@blueprint.output(Readiness)
def check_readiness() -> Readiness:
    """Answer 200 when the database is reachable and migrated, and 503 otherwise.

    Purchases and payments work without Redis and workers, so those are only reported.
    """
    check_schema_is_current()
    return Readiness(
        is_redis_reachable=is_redis_reachable(),
        outbox_delay_seconds=int(measure_dispatch_delay().total_seconds()),
    )
