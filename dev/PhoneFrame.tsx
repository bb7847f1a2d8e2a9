import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { toWallClock } from '@/shared/lib';
import { DeviceScreen } from '@test/fakes/DeviceScreen';
import type { FakeDevice } from '@test/fakes/FakeDevice';

import { usePolling } from './usePolling';

const INSETS = { top: 44, bottom: 20, left: 0, right: 0 };

function StatusBarClock({ device }: { device: FakeDevice }): ReactElement {
  usePolling();
  const { time } = toWallClock(device.state.nowMs, device.state.timeZone);
  return <div className="status-bar" data-time={time} />;
}

export function PhoneFrame({ device }: { device: FakeDevice }): ReactElement {
  const { isForeground } = useStore(device.process.ui);
  const [frame, setFrame] = useState<Rect | null>(null);
  // react-native-web resolves start and end from `dir`, which React Native's types do not declare.
  const directionProps = { dir: useStore(device.services.layoutDirection.direction) };

  return (
    <main className="phone">
      <View
        {...directionProps}
        style={styles.screen}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={INSETS}>
            {frame && <DeviceScreen device={device} />}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {!isForeground && (
        <div className="launcher">
          <button onClick={() => device.openApp()}>Open Nawa</button>
        </div>
      )}
      <StatusBarClock device={device} />
    </main>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
