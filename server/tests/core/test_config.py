import pytest

from netgallon.config import load_settings
from tests.support.settings import build_environment


@pytest.fixture(autouse=True)
def complete_environment(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["SECRET_KEY", "ISSUER_WEBHOOK_SECRET", "PROCESSOR_API_KEY"])
def test_missing_secret_stops_the_server_and_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "guessable")

    with pytest.raises(SystemExit, match="SECRET_KEY") as raised:
        load_settings()

    assert "guessable" not in str(raised.value)
