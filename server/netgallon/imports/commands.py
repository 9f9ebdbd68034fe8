"""The `netgallon import` commands."""

import sys
from collections.abc import Callable
from datetime import datetime
from functools import partial
from pathlib import Path

import click
from flask import Blueprint
from tqdm import tqdm

from netgallon.imports.errors import ImportFileError, RowError
from netgallon.imports.osm import import_osm_extract
from netgallon.imports.places import import_addresses, import_cities, import_zip_codes
from netgallon.imports.prices import import_prices
from netgallon.imports.report import ImportReport, Summary
from netgallon.imports.station_list import import_station_list
from netgallon.imports.timestamps import DateOrder, parse_timestamp
from netgallon.routing.tile_builder import TileBuildError

blueprint = Blueprint("imports", __name__, cli_group="import")
blueprint.cli.help = "Import map data, stations and prices."

file_argument = click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))


def _run_import(import_file: Callable[[Path, ImportReport], Summary], path: Path) -> None:
    """Run an import with a progress bar on a terminal, then print its summary."""
    with tqdm(unit=" records", unit_scale=True, leave=False, disable=None) as progress_bar:
        report = ImportReport(
            on_rejection=lambda row_number, cause: tqdm.write(
                f"Row {row_number} rejected: {cause}", file=sys.stderr
            ),
            on_record=progress_bar.update,
            on_stage=progress_bar.set_description,
        )
        try:
            summary = import_file(path, report)
        except (ImportFileError, TileBuildError) as error:
            raise click.ClickException(f"{error}. Nothing was imported.") from error
    click.echo(f"Imported {path.name}")
    label_width = max(map(len, summary))
    for label, count in summary.items():
        click.echo(f"  {label:<{label_width}}  {count:>9,}")
    if report.unread_headers:
        click.echo(f"Columns not read: {', '.join(report.unread_headers)}")


@blueprint.cli.command("osm")
@file_argument
@click.option(
    "--accepts",
    type=click.Choice(["all", "none"]),
    required=True,
    help="Which of its stations take the card. The network's station list overrides this.",
)
def run_osm_import(path: Path, accepts: str) -> None:
    """Import the roads, addresses, towns and stations of an OpenStreetMap extract."""
    _run_import(partial(import_osm_extract, accepts=accepts == "all"), path)


@blueprint.cli.command("addresses")
@file_argument
def run_address_import(path: Path) -> None:
    """Import house addresses, such as an OpenAddresses file."""
    _run_import(import_addresses, path)


@blueprint.cli.command("cities")
@file_argument
def run_city_import(path: Path) -> None:
    """Import cities and towns, such as the Census Bureau's place gazetteer."""
    _run_import(import_cities, path)


@blueprint.cli.command("zip-codes")
@file_argument
def run_zip_code_import(path: Path) -> None:
    """Import ZIP codes, such as the GeoNames list."""
    _run_import(import_zip_codes, path)


@blueprint.cli.command("stations")
@file_argument
@click.option(
    "--complete",
    "is_complete",
    is_flag=True,
    help="The file is the whole network: every other station stops accepting the card.",
)
def run_station_import(path: Path, is_complete: bool) -> None:
    """Import the card network's station list."""
    _run_import(partial(import_station_list, is_complete=is_complete), path)


@blueprint.cli.command("prices")
@file_argument
@click.option(
    "--observed-at",
    "observed_at_text",
    metavar="TIME",
    help="The time of the rows that have no date, such as '2027-01-31 06:00'.",
)
@click.option(
    "--date-order",
    type=click.Choice([order.value for order in DateOrder]),
    help="Whether 01/02/2027 is January 2 (mdy) or February 1 (dmy).",
)
def run_price_import(path: Path, observed_at_text: str | None, date_order: str | None) -> None:
    """Import a price sheet that has one row per fuel or one column per fuel."""
    order = DateOrder(date_order) if date_order else None
    observed_at = _parse_time_option(observed_at_text, order) if observed_at_text else None
    _run_import(partial(import_prices, observed_at=observed_at, date_order=order), path)


def _parse_time_option(text: str, date_order: DateOrder | None) -> datetime:
    try:
        return parse_timestamp(text, date_order)
    except (ImportFileError, RowError) as error:
        raise click.BadParameter(str(error), param_hint="--observed-at") from error
