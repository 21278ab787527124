from config.settings.base import REDIS_URL, env

TICKET_PORTAL_URL = env.str("TICKET_PORTAL_URL", default="")
CERTIFICATE_PORTAL_URL = env.str("CERTIFICATE_PORTAL_URL", default="")
PORTAL_USER_AGENT = env.str("PORTAL_USER_AGENT", default="Criss/1.0")
PORTAL_CALLER_ADDRESS = env.str("PORTAL_CALLER_ADDRESS", default="")
# The app's own timeout is 20 s.
PORTAL_TIMEOUT_SECONDS = 15

LICENCE_ENCRYPTION_KEYS = env.list("LICENCE_ENCRYPTION_KEYS")
ALERT_CHECKS_PER_MINUTE = env.int("ALERT_CHECKS_PER_MINUTE", default=120)

# The pub/sub layer resubscribes after a Redis restart; the default layer loses its groups.
CHANNEL_LAYER_CONFIG = {"hosts": [REDIS_URL], "prefix": "criss"}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": CHANNEL_LAYER_CONFIG,
    }
}
