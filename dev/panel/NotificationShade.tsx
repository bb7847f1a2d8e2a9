import type { ReactElement } from 'react';

import type { FakeDevice } from '@test/fakes/FakeDevice';

export function NotificationShade({ device }: { device: FakeDevice }): ReactElement {
  const { displayed, triggers, timeZone } = device.state;
  const { labels } = device.services.scheduler;

  return (
    <section aria-label="Notification shade">
      {displayed.map(({ id, occurrenceId, title, body, deliveredAt }) => (
        <article key={id} className="notification">
          <div onClick={() => device.openToday()}>
            <p className="hint">
              Nawa · {new Date(deliveredAt).toLocaleTimeString('en-GB', { timeZone })}
            </p>
            <p dir="auto">
              <strong>{title}</strong>
            </p>
            <p dir="auto">{body}</p>
          </div>
          <div className="controls">
            {occurrenceId !== null && (
              <>
                <button onClick={() => device.pressAction(id, 'done')}>{labels?.done}</button>
                <button onClick={() => device.pressAction(id, 'snooze')}>{labels?.snooze}</button>
              </>
            )}
            <button onClick={() => device.services.scheduler.dismiss(id)}>Swipe away</button>
          </div>
        </article>
      ))}
      <p className="hint">
        {displayed.length} displayed, {triggers.length} pending
      </p>
    </section>
  );
}
