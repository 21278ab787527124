from typing import TYPE_CHECKING

from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from core.hashing import hash_secret

if TYPE_CHECKING:
    from rest_framework.views import APIView


class InstallThrottle(ScopedRateThrottle):
    """Applies the rate named by a view's `install_throttle_scope` to each X-Install-Id."""

    scope_attr = "install_throttle_scope"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        install_id = request.headers.get("X-Install-Id") or self.get_ident(request)
        return f"throttle:{self.scope}:{hash_secret(install_id)}"


class AddressThrottle(ScopedRateThrottle):
    """Applies the rate named by a view's `address_throttle_scope` to each IP address."""

    scope_attr = "address_throttle_scope"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return f"throttle:{self.scope}:{hash_secret(self.get_ident(request))}"
