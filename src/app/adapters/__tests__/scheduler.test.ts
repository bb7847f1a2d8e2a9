import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

import { setPlatform } from '@test/support/setPlatform';

import { createScheduler } from '../notifee/createScheduler';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REQUEST = {
  id: 'work:2099-01-12',
  occurrenceId: 'work:2099-01-12',
  title: '<b>A & B</b>',
  body: 'First\nSecond',
  fireAt: '2099-01-12T08:50:00.000Z',
};

async function startScheduler() {
  const handlers = {
    emitOpenToday: jest.fn(),
    emitSystemEvent: jest.fn(),
    onAction: jest.fn(),
    onDelivery: jest.fn(),
  };
  const scheduler = createScheduler(handlers);
  scheduler.onAction(handlers.onAction);
  scheduler.onDelivery(handlers.onDelivery);
  await scheduler.setLabels({
    channelName: 'Intention reminders',
    done: 'Done',
    snooze: 'In 5 min',
  });
  return { scheduler, handlers };
}

async function scheduleRequest(request = REQUEST) {
  const { scheduler, handlers } = await startScheduler();
  const result = await scheduler.schedule(request);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { scheduler, handlers, result, notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

describe('on Android', () => {
  it.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_ALARM_CLOCK, true],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE, false],
  ])('with the alarm setting %i uses the alarm type %i', async (alarm, type, exact) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

    const { trigger, result } = await scheduleRequest();

    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: Date.UTC(2099, 0, 12, 8, 50),
      alarmManager: { type },
    });
    expect(result).toEqual({ exact });
  });

  it("sends a notification with two buttons that passes notifee's validation", async () => {
    const { notification } = await scheduleRequest();

    expect(validateAndroidNotification(notification.android)).toMatchObject({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      autoCancel: false,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [
        { title: 'Done', pressAction: { id: 'done' } },
        { title: 'In 5 min', pressAction: { id: 'snooze' } },
      ],
    });
  });

  it('escapes text as HTML', async () => {
    const { notification } = await scheduleRequest();

    expect(notification).toMatchObject({
      title: '&lt;b&gt;A &amp; B&lt;/b&gt;',
      body: 'First<br>Second',
      android: { style: { text: 'First<br>Second' } },
    });
  });

  it('gives the test reminder no buttons', async () => {
    const { notification } = await scheduleRequest({ ...REQUEST, occurrenceId: null });

    expect(notification.android.actions).toEqual([]);
  });

  it('does not list the summary that the system adds to a group', async () => {
    const { scheduler, notification } = await scheduleRequest();
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      { notification },
      { notification: { id: '2147483647' } },
    ]);

    expect(await scheduler.listDisplayedIds()).toEqual([REQUEST.id]);
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('sends plain text in the category that has the buttons', async () => {
    const { notification } = await scheduleRequest();

    const [[category]] = notifee.setNotificationCategories.mock.lastCall;
    expect(category.actions).toEqual([
      { id: 'done', title: 'Done' },
      { id: 'snooze', title: 'In 5 min' },
    ]);
    expect(validateNotification(notification)).toMatchObject({
      title: '<b>A & B</b>',
      ios: { categoryId: category.id },
    });
  });

  it('rounds the timestamp up to a second', async () => {
    const { trigger } = await scheduleRequest({ ...REQUEST, fireAt: '2099-01-12T08:55:00.400Z' });

    expect(trigger.timestamp).toBe(Date.UTC(2099, 0, 12, 8, 55, 1));
  });
});

it('lists a pending request as it was scheduled', async () => {
  const { scheduler, notification, trigger } = await scheduleRequest();
  notifee.getTriggerNotifications.mockResolvedValueOnce([{ notification, trigger }]);

  expect(await scheduler.listPending()).toEqual([REQUEST]);
});

it.each([
  ['cancel', 'cancelTriggerNotification', ['id']],
  ['dismiss', 'cancelDisplayedNotification', ['id']],
  ['cancelAll', 'cancelAllNotifications', []],
])('implements %s with %s', async (method, libraryMethod, parameters) => {
  const { scheduler } = await startScheduler();

  await scheduler[method](...parameters);

  expect(notifee[libraryMethod]).toHaveBeenCalledWith(...parameters);
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('an event from %s', subscription => {
  it.each([
    ['DELIVERED', undefined, { onDelivery: [[]] }],
    [
      'ACTION_PRESS',
      'snooze',
      { onAction: [[{ action: 'snooze', occurrenceId: REQUEST.occurrenceId }]] },
    ],
    ['PRESS', 'default', { emitOpenToday: [[]] }],
    ['APP_BLOCKED', undefined, { emitSystemEvent: [[]] }],
    ['TRIGGER_NOTIFICATION_CREATED', undefined, {}],
    ['DISMISSED', undefined, {}],
  ])('of type %s reaches only its handler', async (typeName, pressActionId, expectedCalls) => {
    const { handlers, notification } = await scheduleRequest();
    const [handleEvent] = notifee[subscription].mock.lastCall;

    await handleEvent({
      type: EventType[typeName],
      detail: { notification, pressAction: { id: pressActionId } },
    });

    const calls = Object.entries(handlers).map(([name, handler]) => [name, handler.mock.calls]);
    expect(Object.fromEntries(calls.filter(([, handlerCalls]) => handlerCalls.length > 0))).toEqual(
      expectedCalls,
    );
  });
});
