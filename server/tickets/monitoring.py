from django.core.cache import cache
from django.core.mail import mail_admins

from tickets.models import Subscription

FAILURE_COUNT_THRESHOLD = 3
MAIL_INTERVAL_SECONDS = 24 * 60 * 60
MAIL_SENT_CACHE_KEY = "tickets:failure-mail-sent"


def mail_admins_about_failures() -> None:
    """Mail ADMINS, at most once a day, while any subscription's checks keep failing."""
    failing_count = Subscription.objects.filter(
        consecutive_failure_count__gte=FAILURE_COUNT_THRESHOLD
    ).count()
    if failing_count == 0 or cache.get(MAIL_SENT_CACHE_KEY):
        return
    mail_admins(
        "Ticket portal checks are failing",
        f"{failing_count} of {Subscription.objects.count()} subscriptions have failed "
        f"{FAILURE_COUNT_THRESHOLD} or more consecutive checks.\n"
        "Worker log lines that contain TICKET_PORTAL_URL give the cause.",
    )
    cache.set(MAIL_SENT_CACHE_KEY, True, MAIL_INTERVAL_SECONDS)
