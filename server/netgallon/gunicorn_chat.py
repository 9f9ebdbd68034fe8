"""Configuration of the chat server: gunicorn -c python:netgallon.gunicorn_chat."""

wsgi_app = "netgallon.wsgi_chat:app"
bind = "127.0.0.1:8002"
worker_class = "gevent"
workers = 1
worker_connections = 2000
# gevent must patch the standard library before the application imports Redis and psycopg.
preload_app = False
# A socket never finishes by itself, and its client reconnects.
graceful_timeout = 2
