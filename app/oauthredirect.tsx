import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** Android opens Google's return address as a link as well, which would otherwise be a missing page. */
export default function OAuthRedirect(): ReactElement {
  return <Redirect href="/" />;
}
