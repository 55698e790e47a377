from datetime import UTC, date, datetime, time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tureen.core.local_time import NonexistentLocalTimeError, convert_to_local, convert_to_utc


def test_time_skipped_by_a_clock_change_is_rejected():
    with pytest.raises(NonexistentLocalTimeError):
        convert_to_utc(date(2027, 3, 28), time(2, 30), "Europe/Berlin")


def test_repeated_time_resolves_to_its_first_occurrence():
    assert convert_to_utc(date(2027, 10, 31), time(2, 30), "Europe/Berlin") == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


@given(
    st.integers(min_value=1_700_000_000, max_value=2_000_000_000),
    st.sampled_from(["Europe/Berlin", "America/Santiago", "Asia/Kolkata", "Australia/Lord_Howe"]),
)
def test_wall_clock_time_survives_a_round_trip(timestamp, time_zone):
    local = convert_to_local(datetime.fromtimestamp(timestamp, UTC), time_zone)
    round_trip = convert_to_local(convert_to_utc(local.date(), local.time(), time_zone), time_zone)
    assert (round_trip.date(), round_trip.time()) == (local.date(), local.time())
