"""Plans and stores an import of rolls, whose fabrics are already in the catalogue."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.catalogue.barcodes import normalize_barcode
from app.catalogue.items import join_name_parts
from app.catalogue.models import Unit
from app.catalogue.revisions import mark_variants_changed
from app.core.context import Context
from app.core.grouping import group_by
from app.imports.catalogue import StoredCatalogue, build_draft_key, format_item_name
from app.imports.cells import build_key
from app.imports.drafts import Draft, load_drafts, save_drafts
from app.imports.matching import KeyPattern, list_patterns
from app.imports.models import ImportField as Field
from app.imports.models import ProblemCode
from app.imports.outcomes import Change, Outcome
from app.imports.roll_rows import RollRow
from app.stock.level_totals import refresh_variant_levels
from app.stock.models import MovementKind, Roll, StockMovement
from app.stock.opening import OpeningRoll, insert_opening_rolls

SELECT_ROLLS = select(
    col(Roll.id),
    col(Roll.variant_id),
    col(Roll.branch_id),
    col(Roll.roll_no),
    col(Roll.barcode),
    col(Roll.initial_meters),
    col(Roll.remaining_meters),
    col(Roll.unit_cost),
    col(Roll.dye_lot),
)


class RollPlan:
    """Building a plan only reads. `save` stores it."""

    def __init__(
        self, context: Context, branch_id: UUID, rows: list[RollRow], outcome: Outcome
    ) -> None:
        self.context = context
        self.branch_id = branch_id
        self.catalogue = StoredCatalogue(context)
        self.variants_by_pattern = index_variants(self.catalogue)
        self.rolls = load_drafts(context, SELECT_ROLLS)
        self.rolls_by_number = {roll.values["roll_no"]: roll for roll in self.rolls}
        self.rolls_by_barcode = {
            normalize_barcode(roll.values["barcode"]): roll for roll in self.rolls
        }
        self.unnamed_rolls = group_by(
            self.list_unnamed_opening_rolls(rows),
            lambda roll: (
                roll.values["variant_id"],
                roll.values["initial_meters"],
                build_key(roll.values["dye_lot"]),
            ),
        )
        self.openings: list[OpeningRoll] = []
        for row in rows:
            if variant := self.find_fabric(row):
                self.plan_row(row, variant, outcome)

    def list_unnamed_opening_rolls(self, rows: list[RollRow]) -> list[Draft]:
        """Return the rolls that rows without a roll number or barcode may have created before."""
        if all(row.roll_no or row.barcode for row in rows):
            return []
        statement = select(col(StockMovement.roll_id)).filter_by(
            branch_id=self.branch_id, kind=MovementKind.OPENING
        )
        opening_ids = set(self.context.session.connection().scalars(statement))
        named_rolls = set(map(self.find_named_roll, rows))
        return [roll for roll in self.rolls if roll.id in opening_ids and roll not in named_rolls]

    def find_named_roll(self, row: RollRow) -> Draft | None:
        if row.roll_no:
            return self.rolls_by_number.get(row.roll_no)
        return self.rolls_by_barcode.get(normalize_barcode(row.barcode))

    def find_fabric(self, row: RollRow) -> Draft | None:
        """Return the row's variant, or None after reporting an error."""
        if row.product_barcode:
            field = Field.PRODUCT_BARCODE
            variant = self.catalogue.find_variant(row.product_barcode)
            variants = [variant] if variant else []
        else:
            field = Field.NAME
            key = (build_key(row.name), build_key(row.color), build_key(row.size))
            pattern = tuple(part or None for part in key)
            variants = self.variants_by_pattern[key] or self.variants_by_pattern[pattern]
        if not variants:
            row.source.add_error(ProblemCode.UNKNOWN_PRODUCT, field)
        elif len(variants) > 1:
            row.source.add_error(ProblemCode.AMBIGUOUS_RECORD, field)
        elif self.catalogue.get_product(variants[0]).values["unit"] is not Unit.METER:
            row.source.add_error(ProblemCode.NOT_FABRIC, field)
        return variants[0] if row.source.is_valid else None

    def match_roll(self, row: RollRow, variant: Draft) -> Draft | None:
        """Return the stored roll of `row`, and report a code that belongs to something else."""
        if not row.roll_no and not row.barcode:
            rolls = self.unnamed_rolls[variant.id, row.initial_meters, build_key(row.dye_lot)]
            if rolls:
                row.source.add_warning(ProblemCode.ROLL_MATCHED_BY_LENGTH, Field.METERS)
            return rolls.pop() if rolls else None
        roll = self.find_named_roll(row)
        is_other_fabric = roll is not None and roll.values["variant_id"] != variant.id
        barcode_owner = self.catalogue.find_variant(row.barcode) or self.rolls_by_barcode.get(
            normalize_barcode(row.barcode)
        )
        if is_other_fabric and row.roll_no:
            row.source.add_error(ProblemCode.ROLL_NUMBER_TAKEN, Field.ROLL_NO)
        elif is_other_fabric or barcode_owner not in (None, roll):
            row.source.add_error(ProblemCode.BARCODE_TAKEN, Field.ROLL_BARCODE)
        return roll

    def plan_row(self, row: RollRow, variant: Draft, outcome: Outcome) -> None:
        roll = self.match_roll(row, variant)
        if not row.source.is_valid:
            return
        product = self.catalogue.get_product(variant)
        if roll is None:
            opening = OpeningRoll(
                variant_id=variant.id,
                qty=row.meters,
                unit_cost=product.values["cost_price"] if row.cost is None else row.cost,
                initial_meters=row.initial_meters,
                roll_no=row.roll_no,
                barcode=row.barcode,
                dye_lot=row.dye_lot or None,
            )
            self.openings.append(opening)
        change = Change(
            row.source.number,
            join_name_parts(row.roll_no, format_item_name(product, variant)),
            self.update_roll(row, roll) if roll else [],
            qty=None if roll else row.meters,
            unit=Unit.METER,
        )
        outcome.add_valid_row(change, is_new=roll is None)

    def update_roll(self, row: RollRow, roll: Draft) -> list[Field]:
        """A stored roll's length, cost and branch change only through stock movements."""
        if not roll.has_value("branch_id", self.branch_id):
            row.source.add_warning(ProblemCode.ROLL_IN_OTHER_BRANCH, Field.ROLL_NO)
            return []
        if not roll.has_value("remaining_meters", row.meters):
            row.source.add_warning(ProblemCode.VALUE_KEPT, Field.METERS)
        if row.cost is not None and not roll.has_value("unit_cost", row.cost):
            row.source.add_warning(ProblemCode.VALUE_KEPT, Field.COST)
        changed_fields = []
        is_new_code = normalize_barcode(row.barcode) not in self.rolls_by_barcode
        if is_new_code and roll.set_unless_blank("barcode", row.barcode):
            changed_fields.append(Field.ROLL_BARCODE)
        if roll.set_unless_blank("dye_lot", row.dye_lot):
            changed_fields.append(Field.DYE_LOT)
        return changed_fields

    def save(self) -> None:
        save_drafts(self.context, Roll, self.rolls)
        insert_opening_rolls(self.context, branch_id=self.branch_id, openings=self.openings)
        variant_ids = {opening.variant_id for opening in self.openings}
        variant_ids.update(roll.values["variant_id"] for roll in self.rolls if roll.is_changed)
        refresh_variant_levels(self.context, variant_ids)
        mark_variants_changed(self.context, variant_ids)


def index_variants(catalogue: StoredCatalogue) -> defaultdict[KeyPattern, list[Draft]]:
    """Index by name, colour and size. A row may leave out what the fabric does not vary by."""
    variants_by_pattern = defaultdict(list)
    for variant in catalogue.variants:
        name = build_key(catalogue.get_product(variant).values["name"])
        for pattern in list_patterns((name, *build_draft_key(variant, "color", "size"))):
            variants_by_pattern[pattern].append(variant)
    return variants_by_pattern
