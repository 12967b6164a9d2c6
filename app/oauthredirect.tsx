import { router, useFocusEffect } from 'expo-router';

const goHome = (): void => router.dismissTo('/');

/** Android opens Google's return address as a link as well, which would otherwise be a missing page. */
export default function OAuthRedirect(): null {
  useFocusEffect(goHome);
  return null;
}
