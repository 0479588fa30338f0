import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { MEDIA_TYPES } from '../../constants/imports';
import { toastError } from '../../helpers/toast';
import { openFile } from '../../libs/deviceFiles';
import Button from '../Button';
import IconBadge from '../IconBadge';
import RowText from '../RowText';
import TrailedRow from '../TrailedRow';

const FORMAT_NAMES = { xlsx: 'Excel', csv: 'CSV', pdf: 'PDF', json: 'JSON' };

/** A row of a `MenuGroup`, with a button for each format in which `fetchBytes(format)` gives a file. */
export default function DownloadRow({
  icon,
  label,
  description,
  fileName,
  formats = ['xlsx', 'csv'],
  fetchBytes,
}) {
  const download = useMutation({
    mutationFn: async (format) =>
      openFile({
        name: `${fileName}.${format}`,
        mediaType: MEDIA_TYPES[format],
        bytes: await fetchBytes(format),
      }),
    onError: (error) => toastError(error),
  });
  const buttons = formats.map((format) => (
    <Button
      key={format}
      small
      kind="outlined"
      icon="download-outline"
      label={FORMAT_NAMES[format]}
      accessibilityLabel={`${label} as ${FORMAT_NAMES[format]}`}
      busy={download.isPending && download.variables === format}
      onPress={() => download.mutate(format)}
    />
  ));
  return (
    <TrailedRow least={180} trailing={buttons} style={styles.row}>
      <IconBadge name={icon} size={36} />
      <RowText variant="strong" label={label} description={description} />
    </TrailedRow>
  );
}

const styles = StyleSheet.create({ row: { padding: space.lg - 2 } });
