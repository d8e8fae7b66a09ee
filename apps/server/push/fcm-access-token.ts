/** OAuth access tokens for FCM. Google's library caches each one, and renews it before it expires. */
import http from 'node:http';
import https from 'node:https';
import { JWT } from 'google-auth-library';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  /** The RSA private key, in PEM. */
  privateKey: string;
}

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Discards `accessToken`, unless it has already been replaced. */
  invalidateAccessToken(accessToken: string): void;
}

interface AccessTokenOptions {
  serviceAccount: ServiceAccount;
  tokenUrl: string;
  timeoutMs: number;
}

/** Unlike `GoogleAuth`, `JWT` looks for no other credentials and probes no metadata server. */
function createAuthClient({ serviceAccount, tokenUrl, timeoutMs }: AccessTokenOptions): JWT {
  const url = new URL(tokenUrl);
  const authClient = new JWT({
    email: serviceAccount.clientEmail,
    key: serviceAccount.privateKey,
    scopes: MESSAGING_SCOPE,
    transporterOptions: {
      timeout: timeoutMs,
      // Without an agent the library follows HTTPS_PROXY, which the pushes themselves do not.
      agent: url.protocol === 'https:' ? https.globalAgent : http.globalAgent,
    },
  });
  // The library has no option for the token endpoint, and this client sends no other request.
  authClient.transporter.interceptors.request.add({
    resolved: (request) => Promise.resolve({ ...request, url }),
  });
  return authClient;
}

export function createAccessTokenSource(options: AccessTokenOptions): AccessTokenSource {
  let authClient = createAuthClient(options);
  return {
    getAccessToken: async () => {
      const { token } = await authClient.getAccessToken();
      if (!token) throw new Error('The OAuth response has no access_token');
      return token;
    },
    invalidateAccessToken: (accessToken) => {
      if (authClient.credentials.access_token !== accessToken) return;
      authClient = createAuthClient(options);
    },
  };
}
