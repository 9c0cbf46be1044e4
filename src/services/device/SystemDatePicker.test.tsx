import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDatePicker } from './SystemDatePicker';

afterEach(() => jest.restoreAllMocks());

function createPicker() {
  return (
    <SystemDatePicker
      title="Start"
      initialDate="2027-01-04"
      onSelect={jest.fn()}
      onCancel={jest.fn()}
    />
  );
}

it("opens Android's dialog once when its handlers change", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const { rerender, unmount } = render(createPicker());

  rerender(createPicker());
  unmount();

  expect(openDialog).toHaveBeenCalledTimes(1);
});
