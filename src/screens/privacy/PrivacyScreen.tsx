import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { spacing } from '../../theme';

const TOPIC_ICONS = {
  server: 'server-outline',
  printer: 'print-outline',
  sharing: 'share-social-outline',
  crashes: 'bug-outline',
  camera: 'camera-outline',
  storage: 'phone-portrait-outline',
  keychain: 'key-outline',
} as const;

const SECTIONS = [
  { name: 'sent', topics: ['server', 'printer', 'sharing', 'crashes'] },
  { name: 'kept', topics: ['camera', 'storage', 'keychain'] },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        <Banner
          tone="success"
          icon="shield-checkmark-outline"
          title={t('privacy.promise')}
          message={t('privacy.promiseHint')}
        />
        {SECTIONS.map(({ name, topics }) => (
          <Fragment key={name}>
            <SectionTitle title={t(`privacy.sections.${name}`)} />
            <RowGroup>
              {topics.map(topic => (
                <TopicRow key={topic} topic={topic} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}

/** Unlike a `ListRow`, it keeps its icon beside the first line of a long text. */
function TopicRow({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <IconTile name={TOPIC_ICONS[topic]} />
      <Stack fills gap="xs">
        <AppText preset="rowTitle">{t(`privacy.topics.${topic}`)}</AppText>
        <AppText preset="caption" color="textSecondary">
          {t(`privacy.topics.${topic}Detail`)}
        </AppText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
