import { useState } from 'react';
import { useFormValues } from '../../../hooks/useFormValues';
import { buildGameChanges } from '../../../models/gameForm/formChanges';
import { findBlockingError, getGameHints } from '../../../models/gameForm/formChecks';
import { setGameFields } from '../../../models/gameForm/formValues';
import { isEmptyObject, keyById } from '../../../utils/collections';

/**
 * The game form's state, from the result of getGameFormSource. Unlike useForm it edits through
 * `applyEdit(editValues, ...args)`, whose identity is stable, so that a tap re-renders one row of a full roster.
 */
export function useGameForm(source) {
  const { values, setValues, setIsFrozen } = useFormValues(source.values);
  const [options, setOptions] = useState(source.options);
  const [playersById, setPlayersById] = useState(() => ({ ...source.playersById, ...keyById(source.options.players) }));
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const applyEdit = (editValues, ...args) => setValues((current) => editValues(current, ...args));
  const changes = buildGameChanges(source.values, values);
  const hints = getGameHints(values);
  const isDraft = values.status === 'draft';

  /** Replaces the players and teams on offer. A player who is no longer among them keeps their name. */
  function replaceOptions(newOptions) {
    setOptions(newOptions);
    setPlayersById((current) => ({ ...current, ...keyById(newOptions.players) }));
  }

  function validateForm() {
    setWasSubmitted(true);
    return findBlockingError(values) === null;
  }

  return {
    values,
    changes,
    hints,
    options,
    playersById,
    team: [...options.teams, source.team].find((team) => team?.id === values.teamId) ?? null,
    lockedPlayerIds: source.lockedPlayerIds,
    isDraft,
    // An edit that was reverted may already have been autosaved, so a draft stays dirty.
    isDirty: isDraft ? values !== source.values : !isEmptyObject(changes),
    submitError: wasSubmitted ? findBlockingError(values) : null,
    applyEdit,
    replaceOptions,
    setIsFrozen,
    validateForm,
    getFieldProps: (field) => ({
      value: values[field],
      onChange: (value) => applyEdit(setGameFields, { [field]: value }),
    }),
  };
}
