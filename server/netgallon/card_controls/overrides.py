"""A driver's request for a one-time limit override, and a manager's decision on it."""

import uuid
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet, User
from netgallon.card_controls.schemas import LimitOverrideQuery, LimitOverrideRequest
from netgallon.cards.history import record_event
from netgallon.cards.models import Card, CardEventKind, LimitOverride, LimitOverrideStatus
from netgallon.cards.override_usage import describe_amount
from netgallon.cards.queries import find_usable_card
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, NotFoundError
from netgallon.core.money import format_money
from netgallon.core.paging import Page, fetch_page
from netgallon.notifications.models import NotificationEvent
from netgallon.notifications.service import NotificationContent, notify_managers, notify_user
from netgallon.transactions.models import LIMIT_DECLINE_CODES, Transaction

# How long a decline permits a request, a request awaits an answer, and an approval stays usable.
OVERRIDE_WINDOW = timedelta(hours=24)


def find_recent_override(card: Card) -> LimitOverride | None:
    """Return the latest request of the card's driver, until its window ends."""
    return db.session.scalar(
        select(LimitOverride)
        .join(LimitOverride.card)
        .where(
            Card.lineage_id == card.lineage_id,
            LimitOverride.driver_id == card.driver_id,
            LimitOverride.expires_at > get_utc_now(),
        )
        .order_by(LimitOverride.created_at.desc())
        .limit(1)
    )


def can_request_override(card: Card, recent_override: LimitOverride | None) -> bool:
    """Each limit decline permits one request, and only one request is open at a time."""
    if not card.can_purchase or (recent_override and recent_override.is_open):
        return False
    declines = select(Transaction.id).where(
        Transaction.lineage_id == card.lineage_id,
        Transaction.driver_id == card.driver_id,
        Transaction.decline_code.in_(LIMIT_DECLINE_CODES),
        Transaction.at > get_utc_now() - OVERRIDE_WINDOW,
    )
    if recent_override:
        declines = declines.where(Transaction.at > recent_override.created_at)
    return db.session.scalar(declines.limit(1)) is not None


def request_override(fleet: Fleet, driver: User, request: LimitOverrideRequest) -> LimitOverride:
    lock_fleet(fleet.id)
    card = find_usable_card(driver.id)
    if card is None or not card.can_purchase:
        raise ConflictError(
            f"user_id={driver.id} has no card that can purchase",
            code="invalid_card_state",
            reason="You need an active card to ask for more.",
        )
    recent = find_recent_override(card)
    if recent and recent.is_open:
        return _get_repeated_request(recent, request)
    if not can_request_override(card, recent):
        raise ConflictError(
            f"card_id={card.id} has no limit decline since its last request",
            code="no_limit_decline",
            reason="You can ask for more after a purchase is declined for reaching a limit.",
        )
    override = LimitOverride(
        fleet_id=fleet.id,
        card=card,
        driver=driver,
        amount=request.amount,
        note=request.note,
        recorded_status=LimitOverrideStatus.REQUESTED,
        expires_at=get_utc_now() + OVERRIDE_WINDOW,
    )
    db.session.add(override)
    record_event(card, CardEventKind.OVERRIDE_REQUESTED, driver, describe_amount(override))
    content = NotificationContent(
        event=NotificationEvent.LIMIT_OVERRIDE,
        title=f"{driver.name} asks for {format_money(override.amount)} extra",
        body=override.note or "Their card reached a limit. Approve or refuse one extra purchase.",
        path="limit-overrides",
    )
    notify_managers(fleet.id, content)
    db.session.commit()
    return override


def _get_repeated_request(override: LimitOverride, request: LimitOverrideRequest) -> LimitOverride:
    """Accept the retry of an open request, and refuse a different one."""
    if (override.amount, override.note) != (request.amount, request.note):
        raise ConflictError(
            f"override_id={override.id} is still open",
            code="override_open",
            reason=f"You already have an open request for {format_money(override.amount)}.",
        )
    return override


def approve_override(fleet: Fleet, manager: User, override_id: uuid.UUID) -> LimitOverride:
    override = _lock_override(fleet, override_id)
    if override.status is not LimitOverrideStatus.APPROVED:
        _check_undecided(override)
        _check_approvable(fleet, override)
        override.expires_at = get_utc_now() + OVERRIDE_WINDOW
        _record_decision(override, LimitOverrideStatus.APPROVED, manager)
        record_event(
            override.card, CardEventKind.OVERRIDE_APPROVED, manager, describe_amount(override)
        )
        _notify_requester(override, manager, "It covers one purchase in the next 24 hours.")
    db.session.commit()
    return override


def refuse_override(fleet: Fleet, manager: User, override_id: uuid.UUID) -> LimitOverride:
    override = _lock_override(fleet, override_id)
    if override.status is not LimitOverrideStatus.REFUSED:
        _check_undecided(override)
        _record_decision(override, LimitOverrideStatus.REFUSED, manager)
        record_event(
            override.card, CardEventKind.OVERRIDE_REFUSED, manager, describe_amount(override)
        )
        _notify_requester(override, manager, "Your usual limits still apply.")
    db.session.commit()
    return override


def list_overrides(fleet: Fleet, query: LimitOverrideQuery) -> Page[LimitOverride]:
    statement = (
        select(LimitOverride)
        .where(LimitOverride.fleet_id == fleet.id)
        .options(
            joinedload(LimitOverride.card),
            joinedload(LimitOverride.driver),
            joinedload(LimitOverride.decided_by),
        )
    )
    is_waiting = (LimitOverride.recorded_status == LimitOverrideStatus.REQUESTED) & (
        LimitOverride.expires_at > get_utc_now()
    )
    if query.status:
        statement = statement.where(is_waiting if query.status == "requested" else ~is_waiting)
    return fetch_page(statement, [LimitOverride.created_at, LimitOverride.id], query)


def _lock_override(fleet: Fleet, override_id: uuid.UUID) -> LimitOverride:
    lock_fleet(fleet.id)
    override = db.session.get(LimitOverride, override_id, populate_existing=True)
    if override is None or override.fleet_id != fleet.id:
        raise NotFoundError(
            f"override_id={override_id} is not in fleet_id={fleet.id}",
            reason="We couldn't find that request.",
        )
    return override


def _check_undecided(override: LimitOverride) -> None:
    if override.status is not LimitOverrideStatus.REQUESTED:
        decider = override.decided_by
        raise ConflictError(
            f"override_id={override.id} has status={override.status}",
            code="override_closed",
            reason=f"{decider.name} already answered this request."
            if decider
            else "This request has expired.",
        )


def _check_approvable(fleet: Fleet, override: LimitOverride) -> None:
    card = find_usable_card(override.driver_id)
    if card is None or not card.can_purchase or card.lineage_id != override.card.lineage_id:
        raise ConflictError(
            f"user_id={override.driver_id} cannot use card_id={override.card_id}",
            code="invalid_card_state",
            reason=f"{override.driver.name} can't use this card now, so extra wouldn't help.",
        )
    if override.amount > fleet.available_credit:
        raise ConflictError(
            f"amount={override.amount} exceeds available_credit={fleet.available_credit}",
            code="credit_unavailable",
            reason="That is more than your available credit. Make a payment first.",
        )


def _record_decision(override: LimitOverride, status: LimitOverrideStatus, manager: User) -> None:
    override.recorded_status = status
    override.decided_by = manager
    override.decided_at = get_utc_now()


def _notify_requester(override: LimitOverride, manager: User, consequence: str) -> None:
    decision = override.recorded_status
    content = NotificationContent(
        event=NotificationEvent.LIMIT_OVERRIDE,
        title=f"{format_money(override.amount)} extra {decision}",
        body=f"{manager.name} {decision} your request. {consequence}",
        path="my-card",
    )
    notify_user(override.driver_id, content)
