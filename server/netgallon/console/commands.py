import click
from flask import Blueprint

from netgallon.auth.passwords import validate_new_password
from netgallon.chat.models import Agent
from netgallon.console import agents
from netgallon.console.schemas import AgentCredentials, NewAgent
from netgallon.core.cli import report_input_errors

blueprint = Blueprint("agent_commands", __name__, cli_group="agents")
blueprint.cli.help = "Manage the support agents who sign in to the console."


def _check_password(_context: click.Context, _option: click.Parameter, password: str) -> str:
    """Refuse an invalid password here, because `report_input_errors` prints the input."""
    try:
        return validate_new_password(password)
    except ValueError as error:
        raise click.BadParameter(str(error)) from error


prompt_for_password = click.password_option(
    callback=_check_password, help="Prompted for when omitted."
)


@blueprint.cli.command("create")
@click.option("--name", required=True, help="Shown to fleet managers.")
@click.option("--email", required=True, help="The agent's sign-in address.")
@prompt_for_password
@report_input_errors()
def create_agent(**options: str) -> None:
    """Create an agent."""
    _print_agent(agents.create_agent(NewAgent.model_validate(options)))


@blueprint.cli.command("list")
def list_agents() -> None:
    """Print each agent's email, name and state."""
    for agent in agents.list_agents():
        _print_agent(agent)


@blueprint.cli.command("set-password")
@click.argument("email")
@prompt_for_password
@report_input_errors()
def set_password(**options: str) -> None:
    """Replace an agent's password. This signs the agent out, and reverses a deactivation."""
    _print_agent(agents.set_agent_password(AgentCredentials.model_validate(options)))


@blueprint.cli.command("deactivate")
@click.argument("email")
@report_input_errors()
def deactivate_agent(email: str) -> None:
    """End an agent's access and return their chats to the queue."""
    _print_agent(agents.deactivate_agent(email))


def _print_agent(agent: Agent) -> None:
    click.echo(f"{agent.email}  {agent.name}  {'active' if agent.active else 'deactivated'}")
