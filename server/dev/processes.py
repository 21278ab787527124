"""Starts and stops the server's processes on loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from config.celery import celery_app

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timeout after {WAIT_TIMEOUT_SECONDS} s waiting for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def get_current_database_url() -> str:
    """Return DATABASE_URL with the name of the database in use, such as the test database."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@dataclass(frozen=True)
class Process:
    popen: subprocess.Popen[bytes]
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def wait_until(self, condition: Callable[[], object], description: str) -> None:
        wait_until(lambda: self.popen.poll() is not None or condition(), description)
        if self.popen.returncode is not None:
            raise RuntimeError(f"Process exited before {description}:\n{self.read_log()}")

    def wait_for_log(self, text: str) -> None:
        self.wait_until(lambda: text in self.read_log(), f"{text!r} in {self.log_path}")

    def kill(self) -> None:
        self.popen.kill()
        self.popen.wait()


class ProcessGroup:
    """Processes that share the caller's database and a private Redis port."""

    def __init__(self, data_directory: Path) -> None:
        self.data_directory = data_directory
        self.processes: list[Process] = []
        self.redis_port = find_free_port()
        self.redis_url = f"redis://127.0.0.1:{self.redis_port}/0"
        self.queue_name = connection.settings_dict["NAME"]
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "dev.settings",
            "DATABASE_URL": get_current_database_url(),
            "DEV_DATABASE_SUFFIX": "",
            "REDIS_URL": self.redis_url,
            "MEDIA_ROOT": str(data_directory / "files"),
            "PYTHONUNBUFFERED": "1",
            # Without cached bytecode, each process takes several times as long to start.
            "PYTHONDONTWRITEBYTECODE": "",
        }
        self.set_portal_url("")

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        for process in self.processes:
            process.kill()

    def set_portal_url(self, portal_url: str) -> None:
        self.environment.update(TICKET_PORTAL_URL=portal_url, CERTIFICATE_PORTAL_URL=portal_url)

    def start_process(self, arguments: list[str], port: int | None = None) -> Process:
        """Start a process and, if `port` is given, wait until it accepts connections."""
        log_path = self.data_directory / f"process-{len(self.processes)}.log"
        with log_path.open("wb") as log_file:
            popen = subprocess.Popen(
                arguments,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )
        process = Process(popen, log_path)
        self.processes.append(process)
        if port is not None:
            process.wait_until(lambda: is_port_open(port), f"port {port} to open")
        return process

    def start_module(self, *arguments: str, port: int | None = None) -> Process:
        return self.start_process([sys.executable, "-m", *arguments], port)

    def start_redis(self) -> Process:
        """Start Redis without persistence, so that a restart loses every queued task."""
        options = ["--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""]
        return self.start_process(["redis-server", *options], self.redis_port)

    def start_worker(self, concurrency: int = 1, log_level: str = "INFO") -> Process:
        return self.start_module(
            *["celery", "--app=config", "worker", "--without-gossip", "--without-mingle"],
            "--pool=threads",
            f"--concurrency={concurrency}",
            f"--hostname=worker-{len(self.processes)}",
            f"--loglevel={log_level}",
        )

    def start_beat(self) -> Process:
        schedule_path = self.data_directory / "beat-schedule"
        return self.start_module("celery", "--app=config", "beat", f"--schedule={schedule_path}")

    def start_web_server(self) -> int:
        """Start Daphne and return its port."""
        port = find_free_port()
        options = [f"--port={port}", "--verbosity=0"]
        self.start_module("daphne", *options, "config.asgi:application", port=port)
        return port

    def start_portal(self) -> str:
        """Start the fake portal, point later processes at it, and return its URL."""
        port = find_free_port()
        self.start_module("dev.fake_portal", f"--port={port}", port=port)
        portal_url = f"http://127.0.0.1:{port}"
        self.set_portal_url(portal_url)
        return portal_url

    def send_task(self, task_name: str, *task_arguments: int) -> None:
        with celery_app.connection_for_write(self.redis_url) as broker_connection:
            celery_app.send_task(
                task_name, task_arguments, connection=broker_connection, queue=self.queue_name
            )
