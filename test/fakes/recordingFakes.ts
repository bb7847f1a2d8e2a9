import { createStore } from 'zustand/vanilla';

import type { Direction } from '@/shared/lib';
import type {
  ExternalApps,
  Haptics,
  HomeWidget,
  HomeWidgetContent,
  LayoutDirection,
  Logger,
  ScreenReader,
  SystemAppearance,
} from '@/shared/platform';
import type { Appearance } from '@/shared/theme';

// These fakes only record what the app sends them.

export class FakeHomeWidget implements HomeWidget {
  content: HomeWidgetContent | null = null;
  updateCount = 0;
  contentRequestHandler?: () => Promise<HomeWidgetContent>;

  async update(content: HomeWidgetContent): Promise<void> {
    this.updateCount += 1;
    this.content = content;
  }

  onContentRequest(handler: () => Promise<HomeWidgetContent>): void {
    this.contentRequestHandler = handler;
  }
}

export class FakeExternalApps implements ExternalApps {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeHaptics implements Haptics {
  impactCount = 0;

  playLightImpact(): void {
    this.impactCount += 1;
  }
}

export class FakeLayoutDirection implements LayoutDirection {
  readonly direction = createStore<Direction>(() => 'ltr');

  setDirection(direction: Direction): void {
    this.direction.setState(direction);
  }
}

export class FakeSystemAppearance implements SystemAppearance {
  appearance: Appearance = 'system';

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }
}

export class FakeScreenReader implements ScreenReader {
  isRunning = false;
  readonly announcements: string[] = [];

  isEnabled(): boolean {
    return this.isRunning;
  }

  announce(message: string): void {
    this.announcements.push(message);
  }
}

export class FakeLogger implements Logger {
  readonly entries: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown): void {
    this.entries.push({ message, error });
  }
}
