import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessMark } from '../../components/SuccessMark';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { IssuedInviteRead } from '../../services/generated';
import { spacing } from '../../theme';
import { useAssignmentCaption } from './assignment';

type Props = StaticScreenProps<{ invite: IssuedInviteRead }>;

export function InviteCodeScreen({ route }: Props): ReactNode {
  const { invite } = route.params;
  const { email, inviteCode: code } = invite;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sharing } = useDependencies();
  const { business } = useMember();
  const { formatDateTime } = useFormatters();
  const share = useAsyncAction(() =>
    sharing.shareText(t('staff.shareMessage', { business: business.name, code, email })),
  );
  return (
    <Screen
      title={t('staff.inviteReady')}
      subtitle={useAssignmentCaption(invite)}
      footer={
        <>
          <ErrorBanner error={share.error} />
          <Row gap="sm">
            <Button
              fills
              variant="secondary"
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
            <Button fills icon="share-outline" label={t('staff.shareCode')} onPress={share.run} />
          </Row>
        </>
      }
    >
      <ScrollContent>
        <Stack gap="lg" justify="center" style={styles.page}>
          <SuccessMark />
          <AppText preset="section" align="center">
            {t('staff.mailingTo', { email })}
          </AppText>
          <Card gap="sm" style={styles.codeCard}>
            <AppText preset="label" color="textSecondary" align="center">
              {t('auth.inviteCode')}
            </AppText>
            <AppText
              selectable
              shrinksToFit
              preset="total"
              color="brandText"
              align="center"
              style={styles.code}
            >
              {code}
            </AppText>
            <AppText preset="caption" color="textSecondary" align="center">
              {t('staff.worksUntil', { time: formatDateTime(invite.expiresAt) })}
            </AppText>
          </Card>
          <AppText color="textSecondary" align="center">
            {t('staff.codeHint')}
          </AppText>
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  codeCard: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  code: { letterSpacing: 0.5 },
});
