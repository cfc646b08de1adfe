import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['an enabled', {}, 1],
  ['a loading', { isLoading: true }, 0],
  ['a disabled', { disabled: true }, 0],
])('pressing %s button (%j) calls onPress %i times', (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
