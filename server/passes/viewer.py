from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import conditional_page, require_safe


@csrf_exempt
@require_safe
@gzip_page
@conditional_page
@cache_control(no_cache=True)
def serve_viewer(request: HttpRequest) -> HttpResponse:
    try:
        html = settings.VIEWER_PATH.read_bytes()
    except FileNotFoundError:
        raise ImproperlyConfigured(
            f"VIEWER_PATH ({settings.VIEWER_PATH}) does not exist; run `npm run build:viewer`."
        ) from None
    return HttpResponse(
        html,
        headers={
            # The page carries the rest of its policy; a <meta> element cannot set this directive.
            "Content-Security-Policy": "frame-ancestors 'none'",
            "X-Robots-Tag": "noindex",
        },
    )
