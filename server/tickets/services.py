"""Writes that a phone causes: opting in and out, and reading its outbox."""

import random
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from tickets.models import AlertMessage, Subscription
from tickets.records import Licence
from tickets.scheduling import CHECK_INTERVAL

MAX_KNOWN_TICKET_COUNT = 5000
INACTIVITY_LIMIT = timedelta(days=180)
ACTIVITY_RESOLUTION = timedelta(days=1)
PURGE_BATCH_SIZE = 1000


@transaction.atomic
def save_subscription(
    device_token_hash: str, licence: Licence, known_ticket_numbers: list[str]
) -> Subscription:
    now = timezone.now()
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        device_token_hash=device_token_hash,
        # The random offset spreads the checks evenly over the day.
        defaults={
            "licence_fields": asdict(licence),
            "next_check_at": now + CHECK_INTERVAL * random.random(),
        },
    )
    if subscription.licence.licence_number != licence.licence_number:
        reset_baseline(subscription)
    extend_baseline(subscription, known_ticket_numbers)
    subscription.licence_fields = asdict(licence)
    subscription.last_active_at = now
    subscription.save()
    return subscription


def reset_baseline(subscription: Subscription) -> None:
    subscription.messages.all().delete()
    subscription.known_ticket_numbers = []
    subscription.last_successful_check_at = None
    subscription.consecutive_failure_count = 0


def extend_baseline(subscription: Subscription, ticket_numbers: list[str]) -> None:
    baseline = {*subscription.known_ticket_numbers, *ticket_numbers}
    if len(baseline) > MAX_KNOWN_TICKET_COUNT:
        raise ValidationError(
            {"knownTicketNos": f"The baseline is limited to {MAX_KNOWN_TICKET_COUNT} tickets."}
        )
    subscription.known_ticket_numbers = sorted(baseline)


def delete_subscription(device_token_hash: str) -> None:
    delete_subscriptions(Subscription.objects.filter(device_token_hash=device_token_hash))


def delete_inactive_subscriptions() -> None:
    inactive = Subscription.objects.filter(last_active_at__lt=timezone.now() - INACTIVITY_LIMIT)
    while inactive.exists():
        delete_subscriptions(inactive[:PURGE_BATCH_SIZE])


@transaction.atomic
def delete_subscriptions(subscriptions: QuerySet[Subscription]) -> None:
    # The lock stops a check from adding a message between the two DELETE statements.
    locked_ids = list(subscriptions.select_for_update().values_list("pk", flat=True))
    # Loading only the primary key lets a row be deleted after its encryption key is lost.
    Subscription.objects.filter(pk__in=locked_ids).only("pk").delete()


def record_activity(device_token_hash: str) -> None:
    now = timezone.now()
    Subscription.objects.filter(
        device_token_hash=device_token_hash, last_active_at__lt=now - ACTIVITY_RESOLUTION
    ).update(last_active_at=now)


def get_messages(device_token_hash: str) -> QuerySet[AlertMessage]:
    messages = AlertMessage.objects.filter(subscription__device_token_hash=device_token_hash)
    return messages.order_by("created_at", "id")


def delete_message(device_token_hash: str, message_id: UUID) -> None:
    get_messages(device_token_hash).filter(pk=message_id).delete()
