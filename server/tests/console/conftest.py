import pytest

from tests.chat.factories import create_agent
from tests.console.support import open_console


@pytest.fixture
def agent():
    return create_agent()


@pytest.fixture
def console(agent):
    return open_console(agent)
