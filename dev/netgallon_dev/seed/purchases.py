"""A year of sample purchases."""

from netgallon_dev.seed.context import SeedContext


def seed_purchases(context: SeedContext) -> None:
    """A year of sample purchases."""
