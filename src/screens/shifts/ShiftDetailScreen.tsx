import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useShift } from '../../hooks/shifts';
import { ClosedShiftView } from './components/ClosedShiftView';
import { OpenShiftView } from './components/OpenShiftView';

export function ShiftDetailScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('shifts.shift')} query={useShift(route.params.shiftId)}>
      {shift =>
        shift.status === 'open' ? (
          <OpenShiftView shift={shift} />
        ) : (
          <ClosedShiftView shift={shift} />
        )
      }
    </QueryScreen>
  );
}
