import { createRequiredContext } from '@/shared/lib';

import type { PlatformServices } from './services';

export const [PlatformContext, usePlatform] = createRequiredContext<PlatformServices>('Platform');
