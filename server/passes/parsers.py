from collections.abc import Mapping
from typing import IO, Any

from django.core.exceptions import TooManyFilesSent
from rest_framework.exceptions import ParseError
from rest_framework.parsers import DataAndFiles, MultiPartParser

from passes.errors import PassTooLarge, PassTooManyPages
from passes.limits import MAX_CIPHERTEXT_BYTES

# Covers the text fields, and the boundary and headers of every part.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class PassUploadParser(MultiPartParser):
    """Rejects an oversized body before parsing it."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> DataAndFiles:
        assert parser_context is not None
        content_length = int(parser_context["request"].headers["Content-Length"])
        if content_length > MAX_CIPHERTEXT_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise PassTooLarge
        try:
            return super().parse(stream, media_type, parser_context)
        except TooManyFilesSent:
            raise PassTooManyPages from None
        except ParseError as error:
            raise ParseError(str(error), code="invalid_request") from None
