"""Each signal is sent inside the transaction that writes its row."""

from django.dispatch import Signal

# Sent with `invoice`, an invoice or credit note that has its number and content. Its PDF is stored afterwards.
invoice_issued = Signal()

# Sent with `payment`, when it becomes paid.
payment_recorded = Signal()

# Sent with `refund`.
refund_recorded = Signal()
