import type { LucideIcon } from 'lucide-react-native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import MapPin from 'lucide-react-native/icons/map-pin';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import Toilet from 'lucide-react-native/icons/toilet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { CardKind } from '@/core/contract/info';

export const KIND_ICONS: Record<CardKind, LucideIcon> = {
  traffic: TriangleAlert,
  flight: PlaneLanding,
  toilet: Toilet,
  stand: MapPin,
  tunnel: Route,
  lpg: Fuel,
  border: Flag,
  event: Ticket,
  fleet: CarTaxiFront,
};
