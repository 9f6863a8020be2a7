from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response, UploadFile

from app.auth.dependencies import ReadContext, require_permission
from app.core.body_limit import MULTIPART_OVERHEAD_BYTES, read_upload
from app.core.permissions import Permission
from app.imports import service
from app.imports.account_ledgers import CUSTOMER_LEDGER, SUPPLIER_LEDGER
from app.imports.exports import TEMPLATE_ROWS, ExportRows, list_export_rows
from app.imports.limits import MAX_FILE_BYTES
from app.imports.models import ImportKind
from app.imports.schemas import (
    AccountImportReport,
    BranchImportOptions,
    FileFormat,
    ImportOptions,
    ProductImportReport,
    RollImportReport,
)
from app.imports.writers import write_file

MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
MEDIA_TYPES = {
    FileFormat.CSV: "text/csv",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}
}

router = APIRouter(
    prefix="/imports",
    tags=["imports"],
    dependencies=[require_permission(Permission.MANAGE_BUSINESS)],
)


def get_upload(file: UploadFile) -> service.Upload:
    return service.Upload(file.filename or "", read_upload(file, max_bytes=MAX_FILE_BYTES))


UploadDep = Annotated[service.Upload, Depends(get_upload)]


@router.post("/products", max_body_size=MAX_BODY_BYTES)
def import_products(
    context: ReadContext, upload: UploadDep, options: Annotated[BranchImportOptions, Query()]
) -> ProductImportReport:
    return service.import_products(context, upload=upload, options=options)


@router.post("/rolls", max_body_size=MAX_BODY_BYTES)
def import_rolls(
    context: ReadContext, upload: UploadDep, options: Annotated[BranchImportOptions, Query()]
) -> RollImportReport:
    return service.import_rolls(context, upload=upload, options=options)


@router.post("/customers", max_body_size=MAX_BODY_BYTES)
def import_customers(
    context: ReadContext, upload: UploadDep, options: Annotated[ImportOptions, Query()]
) -> AccountImportReport:
    return service.import_accounts(context, ledger=CUSTOMER_LEDGER, upload=upload, options=options)


@router.post("/suppliers", max_body_size=MAX_BODY_BYTES)
def import_suppliers(
    context: ReadContext, upload: UploadDep, options: Annotated[ImportOptions, Query()]
) -> AccountImportReport:
    return service.import_accounts(context, ledger=SUPPLIER_LEDGER, upload=upload, options=options)


@router.get("/{kind}/template", response_class=Response, responses=FILE_RESPONSES)
def download_template(kind: ImportKind, format: FileFormat = FileFormat.CSV) -> Response:
    return build_file_response(kind, TEMPLATE_ROWS[kind], format)


@router.get("/{kind}/export", response_class=Response, responses=FILE_RESPONSES)
def download_export(
    context: ReadContext,
    kind: ImportKind,
    branch_id: Annotated[UUID | None, Query(alias="branchId")] = None,
    format: FileFormat = FileFormat.CSV,
) -> Response:
    rows = list_export_rows(context, kind=kind, branch_id=branch_id)
    return build_file_response(kind, rows, format)


def build_file_response(kind: ImportKind, rows: ExportRows, file_format: FileFormat) -> Response:
    return Response(
        write_file(kind, rows, file_format),
        media_type=MEDIA_TYPES[file_format],
        headers={"Content-Disposition": f'attachment; filename="{kind}.{file_format}"'},
    )
