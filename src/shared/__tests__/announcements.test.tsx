import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from '../atoms/TextField';
import { Notice } from '../components/Notice';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const listAnnouncements = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

test("a field's error is announced on iOS, where live regions do nothing", async () => {
  await render(<TextField label="MAC address" error="Too short" />);

  expect(listAnnouncements()).toEqual(Platform.OS === 'ios' ? ['Too short'] : []);
});

test('an alarm notice is announced on iOS, where live regions do nothing', async () => {
  await render(<Notice tone="alarm" title="Transfer failed" />);

  expect(listAnnouncements()).toEqual(Platform.OS === 'ios' ? ['Transfer failed'] : []);
});

test('a notice of another tone is not announced', async () => {
  await render(<Notice tone="info" title="Offline" />);

  expect(listAnnouncements()).toEqual([]);
});
