import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, useAppTheme } from '../../../context/AppThemeContext';
import type { BrandColor } from '../../../services/generated';
import { BRAND_PRESETS, radius, spacing } from '../../../theme';

const BRAND_COLORS = Object.keys(BRAND_PRESETS) as BrandColor[];

interface BrandColorPickerProps {
  businessName: string;
  value: BrandColor;
  onChange: (value: BrandColor) => void;
}

/** The presets, under a sample that is drawn in the surrounding theme. */
export function BrandColorPicker(props: BrandColorPickerProps): ReactNode {
  const { businessName, value, onChange } = props;
  const { t } = useTranslation();
  const { scheme } = useAppTheme();
  const styles = useStyles();
  return (
    <Card>
      <Row style={styles.sample}>
        <Logo size={48} />
        <Stack gap="none" fills>
          <AppText preset="label" color="brandText">
            {t('business.preview')}
          </AppText>
          <AppText preset="title" color="brandText" numberOfLines={1}>
            {businessName}
          </AppText>
        </Stack>
      </Row>
      <Row role="radiogroup" gap="none" wraps>
        {BRAND_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            label={t(`business.colors.${color}`)}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View style={[styles.circle, { backgroundColor: BRAND_PRESETS[color][scheme].brand }]}>
              {color === value && <Icon name="checkmark" color="onBrand" />}
            </View>
            <AppText preset="badge" color={color === value ? 'brandText' : 'textSecondary'}>
              {t(`business.colors.${color}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sample: { padding: spacing.md, borderRadius: radius.button, backgroundColor: colors.brandTint },
  option: { width: '25%', alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
}));
