export async function generateEstimates(deps, site) {}
