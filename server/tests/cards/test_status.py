from tests.cards.factories import (
    get_history,
    list_notifications,
    load_card,
    post_card_event,
    post_replacement,
)
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_user


def test_disabling_a_card_changes_its_status(manager_client, card):
    response = manager_client.post(f"/cards/{card.id}/disable")

    assert response.json["status"] == "disabled"
    assert card.disabled_at is not None
    assert get_history(manager_client, card) == [("disabled", "Test Manager", [])]


def test_disabling_notifies_managers_and_only_the_cards_driver(
    fleet, manager, manager_client, driver, card
):
    other_driver = create_user(fleet)

    manager_client.post(f"/cards/{card.id}/disable")

    [manager_notice], [driver_notice] = list_notifications(manager), list_notifications(driver)
    assert (manager_notice.event, manager_notice.path) == ("card_status", f"cards/{card.id}")
    assert driver_notice.body == "Your card ending in 4821 was disabled by Test Manager."
    assert list_notifications(other_driver) == []


def test_concurrent_disabling_notifies_once(manager, driver, card):
    clients, path = [create_client(manager), create_client(manager)], f"/cards/{card.id}/disable"

    responses = run_concurrently(lambda: clients[0].post(path), lambda: clients[1].post(path))

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_notifications(driver)) == 1


def test_enabling_restores_a_disabled_card(manager_client, card):
    manager_client.post(f"/cards/{card.id}/disable")

    response = manager_client.post(f"/cards/{card.id}/enable")

    assert (response.json["status"], response.json["disabledAt"]) == ("active", None)


def test_activation_is_refused_before_delivery(manager_client, ordered_card):
    response = manager_client.post(f"/cards/{ordered_card.id}/activate")

    assert response.status_code == 409
    assert (
        response.json["reason"] == "This card hasn't been delivered yet, so it can't be activated."
    )


def test_driver_activates_their_delivered_card(driver_client, ordered_card):
    post_card_event(ordered_card, "delivered")

    response = driver_client.post(f"/cards/{ordered_card.id}/activate")

    assert response.json["status"] == "active"
    assert ordered_card.activated_at is not None


def test_activation_reveals_no_other_card(manager_client, driver_client, card):
    new_card = load_card(post_replacement(manager_client, card, "lost"))
    post_card_event(new_card, "delivered")

    response = driver_client.post(f"/cards/{new_card.id}/activate")

    assert response.status_code == 200
    assert str(card.id) not in response.text


def test_driver_cannot_activate_another_drivers_card(fleet, ordered_card):
    post_card_event(ordered_card, "delivered")

    response = create_client(create_user(fleet)).post(f"/cards/{ordered_card.id}/activate")

    assert response.status_code == 404


def test_activation_does_not_undo_a_managers_disabling(manager_client, driver_client, card):
    manager_client.post(f"/cards/{card.id}/disable")

    response = driver_client.post(f"/cards/{card.id}/activate")

    assert response.status_code == 409
    assert card.status == "disabled"
