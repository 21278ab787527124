"""Alerts through real Celery, Redis and Daphne processes."""

import base64
import json
import re
from contextlib import contextmanager

import pytest
from redis import Redis
from websockets.sync.client import connect

from dev.fake_portal.state import Mode
from dev.processes import WAIT_TIMEOUT_SECONDS, ProcessGroup, wait_until
from tickets.models import Subscription
from tickets.tests.clock import advance_time

pytestmark = pytest.mark.django_db(transaction=True)

LICENCE_NUMBER = "987654321"
CHECK_FINISHED_PATTERN = re.compile(r"check_subscription\S+ succeeded")


@pytest.fixture
def processes(phone, portal, settings, tmp_path):
    """A process group for a subscribed `phone` whose licence has one new ticket."""
    settings.CELERY_TASK_ALWAYS_EAGER = False
    phone.opt_in(licenceNo=LICENCE_NUMBER)
    portal.state.add_ticket(LICENCE_NUMBER)
    with ProcessGroup(tmp_path) as group:
        group.set_portal_url(portal.url)
        yield group


@pytest.fixture(autouse=True)
def redis_process(processes):
    return processes.start_redis()


@pytest.fixture
def redis(processes):
    with Redis.from_url(processes.redis_url) as client:
        yield client


@contextmanager
def open_stream(processes, phone):
    url = f"ws://127.0.0.1:{processes.start_web_server()}/alerts/stream"
    with connect(url, open_timeout=WAIT_TIMEOUT_SECONDS, proxy=None) as stream:
        stream.send(json.dumps({"deviceToken": phone.device_token}))
        receive_frame(stream)
        yield stream


def receive_frame(stream):
    return json.loads(stream.recv(WAIT_TIMEOUT_SECONDS))


def queue_scheduler_run_after(processes, **duration):
    advance_time(**duration)
    processes.send_task("tickets.tasks.queue_due_checks")


def count_finished_checks(*workers):
    return sum(len(CHECK_FINISHED_PATTERN.findall(worker.read_log())) for worker in workers)


def wait_for_stalled_requests(portal, request_count):
    wait_until(
        lambda: portal.state.stalled_request_count >= request_count,
        f"{request_count} stalled portal requests",
    )


def test_beat_delivers_a_new_ticket_to_an_open_app(processes, phone):
    processes.start_worker()

    with open_stream(processes, phone) as stream:
        advance_time(hours=24)
        processes.start_beat()
        frame = receive_frame(stream)

    assert (frame, len(phone.list_messages())) == ({"type": "sync"}, 1)


def test_two_workers_that_check_one_subscription_concurrently_alert_once(processes, phone, portal):
    portal.state.set_mode(LICENCE_NUMBER, Mode.SLOW)
    workers = [processes.start_worker(), processes.start_worker()]
    for worker in workers:
        worker.wait_for_log(" ready.")
    # Six tasks are more than one single-threaded worker prefetches.
    for _ in range(6):
        processes.send_task("tickets.tasks.check_subscription", Subscription.objects.get().pk)
    wait_for_stalled_requests(portal, 2)

    portal.state.set_mode(LICENCE_NUMBER, Mode.NORMAL)
    wait_until(lambda: count_finished_checks(*workers) == 6, "six checks")

    assert len(phone.list_messages()) == 1


def test_worker_killed_during_a_check_alerts_once(processes, phone, portal):
    portal.state.set_mode(LICENCE_NUMBER, Mode.SLOW)
    killed_worker = processes.start_worker()
    queue_scheduler_run_after(processes, hours=24)
    wait_for_stalled_requests(portal, 1)

    killed_worker.kill()
    portal.state.set_mode(LICENCE_NUMBER, Mode.NORMAL)
    worker = processes.start_worker()
    queue_scheduler_run_after(processes, minutes=10)
    wait_until(lambda: count_finished_checks(worker), "the repeated check")

    assert len(phone.list_messages()) == 1


def test_check_lost_in_a_redis_restart_alerts_once(processes, phone, redis_process, redis):
    processes.start_module("dev.check_alerts_now")
    wait_until(lambda: redis.llen(processes.queue_name), "a queued check")

    redis_process.kill()
    processes.start_redis()
    worker = processes.start_worker()
    queue_scheduler_run_after(processes, minutes=10)
    wait_until(lambda: count_finished_checks(worker), "the repeated check")

    assert len(phone.list_messages()) == 1


def test_worker_and_open_stream_survive_a_redis_restart(processes, phone, redis_process, redis):
    worker = processes.start_worker()

    with open_stream(processes, phone) as stream:
        worker.wait_for_log(" ready.")
        redis_process.kill()
        processes.start_redis()
        wait_until(lambda: redis.pubsub_channels("*alerts*"), "Daphne to resubscribe")
        queue_scheduler_run_after(processes, hours=24)
        frame = receive_frame(stream)

    assert (frame, len(phone.list_messages())) == ({"type": "sync"}, 1)


def test_broker_message_holds_only_the_subscription_id(processes, redis):
    processes.start_module("dev.check_alerts_now")
    wait_until(lambda: redis.llen(processes.queue_name), "a queued check")

    task = json.loads(redis.lpop(processes.queue_name))

    args, kwargs, _ = json.loads(base64.b64decode(task["body"]))
    assert (args, kwargs) == ([Subscription.objects.get().pk], {})


def test_worker_debug_log_has_no_licence_details(processes):
    worker = processes.start_worker(log_level="DEBUG")

    queue_scheduler_run_after(processes, hours=24)
    wait_until(lambda: count_finished_checks(worker), "the check")

    assert re.findall(f"{LICENCE_NUMBER}|1990-01-01", worker.read_log()) == []
