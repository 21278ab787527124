from config.settings.base import env

ADMINS = [(address, address) for address in env.list("ADMIN_EMAILS", default=[])]
SERVER_EMAIL = env.str("SERVER_EMAIL", default="criss@localhost")
EMAIL_SUBJECT_PREFIX = "[Criss] "
EMAIL_TIMEOUT = 10
# Sets EMAIL_BACKEND, EMAIL_HOST, EMAIL_PORT, the credentials and the TLS mode.
globals().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
