import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareParking from 'lucide-react-native/icons/square-parking';

import type { ExpenseKind, IncomeMethod } from '@/core/contract/shift';

export const LINE_ICONS: Record<IncomeMethod | ExpenseKind, LucideIcon> = {
  cash: Banknote,
  qr: QrCode,
  octopus: Nfc,
  card: CreditCard,
  app: Smartphone,
  fuel: Fuel,
  toll: Route,
  rent: KeyRound,
  parking: SquareParking,
  other: CircleEllipsis,
};
