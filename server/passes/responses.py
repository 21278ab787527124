from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

CIPHERTEXT_MEDIA_TYPE = "application/octet-stream"
STREAM_BLOCK_BYTES = 1024 * 1024


async def stream_file(file: File) -> AsyncIterator[bytes]:
    # Asynchronous, because under ASGI Django reads a synchronous iterator whole before sending it.
    with file:
        while block := await sync_to_async(file.read)(STREAM_BLOCK_BYTES):
            yield block


def create_ciphertext_response(file: File) -> HttpResponseBase:
    """Return a response that sends and closes `file`. Only a file of several blocks is streamed."""
    headers = {"Content-Type": CIPHERTEXT_MEDIA_TYPE, "Content-Length": file.size}
    if file.size > STREAM_BLOCK_BYTES:
        return StreamingHttpResponse(stream_file(file), headers=headers)
    with file:
        return HttpResponse(file.read(), headers=headers)
