"""The names and phone numbers that a phone stores, to pick a slip's customer offline."""

from sqlmodel import col, func, null, select

from app.core.context import Context
from app.core.sql_json import build_json_array, select_json_text
from app.customers.models import Customer

# The app stores the directory as one value, and Android cannot read one above 2 MB.
MAX_CONTACT_COUNT = 10_000


def read_contacts_json(context: Context) -> str:
    """Return a page of `CustomerContact`. `MAX_CONTACT_COUNT` drops customers with credit last."""
    contacts = (
        select(Customer.id, Customer.name, Customer.phone)
        .where(context.match_business(Customer))
        .order_by(col(Customer.credit_limit) == 0, Customer.name)
        .limit(MAX_CONTACT_COUNT)
        .subquery()
    )
    items = build_json_array(contacts.select().order_by(contacts.c.name))
    page = select_json_text(items=items, next_cursor=null())
    return context.session.connection().execute(page).scalar_one()


def compute_checksum(context: Context) -> str:
    """Return a value that changes with any contact, and not with a balance."""
    contact_hash = func.hashtext(func.concat(Customer.name, Customer.id, Customer.phone))
    return str(context.session.exec(select(func.coalesce(func.sum(contact_hash), 0))).one())
