"""The HTTP transport and the errors that both government portal clients share.

Log messages name the portal and the failure. They never include a request or response body.
"""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from typing import Any

import httpx
from django.conf import settings
from django.db import connection
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.serializers import Serializer, as_serializer_error

from core.errors import ErrorSerializer

logger = logging.getLogger(__name__)

MAX_RESPONSE_BYTES = 16 * 1024 * 1024
PORTAL_ERROR_RESPONSES = dict.fromkeys([400, 404, 415, 429, 502, 503, 504], ErrorSerializer)

# Loading the CA bundle costs more CPU time than a whole lookup.
get_ssl_context = cache(httpx.create_ssl_context)


class PortalError(APIException):
    """The portal gave no usable answer."""


class PortalUnavailable(PortalError):
    status_code = 502
    default_code = "portal_unavailable"
    default_detail = "The portal is unreachable or returned an invalid response."


class PortalNotConfigured(PortalError):
    status_code = 503
    default_code = "portal_not_configured"


class PortalTimeout(PortalError):
    status_code = 504
    default_code = "portal_timeout"
    default_detail = "The portal did not respond within PORTAL_TIMEOUT_SECONDS."


class InvalidPortalResponse(Exception):
    """Raised inside `open_portal`, which logs the message and raises `PortalUnavailable`."""


class UnexpectedPortalStatus(InvalidPortalResponse):
    def __init__(self, path: str, status_code: int, content: bytes) -> None:
        super().__init__(f"{path} returned status {status_code}")
        self.status_code = status_code
        self.content = content


def release_database_connection() -> None:
    """Return this thread's connection to the pool, so that stalled calls cannot exhaust it."""
    if not connection.in_atomic_block:
        connection.close()


@asynccontextmanager
async def open_portal(url_setting_name: str) -> AsyncIterator[httpx.AsyncClient]:
    """Yield a client for the URL in the named setting. One timeout covers the whole block."""
    base_url = getattr(settings, url_setting_name)
    if not base_url:
        raise PortalNotConfigured(f"{url_setting_name} is not set.")
    client = httpx.AsyncClient(
        base_url=base_url,
        headers={"User-Agent": settings.PORTAL_USER_AGENT, "Accept": "application/json"},
        verify=get_ssl_context(),
        # httpx applies its timeouts to each read, which does not bound a trickling response.
        timeout=None,
    )
    try:
        async with asyncio.timeout(settings.PORTAL_TIMEOUT_SECONDS), client:
            yield client
    except TimeoutError:
        logger.warning("%s: timeout after %s s", url_setting_name, settings.PORTAL_TIMEOUT_SECONDS)
        raise PortalTimeout from None
    except httpx.HTTPError as error:
        logger.warning("%s: %s", url_setting_name, type(error).__name__)
        raise PortalUnavailable from None
    except InvalidPortalResponse as error:
        logger.warning("%s: %s", url_setting_name, error)
        raise PortalUnavailable from None


async def post_json(client: httpx.AsyncClient, path: str, body: dict[str, Any]) -> bytes:
    """Return the body of a 200 response of at most `MAX_RESPONSE_BYTES`."""
    async with client.stream("POST", path, json=body) as response:
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_RESPONSE_BYTES:
                raise InvalidPortalResponse(f"{path} returned over {MAX_RESPONSE_BYTES} bytes")
    if response.status_code != httpx.codes.OK:
        raise UnexpectedPortalStatus(path, response.status_code, bytes(content))
    return bytes(content)


def parse_json(content: bytes) -> Any:
    try:
        return json.loads(content)
    except (ValueError, RecursionError):
        raise InvalidPortalResponse("the response body is not JSON") from None


def validate_record(serializer: Serializer, record: Any) -> dict[str, Any]:
    try:
        return serializer.run_validation(record)
    except ValidationError as error:
        field_names = ", ".join(as_serializer_error(error))
        raise InvalidPortalResponse(f"the response has invalid fields: {field_names}") from None
