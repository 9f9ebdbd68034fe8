"""The production processes, started on a test's database."""

import os
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

from tests.support.network import find_free_port, wait_until
from tests.support.settings import build_environment

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_module(arguments, settings, log_file=None):
    """Run `python -m` with `arguments`, and kill it with its children on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        stderr=log_file,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_api(settings, log_file=None):
    """Run one gunicorn worker, and yield its URL and the gunicorn process."""
    address = f"127.0.0.1:{find_free_port()}"
    arguments = ["gunicorn", "-c", "python:netgallon.gunicorn_api", "-b", address, "-w", "1"]
    with run_module(arguments, settings, log_file) as process:
        wait_until(lambda: is_healthy(f"http://{address}"))
        yield f"http://{address}", process


@contextmanager
def run_worker(settings):
    """Run a Celery worker and the scheduler, and yield the worker."""
    celery = ["celery", "--quiet", "-A", "netgallon.worker"]
    with (
        run_module([*celery, "worker", "--concurrency", "1"], settings) as worker,
        run_module([*celery, "beat"], settings),
    ):
        yield worker


def is_healthy(api_url):
    try:
        return httpx.get(f"{api_url}/health", timeout=30).is_success
    except httpx.TransportError:
        return False
