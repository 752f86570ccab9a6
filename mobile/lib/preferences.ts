import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DistanceUnit, Locale } from './api/generated';
import type { KeyValueStorage } from './services/types';

const STORAGE_KEY = 'preferences';

/** Display choices that apply before sign-in too. distanceUnit mirrors the profile's. */
export interface Preferences {
  locale: Locale;
  theme: 'system' | 'light' | 'dark';
  distanceUnit: DistanceUnit;
}

export interface PreferencesManager {
  store: StoreApi<Preferences & { isLoaded: boolean }>;
  /** Resolves when the stored choices are in `store`. */
  loaded: Promise<void>;
  update(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferences(storage: KeyValueStorage): PreferencesManager {
  const store: PreferencesManager['store'] = createStore(() => ({
    locale: getLocales()[0].languageCode === 'fr' ? 'fr' : 'en',
    theme: 'system',
    distanceUnit: 'km',
    isLoaded: false,
  }));
  // Only explicit choices are stored, so the default language keeps following the phone's.
  let choices: Partial<Preferences> = {};

  const loaded = storage
    .getItem(STORAGE_KEY)
    .then((storedText) => {
      choices = JSON.parse(storedText ?? '{}') as Partial<Preferences>;
    })
    // Unreadable display choices must not keep the log from opening.
    .catch(() => undefined)
    .then(() => store.setState({ ...choices, isLoaded: true }));

  async function update(changes: Partial<Preferences>): Promise<void> {
    await loaded;
    choices = { ...choices, ...changes };
    store.setState(changes);
    await storage.setItem(STORAGE_KEY, JSON.stringify(choices));
  }

  return { store, loaded, update };
}
