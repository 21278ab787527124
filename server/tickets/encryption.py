import json
from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.db import models


def create_cipher() -> MultiFernet:
    """The first key in LICENCE_ENCRYPTION_KEYS encrypts; any of them decrypts."""
    try:
        return MultiFernet([Fernet(key) for key in settings.LICENCE_ENCRYPTION_KEYS])
    except ValueError:
        raise ImproperlyConfigured(
            "LICENCE_ENCRYPTION_KEYS must list keys of 32 bytes in URL-safe base64."
        ) from None


class EncryptedJSONField(models.Field):
    """A JSON value, stored as a Fernet token. Queries cannot filter on it."""

    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str:
        return create_cipher().encrypt(json.dumps(value).encode()).decode()

    def from_db_value(self, token: str, expression: Any, connection: Any) -> Any:
        return json.loads(create_cipher().decrypt(token))
