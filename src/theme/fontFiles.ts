import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './scales';

export const fontFiles = {
  ...Ionicons.font,
  [fonts.regular]: require('../../assets/fonts/Inter_400Regular.ttf'),
  [fonts.semibold]: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter_700Bold.ttf'),
};
