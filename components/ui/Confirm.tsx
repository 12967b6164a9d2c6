import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { Button } from './Button';
import { Layer } from './Layer';
import { Column } from './Layout';
import { Heading, Text } from './Text';

interface Question {
  title: string;
  body: string;
  yes: string;
  no?: string;
  danger?: boolean;
}

const useQuestion = create<{ asked: (Question & { answer(yes: boolean | null): void }) | null }>(() => ({
  asked: null,
}));

/** Closes the open question, if there is one. */
export const dropQuestion = (): void => useQuestion.getState().asked?.answer(null);

/** Asks before something that cannot be undone. */
export const confirm = (question: Question): Promise<boolean> => choose(question).then(Boolean);

/** For a question whose two answers both do something. Null means that it was closed unanswered. */
export function choose(question: Question): Promise<boolean | null> {
  dropQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean | null): void => {
      useQuestion.setState({ asked: null });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { asked } = useQuestion();
  if (!asked) return null;
  return (
    <Layer label={asked.title} onClose={() => asked.answer(null)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Column gap="sm">
            <Heading maxFontSizeMultiplier={1.8}>{asked.title}</Heading>
            <Text tone="muted">{asked.body}</Text>
          </Column>
          <Column gap="sm">
            <Button
              kind={asked.danger ? 'danger' : 'primary'}
              label={asked.yes}
              onPress={() => asked.answer(true)}
            />
            <Button kind="secondary" label={asked.no ?? 'Cancel'} onPress={() => asked.answer(false)} />
          </Column>
        </View>
      </ScrollView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
