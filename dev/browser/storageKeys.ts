// Browser tests write these localStorage keys before the app starts.
export const API_URL_KEY = 'dev/api-url';
export const TOKEN_KEY = 'dev/session-token';
