from netgallon.core.schemas import OutputModel


class Readiness(OutputModel):
    is_redis_reachable: bool
    # How long the oldest due outbox message has waited. It grows while no worker runs.
    outbox_delay_seconds: int
