from pathlib import Path

import environ
from corsheaders.defaults import default_headers

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = env.str("DJANGO_SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")

INSTALLED_APPS = [
    "daphne",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "core",
    "passes",
    "certificates",
    "tickets",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 5,
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Throttle counters are in the database, so that passes work while Redis is down.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}

TIME_ZONE = "America/Jamaica"
USE_I18N = False

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_REFERRER_POLICY = "no-referrer"
CSRF_COOKIE_SECURE = True

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = [*default_headers, "x-install-id"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": [
        "core.throttling.InstallThrottle",
        "core.throttling.AddressThrottle",
    ],
    "DEFAULT_THROTTLE_RATES": {
        "pass_install": env.str("PASS_INSTALL_RATE", default="120/hour"),
        "pass_address": env.str("PASS_ADDRESS_RATE", default="1200/hour"),
        "lookup_install": env.str("LOOKUP_INSTALL_RATE", default="60/hour"),
        "lookup_address": env.str("LOOKUP_ADDRESS_RATE", default="1200/hour"),
        "alerts_install": env.str("ALERTS_INSTALL_RATE", default="120/hour"),
        "alerts_address": env.str("ALERTS_ADDRESS_RATE", default="2400/hour"),
    },
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "UNAUTHENTICATED_USER": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Criss API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_NAME_OVERRIDES": {
        "CertificateType": "certificates.serializers.CERTIFICATE_TYPES",
        "TicketStatus": "tickets.records.TICKET_STATUSES",
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
ALERT_SCHEDULER_INTERVAL_SECONDS = 10
CELERY_BEAT_SCHEDULE = {
    "purge-expired-passes": {"task": "passes.tasks.purge_expired_passes", "schedule": 10 * 60},
    "queue-due-checks": {
        "task": "tickets.tasks.queue_due_checks",
        "schedule": ALERT_SCHEDULER_INTERVAL_SECONDS,
        # Runs that accumulate while the workers are down or busy would exceed the rate limit.
        "options": {"expires": ALERT_SCHEDULER_INTERVAL_SECONDS},
    },
    "report-portal-failures": {"task": "tickets.tasks.report_portal_failures", "schedule": 15 * 60},
    "purge-inactive-subscriptions": {
        "task": "tickets.tasks.purge_inactive_subscriptions",
        "schedule": 60 * 60,
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Django's default handler mails request data, which holds licence details, to ADMINS.
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
