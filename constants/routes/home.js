// Records of a completed house. The comment after a name lists its params.

export const HOME_ROUTES = {
  comingUp: 'ComingUp', // houseId
  maintenanceList: 'MaintenanceList', // houseId
  maintenanceForm: 'MaintenanceForm', // houseId, and recordId?, applianceId? or predecessorId? (whose next service it is)
  amcForm: 'AmcForm', // houseId, and recordId?, applianceId? or predecessorId? (the AMC to renew)
  applianceList: 'ApplianceList', // houseId
  applianceDetail: 'ApplianceDetail', // houseId, applianceId
  applianceForm: 'ApplianceForm', // houseId, recordId?
  utilityBillList: 'UtilityBillList', // houseId
  utilityBillForm: 'UtilityBillForm', // houseId, and recordId? or connectionId? with expectedDate?
  connectionDetail: 'ConnectionDetail', // houseId, connectionId
  connectionForm: 'ConnectionForm', // houseId, recordId?
  warrantyTimeline: 'WarrantyTimeline', // houseId?
  warrantyForm: 'WarrantyForm', // houseId, recordId?, initialValues?
  parkingList: 'ParkingList', // houseId
  parkingForm: 'ParkingForm', // houseId, recordId?
  constructionRecord: 'ConstructionRecord', // houseId
};
