import uuid
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from netgallon.accounts.models import Role
from netgallon.auth.passwords import validate_new_password
from netgallon.core.fuels import Fuel
from netgallon.core.schemas import Email, InputModel, OutputModel

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=1000)]


class PasswordSignIn(InputModel):
    email: Email
    password: Password


class MagicLinkRequest(InputModel):
    email: Email


class LinkToken(InputModel):
    token: str = Field(min_length=1, max_length=200)


class PasswordChange(InputModel):
    password: Annotated[Password, AfterValidator(validate_new_password)]
    current_password: Password | None = None


class AppLinkQuery(InputModel, extra="ignore"):
    path: str = Field(pattern=r"^[a-z][a-z0-9/-]*(\?token=[\w-]+)?$", max_length=200)


class ProfileFleet(OutputModel):
    """What every member of a fleet, including a driver, may know about it."""

    id: uuid.UUID
    name: str
    time_zone: str
    allowed_fuels: list[Fuel]


class Profile(OutputModel):
    id: uuid.UUID
    name: str
    email: str
    role: Role
    fleet: ProfileFleet | None
    has_password: bool
    needs_current_password: bool


class SignInResult(OutputModel):
    token: str
    user: Profile
