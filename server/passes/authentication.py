import secrets
from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from core.hashing import hash_secret
from passes import services
from passes.models import RentalPass


class OwnerSecretAuthentication(BaseAuthentication):
    """Requires the owner secret of the pass in the path, and sets `request.auth` to that pass."""

    def authenticate(self, request: Request) -> tuple[None, RentalPass]:
        scheme, _, owner_secret = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            raise NotAuthenticated("The Authorization header must be `Bearer <ownerSecret>`.")
        assert request.resolver_match is not None
        rental_pass = services.get_pass(request.resolver_match.kwargs["id"])
        secret_hash = hash_secret(owner_secret.strip())
        if not secrets.compare_digest(secret_hash, rental_pass.owner_secret_hash):
            raise AuthenticationFailed("ownerSecret does not match the pass.")
        return None, rental_pass

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class OwnerSecretScheme(OpenApiAuthenticationExtension):
    target_class = OwnerSecretAuthentication
    name = "ownerSecret"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer"}
