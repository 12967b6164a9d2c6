import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

const WIDGETS = dirname(require.resolve('expo-widgets/package.json'));
const EXPO_UI = dirname(require.resolve('@expo/ui/package.json'));

const namesIn = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

/** The views and modifiers that the libraries' Swift can draw. Anything else is blank on a phone. */
export const NATIVE_VIEWS = namesIn(
  readFileSync(join(WIDGETS, 'ios/Widgets/DynamicView.swift'), 'utf8'),
  /case "(.+)":/g,
);
export const NATIVE_MODIFIERS = [join(EXPO_UI, 'ios/Modifiers'), join(WIDGETS, 'ios/Widgets')].flatMap(
  (folder) =>
    readdirSync(folder).flatMap((file) =>
      namesIn(readFileSync(join(folder, file), 'utf8'), /register\("(\w+)"/g),
    ),
);

/** The extension's runtime, built as the library's `build-bundle.mjs` builds it, but outside node_modules. */
function bundleRuntime() {
  const folder = mkdtempSync(join(tmpdir(), 'teen-budget-extension-'));
  const output = join(folder, 'ExpoWidgets.bundle');
  const args = [
    ...[
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--skip-server',
    ],
    ...['--entry-file', join(WIDGETS, 'bundle/index.ts'), '--bundle-output', output],
  ];
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OVERRIDE_METRO_CONFIG: join(WIDGETS, 'metro.config.js'),
  };
  try {
    execFileSync(process.execPath, args, { env, stdio: 'pipe' });
    return readFileSync(output, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Runs layouts as the extension does: all in one context, which has nothing of the app's. */
export function iosExtension() {
  const context = createContext({});
  runInContext(bundleRuntime(), context);
  const layouts = new Map();
  return (layout, props, environment) => {
    if (!layouts.has(layout)) layouts.set(layout, runInContext(`(${layout})`, context));
    context.__expoWidgetLayout = layouts.get(layout);
    return context.__expoWidgetRender(props, environment);
  };
}

/** A tree's nodes in order. An array inside the children, which Swift would drop, comes out with no type. */
export function nodesOf(node) {
  return [node, ...[node.props?.children ?? []].flat().filter(Boolean).flatMap(nodesOf)];
}

export const modifiersOf = (node, type?) =>
  (node.props.modifiers ?? []).filter(({ $type }) => !type || $type === type);
