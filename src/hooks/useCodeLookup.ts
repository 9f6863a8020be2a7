import { useTranslation } from 'react-i18next';

import { useDependencies } from '../context/DependenciesContext';
import { useMember } from '../context/MemberContext';
import { type CodeMatch, findByCode, type MatchOptions } from '../domain/catalogue';
import { getItemName } from '../domain/items';
import { listRolls, type RollRead } from '../services/generated';
import { useCatalogue } from './catalogue';
import { useIsOnline } from './useIsOnline';

const ROLL_LOOKUP_TIMEOUT_MS = 2000;

export type CodeLookup = { match: CodeMatch } | { match: null; message: string; roll?: RollRead };

/** Returns a function that resolves a scanned code in a branch, or says why it is not there. */
export function useCodeLookup(
  otherBranchId?: string,
  options?: MatchOptions,
): (code: string) => Promise<CodeLookup> {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { branch, getBranch } = useMember();
  const catalogue = useCatalogue(otherBranchId).data;
  const isOnline = useIsOnline();

  function describeMissingCode(code: string, roll: RollRead | undefined): string {
    const archivedItem = catalogue && findByCode(catalogue, code, { includesArchived: true })?.item;
    if (archivedItem) return t('errors.product_archived', { itemName: getItemName(archivedItem) });
    if (!roll) return t('scanner.notInCatalogue');
    const { rollNo, status, branchId } = roll;
    if (status === 'inTransit') return t('scanner.rollInTransit', { rollNo });
    if (status === 'depleted') return t('scanner.rollDepleted', { rollNo });
    if (branchId === (otherBranchId ?? branch.id)) return t('scanner.notInCatalogue');
    return t('scanner.rollElsewhere', { rollNo, branch: getBranch(branchId).name });
  }

  return async code => {
    const match = catalogue && findByCode(catalogue, code, options);
    if (match) {
      haptics.signalSuccess();
      return { match };
    }
    haptics.signalFailure();
    const roll = isOnline ? await findRoll(code) : undefined;
    return { match: null, message: describeMissingCode(code, roll), roll };
  };
}

/** The roll only explains a miss, so a failed request counts as no roll. */
function findRoll(code: string): Promise<RollRead | undefined> {
  return listRolls({ query: { code }, timeout: ROLL_LOOKUP_TIMEOUT_MS }).then(
    response => response.data.items[0],
    () => undefined,
  );
}
