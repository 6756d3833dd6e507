import { createContext } from 'react';

import type { AppServices } from '@/services/appServices';
import type { Driver } from '@/services/driver';

export const AppServicesContext = createContext<AppServices | null>(null);

export const SignedInDriverContext = createContext<Driver | null>(null);
