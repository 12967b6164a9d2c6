import { registerRootComponent } from 'expo';
// Android draws its widget with no screen open, so the handler is registered here and not by a screen.
import '@/src/platform/widgets';
import { backgroundTask } from '@/src/platform/backgroundTask';
import RootLayout from './app/_layout';

backgroundTask.define(async () => (await import('@/src/background/catchUp')).catchUp());
registerRootComponent(RootLayout);
