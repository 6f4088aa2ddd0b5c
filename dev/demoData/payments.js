export async function generatePayments(deps, site) {}
