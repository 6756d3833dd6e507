import { createDevicePorts } from '@/device';
import { launch } from '@/launch';

launch(createDevicePorts());
