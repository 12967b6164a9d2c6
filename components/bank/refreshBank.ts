export async function refreshBank(): Promise<void> {}
