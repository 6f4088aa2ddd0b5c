// Records of a completed house.

export const HOME_SCHEMA = '';
