"""Sample payment methods, invoices and payments."""

from netgallon_dev.seed.context import SeedContext


def seed_billing(context: SeedContext) -> None:
    """Sample payment methods, invoices and payments."""
