"""Runs the seed modules in dependency order."""

from pathlib import Path

from sqlalchemy import delete

from netgallon.core.database import db
from netgallon.outbox.models import OutboxMessage
from netgallon_dev.seed.accounts import seed_accounts
from netgallon_dev.seed.billing import seed_billing
from netgallon_dev.seed.cards import seed_cards
from netgallon_dev.seed.chat import seed_chat
from netgallon_dev.seed.context import SeedContext
from netgallon_dev.seed.purchases import seed_purchases
from netgallon_dev.seed.region import seed_region

FEATURE_SEEDS = (seed_region, seed_cards, seed_purchases, seed_billing, seed_chat)


def seed_database(osm_file: Path | None) -> SeedContext:
    context = seed_accounts(osm_file)
    db.session.commit()
    for seed_feature in FEATURE_SEEDS:
        print(f"Seeding {seed_feature.__name__.removeprefix('seed_')}")
        seed_feature(context)
        db.session.commit()
    # Sample history must not be delivered as new mail and pushes.
    db.session.execute(delete(OutboxMessage))
    db.session.commit()
    return context
