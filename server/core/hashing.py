import hashlib


def hash_secret(secret: str) -> str:
    """Return the SHA-256 hex digest of `secret`, which must be random: there is no salt."""
    return hashlib.sha256(secret.encode()).hexdigest()
