import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useMember } from '../../../context/MemberContext';
import { usePrintReceipts } from '../../../context/PrintContext';
import { useShowToast } from '../../../context/ToastContext';
import { usePrintAction } from '../../shared/usePrintAction';
import { buildTestPage } from '../sampleReceipts';

export function TestPrintButton(): ReactNode {
  const { t } = useTranslation();
  const { business, branch } = useMember();
  const showToast = useShowToast();
  const printReceipts = usePrintReceipts();
  const { buttonProps, prompt } = usePrintAction({
    label: t('printing.testPrint'),
    runJob: async () => {
      await printReceipts([buildTestPage(business, branch)]);
      showToast({ message: t('printing.testPrintSent') });
    },
  });
  return (
    <>
      {prompt}
      <Button {...buttonProps} />
    </>
  );
}
