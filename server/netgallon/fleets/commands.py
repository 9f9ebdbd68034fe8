import uuid

import click
from flask import Blueprint

from netgallon.accounts.models import Fleet
from netgallon.core.cli import report_input_errors
from netgallon.core.database import db
from netgallon.core.money import format_money
from netgallon.fleets import ledger, service
from netgallon.fleets.schemas import CreditLimitChange, NewFleet

blueprint = Blueprint("fleet_commands", __name__, cli_group="fleets")
blueprint.cli.help = "Create fleets and set their credit."


@blueprint.cli.command("create")
@click.option("--name", required=True, help="The company's display name.")
@click.option("--billing-email", required=True, help="The billing contact's address.")
@click.option("--time-zone", required=True, help="An IANA name, such as America/Chicago.")
@click.option("--credit-limit", required=True, help="In dollars.")
@click.option("--payment-terms-days", default=15, show_default=True, help="From issue to due date.")
@click.option("--manager-name", required=True, help="The first manager's name.")
@click.option("--manager-email", required=True, help="Receives the invite.")
@report_input_errors()
def create_fleet(**options: object) -> None:
    """Create a fleet and mail an invite to its first manager."""
    details = NewFleet.model_validate(options)
    _print_fleet(service.create_fleet(details))
    click.echo(f"An invite to {details.manager_email} is queued.")


@blueprint.cli.command("list")
def list_fleets() -> None:
    """Print each fleet's id, name, balance and credit limit."""
    for fleet in service.list_fleets():
        _print_fleet(fleet)


@blueprint.cli.command("set-credit-limit")
@click.argument("fleet_id", type=click.UUID)
@click.argument("credit_limit")
@report_input_errors()
def set_credit_limit(fleet_id: uuid.UUID, credit_limit: str) -> None:
    """Set a fleet's credit limit, in dollars."""
    change = CreditLimitChange.model_validate({"credit_limit": credit_limit})
    if db.session.get(Fleet, fleet_id) is None:
        raise click.ClickException(f"No fleet has fleet_id={fleet_id}")
    _print_fleet(ledger.set_credit_limit(fleet_id, change.credit_limit))


def _print_fleet(fleet: Fleet) -> None:
    balance, credit_limit = format_money(fleet.balance), format_money(fleet.credit_limit)
    click.echo(f"{fleet.id}  {fleet.name}  balance {balance}  credit limit {credit_limit}")
