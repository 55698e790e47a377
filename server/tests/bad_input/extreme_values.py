"""Values that random generation rarely finds, and that databases, decimals and calendars reject."""

LONE_SURROGATE = "\ud800"
TEXTS = ["a\0b", LONE_SURROGATE, "a\x01\x0b\ufffeb", "a\r\nb", " "]
NUMBERS = [-1, 0, 2**31 - 1, 10**30, "99999999999", "0.000001", "1e999999999", "NaN", "²"]
DATES = ["0001-01-01", "2000-01-01", "2999-12-31", "9999-12-31", "2027-02-30"]
TIMES = ["24:00", "23:59:59.999999", "12:00+14:00"]
WRONG_TYPES = [None, [{}]]
