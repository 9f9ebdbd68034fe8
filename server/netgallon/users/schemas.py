import uuid
from enum import StrEnum

from pydantic import Field

from netgallon.accounts.models import Role
from netgallon.core.paging import PageModel, PageQuery
from netgallon.core.schemas import Email, InputModel, Name, OutputModel, Timestamp


class UserQuery(PageQuery):
    search: str = Field(default="", max_length=100)
    role: Role | None = None


class UserInput(InputModel):
    name: Name
    email: Email
    role: Role
    card_id: uuid.UUID | None
    active: bool


class UserStatus(StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    DEACTIVATED = "deactivated"


class FleetUser(OutputModel):
    id: uuid.UUID
    name: str
    email: str
    role: Role
    active: bool
    status: UserStatus
    card_id: uuid.UUID | None
    card_last4: str | None
    created_at: Timestamp


class FleetUserPage(PageModel[FleetUser]):
    pass
