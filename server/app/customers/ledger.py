"""Posts entries to a customer's ledger."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from app.audit.service import record_event
from app.businesses.service import get_business
from app.core.changes import Topic
from app.core.context import Context
from app.customers.errors import CreditLimitExceededError
from app.customers.models import Customer, CustomerAction, LedgerEntry, LedgerEntryType


def charge_slip(
    context: Context,
    *,
    customer: Customer,
    amount: Decimal,
    branch_id: UUID,
    slip_id: UUID,
    slip_number: int,
) -> LedgerEntry:
    """Put `amount` on the ledger. Above the credit limit, every role needs a manager PIN."""
    customer.balance += amount
    if customer.balance > customer.credit_limit:
        if context.find_approver(branch_id) is None:
            raise CreditLimitExceededError(
                f"balance={customer.balance} would exceed credit_limit={customer.credit_limit}"
            )
        record_event(
            context,
            CustomerAction.CREDIT_LIMIT_OVERRIDDEN,
            customer.id,
            name=customer.name,
            slip_number=slip_number,
            balance=customer.balance,
            credit_limit=customer.credit_limit,
        )
    entry = LedgerEntry(
        business_id=context.business_id,
        customer_id=customer.id,
        type=LedgerEntryType.CHARGE,
        amount=amount,
        balance_after=customer.balance,
        branch_id=branch_id,
        slip_id=slip_id,
        slip_number=slip_number,
        due_date=context.today + timedelta(days=get_business(context).payment_terms_days),
        created_by=context.actor.id,
        at=context.now,
        business_date=context.today,
    )
    context.session.add(entry)
    context.publish_change(Topic.CUSTOMERS)
    return entry
