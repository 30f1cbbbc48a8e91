export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Null when there are none, or when they can't be decrypted. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  onReconnect(listener: () => void): () => void;
}
