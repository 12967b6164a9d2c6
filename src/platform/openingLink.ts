import { clearInitialURL, getLinkingURL } from 'expo-linking';
import type { OpeningLink } from './openingLink.types';

export const openingLink: OpeningLink = { read: getLinkingURL, forget: clearInitialURL };
