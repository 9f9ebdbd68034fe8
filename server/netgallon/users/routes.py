import uuid

from apiflask import APIBlueprint, EmptySchema
from flask import request

from netgallon.auth.access import get_current_fleet, get_current_user
from netgallon.core.rate_limits import limiter
from netgallon.users import directory, service
from netgallon.users.schemas import FleetUser, FleetUserPage, UserInput, UserQuery

blueprint = APIBlueprint("users", __name__, url_prefix="/users")

INVITE_RATE_LIMIT = "10 per hour"


@blueprint.get("")
@blueprint.input(UserQuery, location="query")
@blueprint.output(FleetUserPage)
def list_users(query_data: UserQuery) -> FleetUserPage:
    return directory.list_users(get_current_fleet().id, query_data)


@blueprint.post("")
@blueprint.input(UserInput)
@blueprint.output(FleetUser, status_code=201)
def add_user(json_data: UserInput) -> FleetUser:
    """Add a user and mail them an invite."""
    return service.add_user(get_current_fleet().id, get_current_user(), json_data)


@blueprint.get("/<uuid:user_id>")
@blueprint.output(FleetUser)
def get_user(user_id: uuid.UUID) -> FleetUser:
    fleet_id = get_current_fleet().id
    return directory.describe_user(fleet_id, directory.get_user(fleet_id, user_id))


@blueprint.put("/<uuid:user_id>")
@blueprint.input(UserInput)
@blueprint.output(FleetUser)
def update_user(user_id: uuid.UUID, json_data: UserInput) -> FleetUser:
    """Update a user. A new email signs that user out and sends a new invite."""
    return service.update_user(get_current_fleet().id, get_current_user(), user_id, json_data)


@blueprint.post("/<uuid:user_id>/invite")
@limiter.limit(INVITE_RATE_LIMIT, key_func=lambda: f"{get_current_fleet().id}:{request.path}")
@blueprint.output(EmptySchema, status_code=204)
def resend_invite(user_id: uuid.UUID) -> str:
    service.resend_invite(get_current_fleet(), user_id)
    return ""
