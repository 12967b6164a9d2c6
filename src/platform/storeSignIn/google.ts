import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { SignInOptions } from '@/core/features/auth/storeSignIn';
import type { AskForToken } from './types';

const RETURN_PATH = 'oauthredirect';

// In a browser Google sends its pop-up back to the app, and this hands the answer to the page that opened it.
// It reads localStorage, which a browser may block, so no other page calls it.
if (Platform.OS === 'web' && location.pathname === `/${RETURN_PATH}`) maybeCompleteAuthSession();

/** Null when this platform has no client id. */
export function googleSignIn({ clientIds, ...endpoints }: SignInOptions['google']): AskForToken | null {
  const { ios, android, web } = clientIds;
  const clientId = Platform.select({ ios, android, default: web });
  if (!clientId) return null;

  return async (nonce) => {
    // Google gives a web page the token itself, and an installed app a code to trade for it.
    const isWeb = Platform.OS === 'web';
    const { expoConfig } = Constants;
    const appId = Platform.OS === 'ios' ? expoConfig?.ios?.bundleIdentifier : expoConfig?.android?.package;
    const redirectUri = isWeb ? makeRedirectUri({ path: RETURN_PATH }) : `${appId}:/${RETURN_PATH}`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
      responseType: isWeb ? ResponseType.IdToken : ResponseType.Code,
      usePKCE: !isWeb,
      extraParams: { nonce },
    });

    const result = await request.promptAsync(endpoints);
    if (!('params' in result) || result.params.error === 'access_denied') return null;
    if (result.error) throw result.error;

    const { code = '', id_token: givenToken } = result.params;
    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const token = isWeb
      ? givenToken
      : (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, endpoints)).idToken;
    if (!token) throw new Error('Google sent no identity token.');
    return { identityToken: token };
  };
}
