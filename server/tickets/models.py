import uuid

from django.db import models
from django.utils import timezone

from tickets.encryption import EncryptedJSONField
from tickets.records import Licence


class Subscription(models.Model):
    """One phone's opt-in to new-ticket alerts for one licence."""

    device_token_hash = models.CharField(max_length=64, unique=True)
    licence_fields = EncryptedJSONField()
    known_ticket_numbers = EncryptedJSONField(default=list)
    last_active_at = models.DateTimeField(default=timezone.now, db_index=True)
    next_check_at = models.DateTimeField(db_index=True)
    last_successful_check_at = models.DateTimeField(null=True)
    consecutive_failure_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Subscription {self.pk}"

    @property
    def licence(self) -> Licence:
        return Licence(**self.licence_fields)


class AlertMessage(models.Model):
    """An outbox row for one new ticket. It holds no ticket details."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    subscription = models.ForeignKey(Subscription, models.CASCADE, related_name="messages")
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"AlertMessage {self.pk}"
