import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUnsentSlips, useAppSelector } from '../features/store';
import { useIsOnline } from '../hooks/useIsOnline';
import { joinParts } from '../utils/formatters';
import { Banner } from './Banner';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(state => state.session.memberId !== null);
  const count = useAppSelector(selectUnsentSlips).length;
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={joinParts(t('states.offline'), count > 0 && t('states.unsentSlips', { count }))}
      message={t(isSignedIn ? 'states.offlineHint' : 'states.checkConnection')}
    />
  );
}
