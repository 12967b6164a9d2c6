import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { IsPlaying, Motion, RISE } from './Motion';

test('a skipped scene gets new views, which cannot be left on a frame of the animation', () => {
  const mounted = jest.fn();
  function Amount() {
    useEffect(() => void mounted(), []);
    return <Text>$500</Text>;
  }
  const scene = (isPlaying) => (
    <IsPlaying value={isPlaying}>
      <Motion frames={RISE}>
        <Amount />
      </Motion>
    </IsPlaying>
  );
  render(scene(true));
  expect(screen.root).toHaveStyle({ animationName: RISE });
  screen.rerender(scene(false));
  expect(screen.root).not.toHaveStyle({ animationName: RISE });
  expect(mounted).toHaveBeenCalledTimes(2);
});
