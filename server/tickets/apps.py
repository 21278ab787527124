from django.apps import AppConfig

from tickets.encryption import create_cipher


class TicketsConfig(AppConfig):
    name = "tickets"

    def ready(self) -> None:
        # An invalid key stops the process at startup, before any request needs it.
        create_cipher()
