export const googleSignIn = {
  // Null if the owner backs out.
  async idToken({ clientId, authorizeUrl, nonce }) {
    const { AuthRequest, Prompt, ResponseType } = await import('expo-auth-session');
    const request = new AuthRequest({
      clientId,
      redirectUri: location.origin,
      responseType: ResponseType.IdToken,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
      usePKCE: false,
      extraParams: { nonce },
    });
    const result = await request.promptAsync({ authorizationEndpoint: authorizeUrl });
    if (result.type === 'success') return result.params.id_token;
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    return null;
  },
};
