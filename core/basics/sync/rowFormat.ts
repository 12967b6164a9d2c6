/** Raise it when the rows that devices have cached no longer fit the records. They are then pulled again. */
export const ROW_FORMAT = 1;
