import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useDependencies } from '../../../context/DependenciesContext';
import { useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CustomerAccountRead } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { buildReminder } from '../documents';

export function CustomerActions({ customer }: { customer: CustomerAccountRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sharing } = useDependencies();
  const { business, branch } = useMember();
  const reminder = useAsyncAction(() =>
    sharing.shareText(buildReminder(customer, business, branch)),
  );
  return (
    <>
      <ErrorBanner error={reminder.error} />
      <Row gap="sm">
        {isPositive(customer.balance) && (
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t('customers.remind')}
            onPress={reminder.run}
          />
        )}
        <Button
          fills
          label={t('customers.takePayment')}
          onPress={() => navigation.navigate('Repayment', { customerId: customer.id })}
        />
      </Row>
    </>
  );
}
