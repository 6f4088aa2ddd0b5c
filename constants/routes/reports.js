// Reports. The comment after a name lists its params.

export const REPORT_ROUTES = {
  reports: 'Reports', // houseId, report?, contactId?, dateRange?
};
