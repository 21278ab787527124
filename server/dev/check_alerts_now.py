"""Makes every subscription due, and queues its check for the running worker."""

import os

import django
from django.utils import timezone


def queue_all_checks() -> int:
    # Models can be imported only after django.setup().
    from tickets.models import Subscription
    from tickets.tasks import queue_check_batch

    subscription_count = Subscription.objects.update(next_check_at=timezone.now())
    queue_check_batch(subscription_count)
    return subscription_count


if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    print(f"Checks queued: {queue_all_checks()}")
