import type { IconName } from '../../components/Icon';
import type { ImportKind } from '../../services/generated';

/** In the order in which a shop imports them. */
export const IMPORT_KINDS: { kind: ImportKind; icon: IconName }[] = [
  { kind: 'products', icon: 'pricetags-outline' },
  { kind: 'rolls', icon: 'layers-outline' },
  { kind: 'customers', icon: 'people-outline' },
  { kind: 'suppliers', icon: 'cube-outline' },
];

export function isPerBranch(kind: ImportKind): boolean {
  return kind === 'products' || kind === 'rolls';
}
