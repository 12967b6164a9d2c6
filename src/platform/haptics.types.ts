export type Haptics = Record<'tick' | 'thump' | 'success', () => Promise<void>>;
