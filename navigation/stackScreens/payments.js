import { ROUTES } from '../../constants/routes';

export const PAYMENT_SCREENS = {
  [ROUTES.contactList]: () => require('../../screens/contacts/ContactListScreen').default,
  [ROUTES.contactDetail]: () => require('../../screens/contacts/ContactDetailScreen').default,
  [ROUTES.contactForm]: () => require('../../screens/contacts/ContactFormScreen').default,
  [ROUTES.scheduleList]: () => require('../../features/payments/screens/ScheduleListScreen').default,
  [ROUTES.scheduleDetail]: () => require('../../features/payments/screens/ScheduleDetailScreen').default,
  [ROUTES.contractForm]: () => require('../../features/payments/screens/ContractFormScreen').default,
  [ROUTES.installmentForm]: () => require('../../features/payments/screens/InstallmentFormScreen').default,
  [ROUTES.purchaseForm]: () => require('../../screens/expenseForm/PurchaseFormScreen').default,
  [ROUTES.adjustmentForm]: () => require('../../features/payments/screens/AdjustmentFormScreen').default,
  [ROUTES.paymentForm]: () => require('../../features/payments/screens/PaymentFormScreen').default,
  [ROUTES.dueList]: () => require('../../features/payments/screens/DueListScreen').default,
  [ROUTES.expenseLinking]: () => require('../../features/payments/screens/ExpenseLinkingScreen').default,
};
