"""Serializer parts that normalise values as people type or paste them."""

import re
import unicodedata
from typing import Any

from rest_framework import serializers

# Whitespace, the soft hyphen, and the zero-width and direction marks in text pasted from mail.
IGNORED_CHARACTERS = re.compile(r"[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
DASHES = re.compile(r"[\u2010-\u2015\u2212]")
DIGIT_SEPARATORS = re.compile(r"[-.]")

OPTIONAL: dict[str, Any] = {"default": None, "allow_null": True}
OPTIONAL_TEXT: dict[str, Any] = {**OPTIONAL, "allow_blank": True}


class TrimmedSerializer(serializers.Serializer):
    def to_internal_value(self, data: Any) -> Any:
        """Trim every string in `data`, and treat a blank string as null."""
        if isinstance(data, dict):
            data = {
                name: (value.strip() or None) if isinstance(value, str) else value
                for name, value in data.items()
            }
        return super().to_internal_value(data)


class IdentifierField(serializers.CharField):
    """Free text, normalised to upper case with ASCII hyphens and no whitespace."""

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        identifier = DASHES.sub("-", IGNORED_CHARACTERS.sub("", text)).upper()
        if not identifier and not self.allow_blank:
            self.fail("blank")
        return identifier


class DigitsField(IdentifierField):
    """Exactly `digit_count` digits, which may be grouped with spaces, hyphens or dots."""

    default_error_messages = {"digit_count": "Must be exactly {digit_count} digits."}

    def __init__(self, *, digit_count: int, **kwargs: Any) -> None:
        self.digit_count = digit_count
        super().__init__(help_text=f"{digit_count} digits; separators are ignored.", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        digits = DIGIT_SEPARATORS.sub("", super().to_internal_value(data))
        if not (len(digits) == self.digit_count and digits.isascii() and digits.isdigit()):
            self.fail("digit_count", digit_count=self.digit_count)
        return digits
