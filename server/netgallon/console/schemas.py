from typing import Annotated

from flask import request
from pydantic import AfterValidator, ValidationError

from netgallon.auth.passwords import validate_new_password
from netgallon.auth.schemas import Password
from netgallon.core.error_handlers import describe_field_error
from netgallon.core.errors import InvalidInputError
from netgallon.core.schemas import Email, InputModel, Latitude, Longitude, Name


class AgentCredentials(InputModel):
    email: Email
    password: Annotated[Password, AfterValidator(validate_new_password)]


class NewAgent(AgentCredentials):
    name: Name


class JoinRequest(InputModel):
    is_takeover: bool = False


class StationPosition(InputModel):
    lat: Latitude
    lng: Longitude


def read_input[Model: InputModel](model: type[Model]) -> Model:
    """Validate the request's form fields and query string, or raise InvalidInputError."""
    values = request.values.to_dict()
    values.pop("csrf_token", None)
    try:
        return model.model_validate(values)
    except ValidationError as error:
        fields = {str(item["loc"][0]): describe_field_error(item) for item in error.errors()}
        raise InvalidInputError(
            f"fields={list(fields)} are invalid", reason=next(iter(fields.values())), fields=fields
        ) from error
