import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
import { Field } from '../../../components/ui/Field';
import { Panel } from '../../../components/ui/Panel';
import { TextField } from '../../../components/ui/TextField';

const PROMPTS = ['Rides', 'Clears', 'Player roles', 'Practice lessons'];

export function NotesPanel({ value, onChange }) {
  const inputRef = useRef(null);

  function appendPrompt(prompt) {
    onChange([value.trimEnd(), `${prompt}: `].filter(Boolean).join('\n\n'));
    inputRef.current.focus();
  }

  return (
    <Panel>
      <TextField
        ref={inputRef}
        label="Game notes"
        placeholder="What worked, and what needs work?"
        multiline
        value={value}
        onChange={onChange}
        style={styles.input}
      />
      <Field label="Add a heading">
        <Columns>
          {PROMPTS.map((prompt) => (
            <Button
              key={prompt}
              variant="tinted"
              label={prompt}
              disabled={value.includes(`${prompt}:`)}
              onPress={() => appendPrompt(prompt)}
            />
          ))}
        </Columns>
      </Field>
    </Panel>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 168 } });
