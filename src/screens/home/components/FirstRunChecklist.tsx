import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useCatalogue } from '../../../hooks/catalogue';
import { useCurrentShift } from '../../../hooks/shifts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Leads a new owner to the first sale. */
export function FirstRunChecklist({ onOpenShift }: { onOpenShift: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasProduct = Boolean(useCatalogue().data?.items.length);
  const hasShift = Boolean(useCurrentShift().data?.shift);

  const steps = [
    {
      name: 'product',
      icon: 'shirt-outline',
      isDone: hasProduct,
      onPress: () => navigation.navigate('NewProduct'),
    },
    { name: 'shift', icon: 'cash-outline', isDone: hasShift, onPress: onOpenShift },
    {
      name: 'sale',
      icon: 'cut-outline',
      isDone: false,
      onPress: () => navigation.navigate('SlipBuilder'),
    },
  ] as const;
  return (
    <>
      <SectionTitle title={t('home.checklist.title')} />
      <RowGroup>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'brand'}
            title={t(`home.checklist.${name}`)}
            subtitle={t(isDone ? 'common.done' : `home.checklist.${name}Hint`)}
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
