from django.urls import path
from django.views.decorators.cache import never_cache

from tickets.stream import AlertStreamConsumer
from tickets.views import AlertMessageListView, AlertMessageView, AlertStateView, TicketLookupView

urlpatterns = [
    path("tickets/lookup", never_cache(TicketLookupView.as_view())),
    path("alerts", AlertStateView.as_view()),
    path("alerts/messages", never_cache(AlertMessageListView.as_view())),
    path("alerts/messages/<uuid:id>", AlertMessageView.as_view()),
]

websocket_urlpatterns = [path("alerts/stream", AlertStreamConsumer.as_asgi())]
