from django.conf import settings
from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework import serializers
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ErrorSerializer

BROKER_TIMEOUT_SECONDS = 1


class DatabaseUnavailable(APIException):
    status_code = 503
    default_code = "database_unavailable"
    default_detail = "The database at DATABASE_URL is unreachable."


class HealthSerializer(serializers.Serializer):
    database = serializers.CharField(help_text="Always `up`; otherwise the response is 503.")
    broker = serializers.ChoiceField(["up", "down"])


def is_broker_reachable(redis_url: str) -> bool:
    try:
        with Redis.from_url(
            redis_url,
            socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
            socket_timeout=BROKER_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: ErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise DatabaseUnavailable from error
        broker_status = "up" if is_broker_reachable(settings.REDIS_URL) else "down"
        return Response({"database": "up", "broker": broker_status})
