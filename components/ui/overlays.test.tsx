import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Cover } from '@/components/game/Cover';
import { Screen } from './Screen';

test('a footer gives up the home bar’s room when it rides on the keyboard', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
      <Screen testID="form" footer={<Text>Save</Text>} />
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByTestId('form')).toHaveStyle({ paddingBottom: 48 });
  expect(screen.UNSAFE_getAllByType(KeyboardStickyView).flatMap(({ props }) => props.offset ?? [])).toEqual([
    { opened: 48 },
  ]);
});

test('a screen reader cannot reach what is behind a celebration', () => {
  render(
    <View>
      <Text>Home</Text>
      <Cover label="Payday" onClose={() => {}} />
    </View>,
  );
  if (Platform.OS === 'ios') expect(screen.queryByText('Home')).toBeNull();
  else expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(true);
});
