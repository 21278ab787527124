import json
from contextlib import asynccontextmanager

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from tickets.tests.clock import run_scheduler_after
from tickets.tests.phone import SAMPLE_LICENCE_NUMBER

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30
SYNC_EVENT = {"type": "websocket.send", "text": '{"type": "sync"}'}
UNAUTHORIZED_EVENT = {"type": "websocket.close", "code": 4401}


@asynccontextmanager
async def open_stream():
    stream = WebsocketCommunicator(application, "/alerts/stream")
    await stream.connect(TIMEOUT_SECONDS)
    yield stream
    await stream.disconnect(timeout=TIMEOUT_SECONDS)


@async_to_sync
async def get_reply(first_frame):
    async with open_stream() as stream:
        if first_frame is not None:
            await stream.send_input({"type": "websocket.receive", **first_frame})
        return await stream.receive_output(TIMEOUT_SECONDS)


@async_to_sync
async def get_events_during_checks(phone, min_event_count):
    async with open_stream() as stream:
        await stream.send_json_to({"deviceToken": phone.device_token})
        await stream.receive_output(TIMEOUT_SECONDS)
        await sync_to_async(run_scheduler_after)(hours=24)
        events = []
        while len(events) < min_event_count or not await stream.receive_nothing(timeout=0.3):
            events.append(await stream.receive_output(TIMEOUT_SECONDS))
        return events


def test_known_token_gets_a_sync_frame(phone):
    phone.opt_in()

    assert get_reply({"text": json.dumps({"deviceToken": phone.device_token})}) == SYNC_EVENT


def test_unknown_token_closes_with_4401(phone):
    reply = get_reply({"text": json.dumps({"deviceToken": phone.device_token})})

    assert reply == UNAUTHORIZED_EVENT


@pytest.mark.parametrize(
    "first_frame",
    [
        {"text": "not JSON"},
        {"text": "[]"},
        {"text": "{}"},
        {"text": '{"deviceToken": 1}'},
        {"text": "[" * 100_000},
        {"bytes": b"\x00"},
    ],
)
def test_malformed_first_frame_closes_with_4401(first_frame):
    assert get_reply(first_frame) == UNAUTHORIZED_EVENT


def test_missing_first_frame_closes_with_4401(monkeypatch):
    monkeypatch.setattr("tickets.stream.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert get_reply(first_frame=None) == UNAUTHORIZED_EVENT


def test_each_new_message_sends_one_sync_frame(phone):
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER)

    assert get_events_during_checks(phone, min_event_count=3) == [SYNC_EVENT] * 3


def test_message_for_another_phone_sends_no_frame(phone, other_phone):
    phone.opt_in()
    other_phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER)

    assert get_events_during_checks(phone, min_event_count=0) == []
