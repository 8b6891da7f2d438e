import { useDialogs } from '../../src/context/DialogContext';

/** Returns `showChoices(title, options, onChoose)`. Each option is `{ value, label, description }`. */
export function useChoiceMenu() {
  const { showMenu } = useDialogs();
  return function showChoices(title, options, onChoose) {
    const items = options.map(({ value, ...item }) => ({ ...item, onSelect: () => onChoose(value) }));
    return showMenu({ title, items });
  };
}
