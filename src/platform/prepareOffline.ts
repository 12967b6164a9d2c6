/** A phone has the whole app installed already. */
export function prepareOffline(): void {}
