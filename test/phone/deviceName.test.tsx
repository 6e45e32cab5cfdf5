import { Platform } from 'react-native';
import { getDeviceName } from '../../mobile/services/deviceName';

test('getDeviceName returns the model', () => {
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ Manufacturer: 'samsung', Model: 'SM-S911B', interfaceIdiom: 'phone' });
  expect(getDeviceName()).toBe(Platform.select({ android: 'Samsung SM-S911B', ios: 'iPhone' }));
});
