/** A phone keeps screen readers inside the top layer by itself. */
export const useIsCovered = (_id: string): boolean => false;
