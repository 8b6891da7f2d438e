import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { parseRoster } from '../../models/roster/parseRoster';
import { getErrorMessage } from '../../services/getErrorMessage';
import { pickRosterFile } from '../../services/rosterImportService';
import { ScreenFooter } from '../layout/ScreenFrame';
import { ScrollBody } from '../layout/ScrollBody';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';

const EXAMPLE_TEXT = '22 Maya Grant A\n00 José Reyes G\nKai Ito #18';

/** Takes pasted `text` or a file, and calls `onParsed` with the result of parseRoster. `children` are further fields. */
export function RosterSource({ text, onChangeText, onParsed, children }) {
  const context = useServiceContext();
  const [errorMessage, setErrorMessage] = useState(null);

  const [readRoster, isReading] = useAsyncAction(async (source) => {
    Keyboard.dismiss();
    setErrorMessage(null);
    const loadRoster = source === 'file' ? () => pickRosterFile(context) : () => parseRoster(text);
    try {
      onParsed(await loadRoster());
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  function changeText(nextText) {
    setErrorMessage(null);
    onChangeText(nextText);
  }

  return (
    <>
      <ScrollBody>
        <Panel
          title="Paste your list"
          subtitle="Copy it from a spreadsheet, an email or a web page, or choose a CSV file."
        >
          <TextField
            label="One player per line"
            hint="Only names, numbers, positions and hands are read. Nothing is saved until you have reviewed it."
            placeholder={EXAMPLE_TEXT}
            multiline
            autoCapitalize="words"
            autoCorrect={false}
            style={styles.input}
            value={text}
            onChange={changeText}
          />
          {children}
        </Panel>
      </ScrollBody>
      <ScreenFooter>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <Columns>
          <Button variant="secondary" icon="import" label="Choose a file" onPress={() => readRoster('file')} />
          <Button label="Review" isBusy={isReading} onPress={() => readRoster('text')} />
        </Columns>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
