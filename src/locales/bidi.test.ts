import { markRightToLeft } from './bidi';

test.each(['Raw silk (new)', '0300 1234567', 'تھان R-0001', '\u200FNoor نے بھیجا'])(
  'markRightToLeft leaves %s unchanged',
  text => {
    expect(markRightToLeft(text)).toBe(text);
  },
);

test('markRightToLeft marks each Urdu line that starts with Latin text', () => {
  expect(markRightToLeft('PDF بھیجیں\nR-0001\nGST شامل')).toBe(
    '\u200FPDF بھیجیں\nR-0001\n\u200FGST شامل',
  );
});
