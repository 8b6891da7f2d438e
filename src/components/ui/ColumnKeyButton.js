import { useDialogs } from '../../context/DialogContext';
import { Button } from './Button';

/** Spells out the abbreviated `columns` of the DataTable named `tableLabel`. */
export function ColumnKeyButton({ tableLabel, columns }) {
  const { showAlert } = useDialogs();

  function showKey() {
    const lines = columns
      .filter((column) => column.abbreviation !== column.label)
      .map((column) => `${column.abbreviation}: ${column.label}`);
    showAlert({ title: 'Key to the columns', message: lines.join('\n') });
  }

  return <Button variant="plain" label="Key" accessibleName={`Key to ${tableLabel}`} onPress={showKey} />;
}
