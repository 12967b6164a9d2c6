import type { IconName } from '@/components/ui/Icon';
import type { Category } from '@/core/features/spending/records';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'fast-food-outline',
  shopping: 'bag-handle-outline',
  fun: 'game-controller-outline',
  transport: 'car-outline',
  bills: 'document-text-outline',
  school: 'school-outline',
  care: 'heart-outline',
  gifts: 'gift-outline',
  other: 'pricetag-outline',
};
