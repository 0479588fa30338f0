import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import files from '../../api/files';
import { layout, space, TARGET } from '../../assets/theme/metrics';
import { toastError } from '../../helpers/toast';
import { openFile } from '../../libs/deviceFiles';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** A stored file, { id, name, mediaType }, that opens when pressed. */
export default function FileLink({ file, onRemove }) {
  const opening = useMutation({
    mutationFn: async () => openFile({ ...file, bytes: await files.download(file.id) }),
    onError: (error) => toastError(error),
  });
  return (
    <View style={layout.row}>
      <Touchable
        aria-label={`Open ${file.name}`}
        disabled={opening.isPending}
        onPress={() => opening.mutate()}
        style={[layout.row, styles.link]}
      >
        <IconBadge name={file.mediaType?.startsWith('image/') ? 'image' : 'document-attach'} />
        <AppText variant="strong" tone="brand" style={layout.fill}>
          {file.name}
        </AppText>
        {opening.isPending && <ActivityIndicator aria-hidden />}
      </Touchable>
      {onRemove && <IconButton icon="close" label={`Remove ${file.name}`} tone="muted" onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, minHeight: TARGET, gap: space.sm + 2 } });
