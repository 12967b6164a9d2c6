import '@/src/platform/noEval';
import { registerRootComponent } from 'expo';
// The system runs these two with no screen open, so they are registered here and not by a screen.
import '@/src/platform/backgroundTask';
import '@/src/platform/widgets';
import RootLayout from './app/_layout';

registerRootComponent(RootLayout);
