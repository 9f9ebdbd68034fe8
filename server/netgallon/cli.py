"""The `netgallon` command: Flask's CLI with this application's migration and operator commands."""

from flask.cli import FlaskGroup

from netgallon.app import create_app

main = FlaskGroup(
    create_app=create_app,
    add_default_commands=False,
    add_version_option=False,
    load_dotenv=False,
    help="Operator commands of the Netgallon server.",
)
