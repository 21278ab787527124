from rest_framework.exceptions import APIException, NotFound

from passes.limits import MAX_ACTIVE_PASSES_PER_INSTALL, MAX_CIPHERTEXT_BYTES, MAX_PAGE_COUNT


class PassNotFound(NotFound):
    default_detail = "No pass has this id."


class PassInactive(APIException):
    status_code = 410
    default_code = "pass_inactive"
    default_detail = "The pass has expired or was revoked."


class PassTooLarge(APIException):
    status_code = 413
    default_code = "pass_too_large"
    default_detail = f"files must total at most {MAX_CIPHERTEXT_BYTES} bytes."


class PassTooManyPages(APIException):
    status_code = 400
    default_code = "pass_too_many_pages"
    default_detail = f"files must hold the manifest and at most {MAX_PAGE_COUNT} pages."


class PassLimitReached(APIException):
    status_code = 409
    default_code = "pass_limit_reached"
    default_detail = f"installId already has {MAX_ACTIVE_PASSES_PER_INSTALL} active passes."


class PassEndOutOfRange(APIException):
    status_code = 400
    default_code = "pass_end_out_of_range"
    default_detail = "expiresAt must be between 1 hour and 90 days from now."
