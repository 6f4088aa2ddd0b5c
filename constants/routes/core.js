// Tabs, houses and settings. The comment after a name lists its params.

export const CORE_ROUTES = {
  tabs: 'Tabs',
  buildingTab: 'BuildingTab',
  homeTab: 'HomeTab',
  settings: 'Settings',
  about: 'About',
  buildingList: 'BuildingList',
  homeList: 'HomeList',
  houseDashboard: 'HouseDashboard', // houseId
  homeDashboard: 'HomeDashboard', // houseId
  houseForm: 'HouseForm', // houseId to edit, or initialValues
  handover: 'Handover', // houseId
};
