import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DesignSystemProvider } from '@/components/DesignSystemProvider';

export function renderComponent(element: ReactElement): void {
  render(<DesignSystemProvider themeName="light">{element}</DesignSystemProvider>);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
