import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { ScannerInput } from '../../components/ScannerInput';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { useFormatters } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { NextSlipButtons } from './components/NextSlipButtons';

type Props = StaticScreenProps<{
  quotedTotal: string;
  /** Null if the slip waits in the outbox. */
  stored: { number: number; total: string } | null;
}>;

export function SlipSentScreen({ route }: Props): ReactNode {
  const { quotedTotal, stored } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const footer = (
    <>
      {stored && stored.total !== quotedTotal && (
        <Banner
          title={t('sales.priceChanged')}
          message={t('sales.priceChangedHint', {
            quoted: formatMoney(quotedTotal),
            total: formatMoney(stored.total),
          })}
        />
      )}
      <NextSlipButtons />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        {stored ? (
          <Stack gap="lg" justify="center" fills>
            <SuccessMark />
            <Stack gap="none" align="center">
              <AppText role="heading" preset="label" color="textSecondary">
                {t('sales.sentSlipNumber')}
              </AppText>
              <AppText preset="ticket" shrinksToFit>
                {stored.number}
              </AppText>
              <AppText preset="metric">{formatMoney(stored.total)}</AppText>
            </Stack>
            <AppText color="textSecondary" align="center">
              {t('sales.sentHint')}
            </AppText>
          </Stack>
        ) : (
          <EmptyState
            icon="cloud-upload-outline"
            tone="warning"
            title={t('sales.willSend')}
            message={t('sales.willSendHint', { total: formatMoney(quotedTotal) })}
          />
        )}
      </ScrollContent>
      <ScannerInput isActive onCode={code => navigation.replace('SlipBuilder', { code })} />
    </Screen>
  );
}
