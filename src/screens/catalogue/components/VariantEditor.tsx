import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSheet } from '../../../hooks/useSheet';
import type { ProductFormProps } from '../productForm';
import {
  addAxisValue,
  type Axis,
  type AxisFields,
  listDistinctVariants,
  removeAxisValue,
} from '../variantMatrix';
import { AxisValueChip } from './AxisValueChip';
import { ColorSheet } from './ColorSheet';
import { SizeSheet } from './SizeSheet';
import { VariantCard } from './VariantCard';

const AXES: Axis[] = ['color', 'size'];

export function VariantEditor({ form, product }: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet<Axis>();
  const { fields, replace } = useFieldArray({ control: form.control, name: 'variants' });
  const variants = useWatch({ control: form.control, name: 'variants' });

  const listValues = (axis: Axis): string[] =>
    listDistinctVariants(variants, axis)
      .map(variant => variant[axis])
      .filter(Boolean);
  const addValue = (axis: Axis, axisFields: AxisFields): void =>
    replace(addAxisValue(variants, axis, axisFields));
  const removeValue = (axis: Axis, value: string): void =>
    replace(removeAxisValue(variants, axis, value));
  const AxisSheet = sheet.name === 'color' ? ColorSheet : SizeSheet;
  const openAxis = sheet.name;

  return (
    <>
      <SectionTitle title={t('catalogue.variants')} />
      <Row gap="sm" wraps>
        {AXES.flatMap(axis =>
          listValues(axis).map(value => (
            <AxisValueChip
              key={axis + value}
              value={value}
              onRemove={() => removeValue(axis, value)}
            />
          )),
        )}
        <Row gap="sm" wraps style={styles.addButtons}>
          {AXES.map(axis => (
            <Chip
              key={axis}
              fills
              icon="add"
              label={t(`catalogue.add.${axis}`)}
              onPress={() => sheet.open(axis)}
            />
          ))}
        </Row>
      </Row>
      {fields.map((field, index) => (
        <VariantCard key={field.id} form={form} product={product} index={index} />
      ))}
      {openAxis && (
        <AxisSheet
          values={listValues(openAxis)}
          onAdd={axisFields => addValue(openAxis, axisFields)}
          onRemove={value => removeValue(openAxis, value)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addButtons: { width: '100%' } });
