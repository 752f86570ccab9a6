import type { Session } from '../api/generated';
import type { KeyValueStorage } from '../services/types';

export interface Credentials extends Session {
  email: string;
  /** When the token was received, in epoch milliseconds of the phone's clock. */
  receivedAt: number;
}

interface StoredCredentials {
  current: Credentials | null;
  /** The last session that signed out. It lets a restored server recognize the account. */
  previous: (Credentials & { isRevoked: boolean }) | null;
}

export function createCredentialStorage(secureStorage: KeyValueStorage) {
  return {
    async get<Key extends keyof StoredCredentials>(key: Key): Promise<StoredCredentials[Key]> {
      const storedText = await secureStorage.getItem(`credentials.${key}`);
      return JSON.parse(storedText ?? 'null') as StoredCredentials[Key];
    },
    set<Key extends keyof StoredCredentials>(key: Key, value: StoredCredentials[Key]) {
      return value
        ? secureStorage.setItem(`credentials.${key}`, JSON.stringify(value))
        : secureStorage.removeItem(`credentials.${key}`);
    },
  };
}
