"""What the seed modules share."""

from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from random import Random

from netgallon.accounts.models import Fleet, User
from netgallon.core.clock import get_utc_now
from netgallon_dev.accounts import Account

RANDOM_SEED = 1


@dataclass
class SeedContext:
    main_fleet: Fleet
    second_fleet: Fleet
    manager: User
    # The main fleet's drivers. The first two have a test login.
    drivers: list[User]
    second_fleet_drivers: list[User]
    agent_account: Account
    osm_file: Path | None
    now: datetime = field(default_factory=get_utc_now)
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    # Set by `seed_region`: text that the geocoder finds, and its (lat, lng).
    sample_start_address: str = ""
    sample_position: tuple[float, float] = (0.0, 0.0)
