import { View } from 'react-native';
import { layout } from '../assets/theme/metrics';
import AppText from './AppText';

export default function RowText({ label, description, variant, tone }) {
  return (
    <View style={layout.fill}>
      <AppText variant={variant} tone={tone}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="small" tone="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
