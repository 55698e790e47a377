from django.dispatch import Signal

# Sent with `client` and `duplicate`, inside the merge's transaction, before `duplicate` is deleted.
clients_merging = Signal()
