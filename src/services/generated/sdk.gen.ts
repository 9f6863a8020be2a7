// Generated from server/openapi.json by `npm run generate`.
// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptInviteData, AcceptInviteErrors, AcceptInviteResponses, AdjustStockData, AdjustStockErrors, AdjustStockResponses, ApproveShiftData, ApproveShiftErrors, ApproveShiftResponses, CancelPurchaseOrderData, CancelPurchaseOrderErrors, CancelPurchaseOrderResponses, CancelSlipData, CancelSlipErrors, CancelSlipResponses, CancelStocktakeData, CancelStocktakeErrors, CancelStocktakeResponses, CancelTransferData, CancelTransferErrors, CancelTransferResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, ClosePurchaseOrderData, ClosePurchaseOrderErrors, ClosePurchaseOrderResponses, CloseShiftData, CloseShiftErrors, CloseShiftResponses, CollectNotificationsData, CollectNotificationsErrors, CollectNotificationsResponses, CorrectCashMovementData, CorrectCashMovementErrors, CorrectCashMovementResponses, CorrectGoodsReceiptData, CorrectGoodsReceiptErrors, CorrectGoodsReceiptResponses, CorrectOpeningBalanceData, CorrectOpeningBalanceErrors, CorrectOpeningBalanceResponses, CorrectOpeningPayableData, CorrectOpeningPayableErrors, CorrectOpeningPayableResponses, CorrectRepaymentData, CorrectRepaymentErrors, CorrectRepaymentResponses, CorrectSupplierPaymentData, CorrectSupplierPaymentErrors, CorrectSupplierPaymentResponses, CreateBranchData, CreateBranchErrors, CreateBranchResponses, CreateCashMovementData, CreateCashMovementErrors, CreateCashMovementResponses, CreateCustomerData, CreateCustomerErrors, CreateCustomerResponses, CreateExpenseData, CreateExpenseErrors, CreateExpenseResponses, CreateInviteData, CreateInviteErrors, CreateInviteResponses, CreateProductData, CreateProductErrors, CreateProductResponses, CreatePurchaseOrderData, CreatePurchaseOrderErrors, CreatePurchaseOrderResponses, CreateReturnData, CreateReturnErrors, CreateReturnResponses, CreateRollData, CreateRollErrors, CreateRollResponses, CreateSlipData, CreateSlipErrors, CreateSlipResponses, CreateSupplierData, CreateSupplierErrors, CreateSupplierResponses, CreateTaxRateData, CreateTaxRateErrors, CreateTaxRateResponses, CreateTransferData, CreateTransferErrors, CreateTransferResponses, DeleteExpenseData, DeleteExpenseErrors, DeleteExpenseResponses, DownloadExportData, DownloadExportErrors, DownloadExportResponses, DownloadLogoData, DownloadLogoErrors, DownloadLogoResponses, DownloadTemplateData, DownloadTemplateErrors, DownloadTemplateResponses, GetAgingTotalsData, GetAgingTotalsErrors, GetAgingTotalsResponses, GetAuditEventData, GetAuditEventErrors, GetAuditEventResponses, GetBusinessData, GetBusinessErrors, GetBusinessResponses, GetCashMovementData, GetCashMovementErrors, GetCashMovementResponses, GetCorrectionData, GetCorrectionErrors, GetCorrectionResponses, GetCurrentMemberData, GetCurrentMemberErrors, GetCurrentMemberResponses, GetCurrentShiftData, GetCurrentShiftErrors, GetCurrentShiftResponses, GetCustomerAgingData, GetCustomerAgingErrors, GetCustomerAgingResponses, GetCustomerData, GetCustomerErrors, GetCustomerResponses, GetCustomerStatementData, GetCustomerStatementErrors, GetCustomerStatementResponses, GetDashboardData, GetDashboardErrors, GetDashboardResponses, GetDirectoryChecksumData, GetDirectoryChecksumErrors, GetDirectoryChecksumResponses, GetExpenseData, GetExpenseErrors, GetExpenseResponses, GetExpenseSummaryData, GetExpenseSummaryErrors, GetExpenseSummaryResponses, GetGoodsReceiptData, GetGoodsReceiptErrors, GetGoodsReceiptResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetLastCostData, GetLastCostErrors, GetLastCostResponses, GetLedgerEntryData, GetLedgerEntryErrors, GetLedgerEntryResponses, GetPayablesData, GetPayablesErrors, GetPayablesResponses, GetProductData, GetProductErrors, GetProductResponses, GetPurchaseOrderData, GetPurchaseOrderErrors, GetPurchaseOrderResponses, GetQuickPicksData, GetQuickPicksErrors, GetQuickPicksResponses, GetReconciliationData, GetReconciliationErrors, GetReconciliationResponses, GetReversalData, GetReversalErrors, GetReversalResponses, GetRollData, GetRollErrors, GetRollResponses, GetShiftData, GetShiftErrors, GetShiftResponses, GetSlipData, GetSlipErrors, GetSlipResponses, GetStocktakeData, GetStocktakeErrors, GetStocktakeResponses, GetSummaryReportData, GetSummaryReportErrors, GetSummaryReportResponses, GetSupplierData, GetSupplierEntryData, GetSupplierEntryErrors, GetSupplierEntryResponses, GetSupplierErrors, GetSupplierResponses, GetTransferData, GetTransferErrors, GetTransferResponses, GetVariantStockData, GetVariantStockErrors, GetVariantStockResponses, ImportCustomersData, ImportCustomersErrors, ImportCustomersResponses, ImportProductsData, ImportProductsErrors, ImportProductsResponses, ImportRollsData, ImportRollsErrors, ImportRollsResponses, ImportSuppliersData, ImportSuppliersErrors, ImportSuppliersResponses, ListAgingRowsData, ListAgingRowsErrors, ListAgingRowsResponses, ListApproversData, ListApproversErrors, ListApproversResponses, ListAuditEventsData, ListAuditEventsErrors, ListAuditEventsResponses, ListBranchesData, ListBranchesErrors, ListBranchesResponses, ListBranchSalesData, ListBranchSalesErrors, ListBranchSalesResponses, ListCatalogueChangesData, ListCatalogueChangesErrors, ListCatalogueChangesResponses, ListCustomerContactsData, ListCustomerContactsErrors, ListCustomerContactsResponses, ListCustomersData, ListCustomersErrors, ListCustomersResponses, ListDailySalesData, ListDailySalesErrors, ListDailySalesResponses, ListExceptionsData, ListExceptionsErrors, ListExceptionsResponses, ListExceptionTotalsData, ListExceptionTotalsErrors, ListExceptionTotalsResponses, ListExpensesData, ListExpensesErrors, ListExpensesResponses, ListGoodsReceiptsData, ListGoodsReceiptsErrors, ListGoodsReceiptsResponses, ListInvitesData, ListInvitesErrors, ListInvitesResponses, ListLedgerEntriesData, ListLedgerEntriesErrors, ListLedgerEntriesResponses, ListMembersData, ListMembersErrors, ListMembersResponses, ListMethodSalesData, ListMethodSalesErrors, ListMethodSalesResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, ListProductsData, ListProductsErrors, ListProductsResponses, ListPurchaseOrdersData, ListPurchaseOrdersErrors, ListPurchaseOrdersResponses, ListRegisterRowsData, ListRegisterRowsErrors, ListRegisterRowsResponses, ListRollMovementsData, ListRollMovementsErrors, ListRollMovementsResponses, ListRollsData, ListRollsErrors, ListRollsResponses, ListShiftsData, ListShiftsErrors, ListShiftsResponses, ListSlipReversalsData, ListSlipReversalsErrors, ListSlipReversalsResponses, ListSlipsData, ListSlipsErrors, ListSlipsResponses, ListSlowRollsData, ListSlowRollsErrors, ListSlowRollsResponses, ListStaffSalesData, ListStaffSalesErrors, ListStaffSalesResponses, ListStockLevelsData, ListStockLevelsErrors, ListStockLevelsResponses, ListStocktakeCountsData, ListStocktakeCountsErrors, ListStocktakeCountsResponses, ListStocktakesData, ListStocktakesErrors, ListStocktakesResponses, ListStockValuesData, ListStockValuesErrors, ListStockValuesResponses, ListSupplierEntriesData, ListSupplierEntriesErrors, ListSupplierEntriesResponses, ListSuppliersData, ListSuppliersErrors, ListSuppliersResponses, ListTaxRatesData, ListTaxRatesErrors, ListTaxRatesResponses, ListTaxTotalsData, ListTaxTotalsErrors, ListTaxTotalsResponses, ListTopItemsData, ListTopItemsErrors, ListTopItemsResponses, ListTransfersData, ListTransfersErrors, ListTransfersResponses, ListTransitLinesData, ListTransitLinesErrors, ListTransitLinesResponses, ListUncountedLinesData, ListUncountedLinesErrors, ListUncountedLinesResponses, ListVariantMovementsData, ListVariantMovementsErrors, ListVariantMovementsResponses, ListWriteOffsData, ListWriteOffsErrors, ListWriteOffsResponses, LogInData, LogInErrors, LogInResponses, LogOutData, LogOutErrors, LogOutResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, OpenShiftData, OpenShiftErrors, OpenShiftResponses, PaySupplierData, PaySupplierErrors, PaySupplierResponses, PostStocktakeData, PostStocktakeErrors, PostStocktakeResponses, PreviewReturnData, PreviewReturnErrors, PreviewReturnResponses, PreviewVoidData, PreviewVoidErrors, PreviewVoidResponses, ReceiveGoodsData, ReceiveGoodsErrors, ReceiveGoodsResponses, ReceiveTransferData, ReceiveTransferErrors, ReceiveTransferResponses, RecordStocktakeCountData, RecordStocktakeCountErrors, RecordStocktakeCountResponses, RefreshTokensData, RefreshTokensErrors, RefreshTokensResponses, RegisterDeviceData, RegisterDeviceErrors, RegisterDeviceResponses, RemoveLogoData, RemoveLogoErrors, RemoveLogoResponses, RemoveStocktakeCountData, RemoveStocktakeCountErrors, RemoveStocktakeCountResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, ResetPasswordData, ResetPasswordErrors, ResetPasswordResponses, RevokeInviteData, RevokeInviteErrors, RevokeInviteResponses, SaveSlipData, SaveSlipErrors, SaveSlipResponses, SendPurchaseOrderData, SendPurchaseOrderErrors, SendPurchaseOrderResponses, SendTransferData, SendTransferErrors, SendTransferResponses, SetBranchPriceData, SetBranchPriceErrors, SetBranchPriceResponses, SetOpeningBalanceData, SetOpeningBalanceErrors, SetOpeningBalanceResponses, SetOpeningPayableData, SetOpeningPayableErrors, SetOpeningPayableResponses, SetPinData, SetPinErrors, SetPinResponses, SettleSlipData, SettleSlipErrors, SettleSlipResponses, SignUpData, SignUpErrors, SignUpResponses, StartStocktakeData, StartStocktakeErrors, StartStocktakeResponses, TakeRepaymentData, TakeRepaymentErrors, TakeRepaymentResponses, UpdateBranchData, UpdateBranchErrors, UpdateBranchResponses, UpdateBusinessData, UpdateBusinessErrors, UpdateBusinessResponses, UpdateCustomerData, UpdateCustomerErrors, UpdateCustomerResponses, UpdateExpenseData, UpdateExpenseErrors, UpdateExpenseResponses, UpdateMemberData, UpdateMemberErrors, UpdateMemberResponses, UpdateProductData, UpdateProductErrors, UpdateProductResponses, UpdatePurchaseOrderData, UpdatePurchaseOrderErrors, UpdatePurchaseOrderResponses, UpdateSupplierData, UpdateSupplierErrors, UpdateSupplierResponses, UpdateTaxRateData, UpdateTaxRateErrors, UpdateTaxRateResponses, UpdateTransferData, UpdateTransferErrors, UpdateTransferResponses, UploadLogoData, UploadLogoErrors, UploadLogoResponses, VerifyAuditChainData, VerifyAuditChainErrors, VerifyAuditChainResponses, VoidSlipData, VoidSlipErrors, VoidSlipResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * List Audit Events
 */
export const listAuditEvents = <ThrowOnError extends boolean = true>(options?: Options<ListAuditEventsData, ThrowOnError>) => (options?.client ?? client).get<ListAuditEventsResponses, ListAuditEventsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/audit/events',
    ...options
});

/**
 * Get Audit Event
 */
export const getAuditEvent = <ThrowOnError extends boolean = true>(options: Options<GetAuditEventData, ThrowOnError>) => (options.client ?? client).get<GetAuditEventResponses, GetAuditEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/audit/events/{id}',
    ...options
});

/**
 * Verify Audit Chain
 */
export const verifyAuditChain = <ThrowOnError extends boolean = true>(options?: Options<VerifyAuditChainData, ThrowOnError>) => (options?.client ?? client).get<VerifyAuditChainResponses, VerifyAuditChainErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/audit/verify',
    ...options
});

/**
 * Sign Up
 */
export const signUp = <ThrowOnError extends boolean = true>(options: Options<SignUpData, ThrowOnError>) => (options.client ?? client).post<SignUpResponses, SignUpErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/signup',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Log In
 */
export const logIn = <ThrowOnError extends boolean = true>(options: Options<LogInData, ThrowOnError>) => (options.client ?? client).post<LogInResponses, LogInErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Refresh Tokens
 */
export const refreshTokens = <ThrowOnError extends boolean = true>(options: Options<RefreshTokensData, ThrowOnError>) => (options.client ?? client).post<RefreshTokensResponses, RefreshTokensErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/refresh',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Log Out
 */
export const logOut = <ThrowOnError extends boolean = true>(options: Options<LogOutData, ThrowOnError>) => (options.client ?? client).post<LogOutResponses, LogOutErrors, ThrowOnError>({
    url: '/auth/logout',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Request Password Reset
 */
export const requestPasswordReset = <ThrowOnError extends boolean = true>(options: Options<RequestPasswordResetData, ThrowOnError>) => (options.client ?? client).post<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError>({
    url: '/auth/forgot-password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reset Password
 */
export const resetPassword = <ThrowOnError extends boolean = true>(options: Options<ResetPasswordData, ThrowOnError>) => (options.client ?? client).post<ResetPasswordResponses, ResetPasswordErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/reset-password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Branches
 */
export const listBranches = <ThrowOnError extends boolean = true>(options?: Options<ListBranchesData, ThrowOnError>) => (options?.client ?? client).get<ListBranchesResponses, ListBranchesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/branches',
    ...options
});

/**
 * Create Branch
 */
export const createBranch = <ThrowOnError extends boolean = true>(options: Options<CreateBranchData, ThrowOnError>) => (options.client ?? client).post<CreateBranchResponses, CreateBranchErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/branches',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Update Branch
 */
export const updateBranch = <ThrowOnError extends boolean = true>(options: Options<UpdateBranchData, ThrowOnError>) => (options.client ?? client).patch<UpdateBranchResponses, UpdateBranchErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/branches/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Business
 */
export const getBusiness = <ThrowOnError extends boolean = true>(options?: Options<GetBusinessData, ThrowOnError>) => (options?.client ?? client).get<GetBusinessResponses, GetBusinessErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/business',
    ...options
});

/**
 * Update Business
 */
export const updateBusiness = <ThrowOnError extends boolean = true>(options: Options<UpdateBusinessData, ThrowOnError>) => (options.client ?? client).patch<UpdateBusinessResponses, UpdateBusinessErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/business',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Tax Rates
 */
export const listTaxRates = <ThrowOnError extends boolean = true>(options?: Options<ListTaxRatesData, ThrowOnError>) => (options?.client ?? client).get<ListTaxRatesResponses, ListTaxRatesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tax-rates',
    ...options
});

/**
 * Create Tax Rate
 */
export const createTaxRate = <ThrowOnError extends boolean = true>(options: Options<CreateTaxRateData, ThrowOnError>) => (options.client ?? client).post<CreateTaxRateResponses, CreateTaxRateErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tax-rates',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Update Tax Rate
 */
export const updateTaxRate = <ThrowOnError extends boolean = true>(options: Options<UpdateTaxRateData, ThrowOnError>) => (options.client ?? client).patch<UpdateTaxRateResponses, UpdateTaxRateErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/tax-rates/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Products
 */
export const listProducts = <ThrowOnError extends boolean = true>(options?: Options<ListProductsData, ThrowOnError>) => (options?.client ?? client).get<ListProductsResponses, ListProductsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products',
    ...options
});

/**
 * Create Product
 */
export const createProduct = <ThrowOnError extends boolean = true>(options: Options<CreateProductData, ThrowOnError>) => (options.client ?? client).post<CreateProductResponses, CreateProductErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Product
 */
export const getProduct = <ThrowOnError extends boolean = true>(options: Options<GetProductData, ThrowOnError>) => (options.client ?? client).get<GetProductResponses, GetProductErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{id}',
    ...options
});

/**
 * Update Product
 */
export const updateProduct = <ThrowOnError extends boolean = true>(options: Options<UpdateProductData, ThrowOnError>) => (options.client ?? client).patch<UpdateProductResponses, UpdateProductErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/products/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Branch Price
 */
export const setBranchPrice = <ThrowOnError extends boolean = true>(options: Options<SetBranchPriceData, ThrowOnError>) => (options.client ?? client).put<SetBranchPriceResponses, SetBranchPriceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/branch-prices',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Correction
 */
export const getCorrection = <ThrowOnError extends boolean = true>(options: Options<GetCorrectionData, ThrowOnError>) => (options.client ?? client).get<GetCorrectionResponses, GetCorrectionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/corrections/{id}',
    ...options
});

/**
 * List Ledger Entries
 */
export const listLedgerEntries = <ThrowOnError extends boolean = true>(options: Options<ListLedgerEntriesData, ThrowOnError>) => (options.client ?? client).get<ListLedgerEntriesResponses, ListLedgerEntriesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}/ledger',
    ...options
});

/**
 * Get Customer Statement
 */
export const getCustomerStatement = <ThrowOnError extends boolean = true>(options: Options<GetCustomerStatementData, ThrowOnError>) => (options.client ?? client).get<GetCustomerStatementResponses, GetCustomerStatementErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}/statement',
    ...options
});

/**
 * Get Ledger Entry
 */
export const getLedgerEntry = <ThrowOnError extends boolean = true>(options: Options<GetLedgerEntryData, ThrowOnError>) => (options.client ?? client).get<GetLedgerEntryResponses, GetLedgerEntryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/ledger-entries/{id}',
    ...options
});

/**
 * Take Repayment
 */
export const takeRepayment = <ThrowOnError extends boolean = true>(options: Options<TakeRepaymentData, ThrowOnError>) => (options.client ?? client).post<TakeRepaymentResponses, TakeRepaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}/repayments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Correct Repayment
 */
export const correctRepayment = <ThrowOnError extends boolean = true>(options: Options<CorrectRepaymentData, ThrowOnError>) => (options.client ?? client).post<CorrectRepaymentResponses, CorrectRepaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/repayments/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set Opening Balance
 */
export const setOpeningBalance = <ThrowOnError extends boolean = true>(options: Options<SetOpeningBalanceData, ThrowOnError>) => (options.client ?? client).post<SetOpeningBalanceResponses, SetOpeningBalanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}/opening-balance',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Correct Opening Balance
 */
export const correctOpeningBalance = <ThrowOnError extends boolean = true>(options: Options<CorrectOpeningBalanceData, ThrowOnError>) => (options.client ?? client).post<CorrectOpeningBalanceResponses, CorrectOpeningBalanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/opening-balances/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Customers
 */
export const listCustomers = <ThrowOnError extends boolean = true>(options?: Options<ListCustomersData, ThrowOnError>) => (options?.client ?? client).get<ListCustomersResponses, ListCustomersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers',
    ...options
});

/**
 * Create Customer
 */
export const createCustomer = <ThrowOnError extends boolean = true>(options: Options<CreateCustomerData, ThrowOnError>) => (options.client ?? client).post<CreateCustomerResponses, CreateCustomerErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Customer
 */
export const getCustomer = <ThrowOnError extends boolean = true>(options: Options<GetCustomerData, ThrowOnError>) => (options.client ?? client).get<GetCustomerResponses, GetCustomerErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}',
    ...options
});

/**
 * Update Customer
 */
export const updateCustomer = <ThrowOnError extends boolean = true>(options: Options<UpdateCustomerData, ThrowOnError>) => (options.client ?? client).patch<UpdateCustomerResponses, UpdateCustomerErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Customer Aging
 */
export const getCustomerAging = <ThrowOnError extends boolean = true>(options: Options<GetCustomerAgingData, ThrowOnError>) => (options.client ?? client).get<GetCustomerAgingResponses, GetCustomerAgingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customers/{id}/aging',
    ...options
});

/**
 * List Customer Contacts
 */
export const listCustomerContacts = <ThrowOnError extends boolean = true>(options?: Options<ListCustomerContactsData, ThrowOnError>) => (options?.client ?? client).get<ListCustomerContactsResponses, ListCustomerContactsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customer-directory',
    ...options
});

/**
 * Get Directory Checksum
 */
export const getDirectoryChecksum = <ThrowOnError extends boolean = true>(options?: Options<GetDirectoryChecksumData, ThrowOnError>) => (options?.client ?? client).get<GetDirectoryChecksumResponses, GetDirectoryChecksumErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/customer-directory/checksum',
    ...options
});

/**
 * Get Aging Totals
 */
export const getAgingTotals = <ThrowOnError extends boolean = true>(options?: Options<GetAgingTotalsData, ThrowOnError>) => (options?.client ?? client).get<GetAgingTotalsResponses, GetAgingTotalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/aging/totals',
    ...options
});

/**
 * List Aging Rows
 */
export const listAgingRows = <ThrowOnError extends boolean = true>(options?: Options<ListAgingRowsData, ThrowOnError>) => (options?.client ?? client).get<ListAgingRowsResponses, ListAgingRowsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/aging/customers',
    ...options
});

/**
 * Get Dashboard
 */
export const getDashboard = <ThrowOnError extends boolean = true>(options?: Options<GetDashboardData, ThrowOnError>) => (options?.client ?? client).get<GetDashboardResponses, GetDashboardErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/dashboard',
    ...options
});

/**
 * List Expenses
 */
export const listExpenses = <ThrowOnError extends boolean = true>(options?: Options<ListExpensesData, ThrowOnError>) => (options?.client ?? client).get<ListExpensesResponses, ListExpensesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/expenses',
    ...options
});

/**
 * Create Expense
 */
export const createExpense = <ThrowOnError extends boolean = true>(options: Options<CreateExpenseData, ThrowOnError>) => (options.client ?? client).post<CreateExpenseResponses, CreateExpenseErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/expenses',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Expense Summary
 */
export const getExpenseSummary = <ThrowOnError extends boolean = true>(options?: Options<GetExpenseSummaryData, ThrowOnError>) => (options?.client ?? client).get<GetExpenseSummaryResponses, GetExpenseSummaryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/expenses/summary',
    ...options
});

/**
 * Delete Expense
 */
export const deleteExpense = <ThrowOnError extends boolean = true>(options: Options<DeleteExpenseData, ThrowOnError>) => (options.client ?? client).delete<DeleteExpenseResponses, DeleteExpenseErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/expenses/{id}',
    ...options
});

/**
 * Get Expense
 */
export const getExpense = <ThrowOnError extends boolean = true>(options: Options<GetExpenseData, ThrowOnError>) => (options.client ?? client).get<GetExpenseResponses, GetExpenseErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/expenses/{id}',
    ...options
});

/**
 * Update Expense
 */
export const updateExpense = <ThrowOnError extends boolean = true>(options: Options<UpdateExpenseData, ThrowOnError>) => (options.client ?? client).patch<UpdateExpenseResponses, UpdateExpenseErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/expenses/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Goods Receipts
 */
export const listGoodsReceipts = <ThrowOnError extends boolean = true>(options?: Options<ListGoodsReceiptsData, ThrowOnError>) => (options?.client ?? client).get<ListGoodsReceiptsResponses, ListGoodsReceiptsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/goods-receipts',
    ...options
});

/**
 * Receive Goods
 */
export const receiveGoods = <ThrowOnError extends boolean = true>(options: Options<ReceiveGoodsData, ThrowOnError>) => (options.client ?? client).post<ReceiveGoodsResponses, ReceiveGoodsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/goods-receipts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Goods Receipt
 */
export const getGoodsReceipt = <ThrowOnError extends boolean = true>(options: Options<GetGoodsReceiptData, ThrowOnError>) => (options.client ?? client).get<GetGoodsReceiptResponses, GetGoodsReceiptErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/goods-receipts/{id}',
    ...options
});

/**
 * Correct Goods Receipt
 */
export const correctGoodsReceipt = <ThrowOnError extends boolean = true>(options: Options<CorrectGoodsReceiptData, ThrowOnError>) => (options.client ?? client).post<CorrectGoodsReceiptResponses, CorrectGoodsReceiptErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/goods-receipts/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Last Cost
 */
export const getLastCost = <ThrowOnError extends boolean = true>(options: Options<GetLastCostData, ThrowOnError>) => (options.client ?? client).get<GetLastCostResponses, GetLastCostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/variants/{id}/last-cost',
    ...options
});

/**
 * Get Health
 */
export const getHealth = <ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>) => (options?.client ?? client).get<GetHealthResponses, GetHealthErrors, ThrowOnError>({
    responseType: 'json',
    url: '/health',
    ...options
});

/**
 * Import Products
 */
export const importProducts = <ThrowOnError extends boolean = true>(options: Options<ImportProductsData, ThrowOnError>) => (options.client ?? client).post<ImportProductsResponses, ImportProductsErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/products',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Import Rolls
 */
export const importRolls = <ThrowOnError extends boolean = true>(options: Options<ImportRollsData, ThrowOnError>) => (options.client ?? client).post<ImportRollsResponses, ImportRollsErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/rolls',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Import Customers
 */
export const importCustomers = <ThrowOnError extends boolean = true>(options: Options<ImportCustomersData, ThrowOnError>) => (options.client ?? client).post<ImportCustomersResponses, ImportCustomersErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/customers',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Import Suppliers
 */
export const importSuppliers = <ThrowOnError extends boolean = true>(options: Options<ImportSuppliersData, ThrowOnError>) => (options.client ?? client).post<ImportSuppliersResponses, ImportSuppliersErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/suppliers',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Download Template
 */
export const downloadTemplate = <ThrowOnError extends boolean = true>(options: Options<DownloadTemplateData, ThrowOnError>) => (options.client ?? client).get<DownloadTemplateResponses, DownloadTemplateErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/{kind}/template',
    ...options
});

/**
 * Download Export
 */
export const downloadExport = <ThrowOnError extends boolean = true>(options: Options<DownloadExportData, ThrowOnError>) => (options.client ?? client).get<DownloadExportResponses, DownloadExportErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/imports/{kind}/export',
    ...options
});

/**
 * Create Invite
 */
export const createInvite = <ThrowOnError extends boolean = true>(options: Options<CreateInviteData, ThrowOnError>) => (options.client ?? client).post<CreateInviteResponses, CreateInviteErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/invite',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Accept Invite
 */
export const acceptInvite = <ThrowOnError extends boolean = true>(options: Options<AcceptInviteData, ThrowOnError>) => (options.client ?? client).post<AcceptInviteResponses, AcceptInviteErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/accept-invite',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Invites
 */
export const listInvites = <ThrowOnError extends boolean = true>(options?: Options<ListInvitesData, ThrowOnError>) => (options?.client ?? client).get<ListInvitesResponses, ListInvitesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invites',
    ...options
});

/**
 * Revoke Invite
 */
export const revokeInvite = <ThrowOnError extends boolean = true>(options: Options<RevokeInviteData, ThrowOnError>) => (options.client ?? client).delete<RevokeInviteResponses, RevokeInviteErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invites/{id}',
    ...options
});

/**
 * Remove Logo
 */
export const removeLogo = <ThrowOnError extends boolean = true>(options: Options<RemoveLogoData, ThrowOnError>) => (options.client ?? client).delete<RemoveLogoResponses, RemoveLogoErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/branches/{id}/logo',
    ...options
});

/**
 * Upload Logo
 */
export const uploadLogo = <ThrowOnError extends boolean = true>(options: Options<UploadLogoData, ThrowOnError>) => (options.client ?? client).put<UploadLogoResponses, UploadLogoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/branches/{id}/logo',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Download Logo
 */
export const downloadLogo = <ThrowOnError extends boolean = true>(options: Options<DownloadLogoData, ThrowOnError>) => (options.client ?? client).get<DownloadLogoResponses, DownloadLogoErrors, ThrowOnError>({
    responseType: 'blob',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/logos/{id}',
    ...options
});

/**
 * Get Current Member
 */
export const getCurrentMember = <ThrowOnError extends boolean = true>(options?: Options<GetCurrentMemberData, ThrowOnError>) => (options?.client ?? client).get<GetCurrentMemberResponses, GetCurrentMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members/me',
    ...options
});

/**
 * Set Pin
 */
export const setPin = <ThrowOnError extends boolean = true>(options: Options<SetPinData, ThrowOnError>) => (options.client ?? client).put<SetPinResponses, SetPinErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members/me/pin',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Change Password
 */
export const changePassword = <ThrowOnError extends boolean = true>(options: Options<ChangePasswordData, ThrowOnError>) => (options.client ?? client).put<ChangePasswordResponses, ChangePasswordErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members/me/password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Members
 */
export const listMembers = <ThrowOnError extends boolean = true>(options?: Options<ListMembersData, ThrowOnError>) => (options?.client ?? client).get<ListMembersResponses, ListMembersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members',
    ...options
});

/**
 * Update Member
 */
export const updateMember = <ThrowOnError extends boolean = true>(options: Options<UpdateMemberData, ThrowOnError>) => (options.client ?? client).patch<UpdateMemberResponses, UpdateMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Approvers
 */
export const listApprovers = <ThrowOnError extends boolean = true>(options: Options<ListApproversData, ThrowOnError>) => (options.client ?? client).get<ListApproversResponses, ListApproversErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/approvers',
    ...options
});

/**
 * List Notifications
 */
export const listNotifications = <ThrowOnError extends boolean = true>(options?: Options<ListNotificationsData, ThrowOnError>) => (options?.client ?? client).get<ListNotificationsResponses, ListNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications',
    ...options
});

/**
 * Mark Notifications Read
 */
export const markNotificationsRead = <ThrowOnError extends boolean = true>(options: Options<MarkNotificationsReadData, ThrowOnError>) => (options.client ?? client).post<MarkNotificationsReadResponses, MarkNotificationsReadErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Collect Notifications
 */
export const collectNotifications = <ThrowOnError extends boolean = true>(options: Options<CollectNotificationsData, ThrowOnError>) => (options.client ?? client).post<CollectNotificationsResponses, CollectNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/collect',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Register Device
 */
export const registerDevice = <ThrowOnError extends boolean = true>(options: Options<RegisterDeviceData, ThrowOnError>) => (options.client ?? client).put<RegisterDeviceResponses, RegisterDeviceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/devices',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Purchase Orders
 */
export const listPurchaseOrders = <ThrowOnError extends boolean = true>(options?: Options<ListPurchaseOrdersData, ThrowOnError>) => (options?.client ?? client).get<ListPurchaseOrdersResponses, ListPurchaseOrdersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders',
    ...options
});

/**
 * Create Purchase Order
 */
export const createPurchaseOrder = <ThrowOnError extends boolean = true>(options: Options<CreatePurchaseOrderData, ThrowOnError>) => (options.client ?? client).post<CreatePurchaseOrderResponses, CreatePurchaseOrderErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Purchase Order
 */
export const getPurchaseOrder = <ThrowOnError extends boolean = true>(options: Options<GetPurchaseOrderData, ThrowOnError>) => (options.client ?? client).get<GetPurchaseOrderResponses, GetPurchaseOrderErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders/{id}',
    ...options
});

/**
 * Update Purchase Order
 */
export const updatePurchaseOrder = <ThrowOnError extends boolean = true>(options: Options<UpdatePurchaseOrderData, ThrowOnError>) => (options.client ?? client).put<UpdatePurchaseOrderResponses, UpdatePurchaseOrderErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Send Purchase Order
 */
export const sendPurchaseOrder = <ThrowOnError extends boolean = true>(options: Options<SendPurchaseOrderData, ThrowOnError>) => (options.client ?? client).post<SendPurchaseOrderResponses, SendPurchaseOrderErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders/{id}/send',
    ...options
});

/**
 * Cancel Purchase Order
 */
export const cancelPurchaseOrder = <ThrowOnError extends boolean = true>(options: Options<CancelPurchaseOrderData, ThrowOnError>) => (options.client ?? client).post<CancelPurchaseOrderResponses, CancelPurchaseOrderErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders/{id}/cancel',
    ...options
});

/**
 * Close Purchase Order
 */
export const closePurchaseOrder = <ThrowOnError extends boolean = true>(options: Options<ClosePurchaseOrderData, ThrowOnError>) => (options.client ?? client).post<ClosePurchaseOrderResponses, ClosePurchaseOrderErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/purchase-orders/{id}/close',
    ...options
});

/**
 * Get Summary Report
 */
export const getSummaryReport = <ThrowOnError extends boolean = true>(options: Options<GetSummaryReportData, ThrowOnError>) => (options.client ?? client).get<GetSummaryReportResponses, GetSummaryReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/summary',
    ...options
});

/**
 * List Method Sales
 */
export const listMethodSales = <ThrowOnError extends boolean = true>(options: Options<ListMethodSalesData, ThrowOnError>) => (options.client ?? client).get<ListMethodSalesResponses, ListMethodSalesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/payment-methods',
    ...options
});

/**
 * List Daily Sales
 */
export const listDailySales = <ThrowOnError extends boolean = true>(options: Options<ListDailySalesData, ThrowOnError>) => (options.client ?? client).get<ListDailySalesResponses, ListDailySalesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/daily-sales',
    ...options
});

/**
 * List Top Items
 */
export const listTopItems = <ThrowOnError extends boolean = true>(options: Options<ListTopItemsData, ThrowOnError>) => (options.client ?? client).get<ListTopItemsResponses, ListTopItemsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/top-items',
    ...options
});

/**
 * List Staff Sales
 */
export const listStaffSales = <ThrowOnError extends boolean = true>(options: Options<ListStaffSalesData, ThrowOnError>) => (options.client ?? client).get<ListStaffSalesResponses, ListStaffSalesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/staff',
    ...options
});

/**
 * List Branch Sales
 */
export const listBranchSales = <ThrowOnError extends boolean = true>(options: Options<ListBranchSalesData, ThrowOnError>) => (options.client ?? client).get<ListBranchSalesResponses, ListBranchSalesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/branches',
    ...options
});

/**
 * List Tax Totals
 */
export const listTaxTotals = <ThrowOnError extends boolean = true>(options: Options<ListTaxTotalsData, ThrowOnError>) => (options.client ?? client).get<ListTaxTotalsResponses, ListTaxTotalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/taxes',
    ...options
});

/**
 * List Register Rows
 */
export const listRegisterRows = <ThrowOnError extends boolean = true>(options: Options<ListRegisterRowsData, ThrowOnError>) => (options.client ?? client).get<ListRegisterRowsResponses, ListRegisterRowsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/sales-register',
    ...options
});

/**
 * List Write Offs
 */
export const listWriteOffs = <ThrowOnError extends boolean = true>(options: Options<ListWriteOffsData, ThrowOnError>) => (options.client ?? client).get<ListWriteOffsResponses, ListWriteOffsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/write-offs',
    ...options
});

/**
 * List Stock Values
 */
export const listStockValues = <ThrowOnError extends boolean = true>(options?: Options<ListStockValuesData, ThrowOnError>) => (options?.client ?? client).get<ListStockValuesResponses, ListStockValuesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/stock-value',
    ...options
});

/**
 * List Slow Rolls
 */
export const listSlowRolls = <ThrowOnError extends boolean = true>(options?: Options<ListSlowRollsData, ThrowOnError>) => (options?.client ?? client).get<ListSlowRollsResponses, ListSlowRollsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/slow-rolls',
    ...options
});

/**
 * List Exception Totals
 */
export const listExceptionTotals = <ThrowOnError extends boolean = true>(options: Options<ListExceptionTotalsData, ThrowOnError>) => (options.client ?? client).get<ListExceptionTotalsResponses, ListExceptionTotalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/exception-totals',
    ...options
});

/**
 * List Exceptions
 */
export const listExceptions = <ThrowOnError extends boolean = true>(options: Options<ListExceptionsData, ThrowOnError>) => (options.client ?? client).get<ListExceptionsResponses, ListExceptionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/exceptions',
    ...options
});

/**
 * Void Slip
 */
export const voidSlip = <ThrowOnError extends boolean = true>(options: Options<VoidSlipData, ThrowOnError>) => (options.client ?? client).post<VoidSlipResponses, VoidSlipErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/void',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Void
 */
export const previewVoid = <ThrowOnError extends boolean = true>(options: Options<PreviewVoidData, ThrowOnError>) => (options.client ?? client).get<PreviewVoidResponses, PreviewVoidErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/void/preview',
    ...options
});

/**
 * Create Return
 */
export const createReturn = <ThrowOnError extends boolean = true>(options: Options<CreateReturnData, ThrowOnError>) => (options.client ?? client).post<CreateReturnResponses, CreateReturnErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/returns',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Return
 *
 * Stores nothing. It is a POST because its lines may not fit in a URL.
 */
export const previewReturn = <ThrowOnError extends boolean = true>(options: Options<PreviewReturnData, ThrowOnError>) => (options.client ?? client).post<PreviewReturnResponses, PreviewReturnErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/returns/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Slip Reversals
 */
export const listSlipReversals = <ThrowOnError extends boolean = true>(options: Options<ListSlipReversalsData, ThrowOnError>) => (options.client ?? client).get<ListSlipReversalsResponses, ListSlipReversalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/reversals',
    ...options
});

/**
 * Get Reversal
 */
export const getReversal = <ThrowOnError extends boolean = true>(options: Options<GetReversalData, ThrowOnError>) => (options.client ?? client).get<GetReversalResponses, GetReversalErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reversals/{id}',
    ...options
});

/**
 * List Slips
 */
export const listSlips = <ThrowOnError extends boolean = true>(options?: Options<ListSlipsData, ThrowOnError>) => (options?.client ?? client).get<ListSlipsResponses, ListSlipsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips',
    ...options
});

/**
 * Create Slip
 */
export const createSlip = <ThrowOnError extends boolean = true>(options: Options<CreateSlipData, ThrowOnError>) => (options.client ?? client).post<CreateSlipResponses, CreateSlipErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Slip
 */
export const getSlip = <ThrowOnError extends boolean = true>(options: Options<GetSlipData, ThrowOnError>) => (options.client ?? client).get<GetSlipResponses, GetSlipErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}',
    ...options
});

/**
 * Save Slip
 */
export const saveSlip = <ThrowOnError extends boolean = true>(options: Options<SaveSlipData, ThrowOnError>) => (options.client ?? client).put<SaveSlipResponses, SaveSlipErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Slip
 */
export const cancelSlip = <ThrowOnError extends boolean = true>(options: Options<CancelSlipData, ThrowOnError>) => (options.client ?? client).post<CancelSlipResponses, CancelSlipErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/cancel',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Settle Slip
 */
export const settleSlip = <ThrowOnError extends boolean = true>(options: Options<SettleSlipData, ThrowOnError>) => (options.client ?? client).post<SettleSlipResponses, SettleSlipErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/slips/{id}/settle',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Quick Picks
 */
export const getQuickPicks = <ThrowOnError extends boolean = true>(options: Options<GetQuickPicksData, ThrowOnError>) => (options.client ?? client).get<GetQuickPicksResponses, GetQuickPicksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/quick-picks',
    ...options
});

/**
 * List Shifts
 */
export const listShifts = <ThrowOnError extends boolean = true>(options?: Options<ListShiftsData, ThrowOnError>) => (options?.client ?? client).get<ListShiftsResponses, ListShiftsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts',
    ...options
});

/**
 * Open Shift
 */
export const openShift = <ThrowOnError extends boolean = true>(options: Options<OpenShiftData, ThrowOnError>) => (options.client ?? client).post<OpenShiftResponses, OpenShiftErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Current Shift
 */
export const getCurrentShift = <ThrowOnError extends boolean = true>(options: Options<GetCurrentShiftData, ThrowOnError>) => (options.client ?? client).get<GetCurrentShiftResponses, GetCurrentShiftErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts/current',
    ...options
});

/**
 * Get Shift
 */
export const getShift = <ThrowOnError extends boolean = true>(options: Options<GetShiftData, ThrowOnError>) => (options.client ?? client).get<GetShiftResponses, GetShiftErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts/{id}',
    ...options
});

/**
 * Close Shift
 */
export const closeShift = <ThrowOnError extends boolean = true>(options: Options<CloseShiftData, ThrowOnError>) => (options.client ?? client).post<CloseShiftResponses, CloseShiftErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts/{id}/close',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Approve Shift
 */
export const approveShift = <ThrowOnError extends boolean = true>(options: Options<ApproveShiftData, ThrowOnError>) => (options.client ?? client).post<ApproveShiftResponses, ApproveShiftErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts/{id}/approve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Cash Movement
 */
export const createCashMovement = <ThrowOnError extends boolean = true>(options: Options<CreateCashMovementData, ThrowOnError>) => (options.client ?? client).post<CreateCashMovementResponses, CreateCashMovementErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shifts/{id}/cash-movements',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Cash Movement
 */
export const getCashMovement = <ThrowOnError extends boolean = true>(options: Options<GetCashMovementData, ThrowOnError>) => (options.client ?? client).get<GetCashMovementResponses, GetCashMovementErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cash-movements/{id}',
    ...options
});

/**
 * Correct Cash Movement
 */
export const correctCashMovement = <ThrowOnError extends boolean = true>(options: Options<CorrectCashMovementData, ThrowOnError>) => (options.client ?? client).post<CorrectCashMovementResponses, CorrectCashMovementErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cash-movements/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Reconciliation
 */
export const getReconciliation = <ThrowOnError extends boolean = true>(options: Options<GetReconciliationData, ThrowOnError>) => (options.client ?? client).get<GetReconciliationResponses, GetReconciliationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reconciliation',
    ...options
});

/**
 * List Stock Levels
 */
export const listStockLevels = <ThrowOnError extends boolean = true>(options?: Options<ListStockLevelsData, ThrowOnError>) => (options?.client ?? client).get<ListStockLevelsResponses, ListStockLevelsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stock-levels',
    ...options
});

/**
 * Get Variant Stock
 */
export const getVariantStock = <ThrowOnError extends boolean = true>(options: Options<GetVariantStockData, ThrowOnError>) => (options.client ?? client).get<GetVariantStockResponses, GetVariantStockErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/variants/{id}/stock',
    ...options
});

/**
 * List Variant Movements
 */
export const listVariantMovements = <ThrowOnError extends boolean = true>(options: Options<ListVariantMovementsData, ThrowOnError>) => (options.client ?? client).get<ListVariantMovementsResponses, ListVariantMovementsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stock-movements',
    ...options
});

/**
 * Adjust Stock
 */
export const adjustStock = <ThrowOnError extends boolean = true>(options: Options<AdjustStockData, ThrowOnError>) => (options.client ?? client).post<AdjustStockResponses, AdjustStockErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stock-adjustments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Rolls
 */
export const listRolls = <ThrowOnError extends boolean = true>(options?: Options<ListRollsData, ThrowOnError>) => (options?.client ?? client).get<ListRollsResponses, ListRollsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rolls',
    ...options
});

/**
 * Create Roll
 */
export const createRoll = <ThrowOnError extends boolean = true>(options: Options<CreateRollData, ThrowOnError>) => (options.client ?? client).post<CreateRollResponses, CreateRollErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rolls',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Roll
 */
export const getRoll = <ThrowOnError extends boolean = true>(options: Options<GetRollData, ThrowOnError>) => (options.client ?? client).get<GetRollResponses, GetRollErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rolls/{id}',
    ...options
});

/**
 * List Roll Movements
 */
export const listRollMovements = <ThrowOnError extends boolean = true>(options: Options<ListRollMovementsData, ThrowOnError>) => (options.client ?? client).get<ListRollMovementsResponses, ListRollMovementsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/rolls/{id}/movements',
    ...options
});

/**
 * List Stocktakes
 */
export const listStocktakes = <ThrowOnError extends boolean = true>(options?: Options<ListStocktakesData, ThrowOnError>) => (options?.client ?? client).get<ListStocktakesResponses, ListStocktakesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes',
    ...options
});

/**
 * Start Stocktake
 */
export const startStocktake = <ThrowOnError extends boolean = true>(options: Options<StartStocktakeData, ThrowOnError>) => (options.client ?? client).post<StartStocktakeResponses, StartStocktakeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Stocktake
 */
export const getStocktake = <ThrowOnError extends boolean = true>(options: Options<GetStocktakeData, ThrowOnError>) => (options.client ?? client).get<GetStocktakeResponses, GetStocktakeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes/{id}',
    ...options
});

/**
 * List Stocktake Counts
 */
export const listStocktakeCounts = <ThrowOnError extends boolean = true>(options: Options<ListStocktakeCountsData, ThrowOnError>) => (options.client ?? client).get<ListStocktakeCountsResponses, ListStocktakeCountsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes/{id}/counts',
    ...options
});

/**
 * Record Stocktake Count
 */
export const recordStocktakeCount = <ThrowOnError extends boolean = true>(options: Options<RecordStocktakeCountData, ThrowOnError>) => (options.client ?? client).post<RecordStocktakeCountResponses, RecordStocktakeCountErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes/{id}/counts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove Stocktake Count
 */
export const removeStocktakeCount = <ThrowOnError extends boolean = true>(options: Options<RemoveStocktakeCountData, ThrowOnError>) => (options.client ?? client).delete<RemoveStocktakeCountResponses, RemoveStocktakeCountErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktake-counts/{id}',
    ...options
});

/**
 * List Uncounted Lines
 *
 * List the stock that has no count.
 */
export const listUncountedLines = <ThrowOnError extends boolean = true>(options: Options<ListUncountedLinesData, ThrowOnError>) => (options.client ?? client).get<ListUncountedLinesResponses, ListUncountedLinesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes/{id}/uncounted',
    ...options
});

/**
 * Post Stocktake
 */
export const postStocktake = <ThrowOnError extends boolean = true>(options: Options<PostStocktakeData, ThrowOnError>) => (options.client ?? client).post<PostStocktakeResponses, PostStocktakeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes/{id}/post',
    ...options
});

/**
 * Cancel Stocktake
 */
export const cancelStocktake = <ThrowOnError extends boolean = true>(options: Options<CancelStocktakeData, ThrowOnError>) => (options.client ?? client).post<CancelStocktakeResponses, CancelStocktakeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stocktakes/{id}/cancel',
    ...options
});

/**
 * Get Payables
 */
export const getPayables = <ThrowOnError extends boolean = true>(options?: Options<GetPayablesData, ThrowOnError>) => (options?.client ?? client).get<GetPayablesResponses, GetPayablesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/payables',
    ...options
});

/**
 * List Suppliers
 */
export const listSuppliers = <ThrowOnError extends boolean = true>(options?: Options<ListSuppliersData, ThrowOnError>) => (options?.client ?? client).get<ListSuppliersResponses, ListSuppliersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers',
    ...options
});

/**
 * Create Supplier
 */
export const createSupplier = <ThrowOnError extends boolean = true>(options: Options<CreateSupplierData, ThrowOnError>) => (options.client ?? client).post<CreateSupplierResponses, CreateSupplierErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Supplier
 */
export const getSupplier = <ThrowOnError extends boolean = true>(options: Options<GetSupplierData, ThrowOnError>) => (options.client ?? client).get<GetSupplierResponses, GetSupplierErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers/{id}',
    ...options
});

/**
 * Update Supplier
 */
export const updateSupplier = <ThrowOnError extends boolean = true>(options: Options<UpdateSupplierData, ThrowOnError>) => (options.client ?? client).patch<UpdateSupplierResponses, UpdateSupplierErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Supplier Entries
 */
export const listSupplierEntries = <ThrowOnError extends boolean = true>(options: Options<ListSupplierEntriesData, ThrowOnError>) => (options.client ?? client).get<ListSupplierEntriesResponses, ListSupplierEntriesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers/{id}/entries',
    ...options
});

/**
 * Get Supplier Entry
 */
export const getSupplierEntry = <ThrowOnError extends boolean = true>(options: Options<GetSupplierEntryData, ThrowOnError>) => (options.client ?? client).get<GetSupplierEntryResponses, GetSupplierEntryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/supplier-entries/{id}',
    ...options
});

/**
 * Set Opening Payable
 */
export const setOpeningPayable = <ThrowOnError extends boolean = true>(options: Options<SetOpeningPayableData, ThrowOnError>) => (options.client ?? client).post<SetOpeningPayableResponses, SetOpeningPayableErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers/{id}/opening-payable',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Correct Opening Payable
 */
export const correctOpeningPayable = <ThrowOnError extends boolean = true>(options: Options<CorrectOpeningPayableData, ThrowOnError>) => (options.client ?? client).post<CorrectOpeningPayableResponses, CorrectOpeningPayableErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/opening-payables/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Pay Supplier
 */
export const paySupplier = <ThrowOnError extends boolean = true>(options: Options<PaySupplierData, ThrowOnError>) => (options.client ?? client).post<PaySupplierResponses, PaySupplierErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/suppliers/{id}/payments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Correct Supplier Payment
 */
export const correctSupplierPayment = <ThrowOnError extends boolean = true>(options: Options<CorrectSupplierPaymentData, ThrowOnError>) => (options.client ?? client).post<CorrectSupplierPaymentResponses, CorrectSupplierPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/supplier-payments/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Catalogue Changes
 */
export const listCatalogueChanges = <ThrowOnError extends boolean = true>(options: Options<ListCatalogueChangesData, ThrowOnError>) => (options.client ?? client).get<ListCatalogueChangesResponses, ListCatalogueChangesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/catalogue/changes',
    ...options
});

/**
 * List Transit Lines
 */
export const listTransitLines = <ThrowOnError extends boolean = true>(options: Options<ListTransitLinesData, ThrowOnError>) => (options.client ?? client).get<ListTransitLinesResponses, ListTransitLinesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/stock-in-transit',
    ...options
});

/**
 * List Transfers
 */
export const listTransfers = <ThrowOnError extends boolean = true>(options?: Options<ListTransfersData, ThrowOnError>) => (options?.client ?? client).get<ListTransfersResponses, ListTransfersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers',
    ...options
});

/**
 * Create Transfer
 */
export const createTransfer = <ThrowOnError extends boolean = true>(options: Options<CreateTransferData, ThrowOnError>) => (options.client ?? client).post<CreateTransferResponses, CreateTransferErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Transfer
 */
export const getTransfer = <ThrowOnError extends boolean = true>(options: Options<GetTransferData, ThrowOnError>) => (options.client ?? client).get<GetTransferResponses, GetTransferErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers/{id}',
    ...options
});

/**
 * Update Transfer
 */
export const updateTransfer = <ThrowOnError extends boolean = true>(options: Options<UpdateTransferData, ThrowOnError>) => (options.client ?? client).put<UpdateTransferResponses, UpdateTransferErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Send Transfer
 */
export const sendTransfer = <ThrowOnError extends boolean = true>(options: Options<SendTransferData, ThrowOnError>) => (options.client ?? client).post<SendTransferResponses, SendTransferErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers/{id}/send',
    ...options
});

/**
 * Receive Transfer
 */
export const receiveTransfer = <ThrowOnError extends boolean = true>(options: Options<ReceiveTransferData, ThrowOnError>) => (options.client ?? client).post<ReceiveTransferResponses, ReceiveTransferErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers/{id}/receive',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Transfer
 */
export const cancelTransfer = <ThrowOnError extends boolean = true>(options: Options<CancelTransferData, ThrowOnError>) => (options.client ?? client).post<CancelTransferResponses, CancelTransferErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/transfers/{id}/cancel',
    ...options
});
