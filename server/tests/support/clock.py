from datetime import UTC, datetime

# A Tuesday. It is also 08:00 in Dublin, and the start of every rate-limit window of up to an hour.
START_TIME = datetime(2027, 1, 12, 8, tzinfo=UTC)
