import { AuditLogScreen } from '../screens/audit/AuditLogScreen';
import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen';
import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AppearanceScreen } from '../screens/business/AppearanceScreen';
import { BranchesScreen } from '../screens/business/BranchesScreen';
import { BusinessSettingsScreen } from '../screens/business/BusinessSettingsScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { EditProductScreen } from '../screens/catalogue/EditProductScreen';
import { NewProductScreen } from '../screens/catalogue/NewProductScreen';
import { TaxRatesScreen } from '../screens/catalogue/TaxRatesScreen';
import { AgingReportScreen } from '../screens/customers/AgingReportScreen';
import { CorrectOpeningBalanceScreen } from '../screens/customers/CorrectOpeningBalanceScreen';
import { CorrectRepaymentScreen } from '../screens/customers/CorrectRepaymentScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { LedgerEntryScreen } from '../screens/customers/LedgerEntryScreen';
import { RepaymentReceiptScreen } from '../screens/customers/RepaymentReceiptScreen';
import { RepaymentScreen } from '../screens/customers/RepaymentScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PrinterSettingsScreen } from '../screens/printing/PrinterSettingsScreen';
import { ReceiptSettingsScreen } from '../screens/printing/ReceiptSettingsScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { CorrectReceiptScreen } from '../screens/purchasing/CorrectReceiptScreen';
import { EditOrderScreen } from '../screens/purchasing/EditOrderScreen';
import { GoodsReceiptScreen } from '../screens/purchasing/GoodsReceiptScreen';
import { NewOrderScreen } from '../screens/purchasing/NewOrderScreen';
import { PurchaseOrderScreen } from '../screens/purchasing/PurchaseOrderScreen';
import { PurchasesScreen } from '../screens/purchasing/PurchasesScreen';
import { ReceiveGoodsScreen } from '../screens/purchasing/ReceiveGoodsScreen';
import { ReceiveOrderScreen } from '../screens/purchasing/ReceiveOrderScreen';
import { SupplierDetailScreen } from '../screens/purchasing/SupplierDetailScreen';
import { SupplierEntryScreen } from '../screens/purchasing/SupplierEntryScreen';
import { ExceptionsScreen } from '../screens/reports/ExceptionsScreen';
import { ExpenseReportScreen } from '../screens/reports/ExpenseReportScreen';
import { PaymentReportScreen } from '../screens/reports/PaymentReportScreen';
import { ProfitReportScreen } from '../screens/reports/ProfitReportScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SlowRollsScreen } from '../screens/reports/SlowRollsScreen';
import { StaffReportScreen } from '../screens/reports/StaffReportScreen';
import { StockValueScreen } from '../screens/reports/StockValueScreen';
import { TaxReportScreen } from '../screens/reports/TaxReportScreen';
import { TopItemsScreen } from '../screens/reports/TopItemsScreen';
import { WriteOffsScreen } from '../screens/reports/WriteOffsScreen';
import { ReturnScreen } from '../screens/returns/ReturnScreen';
import { ReversalScreen } from '../screens/returns/ReversalScreen';
import { VoidSlipScreen } from '../screens/returns/VoidSlipScreen';
import { PaidScreen } from '../screens/sales/PaidScreen';
import { PaymentScreen } from '../screens/sales/PaymentScreen';
import { QueueScreen } from '../screens/sales/QueueScreen';
import { SlipBuilderScreen } from '../screens/sales/SlipBuilderScreen';
import { SlipDetailScreen } from '../screens/sales/SlipDetailScreen';
import { SlipSentScreen } from '../screens/sales/SlipSentScreen';
import { SlipsScreen } from '../screens/sales/SlipsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CashMovementScreen } from '../screens/shifts/CashMovementScreen';
import { ReconciliationScreen } from '../screens/shifts/ReconciliationScreen';
import { ShiftDetailScreen } from '../screens/shifts/ShiftDetailScreen';
import { ShiftsScreen } from '../screens/shifts/ShiftsScreen';
import { AccountScreen } from '../screens/staff/AccountScreen';
import { EditMemberScreen } from '../screens/staff/EditMemberScreen';
import { InviteCodeScreen } from '../screens/staff/InviteCodeScreen';
import { InviteStaffScreen } from '../screens/staff/InviteStaffScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { RollDetailScreen } from '../screens/stock/RollDetailScreen';
import { StockItemScreen } from '../screens/stock/StockItemScreen';
import { StockScreen } from '../screens/stock/StockScreen';
import { StocktakeDetailScreen } from '../screens/stocktakes/StocktakeDetailScreen';
import { StocktakesScreen } from '../screens/stocktakes/StocktakesScreen';
import { EditTransferScreen } from '../screens/transfers/EditTransferScreen';
import { NewTransferScreen } from '../screens/transfers/NewTransferScreen';
import { ReceiveTransferScreen } from '../screens/transfers/ReceiveTransferScreen';
import { TransferDetailScreen } from '../screens/transfers/TransferDetailScreen';
import { TransfersScreen } from '../screens/transfers/TransfersScreen';

// The first screen of each group is the one that it opens with.
export const signedInScreens = {
  Home: HomeScreen,
  Account: AccountScreen,
  AgingReport: AgingReportScreen,
  Appearance: AppearanceScreen,
  AuditLog: AuditLogScreen,
  Branches: BranchesScreen,
  BusinessSettings: BusinessSettingsScreen,
  CashMovement: CashMovementScreen,
  Catalogue: CatalogueScreen,
  CorrectOpeningBalance: CorrectOpeningBalanceScreen,
  CorrectReceipt: CorrectReceiptScreen,
  CorrectRepayment: CorrectRepaymentScreen,
  CustomerDetail: CustomerDetailScreen,
  Customers: CustomersScreen,
  EditMember: EditMemberScreen,
  EditOrder: EditOrderScreen,
  EditProduct: EditProductScreen,
  EditTransfer: EditTransferScreen,
  Exceptions: ExceptionsScreen,
  ExpenseReport: ExpenseReportScreen,
  Expenses: ExpensesScreen,
  GoodsReceipt: GoodsReceiptScreen,
  Import: ImportScreen,
  InviteCode: InviteCodeScreen,
  InviteStaff: InviteStaffScreen,
  Labels: LabelsScreen,
  LedgerEntry: LedgerEntryScreen,
  NewOrder: NewOrderScreen,
  NewProduct: NewProductScreen,
  NewTransfer: NewTransferScreen,
  Notifications: NotificationsScreen,
  Paid: PaidScreen,
  Payment: PaymentScreen,
  PaymentReport: PaymentReportScreen,
  PrinterSettings: PrinterSettingsScreen,
  Privacy: PrivacyScreen,
  ProfitReport: ProfitReportScreen,
  PurchaseOrder: PurchaseOrderScreen,
  Purchases: PurchasesScreen,
  Queue: QueueScreen,
  ReceiptSettings: ReceiptSettingsScreen,
  ReceiveGoods: ReceiveGoodsScreen,
  ReceiveOrder: ReceiveOrderScreen,
  ReceiveTransfer: ReceiveTransferScreen,
  Reconciliation: ReconciliationScreen,
  Repayment: RepaymentScreen,
  RepaymentReceipt: RepaymentReceiptScreen,
  Reports: ReportsScreen,
  Return: ReturnScreen,
  Reversal: ReversalScreen,
  RollDetail: RollDetailScreen,
  Settings: SettingsScreen,
  ShiftDetail: ShiftDetailScreen,
  Shifts: ShiftsScreen,
  SlipBuilder: SlipBuilderScreen,
  SlipDetail: SlipDetailScreen,
  SlipSent: SlipSentScreen,
  Slips: SlipsScreen,
  SlowRolls: SlowRollsScreen,
  Staff: StaffScreen,
  StaffReport: StaffReportScreen,
  Stock: StockScreen,
  StockItem: StockItemScreen,
  StockValue: StockValueScreen,
  StocktakeDetail: StocktakeDetailScreen,
  Stocktakes: StocktakesScreen,
  SupplierDetail: SupplierDetailScreen,
  SupplierEntry: SupplierEntryScreen,
  TaxRates: TaxRatesScreen,
  TaxReport: TaxReportScreen,
  TopItems: TopItemsScreen,
  TransferDetail: TransferDetailScreen,
  Transfers: TransfersScreen,
  VoidSlip: VoidSlipScreen,
  WriteOffs: WriteOffsScreen,
};

export const signedOutScreens = {
  SignIn: SignInScreen,
  AcceptInvite: AcceptInviteScreen,
  CreateBusiness: CreateBusinessScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
