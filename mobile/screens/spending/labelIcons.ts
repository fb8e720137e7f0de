import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Label } from '../../../src/spending/labels';

export const LABEL_ICONS: Record<Label['icon'], LucideIcon> = {
  basket: ShoppingBasket,
  coffee: Coffee,
  house: House,
  bus: Bus,
  receipt: ReceiptText,
  bag: ShoppingBag,
  heart: HeartPulse,
  ticket: Ticket,
  plane: Plane,
  car: Car,
  education: GraduationCap,
  pet: PawPrint,
  baby: Baby,
  sport: Dumbbell,
  phone: Smartphone,
  gift: Gift,
  briefcase: Briefcase,
  coins: Coins,
  savings: PiggyBank,
  cash: Banknote,
  wallet: Wallet,
  card: CreditCard,
  bank: Landmark,
  shapes: Shapes,
};
