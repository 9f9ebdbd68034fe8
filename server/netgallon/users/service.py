"""A manager's changes to the fleet's users."""

import uuid

from sqlalchemy import select

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet, FleetInvitation, Role, User
from netgallon.auth.access import Access, check_user_access
from netgallon.auth.links import create_invite_link, revoke_links
from netgallon.auth.models import SignInLink, UserSession
from netgallon.auth.sessions import revoke_sessions
from netgallon.cards.service import assign_driver_card
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from netgallon.users.directory import describe_user, get_user, has_accepted_invite
from netgallon.users.invitations import create_email_taken_error, invite_user, lock_email
from netgallon.users.schemas import FleetUser, UserInput


def add_user(fleet_id: uuid.UUID, manager: User, details: UserInput) -> FleetUser:
    fleet = _lock_fleet_as_manager(fleet_id, manager)
    user = invite_user(fleet, details.name, details.email, details.role)
    if user.fleet_id is None and not details.active:
        raise InvalidFieldError(
            f"user_id={user.id} exists and cannot be added with active=False",
            field="active",
            reason="This person already has an account. Turn on Active to invite them.",
        )
    return _apply_details(fleet, manager, user, details)


def update_user(
    fleet_id: uuid.UUID, manager: User, user_id: uuid.UUID, details: UserInput
) -> FleetUser:
    fleet = _lock_fleet_as_manager(fleet_id, manager)
    return _apply_details(fleet, manager, get_user(fleet.id, user_id), details)


def resend_invite(fleet: Fleet, user_id: uuid.UUID) -> None:
    user = get_user(fleet.id, user_id)
    if has_accepted_invite(user) or not user.active:
        raise ConflictError(
            f"user_id={user.id} has no pending invite",
            code="no_pending_invite",
            reason="This user has already joined." if user.active else "Activate this user first.",
        )
    create_invite_link(user, fleet)
    db.session.commit()


def _lock_fleet_as_manager(fleet_id: uuid.UUID, manager: User) -> Fleet:
    """Lock the fleet, then recheck `manager`, whom a concurrent request may have removed."""
    fleet = lock_fleet(fleet_id)
    db.session.refresh(manager)
    if not manager.active:
        raise ForbiddenError(
            f"user_id={manager.id} is deactivated", reason="Your account was just deactivated."
        )
    check_user_access(manager, Access.MANAGER)
    return fleet


def _apply_details(fleet: Fleet, manager: User, user: User, details: UserInput) -> FleetUser:
    invitation = db.session.get(FleetInvitation, (fleet.id, user.id))
    if invitation is None:
        _update_member(fleet, manager, user, details)
        result = describe_user(fleet.id, user)
    else:
        result = _update_invitation(invitation, details)
    db.session.commit()
    return result


def _update_member(fleet: Fleet, manager: User, user: User, details: UserInput) -> None:
    _check_manager_remains(user, details)
    if details.active and not user.active and not has_accepted_invite(user):
        create_invite_link(user, fleet)
    user.name, user.role, user.active = details.name, details.role, details.active
    if details.email != user.email:
        _change_email(fleet, manager, user, details.email)
    if not user.active:
        _revoke_credentials(user)
    assign_driver_card(manager, user, details.card_id)


def _update_invitation(invitation: FleetInvitation, details: UserInput) -> FleetUser:
    """Change an offer to an existing account. Clearing `active` withdraws the offer."""
    user = invitation.user
    for field, is_changed in [
        ("email", details.email != user.email),
        ("cardId", details.card_id is not None),
    ]:
        if is_changed:
            raise InvalidFieldError(
                f"{field} cannot change before user_id={user.id} accepts",
                field=field,
                reason="This person already has an account. Set this after they accept the invite.",
            )
    invitation.name, invitation.role = details.name, details.role
    result = describe_user(invitation.fleet_id, user)
    if not details.active:
        revoke_links(SignInLink.user_id == user.id, SignInLink.fleet_id == invitation.fleet_id)
        db.session.delete(invitation)
    return result


def _check_manager_remains(user: User, details: UserInput) -> None:
    if details.role is Role.MANAGER and details.active:
        return
    managers = db.session.scalars(
        select(User).filter_by(fleet_id=user.fleet_id, role=Role.MANAGER, active=True)
    )
    # An invite may have gone to a wrong address, so an invited manager does not count.
    if not any(other.id != user.id and has_accepted_invite(other) for other in managers.all()):
        reason = "Your fleet needs an active manager. Another manager has to join first."
        raise ConflictError(
            f"user_id={user.id} is the last active manager",
            code="last_manager",
            reason=reason,
            fields={"role" if details.active else "active": reason},
        )


def _change_email(fleet: Fleet, manager: User, user: User, email: str) -> None:
    if lock_email(email) is not None:
        raise create_email_taken_error(email)
    user.email = email
    if user.id == manager.id:
        revoke_links(SignInLink.user_id == user.id)
        return
    # The old address may have been the wrong person's, so nothing that it obtained stays valid.
    _revoke_credentials(user)
    user.password_hash = None
    user.email_verified_at = None
    create_invite_link(user, fleet)


def _revoke_credentials(user: User) -> None:
    revoke_sessions(UserSession.user_id == user.id)
    revoke_links(SignInLink.user_id == user.id)
