"""What the chat page shows beside a thread."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import and_, func, select
from sqlalchemy.orm import joinedload

from netgallon.accounts.models import Fleet, Role, User
from netgallon.billing.invoices import find_next_invoice_due
from netgallon.billing.models import Invoice
from netgallon.cards.models import Card, CardStatus
from netgallon.chat.models import Agent, ChatMessage, ChatThread, ThreadStatus
from netgallon.core.database import db
from netgallon.fleets.ledger import is_credit_low

type QueueEntry = tuple[ChatThread, ChatMessage]


@dataclass(frozen=True)
class Queue:
    """The open threads with their last messages, longest wait first."""

    waiting: list[QueueEntry]
    own: list[QueueEntry]
    others: list[QueueEntry]


@dataclass(frozen=True)
class AccountSummary:
    is_credit_low: bool
    next_invoice: Invoice | None
    active_card_count: int
    managers: Sequence[User]


def build_queue(agent: Agent) -> Queue:
    is_last_message = and_(
        ChatMessage.thread_id == ChatThread.id, ChatMessage.sequence == ChatThread.last_sequence
    )
    rows = db.session.execute(
        select(ChatThread, ChatMessage)
        .join(ChatMessage, is_last_message)
        .options(joinedload(ChatThread.fleet), joinedload(ChatThread.agent))
        .where(ChatThread.status.in_([ThreadStatus.WAITING, ThreadStatus.ACTIVE]))
        .order_by(ChatThread.waiting_since.nulls_last(), ChatMessage.at.desc())
    )
    queue = Queue([], [], [])
    for thread, last_message in rows:
        section = {None: queue.waiting, agent.id: queue.own}.get(thread.agent_id, queue.others)
        section.append((thread, last_message))
    return queue


def summarize_account(fleet: Fleet) -> AccountSummary:
    active_cards = select(func.count()).where(
        Card.fleet_id == fleet.id, Card.status == CardStatus.ACTIVE
    )
    managers = select(User).where(User.fleet_id == fleet.id, User.role == Role.MANAGER, User.active)
    return AccountSummary(
        is_credit_low=is_credit_low(fleet),
        next_invoice=find_next_invoice_due(fleet),
        active_card_count=db.session.execute(active_cards).scalar_one(),
        managers=db.session.scalars(managers.order_by(User.sort_name)).all(),
    )
