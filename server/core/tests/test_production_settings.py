import os
import secrets
import shutil
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings

from config.celery import celery_app

REQUIRED_VARIABLES = {
    "DJANGO_SECRET_KEY": secrets.token_urlsafe(50),
    "LICENCE_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "ALLOWED_HOSTS": "localhost",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
}


@pytest.fixture(scope="module")
def run_in_release(tmp_path_factory):
    """Runs Python in a copy of the server that has no development tools or tests."""
    release_directory = shutil.copytree(
        settings.BASE_DIR,
        tmp_path_factory.mktemp("release") / "server",
        ignore=shutil.ignore_patterns(".*", "bench", "dev", "tests", "var"),
    )

    def run_python(arguments, environment):
        return subprocess.run(
            [sys.executable, *arguments],
            cwd=release_directory,
            env=environment,
            capture_output=True,
            text=True,
        )

    return run_python


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_default_settings_refuse_to_start_without_variable(variable_name, run_in_release):
    environment = {**REQUIRED_VARIABLES}
    del environment[variable_name]

    result = run_in_release(["-c", "import config.asgi"], environment)

    assert f"Set the {variable_name} environment variable" in result.stderr


def test_release_loads_with_only_the_required_variables(run_in_release):
    script = "import config.asgi; config.celery_app.loader.import_default_modules()"

    result = run_in_release(["-c", script], REQUIRED_VARIABLES)

    assert (result.returncode, result.stderr) == (0, "")


def test_deployment_check_is_clean(run_in_release):
    result = run_in_release(["manage.py", "check", "--deploy"], REQUIRED_VARIABLES)

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


def test_beat_schedule_names_registered_tasks():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names - set(celery_app.tasks) == set()
