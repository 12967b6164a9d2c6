import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Text';
import { unlock } from '@/src/lock/appLock';
import { Curtain } from './Curtain';

export function LockScreen(): ReactElement {
  useEffect(() => {
    void unlock();
    Keyboard.dismiss();
    // A link can open a form behind the lock.
    const shows = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => shows.remove();
  }, []);

  return (
    <Curtain testID="lock-screen">
      <Heading level={1} variant="title" center>
        Your budget is locked
      </Heading>
      <Button icon="lock-open-outline" label="Unlock" onPress={() => void unlock()} />
    </Curtain>
  );
}
