import os
from pathlib import Path

import flask_migrate
import pytest
from aiosmtpd.controller import Controller
from redis import Redis

from netgallon.accounts.models import Role
from netgallon.app import create_app
from netgallon.core.database import db
from tests.notifications.support import PushService
from tests.support.clients import ApiClient, create_client
from tests.support.databases import create_temporary_database, delete_all_rows
from tests.support.factories import create_fleet, create_user
from tests.support.mail import MailSink
from tests.support.network import find_free_port, serve_wsgi_app
from tests.support.settings import create_settings

pytest_plugins = ["tests.routing.fixtures"]


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database() as database_url:
        app = create_app(create_settings(database_url, tmp_path_factory.mktemp("data")))
        app.test_client_class = ApiClient
        app.config["PROPAGATE_EXCEPTIONS"] = True
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(autouse=True)
def app_context(app):
    """Give each test an application context, empty tables and no Redis keys."""
    with app.app_context():
        yield
        delete_all_rows()
        db.session.remove()
    settings = app.config["SETTINGS"]
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.keys(f"{settings.redis_key_prefix}:*"):
            redis.delete(key)


@pytest.fixture
def settings(app):
    """The live settings. Change one with monkeypatch.setattr."""
    return app.config["SETTINGS"]


@pytest.fixture
def fleet():
    return create_fleet()


@pytest.fixture
def manager(fleet):
    return create_user(fleet, Role.MANAGER)


@pytest.fixture
def driver(fleet):
    return create_user(fleet, Role.DRIVER)


@pytest.fixture
def anonymous_client():
    return create_client()


@pytest.fixture
def manager_client(manager):
    return create_client(manager)


@pytest.fixture
def driver_client(driver):
    return create_client(driver)


@pytest.fixture
def sent_mail(settings, monkeypatch):
    """The messages received by a real SMTP server that the application is pointed at."""
    sink = MailSink()
    controller = Controller(sink, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    controller.start()
    monkeypatch.setattr(settings, "smtp_port", controller.port)
    yield sink.messages
    controller.stop()


@pytest.fixture(scope="session")
def geodata_dir():
    directory = os.environ.get("GEODATA_DIR")
    if not directory or not Path(directory).is_dir():
        pytest.skip("GEODATA_DIR does not name a directory of real map data")
    return Path(directory)


@pytest.fixture
def push_service(settings, monkeypatch):
    service = PushService()
    with serve_wsgi_app(service.app) as url:
        monkeypatch.setattr(settings, "push_host", url)
        yield service
