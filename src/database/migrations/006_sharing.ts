export const CREATE_SHARING = 'SELECT 1;';
