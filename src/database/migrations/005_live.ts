export const CREATE_LIVE = 'SELECT 1;';
