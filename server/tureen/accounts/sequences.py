from tureen.accounts.models import Business, NumberSequence


def allocate_number(*, business: Business, series: str) -> int:
    """Return the next number of `series`, starting at 1.

    The counter row stays locked until the caller's transaction ends, and a rollback releases the number, so the
    series has no gaps or duplicates.
    """
    sequence, _ = NumberSequence.objects.select_for_update().get_or_create(business=business, series=series)
    sequence.last_value += 1
    sequence.save(update_fields=["last_value"])
    return sequence.last_value
