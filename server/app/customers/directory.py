"""The names and phone numbers that a phone stores, to pick a slip's customer offline."""

from sqlmodel import col, func, select

from app.core.context import Context
from app.customers.models import Customer
from app.customers.schemas import CustomerContact

# The app stores the directory as one value, and Android cannot read one above 2 MB.
MAX_CONTACT_COUNT = 10_000


def list_contacts(context: Context) -> list[CustomerContact]:
    """List customers with credit first, so that `MAX_CONTACT_COUNT` drops them last."""
    statement = (
        select(Customer.id, Customer.name, Customer.phone)
        .order_by(col(Customer.credit_limit) == 0, Customer.name)
        .limit(MAX_CONTACT_COUNT)
    )
    rows = context.session.connection().execute(statement).all()
    return [CustomerContact(id=id, name=name, phone=phone) for id, name, phone in rows]


def compute_checksum(context: Context) -> str:
    """Return a value that changes with any contact, and not with a balance."""
    contact_hash = func.hashtext(func.concat(Customer.name, Customer.id, Customer.phone))
    return str(context.session.exec(select(func.coalesce(func.sum(contact_hash), 0))).one())
