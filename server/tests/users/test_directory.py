from tests.support.factories import create_card, create_fleet, create_user


def list_names(client, **query):
    return [user["name"] for user in client.get("/users", query_string=query).json["items"]]


def test_users_are_sorted_by_name_ignoring_case(fleet, manager_client):
    for name in ["Zed", "amy"]:
        create_user(fleet, name=name)

    assert list_names(manager_client) == ["amy", "Test Manager", "Zed"]


def test_other_fleets_users_are_not_listed(manager_client):
    create_user(create_fleet(), name="Outsider")

    assert list_names(manager_client) == ["Test Manager"]


def test_search_treats_wildcards_as_text(fleet, manager_client):
    create_user(fleet, name="100% Diesel")

    assert list_names(manager_client, search="%") == ["100% Diesel"]


def test_role_filter(driver, manager_client):
    assert list_names(manager_client, role="driver") == ["Test Driver"]


def test_user_has_the_assigned_cards_digits(fleet, driver, manager_client):
    create_card(fleet, driver, last4="7710")

    assert manager_client.get(f"/users/{driver.id}").json["cardLast4"] == "7710"
