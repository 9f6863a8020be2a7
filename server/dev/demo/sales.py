"""Random slips and settlements."""

from decimal import Decimal
from math import ceil
from random import Random
from uuid import UUID

from app.core.context import Context
from app.payments.models import PaymentMethod
from app.payments.schemas import Tender
from app.sales.models import Slip
from app.sales.schemas import SlipCreate, SlipLineCreate, SlipSettlement
from app.sales.service import create_slip
from app.sales.settlement import settle_slip
from app.sync.queries import list_catalogue_changes
from app.sync.schemas import CatalogueChangesQuery

CUT_LENGTHS = [Decimal(meters) for meters in ("1.5", "2.25", "2.5", "3.5", "4", "5")]


def create_random_slip(context: Context, *, branch_id: UUID, random: Random) -> Slip:
    catalogue = list_catalogue_changes(context, query=CatalogueChangesQuery(branch_id=branch_id))
    candidates = []
    for item in catalogue.items:
        meters = random.choice(CUT_LENGTHS)
        if rolls := [roll for roll in item.rolls if roll.remaining_meters >= meters]:
            line = SlipLineCreate(variant_id=item.variant_id, roll_id=rolls[0].id, qty=meters)
            candidates.append(line)
        elif item.qty >= 1:
            candidates.append(SlipLineCreate(variant_id=item.variant_id, qty=Decimal(1)))
    lines = random.sample(candidates, random.randint(1, 3))
    return create_slip(context, body=SlipCreate(branch_id=branch_id, lines=lines)).slip


def settle_random_slip(context: Context, *, slip: Slip, random: Random) -> None:
    if random.random() < 0.3:
        reference = f"T-{random.randint(1000, 9999)}"
        tender = Tender(method=PaymentMethod.CARD, amount=slip.total, card_ref=reference)
    else:
        tender = Tender(method=PaymentMethod.CASH, amount=Decimal(ceil(slip.total / 500) * 500))
    body = SlipSettlement(expected_total=slip.total, payments=[tender])
    settle_slip(context, slip_id=slip.id, body=body)
