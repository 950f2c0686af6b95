export const SESSION_STORAGE_KEY = 'kastl.session';
