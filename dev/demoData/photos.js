export async function generatePhotos(deps, site) {}
