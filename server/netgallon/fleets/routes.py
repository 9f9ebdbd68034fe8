from apiflask import APIBlueprint

from netgallon.auth.access import get_current_fleet
from netgallon.fleets import service
from netgallon.fleets.schemas import FleetSettings, FleetSettingsChange

blueprint = APIBlueprint("fleets", __name__)


@blueprint.get("/fleet")
@blueprint.output(FleetSettings)
def get_settings() -> FleetSettings:
    return FleetSettings.model_validate(get_current_fleet())


@blueprint.put("/fleet")
@blueprint.input(FleetSettingsChange)
@blueprint.output(FleetSettings)
def update_settings(json_data: FleetSettingsChange) -> FleetSettings:
    return FleetSettings.model_validate(service.update_settings(get_current_fleet().id, json_data))
