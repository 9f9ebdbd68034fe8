"""The support agent and a sample conversation."""

from netgallon_dev.seed.context import SeedContext


def seed_chat(context: SeedContext) -> None:
    """The support agent and a sample conversation."""
