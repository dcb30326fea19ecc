import Share from 'react-native-share';
import { openShareSheet } from '../../src/adapters/openShareSheet.android';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fileUri = 'file:///cache/export/backup.json';

it('shares the file as JSON without failing on cancel', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  await openShareSheet(fileUri);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/export/backup.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it.each([
  [true, 'completed'],
  [false, 'cancelled'],
])('reports success=%s as %s', async (success, expectedOutcome) => {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

  expect(await openShareSheet(fileUri)).toBe(expectedOutcome);
});
