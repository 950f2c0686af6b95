export const hubs = {};
