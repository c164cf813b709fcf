import type { User } from '@island-ride/core/accounts';
import { Language } from '@island-ride/core/language';
import { getLocales } from 'expo-localization';
import { makeAutoObservable, observableStruct, runInAction } from 'mobx';
import type { Storage, TokenStore } from '../ports';

const USER_KEY = 'user';

function phoneLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(Language.allows) ?? 'en'
  );
}

export class Session {
  isRestored = false;
  token: string | null = null;
  user: User | null = null;
  /** A visitor chose to see tours, the store and fares before signing in. */
  isLookingAround = false;
  private chosenLanguage = phoneLanguage();

  constructor(
    private readonly storage: Storage,
    private readonly tokenStore: TokenStore,
  ) {
    makeAutoObservable<this, 'storage' | 'tokenStore'>(this, {
      storage: false,
      tokenStore: false,
      // Every start reads the account again, and an unchanged one must not redraw the whole app.
      user: observableStruct,
    });
  }

  get language(): Language {
    return this.user?.language ?? this.chosenLanguage;
  }

  /** Rejects while the keychain is locked, and can then be tried again. */
  async restore(): Promise<void> {
    const stored = await this.storage.getItem(USER_KEY);
    // An iPhone's keychain outlives the app, so a token with no account beside it is a leftover.
    const token = stored ? await this.tokenStore.read() : null;
    if (stored && !token) await this.storage.clear();
    runInAction(() => {
      this.token = token;
      this.user = stored && token ? (JSON.parse(stored) as User) : null;
    });
  }

  markRestored(isRestored: boolean): void {
    this.isRestored = isRestored;
  }

  async begin(token: string, user: User): Promise<void> {
    await this.tokenStore.write(token);
    runInAction(() => {
      this.token = token;
      this.setUser(user);
    });
  }

  setUser(user: User): void {
    this.user = user;
    void this.storage.setItem(USER_KEY, JSON.stringify(user));
  }

  chooseLanguage(language: Language): void {
    this.chosenLanguage = language;
  }

  lookAround(): void {
    this.isLookingAround = true;
  }
}
