import './early.web';
import '@expo/metro-runtime';
// In this order, because each sets the loader behind `import()`.
import 'expo';
import '@/src/platform/prepareOffline';
import { ExpoRoot } from 'expo-router';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import type { ComponentType, ReactElement } from 'react';
import { Loading } from '@/components/ui/EmptyState';
import { later } from '@/components/ui/later';
import { restoreSession } from '@/src/store/session';

// Before the router starts, so that its first drawing is Home.
void restoreSession();

// Home's routes are in the first script. Every other screen is in the second, which loads once Home is drawn.
const homeRoutes = require.context('./app', true, /^\.\/(_layout|\(tabs\)\/(_layout|index))\.tsx$/);
const allRoutes = require.context('./app', true, /\.tsx$/, 'lazy');

const routes = new Map(
  allRoutes.keys().map((file) => {
    const screen = later(() => allRoutes<Promise<{ default: ComponentType }>>(file), <Loading />);
    return [file, homeRoutes.keys().includes(file) ? () => homeRoutes(file) : () => ({ default: screen })];
  }),
);

const context = Object.assign((file: string) => routes.get(file)?.(), {
  keys: allRoutes.keys,
}) as typeof allRoutes;

renderRootComponent(function App(): ReactElement {
  return <ExpoRoot context={context} />;
});
