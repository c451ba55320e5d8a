export const CREATE_LOGGER = 'SELECT 1;';
