import { tunnelSchema, type Tunnel } from './tunnel';
import tunnelsJson from './tunnels.json';

export const BUNDLED_TUNNELS: readonly Tunnel[] = tunnelSchema.array().parse(tunnelsJson);

/** The date on which `tunnels.json` was last compared with the published tolls. */
export const BUNDLED_TUNNELS_AS_OF = '2027-01-07';
