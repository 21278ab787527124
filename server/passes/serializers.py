from rest_framework import serializers

from passes.limits import MAX_CIPHERTEXT_BYTES, MAX_PAGE_COUNT, MAX_RENTER_NAME_LENGTH


class NewPassSerializer(serializers.Serializer):
    renterName = serializers.CharField(source="renter_name", max_length=MAX_RENTER_NAME_LENGTH)
    expiresAt = serializers.DateTimeField(
        source="expires_at", help_text="Between 1 hour and 90 days from now."
    )
    installId = serializers.UUIDField(source="install_id")
    files = serializers.ListField(
        child=serializers.FileField(),
        min_length=1,
        help_text=(
            f"Ciphertext of the manifest, then of at most {MAX_PAGE_COUNT} pages; "
            f"at most {MAX_CIPHERTEXT_BYTES} bytes in total."
        ),
    )


class CreatedPassSerializer(serializers.Serializer):
    serverPassId = serializers.UUIDField()
    ownerSecret = serializers.CharField(help_text="Returned once; the server stores its hash.")


class PassSerializer(serializers.Serializer):
    expiresAt = serializers.DateTimeField(source="expires_at")
    fileCount = serializers.IntegerField(source="file_count")


class PassActivitySerializer(serializers.Serializer):
    viewCount = serializers.IntegerField(source="view_count")
    lastViewedAt = serializers.DateTimeField(source="last_viewed_at", allow_null=True)
