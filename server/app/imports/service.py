"""Runs an import: parse the file, lock the business, plan against stored records, and store.

A dry run takes the same steps without the lock and the last one, so its report is the import's.
"""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

from app.audit.service import record_event
from app.auth.dependencies import begin_write
from app.branches.access import get_active_branch
from app.core.context import Context
from app.core.money import sum_amounts
from app.core.schemas import MAX_NAME_LENGTH
from app.imports.account_ledgers import Ledger
from app.imports.accounts import AccountPlan, read_account_rows
from app.imports.cells import format_cell
from app.imports.models import ImportAction, ImportKind
from app.imports.product_rows import read_product_rows
from app.imports.products import ProductPlan
from app.imports.reports import build_report_fields
from app.imports.roll_rows import read_roll_rows
from app.imports.rolls import RollPlan
from app.imports.schemas import (
    AccountImportReport,
    BranchImportOptions,
    ImportOptions,
    NewTaxRate,
    ProductImportReport,
    RollImportReport,
)
from app.imports.tables import Table


@dataclass(frozen=True)
class Upload:
    name: str
    content: bytes


def import_products(
    context: Context, *, upload: Upload, options: BranchImportOptions
) -> ProductImportReport:
    table = Table(upload.content, ImportKind.PRODUCTS, options)
    rows = read_product_rows(table)
    context = context if options.dry_run else begin_write(context)
    branch = get_active_branch(context, options.branch_id)
    plan = ProductPlan(context, branch.id, rows, table.outcome)
    report = ProductImportReport(
        **build_report_fields(table),
        product_count=len(plan.products),
        variant_count=len(plan.variants),
        new_tax_rates=[NewTaxRate.model_validate(rate) for rate in plan.list_new_tax_rates()],
    )
    if not options.dry_run:
        store_import(context, upload, table, plan.save, branch_name=branch.name)
    return report


def import_rolls(
    context: Context, *, upload: Upload, options: BranchImportOptions
) -> RollImportReport:
    table = Table(upload.content, ImportKind.ROLLS, options)
    rows = read_roll_rows(table)
    context = context if options.dry_run else begin_write(context)
    branch = get_active_branch(context, options.branch_id)
    plan = RollPlan(context, branch.id, rows, table.outcome)
    if not options.dry_run:
        store_import(context, upload, table, plan.save, branch_name=branch.name)
    return RollImportReport(
        **build_report_fields(table),
        roll_count=table.outcome.valid_count,
        new_meters=sum_amounts(opening.qty for opening in plan.openings),
    )


def import_accounts(
    context: Context, *, ledger: Ledger, upload: Upload, options: ImportOptions
) -> AccountImportReport:
    table = Table(upload.content, ledger.kind, options)
    rows = read_account_rows(table, ledger, today=context.today)
    context = context if options.dry_run else begin_write(context)
    plan = AccountPlan(context, ledger, rows, table.outcome)
    opening_total = sum_amounts(opening.amount for opening in plan.openings)
    if not options.dry_run:
        store_import(context, upload, table, plan.save, amount=opening_total)
    return AccountImportReport(
        **build_report_fields(table),
        account_count=table.outcome.valid_count,
        opening_total=opening_total,
    )


def store_import(
    context: Context, upload: Upload, table: Table, save_plan: Callable[[], None], **payload: object
) -> None:
    """Save the plan with one audit event, unless it changes nothing."""
    outcome = table.outcome
    if not outcome.created and not outcome.updated:
        return
    save_plan()
    record_event(
        context,
        ImportAction.COMPLETED,
        uuid4(),
        name=format_cell(upload.name)[:MAX_NAME_LENGTH],
        sha256=hashlib.sha256(upload.content).hexdigest(),
        kind=table.kind,
        created_count=len(outcome.created),
        updated_count=len(outcome.updated),
        invalid_row_count=table.invalid_row_count,
        **payload,
    )
