from django.urls import include, path

from core.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("passes.urls")),
    path("", include("certificates.urls")),
    path("", include("tickets.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
