from datetime import timedelta

MAX_PAGE_COUNT = 40
MAX_FILE_COUNT = MAX_PAGE_COUNT + 1  # The manifest is a file but not a page.
MAX_CIPHERTEXT_BYTES = 20 * 1024 * 1024
MAX_RENTER_NAME_LENGTH = 80
MAX_ACTIVE_PASSES_PER_INSTALL = 500

MIN_DURATION = timedelta(hours=1)
MAX_DURATION = timedelta(days=90)
# The phone checks the duration against its own clock, before an upload of up to 5 minutes.
DURATION_TOLERANCE = timedelta(minutes=15)
