import { useMember } from '../context/MemberContext';
import { useCatalogue } from '../hooks/catalogue';
import { useCustomerDirectorySync } from '../hooks/customerDirectory';
import { useOutboxReplay } from '../hooks/outbox';
import { usePendingSlips } from '../hooks/slips';
import { useTaxRates } from '../hooks/taxRates';
import { useLiveUpdates } from '../hooks/useLiveUpdates';

/** Keeps the phone ready to sell offline, whichever screen is open. */
export function BackgroundSync(): null {
  useCatalogue();
  useTaxRates();
  useCustomerDirectorySync();
  usePendingSlips(useMember().branch.id);
  useOutboxReplay();
  useLiveUpdates();
  return null;
}
