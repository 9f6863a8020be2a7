import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that shows `message`, and offers labels for the new remnants `rollIds`. */
export function useRemnantToast(): (message: string, rollIds: string[]) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return (message, rollIds) => {
    const printLabels = {
      label: t('returns.printLabels', { count: rollIds.length }),
      onPress: () => navigation.navigate('Labels', { rollIds }),
    };
    showToast({ message, action: rollIds.length > 0 ? printLabels : undefined });
  };
}
