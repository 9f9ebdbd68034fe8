import uuid
from datetime import timedelta

import pytest
import time_machine

from netgallon.accounts.models import Fleet
from netgallon.cards.override_usage import release_override, use_override
from netgallon.cards.service import assign_driver_card
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.transactions.allowance import load_allowance
from netgallon.transactions.models import DeclineCode
from tests.cards.factories import get_history, list_notifications
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_card, create_user
from tests.transactions.factories import create_decline, create_purchase


def find_usable_override(card, now):
    return load_allowance(db.session.get(Fleet, card.fleet_id), card, now).override


def post_request(client, amount="80.00", note="Stuck at Corvin"):
    return client.post("/me/card/limit-overrides", json={"amount": amount, "note": note})


def list_ids(client, status):
    return [item["id"] for item in client.get(f"/limit-overrides?status={status}").json["items"]]


@pytest.fixture
def override_id(driver_client, card):
    create_decline(card)
    return post_request(driver_client).json["id"]


@pytest.fixture
def approve(manager_client, override_id):
    return lambda: manager_client.post(f"/limit-overrides/{override_id}/approve")


def test_limit_decline_permits_a_request(driver_client, card):
    assert not driver_client.get("/me/card").json["canRequestOverride"]

    create_decline(card)

    assert driver_client.get("/me/card").json["canRequestOverride"]


@pytest.mark.parametrize(
    ("code", "age_hours"), [(DeclineCode.CREDIT_UNAVAILABLE, 0), (DeclineCode.DAILY_LIMIT, 25)]
)
def test_request_needs_a_recent_limit_decline(driver_client, card, code, age_hours):
    create_decline(card, code, at=get_utc_now() - timedelta(hours=age_hours))

    assert post_request(driver_client).json["code"] == "no_limit_decline"


def test_request_needs_an_active_card(manager_client, driver_client, card):
    create_decline(card)
    manager_client.post(f"/cards/{card.id}/disable")

    assert post_request(driver_client).json["code"] == "invalid_card_state"


@pytest.mark.parametrize("amount", ["0", "-5", "10000.01", "1.005"])
def test_invalid_amount_is_refused(driver_client, card, amount):
    assert list(post_request(driver_client, amount).json["fields"]) == ["amount"]


def test_request_notifies_managers(manager, manager_client, override_id):
    [notice] = list_notifications(manager)

    assert (notice.event, notice.path) == ("limit_override", "limit-overrides")
    assert notice.title == "Test Driver asks for $80.00 extra"
    assert list_ids(manager_client, "requested") == [override_id]


def test_retried_request_is_stored_once(manager, driver_client, override_id):
    assert post_request(driver_client).json["id"] == override_id
    assert len(list_notifications(manager)) == 1


def test_second_request_is_refused_while_one_is_open(driver_client, card, override_id):
    create_decline(card)

    assert post_request(driver_client, "90.00").json["code"] == "override_open"


def test_unanswered_request_is_not_usable(card, override_id):
    assert find_usable_override(card, get_utc_now()) is None


def test_approval_tells_the_driver_and_enters_the_history(manager_client, driver, card, approve):
    approve()

    assert list_notifications(driver)[-1].title == "$80.00 extra approved"
    assert get_history(manager_client, card)[0] == (
        "override_approved",
        "Test Manager",
        ["$80.00 extra for one purchase"],
    )


def test_approval_lasts_24_hours(card, approve):
    approve()

    assert find_usable_override(card, get_utc_now() + timedelta(hours=23, minutes=50))
    assert not find_usable_override(card, get_utc_now() + timedelta(hours=24))


def test_approval_covers_one_purchase_unless_its_hold_is_released(card, approve):
    approve()
    transaction_id = uuid.uuid4()

    use_override(find_usable_override(card, get_utc_now()), transaction_id)
    assert not find_usable_override(card, get_utc_now())

    release_override(transaction_id)
    assert find_usable_override(card, get_utc_now())


def test_approval_does_not_pass_to_the_cards_next_driver(fleet, manager, driver, card, approve):
    approve()

    assign_driver_card(manager, driver, None)
    assign_driver_card(manager, create_user(fleet), card.id)

    assert not find_usable_override(card, get_utc_now())


def test_approval_above_available_credit_is_refused(fleet, approve):
    create_purchase(create_card(fleet), "9920.01")

    assert approve().json["code"] == "credit_unavailable"


def test_approval_for_a_disabled_card_is_refused(manager_client, card, approve):
    manager_client.post(f"/cards/{card.id}/disable")

    assert approve().json["code"] == "invalid_card_state"


def test_refusal_needs_a_new_decline_before_the_next_request(
    manager_client, driver, driver_client, card, override_id
):
    manager_client.post(f"/limit-overrides/{override_id}/refuse")
    assert list_notifications(driver)[-1].title == "$80.00 extra refused"
    assert post_request(driver_client).status_code == 409

    create_decline(card)

    assert post_request(driver_client).status_code == 201


def test_concurrent_decisions_have_one_winner(manager, driver, override_id):
    first_client, second_client = create_client(manager), create_client(manager)

    responses = run_concurrently(
        lambda: first_client.post(f"/limit-overrides/{override_id}/approve"),
        lambda: second_client.post(f"/limit-overrides/{override_id}/refuse"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_notifications(driver)) == 1


def test_unanswered_request_expires(manager_client, override_id, approve):
    with time_machine.travel(get_utc_now() + timedelta(hours=24)):
        assert approve().json["reason"] == "This request has expired."
        assert list_ids(manager_client, "requested") == []
        assert list_ids(manager_client, "closed") == [override_id]
