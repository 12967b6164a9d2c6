import type { OpeningLink } from './openingLink.types';

export const openingLink: OpeningLink = {
  read: () => location.href,
  forget: () => history.replaceState(null, '', '/'),
};
