import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton, renderComponent } from '@/test/components';

import { Sheet } from './Sheet';

function SiblingSheets() {
  const [isFirstOpen, setIsFirstOpen] = useState(true);
  return (
    <>
      <Sheet isOpen={isFirstOpen} onClose={() => setIsFirstOpen(false)} title="First" />
      <Sheet isOpen onClose={jest.fn()} title="Second" />
    </>
  );
}

test('a sheet waits for an open sibling to close', async () => {
  renderComponent(<SiblingSheets />);
  await screen.findByText('First');
  expect(screen.queryByText('Second')).toBeNull();
  await pressButton('Close');
  await screen.findByText('Second');
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});
