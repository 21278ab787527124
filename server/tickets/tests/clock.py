from datetime import timedelta

from django.db.models import F

from tickets.models import AlertMessage, Subscription
from tickets.tasks import queue_due_checks


def advance_time(**duration):
    """Move every stored timestamp back, which worker processes see as elapsed time too."""
    offset = timedelta(**duration)
    Subscription.objects.update(
        last_active_at=F("last_active_at") - offset,
        next_check_at=F("next_check_at") - offset,
        last_successful_check_at=F("last_successful_check_at") - offset,
    )
    AlertMessage.objects.update(created_at=F("created_at") - offset)


def run_scheduler_after(**duration):
    advance_time(**duration)
    queue_due_checks()
