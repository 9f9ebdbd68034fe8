"""Reads a fleet's members and the accounts that it has invited."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Select, or_, select, union_all

from netgallon.accounts.models import FleetInvitation, User
from netgallon.cards.models import Card
from netgallon.cards.queries import find_current_cards
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.paging import fetch_page
from netgallon.users.schemas import FleetUser, FleetUserPage, UserQuery, UserStatus


def list_users(fleet_id: uuid.UUID, query: UserQuery) -> FleetUserPage:
    statement = _select_users(fleet_id)
    if query.search:
        statement = statement.where(
            or_(
                User.name.icontains(query.search, autoescape=True),
                User.email.icontains(query.search, autoescape=True),
            )
        )
    if query.role:
        statement = statement.where(User.role == query.role)
    page = fetch_page(statement, [User.sort_name, User.id], query, descending=False)
    return FleetUserPage(items=describe_users(fleet_id, page.items), next_cursor=page.next_cursor)


def get_user(fleet_id: uuid.UUID, user_id: uuid.UUID) -> User:
    statement = _select_users(fleet_id).where(User.id == user_id)
    user = db.session.scalar(statement.execution_options(populate_existing=True))
    if user is None:
        raise NotFoundError(
            f"user_id={user_id} is not in fleet_id={fleet_id}", reason="We couldn't find that user."
        )
    return user


def has_accepted_invite(user: User) -> bool:
    has_signed_in = user.email_verified_at is not None or user.password_hash is not None
    return user.fleet_id is not None and has_signed_in


def describe_user(fleet_id: uuid.UUID, user: User) -> FleetUser:
    return describe_users(fleet_id, [user])[0]


def describe_users(fleet_id: uuid.UUID, users: Sequence[User]) -> list[FleetUser]:
    card_by_user_id = find_current_cards([user.id for user in users])
    invitations = db.session.scalars(select(FleetInvitation).filter_by(fleet_id=fleet_id))
    invitation_by_user_id = {invitation.user_id: invitation for invitation in invitations}
    return [
        _build_fleet_user(user, card_by_user_id.get(user.id), invitation_by_user_id.get(user.id))
        for user in users
    ]


def _select_users(fleet_id: uuid.UUID) -> Select[User]:
    user_ids = union_all(
        select(User.id).filter_by(fleet_id=fleet_id),
        select(FleetInvitation.user_id).filter_by(fleet_id=fleet_id),
    )
    return select(User).where(User.id.in_(user_ids))


def _build_fleet_user(
    user: User, card: Card | None, invitation: FleetInvitation | None
) -> FleetUser:
    member = invitation or user
    return FleetUser(
        id=user.id,
        name=member.name,
        email=user.email,
        role=member.role,
        active=user.active,
        status=_get_status(user),
        card_id=card.id if card else None,
        card_last4=card.last4 if card else None,
        created_at=member.created_at,
    )


def _get_status(user: User) -> UserStatus:
    if not user.active:
        return UserStatus.DEACTIVATED
    return UserStatus.ACTIVE if has_accepted_invite(user) else UserStatus.INVITED
