import { useState } from 'react';
import { View } from 'react-native';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/ToggleRows';

/** Asks which notes a game report includes. Closes with the `noteChoices` of shareGameReport. */
export function ReportNotesDialog({ hasGameNotes, hasLineNotes, onClose }) {
  const [includeGameNotes, setIncludeGameNotes] = useState(false);
  const [includeLineNotes, setIncludeLineNotes] = useState(false);
  return (
    <DialogCard
      title="Include notes?"
      message="Notes stay out of the report unless you turn them on."
      onCancel={() => onClose()}
      confirmButton={<Button label="Create PDF" onPress={() => onClose({ includeGameNotes, includeLineNotes })} />}
    >
      <View>
        {hasGameNotes && <SwitchRow label="Game notes" value={includeGameNotes} onChange={setIncludeGameNotes} />}
        {hasLineNotes && (
          <SwitchRow
            label="Notes on players"
            description="From this game only, never from their profiles"
            value={includeLineNotes}
            onChange={setIncludeLineNotes}
          />
        )}
      </View>
    </DialogCard>
  );
}
