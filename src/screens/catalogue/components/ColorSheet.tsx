import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { SWATCH_COLORS, SWATCH_NAMES, type SwatchName } from '../../../domain/swatches';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { radius, spacing } from '../../../theme';
import type { AxisSheetProps } from '../variantMatrix';
import { AxisValueChip } from './AxisValueChip';

export function ColorSheet({ values, onAdd, onRemove, onClose }: AxisSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellWidth = useIsNarrowScreen() ? '25%' : '20%';
  const [customName, setCustomName] = useState('');
  const paletteLabels: string[] = SWATCH_NAMES.map(name => t(`catalogue.colors.${name}`));
  const customValues = values.filter(value => !paletteLabels.includes(value));

  function toggleColor(name: SwatchName): void {
    const color = customName.trim() || t(`catalogue.colors.${name}`);
    if (values.includes(color) && !customName.trim()) onRemove(color);
    else onAdd({ color, swatchColor: SWATCH_COLORS[name] });
    setCustomName('');
  }

  function finishSelection(): void {
    if (customName.trim()) onAdd({ color: customName.trim(), swatchColor: null });
    onClose();
  }

  return (
    <Sheet
      title={t('catalogue.add.color')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={finishSelection} />}
    >
      <TextField
        label={t('catalogue.ownColor')}
        hint={t('catalogue.ownColorHint')}
        placeholder={t('common.optional')}
        maxLength={200}
        value={customName}
        onChangeText={setCustomName}
      />
      {customValues.length > 0 && (
        <Row gap="sm" wraps>
          {customValues.map(value => (
            <AxisValueChip key={value} value={value} onRemove={() => onRemove(value)} />
          ))}
        </Row>
      )}
      <Row gap="none" wraps>
        {SWATCH_NAMES.map(name => {
          const label = t(`catalogue.colors.${name}`);
          const isSelected = values.includes(label);
          return (
            <Touchable
              key={name}
              label={label}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleColor(name)}
              style={[styles.color, { width: cellWidth }, isSelected && styles.selectedColor]}
            >
              <Swatch item={{ swatchColor: SWATCH_COLORS[name] }} size={40} />
              <AppText
                preset="badge"
                color={isSelected ? 'brandText' : 'textSecondary'}
                shrinksToFit
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  color: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  selectedColor: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
