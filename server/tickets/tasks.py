"""Task arguments are row ids, so no licence details reach the broker."""

from celery import shared_task

from tickets.checking import check_for_new_tickets
from tickets.monitoring import mail_admins_about_failures
from tickets.scheduling import LEASE_DURATION, claim_due_subscriptions, get_batch_size
from tickets.services import delete_inactive_subscriptions


@shared_task
def queue_due_checks() -> None:
    """Queue one batch for each beat interval, which limits the rate across all workers."""
    queue_check_batch(get_batch_size())


def queue_check_batch(batch_size: int) -> None:
    for subscription_id in claim_due_subscriptions(batch_size):
        check_subscription.apply_async((subscription_id,), expires=LEASE_DURATION.total_seconds())


@shared_task
def check_subscription(subscription_id: int) -> None:
    check_for_new_tickets(subscription_id)


@shared_task
def report_portal_failures() -> None:
    mail_admins_about_failures()


@shared_task
def purge_inactive_subscriptions() -> None:
    delete_inactive_subscriptions()
