import { fireEvent, screen } from '@testing-library/react-native';
import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn } from '@test/render';
import { stubServer } from '@test/server';
import { StatsScreen } from '@/components/stats/StatsScreen';

// The chart library starts timers that it never clears, and real ones would outlive the test.
jest.useFakeTimers();

const section = aSection({ key: 'stats', type: 'stats', level: 'read' });

function statsOf(visitors: number[]) {
  const figures = {
    avgSeconds: 83,
    devices: { mobile: 3, desktop: 1, tablet: 0 },
    topPages: [{ path: '/rooms', views: 8 }],
  };
  const total = visitors.reduce((sum, count) => sum + count);
  const days = visitors.map((count, index) => ({
    ...figures,
    date: `2027-05-0${index + 1}`,
    visitors: count,
    pageViews: 2 * count,
  }));
  return { ...figures, days, totals: { visitors: total, pageViews: 2 * total } };
}

test('shows the figures of a range, lets a screen reader step through its days, and says when one is empty', async () => {
  stubServer({ 'GET /stats': ({ params }) => statsOf(params.days === 30 ? [1, 3, 0] : [0, 0, 0]) });
  await signIn(aManifest({ sections: [section] }));
  renderInApp(<StatsScreen section={section} />);
  for (const label of ['Visitors: 4', 'Page views: 8', 'Average time: 1 min 23 s', 'Mobile: 75%'])
    await screen.findByLabelText(label);
  expect(screen.getByText('/rooms')).toBeOnTheScreen();

  const chart = screen.getByLabelText('Daily visitors and page views');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: '2 May, 3 visitors, 6 page views' });

  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  await screen.findByText('No visits recorded in this period');
});
