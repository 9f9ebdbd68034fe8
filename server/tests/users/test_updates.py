import pytest
from sqlalchemy import func, select

from netgallon.accounts.models import Role, User
from netgallon.core.database import db
from netgallon.outbox.service import dispatch_due_messages
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_card, create_user
from tests.users.requests import add_user, build_user_body, update_user


def test_edit_is_saved(driver, manager_client):
    update_user(manager_client, driver, name="  Renamed   Driver ")

    assert driver.name == "Renamed Driver"


def test_card_is_assigned_to_a_new_user(fleet, manager_client):
    card_id = str(create_card(fleet).id)

    assert add_user(manager_client, cardId=card_id).json["cardId"] == card_id


def test_card_is_unassigned(fleet, driver, manager_client):
    card = create_card(fleet, driver)

    update_user(manager_client, driver, cardId=None)

    assert (card.driver_id, card.status) == (None, "active")


def test_card_taken_from_a_deactivated_driver_is_disabled(fleet, driver, manager_client):
    card = create_card(fleet, driver)

    update_user(manager_client, driver, active=False, cardId=None)

    assert (card.driver_id, card.status) == (None, "disabled")


def test_deactivated_users_next_request_is_refused(driver, driver_client, manager_client):
    update_user(manager_client, driver, active=False)

    assert driver_client.get("/me").status_code == 401


def test_reactivation_does_not_restore_old_sessions(driver, driver_client, manager_client):
    update_user(manager_client, driver, active=False)
    update_user(manager_client, driver, active=True)

    assert driver_client.get("/me").status_code == 401


def test_demoted_managers_next_request_is_forbidden(fleet, manager_client):
    other_manager = create_user(fleet, Role.MANAGER)
    other_client = create_client(other_manager)

    update_user(manager_client, other_manager, role="driver")

    assert other_client.get("/users").status_code == 403


@pytest.mark.parametrize("change", [{"active": False}, {"role": "driver"}])
def test_last_active_manager_is_kept(fleet, manager, manager_client, change):
    create_user(fleet, Role.MANAGER, active=False)

    assert update_user(manager_client, manager, **change).json["code"] == "last_manager"


def test_invited_manager_does_not_count_as_a_remaining_manager(manager, manager_client):
    add_user(manager_client, role="manager")

    assert update_user(manager_client, manager, active=False).json.get("code") == "last_manager"


def test_manager_deactivates_themselves_when_another_remains(fleet, manager, manager_client):
    create_user(fleet, Role.MANAGER)

    assert update_user(manager_client, manager, active=False).json["status"] == "deactivated"


def test_two_last_managers_deactivating_each_other_leave_one_active(fleet, manager):
    other_manager = create_user(fleet, Role.MANAGER)

    def prepare_deactivation(actor, target):
        client, url = create_client(actor), f"/users/{target.id}"
        body = build_user_body(target, active=False)
        return lambda: client.put(url, json=body)

    run_concurrently(
        prepare_deactivation(manager, other_manager), prepare_deactivation(other_manager, manager)
    )

    assert db.session.scalar(select(func.count()).where(User.active)) == 1


def test_new_email_signs_the_user_out(driver, driver_client, manager_client):
    update_user(manager_client, driver, email="corrected@example.com")

    assert driver_client.get("/me").status_code == 401


def test_new_email_gets_an_invite(driver, manager_client, sent_mail):
    update_user(manager_client, driver, email="corrected@example.com")
    dispatch_due_messages()

    assert [message["To"] for message in sent_mail] == ["corrected@example.com"]


def test_manager_stays_signed_in_after_changing_their_own_email(manager, manager_client):
    update_user(manager_client, manager, email="mine@example.com")

    assert manager_client.get("/me").json["email"] == "mine@example.com"


def test_refused_edit_changes_nothing(driver, manager, manager_client):
    response = update_user(manager_client, driver, name="Renamed", email=manager.email)

    assert (response.status_code, driver.name) == (409, "Test Driver")


def test_each_invalid_field_gets_a_message(manager_client):
    response = add_user(manager_client, name=" ", email="nobody")

    assert response.json["fields"] == {
        "name": "This is required.",
        "email": "Enter a valid email address.",
    }
