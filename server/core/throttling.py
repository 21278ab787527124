"""Fixed-window request counters in the database cache's table.

Django REST framework's throttles read a cache entry and write it back, so concurrent requests count
as one. These count with a single upsert, which is exact across processes.
"""

from datetime import datetime, timedelta
from typing import TYPE_CHECKING

from django.db import connection
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from core.hashing import hash_secret

if TYPE_CHECKING:
    from rest_framework.views import APIView

INCREMENT_COUNTER_SQL = """
    INSERT INTO cache (cache_key, value, expires) VALUES (%(key)s, '1', %(window_end)s)
    ON CONFLICT (cache_key) DO UPDATE SET
        value = CASE WHEN cache.expires > %(now)s THEN cache.value::bigint + 1 ELSE 1 END,
        expires = CASE WHEN cache.expires > %(now)s THEN cache.expires ELSE excluded.expires END
    RETURNING value::bigint, expires
"""
DELETE_EXPIRED_ROWS_SQL = """
    DELETE FROM cache WHERE cache_key IN (
        SELECT cache_key FROM cache WHERE expires <= %(now)s LIMIT 100 FOR UPDATE SKIP LOCKED
    )
"""


def increment_counter(key: str, window: timedelta) -> tuple[int, datetime]:
    """Return the number of requests in the current window of `key`, and when that window ends."""
    now = timezone.now()
    with connection.cursor() as cursor:
        cursor.execute(INCREMENT_COUNTER_SQL, {"key": key, "now": now, "window_end": now + window})
        request_count, window_end = cursor.fetchone()
        if request_count == 1:
            cursor.execute(DELETE_EXPIRED_ROWS_SQL, {"now": now})
    return request_count, window_end


class CounterThrottle(ScopedRateThrottle):
    def get_client_id(self, request: Request) -> str:
        return self.get_ident(request)

    def allow_request(self, request: Request, view: "APIView") -> bool:
        self.scope = getattr(view, self.scope_attr, None)
        if self.scope is None:
            return True
        max_request_count, window_seconds = self.parse_rate(self.get_rate())
        if max_request_count is None or window_seconds is None:
            return True
        key = f"throttle:{self.scope}:{hash_secret(self.get_client_id(request))}"
        request_count, self.window_end = increment_counter(key, timedelta(seconds=window_seconds))
        return request_count <= max_request_count

    def wait(self) -> float:
        return (self.window_end - timezone.now()).total_seconds()


class InstallThrottle(CounterThrottle):
    """Applies the rate named by a view's `install_throttle_scope` to each X-Install-Id."""

    scope_attr = "install_throttle_scope"

    def get_client_id(self, request: Request) -> str:
        return request.headers.get("X-Install-Id") or self.get_ident(request)


class AddressThrottle(CounterThrottle):
    """Applies the rate named by a view's `address_throttle_scope` to each IP address."""

    scope_attr = "address_throttle_scope"
