import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../services/devices/notifications';

type Task = () => Promise<void>;

const INTERVAL_MINUTES = 15;

async function runTask(task: Task, taskId: string): Promise<void> {
  try {
    // Android also runs the job while the app is in front.
    if (AppState.currentState !== 'active') await task();
  } catch (error) {
    console.warn(`Background task failed: taskId=${taskId}`, error);
  }
  BackgroundFetch.finish(taskId);
}

function configureFetch(task: Task): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    taskId => void runTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => console.warn('Background refresh is unavailable', error));
}

export const backgroundScheduler: BackgroundScheduler = {
  schedule(task) {
    // Android runs this, without an activity, after the app has been closed.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
      if (timeout) BackgroundFetch.finish(taskId);
      else await runTask(task, taskId);
    });

    if (Platform.OS === 'ios' || AppState.currentState === 'active') return configureFetch(task);
    // Configuring during a headless start would reschedule the job that is running.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      configureFetch(task);
    });
  },
};
