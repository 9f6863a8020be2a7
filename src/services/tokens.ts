import { hasErrorCode } from './apiErrors';
import type { SecureStorage } from './devices/storage';
import { logOut, refreshTokens, type TokenPair } from './generated';

const REFRESH_TOKEN_KEY = 'refreshToken';

/** Keeps the access token in memory and the refresh token in the keychain. */
export class TokenManager {
  private accessToken: string | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly onSessionExpired: () => void,
  ) {}

  async saveTokens(tokens: TokenPair): Promise<void> {
    await this.secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
    this.accessToken = tokens.accessToken;
  }

  /** Returns the access token, refreshing first if there is none. Callers share one refresh. */
  async getAccessToken(): Promise<string> {
    if (this.accessToken) return this.accessToken;
    this.pendingRefresh ??= this.refreshAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Drops `rejectedToken`, unless a concurrent call has replaced it already. */
  discardAccessToken(rejectedToken: string): void {
    if (this.accessToken === rejectedToken) this.accessToken = null;
  }

  async revokeTokens(): Promise<void> {
    const refreshToken = await this.secureStorage.getItem(REFRESH_TOKEN_KEY);
    await this.secureStorage.removeItem(REFRESH_TOKEN_KEY);
    this.accessToken = null;
    // Signing out must work offline. The token is then gone from the phone, and expires by itself.
    if (refreshToken) logOut({ body: { refreshToken } }).catch(() => undefined);
  }

  private async refreshAccessToken(): Promise<string> {
    const refreshToken = await this.secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (!refreshToken) {
      this.onSessionExpired();
      throw new Error('The keychain holds no refresh token');
    }
    try {
      const { data: tokens } = await refreshTokens({ body: { refreshToken } });
      if (!(await this.isTokenStored(refreshToken))) {
        throw new Error('The member signed out during the refresh');
      }
      await this.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'not_authenticated') && (await this.isTokenStored(refreshToken))) {
        this.onSessionExpired();
      }
      throw error;
    }
  }

  private async isTokenStored(refreshToken: string): Promise<boolean> {
    return (await this.secureStorage.getItem(REFRESH_TOKEN_KEY)) === refreshToken;
  }
}
