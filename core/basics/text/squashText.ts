import { foldText } from './cleanText';

/** Folded, and without spaces or marks: what "Best Buy", "bestbuy" and "BEST-BUY" share. */
export const squashText = (typed: string): string => foldText(typed).replace(/[ -/:-@[-`{-~]/g, '');
