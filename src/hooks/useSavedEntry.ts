import { useDispatch } from 'react-redux';

import { useMember } from '../context/MemberContext';
import { clearEntry, saveEntry } from '../features/savedEntriesSlice';
import { useAppSelector } from '../features/store';

export interface SavedEntry<Value> {
  value: Value | undefined;
  save: (value: Value) => void;
  clear: () => void;
}

/** Holds the member's unfinished input under `name`, as JSON that survives a restart. */
export function useSavedEntry<Value>(name: string): SavedEntry<Value> {
  const dispatch = useDispatch();
  const key = `${useMember().member.id}:${name}`;
  return {
    value: useAppSelector(state => state.savedEntries[key]) as Value | undefined,
    save: value => dispatch(saveEntry({ key, value })),
    clear: () => dispatch(clearEntry(key)),
  };
}
