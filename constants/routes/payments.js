// Contacts and payments. The comment after a name lists its params.

export const PAYMENT_ROUTES = {
  contactList: 'ContactList', // houseId
  contactDetail: 'ContactDetail', // houseId, contactId
  contactForm: 'ContactForm', // houseId, contactId?
  scheduleList: 'ScheduleList', // houseId
  scheduleDetail: 'ScheduleDetail', // houseId, scheduleId
  contractForm: 'ContractForm', // houseId, and scheduleId to edit or contactId to start with
  installmentForm: 'InstallmentForm', // houseId, scheduleId, installmentId?
  purchaseForm: 'PurchaseForm', // houseId, and purchaseId to edit or contactId to start with
  adjustmentForm: 'AdjustmentForm', // houseId, scheduleId, and adjustmentId to edit or isDeduction to start with
  paymentForm: 'PaymentForm', // houseId, scheduleId, installmentId?
  dueList: 'DueList', // houseId
  expenseLinking: 'ExpenseLinking', // houseId, contactId, scheduleId?
};
