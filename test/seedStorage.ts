import { noop } from 'lodash-es';
import type { LineRecords } from '../src/domain/backupFormat';
import { buildFullUpdate } from '../src/services/documentWrites';
import { RecordRepository } from '../src/services/RecordRepository';
import type { KeyValueStorage } from '../src/types/KeyValueStorage';

/** Stores `records` under the generation "seed", as an import would. */
export function seedStorage(
  storage: KeyValueStorage,
  records: LineRecords,
): Promise<void> {
  const repository = new RecordRepository(storage, () => 'seed');
  return repository.replaceAll(buildFullUpdate(records), noop);
}
