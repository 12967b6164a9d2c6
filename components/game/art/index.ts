// Everything that needs Reanimated or SVG. Home reaches it through `useArt` only.
export { AnimatedCircularProgress as Ring } from 'react-native-circular-progress';
export { Scene } from '../scenes/Scene';
export { Medal } from './Medal';
export { Bounce } from './Motion';
