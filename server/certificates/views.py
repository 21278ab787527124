from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from certificates.portal import CertificateQuery, fetch_certificate
from certificates.serializers import CertificateQuerySerializer, CertificateSerializer
from core.portal import PORTAL_ERROR_RESPONSES


class CertificateFetchView(APIView):
    install_throttle_scope = "lookup_install"
    address_throttle_scope = "lookup_address"

    @extend_schema(
        operation_id="fetchCertificate",
        request=CertificateQuerySerializer,
        responses={200: CertificateSerializer, **PORTAL_ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        serializer = CertificateQuerySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        certificate = fetch_certificate(CertificateQuery(**serializer.validated_data))
        return Response(CertificateSerializer(certificate).data)
