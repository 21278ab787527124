"""The WebSocket that tells an open app to read its outbox. It carries no message content."""

import asyncio
import json
import logging
from typing import Any

from asgiref.sync import async_to_sync
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from channels.layers import get_channel_layer
from redis import RedisError

from tickets.authentication import hash_device_token
from tickets.models import Subscription

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
SYNC_FRAME = json.dumps({"type": "sync"})


def get_group_name(device_token_hash: str) -> str:
    return f"alerts.{device_token_hash}"


def send_sync_signals(device_token_hash: str, message_count: int) -> None:
    """A lost signal only delays an alert: the message stays in the outbox."""
    group_name = get_group_name(device_token_hash)
    try:
        for _ in range(message_count):
            async_to_sync(get_channel_layer().group_send)(group_name, {"type": "send.sync"})
    except RedisError as error:
        logger.warning("The sync signal was not sent: %s", error)


def parse_device_token_hash(frame_text: str | None) -> str | None:
    try:
        frame = json.loads(frame_text or "")
    except (ValueError, RecursionError):
        return None
    return hash_device_token(frame.get("deviceToken")) if isinstance(frame, dict) else None


@database_sync_to_async
def has_subscription(device_token_hash: str) -> bool:
    return Subscription.objects.filter(device_token_hash=device_token_hash).exists()


class AlertStreamConsumer(AsyncWebsocketConsumer):
    group_name: str | None = None
    is_awaiting_token = True

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        self.is_awaiting_token = False
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.is_awaiting_token:
            return
        self.is_awaiting_token = False
        self.timeout_task.cancel()
        device_token_hash = parse_device_token_hash(text_data)
        if device_token_hash is None or not await has_subscription(device_token_hash):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        # The group is joined first, so that no message falls between this sync and the next.
        self.group_name = get_group_name(device_token_hash)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        await self.send(SYNC_FRAME)

    async def send_sync(self, event: dict[str, Any]) -> None:
        await self.send(SYNC_FRAME)

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.group_name is not None:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)
