"""Who may call each route, stated independently of `app.core.permissions`.

A test fails for any route of the API that is missing here.
"""

from io import BytesIO

from PIL import Image

from tests.access.cases import ALL_ROLES, MANAGERS, OWNER, TILL_STAFF, build_cases
from tests.support.accounts import PASSWORD, PIN, build_signup


def build_png():
    output = BytesIO()
    Image.new("L", (8, 8)).save(output, "PNG")
    return output.getvalue()


EMAIL = "route-table@example.com"
PAST_DATE = "2025-01-01"
PERIOD = "startDate=2025-01-01&endDate=2025-01-31"
REPORT = f"?branchId=$branch&{PERIOD}"
APPROVAL = {"approval": {"memberId": "$manager", "pin": PIN}}
CASH = {"method": "cash", "amount": "10"}
CUT = {"variantId": "$fabric", "rollId": "$roll", "qty": "1"}
SLIP = {"branchId": "$branch", "customerId": "$customer", "lines": [{**CUT, "discount": "0"}]}
SETTLEMENT = {"expectedTotal": "100", "payments": [{"method": "cash", "amount": "100"}]}
RETURN = {"lines": [{"lineId": "$sold_line", "qty": "0.5"}], "refundMethod": "cash"}
CASH_MOVEMENT = {"kind": "paid_out", "amount": "10", "reason": "Tea"}
EXPENSE = {"branchId": "$branch", "category": "rent", "amount": "10", "date": PAST_DATE}
PURCHASE = {"supplierId": "$supplier", "lines": [{"variantId": "$piece", "qty": "5", "cost": "60"}]}
TRANSFER = {"toBranch": "$second_branch", "lines": [{"variantId": "$piece", "qty": "1"}]}
PRODUCT = {"name": "Lawn", "costPrice": "60", "basePrice": "100", "taxRateId": "$tax_rate"}
STOCKED_VARIANT = {"openingStock": {"branchId": "$branch", "quantities": ["500"]}}
TAX_RATE = {"name": "GST", "percent": "5", "inclusive": True}
OPENING_BALANCE = {"amount": "10", "businessDate": PAST_DATE}
OPENING_PAYABLE = {"openingPayable": "500", "openingPayableDate": PAST_DATE}


def build_correction(replacement):
    return {"reason": "Mistyped", "replacement": replacement}


PUBLIC_CASES = build_cases(
    ALL_ROLES,
    any_branch={
        "GET /health": None,
        "POST /auth/signup": build_signup(email=EMAIL),
        "POST /auth/login": {"email": EMAIL, "password": PASSWORD},
        "POST /auth/refresh": {"refreshToken": "unknown"},
        "POST /auth/logout": {"refreshToken": "unknown"},
        "POST /auth/forgot-password": {"email": EMAIL},
        "POST /auth/reset-password": {"email": EMAIL, "code": "12345678", "newPassword": PASSWORD},
        "POST /auth/accept-invite": {
            "inviteCode": "K7",
            "password": PASSWORD,
            "displayName": "Ali",
        },
    },
)

ALL_ROLES_CASES = build_cases(
    ALL_ROLES,
    own_branch={
        "GET /dashboard?branchId=$branch": None,
        "GET /quick-picks?branchId=$branch": None,
        "GET /slips?branchId=$branch": None,
        "POST /slips": SLIP,
        "GET /slips/$pending_slip": None,
        "PUT /slips/$pending_slip": SLIP,
        "POST /slips/$pending_slip/cancel": {"reason": "Left", "fabricWasCut": True},
    },
    any_branch={
        "GET /business": None,
        "GET /branches": None,
        "GET /logos/$logo": None,
        "GET /members/me": None,
        "PUT /members/me/password": {"password": PASSWORD, "newPassword": "another-password"},
        "GET /notifications": None,
        "POST /notifications/read": {},
        "POST /notifications/collect": {"token": "phone"},
        "PUT /devices": {"token": "phone"},
        "GET /tax-rates": None,
        "GET /products?search=Lawn&limit=10": None,
        "GET /products/$product": None,
        "GET /catalogue/changes?branchId=$branch&sinceRevision=0": None,
        "GET /stock-levels?branchId=$branch": None,
        "GET /variants/$fabric/stock": None,
        "GET /stock-movements?branchId=$branch&variantId=$piece": None,
        "GET /rolls?branchId=$branch": None,
        "GET /rolls/$roll": None,
        "GET /rolls/$roll/movements": None,
        "GET /customers?search=Ayesha": None,
        "GET /customer-directory": None,
        "GET /customer-directory/checksum": None,
        "POST /customers": {"name": "Sana", "phone": "0300 1234567"},
        "GET /stock-in-transit?branchId=$branch": None,
    },
)

TILL_STAFF_CASES = build_cases(
    TILL_STAFF,
    own_branch={
        "GET /approvers?branchId=$branch": None,
        "POST /slips/$pending_slip/settle": {**SETTLEMENT, "customerId": "$customer"},
        "GET /slips/$settled_slip/void/preview": None,
        "POST /slips/$settled_slip/void": {"reason": "Wrong item", **APPROVAL},
        "POST /slips/$settled_slip/returns": {**RETURN, "branchId": "$branch", **APPROVAL},
        "GET /shifts?branchId=$branch": None,
        "POST /shifts": {"branchId": "$second_branch", "openingFloat": "0"},
        "GET /shifts/current?branchId=$branch": None,
        "GET /shifts/$open_shift": None,
        "POST /shifts/$open_shift/close": {"countedCash": "1", "retainedCash": "0"},
        "POST /shifts/$open_shift/cash-movements": {**CASH_MOVEMENT, **APPROVAL},
        f"GET /reconciliation?branchId=$branch&businessDate={PAST_DATE}": None,
        "GET /cash-movements/$cash_movement": None,
        "POST /customers/$customer/repayments": {**CASH, "branchId": "$branch"},
    },
    any_branch={
        "POST /slips/$settled_slip/returns/preview": RETURN,
        "GET /slips/$settled_slip": None,
        "GET /slips/$settled_slip/reversals": None,
        "GET /reversals/$reversal": None,
        "GET /aging/totals": None,
        "GET /customers/$customer": None,
        "PATCH /customers/$customer": {"name": "Sana"},
        "GET /customers/$customer/ledger": None,
        f"GET /customers/$customer/statement?{PERIOD}": None,
        "GET /customers/$customer/aging": None,
        "GET /ledger-entries/$repayment": None,
    },
)

MANAGER_CASES = build_cases(
    MANAGERS,
    own_branch={
        "POST /shifts/$closed_shift/approve": {},
        "GET /corrections/$correction": None,
        "POST /cash-movements/$cash_movement/correct": build_correction(CASH_MOVEMENT),
        "POST /repayments/$repayment/correct": build_correction(
            {**CASH, "customerId": "$customer"}
        ),
        "PUT /branch-prices": {"branchId": "$branch", "variantId": "$piece", "price": "90"},
        "POST /rolls": {"branchId": "$branch", "variantId": "$fabric", "initialMeters": "9"},
        "POST /stock-adjustments": {
            "branchId": "$branch",
            "variantId": "$fabric",
            "rollId": "$roll",
            "qtyChange": "1",
            "reason": "remeasure",
        },
        "GET /stocktakes?branchId=$branch": None,
        "POST /stocktakes": {"branchId": "$second_branch"},
        "GET /stocktakes/$stocktake": None,
        "GET /stocktakes/$stocktake/counts": None,
        "POST /stocktakes/$stocktake/counts": CUT,
        "DELETE /stocktake-counts/$stocktake_count": None,
        "GET /stocktakes/$stocktake/uncounted": None,
        "POST /stocktakes/$stocktake/post": None,
        "POST /stocktakes/$stocktake/cancel": None,
        "GET /transfers?branchId=$branch": None,
        "POST /transfers": {**TRANSFER, "fromBranch": "$branch"},
        "GET /transfers/$draft_transfer": None,
        "PUT /transfers/$draft_transfer": TRANSFER,
        "POST /transfers/$draft_transfer/send": None,
        "POST /transfers/$sent_transfer/receive": {},
        "POST /transfers/$sent_transfer/cancel": None,
        "GET /purchase-orders?branchId=$branch": None,
        "POST /purchase-orders": {**PURCHASE, "branchId": "$branch"},
        "GET /purchase-orders/$draft_order": None,
        "PUT /purchase-orders/$draft_order": PURCHASE,
        "POST /purchase-orders/$draft_order/send": None,
        "POST /purchase-orders/$draft_order/cancel": None,
        "POST /purchase-orders/$partial_order/close": None,
        "GET /goods-receipts?branchId=$branch": None,
        "POST /goods-receipts": {**PURCHASE, "branchId": "$branch", "poId": "$partial_order"},
        "GET /goods-receipts/$goods_receipt": None,
        "POST /goods-receipts/$goods_receipt/correct": build_correction(PURCHASE),
        "POST /suppliers/$supplier/payments": {**CASH, "branchId": "$branch"},
        "POST /supplier-payments/$supplier_payment/correct": build_correction(
            {**CASH, "supplierId": "$supplier"}
        ),
        f"GET /expenses{REPORT}": None,
        "POST /expenses": EXPENSE,
        f"GET /expenses/summary{REPORT}": None,
        "GET /expenses/$expense": None,
        "PATCH /expenses/$expense": {"amount": "20", "date": PAST_DATE},
        "DELETE /expenses/$expense": None,
        f"GET /reports/summary{REPORT}": None,
        f"GET /reports/payment-methods{REPORT}": None,
        f"GET /reports/daily-sales{REPORT}": None,
        f"GET /reports/top-items{REPORT}": None,
        f"GET /reports/staff{REPORT}": None,
        f"GET /reports/branches{REPORT}": None,
        f"GET /reports/taxes{REPORT}": None,
        f"GET /reports/sales-register{REPORT}": None,
        f"GET /reports/write-offs{REPORT}": None,
        f"GET /reports/exception-totals{REPORT}": None,
        f"GET /reports/exceptions{REPORT}": None,
        "GET /reports/stock-value?branchId=$branch": None,
        "GET /reports/slow-rolls?branchId=$branch&idleDayCount=1": None,
    },
    any_branch={
        "PUT /members/me/pin": {"pin": "9876", "password": PASSWORD},
        "GET /aging/customers": None,
        "GET /variants/$piece/last-cost": None,
        "GET /payables": None,
        "GET /suppliers?search=Mills": None,
        "POST /suppliers": {"name": "Ravi Mills", "note": "Lawn"},
        "GET /suppliers/$supplier": None,
        "PATCH /suppliers/$supplier": {"name": "Ravi Mills"},
        "GET /suppliers/$supplier/entries": None,
        "GET /supplier-entries/$supplier_payment": None,
    },
)

OWNER_CASES = build_cases(
    OWNER,
    any_branch={
        "PATCH /business": {"name": "Renamed", "paymentTermsDays": "30", "timeZone": "UTC"},
        "POST /branches": {"name": "Fourth", "receiptFooter": "Thank you"},
        "PATCH /branches/$branch": {"name": "Renamed", "taxRateIds": ["$tax_rate"]},
        "PUT /branches/$branch/logo": build_png(),
        "DELETE /branches/$branch/logo": None,
        "GET /members": None,
        "PATCH /members/$cashier": {"branchIds": ["$branch"]},
        "POST /auth/invite": {"email": EMAIL, "role": "cashier", "branchIds": ["$branch"]},
        "GET /invites": None,
        "DELETE /invites/$invite": None,
        "POST /tax-rates": {**TAX_RATE, "name": "VAT"},
        "PATCH /tax-rates/$tax_rate": TAX_RATE,
        "POST /products": {**PRODUCT, "unit": "meter", "variants": [STOCKED_VARIANT]},
        "PATCH /products/$product": {**PRODUCT, "variants": [{"id": "$fabric", "barcode": "A1"}]},
        "POST /customers/$new_customer/opening-balance": OPENING_BALANCE,
        "POST /opening-balances/$opening_balance/correct": build_correction(OPENING_BALANCE),
        "POST /suppliers/$new_supplier/opening-payable": OPENING_PAYABLE,
        "POST /opening-payables/$opening_payable/correct": build_correction(OPENING_PAYABLE),
        "POST /imports/products?branchId=$branch": b"Product,Price\nSilk,900",
        "POST /imports/rolls?branchId=$branch": b"Product,Meters\nLawn,30",
        "POST /imports/customers": b"Name\nSana",
        "POST /imports/suppliers": b"Name\nRavi Mills",
        "GET /imports/products/template": None,
        "GET /imports/products/export?branchId=$branch": None,
        f"GET /audit/events?{PERIOD}": None,
        "GET /audit/events/$audit_event": None,
        "GET /audit/verify": None,
        # Other roles reach these routes, but not with a credit limit or an opening amount.
        "POST /customers": {"name": "Sana", "openingBalance": "9", "openingBalanceDate": PAST_DATE},
        "PATCH /customers/$new_customer": {"creditLimit": "500"},
        "POST /suppliers": {"name": "Ravi Mills", **OPENING_PAYABLE},
    },
)

PROTECTED_CASES = ALL_ROLES_CASES + TILL_STAFF_CASES + MANAGER_CASES + OWNER_CASES
ALL_CASES = PUBLIC_CASES + PROTECTED_CASES


def get_case(method_and_path):
    return next(case for case in ALL_CASES if str(case) == method_and_path)
