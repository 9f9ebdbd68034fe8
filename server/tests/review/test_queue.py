import pytest

from netgallon.accounts.models import Role
from netgallon.transactions.models import ReviewFlag
from tests.support.clients import create_client
from tests.support.factories import create_card, create_user
from tests.transactions.factories import create_purchase


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver)


@pytest.fixture
def flagged_purchase(card):
    return create_purchase(card, flags=[ReviewFlag.FUEL_NOT_ALLOWED])


def list_queue(client):
    return client.get("/flagged-purchases").json["items"]


def test_queue_holds_only_flagged_purchases(card, flagged_purchase, manager_client):
    create_purchase(card)

    ids = [item["transaction"]["id"] for item in list_queue(manager_client)]

    assert ids == [str(flagged_purchase.id)]


def test_each_flag_has_its_reason(flagged_purchase, manager_client):
    assert list_queue(manager_client)[0]["flags"] == [
        {"code": "fuel_not_allowed", "reason": "This fuel isn't allowed on the card."}
    ]


def test_queue_shows_that_the_card_was_disabled(card, flagged_purchase, manager_client):
    manager_client.post(f"/cards/{card.id}/disable")

    assert list_queue(manager_client)[0]["isCardEnabled"] is False


def test_reviewed_purchase_leaves_the_queue(flagged_purchase, manager_client):
    manager_client.post(f"/transactions/{flagged_purchase.id}/review")

    assert list_queue(manager_client) == []


def test_first_reviewer_is_kept(fleet, manager, flagged_purchase, manager_client):
    for client in [manager_client, create_client(create_user(fleet, Role.MANAGER))]:
        client.post(f"/transactions/{flagged_purchase.id}/review")

    assert flagged_purchase.reviewed_by_id == manager.id
