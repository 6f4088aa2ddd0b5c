// Materials, stock moves and deliveries.

export const MATERIAL_SCHEMA = '';
