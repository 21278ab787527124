from django.urls import path
from django.views.decorators.cache import cache_control

from passes.viewer import serve_viewer
from passes.views import PassActivityView, PassCreateView, PassDetailView, PassFileView

disable_caching = cache_control(no_store=True)

urlpatterns = [
    path("p", serve_viewer),
    path("passes", disable_caching(PassCreateView.as_view())),
    path("passes/<uuid:id>", disable_caching(PassDetailView.as_view())),
    path("passes/<uuid:id>/files/<int:index>", disable_caching(PassFileView.as_view())),
    path("passes/<uuid:id>/activity", disable_caching(PassActivityView.as_view())),
]
