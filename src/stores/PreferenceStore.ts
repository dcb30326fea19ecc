import { action, makeObservable, observableRef } from 'mobx';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import {
  documentParsers,
  PREFERENCES_KEY,
  serializeDocument,
} from '../services/storageFormat';
import type { KeyValueStorage } from '../types/KeyValueStorage';
import type { RecordStore } from './RecordStore';

export class PreferenceStore {
  values: Preferences = DEFAULT_PREFERENCES;

  constructor(
    private readonly records: RecordStore,
    private readonly storage: KeyValueStorage,
  ) {
    makeObservable(this, { values: observableRef, setValues: action });
  }

  /** Unreadable preferences fall back to the defaults: they hold no records. */
  async loadPreferences(): Promise<void> {
    const values = await this.storage
      .load(PREFERENCES_KEY)
      .then(documentParsers.preferences)
      .catch(() => DEFAULT_PREFERENCES);
    this.setValues(values);
  }

  savePreferences(changedValues: Partial<Preferences>): Promise<void> {
    return this.records.runExclusive(async () => {
      const values = { ...this.values, ...changedValues };
      await this.storage.save(PREFERENCES_KEY, serializeDocument(values));
      this.setValues(values);
    });
  }

  setValues(values: Preferences): void {
    this.values = values;
  }
}
