import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildRoll } from '../../../dev/api/records';
import { flushEffects, renderApp, tapButton } from '../../../dev/testing/renderApp';
import { addCut } from '../../../dev/testing/selling';

const roll = buildRoll();
let releaseResponses;

async function deliverResponse() {
  releaseResponses();
  await flushEffects();
}

beforeEach(async () => {
  const api = new InMemoryApi({ role: 'cashier', items: [buildItem({ rolls: [roll] })] });
  releaseResponses = api.holdResponses('PUT /slips/{id}');
  await renderApp(api);
  await addCut(roll, '2');
});

test('going back while the slip is being sent keeps Home', async () => {
  await tapButton('Send to cashier');
  await tapButton('Back');

  await deliverResponse();

  expect(screen.getByText('Noor Fabrics')).toBeOnTheScreen();
});

test('a cut added while the slip is being sent starts the next slip', async () => {
  await tapButton('Send to cashier');
  await addCut(roll, '7');

  await deliverResponse();
  await tapButton('Next slip');

  expect(screen.getByText('Rs 7,000.00')).toBeOnTheScreen();
});

test('a cut added while the slip is being stored holds back the payment', async () => {
  await tapButton('Settle now');
  await addCut(roll, '7');

  await deliverResponse();

  expect(screen.getByText('Rs 9,000.00')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm payment')).toBeNull();
});
