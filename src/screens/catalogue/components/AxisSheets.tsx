import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { SWATCH_COLORS, SWATCH_NAMES, type SwatchName } from '../../../domain/swatches';
import { radius, spacing } from '../../../theme';
import type { AxisFields } from '../variantMatrix';

const COMMON_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];

interface AxisSheetProps {
  values: string[];
  onAdd: (fields: AxisFields) => void;
  onRemove: (value: string) => void;
  onClose: () => void;
}

export function ColorSheet({ values, onAdd, onRemove, onClose }: AxisSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [customName, setCustomName] = useState('');

  function toggleColor(name: SwatchName): void {
    const color = customName.trim() || t(`catalogue.colors.${name}`);
    if (values.includes(color)) onRemove(color);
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
              style={[styles.color, isSelected && styles.selectedColor]}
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

export function SizeSheet({ values, onAdd, onRemove, onClose }: AxisSheetProps): ReactNode {
  const { t } = useTranslation();
  const [customSize, setCustomSize] = useState('');

  function addCustomSize(): void {
    if (customSize.trim()) onAdd({ size: customSize.trim() });
    setCustomSize('');
  }

  function finishSelection(): void {
    addCustomSize();
    onClose();
  }

  return (
    <Sheet
      title={t('catalogue.add.size')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={finishSelection} />}
    >
      <Row gap="sm" wraps>
        {[...new Set([...COMMON_SIZES, ...values])].map(size => (
          <Chip
            key={size}
            fills
            isCheckbox
            label={size}
            isSelected={values.includes(size)}
            onPress={() => (values.includes(size) ? onRemove(size) : onAdd({ size }))}
          />
        ))}
      </Row>
      <TextField
        label={t('catalogue.ownSize')}
        placeholder={t('catalogue.ownSizeExample')}
        maxLength={200}
        submitBehavior="submit"
        value={customSize}
        onChangeText={setCustomSize}
        onSubmitEditing={addCustomSize}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  color: {
    width: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  selectedColor: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
