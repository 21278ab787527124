import uuid
from datetime import timedelta

import factory
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from core.hashing import hash_secret
from passes.models import RentalPass

OWNER_SECRET = "sample-owner-secret"
OWNER_HEADERS = {"Authorization": f"Bearer {OWNER_SECRET}"}


class RentalPassFactory(factory.django.DjangoModelFactory):
    """Builds an active pass whose file at each index holds `ciphertext <index>`."""

    class Meta:
        model = RentalPass
        skip_postgeneration_save = True

    class Params:
        expired = factory.Trait(expires_at=factory.LazyFunction(timezone.now))
        revoked = factory.Trait(revoked_at=factory.LazyFunction(timezone.now))

    owner_install_id = factory.LazyFunction(uuid.uuid4)
    owner_secret_hash = hash_secret(OWNER_SECRET)
    renter_name = "Sample Renter"
    file_count = 2
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))

    @factory.post_generation
    def store_files(self, create, extracted):
        for file_index, file_key in enumerate(self.file_keys):
            default_storage.save(file_key, ContentFile(f"ciphertext {file_index}".encode()))
