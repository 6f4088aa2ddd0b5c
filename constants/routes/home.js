// Records of a completed house. The comment after a name lists its params.

export const HOME_ROUTES = {
  maintenanceList: 'MaintenanceList', // houseId
  applianceList: 'ApplianceList', // houseId
  utilityBillList: 'UtilityBillList', // houseId
  warrantyTimeline: 'WarrantyTimeline', // houseId?
  parkingList: 'ParkingList', // houseId
  constructionRecord: 'ConstructionRecord', // houseId
};
