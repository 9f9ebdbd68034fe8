"""Roads, addresses, stations and sample prices."""

from netgallon_dev.seed.context import SeedContext


def seed_region(context: SeedContext) -> None:
    """Roads, addresses, stations and sample prices."""
