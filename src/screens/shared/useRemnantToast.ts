import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Remnants {
  rollIds: string[];
  branchId: string;
}

/** Returns a function that shows `message`, and offers labels for the new `remnants`. */
export function useRemnantToast(): (message: string, remnants: Remnants) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return (message, { rollIds, branchId }) => {
    const printLabels = {
      label: t('returns.printLabels', { count: rollIds.length }),
      onPress: () => navigation.navigate('Labels', { rollIds, branchId }),
    };
    showToast({ message, action: rollIds.length > 0 ? printLabels : undefined });
  };
}
