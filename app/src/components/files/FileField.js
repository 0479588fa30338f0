import { useMutation } from '@tanstack/react-query';
import { ATTACHMENT_TYPES } from '@work-permit/rules';
import { Platform } from 'react-native';
import files from '../../api/files';
import pickFile, { MAX_FILE_SIZE } from '../../libs/pickFile';
import Button from '../Button';
import Field from '../Field';
import FileLink from './FileLink';

// A computer that can't open HEIC or Word files knows them only by their extensions.
const OFFERED = Object.entries(ATTACHMENT_TYPES).flatMap(([extension, mediaType]) =>
  Platform.OS === 'web' ? [mediaType, `.${extension}`] : [mediaType],
);

/** Up to `max` photos or documents. Each is uploaded when picked, and `value` lists the stored files. */
export default function FileField({ label, value, onChange, max = 1, error, hint }) {
  const uploading = useMutation({ mutationFn: (pick) => pick.then((file) => file && files.upload(file)) });
  const attach = () =>
    uploading.mutate(pickFile(OFFERED), { onSuccess: (file) => file && onChange([...value, file]) });

  return (
    <Field
      label={label}
      error={uploading.error?.message ?? error}
      hint={hint ?? `A PDF, a Word document or a photo, up to ${MAX_FILE_SIZE}.`}
    >
      {value.map((file) => (
        <FileLink
          key={file.id}
          file={file}
          onRemove={
            uploading.isPending ? undefined : () => onChange(value.filter(({ id }) => id !== file.id))
          }
        />
      ))}
      {value.length < max && (
        <Button
          small
          kind="outlined"
          icon="attach"
          label="Attach a file"
          busy={uploading.isPending}
          onPress={attach}
        />
      )}
    </Field>
  );
}
