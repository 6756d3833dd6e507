import { Platform } from 'react-native';

import { launch } from '@/launch';

// Each branch loads modules that throw on import on the other platform.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  const {
    createBrowserPorts,
  }: typeof import('./standIns/browserPorts') = require('./standIns/browserPorts');
  const { Workbench }: typeof import('./workbench/Workbench') = require('./workbench/Workbench');
  launch(createBrowserPorts(), Workbench);
} else {
  const {
    createDevelopmentBuildPorts,
  }: typeof import('./standIns/developmentBuildPorts') = require('./standIns/developmentBuildPorts');
  launch(createDevelopmentBuildPorts());
}
