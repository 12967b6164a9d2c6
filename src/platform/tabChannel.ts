import type { TabChannel } from './tabChannel.types';

/** A phone runs one copy of the app, so there is no one to tell. */
export function tabChannel<Message>(_name: string): TabChannel<Message> {
  return { tell: () => undefined, listen: () => () => undefined };
}
