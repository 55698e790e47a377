import base64
from functools import partial

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models.fields.files import FieldFile

PDF_CONTENT_TYPE = "application/pdf"


def encode_data_uri(content: bytes, content_type: str) -> str:
    return f"data:{content_type};base64,{base64.b64encode(content).decode()}"


def delete_file_on_commit(storage_name: str) -> None:
    transaction.on_commit(partial(default_storage.delete, storage_name))


def read_stored_file(stored_file: FieldFile) -> bytes:
    with stored_file.open("rb"):
        return bytes(stored_file.read())
