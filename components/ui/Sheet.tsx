import { lazy, type ReactElement, Suspense } from 'react';
import type { SheetProps } from './SheetPanel';

// Gestures and animation are the app's heaviest libraries, and Home opens without them.
const SheetPanel = lazy(() => import('./SheetPanel'));

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Suspense>
      <SheetPanel {...props} />
    </Suspense>
  );
}
