from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.outbox import service
from netgallon.outbox.models import OutboxMessage, OutboxStatus
from netgallon.outbox.service import PermanentDeliveryError, dispatch_due_messages, enqueue_message
from netgallon.outbox.tasks import delete_delivered_messages
from tests.support.clients import run_concurrently


@pytest.fixture
def handler():
    mock = Mock()

    @service.register_handler("test")
    def deliver_number(number: int):
        mock(number)

    return mock


@pytest.fixture
def clock():
    with time_machine.travel(get_utc_now(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def message(handler, clock):
    enqueue_message("test", number=1)
    db.session.commit()
    return db.session.scalar(select(OutboxMessage))


def test_message_is_delivered_once(handler, message):
    dispatch_due_messages()
    dispatch_due_messages()

    handler.assert_called_once_with(1)


def test_message_of_a_rolled_back_transaction_is_not_delivered(handler):
    enqueue_message("test", number=1)
    db.session.rollback()

    dispatch_due_messages()

    handler.assert_not_called()


def test_concurrent_workers_deliver_each_message_once(app, handler):
    for number in range(20):
        enqueue_message("test", number=number)

    def dispatch_in_worker():
        with app.app_context():
            dispatch_due_messages()

    run_concurrently(dispatch_in_worker, dispatch_in_worker, dispatch_in_worker)

    assert sorted(call.args[0] for call in handler.call_args_list) == list(range(20))


def test_retry_delay_doubles(handler, message, clock):
    handler.side_effect = OSError
    delays = []

    for _ in range(3):
        dispatch_due_messages()
        delays.append((message.next_attempt_at - get_utc_now()).total_seconds())
        clock.move_to(message.next_attempt_at)

    assert delays == [5, 10, 20]


def test_message_of_a_killed_worker_is_delivered_after_its_lease(handler, message, clock):
    handler.side_effect = [KeyboardInterrupt, None]
    with pytest.raises(KeyboardInterrupt):
        dispatch_due_messages()

    clock.shift(service.LEASE_DURATION)
    dispatch_due_messages()

    assert message.status is OutboxStatus.DONE


def test_permanent_error_is_not_retried(handler, message):
    handler.side_effect = PermanentDeliveryError

    dispatch_due_messages()

    assert message.status is OutboxStatus.FAILED


def test_retries_end_at_the_attempt_limit(handler, message):
    handler.side_effect = OSError
    message.attempt_count = service.MAX_ATTEMPT_COUNT - 1

    dispatch_due_messages()

    assert message.status is OutboxStatus.FAILED


def test_operator_lists_a_failed_message(app, handler, message):
    handler.side_effect = PermanentDeliveryError("mailbox is unknown")
    dispatch_due_messages()

    result = app.test_cli_runner().invoke(args=["outbox", "list-failed"])

    assert "mailbox is unknown" in result.output


def test_operator_retries_a_failed_message(app, handler, message):
    handler.side_effect = [PermanentDeliveryError, None]
    dispatch_due_messages()

    app.test_cli_runner().invoke(args=["outbox", "retry-failed"])
    dispatch_due_messages()

    assert message.status is OutboxStatus.DONE


def test_cleanup_keeps_undelivered_messages(message, clock):
    dispatch_due_messages()
    enqueue_message("test", number=2)
    db.session.commit()
    clock.shift(timedelta(days=31))

    delete_delivered_messages()

    assert db.session.scalars(select(OutboxMessage.payload)).all() == [{"number": 2}]
