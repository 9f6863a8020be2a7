import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../context/MemberContext';

/** Ends a list of which the server sent only the first items. */
export function UnlistedNote({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (count === 0) return null;
  return (
    <AppText preset="caption" color="textSecondary" align="center">
      {t('imports.unlisted', { number: formatNumber(count) })}
    </AppText>
  );
}
