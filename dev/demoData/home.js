export async function generateHomeRecords(deps, site) {}
