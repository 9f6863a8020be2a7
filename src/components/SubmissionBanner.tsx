import type { ReactNode } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { ErrorBanner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

/** Says why a sheet's form cannot be saved. A sheet covers its screen's offline banner. */
export function SubmissionBanner({ error }: { error: unknown }): ReactNode {
  return useIsOnline() ? <ErrorBanner error={error} /> : <OfflineBanner isInForm />;
}
