import { tunnelSchema, type Tunnel } from './tunnel';
import tunnelsJson from './tunnels.json';

export const BUNDLED_TUNNELS: readonly Tunnel[] = tunnelSchema.array().parse(tunnelsJson);
