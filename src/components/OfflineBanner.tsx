import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUnsentSlips, useAppSelector } from '../features/store';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { joinParts } from '../utils/formatters';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Says that the form around it cannot be saved. */
  isInForm?: boolean;
}

/** On a short screen it has no hint, which would take the content's space. */
export function OfflineBanner({ isInForm = false }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(state => state.session.memberId !== null);
  const count = useAppSelector(selectUnsentSlips).length;
  const isShortScreen = useIsShortScreen();
  if (isOnline) return null;
  if (isInForm && isSignedIn) {
    return <Banner icon="cloud-offline-outline" title={t('states.savingNeedsConnection')} />;
  }
  const hint = t(isSignedIn ? 'states.offlineHint' : 'states.checkConnection');
  return (
    <Banner
      icon="cloud-offline-outline"
      title={joinParts(t('states.offline'), count > 0 && t('states.unsentSlips', { count }))}
      message={isShortScreen ? undefined : hint}
    />
  );
}
