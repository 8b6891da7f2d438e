import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StepThumbnail } from '../../components/tactics/PlayListCard';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { ListCard } from '../../components/ui/ListCard';
import { Panel } from '../../components/ui/Panel';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useServiceContext } from '../../context/ServiceContext';
import { useSetting } from '../../hooks/queries/useSetting';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordId } from '../../hooks/useRecordId';
import { FIELD_TYPES } from '../../models/play/fieldTypes';
import { buildTemplateSteps } from '../../models/play/templates/buildTemplateSteps';
import { PLAY_TEMPLATES } from '../../models/play/templates/playTemplates';
import { createBlankPlay, createPlayFromTemplate } from '../../services/playService';
import { toOptions } from '../../utils/collections';
import { formatCount, joinParts } from '../../utils/text';

const DISCIPLINE_OPTIONS = toOptions({ boys: 'Men’s', girls: 'Women’s' });

function TemplateCard({ template, onPress }) {
  const [firstStep] = buildTemplateSteps({ ...template, steps: template.steps.slice(0, 1) });
  return (
    <ListCard
      title={template.name}
      subtitle={joinParts(template.summary, formatCount(template.steps.length, 'step'))}
      leading={<StepThumbnail fieldType={template.fieldType} step={firstStep} />}
      onPress={onPress}
    />
  );
}

export function NewPlayScreen({ navigation }) {
  const context = useServiceContext();
  const playId = useRecordId();
  const { value: discipline, isPending, saveValue } = useSetting('tacticsDiscipline', 'boys');
  const [chooseDiscipline] = useAsyncAction(saveValue);
  const [startPlay] = useAsyncAction(async (createPlay, options) => {
    await createPlay(context, { ...options, id: playId });
    if (navigation.isFocused()) navigation.replace('PlayEditor', { playId });
  });

  const fieldTypes = Object.keys(FIELD_TYPES).filter((fieldType) => FIELD_TYPES[fieldType].discipline === discipline);
  const header = (
    <>
      <SegmentedTabs label="Field" options={DISCIPLINE_OPTIONS} value={discipline} onChange={chooseDiscipline} />
      <Panel title="Start blank">
        <Columns>
          {fieldTypes.map((fieldType) => (
            <Button
              key={fieldType}
              variant="tinted"
              icon="add"
              label={FIELD_TYPES[fieldType].isFull ? 'Full field' : 'Half field'}
              onPress={() => startPlay(createBlankPlay, { fieldType })}
            />
          ))}
        </Columns>
      </Panel>
      <SectionHeading>Or start from a template</SectionHeading>
    </>
  );

  return (
    <ScreenFrame title="New Play" onBack={navigation.goBack}>
      {!isPending && (
        <RecordList
          items={PLAY_TEMPLATES.filter((template) => fieldTypes.includes(template.fieldType))}
          header={header}
          renderItem={(template) => (
            <TemplateCard
              template={template}
              onPress={() => startPlay(createPlayFromTemplate, { templateId: template.id })}
            />
          )}
        />
      )}
    </ScreenFrame>
  );
}
