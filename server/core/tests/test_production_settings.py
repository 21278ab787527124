import os
import subprocess
import sys

import pytest


@pytest.mark.parametrize(
    "variable_name",
    ["DJANGO_SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL", "LICENCE_ENCRYPTION_KEYS"],
)
def test_default_settings_refuse_to_start_without_variable(variable_name, settings):
    environment = {**os.environ}
    del environment[variable_name], environment["DJANGO_SETTINGS_MODULE"]

    result = subprocess.run(
        [sys.executable, "-c", "import config.asgi"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert f"Set the {variable_name} environment variable" in result.stderr
