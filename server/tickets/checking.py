"""Compares a licence's tickets with its subscription's baseline, and fills the outbox."""

from django.db import transaction
from django.utils import timezone

from core.portal import PortalError
from tickets.models import AlertMessage, Subscription
from tickets.portal import LicenceNotFound, fetch_tickets
from tickets.records import Ticket
from tickets.scheduling import CHECK_INTERVAL, get_retry_delay
from tickets.stream import send_sync_signals


def check_for_new_tickets(subscription_id: int) -> None:
    """Safe to run twice, concurrently, or to interrupt: each ticket yields one message."""
    snapshot = Subscription.objects.filter(pk=subscription_id).first()
    if snapshot is None:
        return
    try:
        tickets = fetch_tickets(snapshot.licence)
    except LicenceNotFound:
        record_unmatched_licence(snapshot)
    except PortalError:
        record_portal_failure(snapshot)
    else:
        record_tickets(snapshot, tickets)


def lock_subscription(snapshot: Subscription) -> Subscription | None:
    """Return the locked row, or None if it was deleted or its licence changed since `snapshot`."""
    subscription = Subscription.objects.select_for_update().filter(pk=snapshot.pk).first()
    if subscription is None or subscription.licence != snapshot.licence:
        return None
    return subscription


@transaction.atomic
def record_tickets(snapshot: Subscription, tickets: list[Ticket]) -> None:
    subscription = lock_subscription(snapshot)
    if subscription is None:
        return
    ticket_numbers = {ticket.ticket_number for ticket in tickets}
    new_numbers = sorted(ticket_numbers.difference(subscription.known_ticket_numbers))
    now = timezone.now()
    subscription.known_ticket_numbers += new_numbers
    subscription.consecutive_failure_count = 0
    subscription.last_successful_check_at = now
    subscription.next_check_at = now + CHECK_INTERVAL
    subscription.save()
    if new_numbers:
        AlertMessage.objects.bulk_create(
            AlertMessage(subscription=subscription) for _ in new_numbers
        )
        transaction.on_commit(
            lambda: send_sync_signals(snapshot.device_token_hash, len(new_numbers))
        )


@transaction.atomic
def record_unmatched_licence(snapshot: Subscription) -> None:
    """The portal works, but `last_successful_check_at` ages, so that the app shows a warning."""
    subscription = lock_subscription(snapshot)
    if subscription is None:
        return
    subscription.consecutive_failure_count = 0
    subscription.next_check_at = timezone.now() + CHECK_INTERVAL
    subscription.save()


@transaction.atomic
def record_portal_failure(snapshot: Subscription) -> None:
    subscription = lock_subscription(snapshot)
    if subscription is None:
        return
    subscription.consecutive_failure_count += 1
    retry_delay = get_retry_delay(subscription.consecutive_failure_count)
    subscription.next_check_at = timezone.now() + retry_delay
    subscription.save()
