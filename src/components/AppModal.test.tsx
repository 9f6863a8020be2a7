import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppThemeContext } from '../context/AppThemeContext';
import { AppModal } from './AppModal';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 1],
  ['android', 2],
])('on %s, two nested modals use %d native ones', async (os, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', os);

  render(
    <AppThemeContext value={{ direction: 'ltr' }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <AppModal label="Lower">
          <AppModal label="Upper">
            <Text>Content</Text>
          </AppModal>
        </AppModal>
      </SafeAreaInsetsContext>
    </AppThemeContext>,
  );

  await screen.findByText('Content');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(expectedCount);
});
