"""The sample fleets' cards."""

from netgallon_dev.seed.context import SeedContext


def seed_cards(context: SeedContext) -> None:
    """The sample fleets' cards."""
