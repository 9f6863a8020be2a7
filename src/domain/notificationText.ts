import { i18n } from '../locales/i18n';
import type { Language, NotificationRead } from '../services/generated';
import { formatNumberInput } from '../utils/numberInput';

export function buildNotificationText(
  { itemName, branchName, unit, qty }: NotificationRead,
  language: Language,
): { title: string; body: string } {
  const t = i18n.getFixedT(language);
  return {
    title: t('notifications.lowStock', { name: itemName }),
    body: t(`notifications.qtyLeft.${unit}`, { qty: formatNumberInput(qty), branch: branchName }),
  };
}
