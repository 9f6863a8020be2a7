import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { LiveUpdates } from './liveUpdates';

test.each([{ type: 'ready' }, { type: 'change', topic: 'slips' }])(
  'a $type message during the initial fetch of a query causes another fetch',
  async message => {
    const queryClient = new QueryClient();
    const openSocket = jest.fn(() => ({ close: jest.fn() }));
    const tokens = { getAccessToken: () => Promise.resolve('token') };
    const liveUpdates = new LiveUpdates({ apiUrl: '', openSocket, tokens }, queryClient);
    await liveUpdates.connect();
    const queryKey = [{ tags: ['slips'] }];
    const queryFn = jest.fn().mockResolvedValueOnce('stale').mockResolvedValue('current');
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

    openSocket.mock.lastCall[1].onMessage(JSON.stringify(message));
    await new Promise(resolve => setTimeout(resolve));
    liveUpdates.stop();

    expect(queryClient.getQueryData(queryKey)).toBe('current');
  },
);
