import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToLeave } from './askToLeave';
import type { Form } from './useForm';

/** Asks before Back drops what was typed into a form on this screen. */
export function useAskBeforeBack({ dirty, isSubmitted }: Pick<Form<object>, 'dirty' | 'isSubmitted'>): void {
  const navigation = useNavigation();
  useEffect(() => {
    // iOS finishes a back swipe before it can be questioned.
    navigation.setOptions({ gestureEnabled: !dirty });
    if (!dirty) return;
    return navigation.addListener('beforeRemove', (event) => {
      if (isSubmitted() || event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      void askToLeave().then((leave) => leave && navigation.dispatch(event.data.action));
    });
  }, [navigation, dirty, isSubmitted]);
}
