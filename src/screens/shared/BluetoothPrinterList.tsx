import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { useDependencies } from '../../context/DependenciesContext';
import type { BluetoothPrinter } from '../../services/devices/printer';

interface BluetoothPrinterListProps {
  onPick: (printer: BluetoothPrinter) => void;
}

/** The Bluetooth devices that are paired with the phone, or why there are none. */
export function BluetoothPrinterList({ onPick }: BluetoothPrinterListProps): ReactNode {
  const { t } = useTranslation();
  const { camera, printerTransport } = useDependencies();
  const query = useQuery({
    queryKey: [{ _id: 'bluetoothPrinters' }],
    queryFn: () => printerTransport.listBluetoothPrinters(),
    networkMode: 'always',
    persister: undefined,
    // Listing asks for a permission, so only the user repeats it.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  if (query.isPending) return <Skeleton rowCount={2} />;

  const listing = query.data ?? { status: 'off' };
  // One page of the phone's settings holds all of the app's permissions.
  const settingsAction = {
    label: t('scanner.openSettings'),
    onPress: () => void camera.openSettings(),
  };
  return (
    <>
      {listing.status === 'ready' && listing.printers.length > 0 ? (
        <>
          <RowGroup>
            {listing.printers.map(printer => (
              <ListRow
                key={printer.address}
                icon="bluetooth"
                title={printer.name}
                subtitle={printer.address}
                onPress={() => onPick(printer)}
              />
            ))}
          </RowGroup>
          <AppText preset="caption" color="textSecondary">
            {t('printing.bluetoothStatus.ready.hint')}
          </AppText>
        </>
      ) : (
        <Banner
          icon="bluetooth"
          title={t(`printing.bluetoothStatus.${listing.status}.title`)}
          message={t(`printing.bluetoothStatus.${listing.status}.hint`)}
          action={listing.status === 'denied' ? settingsAction : undefined}
        />
      )}
      <Button
        variant="neutral"
        icon="refresh"
        label={t('printing.lookAgain')}
        isLoading={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </>
  );
}
