from datetime import timedelta

from netgallon.core.jobs import run_periodically
from netgallon.transactions import authorization


@run_periodically(timedelta(minutes=5))
def expire_holds() -> None:
    authorization.expire_holds()
