"""A content version is a hash of the values that a document prints, so no template or translation affects it."""

import hashlib
import json
from dataclasses import is_dataclass
from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from typing import Any
from uuid import UUID

EVENT_FIELDS = ("title", "service_at", "venue", "headcount")
LETTERHEAD_FIELDS = ("name", "contact_email", "logo_id", "country", "time_zone")


def copy_attributes(source: object, *names: str, **other_values: Any) -> SimpleNamespace:
    """Return an object with only these values, so that a template cannot print one that is not hashed."""
    return SimpleNamespace(**{name: getattr(source, name) for name in names}, **other_values)


def hash_content(content: dict[str, Any]) -> str:
    return hashlib.sha256(json.dumps(content, default=encode_value, sort_keys=True).encode()).hexdigest()


def encode_value(value: object) -> Any:
    """Encode equal values equally, whatever their scale or time zone."""
    if isinstance(value, SimpleNamespace) or is_dataclass(value):
        return vars(value)
    if isinstance(value, Decimal):
        return f"{value.normalize():f}"
    if isinstance(value, datetime):
        return value.astimezone(UTC).isoformat()
    if isinstance(value, date | UUID):
        return str(value)
    raise TypeError(f"content has a value of type={type(value).__name__}, expected plain data")
