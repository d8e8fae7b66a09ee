import type { Unsubscribe } from '@call-link/core/call/transport.ts';

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  body: string;
  getHeader(name: string): string | null;
}

/** On a phone, the client that pins the link server's certificate. */
export interface HttpClient {
  /** Resolves for every HTTP status. Rejects on a network error, a pin mismatch or the timeout. */
  post(request: HttpRequest): Promise<HttpResponse>;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Also fires when the phone stays online and changes network, as from Wi-Fi to cellular. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
