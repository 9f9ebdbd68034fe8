"""The Celery entry point of the worker and the scheduler."""

from celery.signals import setup_logging, worker_process_init

from netgallon.app import create_app
from netgallon.config import load_settings
from netgallon.core.database import db
from netgallon.core.jobs import create_celery
from netgallon.core.logs import configure_json_logs

settings = load_settings()
flask_app = create_app(settings)
celery = create_celery(flask_app, settings)


@setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_json_logs()


@worker_process_init.connect
def discard_inherited_connections(**_: object) -> None:
    """Keep a forked worker from sharing its parent's database connections."""
    with flask_app.app_context():
        db.engine.dispose(close=False)
