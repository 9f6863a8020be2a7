import { createDraft } from '../domain/slipDraft';
import { openDraft, slipDraftSlice } from './slipDraftSlice';

/** Opens a draft with `fields` and then another, and returns the ids of the drafts that remain. */
function openTwoDrafts(fields) {
  const drafts = [
    { ...createDraft('first', 'branch'), ...fields },
    createDraft('second', 'branch'),
  ];
  const actions = drafts.map(draft => openDraft({ memberId: 'member', draft }));
  const { entries } = actions.reduce(slipDraftSlice.reducer, undefined);
  return entries.map(({ draft }) => draft.id);
}

test('an empty draft is dropped when another is opened', () => {
  expect(openTwoDrafts({})).toEqual(['second']);
});

test('an exchange without lines is held when another draft is opened', () => {
  expect(openTwoDrafts({ exchangeCredit: '3500.00' })).toEqual(['first', 'second']);
});
