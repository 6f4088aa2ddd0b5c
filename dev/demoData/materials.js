export async function generateMaterials(deps, site) {}
