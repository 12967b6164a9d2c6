import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Column, layout, Row } from './Layout';
import { RevealContext } from './reveal';
import { Text } from './Text';

/** What `form.field(name)` hands to any field. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

export function Problem({ children }: { children: string | null | undefined }): ReactElement | null {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) reveal(view.current);
  }, [children, reveal]);

  if (!children) return null;
  return (
    <View ref={view} collapsable={false}>
      <Row gap="sm" role="alert" aria-live="assertive">
        <Icon name="alert-circle-outline" size={16} tone="danger" />
        <Text variant="label" tone="danger" style={layout.grow}>
          {children}
        </Text>
      </Row>
    </View>
  );
}

type FrameProps = Pick<FieldProps<unknown>, 'label' | 'error' | 'hint'> & {
  hideLabel?: boolean;
  children: ReactNode;
};

export function Field({ label, error, hint, hideLabel, children }: FrameProps): ReactElement {
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      <Problem>{error}</Problem>
      {hint !== undefined && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
