"""Configuration of the HTTP server: gunicorn -c python:netgallon.gunicorn_api."""

import os

wsgi_app = "netgallon.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Each thread holds at most one database connection: keep this within DATABASE_POOL_SIZE.
threads = 8
# Longer than the idle timeout of common load balancers, so that they close a connection first.
keepalive = 75
graceful_timeout = 20
