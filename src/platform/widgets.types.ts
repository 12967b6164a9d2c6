import type { WidgetKind, WidgetSnapshot } from '@/core/whole/widgets/snapshot';

export interface WidgetHost {
  /** Writes the snapshot where the widgets read it, and has them drawn again. */
  show(snapshot: WidgetSnapshot): Promise<void>;
  /** Asks the launcher to add a widget, and answers whether it could ask. Android only. */
  pin?(kind: WidgetKind): Promise<boolean>;
}
