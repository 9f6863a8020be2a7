import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { MetricCard } from '../../components/MetricCard';
import { ScannerInput } from '../../components/ScannerInput';
import { ScannerModal } from '../../components/ScannerModal';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters, useMember } from '../../context/MemberContext';
import { parseSlipCode } from '../../domain/slipCodes';
import { selectOwnOutbox, useAppSelector } from '../../features/store';
import { useCatalogue } from '../../hooks/catalogue';
import { useNewestUnreadId, useSystemNotifications } from '../../hooks/notifications';
import { listPagedItems } from '../../hooks/paging';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { usePendingSlips } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { FirstRunChecklist } from './components/FirstRunChecklist';
import { ShiftCard } from './components/ShiftCard';
import { TileGrid } from './components/TileGrid';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, branch, hasPermission } = useMember();
  const { formatNumber } = useFormatters();
  const sheet = useSheet<'scanner' | 'openShift'>();
  const hasDraft = Boolean(useSlipDrafts().draft?.lines.length);
  const pendingCount =
    listPagedItems(usePendingSlips()).length + useAppSelector(selectOwnOutbox).length;
  const lowStockCount = useCatalogue().data?.items.filter(item => item.isLow).length ?? 0;
  const hasUnreadAlerts = useNewestUnreadId() !== undefined;
  // Home stays mounted under every other screen.
  useSystemNotifications();

  function openCode(code: string): void {
    const slipId = parseSlipCode(code);
    if (slipId) navigation.navigate('SlipDetail', { slipId });
    else navigation.navigate('SlipBuilder', { code });
  }

  return (
    <Screen
      title={business.name}
      subtitle={branch.name}
      leading={<Logo size={44} />}
      actions={[
        hasPermission('manage_stock') && {
          icon: 'notifications-outline',
          label: t(hasUnreadAlerts ? 'notifications.unread' : 'notifications.title'),
          hasDot: hasUnreadAlerts,
          onPress: () => navigation.navigate('Notifications'),
        },
        {
          icon: 'settings-outline',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      footer={
        <Row>
          <Button
            variant="secondary"
            icon="barcode-outline"
            label={t('common.scan')}
            onPress={() => sheet.open('scanner')}
          />
          <Button
            fills
            icon={hasDraft ? 'create-outline' : 'add'}
            label={t(hasDraft ? 'home.continueSlip' : 'sales.newSlip')}
            onPress={() => navigation.navigate('SlipBuilder')}
          />
        </Row>
      }
    >
      <ScrollContent isRefreshable>
        {hasPermission('manage_catalogue') && (
          <FirstRunChecklist onOpenShift={() => sheet.open('openShift')} />
        )}
        <Row align="stretch">
          <MetricCard
            icon="receipt-outline"
            value={formatNumber(pendingCount)}
            caption={t('home.slipsWaiting')}
            onPress={() => navigation.navigate('Queue')}
          />
          <MetricCard
            icon="alert-circle-outline"
            tone="warning"
            value={formatNumber(lowStockCount)}
            caption={t('home.lowOnStock')}
            onPress={() => navigation.navigate('Stock', { filter: 'low' })}
          />
        </Row>
        {hasPermission('handle_payments') && (
          <ShiftCard onOpenShift={() => sheet.open('openShift')} />
        )}
        <TileGrid />
      </ScrollContent>
      <ScannerInput isActive={sheet.name === null} onCode={openCode} />
      {sheet.name === 'scanner' && <ScannerModal onCode={openCode} onClose={sheet.close} />}
      {sheet.name === 'openShift' && <OpenShiftSheet branchId={branch.id} onClose={sheet.close} />}
    </Screen>
  );
}
