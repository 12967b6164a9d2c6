import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { orToast } from '@/components/forms/act';
import { ListRow } from '@/components/ui/List';
import { exportData } from '@/src/account/exportData';
import { useColors } from '@/src/theme/theme';

export function ExportRow({ title }: { title: string }): ReactElement {
  const colors = useColors();
  const [busy, setBusy] = useState(false);

  const start = (): void => {
    if (busy) return;
    setBusy(true);
    void orToast(exportData()).finally(() => setBusy(false));
  };

  return (
    <ListRow
      icon="download-outline"
      title={title}
      caption="Everything, as one CSV spreadsheet"
      trailing={busy && <ActivityIndicator color={colors.accent} aria-label="Making your file" />}
      onPress={start}
    />
  );
}
