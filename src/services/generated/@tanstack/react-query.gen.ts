// Generated from server/openapi.json by `npm run generate`.
// @ts-nocheck

import { type InfiniteData, infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

import { client } from '../client.gen';
import { downloadExport, downloadLogo, downloadTemplate, getAgingTotals, getAuditEvent, getBusiness, getCashMovement, getCorrection, getCurrentMember, getCurrentShift, getCustomer, getCustomerAging, getCustomerStatement, getDashboard, getDirectoryChecksum, getExpense, getExpenseSummary, getGoodsReceipt, getHealth, getLastCost, getLedgerEntry, getPayables, getProduct, getPurchaseOrder, getQuickPicks, getReconciliation, getReversal, getRoll, getShift, getSlip, getStocktake, getSummaryReport, getSupplier, getSupplierEntry, getTransfer, getVariantStock, listAgingRows, listApprovers, listAuditEvents, listBranches, listBranchSales, listCatalogueChanges, listCustomerContacts, listCustomers, listDailySales, listExceptions, listExceptionTotals, listExpenses, listGoodsReceipts, listInvites, listLedgerEntries, listMembers, listMethodSales, listNotifications, listProducts, listPurchaseOrders, listRegisterRows, listRollMovements, listRolls, listShifts, listSlipReversals, listSlips, listSlowRolls, listStaffSales, listStockLevels, listStocktakeCounts, listStocktakes, listStockValues, listSupplierEntries, listSuppliers, listTaxRates, listTaxTotals, listTopItems, listTransfers, listTransitLines, listUncountedLines, listVariantMovements, listWriteOffs, type Options, previewVoid, verifyAuditChain } from '../sdk.gen';
import type { DownloadExportData, DownloadExportError, DownloadLogoData, DownloadLogoError, DownloadTemplateData, DownloadTemplateError, GetAgingTotalsData, GetAgingTotalsError, GetAgingTotalsResponse, GetAuditEventData, GetAuditEventError, GetAuditEventResponse, GetBusinessData, GetBusinessError, GetBusinessResponse, GetCashMovementData, GetCashMovementError, GetCashMovementResponse, GetCorrectionData, GetCorrectionError, GetCorrectionResponse, GetCurrentMemberData, GetCurrentMemberError, GetCurrentMemberResponse, GetCurrentShiftData, GetCurrentShiftError, GetCurrentShiftResponse, GetCustomerAgingData, GetCustomerAgingError, GetCustomerAgingResponse, GetCustomerData, GetCustomerError, GetCustomerResponse, GetCustomerStatementData, GetCustomerStatementError, GetCustomerStatementResponse, GetDashboardData, GetDashboardError, GetDashboardResponse, GetDirectoryChecksumData, GetDirectoryChecksumError, GetDirectoryChecksumResponse, GetExpenseData, GetExpenseError, GetExpenseResponse, GetExpenseSummaryData, GetExpenseSummaryError, GetExpenseSummaryResponse, GetGoodsReceiptData, GetGoodsReceiptError, GetGoodsReceiptResponse, GetHealthData, GetHealthError, GetHealthResponse, GetLastCostData, GetLastCostError, GetLastCostResponse, GetLedgerEntryData, GetLedgerEntryError, GetLedgerEntryResponse, GetPayablesData, GetPayablesError, GetPayablesResponse, GetProductData, GetProductError, GetProductResponse, GetPurchaseOrderData, GetPurchaseOrderError, GetPurchaseOrderResponse, GetQuickPicksData, GetQuickPicksError, GetQuickPicksResponse, GetReconciliationData, GetReconciliationError, GetReconciliationResponse, GetReversalData, GetReversalError, GetReversalResponse, GetRollData, GetRollError, GetRollResponse, GetShiftData, GetShiftError, GetShiftResponse, GetSlipData, GetSlipError, GetSlipResponse, GetStocktakeData, GetStocktakeError, GetStocktakeResponse, GetSummaryReportData, GetSummaryReportError, GetSummaryReportResponse, GetSupplierData, GetSupplierEntryData, GetSupplierEntryError, GetSupplierEntryResponse, GetSupplierError, GetSupplierResponse, GetTransferData, GetTransferError, GetTransferResponse, GetVariantStockData, GetVariantStockError, GetVariantStockResponse, ListAgingRowsData, ListAgingRowsError, ListAgingRowsResponse, ListApproversData, ListApproversError, ListApproversResponse, ListAuditEventsData, ListAuditEventsError, ListAuditEventsResponse, ListBranchesData, ListBranchesError, ListBranchesResponse, ListBranchSalesData, ListBranchSalesError, ListBranchSalesResponse, ListCatalogueChangesData, ListCatalogueChangesError, ListCatalogueChangesResponse, ListCustomerContactsData, ListCustomerContactsError, ListCustomerContactsResponse, ListCustomersData, ListCustomersError, ListCustomersResponse, ListDailySalesData, ListDailySalesError, ListDailySalesResponse, ListExceptionsData, ListExceptionsError, ListExceptionsResponse, ListExceptionTotalsData, ListExceptionTotalsError, ListExceptionTotalsResponse, ListExpensesData, ListExpensesError, ListExpensesResponse, ListGoodsReceiptsData, ListGoodsReceiptsError, ListGoodsReceiptsResponse, ListInvitesData, ListInvitesError, ListInvitesResponse, ListLedgerEntriesData, ListLedgerEntriesError, ListLedgerEntriesResponse, ListMembersData, ListMembersError, ListMembersResponse, ListMethodSalesData, ListMethodSalesError, ListMethodSalesResponse, ListNotificationsData, ListNotificationsError, ListNotificationsResponse, ListProductsData, ListProductsError, ListProductsResponse, ListPurchaseOrdersData, ListPurchaseOrdersError, ListPurchaseOrdersResponse, ListRegisterRowsData, ListRegisterRowsError, ListRegisterRowsResponse, ListRollMovementsData, ListRollMovementsError, ListRollMovementsResponse, ListRollsData, ListRollsError, ListRollsResponse, ListShiftsData, ListShiftsError, ListShiftsResponse, ListSlipReversalsData, ListSlipReversalsError, ListSlipReversalsResponse, ListSlipsData, ListSlipsError, ListSlipsResponse, ListSlowRollsData, ListSlowRollsError, ListSlowRollsResponse, ListStaffSalesData, ListStaffSalesError, ListStaffSalesResponse, ListStockLevelsData, ListStockLevelsError, ListStockLevelsResponse, ListStocktakeCountsData, ListStocktakeCountsError, ListStocktakeCountsResponse, ListStocktakesData, ListStocktakesError, ListStocktakesResponse, ListStockValuesData, ListStockValuesError, ListStockValuesResponse, ListSupplierEntriesData, ListSupplierEntriesError, ListSupplierEntriesResponse, ListSuppliersData, ListSuppliersError, ListSuppliersResponse, ListTaxRatesData, ListTaxRatesError, ListTaxRatesResponse, ListTaxTotalsData, ListTaxTotalsError, ListTaxTotalsResponse, ListTopItemsData, ListTopItemsError, ListTopItemsResponse, ListTransfersData, ListTransfersError, ListTransfersResponse, ListTransitLinesData, ListTransitLinesError, ListTransitLinesResponse, ListUncountedLinesData, ListUncountedLinesError, ListUncountedLinesResponse, ListVariantMovementsData, ListVariantMovementsError, ListVariantMovementsResponse, ListWriteOffsData, ListWriteOffsError, ListWriteOffsResponse, PreviewVoidData, PreviewVoidError, PreviewVoidResponse, VerifyAuditChainData, VerifyAuditChainError, VerifyAuditChainResponse } from '../types.gen';

export type QueryKey<TOptions extends Options> = [
    Pick<TOptions, 'baseURL' | 'body' | 'headers' | 'path' | 'query'> & {
        _id: string;
        _infinite?: boolean;
        tags?: ReadonlyArray<string>;
    }
];

const createQueryKey = <TOptions extends Options>(id: string, options?: TOptions, infinite?: boolean, tags?: ReadonlyArray<string>): [
    QueryKey<TOptions>[0]
] => {
    const params: QueryKey<TOptions>[0] = { _id: id, baseURL: options?.baseURL || (options?.client ?? client).getConfig().baseURL } as QueryKey<TOptions>[0];
    if (infinite) {
        params._infinite = infinite;
    }
    if (tags) {
        params.tags = tags;
    }
    if (options?.body) {
        params.body = options.body;
    }
    if (options?.headers) {
        params.headers = options.headers;
    }
    if (options?.path) {
        params.path = options.path;
    }
    if (options?.query) {
        params.query = options.query;
    }
    return [params];
};

export const listAuditEventsQueryKey = (options?: Options<ListAuditEventsData>) => createQueryKey('listAuditEvents', options, false, ['audit']);

/**
 * List Audit Events
 */
export const listAuditEventsOptions = (options?: Options<ListAuditEventsData>) => queryOptions<ListAuditEventsResponse, AxiosError<ListAuditEventsError>, ListAuditEventsResponse, ReturnType<typeof listAuditEventsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listAuditEvents({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listAuditEventsQueryKey(options)
});

const createInfiniteParams = <K extends Pick<QueryKey<Options>[0], 'body' | 'headers' | 'path' | 'query'>>(queryKey: QueryKey<Options>, page: K) => {
    const params = { ...queryKey[0] };
    if (page.body) {
        params.body = {
            ...queryKey[0].body as any,
            ...page.body as any
        };
    }
    if (page.headers) {
        params.headers = {
            ...queryKey[0].headers,
            ...page.headers
        };
    }
    if (page.path) {
        params.path = {
            ...queryKey[0].path as any,
            ...page.path as any
        };
    }
    if (page.query) {
        params.query = {
            ...queryKey[0].query as any,
            ...page.query as any
        };
    }
    return params as unknown as typeof page;
};

export const listAuditEventsInfiniteQueryKey = (options?: Options<ListAuditEventsData>): QueryKey<Options<ListAuditEventsData>> => createQueryKey('listAuditEvents', options, true, ['audit']);

/**
 * List Audit Events
 */
export const listAuditEventsInfiniteOptions = (options?: Options<ListAuditEventsData>) => infiniteQueryOptions<ListAuditEventsResponse, AxiosError<ListAuditEventsError>, InfiniteData<ListAuditEventsResponse>, QueryKey<Options<ListAuditEventsData>>, string | null | Pick<QueryKey<Options<ListAuditEventsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListAuditEventsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listAuditEvents({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listAuditEventsInfiniteQueryKey(options)
});

export const getAuditEventQueryKey = (options: Options<GetAuditEventData>) => createQueryKey('getAuditEvent', options, false, ['audit']);

/**
 * Get Audit Event
 */
export const getAuditEventOptions = (options: Options<GetAuditEventData>) => queryOptions<GetAuditEventResponse, AxiosError<GetAuditEventError>, GetAuditEventResponse, ReturnType<typeof getAuditEventQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getAuditEvent({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getAuditEventQueryKey(options)
});

export const verifyAuditChainQueryKey = (options?: Options<VerifyAuditChainData>) => createQueryKey('verifyAuditChain', options, false, ['audit']);

/**
 * Verify Audit Chain
 */
export const verifyAuditChainOptions = (options?: Options<VerifyAuditChainData>) => queryOptions<VerifyAuditChainResponse, AxiosError<VerifyAuditChainError>, VerifyAuditChainResponse, ReturnType<typeof verifyAuditChainQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await verifyAuditChain({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: verifyAuditChainQueryKey(options)
});

export const listBranchesQueryKey = (options?: Options<ListBranchesData>) => createQueryKey('listBranches', options, false, ['business']);

/**
 * List Branches
 */
export const listBranchesOptions = (options?: Options<ListBranchesData>) => queryOptions<ListBranchesResponse, AxiosError<ListBranchesError>, ListBranchesResponse, ReturnType<typeof listBranchesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBranches({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBranchesQueryKey(options)
});

export const getBusinessQueryKey = (options?: Options<GetBusinessData>) => createQueryKey('getBusiness', options, false, ['business']);

/**
 * Get Business
 */
export const getBusinessOptions = (options?: Options<GetBusinessData>) => queryOptions<GetBusinessResponse, AxiosError<GetBusinessError>, GetBusinessResponse, ReturnType<typeof getBusinessQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getBusiness({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getBusinessQueryKey(options)
});

export const listTaxRatesQueryKey = (options?: Options<ListTaxRatesData>) => createQueryKey('listTaxRates', options, false, ['catalogue', 'business']);

/**
 * List Tax Rates
 */
export const listTaxRatesOptions = (options?: Options<ListTaxRatesData>) => queryOptions<ListTaxRatesResponse, AxiosError<ListTaxRatesError>, ListTaxRatesResponse, ReturnType<typeof listTaxRatesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listTaxRates({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTaxRatesQueryKey(options)
});

export const listProductsQueryKey = (options?: Options<ListProductsData>) => createQueryKey('listProducts', options, false, ['catalogue']);

/**
 * List Products
 */
export const listProductsOptions = (options?: Options<ListProductsData>) => queryOptions<ListProductsResponse, AxiosError<ListProductsError>, ListProductsResponse, ReturnType<typeof listProductsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listProducts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProductsQueryKey(options)
});

export const listProductsInfiniteQueryKey = (options?: Options<ListProductsData>): QueryKey<Options<ListProductsData>> => createQueryKey('listProducts', options, true, ['catalogue']);

/**
 * List Products
 */
export const listProductsInfiniteOptions = (options?: Options<ListProductsData>) => infiniteQueryOptions<ListProductsResponse, AxiosError<ListProductsError>, InfiniteData<ListProductsResponse>, QueryKey<Options<ListProductsData>>, string | null | Pick<QueryKey<Options<ListProductsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListProductsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listProducts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listProductsInfiniteQueryKey(options)
});

export const getProductQueryKey = (options: Options<GetProductData>) => createQueryKey('getProduct', options, false, ['catalogue']);

/**
 * Get Product
 */
export const getProductOptions = (options: Options<GetProductData>) => queryOptions<GetProductResponse, AxiosError<GetProductError>, GetProductResponse, ReturnType<typeof getProductQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getProduct({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getProductQueryKey(options)
});

export const getCorrectionQueryKey = (options: Options<GetCorrectionData>) => createQueryKey('getCorrection', options, false, ['corrections']);

/**
 * Get Correction
 */
export const getCorrectionOptions = (options: Options<GetCorrectionData>) => queryOptions<GetCorrectionResponse, AxiosError<GetCorrectionError>, GetCorrectionResponse, ReturnType<typeof getCorrectionQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCorrection({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCorrectionQueryKey(options)
});

export const listLedgerEntriesQueryKey = (options: Options<ListLedgerEntriesData>) => createQueryKey('listLedgerEntries', options, false, ['customers']);

/**
 * List Ledger Entries
 */
export const listLedgerEntriesOptions = (options: Options<ListLedgerEntriesData>) => queryOptions<ListLedgerEntriesResponse, AxiosError<ListLedgerEntriesError>, ListLedgerEntriesResponse, ReturnType<typeof listLedgerEntriesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listLedgerEntries({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLedgerEntriesQueryKey(options)
});

export const listLedgerEntriesInfiniteQueryKey = (options: Options<ListLedgerEntriesData>): QueryKey<Options<ListLedgerEntriesData>> => createQueryKey('listLedgerEntries', options, true, ['customers']);

/**
 * List Ledger Entries
 */
export const listLedgerEntriesInfiniteOptions = (options: Options<ListLedgerEntriesData>) => infiniteQueryOptions<ListLedgerEntriesResponse, AxiosError<ListLedgerEntriesError>, InfiniteData<ListLedgerEntriesResponse>, QueryKey<Options<ListLedgerEntriesData>>, string | null | Pick<QueryKey<Options<ListLedgerEntriesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListLedgerEntriesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listLedgerEntries({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLedgerEntriesInfiniteQueryKey(options)
});

export const getCustomerStatementQueryKey = (options: Options<GetCustomerStatementData>) => createQueryKey('getCustomerStatement', options, false, ['customers']);

/**
 * Get Customer Statement
 */
export const getCustomerStatementOptions = (options: Options<GetCustomerStatementData>) => queryOptions<GetCustomerStatementResponse, AxiosError<GetCustomerStatementError>, GetCustomerStatementResponse, ReturnType<typeof getCustomerStatementQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCustomerStatement({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCustomerStatementQueryKey(options)
});

export const getLedgerEntryQueryKey = (options: Options<GetLedgerEntryData>) => createQueryKey('getLedgerEntry', options, false, ['customers']);

/**
 * Get Ledger Entry
 */
export const getLedgerEntryOptions = (options: Options<GetLedgerEntryData>) => queryOptions<GetLedgerEntryResponse, AxiosError<GetLedgerEntryError>, GetLedgerEntryResponse, ReturnType<typeof getLedgerEntryQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getLedgerEntry({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getLedgerEntryQueryKey(options)
});

export const listCustomersQueryKey = (options?: Options<ListCustomersData>) => createQueryKey('listCustomers', options, false, ['customers']);

/**
 * List Customers
 */
export const listCustomersOptions = (options?: Options<ListCustomersData>) => queryOptions<ListCustomersResponse, AxiosError<ListCustomersError>, ListCustomersResponse, ReturnType<typeof listCustomersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCustomers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCustomersQueryKey(options)
});

export const listCustomersInfiniteQueryKey = (options?: Options<ListCustomersData>): QueryKey<Options<ListCustomersData>> => createQueryKey('listCustomers', options, true, ['customers']);

/**
 * List Customers
 */
export const listCustomersInfiniteOptions = (options?: Options<ListCustomersData>) => infiniteQueryOptions<ListCustomersResponse, AxiosError<ListCustomersError>, InfiniteData<ListCustomersResponse>, QueryKey<Options<ListCustomersData>>, string | null | Pick<QueryKey<Options<ListCustomersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListCustomersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listCustomers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCustomersInfiniteQueryKey(options)
});

export const getCustomerQueryKey = (options: Options<GetCustomerData>) => createQueryKey('getCustomer', options, false, ['customers']);

/**
 * Get Customer
 */
export const getCustomerOptions = (options: Options<GetCustomerData>) => queryOptions<GetCustomerResponse, AxiosError<GetCustomerError>, GetCustomerResponse, ReturnType<typeof getCustomerQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCustomer({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCustomerQueryKey(options)
});

export const getCustomerAgingQueryKey = (options: Options<GetCustomerAgingData>) => createQueryKey('getCustomerAging', options, false, ['customers']);

/**
 * Get Customer Aging
 */
export const getCustomerAgingOptions = (options: Options<GetCustomerAgingData>) => queryOptions<GetCustomerAgingResponse, AxiosError<GetCustomerAgingError>, GetCustomerAgingResponse, ReturnType<typeof getCustomerAgingQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCustomerAging({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCustomerAgingQueryKey(options)
});

export const listCustomerContactsQueryKey = (options?: Options<ListCustomerContactsData>) => createQueryKey('listCustomerContacts', options, false, ['customers']);

/**
 * List Customer Contacts
 */
export const listCustomerContactsOptions = (options?: Options<ListCustomerContactsData>) => queryOptions<ListCustomerContactsResponse, AxiosError<ListCustomerContactsError>, ListCustomerContactsResponse, ReturnType<typeof listCustomerContactsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCustomerContacts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCustomerContactsQueryKey(options)
});

export const getDirectoryChecksumQueryKey = (options?: Options<GetDirectoryChecksumData>) => createQueryKey('getDirectoryChecksum', options, false, ['customers']);

/**
 * Get Directory Checksum
 */
export const getDirectoryChecksumOptions = (options?: Options<GetDirectoryChecksumData>) => queryOptions<GetDirectoryChecksumResponse, AxiosError<GetDirectoryChecksumError>, GetDirectoryChecksumResponse, ReturnType<typeof getDirectoryChecksumQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getDirectoryChecksum({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getDirectoryChecksumQueryKey(options)
});

export const getAgingTotalsQueryKey = (options?: Options<GetAgingTotalsData>) => createQueryKey('getAgingTotals', options, false, ['customers']);

/**
 * Get Aging Totals
 */
export const getAgingTotalsOptions = (options?: Options<GetAgingTotalsData>) => queryOptions<GetAgingTotalsResponse, AxiosError<GetAgingTotalsError>, GetAgingTotalsResponse, ReturnType<typeof getAgingTotalsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getAgingTotals({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getAgingTotalsQueryKey(options)
});

export const listAgingRowsQueryKey = (options?: Options<ListAgingRowsData>) => createQueryKey('listAgingRows', options, false, ['customers']);

/**
 * List Aging Rows
 */
export const listAgingRowsOptions = (options?: Options<ListAgingRowsData>) => queryOptions<ListAgingRowsResponse, AxiosError<ListAgingRowsError>, ListAgingRowsResponse, ReturnType<typeof listAgingRowsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listAgingRows({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listAgingRowsQueryKey(options)
});

export const listAgingRowsInfiniteQueryKey = (options?: Options<ListAgingRowsData>): QueryKey<Options<ListAgingRowsData>> => createQueryKey('listAgingRows', options, true, ['customers']);

/**
 * List Aging Rows
 */
export const listAgingRowsInfiniteOptions = (options?: Options<ListAgingRowsData>) => infiniteQueryOptions<ListAgingRowsResponse, AxiosError<ListAgingRowsError>, InfiniteData<ListAgingRowsResponse>, QueryKey<Options<ListAgingRowsData>>, string | null | Pick<QueryKey<Options<ListAgingRowsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListAgingRowsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listAgingRows({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listAgingRowsInfiniteQueryKey(options)
});

export const getDashboardQueryKey = (options?: Options<GetDashboardData>) => createQueryKey('getDashboard', options, false, [
    'slips',
    'stock',
    'shifts',
    'transfers'
]);

/**
 * Get Dashboard
 */
export const getDashboardOptions = (options?: Options<GetDashboardData>) => queryOptions<GetDashboardResponse, AxiosError<GetDashboardError>, GetDashboardResponse, ReturnType<typeof getDashboardQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getDashboard({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getDashboardQueryKey(options)
});

export const listExpensesQueryKey = (options?: Options<ListExpensesData>) => createQueryKey('listExpenses', options, false, ['expenses']);

/**
 * List Expenses
 */
export const listExpensesOptions = (options?: Options<ListExpensesData>) => queryOptions<ListExpensesResponse, AxiosError<ListExpensesError>, ListExpensesResponse, ReturnType<typeof listExpensesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listExpenses({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listExpensesQueryKey(options)
});

export const listExpensesInfiniteQueryKey = (options?: Options<ListExpensesData>): QueryKey<Options<ListExpensesData>> => createQueryKey('listExpenses', options, true, ['expenses']);

/**
 * List Expenses
 */
export const listExpensesInfiniteOptions = (options?: Options<ListExpensesData>) => infiniteQueryOptions<ListExpensesResponse, AxiosError<ListExpensesError>, InfiniteData<ListExpensesResponse>, QueryKey<Options<ListExpensesData>>, string | null | Pick<QueryKey<Options<ListExpensesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListExpensesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listExpenses({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listExpensesInfiniteQueryKey(options)
});

export const getExpenseSummaryQueryKey = (options?: Options<GetExpenseSummaryData>) => createQueryKey('getExpenseSummary', options, false, ['expenses']);

/**
 * Get Expense Summary
 */
export const getExpenseSummaryOptions = (options?: Options<GetExpenseSummaryData>) => queryOptions<GetExpenseSummaryResponse, AxiosError<GetExpenseSummaryError>, GetExpenseSummaryResponse, ReturnType<typeof getExpenseSummaryQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getExpenseSummary({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getExpenseSummaryQueryKey(options)
});

export const getExpenseQueryKey = (options: Options<GetExpenseData>) => createQueryKey('getExpense', options, false, ['expenses']);

/**
 * Get Expense
 */
export const getExpenseOptions = (options: Options<GetExpenseData>) => queryOptions<GetExpenseResponse, AxiosError<GetExpenseError>, GetExpenseResponse, ReturnType<typeof getExpenseQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getExpense({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getExpenseQueryKey(options)
});

export const listGoodsReceiptsQueryKey = (options?: Options<ListGoodsReceiptsData>) => createQueryKey('listGoodsReceipts', options, false, ['purchasing']);

/**
 * List Goods Receipts
 */
export const listGoodsReceiptsOptions = (options?: Options<ListGoodsReceiptsData>) => queryOptions<ListGoodsReceiptsResponse, AxiosError<ListGoodsReceiptsError>, ListGoodsReceiptsResponse, ReturnType<typeof listGoodsReceiptsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listGoodsReceipts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listGoodsReceiptsQueryKey(options)
});

export const listGoodsReceiptsInfiniteQueryKey = (options?: Options<ListGoodsReceiptsData>): QueryKey<Options<ListGoodsReceiptsData>> => createQueryKey('listGoodsReceipts', options, true, ['purchasing']);

/**
 * List Goods Receipts
 */
export const listGoodsReceiptsInfiniteOptions = (options?: Options<ListGoodsReceiptsData>) => infiniteQueryOptions<ListGoodsReceiptsResponse, AxiosError<ListGoodsReceiptsError>, InfiniteData<ListGoodsReceiptsResponse>, QueryKey<Options<ListGoodsReceiptsData>>, string | null | Pick<QueryKey<Options<ListGoodsReceiptsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListGoodsReceiptsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listGoodsReceipts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listGoodsReceiptsInfiniteQueryKey(options)
});

export const getGoodsReceiptQueryKey = (options: Options<GetGoodsReceiptData>) => createQueryKey('getGoodsReceipt', options, false, ['purchasing']);

/**
 * Get Goods Receipt
 */
export const getGoodsReceiptOptions = (options: Options<GetGoodsReceiptData>) => queryOptions<GetGoodsReceiptResponse, AxiosError<GetGoodsReceiptError>, GetGoodsReceiptResponse, ReturnType<typeof getGoodsReceiptQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getGoodsReceipt({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getGoodsReceiptQueryKey(options)
});

export const getLastCostQueryKey = (options: Options<GetLastCostData>) => createQueryKey('getLastCost', options, false, ['purchasing']);

/**
 * Get Last Cost
 */
export const getLastCostOptions = (options: Options<GetLastCostData>) => queryOptions<GetLastCostResponse, AxiosError<GetLastCostError>, GetLastCostResponse, ReturnType<typeof getLastCostQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getLastCost({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getLastCostQueryKey(options)
});

export const getHealthQueryKey = (options?: Options<GetHealthData>) => createQueryKey('getHealth', options, false, ['health']);

/**
 * Get Health
 */
export const getHealthOptions = (options?: Options<GetHealthData>) => queryOptions<GetHealthResponse, AxiosError<GetHealthError>, GetHealthResponse, ReturnType<typeof getHealthQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getHealth({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getHealthQueryKey(options)
});

export const downloadTemplateQueryKey = (options: Options<DownloadTemplateData>) => createQueryKey('downloadTemplate', options, false, ['imports']);

/**
 * Download Template
 */
export const downloadTemplateOptions = (options: Options<DownloadTemplateData>) => queryOptions<unknown, AxiosError<DownloadTemplateError>, unknown, ReturnType<typeof downloadTemplateQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await downloadTemplate({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: downloadTemplateQueryKey(options)
});

export const downloadExportQueryKey = (options: Options<DownloadExportData>) => createQueryKey('downloadExport', options, false, ['imports']);

/**
 * Download Export
 */
export const downloadExportOptions = (options: Options<DownloadExportData>) => queryOptions<unknown, AxiosError<DownloadExportError>, unknown, ReturnType<typeof downloadExportQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await downloadExport({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: downloadExportQueryKey(options)
});

export const listInvitesQueryKey = (options?: Options<ListInvitesData>) => createQueryKey('listInvites', options, false, ['members']);

/**
 * List Invites
 */
export const listInvitesOptions = (options?: Options<ListInvitesData>) => queryOptions<ListInvitesResponse, AxiosError<ListInvitesError>, ListInvitesResponse, ReturnType<typeof listInvitesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listInvites({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listInvitesQueryKey(options)
});

export const downloadLogoQueryKey = (options: Options<DownloadLogoData>) => createQueryKey('downloadLogo', options, false, ['business']);

/**
 * Download Logo
 */
export const downloadLogoOptions = (options: Options<DownloadLogoData>) => queryOptions<unknown, AxiosError<DownloadLogoError>, unknown, ReturnType<typeof downloadLogoQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await downloadLogo({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: downloadLogoQueryKey(options)
});

export const getCurrentMemberQueryKey = (options?: Options<GetCurrentMemberData>) => createQueryKey('getCurrentMember', options, false, ['members', 'business']);

/**
 * Get Current Member
 */
export const getCurrentMemberOptions = (options?: Options<GetCurrentMemberData>) => queryOptions<GetCurrentMemberResponse, AxiosError<GetCurrentMemberError>, GetCurrentMemberResponse, ReturnType<typeof getCurrentMemberQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCurrentMember({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCurrentMemberQueryKey(options)
});

export const listMembersQueryKey = (options?: Options<ListMembersData>) => createQueryKey('listMembers', options, false, ['members']);

/**
 * List Members
 */
export const listMembersOptions = (options?: Options<ListMembersData>) => queryOptions<ListMembersResponse, AxiosError<ListMembersError>, ListMembersResponse, ReturnType<typeof listMembersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listMembers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listMembersQueryKey(options)
});

export const listApproversQueryKey = (options: Options<ListApproversData>) => createQueryKey('listApprovers', options, false, ['members']);

/**
 * List Approvers
 */
export const listApproversOptions = (options: Options<ListApproversData>) => queryOptions<ListApproversResponse, AxiosError<ListApproversError>, ListApproversResponse, ReturnType<typeof listApproversQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listApprovers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listApproversQueryKey(options)
});

export const listNotificationsQueryKey = (options?: Options<ListNotificationsData>) => createQueryKey('listNotifications', options, false, ['notifications']);

/**
 * List Notifications
 */
export const listNotificationsOptions = (options?: Options<ListNotificationsData>) => queryOptions<ListNotificationsResponse, AxiosError<ListNotificationsError>, ListNotificationsResponse, ReturnType<typeof listNotificationsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listNotifications({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listNotificationsQueryKey(options)
});

export const listNotificationsInfiniteQueryKey = (options?: Options<ListNotificationsData>): QueryKey<Options<ListNotificationsData>> => createQueryKey('listNotifications', options, true, ['notifications']);

/**
 * List Notifications
 */
export const listNotificationsInfiniteOptions = (options?: Options<ListNotificationsData>) => infiniteQueryOptions<ListNotificationsResponse, AxiosError<ListNotificationsError>, InfiniteData<ListNotificationsResponse>, QueryKey<Options<ListNotificationsData>>, string | null | Pick<QueryKey<Options<ListNotificationsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListNotificationsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listNotifications({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listNotificationsInfiniteQueryKey(options)
});

export const listPurchaseOrdersQueryKey = (options?: Options<ListPurchaseOrdersData>) => createQueryKey('listPurchaseOrders', options, false, ['purchasing']);

/**
 * List Purchase Orders
 */
export const listPurchaseOrdersOptions = (options?: Options<ListPurchaseOrdersData>) => queryOptions<ListPurchaseOrdersResponse, AxiosError<ListPurchaseOrdersError>, ListPurchaseOrdersResponse, ReturnType<typeof listPurchaseOrdersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listPurchaseOrders({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listPurchaseOrdersQueryKey(options)
});

export const listPurchaseOrdersInfiniteQueryKey = (options?: Options<ListPurchaseOrdersData>): QueryKey<Options<ListPurchaseOrdersData>> => createQueryKey('listPurchaseOrders', options, true, ['purchasing']);

/**
 * List Purchase Orders
 */
export const listPurchaseOrdersInfiniteOptions = (options?: Options<ListPurchaseOrdersData>) => infiniteQueryOptions<ListPurchaseOrdersResponse, AxiosError<ListPurchaseOrdersError>, InfiniteData<ListPurchaseOrdersResponse>, QueryKey<Options<ListPurchaseOrdersData>>, string | null | Pick<QueryKey<Options<ListPurchaseOrdersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListPurchaseOrdersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listPurchaseOrders({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listPurchaseOrdersInfiniteQueryKey(options)
});

export const getPurchaseOrderQueryKey = (options: Options<GetPurchaseOrderData>) => createQueryKey('getPurchaseOrder', options, false, ['purchasing']);

/**
 * Get Purchase Order
 */
export const getPurchaseOrderOptions = (options: Options<GetPurchaseOrderData>) => queryOptions<GetPurchaseOrderResponse, AxiosError<GetPurchaseOrderError>, GetPurchaseOrderResponse, ReturnType<typeof getPurchaseOrderQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getPurchaseOrder({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getPurchaseOrderQueryKey(options)
});

export const getSummaryReportQueryKey = (options: Options<GetSummaryReportData>) => createQueryKey('getSummaryReport', options, false, ['reports']);

/**
 * Get Summary Report
 */
export const getSummaryReportOptions = (options: Options<GetSummaryReportData>) => queryOptions<GetSummaryReportResponse, AxiosError<GetSummaryReportError>, GetSummaryReportResponse, ReturnType<typeof getSummaryReportQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSummaryReport({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSummaryReportQueryKey(options)
});

export const listMethodSalesQueryKey = (options: Options<ListMethodSalesData>) => createQueryKey('listMethodSales', options, false, ['reports']);

/**
 * List Method Sales
 */
export const listMethodSalesOptions = (options: Options<ListMethodSalesData>) => queryOptions<ListMethodSalesResponse, AxiosError<ListMethodSalesError>, ListMethodSalesResponse, ReturnType<typeof listMethodSalesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listMethodSales({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listMethodSalesQueryKey(options)
});

export const listDailySalesQueryKey = (options: Options<ListDailySalesData>) => createQueryKey('listDailySales', options, false, ['reports']);

/**
 * List Daily Sales
 */
export const listDailySalesOptions = (options: Options<ListDailySalesData>) => queryOptions<ListDailySalesResponse, AxiosError<ListDailySalesError>, ListDailySalesResponse, ReturnType<typeof listDailySalesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listDailySales({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listDailySalesQueryKey(options)
});

export const listTopItemsQueryKey = (options: Options<ListTopItemsData>) => createQueryKey('listTopItems', options, false, ['reports']);

/**
 * List Top Items
 */
export const listTopItemsOptions = (options: Options<ListTopItemsData>) => queryOptions<ListTopItemsResponse, AxiosError<ListTopItemsError>, ListTopItemsResponse, ReturnType<typeof listTopItemsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listTopItems({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTopItemsQueryKey(options)
});

export const listStaffSalesQueryKey = (options: Options<ListStaffSalesData>) => createQueryKey('listStaffSales', options, false, ['reports']);

/**
 * List Staff Sales
 */
export const listStaffSalesOptions = (options: Options<ListStaffSalesData>) => queryOptions<ListStaffSalesResponse, AxiosError<ListStaffSalesError>, ListStaffSalesResponse, ReturnType<typeof listStaffSalesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listStaffSales({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStaffSalesQueryKey(options)
});

export const listBranchSalesQueryKey = (options: Options<ListBranchSalesData>) => createQueryKey('listBranchSales', options, false, ['reports']);

/**
 * List Branch Sales
 */
export const listBranchSalesOptions = (options: Options<ListBranchSalesData>) => queryOptions<ListBranchSalesResponse, AxiosError<ListBranchSalesError>, ListBranchSalesResponse, ReturnType<typeof listBranchSalesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBranchSales({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBranchSalesQueryKey(options)
});

export const listTaxTotalsQueryKey = (options: Options<ListTaxTotalsData>) => createQueryKey('listTaxTotals', options, false, ['reports']);

/**
 * List Tax Totals
 */
export const listTaxTotalsOptions = (options: Options<ListTaxTotalsData>) => queryOptions<ListTaxTotalsResponse, AxiosError<ListTaxTotalsError>, ListTaxTotalsResponse, ReturnType<typeof listTaxTotalsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listTaxTotals({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTaxTotalsQueryKey(options)
});

export const listRegisterRowsQueryKey = (options: Options<ListRegisterRowsData>) => createQueryKey('listRegisterRows', options, false, ['reports']);

/**
 * List Register Rows
 */
export const listRegisterRowsOptions = (options: Options<ListRegisterRowsData>) => queryOptions<ListRegisterRowsResponse, AxiosError<ListRegisterRowsError>, ListRegisterRowsResponse, ReturnType<typeof listRegisterRowsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listRegisterRows({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRegisterRowsQueryKey(options)
});

export const listRegisterRowsInfiniteQueryKey = (options: Options<ListRegisterRowsData>): QueryKey<Options<ListRegisterRowsData>> => createQueryKey('listRegisterRows', options, true, ['reports']);

/**
 * List Register Rows
 */
export const listRegisterRowsInfiniteOptions = (options: Options<ListRegisterRowsData>) => infiniteQueryOptions<ListRegisterRowsResponse, AxiosError<ListRegisterRowsError>, InfiniteData<ListRegisterRowsResponse>, QueryKey<Options<ListRegisterRowsData>>, string | null | Pick<QueryKey<Options<ListRegisterRowsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListRegisterRowsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listRegisterRows({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRegisterRowsInfiniteQueryKey(options)
});

export const listWriteOffsQueryKey = (options: Options<ListWriteOffsData>) => createQueryKey('listWriteOffs', options, false, ['reports']);

/**
 * List Write Offs
 */
export const listWriteOffsOptions = (options: Options<ListWriteOffsData>) => queryOptions<ListWriteOffsResponse, AxiosError<ListWriteOffsError>, ListWriteOffsResponse, ReturnType<typeof listWriteOffsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listWriteOffs({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listWriteOffsQueryKey(options)
});

export const listStockValuesQueryKey = (options?: Options<ListStockValuesData>) => createQueryKey('listStockValues', options, false, ['reports']);

/**
 * List Stock Values
 */
export const listStockValuesOptions = (options?: Options<ListStockValuesData>) => queryOptions<ListStockValuesResponse, AxiosError<ListStockValuesError>, ListStockValuesResponse, ReturnType<typeof listStockValuesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listStockValues({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStockValuesQueryKey(options)
});

export const listSlowRollsQueryKey = (options?: Options<ListSlowRollsData>) => createQueryKey('listSlowRolls', options, false, ['reports']);

/**
 * List Slow Rolls
 */
export const listSlowRollsOptions = (options?: Options<ListSlowRollsData>) => queryOptions<ListSlowRollsResponse, AxiosError<ListSlowRollsError>, ListSlowRollsResponse, ReturnType<typeof listSlowRollsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSlowRolls({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSlowRollsQueryKey(options)
});

export const listSlowRollsInfiniteQueryKey = (options?: Options<ListSlowRollsData>): QueryKey<Options<ListSlowRollsData>> => createQueryKey('listSlowRolls', options, true, ['reports']);

/**
 * List Slow Rolls
 */
export const listSlowRollsInfiniteOptions = (options?: Options<ListSlowRollsData>) => infiniteQueryOptions<ListSlowRollsResponse, AxiosError<ListSlowRollsError>, InfiniteData<ListSlowRollsResponse>, QueryKey<Options<ListSlowRollsData>>, string | null | Pick<QueryKey<Options<ListSlowRollsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListSlowRollsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listSlowRolls({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSlowRollsInfiniteQueryKey(options)
});

export const listExceptionTotalsQueryKey = (options: Options<ListExceptionTotalsData>) => createQueryKey('listExceptionTotals', options, false, ['reports']);

/**
 * List Exception Totals
 */
export const listExceptionTotalsOptions = (options: Options<ListExceptionTotalsData>) => queryOptions<ListExceptionTotalsResponse, AxiosError<ListExceptionTotalsError>, ListExceptionTotalsResponse, ReturnType<typeof listExceptionTotalsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listExceptionTotals({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listExceptionTotalsQueryKey(options)
});

export const listExceptionsQueryKey = (options: Options<ListExceptionsData>) => createQueryKey('listExceptions', options, false, ['reports']);

/**
 * List Exceptions
 */
export const listExceptionsOptions = (options: Options<ListExceptionsData>) => queryOptions<ListExceptionsResponse, AxiosError<ListExceptionsError>, ListExceptionsResponse, ReturnType<typeof listExceptionsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listExceptions({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listExceptionsQueryKey(options)
});

export const listExceptionsInfiniteQueryKey = (options: Options<ListExceptionsData>): QueryKey<Options<ListExceptionsData>> => createQueryKey('listExceptions', options, true, ['reports']);

/**
 * List Exceptions
 */
export const listExceptionsInfiniteOptions = (options: Options<ListExceptionsData>) => infiniteQueryOptions<ListExceptionsResponse, AxiosError<ListExceptionsError>, InfiniteData<ListExceptionsResponse>, QueryKey<Options<ListExceptionsData>>, string | Pick<QueryKey<Options<ListExceptionsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListExceptionsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listExceptions({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listExceptionsInfiniteQueryKey(options)
});

export const previewVoidQueryKey = (options: Options<PreviewVoidData>) => createQueryKey('previewVoid', options, false, ['slips', 'customers']);

/**
 * Preview Void
 */
export const previewVoidOptions = (options: Options<PreviewVoidData>) => queryOptions<PreviewVoidResponse, AxiosError<PreviewVoidError>, PreviewVoidResponse, ReturnType<typeof previewVoidQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await previewVoid({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: previewVoidQueryKey(options)
});

export const listSlipReversalsQueryKey = (options: Options<ListSlipReversalsData>) => createQueryKey('listSlipReversals', options, false, ['slips']);

/**
 * List Slip Reversals
 */
export const listSlipReversalsOptions = (options: Options<ListSlipReversalsData>) => queryOptions<ListSlipReversalsResponse, AxiosError<ListSlipReversalsError>, ListSlipReversalsResponse, ReturnType<typeof listSlipReversalsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSlipReversals({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSlipReversalsQueryKey(options)
});

export const getReversalQueryKey = (options: Options<GetReversalData>) => createQueryKey('getReversal', options, false, ['slips']);

/**
 * Get Reversal
 */
export const getReversalOptions = (options: Options<GetReversalData>) => queryOptions<GetReversalResponse, AxiosError<GetReversalError>, GetReversalResponse, ReturnType<typeof getReversalQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getReversal({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getReversalQueryKey(options)
});

export const listSlipsQueryKey = (options?: Options<ListSlipsData>) => createQueryKey('listSlips', options, false, ['slips']);

/**
 * List Slips
 */
export const listSlipsOptions = (options?: Options<ListSlipsData>) => queryOptions<ListSlipsResponse, AxiosError<ListSlipsError>, ListSlipsResponse, ReturnType<typeof listSlipsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSlips({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSlipsQueryKey(options)
});

export const listSlipsInfiniteQueryKey = (options?: Options<ListSlipsData>): QueryKey<Options<ListSlipsData>> => createQueryKey('listSlips', options, true, ['slips']);

/**
 * List Slips
 */
export const listSlipsInfiniteOptions = (options?: Options<ListSlipsData>) => infiniteQueryOptions<ListSlipsResponse, AxiosError<ListSlipsError>, InfiniteData<ListSlipsResponse>, QueryKey<Options<ListSlipsData>>, string | null | Pick<QueryKey<Options<ListSlipsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListSlipsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listSlips({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSlipsInfiniteQueryKey(options)
});

export const getSlipQueryKey = (options: Options<GetSlipData>) => createQueryKey('getSlip', options, false, ['slips']);

/**
 * Get Slip
 */
export const getSlipOptions = (options: Options<GetSlipData>) => queryOptions<GetSlipResponse, AxiosError<GetSlipError>, GetSlipResponse, ReturnType<typeof getSlipQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSlip({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSlipQueryKey(options)
});

export const getQuickPicksQueryKey = (options: Options<GetQuickPicksData>) => createQueryKey('getQuickPicks', options, false, ['catalogue']);

/**
 * Get Quick Picks
 */
export const getQuickPicksOptions = (options: Options<GetQuickPicksData>) => queryOptions<GetQuickPicksResponse, AxiosError<GetQuickPicksError>, GetQuickPicksResponse, ReturnType<typeof getQuickPicksQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getQuickPicks({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getQuickPicksQueryKey(options)
});

export const listShiftsQueryKey = (options?: Options<ListShiftsData>) => createQueryKey('listShifts', options, false, ['shifts']);

/**
 * List Shifts
 */
export const listShiftsOptions = (options?: Options<ListShiftsData>) => queryOptions<ListShiftsResponse, AxiosError<ListShiftsError>, ListShiftsResponse, ReturnType<typeof listShiftsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listShifts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listShiftsQueryKey(options)
});

export const listShiftsInfiniteQueryKey = (options?: Options<ListShiftsData>): QueryKey<Options<ListShiftsData>> => createQueryKey('listShifts', options, true, ['shifts']);

/**
 * List Shifts
 */
export const listShiftsInfiniteOptions = (options?: Options<ListShiftsData>) => infiniteQueryOptions<ListShiftsResponse, AxiosError<ListShiftsError>, InfiniteData<ListShiftsResponse>, QueryKey<Options<ListShiftsData>>, string | null | Pick<QueryKey<Options<ListShiftsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListShiftsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listShifts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listShiftsInfiniteQueryKey(options)
});

export const getCurrentShiftQueryKey = (options: Options<GetCurrentShiftData>) => createQueryKey('getCurrentShift', options, false, ['shifts']);

/**
 * Get Current Shift
 */
export const getCurrentShiftOptions = (options: Options<GetCurrentShiftData>) => queryOptions<GetCurrentShiftResponse, AxiosError<GetCurrentShiftError>, GetCurrentShiftResponse, ReturnType<typeof getCurrentShiftQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCurrentShift({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCurrentShiftQueryKey(options)
});

export const getShiftQueryKey = (options: Options<GetShiftData>) => createQueryKey('getShift', options, false, ['shifts']);

/**
 * Get Shift
 */
export const getShiftOptions = (options: Options<GetShiftData>) => queryOptions<GetShiftResponse, AxiosError<GetShiftError>, GetShiftResponse, ReturnType<typeof getShiftQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getShift({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getShiftQueryKey(options)
});

export const getCashMovementQueryKey = (options: Options<GetCashMovementData>) => createQueryKey('getCashMovement', options, false, ['shifts']);

/**
 * Get Cash Movement
 */
export const getCashMovementOptions = (options: Options<GetCashMovementData>) => queryOptions<GetCashMovementResponse, AxiosError<GetCashMovementError>, GetCashMovementResponse, ReturnType<typeof getCashMovementQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCashMovement({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCashMovementQueryKey(options)
});

export const getReconciliationQueryKey = (options: Options<GetReconciliationData>) => createQueryKey('getReconciliation', options, false, ['shifts']);

/**
 * Get Reconciliation
 */
export const getReconciliationOptions = (options: Options<GetReconciliationData>) => queryOptions<GetReconciliationResponse, AxiosError<GetReconciliationError>, GetReconciliationResponse, ReturnType<typeof getReconciliationQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getReconciliation({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getReconciliationQueryKey(options)
});

export const listStockLevelsQueryKey = (options?: Options<ListStockLevelsData>) => createQueryKey('listStockLevels', options, false, ['stock']);

/**
 * List Stock Levels
 */
export const listStockLevelsOptions = (options?: Options<ListStockLevelsData>) => queryOptions<ListStockLevelsResponse, AxiosError<ListStockLevelsError>, ListStockLevelsResponse, ReturnType<typeof listStockLevelsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listStockLevels({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStockLevelsQueryKey(options)
});

export const listStockLevelsInfiniteQueryKey = (options?: Options<ListStockLevelsData>): QueryKey<Options<ListStockLevelsData>> => createQueryKey('listStockLevels', options, true, ['stock']);

/**
 * List Stock Levels
 */
export const listStockLevelsInfiniteOptions = (options?: Options<ListStockLevelsData>) => infiniteQueryOptions<ListStockLevelsResponse, AxiosError<ListStockLevelsError>, InfiniteData<ListStockLevelsResponse>, QueryKey<Options<ListStockLevelsData>>, string | null | Pick<QueryKey<Options<ListStockLevelsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListStockLevelsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listStockLevels({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStockLevelsInfiniteQueryKey(options)
});

export const getVariantStockQueryKey = (options: Options<GetVariantStockData>) => createQueryKey('getVariantStock', options, false, ['stock']);

/**
 * Get Variant Stock
 */
export const getVariantStockOptions = (options: Options<GetVariantStockData>) => queryOptions<GetVariantStockResponse, AxiosError<GetVariantStockError>, GetVariantStockResponse, ReturnType<typeof getVariantStockQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getVariantStock({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getVariantStockQueryKey(options)
});

export const listVariantMovementsQueryKey = (options: Options<ListVariantMovementsData>) => createQueryKey('listVariantMovements', options, false, ['stock']);

/**
 * List Variant Movements
 */
export const listVariantMovementsOptions = (options: Options<ListVariantMovementsData>) => queryOptions<ListVariantMovementsResponse, AxiosError<ListVariantMovementsError>, ListVariantMovementsResponse, ReturnType<typeof listVariantMovementsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listVariantMovements({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listVariantMovementsQueryKey(options)
});

export const listVariantMovementsInfiniteQueryKey = (options: Options<ListVariantMovementsData>): QueryKey<Options<ListVariantMovementsData>> => createQueryKey('listVariantMovements', options, true, ['stock']);

/**
 * List Variant Movements
 */
export const listVariantMovementsInfiniteOptions = (options: Options<ListVariantMovementsData>) => infiniteQueryOptions<ListVariantMovementsResponse, AxiosError<ListVariantMovementsError>, InfiniteData<ListVariantMovementsResponse>, QueryKey<Options<ListVariantMovementsData>>, string | null | Pick<QueryKey<Options<ListVariantMovementsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListVariantMovementsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listVariantMovements({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listVariantMovementsInfiniteQueryKey(options)
});

export const listRollsQueryKey = (options?: Options<ListRollsData>) => createQueryKey('listRolls', options, false, ['stock']);

/**
 * List Rolls
 */
export const listRollsOptions = (options?: Options<ListRollsData>) => queryOptions<ListRollsResponse, AxiosError<ListRollsError>, ListRollsResponse, ReturnType<typeof listRollsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listRolls({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRollsQueryKey(options)
});

export const listRollsInfiniteQueryKey = (options?: Options<ListRollsData>): QueryKey<Options<ListRollsData>> => createQueryKey('listRolls', options, true, ['stock']);

/**
 * List Rolls
 */
export const listRollsInfiniteOptions = (options?: Options<ListRollsData>) => infiniteQueryOptions<ListRollsResponse, AxiosError<ListRollsError>, InfiniteData<ListRollsResponse>, QueryKey<Options<ListRollsData>>, string | null | Pick<QueryKey<Options<ListRollsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListRollsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listRolls({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRollsInfiniteQueryKey(options)
});

export const getRollQueryKey = (options: Options<GetRollData>) => createQueryKey('getRoll', options, false, ['stock']);

/**
 * Get Roll
 */
export const getRollOptions = (options: Options<GetRollData>) => queryOptions<GetRollResponse, AxiosError<GetRollError>, GetRollResponse, ReturnType<typeof getRollQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getRoll({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getRollQueryKey(options)
});

export const listRollMovementsQueryKey = (options: Options<ListRollMovementsData>) => createQueryKey('listRollMovements', options, false, ['stock']);

/**
 * List Roll Movements
 */
export const listRollMovementsOptions = (options: Options<ListRollMovementsData>) => queryOptions<ListRollMovementsResponse, AxiosError<ListRollMovementsError>, ListRollMovementsResponse, ReturnType<typeof listRollMovementsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listRollMovements({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRollMovementsQueryKey(options)
});

export const listRollMovementsInfiniteQueryKey = (options: Options<ListRollMovementsData>): QueryKey<Options<ListRollMovementsData>> => createQueryKey('listRollMovements', options, true, ['stock']);

/**
 * List Roll Movements
 */
export const listRollMovementsInfiniteOptions = (options: Options<ListRollMovementsData>) => infiniteQueryOptions<ListRollMovementsResponse, AxiosError<ListRollMovementsError>, InfiniteData<ListRollMovementsResponse>, QueryKey<Options<ListRollMovementsData>>, string | null | Pick<QueryKey<Options<ListRollMovementsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListRollMovementsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listRollMovements({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listRollMovementsInfiniteQueryKey(options)
});

export const listStocktakesQueryKey = (options?: Options<ListStocktakesData>) => createQueryKey('listStocktakes', options, false, ['stocktakes']);

/**
 * List Stocktakes
 */
export const listStocktakesOptions = (options?: Options<ListStocktakesData>) => queryOptions<ListStocktakesResponse, AxiosError<ListStocktakesError>, ListStocktakesResponse, ReturnType<typeof listStocktakesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listStocktakes({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStocktakesQueryKey(options)
});

export const listStocktakesInfiniteQueryKey = (options?: Options<ListStocktakesData>): QueryKey<Options<ListStocktakesData>> => createQueryKey('listStocktakes', options, true, ['stocktakes']);

/**
 * List Stocktakes
 */
export const listStocktakesInfiniteOptions = (options?: Options<ListStocktakesData>) => infiniteQueryOptions<ListStocktakesResponse, AxiosError<ListStocktakesError>, InfiniteData<ListStocktakesResponse>, QueryKey<Options<ListStocktakesData>>, string | null | Pick<QueryKey<Options<ListStocktakesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListStocktakesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listStocktakes({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStocktakesInfiniteQueryKey(options)
});

export const getStocktakeQueryKey = (options: Options<GetStocktakeData>) => createQueryKey('getStocktake', options, false, ['stocktakes']);

/**
 * Get Stocktake
 */
export const getStocktakeOptions = (options: Options<GetStocktakeData>) => queryOptions<GetStocktakeResponse, AxiosError<GetStocktakeError>, GetStocktakeResponse, ReturnType<typeof getStocktakeQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getStocktake({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getStocktakeQueryKey(options)
});

export const listStocktakeCountsQueryKey = (options: Options<ListStocktakeCountsData>) => createQueryKey('listStocktakeCounts', options, false, ['stocktakes']);

/**
 * List Stocktake Counts
 */
export const listStocktakeCountsOptions = (options: Options<ListStocktakeCountsData>) => queryOptions<ListStocktakeCountsResponse, AxiosError<ListStocktakeCountsError>, ListStocktakeCountsResponse, ReturnType<typeof listStocktakeCountsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listStocktakeCounts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStocktakeCountsQueryKey(options)
});

export const listStocktakeCountsInfiniteQueryKey = (options: Options<ListStocktakeCountsData>): QueryKey<Options<ListStocktakeCountsData>> => createQueryKey('listStocktakeCounts', options, true, ['stocktakes']);

/**
 * List Stocktake Counts
 */
export const listStocktakeCountsInfiniteOptions = (options: Options<ListStocktakeCountsData>) => infiniteQueryOptions<ListStocktakeCountsResponse, AxiosError<ListStocktakeCountsError>, InfiniteData<ListStocktakeCountsResponse>, QueryKey<Options<ListStocktakeCountsData>>, string | null | Pick<QueryKey<Options<ListStocktakeCountsData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListStocktakeCountsData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listStocktakeCounts({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listStocktakeCountsInfiniteQueryKey(options)
});

export const listUncountedLinesQueryKey = (options: Options<ListUncountedLinesData>) => createQueryKey('listUncountedLines', options, false, ['stocktakes', 'stock']);

/**
 * List Uncounted Lines
 *
 * List the stock that has no count.
 */
export const listUncountedLinesOptions = (options: Options<ListUncountedLinesData>) => queryOptions<ListUncountedLinesResponse, AxiosError<ListUncountedLinesError>, ListUncountedLinesResponse, ReturnType<typeof listUncountedLinesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listUncountedLines({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUncountedLinesQueryKey(options)
});

export const listUncountedLinesInfiniteQueryKey = (options: Options<ListUncountedLinesData>): QueryKey<Options<ListUncountedLinesData>> => createQueryKey('listUncountedLines', options, true, ['stocktakes', 'stock']);

/**
 * List Uncounted Lines
 *
 * List the stock that has no count.
 */
export const listUncountedLinesInfiniteOptions = (options: Options<ListUncountedLinesData>) => infiniteQueryOptions<ListUncountedLinesResponse, AxiosError<ListUncountedLinesError>, InfiniteData<ListUncountedLinesResponse>, QueryKey<Options<ListUncountedLinesData>>, string | null | Pick<QueryKey<Options<ListUncountedLinesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListUncountedLinesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listUncountedLines({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUncountedLinesInfiniteQueryKey(options)
});

export const getPayablesQueryKey = (options?: Options<GetPayablesData>) => createQueryKey('getPayables', options, false, ['purchasing']);

/**
 * Get Payables
 */
export const getPayablesOptions = (options?: Options<GetPayablesData>) => queryOptions<GetPayablesResponse, AxiosError<GetPayablesError>, GetPayablesResponse, ReturnType<typeof getPayablesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getPayables({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getPayablesQueryKey(options)
});

export const listSuppliersQueryKey = (options?: Options<ListSuppliersData>) => createQueryKey('listSuppliers', options, false, ['purchasing']);

/**
 * List Suppliers
 */
export const listSuppliersOptions = (options?: Options<ListSuppliersData>) => queryOptions<ListSuppliersResponse, AxiosError<ListSuppliersError>, ListSuppliersResponse, ReturnType<typeof listSuppliersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSuppliers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSuppliersQueryKey(options)
});

export const listSuppliersInfiniteQueryKey = (options?: Options<ListSuppliersData>): QueryKey<Options<ListSuppliersData>> => createQueryKey('listSuppliers', options, true, ['purchasing']);

/**
 * List Suppliers
 */
export const listSuppliersInfiniteOptions = (options?: Options<ListSuppliersData>) => infiniteQueryOptions<ListSuppliersResponse, AxiosError<ListSuppliersError>, InfiniteData<ListSuppliersResponse>, QueryKey<Options<ListSuppliersData>>, string | null | Pick<QueryKey<Options<ListSuppliersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListSuppliersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listSuppliers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSuppliersInfiniteQueryKey(options)
});

export const getSupplierQueryKey = (options: Options<GetSupplierData>) => createQueryKey('getSupplier', options, false, ['purchasing']);

/**
 * Get Supplier
 */
export const getSupplierOptions = (options: Options<GetSupplierData>) => queryOptions<GetSupplierResponse, AxiosError<GetSupplierError>, GetSupplierResponse, ReturnType<typeof getSupplierQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSupplier({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSupplierQueryKey(options)
});

export const listSupplierEntriesQueryKey = (options: Options<ListSupplierEntriesData>) => createQueryKey('listSupplierEntries', options, false, ['purchasing']);

/**
 * List Supplier Entries
 */
export const listSupplierEntriesOptions = (options: Options<ListSupplierEntriesData>) => queryOptions<ListSupplierEntriesResponse, AxiosError<ListSupplierEntriesError>, ListSupplierEntriesResponse, ReturnType<typeof listSupplierEntriesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listSupplierEntries({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSupplierEntriesQueryKey(options)
});

export const listSupplierEntriesInfiniteQueryKey = (options: Options<ListSupplierEntriesData>): QueryKey<Options<ListSupplierEntriesData>> => createQueryKey('listSupplierEntries', options, true, ['purchasing']);

/**
 * List Supplier Entries
 */
export const listSupplierEntriesInfiniteOptions = (options: Options<ListSupplierEntriesData>) => infiniteQueryOptions<ListSupplierEntriesResponse, AxiosError<ListSupplierEntriesError>, InfiniteData<ListSupplierEntriesResponse>, QueryKey<Options<ListSupplierEntriesData>>, string | null | Pick<QueryKey<Options<ListSupplierEntriesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListSupplierEntriesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listSupplierEntries({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listSupplierEntriesInfiniteQueryKey(options)
});

export const getSupplierEntryQueryKey = (options: Options<GetSupplierEntryData>) => createQueryKey('getSupplierEntry', options, false, ['purchasing']);

/**
 * Get Supplier Entry
 */
export const getSupplierEntryOptions = (options: Options<GetSupplierEntryData>) => queryOptions<GetSupplierEntryResponse, AxiosError<GetSupplierEntryError>, GetSupplierEntryResponse, ReturnType<typeof getSupplierEntryQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSupplierEntry({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSupplierEntryQueryKey(options)
});

export const listCatalogueChangesQueryKey = (options: Options<ListCatalogueChangesData>) => createQueryKey('listCatalogueChanges', options, false, ['catalogue', 'stock']);

/**
 * List Catalogue Changes
 */
export const listCatalogueChangesOptions = (options: Options<ListCatalogueChangesData>) => queryOptions<ListCatalogueChangesResponse, AxiosError<ListCatalogueChangesError>, ListCatalogueChangesResponse, ReturnType<typeof listCatalogueChangesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCatalogueChanges({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCatalogueChangesQueryKey(options)
});

export const listTransitLinesQueryKey = (options: Options<ListTransitLinesData>) => createQueryKey('listTransitLines', options, false, ['transfers', 'stock']);

/**
 * List Transit Lines
 */
export const listTransitLinesOptions = (options: Options<ListTransitLinesData>) => queryOptions<ListTransitLinesResponse, AxiosError<ListTransitLinesError>, ListTransitLinesResponse, ReturnType<typeof listTransitLinesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listTransitLines({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTransitLinesQueryKey(options)
});

export const listTransitLinesInfiniteQueryKey = (options: Options<ListTransitLinesData>): QueryKey<Options<ListTransitLinesData>> => createQueryKey('listTransitLines', options, true, ['transfers', 'stock']);

/**
 * List Transit Lines
 */
export const listTransitLinesInfiniteOptions = (options: Options<ListTransitLinesData>) => infiniteQueryOptions<ListTransitLinesResponse, AxiosError<ListTransitLinesError>, InfiniteData<ListTransitLinesResponse>, QueryKey<Options<ListTransitLinesData>>, string | null | Pick<QueryKey<Options<ListTransitLinesData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListTransitLinesData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listTransitLines({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTransitLinesInfiniteQueryKey(options)
});

export const listTransfersQueryKey = (options?: Options<ListTransfersData>) => createQueryKey('listTransfers', options, false, ['transfers']);

/**
 * List Transfers
 */
export const listTransfersOptions = (options?: Options<ListTransfersData>) => queryOptions<ListTransfersResponse, AxiosError<ListTransfersError>, ListTransfersResponse, ReturnType<typeof listTransfersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listTransfers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTransfersQueryKey(options)
});

export const listTransfersInfiniteQueryKey = (options?: Options<ListTransfersData>): QueryKey<Options<ListTransfersData>> => createQueryKey('listTransfers', options, true, ['transfers']);

/**
 * List Transfers
 */
export const listTransfersInfiniteOptions = (options?: Options<ListTransfersData>) => infiniteQueryOptions<ListTransfersResponse, AxiosError<ListTransfersError>, InfiniteData<ListTransfersResponse>, QueryKey<Options<ListTransfersData>>, string | null | Pick<QueryKey<Options<ListTransfersData>>[0], 'body' | 'headers' | 'path' | 'query'>>(
// @ts-ignore
{
    queryFn: async ({ pageParam, queryKey, signal }) => {
        // @ts-ignore
        const page: Pick<QueryKey<Options<ListTransfersData>>[0], 'body' | 'headers' | 'path' | 'query'> = typeof pageParam === 'object' ? pageParam : {
            query: {
                cursor: pageParam
            }
        };
        const params = createInfiniteParams(queryKey, page);
        const { data } = await listTransfers({
            ...options,
            ...params,
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listTransfersInfiniteQueryKey(options)
});

export const getTransferQueryKey = (options: Options<GetTransferData>) => createQueryKey('getTransfer', options, false, ['transfers']);

/**
 * Get Transfer
 */
export const getTransferOptions = (options: Options<GetTransferData>) => queryOptions<GetTransferResponse, AxiosError<GetTransferError>, GetTransferResponse, ReturnType<typeof getTransferQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getTransfer({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getTransferQueryKey(options)
});
