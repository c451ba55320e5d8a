export const CREATE_SESSIONS = 'SELECT 1;';
