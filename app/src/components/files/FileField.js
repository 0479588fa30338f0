import { useMutation } from '@tanstack/react-query';
import files from '../../api/files';
import pickFile, { MAX_FILE_SIZE } from '../../libs/pickFile';
import Button from '../Button';
import Field from '../Field';
import FileLink from './FileLink';

const PHOTO_OR_PDF = ['application/pdf', 'image/jpeg', 'image/png'];

/** Up to `max` photos or PDFs. Each is uploaded when picked, and `value` lists the stored files. */
export default function FileField({ label, value, onChange, max = 1, error, hint }) {
  const uploading = useMutation({ mutationFn: (pick) => pick.then((file) => file && files.upload(file)) });
  const attach = () =>
    uploading.mutate(pickFile(PHOTO_OR_PDF), { onSuccess: (file) => file && onChange([...value, file]) });

  return (
    <Field
      label={label}
      error={uploading.error?.message ?? error}
      hint={hint ?? `A PDF or a photo, up to ${MAX_FILE_SIZE}.`}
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
