import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

/** For a form's footer, where it stays in sight beside the button that waits for it. */
export default function UploadProgress({ uploads: { progress, awaited } }) {
  if (!progress) return null;
  const percent = Math.round(100 * progress.share);
  const label = `${awaited ? 'Waiting for' : 'Uploading'} ${progress.name}`;
  return (
    <View style={styles.progress}>
      <AppText role="status" variant="small" tone="muted" numberOfLines={2}>
        {label}
      </AppText>
      <ProgressBar
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        percent={percent}
        tone="brand"
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs } });
