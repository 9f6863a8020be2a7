import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { RadioList } from '../../../components/RadioList';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionTitle } from '../../../components/SectionTitle';
import { SelectField } from '../../../components/SelectField';
import { useDependencies } from '../../../context/DependenciesContext';
import { useMember } from '../../../context/MemberContext';
import { listBranchOptions } from '../../../domain/branches';
import { type ImportTarget, useShareWorkbook } from '../../../hooks/imports';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { PickedFile } from '../../../services/devices/files';
import { IMPORT_KINDS, isPerBranch } from '../importKinds';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

interface StartStepProps {
  target: ImportTarget;
  onChangeTarget: (target: ImportTarget) => void;
  onPickFile: (file: PickedFile) => Promise<void>;
}

export function StartStep({ target, onChangeTarget, onPickFile }: StartStepProps): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useDependencies();
  const { ownBranches, hasSeveralBranches } = useMember();
  const shareTemplate = useShareWorkbook(target, 'template');
  const shareExport = useShareWorkbook(target, 'export');
  const [isTooLarge, setIsTooLarge] = useState(false);

  const pickFile = useAsyncAction(async () => {
    setIsTooLarge(false);
    const file = await filePicker.pickFile('spreadsheet');
    if (!file) return;
    if (file.byteCount > MAX_FILE_BYTES) return setIsTooLarge(true);
    await onPickFile(file);
  });

  return (
    <Screen
      title={t('imports.title')}
      subtitle={t('imports.subtitle')}
      footer={
        <>
          {isTooLarge && <Banner tone="danger" title={t('imports.fileTooLarge')} />}
          <ErrorBanner error={pickFile.error ?? shareTemplate.error ?? shareExport.error} />
          <Button
            icon="document-text-outline"
            label={t('imports.chooseFile')}
            isLoading={pickFile.isRunning}
            onPress={pickFile.run}
          />
        </>
      }
    >
      <ScrollContent>
        <RadioList
          options={IMPORT_KINDS.map(({ kind, icon }) => ({
            value: kind,
            icon,
            label: t(`imports.kinds.${kind}`),
            subtitle: t(`imports.kindHints.${kind}`),
          }))}
          value={target.kind}
          onChange={kind => onChangeTarget({ ...target, kind })}
        />
        {hasSeveralBranches && isPerBranch(target.kind) && (
          <SelectField
            label={t('imports.stockBranch')}
            options={listBranchOptions(ownBranches)}
            value={target.branchId}
            onChange={branchId => onChangeTarget({ ...target, branchId })}
          />
        )}
        <SectionTitle title={t('imports.fileTitle')} />
        <AppText preset="caption" color="textSecondary">
          {t(`imports.fileHints.${target.kind}`)}
        </AppText>
        <Row gap="sm">
          <Button
            fills
            variant="secondary"
            icon="grid-outline"
            label={t('imports.template')}
            isLoading={shareTemplate.isRunning}
            onPress={shareTemplate.run}
          />
          <Button
            fills
            variant="secondary"
            icon="share-outline"
            label={t('imports.export')}
            isLoading={shareExport.isRunning}
            onPress={shareExport.run}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
