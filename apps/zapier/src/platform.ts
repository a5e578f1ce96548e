// What this app needs of Zapier's runtime. Installing Zapier's own package accepts its platform
// agreement, so only the operator who publishes the app does that.

/** The release of `zapier-platform-core` to publish with. */
export const PLATFORM_VERSION = '19.2.0';

export interface ApiRequest {
  method?: 'POST' | 'DELETE';
  body?: object;
  params?: Record<string, unknown>;
}

export interface Zapier {
  request(
    options: ApiRequest & {
      url: string;
      headers: Record<string, string>;
      skipThrowForStatus: boolean;
    },
  ): Promise<{ status: number; data: unknown }>;
  errors: { Error: new (message: string, code: string | undefined, status: number) => Error };
}

export interface Bundle {
  authData: { serverUrl: string; apiKey: string };
  inputData: Record<string, unknown>;
  targetUrl?: string;
  subscribeData?: { id: string };
  cleanedRequest?: unknown;
}
