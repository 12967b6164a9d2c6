import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { Links } from '@/src/navigation/links';
import { navigationRef } from '@/src/navigation/router';
import { openingLink } from '@/src/platform/openingLink';
import { useIsLoaded, useSession } from '@/src/store/session';
import { useColors, useScheme } from '@/src/theme/theme';

interface NavigationProps {
  links: Links;
  children: ReactNode;
}

/** Whoever comes next starts on Home. A session that merely ran out keeps its link for the sign-in. */
function forgetLink(): void {
  if (useSession.getState().ending !== 'expired') openingLink.forget();
}

export function Navigation({ links, children }: NavigationProps): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const isShown = useIsLoaded();
  useEffect(() => (isShown ? forgetLink : undefined), [isShown]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={{ prefixes: ['teenbudget://'], ...links, getInitialURL: openingLink.read }}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
    >
      {children}
    </NavigationContainer>
  );
}
