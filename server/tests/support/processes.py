"""Starts the server's real processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "server"
TIMEOUT_SECONDS = 60
API_ARGUMENTS = ["--factory", "coldtrail_server.main:create_server_app"]


def wait_until(get_value):
    """Polls `get_value` and returns its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return value


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def get_environment(settings):
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "JOB_POLL_SECONDS": "0.2",
        "CELERY_BROKER_URL": "",
        "SMTP_HOST": "",
    }


@contextmanager
def run_python(arguments, environment, **popen_options):
    """Yields the process, and kills it on exit."""
    with subprocess.Popen(
        [sys.executable, *map(str, arguments)],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        **popen_options,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


def migrate_database(settings):
    """Runs `coldtrail migrate`. In this process, Kombu would keep its connection open."""
    executable = Path(sys.executable).with_name("coldtrail")
    environment = os.environ | get_environment(settings)
    subprocess.run([executable, "migrate"], cwd=SERVER_DIRECTORY, env=environment, check=True)


@contextmanager
def run_uvicorn(app_arguments, environment, **popen_options):
    """Yields the process and its base URL once it listens."""
    port = find_free_port()
    arguments = ["-m", "uvicorn", *app_arguments, "--port", port, "--log-level", "warning"]
    arguments += ["--timeout-keep-alive", 75]
    with run_python(arguments, environment, **popen_options) as process:
        wait_until(lambda: is_listening(port))
        yield process, f"http://127.0.0.1:{port}"
