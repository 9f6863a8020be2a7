import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useMember } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** `onNavigate` lets an enclosing sheet close before the product form opens. */
export function NoProductsState({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAdd = useMember().hasPermission('manage_catalogue');
  return (
    <EmptyState
      title={t('catalogue.noProducts')}
      message={t(canAdd ? 'catalogue.emptyMessage' : 'catalogue.askOwner')}
      actions={[
        canAdd && {
          label: t('catalogue.addProduct'),
          icon: 'add',
          onPress: () => {
            onNavigate?.();
            navigation.navigate('NewProduct');
          },
        },
      ]}
    />
  );
}
