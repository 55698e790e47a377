import io
import shutil
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.storage import default_storage
from django.db import models

from tureen.accounts.models import Business
from tureen.operations.export.records import build_record_expression
from tureen.operations.export.tables import list_business_querysets, list_exported_fields

COMPRESSION_LEVEL = 1  # The default level takes longer than the queries do.


def write_table(archive: ZipFile, queryset: models.QuerySet[Any]) -> None:
    records = queryset.values_list(build_record_expression(queryset.model), flat=True)
    entry = archive.open(f"data/{queryset.model._meta.label_lower}.json", "w", force_zip64=True)
    with io.TextIOWrapper(entry, encoding="utf-8") as stream:
        stream.write("[")
        for index, record in enumerate(records.iterator()):
            stream.write((",\n" if index else "\n") + record)
        stream.write("\n]\n")


def list_storage_names(queryset: models.QuerySet[Any]) -> list[str]:
    file_fields = [field for field in list_exported_fields(queryset.model) if isinstance(field, models.FileField)]
    return [name for field in file_fields for name in queryset.values_list(field.name, flat=True) if name]


def write_archive(*, business: Business, output: IO[bytes]) -> None:
    """Write a ZIP to `output` with one JSON file per model under `data/` and the stored files under `files/`."""
    storage_names: set[str] = set()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        for queryset in list_business_querysets(business):
            write_table(archive, queryset)
            storage_names.update(list_storage_names(queryset))
        for storage_name in sorted(storage_names):
            with default_storage.open(storage_name) as source, archive.open(f"files/{storage_name}", "w") as entry:
                shutil.copyfileobj(source, entry)
