import type glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { SFSymbol } from 'sf-symbols-typescript';
import type { WidgetIcon } from '@/core/whole/widgets/face';

/** The iOS extension has no fonts of its own, so each icon has a twin among the system's symbols. */
export const ICONS: Record<WidgetIcon, { ionicon: keyof typeof glyphs; symbol: SFSymbol }> = {
  spend: { ionicon: 'cart-outline', symbol: 'cart' },
  save: { ionicon: 'shield-checkmark-outline', symbol: 'checkmark.shield' },
  invest: { ionicon: 'trending-up-outline', symbol: 'chart.line.uptrend.xyaxis' },
  goals: { ionicon: 'flag-outline', symbol: 'flag' },
  wallet: { ionicon: 'wallet-outline', symbol: 'wallet.pass' },
  signIn: { ionicon: 'person-circle-outline', symbol: 'person.crop.circle' },
  paycheck: { ionicon: 'cash-outline', symbol: 'banknote' },
  expense: { ionicon: 'card-outline', symbol: 'creditcard' },
  calendar: { ionicon: 'calendar-clear-outline', symbol: 'calendar' },
  payday: { ionicon: 'sparkles', symbol: 'sparkles' },
  late: { ionicon: 'time-outline', symbol: 'clock' },
  low: { ionicon: 'speedometer-outline', symbol: 'gauge.low' },
  over: { ionicon: 'alert-circle', symbol: 'exclamationmark.circle.fill' },
  refresh: { ionicon: 'refresh-outline', symbol: 'arrow.clockwise' },
  streak: { ionicon: 'flame', symbol: 'flame.fill' },
  moves: { ionicon: 'checkbox-outline', symbol: 'checkmark.square' },
  bill: { ionicon: 'receipt-outline', symbol: 'doc.plaintext' },
  clear: { ionicon: 'checkmark-circle-outline', symbol: 'checkmark.circle' },
};
