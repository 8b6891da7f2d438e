import { DISCIPLINE_LABELS, SHORT_NAME_MAX_LENGTH } from '../../models/team';
import { toOptions } from '../../utils/collections';
import { ImageField } from '../profiles/ImageField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Columns } from '../ui/Columns';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';

const DISCIPLINE_HINTS = {
  boys: 'With faceoffs and penalties.',
  girls: 'With draws, free positions and cards.',
};

/** The fields of a `form` on teamInputSchema. */
export function TeamFields({ form, seasonHint }) {
  return (
    <Panel>
      <TextField label="Team name" autoCapitalize="words" autoCorrect={false} {...form.getFieldProps('name')} />
      <Columns>
        <TextField
          label="Short name"
          hint={`Up to ${SHORT_NAME_MAX_LENGTH} characters, for the scoreboard.`}
          autoCorrect={false}
          {...form.getFieldProps('shortName')}
        />
        <TextField label="Season" hint={seasonHint} autoCapitalize="words" {...form.getFieldProps('season')} />
      </Columns>
      <TextField label="Home field" autoCapitalize="words" {...form.getFieldProps('homeField')} />
      <ChoiceChips
        label="Rules"
        hint={DISCIPLINE_HINTS[form.values.discipline]}
        options={toOptions(DISCIPLINE_LABELS)}
        {...form.getFieldProps('discipline')}
      />
      <ImageField noun="logo" format="png" {...form.getFieldProps('logoUri')} />
    </Panel>
  );
}
