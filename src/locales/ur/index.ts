import approval from './approval.json';
import audit from './audit.json';
import auth from './auth.json';
import business from './business.json';
import catalogue from './catalogue.json';
import common from './common.json';
import corrections from './corrections.json';
import customers from './customers.json';
import device from './device.json';
import expenses from './expenses.json';
import home from './home.json';
import imports from './imports.json';
import labels from './labels.json';
import notifications from './notifications.json';
import printing from './printing.json';
import privacy from './privacy.json';
import purchasing from './purchasing.json';
import reports from './reports.json';
import returns from './returns.json';
import sales from './sales.json';
import scanner from './scanner.json';
import settings from './settings.json';
import shifts from './shifts.json';
import staff from './staff.json';
import states from './states.json';
import stock from './stock.json';
import stocktakes from './stocktakes.json';
import suppliers from './suppliers.json';
import transfers from './transfers.json';
import validation from './validation.json';
import catalogueErrors from './errors/catalogue.json';
import customersErrors from './errors/customers.json';
import generalErrors from './errors/general.json';
import importsErrors from './errors/imports.json';
import printingErrors from './errors/printing.json';
import purchasingErrors from './errors/purchasing.json';
import returnsErrors from './errors/returns.json';
import salesErrors from './errors/sales.json';
import shiftsErrors from './errors/shifts.json';
import staffErrors from './errors/staff.json';
import stockErrors from './errors/stock.json';

export const ur = {
  approval,
  audit,
  auth,
  business,
  catalogue,
  common,
  corrections,
  customers,
  device,
  expenses,
  home,
  imports,
  labels,
  notifications,
  printing,
  privacy,
  purchasing,
  reports,
  returns,
  sales,
  scanner,
  settings,
  shifts,
  staff,
  states,
  stock,
  stocktakes,
  suppliers,
  transfers,
  validation,
  errors: {
    ...catalogueErrors,
    ...customersErrors,
    ...generalErrors,
    ...importsErrors,
    ...printingErrors,
    ...purchasingErrors,
    ...returnsErrors,
    ...salesErrors,
    ...shiftsErrors,
    ...staffErrors,
    ...stockErrors,
  },
};
