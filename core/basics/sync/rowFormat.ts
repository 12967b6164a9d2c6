/** Raise it in a release that changes a synced table, and list each new field in `ADDED_FIELDS`. */
export const ROW_FORMAT = 3;
