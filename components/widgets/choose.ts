import { showToast } from '@/components/ui/Toast';
import type { WidgetChoices } from '@/core/whole/widgets/snapshot';
import { changeWidgetSettings } from '@/src/widgets/settings';

export async function choose(choices: Partial<WidgetChoices>): Promise<void> {
  if (!(await changeWidgetSettings(choices))) showToast('That didn’t save. Try again.');
}
