import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';

// Android's Credential Manager. The token's audience is the server's web client id.
export const googleSignIn = {
  // Null if the owner backs out.
  async idToken({ clientId, nonce }) {
    GoogleOneTapSignIn.configure({ webClientId: clientId, nonce });
    await GoogleOneTapSignIn.checkPlayServices();
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (isCancelledResponse(response)) return null;
    if (!response.data) throw new Error('This phone offered no Google account.');
    return response.data.idToken;
  },
};
