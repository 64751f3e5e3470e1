import { useState } from 'react';
import { Linking } from 'react-native';

function createLinking() {
  let isLaunchUrlHandled = false;
  return {
    prefixes: ['dostika://'],
    config: { initialRouteName: 'SignIn', screens: { InvitationCode: 'invitation/:code' } },
    // Route parameters hold secrets, so no route is ever turned into a URL.
    getPathFromState: () => '/',
    // The navigator is created again after sign-out, when the link that launched the app is long used.
    getInitialURL() {
      const launchUrl = isLaunchUrlHandled ? null : Linking.getInitialURL();
      isLaunchUrlHandled = true;
      return launchUrl;
    },
  };
}

/** Returns React Navigation's `linking` for invitation links. */
export function useSignedOutLinking() {
  return useState(createLinking)[0];
}
