export const CREATE_FIRMWARE = 'SELECT 1;';
