from django.dispatch import Signal

# Sent with `email`, inside the transaction that stores its final status: sent, failed or unknown.
email_finished = Signal()
