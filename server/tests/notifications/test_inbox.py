from dataclasses import replace

from netgallon.accounts.models import Role
from netgallon.core.database import db
from netgallon.notifications.service import notify_driver, notify_user
from tests.notifications.support import CONTENT, send_to_managers


def list_items(client):
    return client.get("/notifications").json["items"]


def count_unread(client):
    return client.get("/notifications/unread-count").json["unreadCount"]


def test_newest_notification_is_first(driver, driver_client):
    for title in ["First", "Second"]:
        notify_user(driver.id, replace(CONTENT, title=title))
        db.session.commit()

    assert [item["title"] for item in list_items(driver_client)] == ["Second", "First"]


def test_driver_does_not_get_manager_notifications(fleet, manager, driver_client):
    send_to_managers(fleet)

    assert list_items(driver_client) == []


def test_demoted_manager_no_longer_sees_manager_notifications(fleet, manager, manager_client):
    send_to_managers(fleet)

    manager.role = Role.DRIVER

    assert list_items(manager_client) == []


def test_manager_who_holds_the_card_is_notified_once(fleet, manager, manager_client):
    send_to_managers(fleet)
    notify_driver(manager, CONTENT)

    assert count_unread(manager_client) == 1


def test_reading_one_notification_lowers_the_count(fleet, manager_client):
    send_to_managers(fleet)
    send_to_managers(fleet)

    manager_client.post(f"/notifications/{list_items(manager_client)[0]['id']}/read")

    assert count_unread(manager_client) == 1


def test_reading_all_affects_only_the_caller(fleet, driver, manager_client, driver_client):
    send_to_managers(fleet)
    notify_driver(driver, CONTENT)

    manager_client.post("/notifications/read")

    assert (count_unread(manager_client), count_unread(driver_client)) == (0, 1)


def test_another_users_notification_is_not_found(fleet, manager_client, driver_client):
    send_to_managers(fleet)

    response = driver_client.post(f"/notifications/{list_items(manager_client)[0]['id']}/read")

    assert response.status_code == 404
