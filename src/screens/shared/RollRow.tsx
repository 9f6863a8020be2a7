import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useFormatters } from '../../context/MemberContext';
import type { CodeMatch } from '../../domain/catalogue';
import { joinParts } from '../../utils/formatters';
import { RollTile } from './RollTile';

type RollRowProps = CodeMatch & Pick<ListRowProps, 'valueCaption' | 'badge' | 'onPress'>;

/** One of a fabric's rolls or, without `roll`, its meters that are on no roll. */
export function RollRow({ item, roll, ...rowProps }: RollRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  return (
    <ListRow
      leading={roll ? <RollTile roll={roll} /> : <IconTile name="layers-outline" />}
      title={roll ? t('common.roll', { rollNo: roll.rollNo }) : t('sales.notOnRoll')}
      subtitle={joinParts(
        roll?.dyeLot && t('common.dyeLot', { dyeLot: roll.dyeLot }),
        roll?.isRemnant && t('common.remnant'),
      )}
      value={formatMeters(roll?.remainingMeters ?? item.qty)}
      {...rowProps}
    />
  );
}
