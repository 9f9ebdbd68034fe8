"""`python -m netgallon_dev.storage prepare|remove`: a stack's database, Redis keys and files."""

import json
import shutil
import sys
from pathlib import Path

import click
import flask_migrate
import redis

from netgallon.app import create_app
from netgallon.config import Settings, load_settings
from netgallon_dev.database import (
    CONNECT_TIMEOUT_SECONDS,
    DevDatabase,
    PrerequisiteError,
    SeedStatus,
)
from netgallon_dev.region.prices import import_sample_prices
from netgallon_dev.seed.run import seed_database

# Read by dev/stack/stack.ts.
SAMPLE_START_FILE_NAME = "sample-start.json"


def connect_redis(settings: Settings) -> redis.Redis:
    client = redis.Redis.from_url(settings.redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        client.ping()
    except redis.RedisError as error:
        raise PrerequisiteError(
            f"Cannot connect to Redis. Start it or set REDIS_URL. {error}"
        ) from error
    return client


def remove_storage(settings: Settings) -> None:
    DevDatabase(settings.database_url).drop()
    client = connect_redis(settings)
    for key in client.scan_iter(match=f"{settings.redis_key_prefix}:*"):
        client.delete(key)
    if settings.data_dir.exists():
        shutil.rmtree(settings.data_dir)


@click.group()
def cli() -> None:
    """Manage the storage named by DATABASE_URL, REDIS_KEY_PREFIX and DATA_DIR."""


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Delete the existing data first.")
@click.option("--osm-file", type=click.Path(path_type=Path), help="An OpenStreetMap extract.")
def prepare_command(reset: bool, osm_file: Path | None) -> None:
    """Create and migrate the database, then seed it or refresh its sample prices."""
    settings = load_settings()
    connect_redis(settings)
    database = DevDatabase(settings.database_url)
    sample_start_file = settings.data_dir / SAMPLE_START_FILE_NAME
    is_seeded = database.get_seed_status() is SeedStatus.COMPLETE and sample_start_file.exists()
    needs_seed = reset or not is_seeded
    if needs_seed:
        print(f"Creating database {database.name}")
        remove_storage(settings)
        database.create()
        settings.data_dir.mkdir(parents=True)

    with create_app(settings).app_context():
        flask_migrate.upgrade()
        if needs_seed:
            context = seed_database(osm_file)
            lat, lng = context.sample_position
            sample_start = {
                "sampleStartAddress": context.sample_start_address,
                "samplePosition": {"lat": lat, "lng": lng},
            }
            sample_start_file.write_text(json.dumps(sample_start))
            database.set_seed_status(SeedStatus.COMPLETE)
        else:
            import_sample_prices()


@cli.command("remove")
def remove_command() -> None:
    """Drop the database and delete the Redis keys and the files."""
    remove_storage(load_settings())


if __name__ == "__main__":
    try:
        cli()
    except PrerequisiteError as error:
        sys.exit(str(error))
