import pytest

from tickets.tests.clock import run_scheduler_after
from tickets.tests.phone import EMPTY_LICENCE_NUMBER, Phone


@pytest.fixture(autouse=True)
def run_tasks_eagerly(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = True
    settings.CELERY_TASK_EAGER_PROPAGATES = True


@pytest.fixture
def phone(db, portal):
    return Phone()


@pytest.fixture
def other_phone(db, portal):
    return Phone()


@pytest.fixture
def pending_message(phone, portal):
    """An unacknowledged message in `phone`'s outbox."""
    phone.opt_in()
    portal.state.add_ticket(EMPTY_LICENCE_NUMBER)
    run_scheduler_after(hours=24)
    [message] = phone.list_messages()
    return message


@pytest.fixture
def licence_requests(portal):
    """The requests that the portal's licence route receives: one for each lookup or check."""
    requests = []
    route = portal.routes["POST /api/driver-licences/is-valid"]

    def record_request(state, request):
        requests.append(request)
        return route(state, request)

    portal.routes["POST /api/driver-licences/is-valid"] = record_request
    return requests
