from celery import shared_task

from passes import services


@shared_task
def purge_expired_passes() -> None:
    services.purge_inactive_passes()
