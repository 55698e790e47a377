from django.utils.crypto import salted_hmac


def hash_secret(secret: str) -> str:
    return salted_hmac("tureen.sign_in", secret, algorithm="sha256").hexdigest()
