"""The sample fleets, the test logins and the drivers who have no login."""

from pathlib import Path

from netgallon.accounts.models import Fleet, Role, User
from netgallon_dev.accounts import Account, load_accounts
from netgallon_dev.factories import add_fleet, add_user
from netgallon_dev.seed.context import SeedContext

HISTORY_DAYS = 400
MAIN_FLEET_DRIVER_NAMES = (
    "Aisha Bennett",
    "Tom Kowalski",
    "Mei Chen",
    "Marcus Hale",
    "Rosa Delgado",
    "Eli Thornton",
    "Grace Nakamura",
    "Bartholomew Featherstonehaugh",
)
SECOND_FLEET_DRIVER_NAMES = ("Noah Fischer", "Imani Brooks")


def seed_accounts(osm_file: Path | None) -> SeedContext:
    accounts = load_accounts()
    main_fleet = _add_managed_fleet(accounts["manager"], 50_000, HISTORY_DAYS)
    second_fleet = _add_managed_fleet(accounts["otherFleetManager"], 10_000, HISTORY_DAYS)
    empty_fleet = _add_managed_fleet(accounts["emptyFleetManager"], 5_000, age_days=0)

    _add_login(accounts["otherFleetManager"], second_fleet)
    _add_login(accounts["emptyFleetManager"], empty_fleet)
    _add_login(accounts["noFleetUser"], fleet=None)
    return SeedContext(
        main_fleet=main_fleet,
        second_fleet=second_fleet,
        manager=_add_login(accounts["manager"], main_fleet),
        drivers=[
            _add_login(accounts["driver"], main_fleet),
            _add_login(accounts["secondDriver"], main_fleet),
            *(_add_driver(name, main_fleet) for name in MAIN_FLEET_DRIVER_NAMES),
        ],
        second_fleet_drivers=[
            _add_driver(name, second_fleet) for name in SECOND_FLEET_DRIVER_NAMES
        ],
        agent_account=accounts["agent"],
        osm_file=osm_file,
    )


def _add_managed_fleet(manager: Account, credit_limit: int, age_days: int) -> Fleet:
    if manager.fleet is None:
        raise ValueError(f"account id={manager.id} has no fleet")
    return add_fleet(manager.fleet, credit_limit, billing_email=manager.email, age_days=age_days)


def _add_login(account: Account, fleet: Fleet | None) -> User:
    return add_user(fleet, account.name, account.email, Role(account.role), account.password)


def _add_driver(name: str, fleet: Fleet) -> User:
    return add_user(fleet, name, f"{name.lower().replace(' ', '.')}@example.com", Role.DRIVER)
