export interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export interface Env {
  apiUrl: string;
  google: GoogleClientIds;
}

/** Checks the values that the native build took from `.env`. */
export function readEnv(values: Record<string, string | undefined>): Env {
  const apiUrl = values.API_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      'API_URL is not a web address. Copy .env.example to .env, then build the app again.',
    );
  }
  return {
    apiUrl,
    google: {
      webClientId: values.GOOGLE_WEB_CLIENT_ID || undefined,
      iosClientId: values.GOOGLE_IOS_CLIENT_ID || undefined,
    },
  };
}
