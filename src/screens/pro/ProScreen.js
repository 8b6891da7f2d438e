import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Drawing } from '../../components/ui/Drawing';
import { HeroCard } from '../../components/ui/HeroCard';
import { Panel } from '../../components/ui/Panel';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Typography } from '../../components/ui/Typography';
import { useIsPro } from '../../hooks/pro/useIsPro';
import { SPACING } from '../../styles/tokens';
import { PRO_FEATURES } from './proFeatures';
import { PurchaseFooter } from './PurchaseFooter';

function FeaturePanel({ feature, isPro, onOpen }) {
  return (
    <Panel style={styles.feature}>
      <Drawing drawing={feature.thumbnail} style={styles.thumbnail} />
      <View style={styles.texts}>
        <SectionHeading>{feature.title}</SectionHeading>
        <Typography variant="small" color="muted">
          {isPro ? feature.directions : feature.description}
        </Typography>
        {isPro && <Button variant="tinted" label={feature.linkLabel} onPress={onOpen} style={styles.link} />}
      </View>
    </Panel>
  );
}

/** The optional param `featureKey` names the locked feature that led here, which is listed first. */
export function ProScreen({ navigation, route }) {
  const isPro = useIsPro();
  const isRequested = (feature) => feature.key === route.params?.featureKey;
  const features = [...PRO_FEATURES.filter(isRequested), ...PRO_FEATURES.filter((feature) => !isRequested(feature))];

  return (
    <ScreenFrame title="Pro" onBack={navigation.goBack}>
      <ScrollBody>
        <HeroCard eyebrow="Creasebook Pro" title={isPro ? 'Pro is unlocked' : 'Make more of your season'}>
          <Typography color="onHero">
            {isPro ? 'Thank you. It is yours to keep.' : 'Pay once and keep it. No subscription.'}
          </Typography>
        </HeroCard>
        {features.map((feature) => (
          <FeaturePanel
            key={feature.key}
            feature={feature}
            isPro={isPro}
            onOpen={() => feature.openFeature(navigation)}
          />
        ))}
        <Typography variant="small" color="muted" isCentered>
          Everything else is free: scoring, stats, tactics, each game’s shot chart, reports, CSV and backups.
        </Typography>
      </ScrollBody>
      {!isPro && <PurchaseFooter />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  thumbnail: { width: 80 },
  texts: { flex: 1, gap: SPACING.xs },
  link: { marginTop: SPACING.xs },
});
