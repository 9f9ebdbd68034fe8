import pytest

from tests.notifications.support import PushService
from tests.support.network import serve_wsgi_app


@pytest.fixture
def push_service(settings, monkeypatch):
    service = PushService()
    with serve_wsgi_app(service.app) as url:
        monkeypatch.setattr(settings, "push_host", url)
        yield service
