/** Where a bank's page sends a phone when it is done. */
export const APP_RETURN_URL = 'teenbudget://bank';
