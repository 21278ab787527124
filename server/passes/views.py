from collections.abc import Iterable
from typing import Any, cast
from uuid import UUID

from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ErrorSerializer
from passes import services
from passes.authentication import OwnerSecretAuthentication
from passes.models import MANIFEST_FILE_INDEX, RentalPass
from passes.parsers import PassUploadParser
from passes.responses import CIPHERTEXT_MEDIA_TYPE, create_ciphertext_response
from passes.serializers import (
    CreatedPassSerializer,
    NewPassSerializer,
    PassActivitySerializer,
    PassSerializer,
)


def describe_errors(*status_codes: int) -> dict[Any, Any]:
    return dict.fromkeys(status_codes, ErrorSerializer)


class JsonErrorNegotiation(DefaultContentNegotiation):
    """Renders errors as JSON even when `Accept` names only the ciphertext's media type."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        return JSONRenderer(), JSONRenderer.media_type


class PassCreateView(APIView):
    parser_classes = [PassUploadParser]
    install_throttle_scope = "pass_install"
    address_throttle_scope = "pass_address"

    @extend_schema(
        operation_id="createPass",
        request=NewPassSerializer,
        responses={201: CreatedPassSerializer, **describe_errors(400, 409, 413, 415, 429)},
    )
    def post(self, request: Request) -> Response:
        serializer = NewPassSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        rental_pass, owner_secret = services.create_pass(**serializer.validated_data)
        return Response({"serverPassId": rental_pass.id, "ownerSecret": owner_secret}, status=201)


class PassDetailView(APIView):
    # The default, AllowAny, would mark the owner secret as optional in the schema.
    permission_classes = []

    def initialize_request(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Request:
        if request.method == "DELETE":
            self.authentication_classes = [OwnerSecretAuthentication]
        return super().initialize_request(request, *args, **kwargs)

    @extend_schema(
        operation_id="getPass", responses={200: PassSerializer, **describe_errors(404, 410)}
    )
    def get(self, request: Request, id: UUID) -> Response:
        return Response(PassSerializer(services.get_active_pass(id)).data)

    @extend_schema(operation_id="revokePass", responses={204: None, **describe_errors(401, 404)})
    def delete(self, request: Request, id: UUID) -> Response:
        """Idempotent. Deletes the files and the renter's name."""
        services.revoke_pass(cast(RentalPass, request.auth))
        return Response(status=204)


class PassFileView(APIView):
    content_negotiation_class = JsonErrorNegotiation

    @extend_schema(
        operation_id="getPassFile",
        responses={(200, CIPHERTEXT_MEDIA_TYPE): OpenApiTypes.BINARY, **describe_errors(404, 410)},
    )
    def get(self, request: Request, id: UUID, index: int) -> HttpResponseBase:
        """Each request for the manifest (index 0) counts as one view."""
        rental_pass = services.get_active_pass(id)
        if index == MANIFEST_FILE_INDEX and request.method == "GET":
            services.record_view(rental_pass)
        response = create_ciphertext_response(services.open_pass_file(rental_pass, index))
        # The viewer times the expiry by this, because the renter's clock may be wrong.
        response["X-Server-Time"] = timezone.now().isoformat(timespec="milliseconds")
        return response


class PassActivityView(APIView):
    authentication_classes = [OwnerSecretAuthentication]
    permission_classes = []

    @extend_schema(
        operation_id="getPassActivity",
        responses={200: PassActivitySerializer, **describe_errors(401, 404)},
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Also answers after the pass has expired or been revoked."""
        return Response(PassActivitySerializer(request.auth).data)
