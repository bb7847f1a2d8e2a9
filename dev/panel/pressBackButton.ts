import { navigationRef } from '@/app/navigation/navigationRef';

/** Does what Paper and React Navigation do on Android; their web builds ignore `BackHandler`. */
export function pressBackButton(): void {
  const backdrop = document.querySelector<HTMLElement>('[data-testid=modal-backdrop]');
  if (backdrop) {
    backdrop.click();
  } else if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}
