import click
from flask import Blueprint

from netgallon.operations.audit import run_audit

blueprint = Blueprint("operations_commands", __name__, cli_group=None)


@blueprint.cli.command("audit")
def print_audit() -> None:
    """Check that every balance, invoice and hold reconciles. Exit with 1 if any does not."""
    results = run_audit()
    for result in results:
        click.echo(f"{'FAILED' if result.discrepancies else 'ok':6}  {result.description}")
        for discrepancy in result.discrepancies:
            click.echo(f"        {discrepancy}")
    if discrepancy_count := sum(len(result.discrepancies) for result in results):
        raise click.ClickException(f"discrepancy_count={discrepancy_count}")
