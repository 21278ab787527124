"""Development and test settings: production settings with local defaults and without TLS."""

import base64
import os

LOCAL_DEFAULTS = {
    "DJANGO_SECRET_KEY": "development-only",
    # A phone reaches the development server through the computer's LAN address.
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres:///criss_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "PROXY_COUNT": "0",
    "LICENCE_ENCRYPTION_KEYS": base64.urlsafe_b64encode(b"development-only".ljust(32)).decode(),
    "EMAIL_URL": "consolemail://",
}
for variable_name, default_value in LOCAL_DEFAULTS.items():
    os.environ.setdefault(variable_name, default_value)

from config.settings import *  # noqa: E402, F403
from config.settings import CHANNEL_LAYER_CONFIG, DATABASES  # noqa: E402

# Browser tests and benchmarks get their own database and Celery queue on the same servers.
DATABASES["default"]["NAME"] += os.environ.get("DEV_DATABASE_SUFFIX", "")
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
CHANNEL_LAYER_CONFIG["prefix"] = DATABASES["default"]["NAME"]

SECURE_SSL_REDIRECT = False
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
