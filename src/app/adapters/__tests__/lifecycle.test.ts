import { AppRegistry, AppState, Linking } from 'react-native';

import { readProjectFile } from '@test/support/projectFiles';

import { createLifecycle } from '../createLifecycle';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

it('handles the headless task that the Kotlin worker starts', async () => {
  const handler = jest.fn();
  createLifecycle().onSystemEvent(handler);
  const [taskKey, getTask] = registerHeadlessTask.mock.lastCall;

  await getTask()({});

  expect(handler).toHaveBeenCalledTimes(1);
  expect(
    readProjectFile('android/app/src/main/java/app/nawa/reminder/RescheduleWorker.kt'),
  ).toContain(`TASK_KEY = "${taskKey}"`);
});

it.each([
  ['active', 1],
  ['background', 0],
])('on the app state %s resumes %i times', (state, callCount) => {
  const handler = jest.fn();
  createLifecycle().onResume(handler);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(handler).toHaveBeenCalledTimes(callCount);
});

it.each([
  ['nawa://today', 1],
  ['nawa://settings', 0],
])('on the link %s opens Today %i times', (url, callCount) => {
  const listener = jest.fn();
  createLifecycle().subscribeToOpenToday(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url });

  expect(listener).toHaveBeenCalledTimes(callCount);
});
