import click
from flask import Blueprint

from netgallon.routing import tiles
from netgallon.routing.tile_builder import TileBuildError

blueprint = Blueprint("routing_commands", __name__, cli_group="routing")
blueprint.cli.help = "List and remove the extracts of the road network."


@blueprint.cli.command("list-extracts")
def list_extracts() -> None:
    """List the OpenStreetMap extracts in the road network, oldest import first."""
    for path in tiles.list_extract_paths():
        click.echo(path.name)


@blueprint.cli.command("remove-extract")
@click.argument("extract_name")
def remove_extract(extract_name: str) -> None:
    """Rebuild the road network without EXTRACT_NAME. Stations and addresses are kept."""
    try:
        tiles.remove_extract(extract_name)
    except TileBuildError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Removed the roads of {extract_name}.")
