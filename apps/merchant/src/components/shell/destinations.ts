import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';

export const tabs = [
  { href: '/orders', label: 'Orders', icon: ReceiptText },
  { href: '/queue', label: 'Queue', icon: Users },
  { href: '/reservations', label: 'Reservations', icon: CalendarDays },
  { href: '/menu', label: 'Menu', icon: Utensils },
  { href: '/more', label: 'More', icon: Ellipsis },
] as const;

export const railStops = [{ href: '/', label: 'Dashboard', icon: House }, ...tabs] as const;

export type Destination = (typeof railStops)[number];
