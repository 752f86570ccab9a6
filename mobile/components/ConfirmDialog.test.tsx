import { pressButton, renderComponent } from '@/test/components';

import { Button } from './Button';
import { useConfirm } from './ConfirmDialog';
import { Sheet } from './Sheet';

function SheetWithDialog({ onAnswer }) {
  const confirm = useConfirm();
  const openDialog = () => confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onAnswer);
  return (
    <Sheet isOpen onClose={jest.fn()} title="Expense">
      <Button label="Ask" onPress={openDialog} />
    </Sheet>
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('a dialog opened from a sheet resolves %s to %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  renderComponent(<SheetWithDialog onAnswer={onAnswer} />);
  await pressButton('Ask');
  await pressButton(buttonName);
  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});
