import { useState } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Glyph } from '../../components/ui/Glyph';
import { MenuRow } from '../../components/ui/MenuRow';
import { Panel } from '../../components/ui/Panel';
import { HELP_TOPICS } from './helpTopics';
import { TextSection } from './TextSection';

function TopicPanel({ title, icon, entries }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = <Glyph name={isExpanded ? 'collapse' : 'expand'} color="muted" />;
  return (
    <Panel>
      <MenuRow
        icon={icon}
        label={title}
        aria-expanded={isExpanded}
        trailing={chevron}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && entries.map(([heading, text]) => <TextSection key={heading} heading={heading} text={text} />)}
    </Panel>
  );
}

export function HelpTopicsScreen({ navigation }) {
  return (
    <ScreenFrame title="Help" onBack={navigation.goBack}>
      <ScrollBody>
        {HELP_TOPICS.map((topic) => (
          <TopicPanel key={topic.title} {...topic} />
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}
