export async function generateDiary(deps, site) {}
