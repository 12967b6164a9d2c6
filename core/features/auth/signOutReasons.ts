/** The `reason` of a 401 for a token whose account was deleted. The device then erases all that it holds of it. */
export const ACCOUNT_DELETED = 'account_deleted';

/** For a token that nobody ended, as when a restored backup lacks it. The device keeps its sent log for the next sign-in. */
export const TOKEN_UNKNOWN = 'token_unknown';

export const SIGN_OUT_REASONS = [ACCOUNT_DELETED, TOKEN_UNKNOWN] as const;
