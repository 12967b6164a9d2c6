/** `copied` means that there was no share sheet, and the text is on the clipboard instead. */
export type ShareText = (message: string) => Promise<'shared' | 'copied' | 'dismissed'>;
