from django.contrib.auth import hashers


class Argon2PasswordHasher(hashers.Argon2PasswordHasher):
    """OWASP's minimum Argon2id configuration. Django's default needs 100 MiB for each concurrent sign-in."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
