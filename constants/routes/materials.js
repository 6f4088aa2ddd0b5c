// Materials, stock moves and deliveries. The comment after a name lists its params.

export const MATERIAL_ROUTES = {
  materialList: 'MaterialList', // houseId
  materialDetail: 'MaterialDetail', // houseId, materialId
  materialForm: 'MaterialForm', // houseId, recordId?
  stockMoveForm: 'StockMoveForm', // houseId, kind (Use, Count or Opening), and recordId to edit or materialId?
  deliveryForm: 'DeliveryForm', // houseId, and moveId to edit or materialId?
};
