import pytest

from netgallon.accounts.models import Role
from netgallon.outbox.service import dispatch_due_messages
from tests.notifications.support import register_phone, send_to_managers
from tests.support.mail import get_mail_part


def set_preference(client, event="card_status", **channels):
    return client.patch("/notification-preferences", json={"event": event, **channels})


def list_events(client):
    return [item["event"] for item in client.get("/notification-preferences").json["items"]]


@pytest.mark.parametrize("push", [True, False])
@pytest.mark.parametrize("email", [True, False])
def test_each_channel_follows_its_toggle(
    fleet, manager_client, push_service, sent_mail, push, email
):
    register_phone(manager_client)
    set_preference(manager_client, push=push, email=email)

    send_to_managers(fleet)
    dispatch_due_messages()

    assert (len(push_service.recipients), len(sent_mail)) == (push, email)


def test_toggle_affects_only_its_event(fleet, manager_client, sent_mail):
    set_preference(manager_client, "low_credit", email=False)

    send_to_managers(fleet)
    dispatch_due_messages()

    assert len(sent_mail) == 1


def test_omitted_channel_is_unchanged(manager_client):
    set_preference(manager_client, push=False)

    items = set_preference(manager_client, email=False).json["items"]

    assert {"event": "card_status", "push": False, "email": False} in items


def test_driver_has_only_card_events(driver_client):
    assert list_events(driver_client) == ["txn_declined", "card_status", "limit_override"]


def test_driver_cannot_subscribe_to_a_manager_event(driver_client):
    assert set_preference(driver_client, "low_credit", push=True).status_code == 403


def test_mail_has_a_text_part_and_escaped_html(fleet, manager, sent_mail):
    send_to_managers(fleet)
    dispatch_due_messages()

    assert "<b>Lee</b>" in get_mail_part(sent_mail[0], "plain")
    assert "&lt;b&gt;Lee&lt;/b&gt;" in get_mail_part(sent_mail[0], "html")


def test_manager_demoted_before_dispatch_gets_nothing(
    fleet, manager, manager_client, push_service, sent_mail
):
    register_phone(manager_client)
    send_to_managers(fleet)
    manager.role = Role.DRIVER

    dispatch_due_messages()

    assert (push_service.recipients, sent_mail) == ([], [])
