// Materials, stock moves and deliveries. The comment after a name lists its params.

export const MATERIAL_ROUTES = {
  materialList: 'MaterialList', // houseId
  deliveryForm: 'DeliveryForm', // houseId, materialId?
};
