import pytest


@pytest.fixture
def import_file(app):
    """Run `netgallon import COMMAND PATH *OPTIONS`, and return the result."""

    def invoke_command(command, path, *options):
        arguments = ["import", command, str(path), *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return invoke_command


@pytest.fixture
def import_text(import_file, tmp_path):
    """Save text as a CSV file and import it."""

    def save_and_import(command, content, *options):
        path = tmp_path / f"{command}.csv"
        path.write_bytes(content.encode())
        return import_file(command, path, *options)

    return save_and_import
