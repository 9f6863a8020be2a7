// Generated from server/openapi.json by `npm run generate`.
// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * AcceptInviteRequest
 */
export type AcceptInviteRequest = {
    /**
     * Invitecode
     */
    inviteCode: string;
    /**
     * Password
     */
    password: string;
    /**
     * Displayname
     */
    displayName: string;
};

/**
 * AccountImportReport
 */
export type AccountImportReport = {
    /**
     * Createdcount
     */
    createdCount: number;
    /**
     * Updatedcount
     */
    updatedCount: number;
    /**
     * Unchangedcount
     */
    unchangedCount: number;
    /**
     * Invalidrowcount
     */
    invalidRowCount: number;
    /**
     * Created
     */
    created: Array<RowChange>;
    /**
     * Updated
     */
    updated: Array<RowChange>;
    /**
     * Errorcount
     */
    errorCount: number;
    /**
     * Warningcount
     */
    warningCount: number;
    /**
     * Errors
     */
    errors: Array<ImportProblem>;
    /**
     * Warnings
     */
    warnings: Array<ImportProblem>;
    /**
     * Columns
     */
    columns: Array<FileColumn>;
    /**
     * Mapping
     */
    mapping: Array<FieldMatch>;
    /**
     * Ambiguousdate
     *
     * A value that only `dateOrder` settles.
     */
    ambiguousDate: string | null;
    /**
     * Ambiguousnumber
     *
     * One that only `decimalSeparator` settles.
     */
    ambiguousNumber: string | null;
    /**
     * Accountcount
     */
    accountCount: number;
    /**
     * Openingtotal
     *
     * The sum of the new opening balances.
     */
    openingTotal: string;
};

/**
 * AdjustmentReason
 *
 * The movement kinds that a member can enter directly.
 */
export type AdjustmentReason = 'opening' | 'damage' | 'sample' | 'remeasure' | 'end_piece';

/**
 * AgingBasis
 *
 * The date from which a charge's days are counted.
 */
export type AgingBasis = 'charge_date' | 'due_date';

/**
 * AgingRead
 */
export type AgingRead = {
    basis: AgingBasis;
    /**
     * Notyetdue
     *
     * Zero unless `basis` is `due_date`.
     */
    notYetDue: string;
    /**
     * Days0To30
     */
    days0To30: string;
    /**
     * Days31To60
     */
    days31To60: string;
    /**
     * Days61To90
     */
    days61To90: string;
    /**
     * Daysover90
     */
    daysOver90: string;
    /**
     * Overdueamount
     */
    overdueAmount: string;
    /**
     * Total
     */
    total: string;
};

/**
 * AgingRowRead
 */
export type AgingRowRead = {
    basis: AgingBasis;
    /**
     * Notyetdue
     *
     * Zero unless `basis` is `due_date`.
     */
    notYetDue: string;
    /**
     * Days0To30
     */
    days0To30: string;
    /**
     * Days31To60
     */
    days31To60: string;
    /**
     * Days61To90
     */
    days61To90: string;
    /**
     * Daysover90
     */
    daysOver90: string;
    /**
     * Overdueamount
     */
    overdueAmount: string;
    /**
     * Total
     */
    total: string;
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
};

/**
 * Approval
 *
 * A manager PIN, which approves the one request that carries it.
 */
export type Approval = {
    /**
     * Memberid
     */
    memberId: string;
    /**
     * Pin
     */
    pin: string;
};

/**
 * ApproverRead
 */
export type ApproverRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Displayname
     */
    displayName: string;
    role: Role;
};

/**
 * AuditEventRead
 */
export type AuditEventRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Sequence
     */
    sequence: number;
    /**
     * Actor
     */
    actor: string;
    /**
     * Actorname
     */
    actorName: string;
    /**
     * Action
     */
    action: 'branch.created' | 'branch.logo_removed' | 'branch.logo_uploaded' | 'branch.updated' | 'branch_price.set' | 'business.created' | 'business.updated' | 'cash_movement.created' | 'correction.created' | 'customer.created' | 'customer.credit_limit_overridden' | 'customer.opening_balance_set' | 'customer.repayment_taken' | 'customer.updated' | 'expense.created' | 'expense.deleted' | 'expense.updated' | 'goods_receipt.created' | 'import.completed' | 'invite.created' | 'invite.revoked' | 'member.joined' | 'member.password_changed' | 'member.password_reset' | 'member.pin_set' | 'member.updated' | 'product.created' | 'product.updated' | 'purchase_order.cancelled' | 'purchase_order.closed' | 'purchase_order.created' | 'purchase_order.sent' | 'purchase_order.updated' | 'roll.created' | 'shift.approved' | 'shift.closed' | 'shift.opened' | 'slip.cancelled' | 'slip.created' | 'slip.discount_approved' | 'slip.returned' | 'slip.settled' | 'slip.updated' | 'slip.voided' | 'stock.adjusted' | 'stocktake.cancelled' | 'stocktake.posted' | 'stocktake.started' | 'supplier.created' | 'supplier.opening_payable_set' | 'supplier.paid' | 'supplier.updated' | 'tax_rate.created' | 'tax_rate.updated' | 'transfer.cancelled' | 'transfer.created' | 'transfer.received' | 'transfer.sent' | 'transfer.updated' | 'variant.created' | 'variant.updated';
    /**
     * Entity
     */
    entity: string;
    /**
     * Entityid
     */
    entityId: string;
    /**
     * Payload
     */
    payload: unknown;
    /**
     * At
     */
    at: string;
    /**
     * Prevhash
     */
    prevHash: string;
    /**
     * Hash
     */
    hash: string;
};

/**
 * BalanceFilter
 */
export type BalanceFilter = 'owing' | 'overdue';

/**
 * Body_import_customers
 */
export type BodyImportCustomers = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * Body_import_products
 */
export type BodyImportProducts = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * Body_import_rolls
 */
export type BodyImportRolls = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * Body_import_suppliers
 */
export type BodyImportSuppliers = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * Body_upload_logo
 */
export type BodyUploadLogo = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * BranchCreate
 */
export type BranchCreate = {
    /**
     * Name
     */
    name: string;
    /**
     * Receiptheader
     */
    receiptHeader?: string;
    /**
     * Receiptfooter
     */
    receiptFooter?: string;
    receiptLanguage?: Language;
    /**
     * Taxnumber
     */
    taxNumber?: string;
};

/**
 * BranchPriceRead
 */
export type BranchPriceRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Price
     */
    price: string;
};

/**
 * BranchPriceUpdate
 */
export type BranchPriceUpdate = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Price
     *
     * Null restores the base price.
     */
    price?: string | null;
};

/**
 * BranchRead
 */
export type BranchRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Receiptheader
     */
    receiptHeader: string;
    /**
     * Receiptfooter
     */
    receiptFooter: string;
    receiptLanguage: Language;
    /**
     * Taxnumber
     */
    taxNumber: string;
    /**
     * Logourl
     */
    logoUrl: string | null;
    /**
     * Taxrateids
     */
    taxRateIds: Array<string>;
    /**
     * Active
     */
    active: boolean;
};

/**
 * BranchSales
 */
export type BranchSales = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Grosssales
     */
    grossSales: string;
    /**
     * Slipcount
     */
    slipCount: number;
};

/**
 * BranchStockRead
 */
export type BranchStockRead = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Rolls
     */
    rolls: Array<RollSummary>;
    /**
     * Totalqty
     */
    totalQty: string;
    /**
     * Islow
     */
    isLow: boolean;
    /**
     * Incomingqty
     */
    incomingQty: string;
    /**
     * Outgoingqty
     */
    outgoingQty: string;
};

/**
 * BranchUpdate
 */
export type BranchUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Receiptheader
     */
    receiptHeader?: string | null;
    /**
     * Receiptfooter
     */
    receiptFooter?: string | null;
    receiptLanguage?: Language | null;
    /**
     * Taxnumber
     */
    taxNumber?: string | null;
    /**
     * Taxrateids
     */
    taxRateIds?: Array<string> | null;
    /**
     * Active
     */
    active?: boolean | null;
};

/**
 * BrandColor
 */
export type BrandColor = 'indigo' | 'blue' | 'teal' | 'green' | 'rust' | 'maroon' | 'plum';

/**
 * BusinessRead
 */
export type BusinessRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Currency
     */
    currency: string;
    /**
     * Timezone
     */
    timeZone: string;
    brandColor: BrandColor;
    /**
     * Discountcappercent
     */
    discountCapPercent: string | null;
    /**
     * Lowstockthreshold
     */
    lowStockThreshold: string;
    /**
     * Paymenttermsdays
     */
    paymentTermsDays: number;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * BusinessUpdate
 */
export type BusinessUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Timezone
     */
    timeZone?: string | null;
    brandColor?: BrandColor | null;
    /**
     * Discountcappercent
     */
    discountCapPercent?: string | null;
    /**
     * Lowstockthreshold
     */
    lowStockThreshold?: string | null;
    /**
     * Paymenttermsdays
     */
    paymentTermsDays?: number | null;
};

/**
 * CancelledSlipRead
 */
export type CancelledSlipRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Number
     */
    number: number;
    /**
     * Revision
     */
    revision: number;
    status: SlipStatus;
    /**
     * Customerid
     */
    customerId: string | null;
    /**
     * Customername
     */
    customerName: string | null;
    /**
     * Customerbalance
     */
    customerBalance: string | null;
    /**
     * Lines
     */
    lines: Array<SlipLineRead>;
    /**
     * Discount
     */
    discount: string | null;
    /**
     * Discountpercent
     */
    discountPercent: string | null;
    /**
     * Targettotal
     */
    targetTotal: string | null;
    /**
     * Subtotal
     */
    subtotal: string;
    /**
     * Discounttotal
     */
    discountTotal: string;
    /**
     * Taxtotal
     */
    taxTotal: string;
    /**
     * Total
     */
    total: string;
    /**
     * Payments
     */
    payments: Array<PaymentRead>;
    /**
     * Changedue
     */
    changeDue: string;
    /**
     * Createdby
     */
    createdBy: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Settledby
     */
    settledBy: string | null;
    /**
     * Settledbyname
     */
    settledByName: string | null;
    /**
     * Settledat
     */
    settledAt: string | null;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Cancelledbyname
     */
    cancelledByName: string | null;
    /**
     * Cancelledat
     */
    cancelledAt: string | null;
    /**
     * Cancelreason
     */
    cancelReason: string | null;
    /**
     * Remnantids
     */
    remnantIds: Array<string>;
};

/**
 * CashMovementContent
 */
export type CashMovementContent = {
    /**
     * Kind
     */
    kind: 'paid_in' | 'paid_out' | 'bank_deposit';
    /**
     * Amount
     */
    amount: string;
    /**
     * Reason
     */
    reason: string;
};

/**
 * CashMovementCorrection
 */
export type CashMovementCorrection = {
    /**
     * Reason
     */
    reason: string;
    replacement?: CashMovementContent | null;
};

/**
 * CashMovementCreate
 */
export type CashMovementCreate = {
    /**
     * Kind
     */
    kind: 'paid_in' | 'paid_out' | 'bank_deposit';
    /**
     * Amount
     */
    amount: string;
    /**
     * Reason
     */
    reason: string;
    approval?: Approval | null;
};

/**
 * CashMovementKind
 */
export type CashMovementKind = 'paid_in' | 'paid_out' | 'bank_deposit' | 'expense' | 'supplier_payment';

/**
 * CashMovementRead
 */
export type CashMovementRead = {
    /**
     * Id
     */
    id: string;
    kind: CashMovementKind;
    /**
     * Amount
     *
     * Negative if the cash left the drawer.
     */
    amount: string;
    /**
     * Reason
     */
    reason: string;
    /**
     * Sourceid
     */
    sourceId: string | null;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Shiftid
     */
    shiftId: string;
    shiftStatus: ShiftStatus;
    /**
     * Isafterclose
     */
    isAfterClose: boolean;
    /**
     * Isreversed
     */
    isReversed: boolean;
    correction: CorrectionRead | null;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Approvedbyname
     */
    approvedByName: string | null;
    /**
     * At
     */
    at: string;
};

/**
 * CashTotals
 *
 * The terms of expected cash. Cash that left the drawer is negative.
 */
export type CashTotals = {
    /**
     * Openingfloat
     */
    openingFloat: string;
    /**
     * Sales
     */
    sales: string;
    /**
     * Repayments
     */
    repayments: string;
    /**
     * Paidin
     */
    paidIn: string;
    /**
     * Refunds
     */
    refunds: string;
    /**
     * Paidout
     */
    paidOut: string;
    /**
     * Expenses
     */
    expenses: string;
    /**
     * Supplierpayments
     */
    supplierPayments: string;
    /**
     * Bankdeposits
     */
    bankDeposits: string;
};

/**
 * CatalogueChanges
 */
export type CatalogueChanges = {
    /**
     * Items
     */
    items: Array<CatalogueItem>;
    /**
     * Revision
     */
    revision: number;
    /**
     * Hasmore
     */
    hasMore: boolean;
    /**
     * Isreset
     */
    isReset: boolean;
};

/**
 * CatalogueItem
 *
 * A variant as one branch sells it. It holds no cost.
 */
export type CatalogueItem = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Productid
     */
    productId: string;
    /**
     * Productname
     */
    productName: string;
    unit: Unit;
    /**
     * Size
     */
    size: string | null;
    /**
     * Color
     */
    color: string | null;
    /**
     * Swatchcolor
     */
    swatchColor: string | null;
    /**
     * Barcode
     */
    barcode: string;
    /**
     * Fabrictype
     */
    fabricType: string;
    /**
     * Brand
     */
    brand: string;
    /**
     * Price
     */
    price: string;
    /**
     * Taxrateid
     */
    taxRateId: string | null;
    /**
     * Archived
     */
    archived: boolean;
    /**
     * Lowstockthreshold
     */
    lowStockThreshold: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Islow
     */
    isLow: boolean;
    /**
     * Rolls
     */
    rolls: Array<CatalogueRoll>;
};

/**
 * CatalogueRoll
 */
export type CatalogueRoll = {
    /**
     * Id
     */
    id: string;
    /**
     * Rollno
     */
    rollNo: string;
    /**
     * Barcode
     */
    barcode: string;
    /**
     * Initialmeters
     */
    initialMeters: string;
    /**
     * Remainingmeters
     */
    remainingMeters: string;
    /**
     * Dyelot
     */
    dyeLot: string | null;
    /**
     * Isremnant
     */
    isRemnant: boolean;
};

/**
 * ChainFault
 */
export type ChainFault = 'altered_event' | 'missing_events' | 'head_mismatch';

/**
 * ChangePasswordRequest
 */
export type ChangePasswordRequest = {
    /**
     * Password
     */
    password: string;
    /**
     * Newpassword
     */
    newPassword: string;
};

/**
 * CorrectionKind
 */
export type CorrectionKind = 'repayment' | 'opening_balance' | 'opening_payable' | 'supplier_payment' | 'cash_movement' | 'goods_receipt';

/**
 * CorrectionRead
 */
export type CorrectionRead = {
    /**
     * Id
     */
    id: string;
    kind: CorrectionKind;
    /**
     * Originalid
     */
    originalId: string;
    /**
     * Replacementid
     */
    replacementId: string | null;
    /**
     * Subject
     */
    subject: string;
    /**
     * Oldamount
     */
    oldAmount: string;
    /**
     * Newamount
     */
    newAmount: string | null;
    /**
     * Reason
     */
    reason: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * At
     */
    at: string;
};

/**
 * CurrentMemberRead
 *
 * All that the app needs before it draws its first screen.
 */
export type CurrentMemberRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Businessid
     */
    businessId: string;
    /**
     * Email
     */
    email: string;
    /**
     * Displayname
     */
    displayName: string;
    role: Role;
    /**
     * Branchids
     */
    branchIds: Array<string>;
    /**
     * Active
     */
    active: boolean;
    /**
     * Haspin
     */
    hasPin: boolean;
    /**
     * Permissions
     */
    permissions: Array<Permission>;
    business: BusinessRead;
    /**
     * Branches
     */
    branches: Array<BranchRead>;
};

/**
 * CurrentShiftRead
 */
export type CurrentShiftRead = {
    shift: ShiftRead | null;
    /**
     * Expectedfloat
     *
     * The cash last left in the drawer, unless a shift has taken it over.
     */
    expectedFloat: string | null;
};

/**
 * CustomerAccountRead
 */
export type CustomerAccountRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Creditlimit
     */
    creditLimit: string;
    /**
     * Balance
     */
    balance: string;
    /**
     * Overdueamount
     */
    overdueAmount: string;
    /**
     * Openingentryid
     */
    openingEntryId: string | null;
};

/**
 * CustomerContact
 */
export type CustomerContact = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
};

/**
 * CustomerCreate
 */
export type CustomerCreate = {
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone?: string;
    /**
     * Creditlimit
     */
    creditLimit?: string;
    /**
     * Openingbalance
     *
     * Negative for an advance.
     */
    openingBalance?: string;
    /**
     * Openingbalancedate
     *
     * By default today.
     */
    openingBalanceDate?: string | null;
};

/**
 * CustomerRead
 */
export type CustomerRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Creditlimit
     */
    creditLimit?: string | null;
    /**
     * Balance
     */
    balance?: string | null;
    /**
     * Overdueamount
     */
    overdueAmount?: string | null;
};

/**
 * CustomerStatementRead
 */
export type CustomerStatementRead = {
    customer: CustomerAccountRead;
    /**
     * Startdate
     */
    startDate: string;
    /**
     * Enddate
     */
    endDate: string;
    /**
     * Startbalance
     */
    startBalance: string;
    /**
     * Endbalance
     */
    endBalance: string;
    /**
     * Entries
     */
    entries: Array<LedgerRowRead>;
};

/**
 * CustomerUpdate
 */
export type CustomerUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Phone
     */
    phone?: string | null;
    /**
     * Creditlimit
     */
    creditLimit?: string | null;
};

/**
 * DashboardRead
 */
export type DashboardRead = {
    sales: TodaySales | null;
    /**
     * Hassold
     */
    hasSold: boolean;
    /**
     * Pendingslipcount
     */
    pendingSlipCount: number;
    /**
     * Lowstockcount
     */
    lowStockCount: number;
    /**
     * Openshiftbranchids
     */
    openShiftBranchIds: Array<string>;
    /**
     * Shiftapprovalcount
     */
    shiftApprovalCount: number;
    /**
     * Incomingtransfercount
     */
    incomingTransferCount: number;
};

/**
 * DateOrder
 */
export type DateOrder = 'day_first' | 'month_first';

/**
 * DaySales
 */
export type DaySales = {
    /**
     * Date
     */
    date: string;
    /**
     * Revenue
     */
    revenue: string;
    /**
     * Slipcount
     */
    slipCount: number;
    /**
     * Meters
     */
    meters: string;
    /**
     * Pieces
     */
    pieces: string;
};

/**
 * DecimalSeparator
 */
export type DecimalSeparator = 'point' | 'comma';

/**
 * DeviceRead
 */
export type DeviceRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Token
     */
    token: string;
};

/**
 * DeviceToken
 */
export type DeviceToken = {
    /**
     * Token
     */
    token: string;
};

/**
 * DirectoryChecksumRead
 */
export type DirectoryChecksumRead = {
    /**
     * Checksum
     */
    checksum: string;
};

/**
 * Disposition
 *
 * What became of a reversed line's goods.
 */
export type Disposition = 'restocked' | 'remnant' | 'written_off';

/**
 * ErrorResponse
 */
export type ErrorResponse = {
    /**
     * Code
     */
    code: 'already_corrected' | 'amount_too_large' | 'approval_required' | 'barcode_taken' | 'body_too_large' | 'branch_has_open_shift' | 'branch_inactive' | 'cash_movement_not_correctable' | 'count_outdated' | 'credit_limit_exceeded' | 'customer_required' | 'discount_cap_exceeded' | 'discount_too_large' | 'duplicate_record' | 'email_taken' | 'empty_file' | 'fractional_piece' | 'idempotency_key_reused' | 'insufficient_stock' | 'invalid_credentials' | 'invalid_csv' | 'invalid_cut' | 'invalid_image' | 'invalid_input' | 'invalid_invite' | 'invalid_pin' | 'invalid_reset_code' | 'last_branch' | 'last_owner' | 'no_open_shift' | 'not_allowed' | 'not_authenticated' | 'not_fabric' | 'not_found' | 'opening_balance_exists' | 'opening_payable_exists' | 'order_status_changed' | 'own_shift_approval' | 'payment_mismatch' | 'product_archived' | 'qty_changed' | 'received_roll_in_transit' | 'received_stock_used' | 'return_exceeds_sale' | 'roll_number_taken' | 'service_unavailable' | 'shift_already_open' | 'shift_closed' | 'shift_not_awaiting_approval' | 'slip_edited' | 'slip_fully_returned' | 'slip_not_pending' | 'slip_not_settled' | 'stock_changed' | 'stocktake_already_open' | 'stocktake_closed' | 'too_many_attempts' | 'too_many_columns' | 'too_many_pixels' | 'too_many_rows' | 'total_changed' | 'transfer_closed' | 'transfer_not_draft' | 'transfer_not_sent' | 'unexpected' | 'unreadable_file' | 'unusual_cost' | 'workbook_too_large' | 'wrong_password';
    /**
     * Message
     */
    message: string;
    /**
     * Field
     */
    field?: string | null;
    /**
     * Lineids
     */
    lineIds?: Array<string> | null;
    [key: string]: unknown;
};

/**
 * ExceptionKind
 */
export type ExceptionKind = 'void' | 'return' | 'large_discount' | 'pin_override' | 'cancelled_slip' | 'write_off' | 'cash_difference' | 'float_difference' | 'cash_paid_out' | 'non_cash_repayment' | 'correction';

/**
 * ExceptionRow
 */
export type ExceptionRow = {
    /**
     * Id
     */
    id: string;
    kind: ExceptionKind;
    /**
     * At
     */
    at: string;
    /**
     * Branchid
     */
    branchId: string | null;
    /**
     * Membername
     */
    memberName: string;
    /**
     * Approvername
     */
    approverName: string | null;
    /**
     * Amount
     */
    amount: string;
    /**
     * Newamount
     */
    newAmount: string | null;
    /**
     * Recordid
     */
    recordId: string;
    /**
     * Slipnumber
     */
    slipNumber: number | null;
    /**
     * Subject
     */
    subject: string | null;
    /**
     * Detail
     */
    detail: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Variantid
     */
    variantId: string | null;
    /**
     * Rollid
     */
    rollId: string | null;
};

/**
 * ExceptionTotal
 */
export type ExceptionTotal = {
    kind: ExceptionKind;
    /**
     * Rowcount
     */
    rowCount: number;
    /**
     * Amount
     */
    amount: string;
};

/**
 * ExpenseCategory
 */
export type ExpenseCategory = 'rent' | 'salary' | 'utilities' | 'transport' | 'other';

/**
 * ExpenseCategoryTotal
 */
export type ExpenseCategoryTotal = {
    category: ExpenseCategory;
    /**
     * Amount
     */
    amount: string;
};

/**
 * ExpenseCreate
 */
export type ExpenseCreate = {
    /**
     * Branchid
     */
    branchId: string;
    category: ExpenseCategory;
    /**
     * Amount
     */
    amount: string;
    /**
     * Date
     *
     * The default is today.
     */
    date?: string | null;
    /**
     * Note
     */
    note?: string;
    /**
     * Paidfromdrawer
     *
     * Needs an open shift in the branch.
     */
    paidFromDrawer?: boolean;
};

/**
 * ExpenseRead
 */
export type ExpenseRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    category: ExpenseCategory;
    /**
     * Amount
     */
    amount: string;
    /**
     * Date
     */
    date: string;
    /**
     * Note
     */
    note: string;
    /**
     * Paidfromdrawer
     */
    paidFromDrawer: boolean;
    /**
     * Isshiftclosed
     *
     * The shift that paid it has closed.
     */
    isShiftClosed: boolean;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ExpenseSummaryRead
 */
export type ExpenseSummaryRead = {
    /**
     * Total
     */
    total: string;
    /**
     * Categories
     *
     * The largest first.
     */
    categories: Array<ExpenseCategoryTotal>;
};

/**
 * ExpenseUpdate
 */
export type ExpenseUpdate = {
    category?: ExpenseCategory | null;
    /**
     * Amount
     */
    amount?: string | null;
    /**
     * Date
     */
    date?: string | null;
    /**
     * Note
     */
    note?: string | null;
    /**
     * Paidfromdrawer
     */
    paidFromDrawer?: boolean | null;
};

/**
 * FieldMatch
 */
export type FieldMatch = {
    field: ImportField;
    /**
     * Columnindex
     */
    columnIndex: number | null;
};

/**
 * FileColumn
 */
export type FileColumn = {
    /**
     * Header
     */
    header: string;
    /**
     * Sample
     *
     * The column's first value.
     */
    sample: string;
};

/**
 * FileFormat
 */
export type FileFormat = 'csv' | 'xlsx';

/**
 * ForgotPasswordRequest
 */
export type ForgotPasswordRequest = {
    /**
     * Email
     */
    email: string;
};

/**
 * GoodsReceiptContent
 */
export type GoodsReceiptContent = {
    /**
     * Supplierid
     */
    supplierId: string;
    /**
     * Reference
     */
    reference?: string;
    /**
     * Lines
     */
    lines: Array<GoodsReceiptLineFields>;
    /**
     * Acceptunusualcosts
     *
     * Confirms costs above double or below half the last one.
     */
    acceptUnusualCosts?: boolean;
};

/**
 * GoodsReceiptCorrection
 */
export type GoodsReceiptCorrection = {
    /**
     * Reason
     */
    reason: string;
    replacement?: GoodsReceiptContent | null;
};

/**
 * GoodsReceiptCreate
 */
export type GoodsReceiptCreate = {
    /**
     * Supplierid
     */
    supplierId: string;
    /**
     * Reference
     */
    reference?: string;
    /**
     * Lines
     */
    lines: Array<GoodsReceiptLineFields>;
    /**
     * Acceptunusualcosts
     *
     * Confirms costs above double or below half the last one.
     */
    acceptUnusualCosts?: boolean;
    /**
     * Id
     *
     * An id that is in use is refused.
     */
    id?: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Poid
     */
    poId?: string | null;
};

/**
 * GoodsReceiptLineFields
 *
 * A line of fabric is one roll of `qty` meters, unless it is `unrolled`.
 */
export type GoodsReceiptLineFields = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Cost
     *
     * Per meter or piece.
     */
    cost: string;
    /**
     * Unrolled
     */
    unrolled?: boolean;
    /**
     * Rollno
     *
     * Of a new roll. Generated if blank.
     */
    rollNo?: string;
    /**
     * Dyelot
     *
     * If omitted, a roll keeps its lot.
     */
    dyeLot?: string | null;
    /**
     * Rollid
     *
     * In a correction: the roll of the original that this line keeps.
     */
    rollId?: string | null;
};

/**
 * GoodsReceiptLineRead
 */
export type GoodsReceiptLineRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    item: ItemSummary;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Rollno
     */
    rollNo: string | null;
    /**
     * Dyelot
     */
    dyeLot: string | null;
    /**
     * Qty
     */
    qty: string;
    /**
     * Cost
     */
    cost: string;
    /**
     * Linetotal
     */
    lineTotal: string;
};

/**
 * GoodsReceiptRead
 */
export type GoodsReceiptRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Revision
     */
    revision: number;
    /**
     * Supplierid
     */
    supplierId: string;
    supplier: SupplierRead;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Poid
     */
    poId: string | null;
    /**
     * Reference
     */
    reference: string;
    /**
     * Total
     */
    total: string;
    correction: CorrectionRead | null;
    /**
     * Receivedby
     */
    receivedBy: string;
    /**
     * Receivedbyname
     */
    receivedByName: string;
    /**
     * At
     */
    at: string;
    /**
     * Ponumber
     */
    poNumber: number | null;
    /**
     * Lines
     */
    lines: Array<GoodsReceiptLineRead>;
};

/**
 * GoodsReceiptSummary
 */
export type GoodsReceiptSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Revision
     */
    revision: number;
    /**
     * Supplierid
     */
    supplierId: string;
    supplier: SupplierRead;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Poid
     */
    poId: string | null;
    /**
     * Reference
     */
    reference: string;
    /**
     * Total
     */
    total: string;
    correction: CorrectionRead | null;
    /**
     * Receivedby
     */
    receivedBy: string;
    /**
     * Receivedbyname
     */
    receivedByName: string;
    /**
     * At
     */
    at: string;
};

/**
 * HealthRead
 */
export type HealthRead = {
    /**
     * Status
     */
    status: 'ok';
};

/**
 * ImportField
 *
 * What a column of a file can hold.
 */
export type ImportField = 'name' | 'handle' | 'fabric_type' | 'brand' | 'unit' | 'color' | 'size' | 'variation' | 'option1_name' | 'option1_value' | 'option2_name' | 'option2_value' | 'option3_name' | 'option3_value' | 'barcode' | 'price' | 'branch_price' | 'cost' | 'stock' | 'low_stock' | 'tax_name' | 'tax_rate' | 'tax_inclusive' | 'archived' | 'product_barcode' | 'roll_no' | 'roll_barcode' | 'meters' | 'initial_meters' | 'dye_lot' | 'account_name' | 'last_name' | 'phone' | 'note' | 'credit_limit' | 'balance' | 'payable' | 'balance_date';

/**
 * ImportKind
 */
export type ImportKind = 'products' | 'rolls' | 'customers' | 'suppliers';

/**
 * ImportProblem
 */
export type ImportProblem = {
    /**
     * Row
     *
     * As a spreadsheet numbers it, from 1.
     */
    row: number;
    /**
     * Column
     *
     * The column's header in the file.
     */
    column: string | null;
    field: ImportField | null;
    code: ProblemCode;
    /**
     * Value
     */
    value: string;
    /**
     * Firstrow
     *
     * The earlier row that this one repeats.
     */
    firstRow: number | null;
};

/**
 * InviteCreate
 */
export type InviteCreate = {
    /**
     * Email
     */
    email: string;
    role: Role;
    /**
     * Branchids
     *
     * At least one, except for an owner.
     */
    branchIds?: Array<string>;
};

/**
 * InviteRead
 */
export type InviteRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Email
     */
    email: string;
    role: Role;
    /**
     * Branchids
     */
    branchIds: Array<string>;
    /**
     * Expiresat
     */
    expiresAt: string;
};

/**
 * IssuedInviteRead
 *
 * The only response that holds the code, of which the server keeps just a hash.
 */
export type IssuedInviteRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Email
     */
    email: string;
    role: Role;
    /**
     * Branchids
     */
    branchIds: Array<string>;
    /**
     * Expiresat
     */
    expiresAt: string;
    /**
     * Invitecode
     */
    inviteCode: string;
};

/**
 * ItemSummary
 *
 * What a screen needs to name a variant and draw its swatch.
 */
export type ItemSummary = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Productid
     */
    productId: string;
    /**
     * Productname
     */
    productName: string;
    unit: Unit;
    /**
     * Size
     */
    size: string | null;
    /**
     * Color
     */
    color: string | null;
    /**
     * Swatchcolor
     */
    swatchColor: string | null;
    /**
     * Barcode
     */
    barcode: string;
};

/**
 * Language
 */
export type Language = 'en' | 'ur' | 'hi';

/**
 * LastCostRead
 */
export type LastCostRead = {
    /**
     * Cost
     */
    cost: string;
};

/**
 * LedgerEntryDetailRead
 */
export type LedgerEntryDetailRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Customerid
     */
    customerId: string;
    /**
     * Customername
     */
    customerName: string;
    type: LedgerEntryType;
    /**
     * Amount
     */
    amount: string;
    /**
     * Balancechange
     */
    balanceChange: string;
    /**
     * Balanceafter
     *
     * The balance when the entry was posted.
     */
    balanceAfter: string;
    /**
     * Unpaidamount
     */
    unpaidAmount: string;
    /**
     * Branchid
     */
    branchId: string | null;
    /**
     * Slipid
     */
    slipId: string | null;
    /**
     * Slipnumber
     */
    slipNumber: number | null;
    /**
     * Duedate
     */
    dueDate: string | null;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    method: RepaymentMethod | null;
    /**
     * Cardref
     */
    cardRef: string | null;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Originalid
     *
     * The entry that this one reverses or replaces.
     */
    originalId: string | null;
    correction: CorrectionRead | null;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * At
     */
    at: string;
    /**
     * Businessdate
     */
    businessDate: string;
    /**
     * Isshiftopen
     *
     * Whether a correction would change expected cash.
     */
    isShiftOpen: boolean;
};

/**
 * LedgerEntryType
 */
export type LedgerEntryType = 'charge' | 'repayment' | 'reversal';

/**
 * LedgerRowRead
 */
export type LedgerRowRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Customerid
     */
    customerId: string;
    /**
     * Customername
     */
    customerName: string;
    type: LedgerEntryType;
    /**
     * Amount
     */
    amount: string;
    /**
     * Balancechange
     */
    balanceChange: string;
    /**
     * Balanceafter
     *
     * The balance when the entry was posted.
     */
    balanceAfter: string;
    /**
     * Unpaidamount
     */
    unpaidAmount: string;
    /**
     * Branchid
     */
    branchId: string | null;
    /**
     * Slipid
     */
    slipId: string | null;
    /**
     * Slipnumber
     */
    slipNumber: number | null;
    /**
     * Duedate
     */
    dueDate: string | null;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    method: RepaymentMethod | null;
    /**
     * Cardref
     */
    cardRef: string | null;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Originalid
     *
     * The entry that this one reverses or replaces.
     */
    originalId: string | null;
    correction: CorrectionRead | null;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * At
     */
    at: string;
    /**
     * Businessdate
     */
    businessDate: string;
    /**
     * Runningbalance
     *
     * The balance in the order of the dates.
     */
    runningBalance: string;
};

/**
 * LoginRequest
 */
export type LoginRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
};

/**
 * MemberRead
 */
export type MemberRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Businessid
     */
    businessId: string;
    /**
     * Email
     */
    email: string;
    /**
     * Displayname
     */
    displayName: string;
    role: Role;
    /**
     * Branchids
     */
    branchIds: Array<string>;
    /**
     * Active
     */
    active: boolean;
    /**
     * Haspin
     */
    hasPin: boolean;
};

/**
 * MemberUpdate
 */
export type MemberUpdate = {
    role?: Role | null;
    /**
     * Branchids
     */
    branchIds?: Array<string> | null;
    /**
     * Active
     */
    active?: boolean | null;
};

/**
 * MethodSales
 */
export type MethodSales = {
    method: PaymentMethod;
    /**
     * Amount
     */
    amount: string;
};

/**
 * MovementKind
 */
export type MovementKind = 'opening' | 'sale' | 'void' | 'return' | 'cancelled_cut' | 'receipt' | 'receipt_correction' | 'transfer_out' | 'transfer_in' | 'transfer_return' | 'transfer_shortage' | 'damage' | 'sample' | 'remeasure' | 'end_piece' | 'stocktake';

/**
 * NewTaxRate
 */
export type NewTaxRate = {
    /**
     * Name
     */
    name: string;
    /**
     * Percent
     */
    percent: string;
    /**
     * Inclusive
     */
    inclusive: boolean;
};

/**
 * NonCashTotal
 */
export type NonCashTotal = {
    method: PaymentMethod;
    /**
     * Paymentcount
     */
    paymentCount: number;
    /**
     * Amount
     *
     * Sales and repayments, less refunds.
     */
    amount: string;
};

/**
 * NotificationRead
 */
export type NotificationRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Body
     */
    body: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Branchname
     */
    branchName: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Itemname
     */
    itemName: string;
    unit: Unit;
    /**
     * Qty
     */
    qty: string;
    /**
     * At
     */
    at: string;
    /**
     * Readat
     */
    readAt: string | null;
};

/**
 * NotificationsMarkedRead
 */
export type NotificationsMarkedRead = {
    /**
     * Notificationid
     */
    notificationId?: string | null;
};

/**
 * OpeningBalanceCorrection
 */
export type OpeningBalanceCorrection = {
    /**
     * Reason
     */
    reason: string;
    replacement?: OpeningBalanceCreate | null;
};

/**
 * OpeningBalanceCreate
 */
export type OpeningBalanceCreate = {
    /**
     * Amount
     *
     * Negative for an advance.
     */
    amount: string;
    /**
     * Businessdate
     */
    businessDate: string;
};

/**
 * OpeningPayableCorrection
 */
export type OpeningPayableCorrection = {
    /**
     * Reason
     */
    reason: string;
    replacement?: OpeningPayableFields | null;
};

/**
 * OpeningPayableFields
 */
export type OpeningPayableFields = {
    /**
     * Openingpayable
     *
     * Negative for an advance.
     */
    openingPayable: string;
    /**
     * Openingpayabledate
     *
     * Defaults to today.
     */
    openingPayableDate?: string | null;
};

/**
 * OpeningStock
 */
export type OpeningStock = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Quantities
     *
     * Fabric gets one roll for each; pieces are summed.
     */
    quantities: Array<string>;
};

/**
 * Page[AgingRowRead]
 */
export type PageAgingRowRead = {
    /**
     * Items
     */
    items: Array<AgingRowRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ApproverRead]
 */
export type PageApproverRead = {
    /**
     * Items
     */
    items: Array<ApproverRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[AuditEventRead]
 */
export type PageAuditEventRead = {
    /**
     * Items
     */
    items: Array<AuditEventRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[BranchRead]
 */
export type PageBranchRead = {
    /**
     * Items
     */
    items: Array<BranchRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[CustomerContact]
 */
export type PageCustomerContact = {
    /**
     * Items
     */
    items: Array<CustomerContact>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[CustomerRead]
 */
export type PageCustomerRead = {
    /**
     * Items
     */
    items: Array<CustomerRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[DaySales]
 */
export type PageDaySales = {
    /**
     * Items
     */
    items: Array<DaySales>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ExceptionRow]
 */
export type PageExceptionRow = {
    /**
     * Items
     */
    items: Array<ExceptionRow>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ExceptionTotal]
 */
export type PageExceptionTotal = {
    /**
     * Items
     */
    items: Array<ExceptionTotal>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ExpenseRead]
 */
export type PageExpenseRead = {
    /**
     * Items
     */
    items: Array<ExpenseRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[GoodsReceiptSummary]
 */
export type PageGoodsReceiptSummary = {
    /**
     * Items
     */
    items: Array<GoodsReceiptSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[InviteRead]
 */
export type PageInviteRead = {
    /**
     * Items
     */
    items: Array<InviteRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[LedgerRowRead]
 */
export type PageLedgerRowRead = {
    /**
     * Items
     */
    items: Array<LedgerRowRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[MemberRead]
 */
export type PageMemberRead = {
    /**
     * Items
     */
    items: Array<MemberRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[MethodSales]
 */
export type PageMethodSales = {
    /**
     * Items
     */
    items: Array<MethodSales>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[NotificationRead]
 */
export type PageNotificationRead = {
    /**
     * Items
     */
    items: Array<NotificationRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ProductRead]
 */
export type PageProductRead = {
    /**
     * Items
     */
    items: Array<ProductRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ProductSales]
 */
export type PageProductSales = {
    /**
     * Items
     */
    items: Array<ProductSales>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[PurchaseOrderSummary]
 */
export type PagePurchaseOrderSummary = {
    /**
     * Items
     */
    items: Array<PurchaseOrderSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[RankedSales]
 */
export type PageRankedSales = {
    /**
     * Items
     */
    items: Array<RankedSales>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[RegisterRow]
 */
export type PageRegisterRow = {
    /**
     * Items
     */
    items: Array<RegisterRow>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ReversalRead]
 */
export type PageReversalRead = {
    /**
     * Items
     */
    items: Array<ReversalRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[RollRead]
 */
export type PageRollRead = {
    /**
     * Items
     */
    items: Array<RollRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ShiftRead]
 */
export type PageShiftRead = {
    /**
     * Items
     */
    items: Array<ShiftRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[SlipRead]
 */
export type PageSlipRead = {
    /**
     * Items
     */
    items: Array<SlipRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[SlowRoll]
 */
export type PageSlowRoll = {
    /**
     * Items
     */
    items: Array<SlowRoll>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[StockLevelRead]
 */
export type PageStockLevelRead = {
    /**
     * Items
     */
    items: Array<StockLevelRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[StockLineRead]
 */
export type PageStockLineRead = {
    /**
     * Items
     */
    items: Array<StockLineRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[StockMovementRead]
 */
export type PageStockMovementRead = {
    /**
     * Items
     */
    items: Array<StockMovementRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[StockValue]
 */
export type PageStockValue = {
    /**
     * Items
     */
    items: Array<StockValue>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[StocktakeCountRead]
 */
export type PageStocktakeCountRead = {
    /**
     * Items
     */
    items: Array<StocktakeCountRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[StocktakeSummary]
 */
export type PageStocktakeSummary = {
    /**
     * Items
     */
    items: Array<StocktakeSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[SupplierEntryRead]
 */
export type PageSupplierEntryRead = {
    /**
     * Items
     */
    items: Array<SupplierEntryRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[SupplierRead]
 */
export type PageSupplierRead = {
    /**
     * Items
     */
    items: Array<SupplierRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[TaxRateRead]
 */
export type PageTaxRateRead = {
    /**
     * Items
     */
    items: Array<TaxRateRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[TaxRateSales]
 */
export type PageTaxRateSales = {
    /**
     * Items
     */
    items: Array<TaxRateSales>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[TransferSummary]
 */
export type PageTransferSummary = {
    /**
     * Items
     */
    items: Array<TransferSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[TransitLineRead]
 */
export type PageTransitLineRead = {
    /**
     * Items
     */
    items: Array<TransitLineRead>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[WriteOffTotal]
 */
export type PageWriteOffTotal = {
    /**
     * Items
     */
    items: Array<WriteOffTotal>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * PayablesRead
 */
export type PayablesRead = {
    /**
     * Totalpayable
     */
    totalPayable: string;
    /**
     * Totaladvance
     */
    totalAdvance: string;
    /**
     * Owedsuppliercount
     */
    owedSupplierCount: number;
};

/**
 * PaymentMethod
 */
export type PaymentMethod = 'cash' | 'card' | 'bank_transfer' | 'ledger';

/**
 * PaymentRead
 */
export type PaymentRead = {
    /**
     * Id
     */
    id: string;
    method: PaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Tendered
     */
    tendered: string;
    /**
     * Cardref
     */
    cardRef: string | null;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * At
     */
    at: string;
};

/**
 * Permission
 */
export type Permission = 'use_account' | 'build_slips' | 'handle_payments' | 'approve' | 'correct_entries' | 'manage_stock' | 'manage_purchasing' | 'manage_expenses' | 'set_branch_prices' | 'view_costs' | 'view_reports' | 'manage_catalogue' | 'manage_credit' | 'manage_business' | 'view_audit_log';

/**
 * PinUpdate
 */
export type PinUpdate = {
    /**
     * Pin
     */
    pin: string;
    /**
     * Password
     */
    password: string;
};

/**
 * ProblemCode
 */
export type ProblemCode = 'missing_column' | 'missing_value' | 'extra_cells' | 'formula_error' | 'text_too_long' | 'invalid_number' | 'ambiguous_number' | 'negative_number' | 'number_too_large' | 'invalid_date' | 'ambiguous_date' | 'future_date' | 'invalid_boolean' | 'invalid_tax_rate' | 'scientific_notation' | 'duplicate_barcode' | 'duplicate_row' | 'barcode_taken' | 'roll_number_taken' | 'ambiguous_record' | 'unit_mismatch' | 'fractional_piece' | 'too_many_variants' | 'unknown_product' | 'not_fabric' | 'empty_roll' | 'meters_exceed_initial' | 'negative_stock' | 'rounded' | 'unknown_unit' | 'value_kept' | 'variant_price' | 'conflicting_value' | 'several_columns' | 'several_taxes' | 'total_row' | 'roll_matched_by_length' | 'roll_in_other_branch';

/**
 * ProductCreate
 */
export type ProductCreate = {
    /**
     * Name
     */
    name: string;
    /**
     * Fabrictype
     */
    fabricType?: string;
    /**
     * Brand
     */
    brand?: string;
    unit: Unit;
    /**
     * Costprice
     */
    costPrice: string;
    /**
     * Baseprice
     */
    basePrice: string;
    /**
     * Taxrateid
     */
    taxRateId?: string | null;
    /**
     * Variants
     */
    variants: Array<VariantCreate>;
};

/**
 * ProductImportReport
 */
export type ProductImportReport = {
    /**
     * Createdcount
     */
    createdCount: number;
    /**
     * Updatedcount
     */
    updatedCount: number;
    /**
     * Unchangedcount
     */
    unchangedCount: number;
    /**
     * Invalidrowcount
     */
    invalidRowCount: number;
    /**
     * Created
     */
    created: Array<RowChange>;
    /**
     * Updated
     */
    updated: Array<RowChange>;
    /**
     * Errorcount
     */
    errorCount: number;
    /**
     * Warningcount
     */
    warningCount: number;
    /**
     * Errors
     */
    errors: Array<ImportProblem>;
    /**
     * Warnings
     */
    warnings: Array<ImportProblem>;
    /**
     * Columns
     */
    columns: Array<FileColumn>;
    /**
     * Mapping
     */
    mapping: Array<FieldMatch>;
    /**
     * Ambiguousdate
     *
     * A value that only `dateOrder` settles.
     */
    ambiguousDate: string | null;
    /**
     * Ambiguousnumber
     *
     * One that only `decimalSeparator` settles.
     */
    ambiguousNumber: string | null;
    /**
     * Productcount
     */
    productCount: number;
    /**
     * Variantcount
     */
    variantCount: number;
    /**
     * Newtaxrates
     */
    newTaxRates: Array<NewTaxRate>;
};

/**
 * ProductRead
 */
export type ProductRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Fabrictype
     */
    fabricType: string;
    /**
     * Brand
     */
    brand: string;
    unit: Unit;
    /**
     * Costprice
     */
    costPrice?: string | null;
    /**
     * Baseprice
     */
    basePrice: string;
    /**
     * Taxrateid
     */
    taxRateId: string | null;
    /**
     * Archived
     */
    archived: boolean;
    /**
     * Variants
     */
    variants: Array<VariantRead>;
};

/**
 * ProductSales
 */
export type ProductSales = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    unit: Unit;
    /**
     * Color
     */
    color: string | null;
    /**
     * Swatchcolor
     */
    swatchColor: string | null;
    /**
     * Qty
     */
    qty: string;
    /**
     * Revenue
     */
    revenue: string;
};

/**
 * ProductUpdate
 */
export type ProductUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Fabrictype
     */
    fabricType?: string | null;
    /**
     * Brand
     */
    brand?: string | null;
    /**
     * Costprice
     */
    costPrice?: string | null;
    /**
     * Baseprice
     */
    basePrice?: string | null;
    /**
     * Taxrateid
     */
    taxRateId?: string | null;
    /**
     * Archived
     */
    archived?: boolean | null;
    /**
     * Variants
     *
     * Variants not listed stay unchanged.
     */
    variants?: Array<VariantUpdate>;
};

/**
 * PurchaseLineFields
 */
export type PurchaseLineFields = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Cost
     *
     * Per meter or piece.
     */
    cost: string;
};

/**
 * PurchaseOrderContent
 */
export type PurchaseOrderContent = {
    /**
     * Supplierid
     */
    supplierId: string;
    /**
     * Note
     */
    note?: string;
    /**
     * Lines
     */
    lines: Array<PurchaseLineFields>;
};

/**
 * PurchaseOrderCreate
 */
export type PurchaseOrderCreate = {
    /**
     * Supplierid
     */
    supplierId: string;
    /**
     * Note
     */
    note?: string;
    /**
     * Lines
     */
    lines: Array<PurchaseLineFields>;
    /**
     * Branchid
     */
    branchId: string;
};

/**
 * PurchaseOrderLineRead
 */
export type PurchaseOrderLineRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    item: ItemSummary;
    /**
     * Qty
     */
    qty: string;
    /**
     * Cost
     */
    cost: string;
    /**
     * Linetotal
     */
    lineTotal: string;
    /**
     * Receivedqty
     */
    receivedQty: string;
};

/**
 * PurchaseOrderRead
 */
export type PurchaseOrderRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Supplierid
     */
    supplierId: string;
    supplier: SupplierRead;
    /**
     * Branchid
     */
    branchId: string;
    status: PurchaseOrderStatus;
    /**
     * Note
     */
    note: string;
    /**
     * Linecount
     */
    lineCount: number;
    /**
     * Total
     */
    total: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Lines
     */
    lines: Array<PurchaseOrderLineRead>;
};

/**
 * PurchaseOrderStatus
 */
export type PurchaseOrderStatus = 'draft' | 'sent' | 'partial' | 'received' | 'cancelled';

/**
 * PurchaseOrderSummary
 */
export type PurchaseOrderSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Supplierid
     */
    supplierId: string;
    supplier: SupplierRead;
    /**
     * Branchid
     */
    branchId: string;
    status: PurchaseOrderStatus;
    /**
     * Note
     */
    note: string;
    /**
     * Linecount
     */
    lineCount: number;
    /**
     * Total
     */
    total: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * QuickPicksRead
 */
export type QuickPicksRead = {
    /**
     * Variantids
     */
    variantIds: Array<string>;
};

/**
 * RankedSales
 *
 * The sales of one member or one branch.
 */
export type RankedSales = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Revenue
     */
    revenue: string;
    /**
     * Grossprofit
     */
    grossProfit: string;
    /**
     * Slipcount
     */
    slipCount: number;
};

/**
 * ReceivedTransferLine
 */
export type ReceivedTransferLine = {
    /**
     * Lineid
     */
    lineId: string;
    /**
     * Receivedqty
     */
    receivedQty: string;
};

/**
 * ReconciliationRead
 *
 * The shifts opened on one day. The sums leave out those that are still open.
 */
export type ReconciliationRead = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Businessdate
     */
    businessDate: string;
    /**
     * Shifts
     */
    shifts: Array<ShiftRead>;
    /**
     * Slipcount
     */
    slipCount: number;
    cashTotals: CashTotals;
    /**
     * Noncashtotals
     */
    nonCashTotals: Array<NonCashTotal>;
    /**
     * Expectedcash
     */
    expectedCash: string;
    /**
     * Countedcash
     */
    countedCash: string;
    /**
     * Cashdifference
     */
    cashDifference: string;
};

/**
 * RefreshRequest
 */
export type RefreshRequest = {
    /**
     * Refreshtoken
     */
    refreshToken: string;
};

/**
 * RefundPaymentRead
 */
export type RefundPaymentRead = {
    method: PaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Cardref
     */
    cardRef: string | null;
};

/**
 * RefundRead
 */
export type RefundRead = {
    method: PaymentMethod;
    /**
     * Amount
     */
    amount: string;
};

/**
 * RegisterRow
 */
export type RegisterRow = {
    /**
     * Id
     */
    id: string;
    kind: SoldLineKind;
    /**
     * At
     */
    at: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Slipnumber
     */
    slipNumber: number | null;
    /**
     * Membername
     */
    memberName: string | null;
    /**
     * Itemname
     */
    itemName: string;
    unit: Unit;
    /**
     * Qty
     */
    qty: string;
    /**
     * Discount
     */
    discount: string;
    /**
     * Netamount
     */
    netAmount: string;
    /**
     * Taxpercent
     */
    taxPercent: string;
    /**
     * Tax
     */
    tax: string;
    /**
     * Cost
     */
    cost: string;
};

/**
 * RepaymentCorrection
 */
export type RepaymentCorrection = {
    /**
     * Reason
     */
    reason: string;
    replacement?: RepaymentReplacement | null;
};

/**
 * RepaymentCreate
 */
export type RepaymentCreate = {
    method: RepaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Cardref
     */
    cardRef?: string | null;
    /**
     * Branchid
     */
    branchId: string;
};

/**
 * RepaymentMethod
 */
export type RepaymentMethod = 'cash' | 'card' | 'bank_transfer';

/**
 * RepaymentReplacement
 */
export type RepaymentReplacement = {
    method: RepaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Cardref
     */
    cardRef?: string | null;
    /**
     * Customerid
     */
    customerId: string;
};

/**
 * ResetPasswordRequest
 */
export type ResetPasswordRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Code
     */
    code: string;
    /**
     * Newpassword
     */
    newPassword: string;
};

/**
 * ReturnContent
 *
 * What decides a return's refund.
 */
export type ReturnContent = {
    /**
     * Lines
     */
    lines: Array<ReturnLine>;
    /**
     * Pays what is left after the customer's debt for the slip is cleared.
     */
    refundMethod: PaymentMethod;
};

/**
 * ReturnCreate
 */
export type ReturnCreate = {
    /**
     * Lines
     */
    lines: Array<ReturnLine>;
    /**
     * Pays what is left after the customer's debt for the slip is cleared.
     */
    refundMethod: PaymentMethod;
    /**
     * Branchid
     *
     * Takes the return. Defaults to the caller's only branch, or else the slip's.
     */
    branchId?: string | null;
    /**
     * Reason
     */
    reason?: string;
    /**
     * Cardref
     */
    cardRef?: string;
    approval?: Approval | null;
};

/**
 * ReturnLine
 */
export type ReturnLine = {
    /**
     * Lineid
     */
    lineId: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Damaged
     *
     * The goods are written off at cost.
     */
    damaged?: boolean;
};

/**
 * ReversalKind
 */
export type ReversalKind = 'void' | 'return';

/**
 * ReversalLineRead
 */
export type ReversalLineRead = {
    /**
     * Lineid
     */
    lineId: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Total
     */
    total: string;
    /**
     * Id
     */
    id: string;
    /**
     * Productname
     */
    productName: string;
    /**
     * Size
     */
    size: string | null;
    /**
     * Color
     */
    color: string | null;
    /**
     * Swatchcolor
     */
    swatchColor: string | null;
    unit: Unit;
    /**
     * Taxname
     */
    taxName: string | null;
    /**
     * Taxpercent
     */
    taxPercent: string;
    /**
     * Taxinclusive
     */
    taxInclusive: boolean;
    /**
     * Tax
     */
    tax: string;
    disposition: Disposition;
    /**
     * Remnantrollid
     */
    remnantRollId: string | null;
    /**
     * Remnantrollno
     */
    remnantRollNo: string | null;
};

/**
 * ReversalPreview
 */
export type ReversalPreview = {
    /**
     * Lines
     */
    lines: Array<ReversalPreviewLine>;
    /**
     * Total
     */
    total: string;
    /**
     * Refunds
     */
    refunds: Array<RefundRead>;
};

/**
 * ReversalPreviewLine
 */
export type ReversalPreviewLine = {
    /**
     * Lineid
     */
    lineId: string;
    /**
     * Qty
     */
    qty: string;
    /**
     * Total
     */
    total: string;
};

/**
 * ReversalRead
 */
export type ReversalRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    kind: ReversalKind;
    /**
     * Slipid
     */
    slipId: string;
    /**
     * Slipnumber
     */
    slipNumber: number;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Sellingbranchid
     */
    sellingBranchId: string;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Reason
     */
    reason: string;
    /**
     * Lines
     */
    lines: Array<ReversalLineRead>;
    /**
     * Total
     */
    total: string;
    /**
     * Refunds
     */
    refunds: Array<RefundPaymentRead>;
    /**
     * Customername
     */
    customerName: string | null;
    /**
     * Customerbalance
     */
    customerBalance: string | null;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Approvedbyname
     */
    approvedByName: string | null;
    /**
     * At
     */
    at: string;
};

/**
 * Role
 */
export type Role = 'owner' | 'manager' | 'cashier' | 'salesperson';

/**
 * RollCreate
 */
export type RollCreate = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Initialmeters
     */
    initialMeters: string;
    /**
     * Rollno
     *
     * Generated if blank.
     */
    rollNo?: string;
    /**
     * Barcode
     *
     * Generated if blank.
     */
    barcode?: string;
    /**
     * Unitcost
     *
     * Defaults to the product's cost.
     */
    unitCost?: string | null;
    /**
     * Dyelot
     */
    dyeLot?: string;
    /**
     * Branchid
     */
    branchId: string;
};

/**
 * RollImportReport
 */
export type RollImportReport = {
    /**
     * Createdcount
     */
    createdCount: number;
    /**
     * Updatedcount
     */
    updatedCount: number;
    /**
     * Unchangedcount
     */
    unchangedCount: number;
    /**
     * Invalidrowcount
     */
    invalidRowCount: number;
    /**
     * Created
     */
    created: Array<RowChange>;
    /**
     * Updated
     */
    updated: Array<RowChange>;
    /**
     * Errorcount
     */
    errorCount: number;
    /**
     * Warningcount
     */
    warningCount: number;
    /**
     * Errors
     */
    errors: Array<ImportProblem>;
    /**
     * Warnings
     */
    warnings: Array<ImportProblem>;
    /**
     * Columns
     */
    columns: Array<FileColumn>;
    /**
     * Mapping
     */
    mapping: Array<FieldMatch>;
    /**
     * Ambiguousdate
     *
     * A value that only `dateOrder` settles.
     */
    ambiguousDate: string | null;
    /**
     * Ambiguousnumber
     *
     * One that only `decimalSeparator` settles.
     */
    ambiguousNumber: string | null;
    /**
     * Rollcount
     */
    rollCount: number;
    /**
     * Newmeters
     */
    newMeters: string;
};

/**
 * RollRead
 */
export type RollRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Rollno
     */
    rollNo: string;
    /**
     * Barcode
     */
    barcode: string;
    /**
     * Initialmeters
     */
    initialMeters: string;
    /**
     * Remainingmeters
     */
    remainingMeters: string;
    status: RollStatus;
    /**
     * Unitcost
     */
    unitCost?: string | null;
    /**
     * Dyelot
     */
    dyeLot: string | null;
    /**
     * Parentrollid
     */
    parentRollId: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    item: ItemSummary;
};

/**
 * RollStatus
 */
export type RollStatus = 'active' | 'depleted' | 'inTransit';

/**
 * RollSummary
 */
export type RollSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Rollno
     */
    rollNo: string;
    /**
     * Barcode
     */
    barcode: string;
    /**
     * Dyelot
     */
    dyeLot: string | null;
    /**
     * Remainingmeters
     */
    remainingMeters: string;
};

/**
 * RowChange
 */
export type RowChange = {
    /**
     * Row
     */
    row: number;
    /**
     * Name
     */
    name: string;
    /**
     * Changedfields
     *
     * Empty for a new record.
     */
    changedFields: Array<ImportField>;
    /**
     * Amount
     *
     * The price or opening balance.
     */
    amount: string | null;
    /**
     * Qty
     */
    qty: string | null;
    unit: Unit | null;
    /**
     * Balancedate
     */
    balanceDate: string | null;
};

/**
 * ShiftApproval
 */
export type ShiftApproval = {
    approval?: Approval | null;
};

/**
 * ShiftClosing
 */
export type ShiftClosing = {
    /**
     * Countedcash
     */
    countedCash: string;
    /**
     * Retainedcash
     *
     * What stays in the drawer. The default is all of countedCash.
     */
    retainedCash?: string | null;
};

/**
 * ShiftCreate
 */
export type ShiftCreate = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Openingfloat
     */
    openingFloat: string;
};

/**
 * ShiftDetailRead
 */
export type ShiftDetailRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Cashieruid
     */
    cashierUid: string;
    /**
     * Cashiername
     */
    cashierName: string;
    status: ShiftStatus;
    /**
     * Openingfloat
     */
    openingFloat: string;
    /**
     * Expectedfloat
     */
    expectedFloat: string | null;
    /**
     * Openedat
     */
    openedAt: string;
    /**
     * Businessdate
     */
    businessDate: string;
    /**
     * Slipcount
     */
    slipCount: number;
    /**
     * Absent for a cashier while the shift is open.
     */
    cashTotals?: CashTotals | null;
    /**
     * Noncashtotals
     */
    nonCashTotals: Array<NonCashTotal>;
    /**
     * Expectedcash
     *
     * Absent for a cashier while the shift is open.
     */
    expectedCash?: string | null;
    /**
     * Countedcash
     */
    countedCash: string | null;
    /**
     * Cashdifference
     */
    cashDifference: string | null;
    /**
     * Retainedcash
     */
    retainedCash: string | null;
    /**
     * Closedby
     */
    closedBy: string | null;
    /**
     * Closedbyname
     */
    closedByName: string | null;
    /**
     * Closedat
     */
    closedAt: string | null;
    /**
     * Approvedbyname
     */
    approvedByName: string | null;
    /**
     * Approvedat
     */
    approvedAt: string | null;
    /**
     * Cashmovements
     */
    cashMovements: Array<CashMovementRead>;
    /**
     * Corrections
     */
    corrections: Array<CorrectionRead>;
};

/**
 * ShiftRead
 */
export type ShiftRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Cashieruid
     */
    cashierUid: string;
    /**
     * Cashiername
     */
    cashierName: string;
    status: ShiftStatus;
    /**
     * Openingfloat
     */
    openingFloat: string;
    /**
     * Expectedfloat
     */
    expectedFloat: string | null;
    /**
     * Openedat
     */
    openedAt: string;
    /**
     * Businessdate
     */
    businessDate: string;
    /**
     * Slipcount
     */
    slipCount: number;
    /**
     * Absent for a cashier while the shift is open.
     */
    cashTotals?: CashTotals | null;
    /**
     * Noncashtotals
     */
    nonCashTotals: Array<NonCashTotal>;
    /**
     * Expectedcash
     *
     * Absent for a cashier while the shift is open.
     */
    expectedCash?: string | null;
    /**
     * Countedcash
     */
    countedCash: string | null;
    /**
     * Cashdifference
     */
    cashDifference: string | null;
    /**
     * Retainedcash
     */
    retainedCash: string | null;
    /**
     * Closedby
     */
    closedBy: string | null;
    /**
     * Closedbyname
     */
    closedByName: string | null;
    /**
     * Closedat
     */
    closedAt: string | null;
    /**
     * Approvedbyname
     */
    approvedByName: string | null;
    /**
     * Approvedat
     */
    approvedAt: string | null;
};

/**
 * ShiftStatus
 *
 * `CLOSED` awaits approval. A shift without a cash difference closes as `APPROVED`.
 */
export type ShiftStatus = 'open' | 'closed' | 'approved';

/**
 * SignupRequest
 */
export type SignupRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Businessname
     */
    businessName: string;
    /**
     * Branchname
     */
    branchName: string;
    /**
     * Currency
     */
    currency: string;
    /**
     * Timezone
     */
    timeZone: string;
};

/**
 * SlipCancellation
 */
export type SlipCancellation = {
    /**
     * Reason
     */
    reason?: string;
    /**
     * Fabricwascut
     *
     * Each cut becomes a remnant roll.
     */
    fabricWasCut?: boolean;
    /**
     * Damaged
     *
     * Cut fabric is written off instead.
     */
    damaged?: boolean;
};

/**
 * SlipCreate
 */
export type SlipCreate = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Customerid
     */
    customerId?: string | null;
    /**
     * Lines
     */
    lines: Array<SlipLineCreate>;
    /**
     * Discount
     */
    discount?: string | null;
    /**
     * Discountpercent
     */
    discountPercent?: string | null;
    /**
     * Targettotal
     *
     * Discounts the slip to this.
     */
    targetTotal?: string | null;
    /**
     * Id
     */
    id?: string;
};

/**
 * SlipLineCreate
 */
export type SlipLineCreate = {
    /**
     * Id
     */
    id?: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId?: string | null;
    /**
     * Qty
     */
    qty: string;
    /**
     * Discount
     */
    discount?: string | null;
    /**
     * Discountpercent
     */
    discountPercent?: string | null;
};

/**
 * SlipLineRead
 */
export type SlipLineRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Productname
     */
    productName: string;
    /**
     * Size
     */
    size: string | null;
    /**
     * Color
     */
    color: string | null;
    /**
     * Swatchcolor
     */
    swatchColor: string | null;
    unit: Unit;
    /**
     * Rollno
     */
    rollNo: string | null;
    /**
     * Dyelot
     */
    dyeLot: string | null;
    /**
     * Qty
     */
    qty: string;
    /**
     * Unitprice
     */
    unitPrice: string;
    /**
     * Unitcost
     */
    unitCost?: string | null;
    /**
     * Discountpercent
     */
    discountPercent: string | null;
    /**
     * Discount
     */
    discount: string;
    /**
     * Allocateddiscount
     */
    allocatedDiscount: string;
    /**
     * Linetotal
     */
    lineTotal: string;
    /**
     * Taxname
     */
    taxName: string | null;
    /**
     * Taxpercent
     */
    taxPercent: string;
    /**
     * Taxinclusive
     */
    taxInclusive: boolean;
    /**
     * Tax
     */
    tax: string;
    /**
     * Totalwithtax
     */
    totalWithTax: string;
    /**
     * Returnedqty
     */
    returnedQty: string;
};

/**
 * SlipRead
 */
export type SlipRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Number
     */
    number: number;
    /**
     * Revision
     */
    revision: number;
    status: SlipStatus;
    /**
     * Customerid
     */
    customerId: string | null;
    /**
     * Customername
     */
    customerName: string | null;
    /**
     * Customerbalance
     */
    customerBalance: string | null;
    /**
     * Lines
     */
    lines: Array<SlipLineRead>;
    /**
     * Discount
     */
    discount: string | null;
    /**
     * Discountpercent
     */
    discountPercent: string | null;
    /**
     * Targettotal
     */
    targetTotal: string | null;
    /**
     * Subtotal
     */
    subtotal: string;
    /**
     * Discounttotal
     */
    discountTotal: string;
    /**
     * Taxtotal
     */
    taxTotal: string;
    /**
     * Total
     */
    total: string;
    /**
     * Payments
     */
    payments: Array<PaymentRead>;
    /**
     * Changedue
     */
    changeDue: string;
    /**
     * Createdby
     */
    createdBy: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Settledby
     */
    settledBy: string | null;
    /**
     * Settledbyname
     */
    settledByName: string | null;
    /**
     * Settledat
     */
    settledAt: string | null;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Cancelledbyname
     */
    cancelledByName: string | null;
    /**
     * Cancelledat
     */
    cancelledAt: string | null;
    /**
     * Cancelreason
     */
    cancelReason: string | null;
};

/**
 * SlipSettlement
 */
export type SlipSettlement = {
    /**
     * Expectedtotal
     */
    expectedTotal: string;
    /**
     * Payments
     */
    payments: Array<Tender>;
    /**
     * Customerid
     *
     * Replaces the slip's customer.
     */
    customerId?: string | null;
    approval?: Approval | null;
};

/**
 * SlipStatus
 *
 * A draft lives on the phone, so a stored slip starts as pending.
 */
export type SlipStatus = 'pending' | 'settled' | 'voided' | 'cancelled';

/**
 * SlipUpdate
 */
export type SlipUpdate = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Customerid
     */
    customerId?: string | null;
    /**
     * Lines
     */
    lines: Array<SlipLineCreate>;
    /**
     * Discount
     */
    discount?: string | null;
    /**
     * Discountpercent
     */
    discountPercent?: string | null;
    /**
     * Targettotal
     *
     * Discounts the slip to this.
     */
    targetTotal?: string | null;
    /**
     * Expectedrevision
     *
     * The revision being edited.
     */
    expectedRevision?: number | null;
};

/**
 * SlipVoid
 */
export type SlipVoid = {
    /**
     * Reason
     */
    reason: string;
    /**
     * Fabricwascut
     *
     * Each cut becomes a remnant roll.
     */
    fabricWasCut?: boolean;
    /**
     * Damaged
     *
     * Cut fabric is written off instead.
     */
    damaged?: boolean;
    approval?: Approval | null;
};

/**
 * SlowRoll
 */
export type SlowRoll = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Rollno
     */
    rollNo: string;
    /**
     * Barcode
     */
    barcode: string;
    /**
     * Initialmeters
     */
    initialMeters: string;
    /**
     * Remainingmeters
     */
    remainingMeters: string;
    status: RollStatus;
    /**
     * Unitcost
     */
    unitCost?: string | null;
    /**
     * Dyelot
     */
    dyeLot: string | null;
    /**
     * Parentrollid
     */
    parentRollId: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    item: ItemSummary;
    /**
     * Lastsaledate
     */
    lastSaleDate: string | null;
};

/**
 * SoldLineKind
 */
export type SoldLineKind = 'sale' | 'reversal' | 'cost_correction';

/**
 * StockAdjustmentCreate
 */
export type StockAdjustmentCreate = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId?: string | null;
    /**
     * Qtychange
     */
    qtyChange: string;
    reason: AdjustmentReason;
    /**
     * Note
     */
    note?: string;
    /**
     * Expectedqty
     *
     * The recorded quantity as the client knows it; 409 if it has changed.
     */
    expectedQty?: string | null;
};

/**
 * StockLevelRead
 */
export type StockLevelRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Qty
     */
    qty: string;
};

/**
 * StockLineRead
 *
 * A quantity of one roll or, without `roll`, of one stock level.
 */
export type StockLineRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Qty
     */
    qty: string;
    item: ItemSummary;
    roll: RollSummary | null;
};

/**
 * StockMovementRead
 */
export type StockMovementRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Rollno
     */
    rollNo: string | null;
    kind: MovementKind;
    /**
     * Qtychange
     */
    qtyChange: string;
    /**
     * Qtyafter
     */
    qtyAfter: string;
    /**
     * Documentid
     */
    documentId: string | null;
    /**
     * Documentnumber
     */
    documentNumber: number | null;
    /**
     * Note
     */
    note: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * At
     */
    at: string;
};

/**
 * StockValue
 *
 * A branch's stock now, at cost. It includes what the branch has sent and is in transit.
 */
export type StockValue = {
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Meters
     */
    meters: string;
    /**
     * Pieces
     */
    pieces: string;
    /**
     * Cost
     */
    cost: string;
};

/**
 * StocktakeCountCreate
 */
export type StocktakeCountCreate = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId?: string | null;
    /**
     * Qty
     */
    qty: string;
    /**
     * Isaddition
     *
     * Adds `qty` to an earlier count in place of replacing it.
     */
    isAddition?: boolean;
    /**
     * Expectedqty
     *
     * The recorded quantity as the client knows it; 409 if it has changed.
     */
    expectedQty?: string | null;
};

/**
 * StocktakeCountRead
 */
export type StocktakeCountRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Qty
     */
    qty: string;
    item: ItemSummary;
    roll: RollSummary | null;
    /**
     * Expectedqty
     */
    expectedQty: string;
    /**
     * Difference
     */
    difference: string;
    /**
     * Countedbyname
     */
    countedByName: string;
    /**
     * Countedat
     */
    countedAt: string;
};

/**
 * StocktakeCreate
 */
export type StocktakeCreate = {
    /**
     * Branchid
     */
    branchId: string;
};

/**
 * StocktakeRead
 */
export type StocktakeRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Branchid
     */
    branchId: string;
    status: StocktakeStatus;
    /**
     * Startedat
     */
    startedAt: string;
    /**
     * Closedat
     */
    closedAt: string | null;
    /**
     * Countedcount
     */
    countedCount: number;
    /**
     * Differencecount
     */
    differenceCount: number;
    /**
     * Differencevalue
     */
    differenceValue: string;
    /**
     * Uncountedcount
     */
    uncountedCount: number;
    /**
     * Closedbyname
     */
    closedByName: string | null;
};

/**
 * StocktakeStatus
 */
export type StocktakeStatus = 'open' | 'posted' | 'cancelled';

/**
 * StocktakeSummary
 */
export type StocktakeSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Branchid
     */
    branchId: string;
    status: StocktakeStatus;
    /**
     * Startedat
     */
    startedAt: string;
    /**
     * Closedat
     */
    closedAt: string | null;
    /**
     * Countedcount
     */
    countedCount: number;
    /**
     * Differencecount
     */
    differenceCount: number;
    /**
     * Differencevalue
     */
    differenceValue: string;
};

/**
 * SummaryRead
 */
export type SummaryRead = {
    /**
     * Grosssales
     */
    grossSales: string;
    /**
     * Discounttotal
     */
    discountTotal: string;
    /**
     * Taxtotal
     */
    taxTotal: string;
    /**
     * Revenue
     */
    revenue: string;
    /**
     * Costofgoods
     */
    costOfGoods: string;
    /**
     * Grossprofit
     */
    grossProfit: string;
    /**
     * Expensetotal
     */
    expenseTotal: string;
    /**
     * Netprofit
     */
    netProfit: string;
    /**
     * Grossmarginpercent
     */
    grossMarginPercent: string | null;
    /**
     * Netmarginpercent
     */
    netMarginPercent: string | null;
    /**
     * Writeoffcost
     */
    writeOffCost: string;
    /**
     * Slipcount
     */
    slipCount: number;
};

/**
 * SupplierCreate
 */
export type SupplierCreate = {
    /**
     * Openingpayable
     *
     * Negative for an advance.
     */
    openingPayable?: string;
    /**
     * Openingpayabledate
     *
     * Defaults to today.
     */
    openingPayableDate?: string | null;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone?: string;
    /**
     * Note
     */
    note?: string;
};

/**
 * SupplierEntryRead
 */
export type SupplierEntryRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Supplierid
     */
    supplierId: string;
    type: SupplierEntryType;
    /**
     * Payablechange
     */
    payableChange: string;
    /**
     * Payableafter
     */
    payableAfter: string;
    /**
     * Branchid
     */
    branchId: string | null;
    method: SupplierPaymentMethod | null;
    /**
     * Reference
     */
    reference: string;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Receiptid
     */
    receiptId: string | null;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    /**
     * Reversedentryid
     */
    reversedEntryId: string | null;
    correction: CorrectionRead | null;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * At
     */
    at: string;
    /**
     * Businessdate
     */
    businessDate: string;
};

/**
 * SupplierEntryType
 */
export type SupplierEntryType = 'opening' | 'receipt' | 'payment' | 'reversal';

/**
 * SupplierPaymentCorrection
 */
export type SupplierPaymentCorrection = {
    /**
     * Reason
     */
    reason: string;
    replacement?: SupplierPaymentReplacement | null;
};

/**
 * SupplierPaymentCreate
 */
export type SupplierPaymentCreate = {
    method: SupplierPaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Reference
     */
    reference?: string;
    /**
     * Fromdrawer
     *
     * Pays the cash out of an open shift.
     */
    fromDrawer?: boolean;
    /**
     * Branchid
     */
    branchId: string;
};

/**
 * SupplierPaymentMethod
 */
export type SupplierPaymentMethod = 'cash' | 'card' | 'bank_transfer';

/**
 * SupplierPaymentReplacement
 */
export type SupplierPaymentReplacement = {
    method: SupplierPaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Reference
     */
    reference?: string;
    /**
     * Fromdrawer
     *
     * Pays the cash out of an open shift.
     */
    fromDrawer?: boolean;
    /**
     * Supplierid
     */
    supplierId: string;
};

/**
 * SupplierRead
 */
export type SupplierRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Phone
     */
    phone: string;
    /**
     * Note
     */
    note: string;
    /**
     * Payable
     */
    payable: string;
};

/**
 * SupplierUpdate
 */
export type SupplierUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Phone
     */
    phone?: string | null;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * TaxRateCreate
 */
export type TaxRateCreate = {
    /**
     * Name
     */
    name: string;
    /**
     * Percent
     */
    percent: string;
    /**
     * Inclusive
     */
    inclusive: boolean;
};

/**
 * TaxRateRead
 */
export type TaxRateRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Percent
     */
    percent: string;
    /**
     * Inclusive
     */
    inclusive: boolean;
};

/**
 * TaxRateSales
 */
export type TaxRateSales = {
    /**
     * Percent
     */
    percent: string;
    /**
     * Taxablevalue
     */
    taxableValue: string;
    /**
     * Tax
     */
    tax: string;
};

/**
 * TaxRateUpdate
 */
export type TaxRateUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Percent
     */
    percent?: string | null;
    /**
     * Inclusive
     */
    inclusive?: boolean | null;
};

/**
 * Tender
 *
 * What a customer hands over by one method.
 */
export type Tender = {
    method: PaymentMethod;
    /**
     * Amount
     */
    amount: string;
    /**
     * Cardref
     */
    cardRef?: string | null;
};

/**
 * TodaySales
 */
export type TodaySales = {
    /**
     * Date
     */
    date: string;
    /**
     * Grosssales
     */
    grossSales: string;
    /**
     * Slipcount
     */
    slipCount: number;
    /**
     * Lastweekgrosssales
     */
    lastWeekGrossSales: string;
    /**
     * Hourlytotals
     */
    hourlyTotals: Array<string>;
    /**
     * Bymethod
     */
    byMethod: Array<MethodSales>;
    /**
     * Bybranch
     */
    byBranch: Array<BranchSales>;
};

/**
 * TokenPair
 */
export type TokenPair = {
    /**
     * Accesstoken
     */
    accessToken: string;
    /**
     * Refreshtoken
     */
    refreshToken: string;
};

/**
 * TopItemsOrder
 */
export type TopItemsOrder = 'revenue' | 'meters' | 'pieces';

/**
 * TransferContent
 */
export type TransferContent = {
    /**
     * Tobranch
     */
    toBranch: string;
    /**
     * Lines
     */
    lines: Array<TransferLineFields>;
    /**
     * Note
     */
    note?: string;
};

/**
 * TransferCreate
 */
export type TransferCreate = {
    /**
     * Tobranch
     */
    toBranch: string;
    /**
     * Lines
     */
    lines: Array<TransferLineFields>;
    /**
     * Note
     */
    note?: string;
    /**
     * Frombranch
     */
    fromBranch: string;
};

/**
 * TransferLineFields
 */
export type TransferLineFields = {
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Qty
     *
     * Pieces or unrolled meters. A roll moves whole and needs none.
     */
    qty?: string | null;
    /**
     * Rollid
     */
    rollId?: string | null;
};

/**
 * TransferLineRead
 */
export type TransferLineRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Qty
     */
    qty: string;
    item: ItemSummary;
    roll: RollSummary | null;
    /**
     * Receivedqty
     */
    receivedQty: string | null;
};

/**
 * TransferRead
 */
export type TransferRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Frombranch
     */
    fromBranch: string;
    /**
     * Tobranch
     */
    toBranch: string;
    status: TransferStatus;
    /**
     * Linecount
     */
    lineCount: number;
    /**
     * Hasshortage
     */
    hasShortage: boolean;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Sentat
     */
    sentAt: string | null;
    /**
     * Closedat
     */
    closedAt: string | null;
    /**
     * Note
     */
    note: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Sentbyname
     */
    sentByName: string | null;
    /**
     * Closedbyname
     */
    closedByName: string | null;
    /**
     * Lines
     */
    lines: Array<TransferLineRead>;
};

/**
 * TransferReceipt
 */
export type TransferReceipt = {
    /**
     * Lines
     *
     * A line that is not listed arrived in full.
     */
    lines?: Array<ReceivedTransferLine>;
};

/**
 * TransferStatus
 */
export type TransferStatus = 'draft' | 'sent' | 'received' | 'cancelled';

/**
 * TransferSummary
 */
export type TransferSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Frombranch
     */
    fromBranch: string;
    /**
     * Tobranch
     */
    toBranch: string;
    status: TransferStatus;
    /**
     * Linecount
     */
    lineCount: number;
    /**
     * Hasshortage
     */
    hasShortage: boolean;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Sentat
     */
    sentAt: string | null;
    /**
     * Closedat
     */
    closedAt: string | null;
};

/**
 * TransitLineRead
 */
export type TransitLineRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Variantid
     */
    variantId: string;
    /**
     * Rollid
     */
    rollId: string | null;
    /**
     * Qty
     */
    qty: string;
    item: ItemSummary;
    roll: RollSummary | null;
    /**
     * Transferid
     */
    transferId: string;
    /**
     * Frombranch
     */
    fromBranch: string;
    /**
     * Tobranch
     */
    toBranch: string;
};

/**
 * Unit
 */
export type Unit = 'meter' | 'piece';

/**
 * VariantCreate
 */
export type VariantCreate = {
    /**
     * Size
     */
    size?: string | null;
    /**
     * Color
     */
    color?: string | null;
    /**
     * Swatchcolor
     */
    swatchColor?: string | null;
    /**
     * Barcode
     *
     * Generated if blank.
     */
    barcode?: string;
    /**
     * Lowstockthreshold
     */
    lowStockThreshold?: string | null;
    /**
     * For a new variant.
     */
    openingStock?: OpeningStock | null;
};

/**
 * VariantRead
 */
export type VariantRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Productid
     */
    productId: string;
    /**
     * Size
     */
    size: string | null;
    /**
     * Color
     */
    color: string | null;
    /**
     * Swatchcolor
     */
    swatchColor: string | null;
    /**
     * Barcode
     */
    barcode: string;
    /**
     * Lowstockthreshold
     */
    lowStockThreshold: string | null;
    /**
     * Archived
     */
    archived: boolean;
    /**
     * Branchprices
     */
    branchPrices: Array<BranchPriceRead>;
};

/**
 * VariantStockRead
 */
export type VariantStockRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Branches
     */
    branches: Array<BranchStockRead>;
};

/**
 * VariantUpdate
 */
export type VariantUpdate = {
    /**
     * Size
     */
    size?: string | null;
    /**
     * Color
     */
    color?: string | null;
    /**
     * Swatchcolor
     */
    swatchColor?: string | null;
    /**
     * Barcode
     *
     * Generated if blank.
     */
    barcode?: string;
    /**
     * Lowstockthreshold
     */
    lowStockThreshold?: string | null;
    /**
     * For a new variant.
     */
    openingStock?: OpeningStock | null;
    /**
     * Id
     *
     * Without it, a variant is added.
     */
    id?: string | null;
    /**
     * Archived
     */
    archived?: boolean;
};

/**
 * VerificationRead
 */
export type VerificationRead = {
    /**
     * Valid
     */
    valid: boolean;
    fault: ChainFault | null;
    /**
     * Firstinvalideventid
     */
    firstInvalidEventId: string | null;
    /**
     * Verifiedcount
     */
    verifiedCount: number;
    /**
     * At
     */
    at: string;
};

/**
 * VoidRead
 */
export type VoidRead = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    kind: ReversalKind;
    /**
     * Slipid
     */
    slipId: string;
    /**
     * Slipnumber
     */
    slipNumber: number;
    /**
     * Branchid
     */
    branchId: string;
    /**
     * Sellingbranchid
     */
    sellingBranchId: string;
    /**
     * Shiftid
     */
    shiftId: string | null;
    /**
     * Reason
     */
    reason: string;
    /**
     * Lines
     */
    lines: Array<ReversalLineRead>;
    /**
     * Total
     */
    total: string;
    /**
     * Refunds
     */
    refunds: Array<RefundPaymentRead>;
    /**
     * Customername
     */
    customerName: string | null;
    /**
     * Customerbalance
     */
    customerBalance: string | null;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Approvedbyname
     */
    approvedByName: string | null;
    /**
     * At
     */
    at: string;
    /**
     * The slip's status.
     */
    status: SlipStatus;
};

/**
 * WriteOffCause
 *
 * The values of MovementKind that write stock off.
 */
export type WriteOffCause = 'damage' | 'sample' | 'remeasure' | 'end_piece' | 'transfer_shortage' | 'stocktake';

/**
 * WriteOffTotal
 */
export type WriteOffTotal = {
    /**
     * Branchid
     */
    branchId: string;
    cause: WriteOffCause;
    /**
     * Cost
     */
    cost: string;
};

export type ListAuditEventsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Actor
         */
        actor?: string | null;
        /**
         * Entity
         */
        entity?: Array<string>;
        /**
         * Startdate
         */
        startDate?: string | null;
        /**
         * Enddate
         */
        endDate?: string | null;
    };
    url: '/audit/events';
};

export type ListAuditEventsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListAuditEventsError = ListAuditEventsErrors[keyof ListAuditEventsErrors];

export type ListAuditEventsResponses = {
    /**
     * Successful Response
     */
    200: PageAuditEventRead;
};

export type ListAuditEventsResponse = ListAuditEventsResponses[keyof ListAuditEventsResponses];

export type GetAuditEventData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/audit/events/{id}';
};

export type GetAuditEventErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetAuditEventError = GetAuditEventErrors[keyof GetAuditEventErrors];

export type GetAuditEventResponses = {
    /**
     * Successful Response
     */
    200: AuditEventRead;
};

export type GetAuditEventResponse = GetAuditEventResponses[keyof GetAuditEventResponses];

export type VerifyAuditChainData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/audit/verify';
};

export type VerifyAuditChainErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type VerifyAuditChainError = VerifyAuditChainErrors[keyof VerifyAuditChainErrors];

export type VerifyAuditChainResponses = {
    /**
     * Successful Response
     */
    200: VerificationRead;
};

export type VerifyAuditChainResponse = VerifyAuditChainResponses[keyof VerifyAuditChainResponses];

export type SignUpData = {
    body: SignupRequest;
    path?: never;
    query?: never;
    url: '/auth/signup';
};

export type SignUpErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SignUpError = SignUpErrors[keyof SignUpErrors];

export type SignUpResponses = {
    /**
     * Successful Response
     */
    201: TokenPair;
};

export type SignUpResponse = SignUpResponses[keyof SignUpResponses];

export type LogInData = {
    body: LoginRequest;
    path?: never;
    query?: never;
    url: '/auth/login';
};

export type LogInErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type LogInError = LogInErrors[keyof LogInErrors];

export type LogInResponses = {
    /**
     * Successful Response
     */
    200: TokenPair;
};

export type LogInResponse = LogInResponses[keyof LogInResponses];

export type RefreshTokensData = {
    body: RefreshRequest;
    path?: never;
    query?: never;
    url: '/auth/refresh';
};

export type RefreshTokensErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RefreshTokensError = RefreshTokensErrors[keyof RefreshTokensErrors];

export type RefreshTokensResponses = {
    /**
     * Successful Response
     */
    200: TokenPair;
};

export type RefreshTokensResponse = RefreshTokensResponses[keyof RefreshTokensResponses];

export type LogOutData = {
    body: RefreshRequest;
    path?: never;
    query?: never;
    url: '/auth/logout';
};

export type LogOutErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type LogOutError = LogOutErrors[keyof LogOutErrors];

export type LogOutResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type LogOutResponse = LogOutResponses[keyof LogOutResponses];

export type RequestPasswordResetData = {
    body: ForgotPasswordRequest;
    path?: never;
    query?: never;
    url: '/auth/forgot-password';
};

export type RequestPasswordResetErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RequestPasswordResetError = RequestPasswordResetErrors[keyof RequestPasswordResetErrors];

export type RequestPasswordResetResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RequestPasswordResetResponse = RequestPasswordResetResponses[keyof RequestPasswordResetResponses];

export type ResetPasswordData = {
    body: ResetPasswordRequest;
    path?: never;
    query?: never;
    url: '/auth/reset-password';
};

export type ResetPasswordErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ResetPasswordError = ResetPasswordErrors[keyof ResetPasswordErrors];

export type ResetPasswordResponses = {
    /**
     * Successful Response
     */
    200: TokenPair;
};

export type ResetPasswordResponse = ResetPasswordResponses[keyof ResetPasswordResponses];

export type ListBranchesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/branches';
};

export type ListBranchesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListBranchesError = ListBranchesErrors[keyof ListBranchesErrors];

export type ListBranchesResponses = {
    /**
     * Successful Response
     */
    200: PageBranchRead;
};

export type ListBranchesResponse = ListBranchesResponses[keyof ListBranchesResponses];

export type CreateBranchData = {
    body: BranchCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/branches';
};

export type CreateBranchErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateBranchError = CreateBranchErrors[keyof CreateBranchErrors];

export type CreateBranchResponses = {
    /**
     * Successful Response
     */
    201: BranchRead;
};

export type CreateBranchResponse = CreateBranchResponses[keyof CreateBranchResponses];

export type UpdateBranchData = {
    body: BranchUpdate;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/branches/{id}';
};

export type UpdateBranchErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateBranchError = UpdateBranchErrors[keyof UpdateBranchErrors];

export type UpdateBranchResponses = {
    /**
     * Successful Response
     */
    200: BranchRead;
};

export type UpdateBranchResponse = UpdateBranchResponses[keyof UpdateBranchResponses];

export type GetBusinessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/business';
};

export type GetBusinessErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetBusinessError = GetBusinessErrors[keyof GetBusinessErrors];

export type GetBusinessResponses = {
    /**
     * Successful Response
     */
    200: BusinessRead;
};

export type GetBusinessResponse = GetBusinessResponses[keyof GetBusinessResponses];

export type UpdateBusinessData = {
    body: BusinessUpdate;
    path?: never;
    query?: never;
    url: '/business';
};

export type UpdateBusinessErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateBusinessError = UpdateBusinessErrors[keyof UpdateBusinessErrors];

export type UpdateBusinessResponses = {
    /**
     * Successful Response
     */
    200: BusinessRead;
};

export type UpdateBusinessResponse = UpdateBusinessResponses[keyof UpdateBusinessResponses];

export type ListTaxRatesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/tax-rates';
};

export type ListTaxRatesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListTaxRatesError = ListTaxRatesErrors[keyof ListTaxRatesErrors];

export type ListTaxRatesResponses = {
    /**
     * Successful Response
     */
    200: PageTaxRateRead;
};

export type ListTaxRatesResponse = ListTaxRatesResponses[keyof ListTaxRatesResponses];

export type CreateTaxRateData = {
    body: TaxRateCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/tax-rates';
};

export type CreateTaxRateErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateTaxRateError = CreateTaxRateErrors[keyof CreateTaxRateErrors];

export type CreateTaxRateResponses = {
    /**
     * Successful Response
     */
    201: TaxRateRead;
};

export type CreateTaxRateResponse = CreateTaxRateResponses[keyof CreateTaxRateResponses];

export type UpdateTaxRateData = {
    body: TaxRateUpdate;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/tax-rates/{id}';
};

export type UpdateTaxRateErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateTaxRateError = UpdateTaxRateErrors[keyof UpdateTaxRateErrors];

export type UpdateTaxRateResponses = {
    /**
     * Successful Response
     */
    200: TaxRateRead;
};

export type UpdateTaxRateResponse = UpdateTaxRateResponses[keyof UpdateTaxRateResponses];

export type ListProductsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Search
         */
        search?: string;
        /**
         * Archived
         */
        archived?: boolean;
    };
    url: '/products';
};

export type ListProductsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListProductsError = ListProductsErrors[keyof ListProductsErrors];

export type ListProductsResponses = {
    /**
     * Successful Response
     */
    200: PageProductRead;
};

export type ListProductsResponse = ListProductsResponses[keyof ListProductsResponses];

export type CreateProductData = {
    body: ProductCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/products';
};

export type CreateProductErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateProductError = CreateProductErrors[keyof CreateProductErrors];

export type CreateProductResponses = {
    /**
     * Successful Response
     */
    201: ProductRead;
};

export type CreateProductResponse = CreateProductResponses[keyof CreateProductResponses];

export type GetProductData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/products/{id}';
};

export type GetProductErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetProductError = GetProductErrors[keyof GetProductErrors];

export type GetProductResponses = {
    /**
     * Successful Response
     */
    200: ProductRead;
};

export type GetProductResponse = GetProductResponses[keyof GetProductResponses];

export type UpdateProductData = {
    body: ProductUpdate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/products/{id}';
};

export type UpdateProductErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateProductError = UpdateProductErrors[keyof UpdateProductErrors];

export type UpdateProductResponses = {
    /**
     * Successful Response
     */
    200: ProductRead;
};

export type UpdateProductResponse = UpdateProductResponses[keyof UpdateProductResponses];

export type SetBranchPriceData = {
    body: BranchPriceUpdate;
    path?: never;
    query?: never;
    url: '/branch-prices';
};

export type SetBranchPriceErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SetBranchPriceError = SetBranchPriceErrors[keyof SetBranchPriceErrors];

export type SetBranchPriceResponses = {
    /**
     * Successful Response
     */
    200: ProductRead;
};

export type SetBranchPriceResponse = SetBranchPriceResponses[keyof SetBranchPriceResponses];

export type GetCorrectionData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/corrections/{id}';
};

export type GetCorrectionErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCorrectionError = GetCorrectionErrors[keyof GetCorrectionErrors];

export type GetCorrectionResponses = {
    /**
     * Successful Response
     */
    200: CorrectionRead;
};

export type GetCorrectionResponse = GetCorrectionResponses[keyof GetCorrectionResponses];

export type ListLedgerEntriesData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/customers/{id}/ledger';
};

export type ListLedgerEntriesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListLedgerEntriesError = ListLedgerEntriesErrors[keyof ListLedgerEntriesErrors];

export type ListLedgerEntriesResponses = {
    /**
     * Successful Response
     */
    200: PageLedgerRowRead;
};

export type ListLedgerEntriesResponse = ListLedgerEntriesResponses[keyof ListLedgerEntriesResponses];

export type GetCustomerStatementData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query: {
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/customers/{id}/statement';
};

export type GetCustomerStatementErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCustomerStatementError = GetCustomerStatementErrors[keyof GetCustomerStatementErrors];

export type GetCustomerStatementResponses = {
    /**
     * Successful Response
     */
    200: CustomerStatementRead;
};

export type GetCustomerStatementResponse = GetCustomerStatementResponses[keyof GetCustomerStatementResponses];

export type GetLedgerEntryData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/ledger-entries/{id}';
};

export type GetLedgerEntryErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetLedgerEntryError = GetLedgerEntryErrors[keyof GetLedgerEntryErrors];

export type GetLedgerEntryResponses = {
    /**
     * Successful Response
     */
    200: LedgerEntryDetailRead;
};

export type GetLedgerEntryResponse = GetLedgerEntryResponses[keyof GetLedgerEntryResponses];

export type TakeRepaymentData = {
    body: RepaymentCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/customers/{id}/repayments';
};

export type TakeRepaymentErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type TakeRepaymentError = TakeRepaymentErrors[keyof TakeRepaymentErrors];

export type TakeRepaymentResponses = {
    /**
     * Successful Response
     */
    201: LedgerEntryDetailRead;
};

export type TakeRepaymentResponse = TakeRepaymentResponses[keyof TakeRepaymentResponses];

export type CorrectRepaymentData = {
    body: RepaymentCorrection;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/repayments/{id}/correct';
};

export type CorrectRepaymentErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CorrectRepaymentError = CorrectRepaymentErrors[keyof CorrectRepaymentErrors];

export type CorrectRepaymentResponses = {
    /**
     * Successful Response
     */
    200: CorrectionRead;
};

export type CorrectRepaymentResponse = CorrectRepaymentResponses[keyof CorrectRepaymentResponses];

export type SetOpeningBalanceData = {
    body: OpeningBalanceCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/customers/{id}/opening-balance';
};

export type SetOpeningBalanceErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SetOpeningBalanceError = SetOpeningBalanceErrors[keyof SetOpeningBalanceErrors];

export type SetOpeningBalanceResponses = {
    /**
     * Successful Response
     */
    201: LedgerEntryDetailRead;
};

export type SetOpeningBalanceResponse = SetOpeningBalanceResponses[keyof SetOpeningBalanceResponses];

export type CorrectOpeningBalanceData = {
    body: OpeningBalanceCorrection;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/opening-balances/{id}/correct';
};

export type CorrectOpeningBalanceErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CorrectOpeningBalanceError = CorrectOpeningBalanceErrors[keyof CorrectOpeningBalanceErrors];

export type CorrectOpeningBalanceResponses = {
    /**
     * Successful Response
     */
    200: CorrectionRead;
};

export type CorrectOpeningBalanceResponse = CorrectOpeningBalanceResponses[keyof CorrectOpeningBalanceResponses];

export type ListCustomersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Search
         *
         * Words of a name or phone number.
         */
        search?: string;
        /**
         * Balancefilter
         */
        balanceFilter?: BalanceFilter | null;
    };
    url: '/customers';
};

export type ListCustomersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListCustomersError = ListCustomersErrors[keyof ListCustomersErrors];

export type ListCustomersResponses = {
    /**
     * Successful Response
     */
    200: PageCustomerRead;
};

export type ListCustomersResponse = ListCustomersResponses[keyof ListCustomersResponses];

export type CreateCustomerData = {
    body: CustomerCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/customers';
};

export type CreateCustomerErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateCustomerError = CreateCustomerErrors[keyof CreateCustomerErrors];

export type CreateCustomerResponses = {
    /**
     * Successful Response
     */
    201: CustomerRead;
};

export type CreateCustomerResponse = CreateCustomerResponses[keyof CreateCustomerResponses];

export type GetCustomerData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/customers/{id}';
};

export type GetCustomerErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCustomerError = GetCustomerErrors[keyof GetCustomerErrors];

export type GetCustomerResponses = {
    /**
     * Successful Response
     */
    200: CustomerAccountRead;
};

export type GetCustomerResponse = GetCustomerResponses[keyof GetCustomerResponses];

export type UpdateCustomerData = {
    body: CustomerUpdate;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/customers/{id}';
};

export type UpdateCustomerErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateCustomerError = UpdateCustomerErrors[keyof UpdateCustomerErrors];

export type UpdateCustomerResponses = {
    /**
     * Successful Response
     */
    200: CustomerAccountRead;
};

export type UpdateCustomerResponse = UpdateCustomerResponses[keyof UpdateCustomerResponses];

export type GetCustomerAgingData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        basis?: AgingBasis;
    };
    url: '/customers/{id}/aging';
};

export type GetCustomerAgingErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCustomerAgingError = GetCustomerAgingErrors[keyof GetCustomerAgingErrors];

export type GetCustomerAgingResponses = {
    /**
     * Successful Response
     */
    200: AgingRead;
};

export type GetCustomerAgingResponse = GetCustomerAgingResponses[keyof GetCustomerAgingResponses];

export type ListCustomerContactsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/customer-directory';
};

export type ListCustomerContactsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListCustomerContactsError = ListCustomerContactsErrors[keyof ListCustomerContactsErrors];

export type ListCustomerContactsResponses = {
    /**
     * Successful Response
     */
    200: PageCustomerContact;
};

export type ListCustomerContactsResponse = ListCustomerContactsResponses[keyof ListCustomerContactsResponses];

export type GetDirectoryChecksumData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/customer-directory/checksum';
};

export type GetDirectoryChecksumErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetDirectoryChecksumError = GetDirectoryChecksumErrors[keyof GetDirectoryChecksumErrors];

export type GetDirectoryChecksumResponses = {
    /**
     * Successful Response
     */
    200: DirectoryChecksumRead;
};

export type GetDirectoryChecksumResponse = GetDirectoryChecksumResponses[keyof GetDirectoryChecksumResponses];

export type GetAgingTotalsData = {
    body?: never;
    path?: never;
    query?: {
        basis?: AgingBasis;
    };
    url: '/aging/totals';
};

export type GetAgingTotalsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetAgingTotalsError = GetAgingTotalsErrors[keyof GetAgingTotalsErrors];

export type GetAgingTotalsResponses = {
    /**
     * Successful Response
     */
    200: AgingRead;
};

export type GetAgingTotalsResponse = GetAgingTotalsResponses[keyof GetAgingTotalsResponses];

export type ListAgingRowsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        basis?: AgingBasis;
    };
    url: '/aging/customers';
};

export type ListAgingRowsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListAgingRowsError = ListAgingRowsErrors[keyof ListAgingRowsErrors];

export type ListAgingRowsResponses = {
    /**
     * Successful Response
     */
    200: PageAgingRowRead;
};

export type ListAgingRowsResponse = ListAgingRowsResponses[keyof ListAgingRowsResponses];

export type GetDashboardData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
    };
    url: '/dashboard';
};

export type GetDashboardErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetDashboardError = GetDashboardErrors[keyof GetDashboardErrors];

export type GetDashboardResponses = {
    /**
     * Successful Response
     */
    200: DashboardRead;
};

export type GetDashboardResponse = GetDashboardResponses[keyof GetDashboardResponses];

export type ListExpensesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate?: string | null;
        /**
         * Enddate
         */
        endDate?: string | null;
        /**
         * Category
         */
        category?: ExpenseCategory | null;
    };
    url: '/expenses';
};

export type ListExpensesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListExpensesError = ListExpensesErrors[keyof ListExpensesErrors];

export type ListExpensesResponses = {
    /**
     * Successful Response
     */
    200: PageExpenseRead;
};

export type ListExpensesResponse = ListExpensesResponses[keyof ListExpensesResponses];

export type CreateExpenseData = {
    body: ExpenseCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/expenses';
};

export type CreateExpenseErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateExpenseError = CreateExpenseErrors[keyof CreateExpenseErrors];

export type CreateExpenseResponses = {
    /**
     * Successful Response
     */
    201: ExpenseRead;
};

export type CreateExpenseResponse = CreateExpenseResponses[keyof CreateExpenseResponses];

export type GetExpenseSummaryData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate?: string | null;
        /**
         * Enddate
         */
        endDate?: string | null;
    };
    url: '/expenses/summary';
};

export type GetExpenseSummaryErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetExpenseSummaryError = GetExpenseSummaryErrors[keyof GetExpenseSummaryErrors];

export type GetExpenseSummaryResponses = {
    /**
     * Successful Response
     */
    200: ExpenseSummaryRead;
};

export type GetExpenseSummaryResponse = GetExpenseSummaryResponses[keyof GetExpenseSummaryResponses];

export type DeleteExpenseData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/expenses/{id}';
};

export type DeleteExpenseErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type DeleteExpenseError = DeleteExpenseErrors[keyof DeleteExpenseErrors];

export type DeleteExpenseResponses = {
    /**
     * Successful Response
     */
    200: ExpenseRead;
};

export type DeleteExpenseResponse = DeleteExpenseResponses[keyof DeleteExpenseResponses];

export type GetExpenseData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/expenses/{id}';
};

export type GetExpenseErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetExpenseError = GetExpenseErrors[keyof GetExpenseErrors];

export type GetExpenseResponses = {
    /**
     * Successful Response
     */
    200: ExpenseRead;
};

export type GetExpenseResponse = GetExpenseResponses[keyof GetExpenseResponses];

export type UpdateExpenseData = {
    body: ExpenseUpdate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/expenses/{id}';
};

export type UpdateExpenseErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateExpenseError = UpdateExpenseErrors[keyof UpdateExpenseErrors];

export type UpdateExpenseResponses = {
    /**
     * Successful Response
     */
    200: ExpenseRead;
};

export type UpdateExpenseResponse = UpdateExpenseResponses[keyof UpdateExpenseResponses];

export type ListGoodsReceiptsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Supplierid
         */
        supplierId?: string | null;
        /**
         * Search
         *
         * A number or a supplier's name.
         */
        search?: string;
        /**
         * Poid
         */
        poId?: string | null;
        /**
         * Rollid
         */
        rollId?: string | null;
    };
    url: '/goods-receipts';
};

export type ListGoodsReceiptsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListGoodsReceiptsError = ListGoodsReceiptsErrors[keyof ListGoodsReceiptsErrors];

export type ListGoodsReceiptsResponses = {
    /**
     * Successful Response
     */
    200: PageGoodsReceiptSummary;
};

export type ListGoodsReceiptsResponse = ListGoodsReceiptsResponses[keyof ListGoodsReceiptsResponses];

export type ReceiveGoodsData = {
    body: GoodsReceiptCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/goods-receipts';
};

export type ReceiveGoodsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ReceiveGoodsError = ReceiveGoodsErrors[keyof ReceiveGoodsErrors];

export type ReceiveGoodsResponses = {
    /**
     * Successful Response
     */
    201: GoodsReceiptRead;
};

export type ReceiveGoodsResponse = ReceiveGoodsResponses[keyof ReceiveGoodsResponses];

export type GetGoodsReceiptData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/goods-receipts/{id}';
};

export type GetGoodsReceiptErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetGoodsReceiptError = GetGoodsReceiptErrors[keyof GetGoodsReceiptErrors];

export type GetGoodsReceiptResponses = {
    /**
     * Successful Response
     */
    200: GoodsReceiptRead;
};

export type GetGoodsReceiptResponse = GetGoodsReceiptResponses[keyof GetGoodsReceiptResponses];

export type CorrectGoodsReceiptData = {
    body: GoodsReceiptCorrection;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/goods-receipts/{id}/correct';
};

export type CorrectGoodsReceiptErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CorrectGoodsReceiptError = CorrectGoodsReceiptErrors[keyof CorrectGoodsReceiptErrors];

export type CorrectGoodsReceiptResponses = {
    /**
     * Successful Response
     */
    200: GoodsReceiptRead;
};

export type CorrectGoodsReceiptResponse = CorrectGoodsReceiptResponses[keyof CorrectGoodsReceiptResponses];

export type GetLastCostData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/variants/{id}/last-cost';
};

export type GetLastCostErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetLastCostError = GetLastCostErrors[keyof GetLastCostErrors];

export type GetLastCostResponses = {
    /**
     * Successful Response
     */
    200: LastCostRead;
};

export type GetLastCostResponse = GetLastCostResponses[keyof GetLastCostResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * Successful Response
     */
    200: HealthRead;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type ImportProductsData = {
    body: BodyImportProducts;
    path?: never;
    query: {
        /**
         * Dryrun
         *
         * Reports the result and stores nothing.
         */
        dryRun?: boolean;
        /**
         * Mapping
         *
         * `price:3` reads the price from column index 3, and `price:` from none.
         */
        mapping?: Array<string>;
        /**
         * Dateorder
         *
         * For dates like 01/02/2026.
         */
        dateOrder?: DateOrder | null;
        /**
         * Decimalseparator
         *
         * For numbers like 1.250.
         */
        decimalSeparator?: DecimalSeparator | null;
        /**
         * Branchid
         *
         * The branch that receives the stock.
         */
        branchId: string;
    };
    url: '/imports/products';
};

export type ImportProductsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ImportProductsError = ImportProductsErrors[keyof ImportProductsErrors];

export type ImportProductsResponses = {
    /**
     * Successful Response
     */
    200: ProductImportReport;
};

export type ImportProductsResponse = ImportProductsResponses[keyof ImportProductsResponses];

export type ImportRollsData = {
    body: BodyImportRolls;
    path?: never;
    query: {
        /**
         * Dryrun
         *
         * Reports the result and stores nothing.
         */
        dryRun?: boolean;
        /**
         * Mapping
         *
         * `price:3` reads the price from column index 3, and `price:` from none.
         */
        mapping?: Array<string>;
        /**
         * Dateorder
         *
         * For dates like 01/02/2026.
         */
        dateOrder?: DateOrder | null;
        /**
         * Decimalseparator
         *
         * For numbers like 1.250.
         */
        decimalSeparator?: DecimalSeparator | null;
        /**
         * Branchid
         *
         * The branch that receives the stock.
         */
        branchId: string;
    };
    url: '/imports/rolls';
};

export type ImportRollsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ImportRollsError = ImportRollsErrors[keyof ImportRollsErrors];

export type ImportRollsResponses = {
    /**
     * Successful Response
     */
    200: RollImportReport;
};

export type ImportRollsResponse = ImportRollsResponses[keyof ImportRollsResponses];

export type ImportCustomersData = {
    body: BodyImportCustomers;
    path?: never;
    query?: {
        /**
         * Dryrun
         *
         * Reports the result and stores nothing.
         */
        dryRun?: boolean;
        /**
         * Mapping
         *
         * `price:3` reads the price from column index 3, and `price:` from none.
         */
        mapping?: Array<string>;
        /**
         * Dateorder
         *
         * For dates like 01/02/2026.
         */
        dateOrder?: DateOrder | null;
        /**
         * Decimalseparator
         *
         * For numbers like 1.250.
         */
        decimalSeparator?: DecimalSeparator | null;
    };
    url: '/imports/customers';
};

export type ImportCustomersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ImportCustomersError = ImportCustomersErrors[keyof ImportCustomersErrors];

export type ImportCustomersResponses = {
    /**
     * Successful Response
     */
    200: AccountImportReport;
};

export type ImportCustomersResponse = ImportCustomersResponses[keyof ImportCustomersResponses];

export type ImportSuppliersData = {
    body: BodyImportSuppliers;
    path?: never;
    query?: {
        /**
         * Dryrun
         *
         * Reports the result and stores nothing.
         */
        dryRun?: boolean;
        /**
         * Mapping
         *
         * `price:3` reads the price from column index 3, and `price:` from none.
         */
        mapping?: Array<string>;
        /**
         * Dateorder
         *
         * For dates like 01/02/2026.
         */
        dateOrder?: DateOrder | null;
        /**
         * Decimalseparator
         *
         * For numbers like 1.250.
         */
        decimalSeparator?: DecimalSeparator | null;
    };
    url: '/imports/suppliers';
};

export type ImportSuppliersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ImportSuppliersError = ImportSuppliersErrors[keyof ImportSuppliersErrors];

export type ImportSuppliersResponses = {
    /**
     * Successful Response
     */
    200: AccountImportReport;
};

export type ImportSuppliersResponse = ImportSuppliersResponses[keyof ImportSuppliersResponses];

export type DownloadTemplateData = {
    body?: never;
    path: {
        kind: ImportKind;
    };
    query?: {
        format?: FileFormat;
    };
    url: '/imports/{kind}/template';
};

export type DownloadTemplateErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type DownloadTemplateError = DownloadTemplateErrors[keyof DownloadTemplateErrors];

export type DownloadTemplateResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type DownloadExportData = {
    body?: never;
    path: {
        kind: ImportKind;
    };
    query?: {
        /**
         * Branchid
         */
        branchId?: string | null;
        format?: FileFormat;
    };
    url: '/imports/{kind}/export';
};

export type DownloadExportErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type DownloadExportError = DownloadExportErrors[keyof DownloadExportErrors];

export type DownloadExportResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type CreateInviteData = {
    body: InviteCreate;
    path?: never;
    query?: never;
    url: '/auth/invite';
};

export type CreateInviteErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateInviteError = CreateInviteErrors[keyof CreateInviteErrors];

export type CreateInviteResponses = {
    /**
     * Successful Response
     */
    201: IssuedInviteRead;
};

export type CreateInviteResponse = CreateInviteResponses[keyof CreateInviteResponses];

export type AcceptInviteData = {
    body: AcceptInviteRequest;
    path?: never;
    query?: never;
    url: '/auth/accept-invite';
};

export type AcceptInviteErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type AcceptInviteError = AcceptInviteErrors[keyof AcceptInviteErrors];

export type AcceptInviteResponses = {
    /**
     * Successful Response
     */
    201: TokenPair;
};

export type AcceptInviteResponse = AcceptInviteResponses[keyof AcceptInviteResponses];

export type ListInvitesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/invites';
};

export type ListInvitesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListInvitesError = ListInvitesErrors[keyof ListInvitesErrors];

export type ListInvitesResponses = {
    /**
     * Successful Response
     */
    200: PageInviteRead;
};

export type ListInvitesResponse = ListInvitesResponses[keyof ListInvitesResponses];

export type RevokeInviteData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/invites/{id}';
};

export type RevokeInviteErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RevokeInviteError = RevokeInviteErrors[keyof RevokeInviteErrors];

export type RevokeInviteResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RevokeInviteResponse = RevokeInviteResponses[keyof RevokeInviteResponses];

export type RemoveLogoData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/branches/{id}/logo';
};

export type RemoveLogoErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RemoveLogoError = RemoveLogoErrors[keyof RemoveLogoErrors];

export type RemoveLogoResponses = {
    /**
     * Successful Response
     */
    200: BranchRead;
};

export type RemoveLogoResponse = RemoveLogoResponses[keyof RemoveLogoResponses];

export type UploadLogoData = {
    body: BodyUploadLogo;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/branches/{id}/logo';
};

export type UploadLogoErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UploadLogoError = UploadLogoErrors[keyof UploadLogoErrors];

export type UploadLogoResponses = {
    /**
     * Successful Response
     */
    200: BranchRead;
};

export type UploadLogoResponse = UploadLogoResponses[keyof UploadLogoResponses];

export type DownloadLogoData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/logos/{id}';
};

export type DownloadLogoErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type DownloadLogoError = DownloadLogoErrors[keyof DownloadLogoErrors];

export type DownloadLogoResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};

export type GetCurrentMemberData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/members/me';
};

export type GetCurrentMemberErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCurrentMemberError = GetCurrentMemberErrors[keyof GetCurrentMemberErrors];

export type GetCurrentMemberResponses = {
    /**
     * Successful Response
     */
    200: CurrentMemberRead;
};

export type GetCurrentMemberResponse = GetCurrentMemberResponses[keyof GetCurrentMemberResponses];

export type SetPinData = {
    body: PinUpdate;
    path?: never;
    query?: never;
    url: '/members/me/pin';
};

export type SetPinErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SetPinError = SetPinErrors[keyof SetPinErrors];

export type SetPinResponses = {
    /**
     * Successful Response
     */
    200: MemberRead;
};

export type SetPinResponse = SetPinResponses[keyof SetPinResponses];

export type ChangePasswordData = {
    body: ChangePasswordRequest;
    path?: never;
    query?: never;
    url: '/members/me/password';
};

export type ChangePasswordErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ChangePasswordError = ChangePasswordErrors[keyof ChangePasswordErrors];

export type ChangePasswordResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ChangePasswordResponse = ChangePasswordResponses[keyof ChangePasswordResponses];

export type ListMembersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/members';
};

export type ListMembersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListMembersError = ListMembersErrors[keyof ListMembersErrors];

export type ListMembersResponses = {
    /**
     * Successful Response
     */
    200: PageMemberRead;
};

export type ListMembersResponse = ListMembersResponses[keyof ListMembersResponses];

export type UpdateMemberData = {
    body: MemberUpdate;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/members/{id}';
};

export type UpdateMemberErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateMemberError = UpdateMemberErrors[keyof UpdateMemberErrors];

export type UpdateMemberResponses = {
    /**
     * Successful Response
     */
    200: MemberRead;
};

export type UpdateMemberResponse = UpdateMemberResponses[keyof UpdateMemberResponses];

export type ListApproversData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         */
        branchId: string;
    };
    url: '/approvers';
};

export type ListApproversErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListApproversError = ListApproversErrors[keyof ListApproversErrors];

export type ListApproversResponses = {
    /**
     * Successful Response
     */
    200: PageApproverRead;
};

export type ListApproversResponse = ListApproversResponses[keyof ListApproversResponses];

export type ListNotificationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Unreadonly
         */
        unreadOnly?: boolean;
    };
    url: '/notifications';
};

export type ListNotificationsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListNotificationsError = ListNotificationsErrors[keyof ListNotificationsErrors];

export type ListNotificationsResponses = {
    /**
     * Successful Response
     */
    200: PageNotificationRead;
};

export type ListNotificationsResponse = ListNotificationsResponses[keyof ListNotificationsResponses];

export type MarkNotificationsReadData = {
    body: NotificationsMarkedRead;
    path?: never;
    query?: never;
    url: '/notifications/read';
};

export type MarkNotificationsReadErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type MarkNotificationsReadError = MarkNotificationsReadErrors[keyof MarkNotificationsReadErrors];

export type MarkNotificationsReadResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type MarkNotificationsReadResponse = MarkNotificationsReadResponses[keyof MarkNotificationsReadResponses];

export type CollectNotificationsData = {
    body: DeviceToken;
    path?: never;
    query?: never;
    url: '/notifications/collect';
};

export type CollectNotificationsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CollectNotificationsError = CollectNotificationsErrors[keyof CollectNotificationsErrors];

export type CollectNotificationsResponses = {
    /**
     * Successful Response
     */
    200: PageNotificationRead;
};

export type CollectNotificationsResponse = CollectNotificationsResponses[keyof CollectNotificationsResponses];

export type RegisterDeviceData = {
    body: DeviceToken;
    path?: never;
    query?: never;
    url: '/devices';
};

export type RegisterDeviceErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RegisterDeviceError = RegisterDeviceErrors[keyof RegisterDeviceErrors];

export type RegisterDeviceResponses = {
    /**
     * Successful Response
     */
    200: DeviceRead;
};

export type RegisterDeviceResponse = RegisterDeviceResponses[keyof RegisterDeviceResponses];

export type ListPurchaseOrdersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Supplierid
         */
        supplierId?: string | null;
        /**
         * Search
         *
         * A number or a supplier's name.
         */
        search?: string;
        /**
         * Openonly
         *
         * Only orders that still await goods.
         */
        openOnly?: boolean;
    };
    url: '/purchase-orders';
};

export type ListPurchaseOrdersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListPurchaseOrdersError = ListPurchaseOrdersErrors[keyof ListPurchaseOrdersErrors];

export type ListPurchaseOrdersResponses = {
    /**
     * Successful Response
     */
    200: PagePurchaseOrderSummary;
};

export type ListPurchaseOrdersResponse = ListPurchaseOrdersResponses[keyof ListPurchaseOrdersResponses];

export type CreatePurchaseOrderData = {
    body: PurchaseOrderCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/purchase-orders';
};

export type CreatePurchaseOrderErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreatePurchaseOrderError = CreatePurchaseOrderErrors[keyof CreatePurchaseOrderErrors];

export type CreatePurchaseOrderResponses = {
    /**
     * Successful Response
     */
    201: PurchaseOrderRead;
};

export type CreatePurchaseOrderResponse = CreatePurchaseOrderResponses[keyof CreatePurchaseOrderResponses];

export type GetPurchaseOrderData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/purchase-orders/{id}';
};

export type GetPurchaseOrderErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetPurchaseOrderError = GetPurchaseOrderErrors[keyof GetPurchaseOrderErrors];

export type GetPurchaseOrderResponses = {
    /**
     * Successful Response
     */
    200: PurchaseOrderRead;
};

export type GetPurchaseOrderResponse = GetPurchaseOrderResponses[keyof GetPurchaseOrderResponses];

export type UpdatePurchaseOrderData = {
    body: PurchaseOrderContent;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/purchase-orders/{id}';
};

export type UpdatePurchaseOrderErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdatePurchaseOrderError = UpdatePurchaseOrderErrors[keyof UpdatePurchaseOrderErrors];

export type UpdatePurchaseOrderResponses = {
    /**
     * Successful Response
     */
    200: PurchaseOrderRead;
};

export type UpdatePurchaseOrderResponse = UpdatePurchaseOrderResponses[keyof UpdatePurchaseOrderResponses];

export type SendPurchaseOrderData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/purchase-orders/{id}/send';
};

export type SendPurchaseOrderErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SendPurchaseOrderError = SendPurchaseOrderErrors[keyof SendPurchaseOrderErrors];

export type SendPurchaseOrderResponses = {
    /**
     * Successful Response
     */
    200: PurchaseOrderRead;
};

export type SendPurchaseOrderResponse = SendPurchaseOrderResponses[keyof SendPurchaseOrderResponses];

export type CancelPurchaseOrderData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/purchase-orders/{id}/cancel';
};

export type CancelPurchaseOrderErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CancelPurchaseOrderError = CancelPurchaseOrderErrors[keyof CancelPurchaseOrderErrors];

export type CancelPurchaseOrderResponses = {
    /**
     * Successful Response
     */
    200: PurchaseOrderRead;
};

export type CancelPurchaseOrderResponse = CancelPurchaseOrderResponses[keyof CancelPurchaseOrderResponses];

export type ClosePurchaseOrderData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/purchase-orders/{id}/close';
};

export type ClosePurchaseOrderErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ClosePurchaseOrderError = ClosePurchaseOrderErrors[keyof ClosePurchaseOrderErrors];

export type ClosePurchaseOrderResponses = {
    /**
     * Successful Response
     */
    200: PurchaseOrderRead;
};

export type ClosePurchaseOrderResponse = ClosePurchaseOrderResponses[keyof ClosePurchaseOrderResponses];

export type GetSummaryReportData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/summary';
};

export type GetSummaryReportErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetSummaryReportError = GetSummaryReportErrors[keyof GetSummaryReportErrors];

export type GetSummaryReportResponses = {
    /**
     * Successful Response
     */
    200: SummaryRead;
};

export type GetSummaryReportResponse = GetSummaryReportResponses[keyof GetSummaryReportResponses];

export type ListMethodSalesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/payment-methods';
};

export type ListMethodSalesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListMethodSalesError = ListMethodSalesErrors[keyof ListMethodSalesErrors];

export type ListMethodSalesResponses = {
    /**
     * Successful Response
     */
    200: PageMethodSales;
};

export type ListMethodSalesResponse = ListMethodSalesResponses[keyof ListMethodSalesResponses];

export type ListDailySalesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/daily-sales';
};

export type ListDailySalesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListDailySalesError = ListDailySalesErrors[keyof ListDailySalesErrors];

export type ListDailySalesResponses = {
    /**
     * Successful Response
     */
    200: PageDaySales;
};

export type ListDailySalesResponse = ListDailySalesResponses[keyof ListDailySalesResponses];

export type ListTopItemsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
        orderBy?: TopItemsOrder;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/reports/top-items';
};

export type ListTopItemsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListTopItemsError = ListTopItemsErrors[keyof ListTopItemsErrors];

export type ListTopItemsResponses = {
    /**
     * Successful Response
     */
    200: PageProductSales;
};

export type ListTopItemsResponse = ListTopItemsResponses[keyof ListTopItemsResponses];

export type ListStaffSalesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/staff';
};

export type ListStaffSalesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListStaffSalesError = ListStaffSalesErrors[keyof ListStaffSalesErrors];

export type ListStaffSalesResponses = {
    /**
     * Successful Response
     */
    200: PageRankedSales;
};

export type ListStaffSalesResponse = ListStaffSalesResponses[keyof ListStaffSalesResponses];

export type ListBranchSalesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/branches';
};

export type ListBranchSalesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListBranchSalesError = ListBranchSalesErrors[keyof ListBranchSalesErrors];

export type ListBranchSalesResponses = {
    /**
     * Successful Response
     */
    200: PageRankedSales;
};

export type ListBranchSalesResponse = ListBranchSalesResponses[keyof ListBranchSalesResponses];

export type ListTaxTotalsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/taxes';
};

export type ListTaxTotalsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListTaxTotalsError = ListTaxTotalsErrors[keyof ListTaxTotalsErrors];

export type ListTaxTotalsResponses = {
    /**
     * Successful Response
     */
    200: PageTaxRateSales;
};

export type ListTaxTotalsResponse = ListTaxTotalsResponses[keyof ListTaxTotalsResponses];

export type ListRegisterRowsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/sales-register';
};

export type ListRegisterRowsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListRegisterRowsError = ListRegisterRowsErrors[keyof ListRegisterRowsErrors];

export type ListRegisterRowsResponses = {
    /**
     * Successful Response
     */
    200: PageRegisterRow;
};

export type ListRegisterRowsResponse = ListRegisterRowsResponses[keyof ListRegisterRowsResponses];

export type ListWriteOffsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/write-offs';
};

export type ListWriteOffsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListWriteOffsError = ListWriteOffsErrors[keyof ListWriteOffsErrors];

export type ListWriteOffsResponses = {
    /**
     * Successful Response
     */
    200: PageWriteOffTotal;
};

export type ListWriteOffsResponse = ListWriteOffsResponses[keyof ListWriteOffsResponses];

export type ListStockValuesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
    };
    url: '/reports/stock-value';
};

export type ListStockValuesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListStockValuesError = ListStockValuesErrors[keyof ListStockValuesErrors];

export type ListStockValuesResponses = {
    /**
     * Successful Response
     */
    200: PageStockValue;
};

export type ListStockValuesResponse = ListStockValuesResponses[keyof ListStockValuesResponses];

export type ListSlowRollsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Idledaycount
         */
        idleDayCount?: number;
    };
    url: '/reports/slow-rolls';
};

export type ListSlowRollsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListSlowRollsError = ListSlowRollsErrors[keyof ListSlowRollsErrors];

export type ListSlowRollsResponses = {
    /**
     * Successful Response
     */
    200: PageSlowRoll;
};

export type ListSlowRollsResponse = ListSlowRollsResponses[keyof ListSlowRollsResponses];

export type ListExceptionTotalsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
    };
    url: '/reports/exception-totals';
};

export type ListExceptionTotalsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListExceptionTotalsError = ListExceptionTotalsErrors[keyof ListExceptionTotalsErrors];

export type ListExceptionTotalsResponses = {
    /**
     * Successful Response
     */
    200: PageExceptionTotal;
};

export type ListExceptionTotalsResponse = ListExceptionTotalsResponses[keyof ListExceptionTotalsResponses];

export type ListExceptionsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate: string;
        /**
         * Enddate
         */
        endDate: string;
        /**
         * Kind
         */
        kind?: ExceptionKind | null;
        /**
         * Cause
         *
         * Only write-offs of this cause.
         */
        cause?: WriteOffCause | null;
        /**
         * Cursor
         */
        cursor?: string;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/reports/exceptions';
};

export type ListExceptionsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListExceptionsError = ListExceptionsErrors[keyof ListExceptionsErrors];

export type ListExceptionsResponses = {
    /**
     * Successful Response
     */
    200: PageExceptionRow;
};

export type ListExceptionsResponse = ListExceptionsResponses[keyof ListExceptionsResponses];

export type VoidSlipData = {
    body: SlipVoid;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/void';
};

export type VoidSlipErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type VoidSlipError = VoidSlipErrors[keyof VoidSlipErrors];

export type VoidSlipResponses = {
    /**
     * Successful Response
     */
    200: VoidRead;
};

export type VoidSlipResponse = VoidSlipResponses[keyof VoidSlipResponses];

export type PreviewVoidData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/void/preview';
};

export type PreviewVoidErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type PreviewVoidError = PreviewVoidErrors[keyof PreviewVoidErrors];

export type PreviewVoidResponses = {
    /**
     * Successful Response
     */
    200: ReversalPreview;
};

export type PreviewVoidResponse = PreviewVoidResponses[keyof PreviewVoidResponses];

export type CreateReturnData = {
    body: ReturnCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/returns';
};

export type CreateReturnErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateReturnError = CreateReturnErrors[keyof CreateReturnErrors];

export type CreateReturnResponses = {
    /**
     * Successful Response
     */
    201: ReversalRead;
};

export type CreateReturnResponse = CreateReturnResponses[keyof CreateReturnResponses];

export type PreviewReturnData = {
    body: ReturnContent;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/returns/preview';
};

export type PreviewReturnErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type PreviewReturnError = PreviewReturnErrors[keyof PreviewReturnErrors];

export type PreviewReturnResponses = {
    /**
     * Successful Response
     */
    200: ReversalPreview;
};

export type PreviewReturnResponse = PreviewReturnResponses[keyof PreviewReturnResponses];

export type ListSlipReversalsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/reversals';
};

export type ListSlipReversalsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListSlipReversalsError = ListSlipReversalsErrors[keyof ListSlipReversalsErrors];

export type ListSlipReversalsResponses = {
    /**
     * Successful Response
     */
    200: PageReversalRead;
};

export type ListSlipReversalsResponse = ListSlipReversalsResponses[keyof ListSlipReversalsResponses];

export type GetReversalData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/reversals/{id}';
};

export type GetReversalErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetReversalError = GetReversalErrors[keyof GetReversalErrors];

export type GetReversalResponses = {
    /**
     * Successful Response
     */
    200: ReversalRead;
};

export type GetReversalResponse = GetReversalResponses[keyof GetReversalResponses];

export type ListSlipsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Startdate
         */
        startDate?: string | null;
        /**
         * Enddate
         */
        endDate?: string | null;
        /**
         * Status
         */
        status?: SlipStatus | null;
        /**
         * Customerid
         */
        customerId?: string | null;
        /**
         * Createdby
         */
        createdBy?: string | null;
        /**
         * Productid
         */
        productId?: string | null;
        /**
         * Method
         */
        method?: PaymentMethod | null;
        /**
         * Taxpercent
         */
        taxPercent?: string | null;
        /**
         * Search
         *
         * A slip number, customer name or phone.
         */
        search?: string;
        /**
         * Oldestfirst
         */
        oldestFirst?: boolean;
    };
    url: '/slips';
};

export type ListSlipsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListSlipsError = ListSlipsErrors[keyof ListSlipsErrors];

export type ListSlipsResponses = {
    /**
     * Successful Response
     */
    200: PageSlipRead;
};

export type ListSlipsResponse = ListSlipsResponses[keyof ListSlipsResponses];

export type CreateSlipData = {
    body: SlipCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/slips';
};

export type CreateSlipErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateSlipError = CreateSlipErrors[keyof CreateSlipErrors];

export type CreateSlipResponses = {
    /**
     * Successful Response
     */
    201: SlipRead;
};

export type CreateSlipResponse = CreateSlipResponses[keyof CreateSlipResponses];

export type GetSlipData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}';
};

export type GetSlipErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetSlipError = GetSlipErrors[keyof GetSlipErrors];

export type GetSlipResponses = {
    /**
     * Successful Response
     */
    200: SlipRead;
};

export type GetSlipResponse = GetSlipResponses[keyof GetSlipResponses];

export type SaveSlipData = {
    body: SlipUpdate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}';
};

export type SaveSlipErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SaveSlipError = SaveSlipErrors[keyof SaveSlipErrors];

export type SaveSlipResponses = {
    /**
     * Successful Response
     */
    200: SlipRead;
};

export type SaveSlipResponse = SaveSlipResponses[keyof SaveSlipResponses];

export type CancelSlipData = {
    body: SlipCancellation;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/cancel';
};

export type CancelSlipErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CancelSlipError = CancelSlipErrors[keyof CancelSlipErrors];

export type CancelSlipResponses = {
    /**
     * Successful Response
     */
    200: CancelledSlipRead;
};

export type CancelSlipResponse = CancelSlipResponses[keyof CancelSlipResponses];

export type SettleSlipData = {
    body: SlipSettlement;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/slips/{id}/settle';
};

export type SettleSlipErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SettleSlipError = SettleSlipErrors[keyof SettleSlipErrors];

export type SettleSlipResponses = {
    /**
     * Successful Response
     */
    200: SlipRead;
};

export type SettleSlipResponse = SettleSlipResponses[keyof SettleSlipResponses];

export type GetQuickPicksData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         */
        branchId: string;
    };
    url: '/quick-picks';
};

export type GetQuickPicksErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetQuickPicksError = GetQuickPicksErrors[keyof GetQuickPicksErrors];

export type GetQuickPicksResponses = {
    /**
     * Successful Response
     */
    200: QuickPicksRead;
};

export type GetQuickPicksResponse = GetQuickPicksResponses[keyof GetQuickPicksResponses];

export type ListShiftsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
        /**
         * Status
         */
        status?: ShiftStatus | null;
    };
    url: '/shifts';
};

export type ListShiftsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListShiftsError = ListShiftsErrors[keyof ListShiftsErrors];

export type ListShiftsResponses = {
    /**
     * Successful Response
     */
    200: PageShiftRead;
};

export type ListShiftsResponse = ListShiftsResponses[keyof ListShiftsResponses];

export type OpenShiftData = {
    body: ShiftCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/shifts';
};

export type OpenShiftErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type OpenShiftError = OpenShiftErrors[keyof OpenShiftErrors];

export type OpenShiftResponses = {
    /**
     * Successful Response
     */
    201: ShiftRead;
};

export type OpenShiftResponse = OpenShiftResponses[keyof OpenShiftResponses];

export type GetCurrentShiftData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         */
        branchId: string;
    };
    url: '/shifts/current';
};

export type GetCurrentShiftErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCurrentShiftError = GetCurrentShiftErrors[keyof GetCurrentShiftErrors];

export type GetCurrentShiftResponses = {
    /**
     * Successful Response
     */
    200: CurrentShiftRead;
};

export type GetCurrentShiftResponse = GetCurrentShiftResponses[keyof GetCurrentShiftResponses];

export type GetShiftData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/shifts/{id}';
};

export type GetShiftErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetShiftError = GetShiftErrors[keyof GetShiftErrors];

export type GetShiftResponses = {
    /**
     * Successful Response
     */
    200: ShiftDetailRead;
};

export type GetShiftResponse = GetShiftResponses[keyof GetShiftResponses];

export type CloseShiftData = {
    body: ShiftClosing;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/shifts/{id}/close';
};

export type CloseShiftErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CloseShiftError = CloseShiftErrors[keyof CloseShiftErrors];

export type CloseShiftResponses = {
    /**
     * Successful Response
     */
    200: ShiftDetailRead;
};

export type CloseShiftResponse = CloseShiftResponses[keyof CloseShiftResponses];

export type ApproveShiftData = {
    /**
     *  Body
     */
    body?: ShiftApproval | null;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/shifts/{id}/approve';
};

export type ApproveShiftErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ApproveShiftError = ApproveShiftErrors[keyof ApproveShiftErrors];

export type ApproveShiftResponses = {
    /**
     * Successful Response
     */
    200: ShiftDetailRead;
};

export type ApproveShiftResponse = ApproveShiftResponses[keyof ApproveShiftResponses];

export type CreateCashMovementData = {
    body: CashMovementCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/shifts/{id}/cash-movements';
};

export type CreateCashMovementErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateCashMovementError = CreateCashMovementErrors[keyof CreateCashMovementErrors];

export type CreateCashMovementResponses = {
    /**
     * Successful Response
     */
    201: CashMovementRead;
};

export type CreateCashMovementResponse = CreateCashMovementResponses[keyof CreateCashMovementResponses];

export type GetCashMovementData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/cash-movements/{id}';
};

export type GetCashMovementErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetCashMovementError = GetCashMovementErrors[keyof GetCashMovementErrors];

export type GetCashMovementResponses = {
    /**
     * Successful Response
     */
    200: CashMovementRead;
};

export type GetCashMovementResponse = GetCashMovementResponses[keyof GetCashMovementResponses];

export type CorrectCashMovementData = {
    body: CashMovementCorrection;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/cash-movements/{id}/correct';
};

export type CorrectCashMovementErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CorrectCashMovementError = CorrectCashMovementErrors[keyof CorrectCashMovementErrors];

export type CorrectCashMovementResponses = {
    /**
     * Successful Response
     */
    200: CashMovementRead;
};

export type CorrectCashMovementResponse = CorrectCashMovementResponses[keyof CorrectCashMovementResponses];

export type GetReconciliationData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         */
        branchId: string;
        /**
         * Businessdate
         *
         * The default is today.
         */
        businessDate?: string | null;
    };
    url: '/reconciliation';
};

export type GetReconciliationErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetReconciliationError = GetReconciliationErrors[keyof GetReconciliationErrors];

export type GetReconciliationResponses = {
    /**
     * Successful Response
     */
    200: ReconciliationRead;
};

export type GetReconciliationResponse = GetReconciliationResponses[keyof GetReconciliationResponses];

export type ListStockLevelsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         */
        branchId?: string | null;
        /**
         * Variantid
         */
        variantId?: string | null;
    };
    url: '/stock-levels';
};

export type ListStockLevelsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListStockLevelsError = ListStockLevelsErrors[keyof ListStockLevelsErrors];

export type ListStockLevelsResponses = {
    /**
     * Successful Response
     */
    200: PageStockLevelRead;
};

export type ListStockLevelsResponse = ListStockLevelsResponses[keyof ListStockLevelsResponses];

export type GetVariantStockData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/variants/{id}/stock';
};

export type GetVariantStockErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetVariantStockError = GetVariantStockErrors[keyof GetVariantStockErrors];

export type GetVariantStockResponses = {
    /**
     * Successful Response
     */
    200: VariantStockRead;
};

export type GetVariantStockResponse = GetVariantStockResponses[keyof GetVariantStockResponses];

export type ListVariantMovementsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         */
        branchId: string;
        /**
         * Variantid
         */
        variantId: string;
    };
    url: '/stock-movements';
};

export type ListVariantMovementsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListVariantMovementsError = ListVariantMovementsErrors[keyof ListVariantMovementsErrors];

export type ListVariantMovementsResponses = {
    /**
     * Successful Response
     */
    200: PageStockMovementRead;
};

export type ListVariantMovementsResponse = ListVariantMovementsResponses[keyof ListVariantMovementsResponses];

export type AdjustStockData = {
    body: StockAdjustmentCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/stock-adjustments';
};

export type AdjustStockErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type AdjustStockError = AdjustStockErrors[keyof AdjustStockErrors];

export type AdjustStockResponses = {
    /**
     * Successful Response
     */
    201: StockMovementRead;
};

export type AdjustStockResponse = AdjustStockResponses[keyof AdjustStockResponses];

export type ListRollsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         */
        branchId?: string | null;
        /**
         * Variantid
         */
        variantId?: string | null;
        /**
         * Status
         */
        status?: RollStatus | null;
        /**
         * Code
         *
         * A barcode or roll number.
         */
        code?: string;
    };
    url: '/rolls';
};

export type ListRollsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListRollsError = ListRollsErrors[keyof ListRollsErrors];

export type ListRollsResponses = {
    /**
     * Successful Response
     */
    200: PageRollRead;
};

export type ListRollsResponse = ListRollsResponses[keyof ListRollsResponses];

export type CreateRollData = {
    body: RollCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/rolls';
};

export type CreateRollErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateRollError = CreateRollErrors[keyof CreateRollErrors];

export type CreateRollResponses = {
    /**
     * Successful Response
     */
    201: RollRead;
};

export type CreateRollResponse = CreateRollResponses[keyof CreateRollResponses];

export type GetRollData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/rolls/{id}';
};

export type GetRollErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetRollError = GetRollErrors[keyof GetRollErrors];

export type GetRollResponses = {
    /**
     * Successful Response
     */
    200: RollRead;
};

export type GetRollResponse = GetRollResponses[keyof GetRollResponses];

export type ListRollMovementsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/rolls/{id}/movements';
};

export type ListRollMovementsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListRollMovementsError = ListRollMovementsErrors[keyof ListRollMovementsErrors];

export type ListRollMovementsResponses = {
    /**
     * Successful Response
     */
    200: PageStockMovementRead;
};

export type ListRollMovementsResponse = ListRollMovementsResponses[keyof ListRollMovementsResponses];

export type ListStocktakesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * Default: all of the member's.
         */
        branchId?: string | null;
    };
    url: '/stocktakes';
};

export type ListStocktakesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListStocktakesError = ListStocktakesErrors[keyof ListStocktakesErrors];

export type ListStocktakesResponses = {
    /**
     * Successful Response
     */
    200: PageStocktakeSummary;
};

export type ListStocktakesResponse = ListStocktakesResponses[keyof ListStocktakesResponses];

export type StartStocktakeData = {
    body: StocktakeCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/stocktakes';
};

export type StartStocktakeErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type StartStocktakeError = StartStocktakeErrors[keyof StartStocktakeErrors];

export type StartStocktakeResponses = {
    /**
     * Successful Response
     */
    201: StocktakeRead;
};

export type StartStocktakeResponse = StartStocktakeResponses[keyof StartStocktakeResponses];

export type GetStocktakeData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/stocktakes/{id}';
};

export type GetStocktakeErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetStocktakeError = GetStocktakeErrors[keyof GetStocktakeErrors];

export type GetStocktakeResponses = {
    /**
     * Successful Response
     */
    200: StocktakeRead;
};

export type GetStocktakeResponse = GetStocktakeResponses[keyof GetStocktakeResponses];

export type ListStocktakeCountsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Onlydifferences
         */
        onlyDifferences?: boolean;
        /**
         * Variantid
         *
         * Finds the count of `rollId`, or else of the stock level.
         */
        variantId?: string | null;
        /**
         * Rollid
         */
        rollId?: string | null;
    };
    url: '/stocktakes/{id}/counts';
};

export type ListStocktakeCountsErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListStocktakeCountsError = ListStocktakeCountsErrors[keyof ListStocktakeCountsErrors];

export type ListStocktakeCountsResponses = {
    /**
     * Successful Response
     */
    200: PageStocktakeCountRead;
};

export type ListStocktakeCountsResponse = ListStocktakeCountsResponses[keyof ListStocktakeCountsResponses];

export type RecordStocktakeCountData = {
    body: StocktakeCountCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/stocktakes/{id}/counts';
};

export type RecordStocktakeCountErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RecordStocktakeCountError = RecordStocktakeCountErrors[keyof RecordStocktakeCountErrors];

export type RecordStocktakeCountResponses = {
    /**
     * Successful Response
     */
    200: StocktakeCountRead;
};

export type RecordStocktakeCountResponse = RecordStocktakeCountResponses[keyof RecordStocktakeCountResponses];

export type RemoveStocktakeCountData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/stocktake-counts/{id}';
};

export type RemoveStocktakeCountErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type RemoveStocktakeCountError = RemoveStocktakeCountErrors[keyof RemoveStocktakeCountErrors];

export type RemoveStocktakeCountResponses = {
    /**
     * Successful Response
     */
    200: StocktakeRead;
};

export type RemoveStocktakeCountResponse = RemoveStocktakeCountResponses[keyof RemoveStocktakeCountResponses];

export type ListUncountedLinesData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         *
         * A number of products, with all their lines.
         */
        limit?: number;
    };
    url: '/stocktakes/{id}/uncounted';
};

export type ListUncountedLinesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListUncountedLinesError = ListUncountedLinesErrors[keyof ListUncountedLinesErrors];

export type ListUncountedLinesResponses = {
    /**
     * Successful Response
     */
    200: PageStockLineRead;
};

export type ListUncountedLinesResponse = ListUncountedLinesResponses[keyof ListUncountedLinesResponses];

export type PostStocktakeData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/stocktakes/{id}/post';
};

export type PostStocktakeErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type PostStocktakeError = PostStocktakeErrors[keyof PostStocktakeErrors];

export type PostStocktakeResponses = {
    /**
     * Successful Response
     */
    200: StocktakeRead;
};

export type PostStocktakeResponse = PostStocktakeResponses[keyof PostStocktakeResponses];

export type CancelStocktakeData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/stocktakes/{id}/cancel';
};

export type CancelStocktakeErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CancelStocktakeError = CancelStocktakeErrors[keyof CancelStocktakeErrors];

export type CancelStocktakeResponses = {
    /**
     * Successful Response
     */
    200: StocktakeRead;
};

export type CancelStocktakeResponse = CancelStocktakeResponses[keyof CancelStocktakeResponses];

export type GetPayablesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/payables';
};

export type GetPayablesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetPayablesError = GetPayablesErrors[keyof GetPayablesErrors];

export type GetPayablesResponses = {
    /**
     * Successful Response
     */
    200: PayablesRead;
};

export type GetPayablesResponse = GetPayablesResponses[keyof GetPayablesResponses];

export type ListSuppliersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Search
         */
        search?: string;
    };
    url: '/suppliers';
};

export type ListSuppliersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListSuppliersError = ListSuppliersErrors[keyof ListSuppliersErrors];

export type ListSuppliersResponses = {
    /**
     * Successful Response
     */
    200: PageSupplierRead;
};

export type ListSuppliersResponse = ListSuppliersResponses[keyof ListSuppliersResponses];

export type CreateSupplierData = {
    body: SupplierCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/suppliers';
};

export type CreateSupplierErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateSupplierError = CreateSupplierErrors[keyof CreateSupplierErrors];

export type CreateSupplierResponses = {
    /**
     * Successful Response
     */
    201: SupplierRead;
};

export type CreateSupplierResponse = CreateSupplierResponses[keyof CreateSupplierResponses];

export type GetSupplierData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/suppliers/{id}';
};

export type GetSupplierErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetSupplierError = GetSupplierErrors[keyof GetSupplierErrors];

export type GetSupplierResponses = {
    /**
     * Successful Response
     */
    200: SupplierRead;
};

export type GetSupplierResponse = GetSupplierResponses[keyof GetSupplierResponses];

export type UpdateSupplierData = {
    body: SupplierUpdate;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/suppliers/{id}';
};

export type UpdateSupplierErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateSupplierError = UpdateSupplierErrors[keyof UpdateSupplierErrors];

export type UpdateSupplierResponses = {
    /**
     * Successful Response
     */
    200: SupplierRead;
};

export type UpdateSupplierResponse = UpdateSupplierResponses[keyof UpdateSupplierResponses];

export type ListSupplierEntriesData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/suppliers/{id}/entries';
};

export type ListSupplierEntriesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListSupplierEntriesError = ListSupplierEntriesErrors[keyof ListSupplierEntriesErrors];

export type ListSupplierEntriesResponses = {
    /**
     * Successful Response
     */
    200: PageSupplierEntryRead;
};

export type ListSupplierEntriesResponse = ListSupplierEntriesResponses[keyof ListSupplierEntriesResponses];

export type GetSupplierEntryData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/supplier-entries/{id}';
};

export type GetSupplierEntryErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetSupplierEntryError = GetSupplierEntryErrors[keyof GetSupplierEntryErrors];

export type GetSupplierEntryResponses = {
    /**
     * Successful Response
     */
    200: SupplierEntryRead;
};

export type GetSupplierEntryResponse = GetSupplierEntryResponses[keyof GetSupplierEntryResponses];

export type SetOpeningPayableData = {
    body: OpeningPayableFields;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/suppliers/{id}/opening-payable';
};

export type SetOpeningPayableErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SetOpeningPayableError = SetOpeningPayableErrors[keyof SetOpeningPayableErrors];

export type SetOpeningPayableResponses = {
    /**
     * Successful Response
     */
    201: SupplierEntryRead;
};

export type SetOpeningPayableResponse = SetOpeningPayableResponses[keyof SetOpeningPayableResponses];

export type CorrectOpeningPayableData = {
    body: OpeningPayableCorrection;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/opening-payables/{id}/correct';
};

export type CorrectOpeningPayableErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CorrectOpeningPayableError = CorrectOpeningPayableErrors[keyof CorrectOpeningPayableErrors];

export type CorrectOpeningPayableResponses = {
    /**
     * Successful Response
     */
    200: SupplierEntryRead;
};

export type CorrectOpeningPayableResponse = CorrectOpeningPayableResponses[keyof CorrectOpeningPayableResponses];

export type PaySupplierData = {
    body: SupplierPaymentCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/suppliers/{id}/payments';
};

export type PaySupplierErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type PaySupplierError = PaySupplierErrors[keyof PaySupplierErrors];

export type PaySupplierResponses = {
    /**
     * Successful Response
     */
    201: SupplierEntryRead;
};

export type PaySupplierResponse = PaySupplierResponses[keyof PaySupplierResponses];

export type CorrectSupplierPaymentData = {
    body: SupplierPaymentCorrection;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/supplier-payments/{id}/correct';
};

export type CorrectSupplierPaymentErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CorrectSupplierPaymentError = CorrectSupplierPaymentErrors[keyof CorrectSupplierPaymentErrors];

export type CorrectSupplierPaymentResponses = {
    /**
     * Successful Response
     */
    200: SupplierEntryRead;
};

export type CorrectSupplierPaymentResponse = CorrectSupplierPaymentResponses[keyof CorrectSupplierPaymentResponses];

export type ListCatalogueChangesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Branchid
         */
        branchId: string;
        /**
         * Sincerevision
         */
        sinceRevision?: number;
    };
    url: '/catalogue/changes';
};

export type ListCatalogueChangesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListCatalogueChangesError = ListCatalogueChangesErrors[keyof ListCatalogueChangesErrors];

export type ListCatalogueChangesResponses = {
    /**
     * Successful Response
     */
    200: CatalogueChanges;
};

export type ListCatalogueChangesResponse = ListCatalogueChangesResponses[keyof ListCatalogueChangesResponses];

export type ListTransitLinesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * The sender or the receiver.
         */
        branchId: string;
        /**
         * Search
         */
        search?: string;
    };
    url: '/stock-in-transit';
};

export type ListTransitLinesErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListTransitLinesError = ListTransitLinesErrors[keyof ListTransitLinesErrors];

export type ListTransitLinesResponses = {
    /**
     * Successful Response
     */
    200: PageTransitLineRead;
};

export type ListTransitLinesResponse = ListTransitLinesResponses[keyof ListTransitLinesResponses];

export type ListTransfersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Branchid
         *
         * The sender or the receiver.
         */
        branchId?: string | null;
        /**
         * Status
         */
        status?: TransferStatus | null;
    };
    url: '/transfers';
};

export type ListTransfersErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ListTransfersError = ListTransfersErrors[keyof ListTransfersErrors];

export type ListTransfersResponses = {
    /**
     * Successful Response
     */
    200: PageTransferSummary;
};

export type ListTransfersResponse = ListTransfersResponses[keyof ListTransfersResponses];

export type CreateTransferData = {
    body: TransferCreate;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/transfers';
};

export type CreateTransferErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CreateTransferError = CreateTransferErrors[keyof CreateTransferErrors];

export type CreateTransferResponses = {
    /**
     * Successful Response
     */
    201: TransferRead;
};

export type CreateTransferResponse = CreateTransferResponses[keyof CreateTransferResponses];

export type GetTransferData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/transfers/{id}';
};

export type GetTransferErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type GetTransferError = GetTransferErrors[keyof GetTransferErrors];

export type GetTransferResponses = {
    /**
     * Successful Response
     */
    200: TransferRead;
};

export type GetTransferResponse = GetTransferResponses[keyof GetTransferResponses];

export type UpdateTransferData = {
    body: TransferContent;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/transfers/{id}';
};

export type UpdateTransferErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type UpdateTransferError = UpdateTransferErrors[keyof UpdateTransferErrors];

export type UpdateTransferResponses = {
    /**
     * Successful Response
     */
    200: TransferRead;
};

export type UpdateTransferResponse = UpdateTransferResponses[keyof UpdateTransferResponses];

export type SendTransferData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/transfers/{id}/send';
};

export type SendTransferErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type SendTransferError = SendTransferErrors[keyof SendTransferErrors];

export type SendTransferResponses = {
    /**
     * Successful Response
     */
    200: TransferRead;
};

export type SendTransferResponse = SendTransferResponses[keyof SendTransferResponses];

export type ReceiveTransferData = {
    body: TransferReceipt;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/transfers/{id}/receive';
};

export type ReceiveTransferErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type ReceiveTransferError = ReceiveTransferErrors[keyof ReceiveTransferErrors];

export type ReceiveTransferResponses = {
    /**
     * Successful Response
     */
    200: TransferRead;
};

export type ReceiveTransferResponse = ReceiveTransferResponses[keyof ReceiveTransferResponses];

export type CancelTransferData = {
    body?: never;
    headers?: {
        /**
         * Idempotency-Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/transfers/{id}/cancel';
};

export type CancelTransferErrors = {
    /**
     * The database is unreachable; retry.
     */
    503: ErrorResponse;
    /**
     * The request was refused; nothing was stored.
     */
    '4XX': ErrorResponse;
};

export type CancelTransferError = CancelTransferErrors[keyof CancelTransferErrors];

export type CancelTransferResponses = {
    /**
     * Successful Response
     */
    200: TransferRead;
};

export type CancelTransferResponse = CancelTransferResponses[keyof CancelTransferResponses];
