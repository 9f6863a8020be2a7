import { BLANK_VARIANT } from './productForm';
import { addAxisValue, removeAxisValue } from './variantMatrix';

const buildVariant = fields => ({ ...BLANK_VARIANT, ...fields });
const listNames = variants => variants.map(({ color, size }) => `${color} ${size}`.trim());

test('the first colour names the blank variant', () => {
  expect(listNames(addAxisValue([BLANK_VARIANT], 'color', { color: 'Red' }))).toEqual(['Red']);
});

test('a further colour comes in every size', () => {
  const variants = ['S', 'M'].map(size => buildVariant({ color: 'Red', size }));

  const names = listNames(addAxisValue(variants, 'color', { color: 'Teal' }));

  expect(names).toEqual(['Red S', 'Red M', 'Teal S', 'Teal M']);
});

test('removing a colour archives its saved variant', () => {
  const variants = ['Red', 'Teal'].map(color => buildVariant({ color, variantId: color }));

  expect(removeAxisValue(variants, 'color', 'Red').map(({ archived }) => archived)).toEqual([
    true,
    false,
  ]);
});

test('adding an archived colour restores its variant', () => {
  const archived = buildVariant({ color: 'Red', variantId: 'red', archived: true });

  expect(addAxisValue([archived], 'color', { color: 'red' })).toEqual([
    { ...archived, archived: false },
  ]);
});

test('removing the last size keeps the colours', () => {
  const variants = ['Red', 'Teal'].map(color => buildVariant({ color, size: 'M' }));

  expect(listNames(removeAxisValue(variants, 'size', 'M'))).toEqual(['Red', 'Teal']);
});

test('a colour can be added when every variant is archived', () => {
  const archived = buildVariant({ color: 'Red', variantId: 'red', archived: true });

  expect(listNames(addAxisValue([archived], 'color', { color: 'Teal' }))).toEqual(['Red', 'Teal']);
});
