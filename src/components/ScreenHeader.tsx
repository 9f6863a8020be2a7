import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

const MAX_LARGE_LENGTH = 24;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Turns the subtitle into a picker, as for the branch. */
  onSubtitlePress?: () => void;
  /** In place of the back button. */
  leading?: ReactNode;
  /** A `false` action is left out, so that an action can depend on a permission. */
  actions?: (IconButtonProps | false | undefined)[];
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title = '', subtitle, onSubtitlePress, leading, actions = [] } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subtitleText = subtitle ? (
    <AppText preset="caption" color="textSecondary" numberOfLines={1}>
      {subtitle}
    </AppText>
  ) : null;
  return (
    <Row>
      {leading ?? (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Stack gap="none" fills>
        <AppText
          role="heading"
          preset={title.length > MAX_LARGE_LENGTH ? 'section' : 'title'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle && onSubtitlePress ? (
          <Touchable label={subtitle} hitSlop={spacing.lg} onPress={onSubtitlePress}>
            <Row gap="xs">
              {subtitleText}
              <Icon name="chevron-down" size={14} color="textSecondary" />
            </Row>
          </Touchable>
        ) : (
          subtitleText
        )}
      </Stack>
      <Row gap="sm">
        {actions.map(action => action && <IconButton key={action.icon} {...action} />)}
      </Row>
    </Row>
  );
}
