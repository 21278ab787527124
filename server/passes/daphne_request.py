"""Stops Twisted, under Daphne, from parsing multipart bodies that Django parses anyway.

Daphne discards Twisted's result. The parse blocks the event loop, takes 12 times the body's size in
memory and answers a malformed body with an empty 400. Daphne has no setting for Twisted's option.
"""

from typing import Any

from daphne import http_protocol  # type: ignore[import-untyped]


class UnparsedWebRequest(http_protocol.WebRequest):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs, parsePOSTFormSubmission=False)


def disable_twisted_form_parsing() -> None:
    http_protocol.WebRequest = UnparsedWebRequest
