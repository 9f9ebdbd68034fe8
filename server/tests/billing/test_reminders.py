from datetime import date, datetime

import pytest
import time_machine

from netgallon.billing.tasks import send_due_reminders
from tests.billing.factories import create_invoice
from tests.billing.support import list_notifications
from tests.support.factories import create_card, create_fleet, save_row


@pytest.fixture
def invoice(card, manager):
    return create_invoice(card, due_date=date(2026, 3, 31))


def send_reminders_at(*time_texts):
    for time_text in time_texts:
        with time_machine.travel(datetime.fromisoformat(time_text), tick=False):
            send_due_reminders()
    return [notification.body for notification in list_notifications("invoice_due")]


def test_one_reminder_is_sent_three_days_before_the_due_date(invoice):
    assert send_reminders_at("2026-03-28T04:59Z") == []
    assert send_reminders_at("2026-03-28T05:00Z", "2026-04-01T04:59Z") == [
        "$500.00 is due Mar 31, 2026."
    ]


def test_one_notice_is_sent_when_the_invoice_becomes_overdue(invoice):
    assert send_reminders_at("2026-03-30T12:00Z", "2026-04-01T05:00Z", "2026-04-02T05:00Z") == [
        "$500.00 is due Mar 31, 2026.",
        "$500.00 was due Mar 31, 2026.",
    ]


def test_run_after_downtime_sends_only_the_overdue_notice(invoice):
    assert send_reminders_at("2026-04-20T12:00Z") == ["$500.00 was due Mar 31, 2026."]


@pytest.mark.parametrize("column", ["paid", "pending"])
def test_covered_invoice_gets_no_reminder(invoice, column):
    setattr(invoice, column, invoice.amount)

    assert send_reminders_at("2026-03-30T12:00Z", "2026-04-02T12:00Z") == []


def test_one_fleets_failure_does_not_stop_the_other_reminders(card, manager):
    broken_fleet = create_fleet()
    create_invoice(create_card(broken_fleet), due_date=date(2026, 3, 30))
    create_invoice(card, due_date=date(2026, 3, 31))
    broken_fleet.time_zone = "Invalid/Zone"
    save_row(broken_fleet)

    assert send_reminders_at("2026-03-30T12:00Z") == ["$500.00 is due Mar 31, 2026."]
