from pathlib import Path

from config.settings.base import BASE_DIR, env

STORAGES = {
    "default": {
        "BACKEND": env.str(
            "STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": env.json("STORAGE_OPTIONS", default={}),
    },
}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "files"))

VIEWER_PATH = Path(
    env.str("VIEWER_PATH", default=str(BASE_DIR.parent / "viewer" / "dist" / "index.html"))
)
CORS_EXPOSE_HEADERS = ["X-Server-Time"]
