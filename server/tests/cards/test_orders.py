import pytest
from sqlalchemy import func, select

from netgallon.cards.models import Card
from netgallon.core.database import db
from tests.cards.factories import (
    LIMITS,
    SHIPPING,
    load_card,
    post_card_event,
    post_order,
    post_replacement,
)
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_fleet, create_user
from tests.transactions.factories import create_purchase


def count_cards():
    return db.session.scalar(select(func.count(Card.id)))


def test_order_creates_an_ordered_card(manager_client, driver):
    response = post_order(manager_client, driverId=str(driver.id))

    assert (response.status_code, response.json["status"]) == (201, "ordered")
    assert response.json.items() >= LIMITS.items()
    assert response.json["order"].items() >= (SHIPPING | {"status": "requested"}).items()


def test_order_normalizes_a_pasted_address(manager_client):
    response = post_order(manager_client, shipAddress=" 1  Depot St \r\n\r\nAlder\u00a0Falls\n")

    assert response.json["order"]["shipAddress"] == "1 Depot St\nAlder Falls"


def test_order_requires_an_idempotency_key(manager_client):
    assert manager_client.post("/cards", json=LIMITS | SHIPPING).status_code == 400


def test_concurrent_orders_with_one_key_create_one_card(manager):
    first_client, second_client = create_client(manager), create_client(manager)

    first, second = run_concurrently(
        lambda: post_order(first_client, "key"), lambda: post_order(second_client, "key")
    )

    assert first.json["id"] == second.json["id"]
    assert count_cards() == 1


def test_key_reused_with_another_body_is_refused(manager_client):
    post_order(manager_client, "key")

    assert post_order(manager_client, "key", shipName="Other").status_code == 422


def test_concurrent_orders_for_one_driver_create_one_card(manager, driver):
    first_client, second_client = create_client(manager), create_client(manager)
    driver_id = str(driver.id)

    responses = run_concurrently(
        lambda: post_order(first_client, driverId=driver_id),
        lambda: post_order(second_client, driverId=driver_id),
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_order_refuses_an_ineligible_driver(fleet, manager_client, driver, card):
    users = [driver, create_user(fleet, active=False), create_user(create_fleet())]

    responses = [post_order(manager_client, driverId=str(user.id)) for user in users]

    assert [response.json["fields"]["driverId"] for response in responses] == [
        "Test Driver already has a card. Replace that card instead.",
        "Test Driver is deactivated. Choose another driver.",
        "We couldn't find that driver.",
    ]


def test_order_checks_the_limit_order(manager_client):
    assert post_order(manager_client, perTxnLimit="600").json["code"] == "limit_order"


def test_order_options_list_active_users_without_a_card(fleet, manager, manager_client, card):
    create_user(fleet, active=False)

    options = manager_client.get("/cards/order-options").json

    assert [user["id"] for user in options["drivers"]] == [str(manager.id)]
    assert options["dailyLimit"] == "800.00"


@pytest.mark.parametrize("reason", ["stolen", "lost"])
def test_missing_card_is_replaced_and_disabled_at_once(manager_client, card, reason):
    new_card = post_replacement(manager_client, card, reason).json

    old_card = manager_client.get(f"/cards/{card.id}").json
    assert (old_card["status"], old_card["state"]) == ("replaced", "replaced_disabled")
    assert (new_card["status"], old_card["replacedBy"]["id"]) == ("ordered", new_card["id"])
    for field in [*LIMITS, "driver"]:
        assert new_card[field] == old_card[field]


def test_damaged_card_works_until_its_replacement_is_activated(manager_client, card):
    new_card = load_card(post_replacement(manager_client, card, "damaged"))
    post_card_event(new_card, "delivered")
    assert card.can_purchase

    manager_client.post(f"/cards/{new_card.id}/activate")

    assert (card.can_purchase, new_card.can_purchase) == (False, True)


def test_manager_can_disable_a_damaged_card_early(manager_client, card):
    post_replacement(manager_client, card, "damaged")

    assert manager_client.post(f"/cards/{card.id}/disable").json["state"] == "replaced_disabled"


def test_disabled_card_stays_disabled_when_replaced_as_damaged(manager_client, card):
    manager_client.post(f"/cards/{card.id}/disable")

    post_replacement(manager_client, card, "damaged")

    assert not card.can_purchase


def test_spending_carries_over_to_the_replacement(manager_client, card):
    create_purchase(card, "180.00")

    usage = post_replacement(manager_client, card, "stolen").json["usage"]

    assert (usage["spentToday"], usage["leftToday"]) == ("180.00", "120.00")


def test_retried_replacement_returns_the_same_card(manager_client, card):
    first, second = (post_replacement(manager_client, card, "lost", "key") for _ in range(2))

    assert (first.json, count_cards()) == (second.json, 2)


def test_card_cannot_be_replaced_twice(manager_client, card):
    post_replacement(manager_client, card, "lost")

    assert post_replacement(manager_client, card, "lost").status_code == 409


def test_replacement_ships_to_the_previous_address_by_default(manager_client, ordered_card):
    post_card_event(ordered_card, "delivered")
    manager_client.post(f"/cards/{ordered_card.id}/activate")

    response = manager_client.post(
        f"/cards/{ordered_card.id}/replace",
        json={"reason": "stolen"},
        headers={"Idempotency-Key": "key"},
    )

    assert response.json["order"].items() >= SHIPPING.items()


def test_cancelling_an_order_frees_the_driver(manager_client, driver, ordered_card):
    response = manager_client.post(f"/cards/{ordered_card.id}/cancel")

    assert response.json["status"] == "cancelled"
    assert post_order(manager_client, driverId=str(driver.id)).status_code == 201


@pytest.mark.parametrize(
    ("reason", "expected_status"), [("damaged", "active"), ("stolen", "replaced")]
)
def test_cancelling_a_replacement_reinstates_only_a_working_card(
    manager_client, card, reason, expected_status
):
    new_card = load_card(post_replacement(manager_client, card, reason))

    manager_client.post(f"/cards/{new_card.id}/cancel")

    assert card.status == expected_status
