/** The parts that every kind of correction shows in the same way. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../context/MemberContext';
import type { CorrectionRead } from '../services/generated';
import { joinParts } from '../utils/formatters';
import { Banner } from './Banner';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import { SectionTitle } from './SectionTitle';
import { SwitchRow } from './SwitchRow';

interface CorrectionBannerProps {
  correction: CorrectionRead;
  onOpenReplacement?: (replacementId: string) => void;
}

/** Heads the detail of an entry that was corrected. */
export function CorrectionBanner({
  correction,
  onOpenReplacement,
}: CorrectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { replacementId } = correction;
  return (
    <Banner
      icon="create-outline"
      title={t('corrections.correctedBy', { name: correction.createdByName })}
      message={joinParts(formatDateTime(correction.at), correction.reason)}
      action={
        replacementId && onOpenReplacement
          ? {
              label: t('corrections.viewReplacement'),
              onPress: () => onOpenReplacement(replacementId),
            }
          : undefined
      }
    />
  );
}

export function RemoveOnlySwitch(props: {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        title={t('corrections.removeOnly')}
        subtitle={t('corrections.removeOnlyHint')}
        {...props}
      />
    </RowGroup>
  );
}

export interface CorrectionEffect {
  label: string;
  before: string;
  after: string;
}

/** Lists the figures that saving the correction will change. */
export function CorrectionEffects({ effects }: { effects: CorrectionEffect[] }): ReactNode {
  const { t } = useTranslation();
  const changed = effects.filter(({ before, after }) => before !== after);
  if (changed.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('corrections.effect')} />
      <RowGroup>
        {changed.map(({ label, before, after }, index) => (
          <ListRow
            key={index}
            title={label}
            value={after}
            valueCaption={t('corrections.was', { value: before })}
          />
        ))}
      </RowGroup>
    </>
  );
}
