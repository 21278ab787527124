"""Production settings. Importing them fails when a required environment variable is unset."""

from config.settings.base import *  # noqa: F403
from config.settings.mail import *  # noqa: F403
from config.settings.passes import *  # noqa: F403
from config.settings.portals import *  # noqa: F403
