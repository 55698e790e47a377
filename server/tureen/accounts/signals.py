"""Each signal is sent inside the transaction of its change."""

from django.dispatch import Signal

# Sent with `member`.
member_deactivated = Signal()

# Sent with `business`, which has the new time zone, and `previous_time_zone`.
time_zone_changed = Signal()
