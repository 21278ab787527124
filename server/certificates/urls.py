from django.urls import path
from django.views.decorators.cache import never_cache

from certificates.views import CertificateFetchView

urlpatterns = [path("certificates/fetch", never_cache(CertificateFetchView.as_view()))]
