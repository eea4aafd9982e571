// Browser tests read and write these localStorage keys.
export const API_URL_KEY = 'dev/api-url';
export const TOKEN_KEY = 'dev/session-token';
export const REMINDER_KEY = 'dev/reminder';
export const REMINDER_PERMISSION_KEY = 'dev/reminder-permission';
