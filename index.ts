import { registerRootComponent } from 'expo';
// Android draws its widget with no screen open, so the handler is registered here and not by a screen.
import '@/src/platform/widgets';
import RootLayout from './app/_layout';

registerRootComponent(RootLayout);
