import axios from 'axios';

import { standInsUrl } from '../addresses';
import { isSwitchedOffline } from '../offlineSwitch';

/** Calls the dev server's stand-in services, unless the workbench's offline switch is on. */
export const standInsClient = axios.create({ baseURL: standInsUrl, timeout: 10_000 });

standInsClient.interceptors.request.use((request) =>
  isSwitchedOffline.getState() ? Promise.reject(new Error('The offline switch is on')) : request,
);
