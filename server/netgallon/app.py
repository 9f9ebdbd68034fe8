"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_mail import Mail
from flask_migrate import Migrate
from geoalchemy2 import alembic_helpers
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from netgallon.auth.access import authorize_request
from netgallon.config import Settings, load_settings
from netgallon.core.database import close_session, db
from netgallon.core.error_handlers import register_error_handlers
from netgallon.core.logs import register_request_logging
from netgallon.core.rate_limits import limiter
from netgallon.features import register_features

MAX_BODY_BYTES = 64 * 1024
REDIS_TIMEOUT_SECONDS = 0.25
DATABASE_TIMEOUT_SECONDS = 5


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    app = create_api()
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    register_request_logging(app)
    app.before_request(authorize_request)
    app.after_request(_add_security_headers)
    register_error_handlers(app)
    _configure_database(app, settings)
    _configure_rate_limits(app, settings)
    Mail(app)
    return app


def create_api() -> APIFlask:
    """Create an application with every route and no connection to any service."""
    app = APIFlask(
        "netgallon",
        title="Netgallon API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
    )
    register_features(app)
    return app


def _configure_database(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "pool_timeout": DATABASE_TIMEOUT_SECONDS,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_TIMEOUT_SECONDS,
                # PostGIS's cost estimates would make a 50 mi search pay for JIT compilation and
                # for the start of a parallel worker, each of which takes longer than it saves.
                "options": "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0",
            },
        },
    )
    db.init_app(app)
    # Teardown functions run in reverse order, so this one precedes Flask-SQLAlchemy's.
    app.teardown_appcontext(close_session)
    Migrate(
        app,
        db,
        directory=str(Path(__file__).parent / "migrations"),
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
        render_as_batch=False,
    )


def _configure_rate_limits(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
