/** The `reason` of a 401 for a token whose account was deleted. The device then erases all that it holds of it. */
export const ACCOUNT_DELETED = 'account_deleted';
