// Hermes has no `crypto`, so this polyfill must precede uuid.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  return createUuid();
}
