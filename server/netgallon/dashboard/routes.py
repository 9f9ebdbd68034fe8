from apiflask import APIBlueprint

from netgallon.auth.access import get_current_fleet, get_current_user
from netgallon.dashboard.schemas import Dashboard
from netgallon.dashboard.service import build_dashboard

blueprint = APIBlueprint("dashboard", __name__)


@blueprint.get("/dashboard")
@blueprint.output(Dashboard)
def get_dashboard() -> Dashboard:
    return build_dashboard(get_current_user(), get_current_fleet())
