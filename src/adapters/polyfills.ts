/** Defines the globals that Hermes lacks: `crypto.getRandomValues` and `structuredClone`. */
import 'react-native-get-random-values';

import { deserialize, serialize } from '@ungap/structured-clone';

// The package's default export calls the global where one exists, so it would call itself.
Object.assign(globalThis, {
  structuredClone: (value: unknown): unknown => deserialize(serialize(value)),
});
