export async function generateDocuments(deps, site) {}
