"""Decides when each subscription is checked. PostgreSQL holds the schedule; Redis holds none."""

import math
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from tickets.models import Subscription

CHECK_INTERVAL = timedelta(hours=24)
LEASE_DURATION = timedelta(minutes=10)
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (15, 30, 60, 120, 360)]


def get_batch_size() -> int:
    interval_seconds = settings.ALERT_SCHEDULER_INTERVAL_SECONDS
    return math.ceil(settings.ALERT_CHECKS_PER_MINUTE * interval_seconds / 60)


@transaction.atomic
def claim_due_subscriptions(batch_size: int) -> list[int]:
    """Lease up to `batch_size` due subscriptions, longest overdue first, and return their ids.

    A subscription whose check is lost with a worker or with Redis is due again when its lease ends.
    """
    now = timezone.now()
    subscription_ids = list(
        Subscription.objects.select_for_update(skip_locked=True)
        .filter(next_check_at__lte=now)
        .order_by("next_check_at")
        .values_list("pk", flat=True)[:batch_size]
    )
    Subscription.objects.filter(pk__in=subscription_ids).update(next_check_at=now + LEASE_DURATION)
    return subscription_ids


def get_retry_delay(consecutive_failure_count: int) -> timedelta:
    return RETRY_DELAYS[min(consecutive_failure_count, len(RETRY_DELAYS)) - 1]
