import { type StaticScreenProps, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useMember } from '../../context/MemberContext';
import {
  type ImportReport,
  type ImportRequest,
  type ImportTarget,
  previewImport,
  useImportFile,
} from '../../hooks/imports';
import type { ImportKind } from '../../services/generated';
import { PreviewStep } from './components/PreviewStep';
import { ProgressStep } from './components/ProgressStep';
import { ResultStep } from './components/ResultStep';
import { StartStep } from './components/StartStep';

type Props = StaticScreenProps<{ kind: ImportKind } | undefined>;

export function ImportScreen({ route }: Props): ReactNode {
  const { branch } = useMember();
  const [target, setTarget] = useState<ImportTarget>({
    kind: route.params?.kind ?? 'products',
    branchId: branch.id,
  });
  const [preview, setPreview] = useState<{ request: ImportRequest; report: ImportReport }>();
  const importFile = useImportFile();

  async function loadPreview(request: ImportRequest): Promise<void> {
    setPreview({ request, report: await previewImport(request) });
  }

  function returnToStart(): void {
    setPreview(undefined);
    importFile.reset();
  }

  // Back leads from the preview to the first step, and nowhere while the import runs.
  usePreventRemove(preview !== undefined && !importFile.isSuccess, () => {
    if (!importFile.isPending) returnToStart();
  });

  if (!preview) {
    return (
      <StartStep
        target={target}
        onChangeTarget={setTarget}
        onPickFile={file => loadPreview({ ...target, file })}
      />
    );
  }
  if (importFile.isSuccess) {
    return (
      <ResultStep kind={preview.request.kind} report={importFile.data} onRestart={returnToStart} />
    );
  }
  if (importFile.isPending) {
    return <ProgressStep report={preview.report} uploadedFraction={importFile.uploadedFraction} />;
  }
  return (
    <PreviewStep
      {...preview}
      importError={importFile.error}
      onChoose={choices => loadPreview({ ...preview.request, ...choices })}
      onImport={() => importFile.mutate(preview.request)}
    />
  );
}
