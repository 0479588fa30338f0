import { pathOf } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { layout, space, TARGET } from '../../assets/theme/metrics';
import { joinParts, plural } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';
import Touchable from '../Touchable';

function Place({ location, onOpen }) {
  const row = <IconRow icon="location">{joinParts(location.name, location.tag, pathOf(location))}</IconRow>;
  if (!onOpen) return row;
  return (
    <Touchable role="link" onPress={onOpen} style={[layout.row, styles.link]}>
      <View style={layout.fill}>{row}</View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

/** What, where, when and who, for one version of a permit. */
export default function Summary({ content, look, onOpenLocation, children }) {
  const time = usePlantTime();
  const { company, performers, issuer } = content;
  return (
    <Card
      role="group"
      label="Summary"
      title={content.type.name}
      subtitle={content.version > 1 && `Version ${content.version}`}
      right={look && <StatusPill {...look} />}
    >
      <AppText selectable>{content.description}</AppText>
      <Place location={content.location} onOpen={onOpenLocation} />
      <IconRow icon="time">{time.span(content.plannedStart, content.plannedEnd)}</IconRow>
      <IconRow icon="business">
        {joinParts(
          company.name,
          company.type === 'external' && 'contractor',
          plural(performers.length, 'performer'),
        )}
      </IconRow>
      <IconRow icon="person">{issuer ? `Issuer: ${issuer.name}` : 'No issuer yet'}</IconRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TARGET, paddingVertical: space.sm + 2, marginVertical: -(space.sm + 2) },
});
