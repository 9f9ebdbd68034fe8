import pytest

from netgallon.cards.models import CardStatus
from netgallon.cards.service import assign_driver_card
from netgallon.core.errors import InvalidFieldError
from tests.cards.factories import get_history, post_replacement
from tests.support.factories import create_card, create_fleet, create_user


def test_assigning_another_card_releases_the_old_one(fleet, manager, manager_client, driver, card):
    spare_card = create_card(fleet)

    assign_driver_card(manager, driver, spare_card.id)

    assert get_history(manager_client, spare_card) == [
        ("driver_changed", "Test Manager", ["Unassigned → Test Driver"])
    ]
    assert (card.driver_id, spare_card.driver_id) == (None, driver.id)


def test_assigning_the_same_card_records_nothing(manager, manager_client, driver, card):
    assign_driver_card(manager, driver, card.id)

    assert get_history(manager_client, card) == []


@pytest.mark.parametrize(
    "create_target",
    [
        lambda fleet: create_card(fleet, create_user(fleet)),
        lambda fleet: create_card(fleet, status=CardStatus.CANCELLED),
        lambda _: create_card(create_fleet()),
    ],
    ids=["held", "cancelled", "other_fleet"],
)
def test_unassignable_card_is_refused_on_card_id(fleet, manager, driver, card, create_target):
    with pytest.raises(InvalidFieldError) as error:
        assign_driver_card(manager, driver, create_target(fleet).id)

    assert list(error.value.fields) == ["cardId"]
    assert card.driver_id == driver.id


def test_removing_a_replacement_disables_the_damaged_card(manager, manager_client, driver, card):
    post_replacement(manager_client, card, "damaged")

    assign_driver_card(manager, driver, None)

    assert not card.can_purchase
