"""Creates and edits customers."""

from uuid import UUID

from app.audit.service import apply_changes, record_event
from app.core.changes import Topic
from app.core.context import Context
from app.core.dates import require_not_future
from app.core.permissions import Permission
from app.customers.models import Customer, CustomerAction
from app.customers.opening_balances import post_opening_balance
from app.customers.schemas import CustomerCreate, CustomerUpdate, OpeningBalanceCreate


def create_customer(context: Context, *, body: CustomerCreate) -> Customer:
    if body.credit_limit or body.opening_balance:
        context.actor.require_permission(Permission.MANAGE_CREDIT)
    customer = Customer(
        business_id=context.business_id,
        name=body.name,
        phone=body.phone,
        credit_limit=body.credit_limit,
    )
    context.session.add(customer)
    record_event(
        context,
        CustomerAction.CREATED,
        customer.id,
        name=customer.name,
        credit_limit=customer.credit_limit,
    )
    if body.opening_balance:
        business_date = body.opening_balance_date or context.today
        require_not_future(context, business_date, field="openingBalanceDate")
        opening = OpeningBalanceCreate(amount=body.opening_balance, business_date=business_date)
        post_opening_balance(context, customer, opening)
    context.publish_change(Topic.CUSTOMERS)
    return customer


def update_customer(context: Context, *, customer_id: UUID, body: CustomerUpdate) -> Customer:
    customer = context.get_record(Customer, customer_id)
    if body.credit_limit is not None:
        context.actor.require_permission(Permission.MANAGE_CREDIT)
    if changes := apply_changes(customer, body.get_changes()):
        record_event(
            context, CustomerAction.UPDATED, customer.id, name=customer.name, changes=changes
        )
        context.publish_change(Topic.CUSTOMERS)
    return customer
