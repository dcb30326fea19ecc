import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { IosDateTimePicker } from '../../src/adapters/IosDateTimePicker';
import { AppThemeContext } from '../../src/hooks/useAppTheme';
import { buildTheme } from '../../src/theme/appTheme';

const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const darkTheme = buildTheme({
  isDark: true,
  textSize: 'standard',
  width: 390,
  height: 844,
  fontScale: 1,
});
const selectedValue = new Date('2027-01-11T22:45');
const props = {
  title: 'Reading time',
  initialValue: new Date('2027-01-12T10:20'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

async function renderPicker() {
  render(
    <SafeAreaInsetsContext value={insets}>
      <AppThemeContext value={darkTheme}>
        <IosDateTimePicker {...props} mode="datetime" />
      </AppThemeContext>
    </SafeAreaInsetsContext>,
  );
  return screen.findByTestId('date-time-picker');
}

function selectValue(value: Date): void {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: value.getTime() },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('confirms the selected value on Done', async () => {
  await renderPicker();
  selectValue(selectedValue);

  fireEvent.press(screen.getByText('Done'));

  expect(props.onConfirm.mock.calls).toEqual([[selectedValue]]);
});

it('discards the selected value on Cancel', async () => {
  await renderPicker();
  selectValue(selectedValue);

  fireEvent.press(screen.getByText('Cancel'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it('uses a 24-hour locale', async () => {
  expect(await renderPicker()).toHaveProp('locale', 'en-GB');
});

it('follows the app theme', async () => {
  expect(await renderPicker()).toHaveProp('themeVariant', 'dark');
});
