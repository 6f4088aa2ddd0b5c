import { render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { DepsContext } from '../contexts/DepsContext';
import useExitOnBack from '../features/lock/hooks/useExitOnBack';
import createBackButtonAdapter from './backButton';

const deps = { backButton: createBackButtonAdapter() };
const backHandlers = new Set();
const goBack = jest.fn(() => true);

// Android calls the newest handler first and stops at the first that returns true.
const pressBack = () => [...backHandlers].reverse().some((handler) => handler());

// Like NavigationContainer, this subscribes to BackHandler directly when it mounts.
function Navigator() {
  useEffect(() => BackHandler.addEventListener('hardwareBackPress', goBack).remove, []);
  return null;
}

function Gate({ isLocked, children }) {
  useExitOnBack(isLocked);
  return children;
}

function TestApp({ isLocked, hasNavigator }) {
  return (
    <DepsContext value={deps}>
      <Gate isLocked={isLocked}>{hasNavigator && <Navigator />}</Gate>
    </DepsContext>
  );
}

it('exits the app while locked, also if the navigator subscribes after the lock', () => {
  jest.spyOn(BackHandler, 'exitApp');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => void backHandlers.delete(handler) };
  });

  const { rerender } = render(<TestApp isLocked />);
  rerender(<TestApp isLocked hasNavigator />);
  pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  expect(goBack).not.toHaveBeenCalled();

  rerender(<TestApp hasNavigator />);
  pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  expect(goBack).toHaveBeenCalledTimes(1);
});
