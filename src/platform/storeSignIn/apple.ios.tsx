import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { radius } from '@/src/theme/scales';
import type { AppleSignIn } from './types';

export const apple: AppleSignIn | null = {
  ask: (nonce) =>
    signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] }).then(
      ({ identityToken, authorizationCode }) =>
        identityToken ? { identityToken, authorizationCode: authorizationCode ?? undefined } : null,
      (error: { code?: string }) => {
        if (error.code === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      },
    ),

  Button: ({ onDarkPage, onPress }) => (
    <AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={onDarkPage ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius.card}
      style={styles.button}
      onPress={onPress}
    />
  ),
};

const styles = StyleSheet.create({ button: { height: 54 } });
