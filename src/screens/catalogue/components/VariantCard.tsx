import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Layout';
import { ScannerModal } from '../../../components/ScannerModal';
import { Swatch } from '../../../components/Swatch';
import { TextLink } from '../../../components/TextLink';
import { useMember } from '../../../context/MemberContext';
import { joinParts } from '../../../utils/formatters';
import { formatNumberInput } from '../../../utils/numberInput';
import { BranchPriceList } from './BranchPriceList';
import type { ProductFormProps } from './ProductFields';

interface VariantProps extends ProductFormProps {
  index: number;
}

export function VariantCard(props: VariantProps): ReactNode {
  const { form, product, index } = props;
  const { t } = useTranslation();
  const { getBranch, hasSeveralBranches } = useMember();
  const variant = useWatch({ control: form.control, name: `variants.${index}` });
  const errors = useFormState({ control: form.control }).errors.variants?.[index];
  const [isExpanded, setIsExpanded] = useState(false);
  const hasDetailError = Object.keys(errors ?? {}).some(field => field !== 'openingStock');
  const savedVariant = product?.variants.find(({ id }) => id === variant.variantId);
  const overrides = savedVariant?.branchPrices.filter(price => getBranch(price.branchId).active);
  return (
    <Card>
      <Row>
        <Swatch item={variant} size={36} />
        <Stack gap="none" fills>
          <AppText preset="rowTitle">
            {joinParts(variant.color, variant.size) || t('catalogue.plainVariant')}
          </AppText>
          {hasSeveralBranches && !variant.archived && (
            <AppText preset="caption" color="textSecondary">
              {overrides?.length
                ? t('catalogue.branchPriceCount', { count: overrides.length })
                : t('catalogue.noBranchPrices')}
            </AppText>
          )}
        </Stack>
        {variant.archived && <Badge tone="neutral" label={t('catalogue.archived')} />}
        <TextLink
          label={t(isExpanded ? 'common.hide' : 'common.details')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {variant.variantId === null && <OpeningStockFields {...props} />}
      {(isExpanded || hasDetailError) && <VariantDetails {...props} />}
    </Card>
  );
}

function OpeningStockFields({ form, index }: VariantProps): ReactNode {
  const { t } = useTranslation();
  const name = `variants.${index}.openingStock` as const;
  const isFabric = useWatch({ control: form.control, name: 'unit' }) === 'meter';
  const { fields, append } = useFieldArray({ control: form.control, name });
  return (
    <>
      {fields.map((field, rollIndex) => (
        <FormField
          key={field.id}
          form={form}
          name={`${name}.${rollIndex}.qty`}
          kind={isFabric ? 'decimal' : 'integer'}
          label={
            isFabric
              ? t('catalogue.rollLength', { number: rollIndex + 1 })
              : t('catalogue.piecesInStock')
          }
          placeholder={t('common.optional')}
          suffix={isFabric ? t('common.meterSymbol') : undefined}
        />
      ))}
      {isFabric && (
        <TextLink label={t('catalogue.addAnotherRoll')} onPress={() => append({ qty: '' })} />
      )}
    </>
  );
}

function VariantDetails({ form, product, index }: VariantProps): ReactNode {
  const { t } = useTranslation();
  const { business, hasSeveralBranches } = useMember();
  const name = `variants.${index}` as const;
  const { variantId, archived } = useWatch({ control: form.control, name });
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Row align="flex-start">
        <FormField
          form={form}
          name={`${name}.color`}
          next={`${name}.size`}
          fills
          label={t('catalogue.color')}
        />
        <FormField
          form={form}
          name={`${name}.size`}
          next={`${name}.barcode`}
          fills
          label={t('catalogue.size')}
        />
      </Row>
      <FormField
        form={form}
        name={`${name}.barcode`}
        next={`${name}.lowStockThreshold`}
        kind="code"
        label={t('common.barcode')}
        placeholder={t('common.automatic')}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-outline"
            label={t('common.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <FormField
        form={form}
        name={`${name}.lowStockThreshold`}
        kind="decimal"
        label={t('catalogue.lowStockThreshold')}
        placeholder={formatNumberInput(business.lowStockThreshold)}
      />
      {hasSeveralBranches && <BranchPriceList product={product} variantId={variantId} />}
      {variantId !== null && (
        <TextLink
          label={t(archived ? 'catalogue.restoreVariant' : 'catalogue.archiveVariant')}
          onPress={() => form.setValue(`${name}.archived`, !archived, { shouldDirty: true })}
        />
      )}
      {isScanning && (
        <ScannerModal
          onCode={code => form.setValue(`${name}.barcode`, code, { shouldDirty: true })}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
