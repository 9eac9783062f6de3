import { renderInApp, signIn } from '@test/render';
import { stubServer } from '@test/server';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { PhotoPager } from '@/components/files/PhotoPager';

jest.mock('@/components/files/FileImage', () => ({ FileImage: () => null }));

const stage = { width: 400, height: 400 };
const photo = { label: 'Pool', size: stage, uri: undefined, seeThrough: false };

beforeEach(async () => {
  stubServer({});
  await signIn();
  jest.useFakeTimers();
  renderInApp(<PhotoPager ids={['pool', 'lake']} index={0} onIndex={jest.fn()} {...{ stage, photo }} />);
});
afterEach(() => jest.useRealTimers());

/** Spreads two fingers by this factor around a point, and answers where the photo then is. */
function pinch(scale: number, focalX = 200, focalY = 200) {
  const fingers = [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale },
    { state: State.END, scale },
  ];
  act(() => {
    fireGestureHandler(
      getByGestureTestId('pinch'),
      fingers.map((event) => ({ ...event, focalX, focalY })),
    );
    jest.advanceTimersByTime(100);
  });
  return Object.assign({}, ...(getAnimatedStyle(screen.getByLabelText('Pool')) as any).transform);
}

test('a pinch zooms around the point between the fingers', () => {
  expect(pinch(2, 300, 100)).toEqual({ scale: 2, translateX: -100, translateY: 100 });
});

test('a pinch stops at five times, and pinching in brings the whole photo back to the middle', () => {
  expect(pinch(20, 0, 0).scale).toBe(5);
  expect(pinch(0.01)).toEqual({ scale: 1, translateX: expect.closeTo(0), translateY: expect.closeTo(0) });
});
