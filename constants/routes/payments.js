// Contacts and payments. The comment after a name lists its params.

export const PAYMENT_ROUTES = {
  contactList: 'ContactList', // houseId
  contactDetail: 'ContactDetail', // houseId, contactId
  contactForm: 'ContactForm', // houseId, contactId?
  scheduleList: 'ScheduleList', // houseId
  scheduleDetail: 'ScheduleDetail', // houseId, scheduleId
};
