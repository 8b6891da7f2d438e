import { useChoiceMenu } from '../hooks/useChoiceMenu';
import { Pill } from './Pill';

/** Shows which of `options` has `value`, and opens them as a menu. */
export function ChoicePill({ label, icon, options, value, onChange, disabled }) {
  const showChoices = useChoiceMenu();
  return (
    <Pill
      label={label}
      icon={icon}
      detail={options.find((option) => option.value === value)?.label}
      disabled={disabled}
      onPress={() => showChoices(label, options, onChange)}
    />
  );
}
