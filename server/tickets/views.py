from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ErrorSerializer
from core.portal import PORTAL_ERROR_RESPONSES
from tickets import services
from tickets.authentication import DeviceTokenAuthentication
from tickets.portal import fetch_tickets
from tickets.records import Licence
from tickets.serializers import (
    AlertMessageSerializer,
    AlertStateSerializer,
    AlertStatusSerializer,
    LicenceSerializer,
    TicketSerializer,
)


class TicketLookupView(APIView):
    install_throttle_scope = "lookup_install"
    address_throttle_scope = "lookup_address"

    @extend_schema(
        operation_id="lookupTickets",
        request=LicenceSerializer,
        responses={200: TicketSerializer(many=True), **PORTAL_ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        serializer = LicenceSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        tickets = fetch_tickets(Licence(**serializer.validated_data))
        return Response(TicketSerializer(tickets, many=True).data)


class DeviceView(APIView):
    authentication_classes = [DeviceTokenAuthentication]
    # The default, AllowAny, would mark the token as optional in the OpenAPI file.
    permission_classes = []

    @property
    def device_token_hash(self) -> str:
        return cast(str, self.request.auth)


class AlertStateView(DeviceView):
    install_throttle_scope = "alerts_install"
    address_throttle_scope = "alerts_address"

    @extend_schema(
        operation_id="updateAlerts",
        request=AlertStateSerializer,
        responses={
            200: AlertStatusSerializer,
            **dict.fromkeys([400, 401, 415, 429], ErrorSerializer),
        },
    )
    def put(self, request: Request) -> Response:
        serializer = AlertStateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = dict(serializer.validated_data)
        if not fields.pop("alerts_on"):
            services.delete_subscription(self.device_token_hash)
            return Response({"lastSuccessfulCheckAt": None})
        known_ticket_numbers = fields.pop("known_ticket_numbers") or []
        subscription = services.save_subscription(
            self.device_token_hash, Licence(**fields), known_ticket_numbers
        )
        return Response(AlertStatusSerializer(subscription).data)


class AlertMessageListView(DeviceView):
    @extend_schema(
        operation_id="listAlertMessages",
        responses={200: AlertMessageSerializer(many=True), 401: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        services.record_activity(self.device_token_hash)
        messages = services.get_messages(self.device_token_hash)
        return Response(AlertMessageSerializer(messages, many=True).data)


class AlertMessageView(DeviceView):
    @extend_schema(
        operation_id="acknowledgeAlertMessage",
        responses={204: None, 401: ErrorSerializer, 404: ErrorSerializer},
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Idempotent. The response is 404 only when `id` is not a UUID."""
        services.delete_message(self.device_token_hash, id)
        return Response(status=204)
