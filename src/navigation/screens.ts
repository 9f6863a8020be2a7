import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { EditProductScreen } from '../screens/catalogue/EditProductScreen';
import { NewProductScreen } from '../screens/catalogue/NewProductScreen';
import { TaxRatesScreen } from '../screens/catalogue/TaxRatesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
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
import { RollDetailScreen } from '../screens/stock/RollDetailScreen';
import { StockItemScreen } from '../screens/stock/StockItemScreen';
import { StockScreen } from '../screens/stock/StockScreen';

// The first screen of each group is the one that it opens with.
export const signedInScreens = {
  Home: HomeScreen,
  Catalogue: CatalogueScreen,
  EditProduct: EditProductScreen,
  Labels: LabelsScreen,
  NewProduct: NewProductScreen,
  Notifications: NotificationsScreen,
  Paid: PaidScreen,
  Payment: PaymentScreen,
  Privacy: PrivacyScreen,
  Queue: QueueScreen,
  Return: ReturnScreen,
  Reversal: ReversalScreen,
  RollDetail: RollDetailScreen,
  Settings: SettingsScreen,
  SlipBuilder: SlipBuilderScreen,
  SlipDetail: SlipDetailScreen,
  SlipSent: SlipSentScreen,
  Slips: SlipsScreen,
  Stock: StockScreen,
  StockItem: StockItemScreen,
  TaxRates: TaxRatesScreen,
  VoidSlip: VoidSlipScreen,
};

export const signedOutScreens = {
  SignIn: SignInScreen,
  CreateBusiness: CreateBusinessScreen,
};
