import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { ScannerInput } from '../../components/ScannerInput';
import { ScannerModal } from '../../components/ScannerModal';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SelectSheet } from '../../components/SelectField';
import { useMember } from '../../context/MemberContext';
import { parseSlipCode } from '../../domain/slipCodes';
import { selectBranch } from '../../features/sessionSlice';
import { useNewestUnreadId, useSystemNotifications } from '../../hooks/notifications';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { Dashboard } from './components/Dashboard';
import { LowStockSheet } from './components/LowStockSheet';
import { OwnSlips } from './components/OwnSlips';
import { ShiftCard } from './components/ShiftCard';
import { TileGrid } from './components/TileGrid';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { business, branch, ownBranches, hasPermission } = useMember();
  const sheet = useSheet<'scanner' | 'openShift' | 'branch' | 'lowStock'>();
  const [showsAllBranches, setShowsAllBranches] = useState(false);
  const hasDraft = Boolean(useSlipDrafts().draft?.lines.length);
  const hasUnreadAlerts = useNewestUnreadId() !== undefined;
  // Home stays mounted under every other screen.
  useSystemNotifications();

  function openCode(code: string): void {
    const slipId = parseSlipCode(code);
    if (slipId) navigation.navigate('SlipDetail', { slipId });
    else navigation.navigate('SlipBuilder', { code });
  }

  /** Null sums all branches on Home, while work goes on in the current one. */
  function showBranch(branchId: string | null): void {
    setShowsAllBranches(branchId === null);
    if (branchId) dispatch(selectBranch(branchId));
  }

  function showLowStock(): void {
    if (showsAllBranches) sheet.open('lowStock');
    else navigation.navigate('Stock', { filter: 'low' });
  }

  return (
    <Screen
      title={business.name}
      subtitle={showsAllBranches ? t('common.allBranches') : branch.name}
      onSubtitlePress={
        ownBranches.length > 1 || showsAllBranches ? () => sheet.open('branch') : undefined
      }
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
        <Dashboard
          showsAllBranches={showsAllBranches}
          onShowBranch={showBranch}
          onShowLowStock={showLowStock}
          onOpenShift={() => sheet.open('openShift')}
        />
        {hasPermission('handle_payments') && !showsAllBranches && (
          <ShiftCard onOpenShift={() => sheet.open('openShift')} />
        )}
        <TileGrid showsAllBranches={showsAllBranches} />
        {!hasPermission('handle_payments') && <OwnSlips />}
      </ScrollContent>
      <ScannerInput isActive={sheet.name === null} onCode={openCode} />
      {sheet.name === 'scanner' && <ScannerModal onCode={openCode} onClose={sheet.close} />}
      {sheet.name === 'openShift' && <OpenShiftSheet branchId={branch.id} onClose={sheet.close} />}
      {sheet.name === 'lowStock' && <LowStockSheet onClose={sheet.close} />}
      {sheet.name === 'branch' && (
        <SelectSheet
          title={t('common.branch')}
          options={[
            { value: null, label: t('common.allBranches'), icon: 'grid-outline' },
            ...ownBranches.map(({ id, name }) => ({
              value: id,
              label: name,
              icon: 'storefront-outline' as const,
            })),
          ]}
          value={showsAllBranches ? null : branch.id}
          onChange={showBranch}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
