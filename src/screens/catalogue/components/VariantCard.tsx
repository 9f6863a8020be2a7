import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { TextLink } from '../../../components/TextLink';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { computeTotalQty } from '../../../domain/items';
import { useCatalogueItem } from '../../../hooks/catalogue';
import type { VariantRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import type { VariantFormProps } from '../productForm';
import { OpeningStockFields } from './OpeningStockFields';
import { VariantDetails } from './VariantDetails';

export function VariantCard(props: VariantFormProps): ReactNode {
  const { form, product, index } = props;
  const { t } = useTranslation();
  const variant = useWatch({ control: form.control, name: `variants.${index}` });
  const errors = useFormState({ control: form.control }).errors.variants?.[index];
  const [isExpanded, setIsExpanded] = useState(false);
  const hasDetailError = Object.keys(errors ?? {}).some(field => field !== 'openingStock');
  const savedVariant = product?.variants.find(({ id }) => id === variant.variantId);
  // Stored in state, so that the card stays expanded when typing clears the error.
  if (hasDetailError && !isExpanded) setIsExpanded(true);
  return (
    <Card>
      <Row>
        <Swatch item={variant} size={36} />
        <Stack gap="none" align="flex-start" fills>
          <AppText preset="rowTitle">
            {joinParts(variant.color, variant.size) || t('catalogue.plainVariant')}
          </AppText>
          {variant.archived ? (
            <Badge tone="neutral" label={t('catalogue.archived')} />
          ) : (
            savedVariant && <SavedVariantCaption variant={savedVariant} />
          )}
        </Stack>
        <TextLink
          label={t(isExpanded ? 'common.hide' : 'common.details')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {variant.variantId === null && <OpeningStockFields {...props} />}
      {isExpanded && <VariantDetails {...props} />}
    </Card>
  );
}

/** The variant's stock in the current branch, and how many branches override its price. */
function SavedVariantCaption({ variant }: { variant: VariantRead }): ReactNode {
  const { t } = useTranslation();
  const { branch, getBranch, hasSeveralBranches } = useMember();
  const { formatQty } = useFormatters();
  const item = useCatalogueItem(branch.id, variant.id);
  const overrideCount = variant.branchPrices.filter(
    price => getBranch(price.branchId).active,
  ).length;
  return (
    <AppText preset="caption" color="textSecondary">
      {joinParts(
        item && t('catalogue.qtyInStock', { qty: formatQty(computeTotalQty(item), item.unit) }),
        hasSeveralBranches &&
          overrideCount > 0 &&
          t('catalogue.branchPriceCount', { count: overrideCount }),
      )}
    </AppText>
  );
}
