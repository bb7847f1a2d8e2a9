import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeServices } from './src/app/adapters';
import { createAppRuntime } from './src/app/createAppRuntime';

// Runs in every process, with or without a UI, and registers all foreground and background handlers.
const runtime = createAppRuntime(createNativeServices());

AppRegistry.registerComponent(appName, () => {
  runtime.handleUiStart();
  // Required here, so that a background run loads no screen.
  const { createRootComponent } = require('./src/app/createRootComponent');
  return createRootComponent(runtime);
});
