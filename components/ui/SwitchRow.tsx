import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import type { FieldProps } from './Field';
import type { IconName } from './Icon';
import { ListRow } from './List';
import { Touchable } from './Touchable';

/** A row for a `ListCard`. All of it is the switch, so it is easy to hit. */
export function SwitchRow({
  icon,
  label,
  hint,
  value,
  onChange,
}: FieldProps<boolean> & { icon: IconName }): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
    >
      <ListRow icon={icon} title={label} caption={hint} action={track} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.muted },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
