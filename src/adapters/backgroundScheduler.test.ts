import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { backgroundScheduler } from './backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const runHeadlessTask = timeout =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'fetch', timeout });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'background';
});

test('a failed task is still reported as finished', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const task = jest.fn().mockRejectedValue(new Error('Network Error'));
  backgroundScheduler.schedule(task);

  await runHeadlessTask(false);

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout event finishes the job without running the task again', async () => {
  const task = jest.fn();
  backgroundScheduler.schedule(task);

  await runHeadlessTask(true);

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('on Android the job is configured only once the app is in front', () => {
  backgroundScheduler.schedule(jest.fn());
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});
