import click
from flask import Blueprint

from netgallon.outbox import service

blueprint = Blueprint("outbox_commands", __name__, cli_group="outbox")
blueprint.cli.help = "Inspect and retry mail, pushes and card orders that could not be delivered."


@blueprint.cli.command("list-failed")
def list_failed_messages() -> None:
    """Print each message that is no longer retried, with its last error."""
    for message in service.list_failed_messages():
        click.echo(f"{message.created_at:%Y-%m-%d %H:%M}  {message.kind}  {message.last_error}")


@blueprint.cli.command("retry-failed")
def retry_failed_messages() -> None:
    """Queue every failed message again."""
    click.echo(f"Messages queued: {service.retry_failed_messages()}")
