"""Error reporting for operator commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from netgallon.core.error_handlers import describe_field_error
from netgallon.core.errors import RefusalError


@contextmanager
def report_input_errors() -> Iterator[None]:
    """Exit with a message, not a traceback, when input is invalid or a service refuses."""
    try:
        yield
    except ValidationError as error:
        lines = [
            f"{to_snake(str(item['loc'][0]))}={item['input']!r}: {describe_field_error(item)}"
            for item in error.errors()
        ]
        raise click.ClickException("\n".join(lines)) from error
    except RefusalError as error:
        raise click.ClickException(str(error)) from error
