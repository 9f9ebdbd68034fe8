"""Magic links and invites: creation, mail and single use."""

import hashlib
import secrets
import uuid
from datetime import timedelta

from sqlalchemy import ColumnElement, delete

from netgallon.accounts.models import Fleet, User
from netgallon.auth.models import LinkKind, SignInLink
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import GoneError
from netgallon.outbox.mail import MailContent, send_mail
from netgallon.outbox.service import enqueue_message, register_handler

SEND_LINK = "send_sign_in_link"
LINK_LIFETIMES = {LinkKind.MAGIC: timedelta(minutes=10), LinkKind.INVITE: timedelta(days=7)}
_EXPIRED_REASONS = {
    LinkKind.MAGIC: "This link has expired or was already used. Request a new one.",
    LinkKind.INVITE: (
        "This invite has expired or was already used. Ask your fleet manager to send it again."
    ),
}


def create_magic_link(user: User) -> None:
    _create_link(LinkKind.MAGIC, user, fleet=None)


def create_invite_link(user: User, fleet: Fleet) -> None:
    """Mail an invite, which replaces the fleet's earlier invites to `user`."""
    revoke_links(SignInLink.user_id == user.id, SignInLink.fleet_id == fleet.id)
    _create_link(LinkKind.INVITE, user, fleet)


def revoke_links(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(delete(SignInLink).where(*conditions))


def consume_link(kind: LinkKind, token: str) -> tuple[User, uuid.UUID | None]:
    """Delete the link, and return its user and the id of the inviting fleet."""
    link = db.session.execute(
        delete(SignInLink)
        .where(
            SignInLink.kind == kind,
            SignInLink.token_hash == _hash_token(token),
            SignInLink.expires_at > get_utc_now(),
        )
        .returning(SignInLink.user_id, SignInLink.fleet_id)
    ).one_or_none()
    if link is None:
        raise create_expired_link_error(kind)
    return db.session.get_one(User, link.user_id), link.fleet_id


def create_expired_link_error(kind: LinkKind) -> GoneError:
    return GoneError(
        f"link of kind={kind} is unknown, used or expired",
        code="link_expired",
        reason=_EXPIRED_REASONS[kind],
    )


@register_handler(SEND_LINK)
def send_link(link_id: uuid.UUID) -> None:
    link = db.session.get(SignInLink, link_id)
    if link is None:
        return
    token = secrets.token_urlsafe(32)
    link.token_hash = _hash_token(token)
    # The lifetime counts from delivery, so a mail outage does not use it up.
    link.expires_at = get_utc_now() + LINK_LIFETIMES[link.kind]
    db.session.commit()
    send_mail(link.user.email, _build_mail(link, token))


def _create_link(kind: LinkKind, user: User, fleet: Fleet | None) -> None:
    expires_at = get_utc_now() + LINK_LIFETIMES[kind]
    link = SignInLink(id=uuid.uuid4(), kind=kind, user=user, fleet=fleet, expires_at=expires_at)
    db.session.add(link)
    enqueue_message(SEND_LINK, link_id=link.id)


def _build_mail(link: SignInLink, token: str) -> MailContent:
    if link.fleet is None:
        return MailContent(
            subject="Sign in to Netgallon",
            body="Open this link on your phone to sign in. It works once, for 10 minutes.",
            action_label="Sign in",
            app_path=f"sign-in-link?token={token}",
            footnote="If you didn't ask for this link, you can ignore this email.",
        )
    return MailContent(
        subject=f"Join {link.fleet.name} on Netgallon",
        body=(
            f"{link.fleet.name} has invited you to its fuel card account. Install the Netgallon "
            "app, then open this invite on your phone. It works once, for 7 days."
        ),
        action_label="Accept the invite",
        app_path=f"invite?token={token}",
        footnote="If you weren't expecting this invite, you can ignore this email.",
    )


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
