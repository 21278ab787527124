from django.apps import AppConfig


class PassesConfig(AppConfig):
    name = "passes"

    def ready(self) -> None:
        from passes.daphne_request import disable_twisted_form_parsing

        disable_twisted_form_parsing()
